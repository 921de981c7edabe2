import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@components/lists/ListItem';
import { useDevice } from '@hooks/useDevice';
import { formatCoordinates } from '@utils/pastedCoordinates';
import { isPinConfirmed, type Pin } from '@utils/yardPin';

import type { LookupStatus } from './useGeocode';

type PinStatusProps = { pin: Pin | null; lookupStatus: LookupStatus };

export function PinStatus({ pin, lookupStatus }: PinStatusProps): JSX.Element {
  const { t } = useTranslation();
  const hasMap = useDevice().MapView !== null;

  if (pin === null) {
    return (
      <ListItem
        icon={MapPinOff}
        tone="neutral"
        title={t(`yards.pin.missing.${lookupStatus}.title`)}
        subtitle={t(`yards.pin.missing.${lookupStatus}.message`)}
      />
    );
  }
  const title = t(`yards.pin.source.${pin.source}`);
  if (isPinConfirmed(pin)) {
    return (
      <ListItem icon={MapPinCheck} tone="success" title={title} subtitle={formatCoordinates(pin)} />
    );
  }
  const hint = t(hasMap ? 'yards.pin.moveHint' : 'yards.pin.noMapHint');
  return <ListItem icon={MapPin} tone="accent" title={title} subtitle={hint} />;
}
