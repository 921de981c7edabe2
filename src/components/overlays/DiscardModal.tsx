import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmModal } from './ConfirmModal';

type DiscardModalProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardModal({ onDiscard, onCancel }: DiscardModalProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <ConfirmModal
      isDestructive
      icon={PencilOff}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{ label: t('common.discard.confirm'), onPress: onDiscard }}
      cancelLabel={t('common.discard.cancel')}
      onCancel={onCancel}
    />
  );
}
