import MapPin from 'lucide-react-native/icons/map-pin';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@components/overlays/ConfirmModal';
import type { Pin } from '@utils/yardPin';

type ConfirmPinModalProps = { pin: Pin; onConfirm: () => void; onClose: () => void };

/** Asks before an unmoved, approximate pin becomes the position that mowers navigate to. */
export function ConfirmPinModal({ pin, onConfirm, onClose }: ConfirmPinModalProps): JSX.Element {
  const { t } = useTranslation();
  const isCentroid = pin.source !== 'old_address';
  return (
    <ConfirmModal
      icon={MapPin}
      title={t('yards.pin.confirmation.title')}
      message={t(`yards.pin.confirmation.${isCentroid ? 'centroid' : 'oldAddress'}`)}
      confirm={{ label: t('yards.pin.confirmation.move'), onPress: onClose }}
      alternative={{
        label: t('yards.pin.confirmation.confirm'),
        onPress: () => {
          onClose();
          onConfirm();
        },
      }}
      onCancel={onClose}
    />
  );
}
