import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { MapPanel } from '@components/common/MapPanel';
import { FormInput } from '@components/inputs/FormInput';
import { Row } from '@components/layout/Stack';
import { useDirections } from '@hooks/useDirections';
import type { Coordinates } from '@utils/distance';
import { parsePastedCoordinates } from '@utils/pastedCoordinates';
import { isPastedTextValid } from '@utils/yardForm';
import { isPinConfirmed, type Pin } from '@utils/yardPin';

import { PinStatus } from './PinStatus';
import type { LookupStatus } from './useGeocode';

export type PinInput = { placedPin: Coordinates | null; pastedText: string };

type PinEditorProps = {
  address: string;
  pin: Pin | null;
  lookupStatus: LookupStatus;
  radiusM: number;
  mapHeight: number;
  pastedText: string;
  onChange: (input: PinInput) => void;
  /** Further `TextButton` elements, under the map. */
  actions?: ReactNode;
};

export function PinEditor({
  address,
  pin,
  lookupStatus,
  radiusM,
  mapHeight,
  pastedText,
  onChange,
  actions,
}: PinEditorProps): JSX.Element {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const isConfirmed = isPinConfirmed(pin);

  return (
    <>
      <Card variant="flush">
        <PinStatus pin={pin} lookupStatus={lookupStatus} />
        {pin && (
          <MapPanel
            isInteractive
            height={mapHeight}
            accessibilityLabel={t('yards.pin.map')}
            pin={pin}
            circle={isConfirmed ? { center: pin, radiusM } : undefined}
            onPinChange={placedPin => onChange({ placedPin, pastedText: '' })}
          />
        )}
        {!isConfirmed && address.trim() !== '' && (
          <Row gap="none" justify="space-evenly" isWrapping>
            <TextButton
              icon={ExternalLink}
              label={t('yards.pin.openMaps')}
              onPress={() => openDirections({ address })}
            />
            {actions}
          </Row>
        )}
      </Card>
      <FormInput
        isOptional
        icon={Link}
        label={t('yards.pin.paste')}
        placeholder={t('yards.pin.pastePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        error={isPastedTextValid(pastedText) ? undefined : t('yards.pin.pasteInvalid')}
        onChangeText={text =>
          onChange({ placedPin: parsePastedCoordinates(text), pastedText: text })
        }
      />
    </>
  );
}
