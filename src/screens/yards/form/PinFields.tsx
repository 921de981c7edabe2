import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@components/buttons/TextButton';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { useFormatters } from '@hooks/useFormatters';
import type { ValidatedForm } from '@hooks/useValidatedForm';
import { DEFAULT_RADIUS_M, type YardFormValues } from '@utils/yardForm';
import type { Pin } from '@utils/yardPin';

import { ConfirmPinModal } from '../pin/ConfirmPinModal';
import { PinEditor, type PinInput } from '../pin/PinEditor';
import type { LookupStatus } from '../pin/useGeocode';

type PinFieldsProps = {
  form: ValidatedForm<YardFormValues>;
  pin: Pin | null;
  lookupStatus: LookupStatus;
};

const MAP_HEIGHT = 200;
const USUAL_RADII_M = [DEFAULT_RADIUS_M, 300, 500, 1000];

export function PinFields({ form, pin, lookupStatus }: PinFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const { address, pastedText, radiusM } = form.values;
  const [isConfirming, setIsConfirming] = useState(false);
  // An imported yard can have any radius.
  const [radiiM] = useState(() => [...new Set([...USUAL_RADII_M, radiusM])].sort((a, b) => a - b));

  function changePin(input: PinInput): void {
    form.setValue('placedPin', input.placedPin);
    form.setValue('pastedText', input.pastedText);
  }

  return (
    <>
      <PinEditor
        address={address}
        pin={pin}
        lookupStatus={lookupStatus}
        radiusM={radiusM}
        mapHeight={MAP_HEIGHT}
        pastedText={pastedText}
        onChange={changePin}
        actions={
          pin && (
            <TextButton
              icon={MapPinCheck}
              label={t('yards.pin.confirm')}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {pin && (
        <ChoiceField
          label={t('yards.field.radius')}
          hint={t('yards.form.radiusHint')}
          options={radiiM.map(value => ({ value, label: formatMeters(value) }))}
          value={radiusM}
          onChange={value => form.setValue('radiusM', value)}
        />
      )}
      {isConfirming && pin && (
        <ConfirmPinModal
          pin={pin}
          onConfirm={() => changePin({ placedPin: pin, pastedText: '' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
