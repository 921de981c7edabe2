import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSyncStatus } from '@hooks/useSyncStatus';

type SignOutModalProps = { onClose: () => void };

export function SignOutModal({ onClose }: SignOutModalProps): JSX.Element {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const { pendingCount, isOnline } = useSyncStatus();
  const action = useAsyncAction(signOut);
  const hasUnsentWork = pendingCount > 0;
  return (
    <ConfirmModal
      icon={LogOut}
      isDestructive={hasUnsentWork}
      title={
        hasUnsentWork
          ? t('settings.signOut.pendingTitle', { count: pendingCount })
          : t('settings.signOut.title')
      }
      message={t(hasUnsentWork ? 'settings.signOut.pendingMessage' : 'settings.signOut.message')}
      confirm={{
        label: t(hasUnsentWork ? 'settings.signOut.anyway' : 'settings.signOut.action'),
        onPress: action.run,
        isBusy: action.isRunning,
      }}
      onCancel={onClose}
    >
      {!isOnline && <Callout icon={WifiOff} tone="accent" title={t('settings.signOut.offline')} />}
    </ConfirmModal>
  );
}
