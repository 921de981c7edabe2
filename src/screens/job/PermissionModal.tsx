import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useDevice } from '@hooks/useDevice';

export type PermissionProblem =
  'location_denied' | 'location_approximate' | 'location_off' | 'camera_denied';

type PermissionModalProps = { problem: PermissionProblem; onClose: () => void };

export function PermissionModal({ problem, onClose }: PermissionModalProps): JSX.Element {
  const { t } = useTranslation();
  const { launcher } = useDevice();

  function openSettings(): void {
    onClose();
    void (problem === 'location_off'
      ? launcher.openLocationSettings()
      : launcher.openAppSettings());
  }

  return (
    <ConfirmModal
      icon={problem === 'camera_denied' ? CameraOff : MapPinOff}
      title={t(`job.blocker.${problem}.title`)}
      message={t(`job.blocker.${problem}.message`)}
      confirm={{ label: t('job.blocker.openSettings'), onPress: openSettings }}
      onCancel={onClose}
    />
  );
}
