import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { MapPanel } from '@components/common/MapPanel';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { Yard } from '@typings/api';
import { toCoordinates } from '@utils/distance';
import { getStreetLine } from '@utils/format';

type YardLocationCardProps = { yard: Yard; onEdit: () => void };

export function YardLocationCard({ yard, onEdit }: YardLocationCardProps): JSX.Element {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const { address, isPinConfirmed, radiusM } = yard;
  const pin = toCoordinates(yard);
  const street = getStreetLine(address);

  return (
    <Card variant="flush">
      {pin && (
        <MapPanel
          accessibilityLabel={t('yards.pin.map')}
          pin={pin}
          circle={isPinConfirmed ? { center: pin, radiusM } : undefined}
        />
      )}
      <ListItem
        icon={isPinConfirmed ? MapPinCheck : MapPin}
        tone={isPinConfirmed ? 'success' : 'accent'}
        title={street}
        subtitle={address.slice(street.length).replace(/^[,\s]+/, '')}
        onPress={onEdit}
      >
        <AppText variant="metaStrong" color={isPinConfirmed ? 'successText' : 'accentText'}>
          {isPinConfirmed
            ? t('yards.detail.pinConfirmed', { radius: formatMeters(radiusM) })
            : t('yards.detail.pinUnconfirmed')}
        </AppText>
      </ListItem>
    </Card>
  );
}
