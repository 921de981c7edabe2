import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/common/Card';
import { MapPanel } from '@components/common/MapPanel';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { Yard } from '@typings/api';
import { toCoordinates } from '@utils/distance';

type YardLocationCardProps = { yard: Yard; onEdit: () => void };

export function YardLocationCard({ yard, onEdit }: YardLocationCardProps): JSX.Element {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const pin = toCoordinates(yard);

  return (
    <Card variant="flush">
      {pin && (
        <MapPanel
          accessibilityLabel={t('yards.pin.map')}
          pin={pin}
          circle={yard.isPinConfirmed ? { center: pin, radiusM: yard.radiusM } : undefined}
        />
      )}
      {yard.isPinConfirmed ? (
        <ListItem
          icon={MapPinCheck}
          tone="success"
          title={yard.address}
          subtitle={t('yards.detail.pinConfirmed', { radius: formatMeters(yard.radiusM) })}
        />
      ) : (
        <ListItem
          icon={MapPin}
          tone="accent"
          title={yard.address}
          subtitle={t('yards.detail.pinUnconfirmed')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
