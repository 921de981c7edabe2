import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@components/feedback/FormError';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSyncEngine } from '@hooks/useRuntime';
import type { SyncItem } from '@services/sync/types';

import { useItemLabel } from './useItemLabel';

type DiscardItemModalProps = {
  item: SyncItem;
  /** Only a photo is discarded, and the work that waited for it is sent. */
  isWithoutPhoto: boolean;
  onClose: () => void;
};

export function DiscardItemModal({
  item,
  isWithoutPhoto,
  onClose,
}: DiscardItemModalProps): JSX.Element {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { name } = useItemLabel(item);
  const confirm = useAsyncAction(
    async () => {
      const isJobKept = isWithoutPhoto && item.entity === 'job';
      await (isJobKept ? engine.retryWithoutPhoto(item) : engine.discard(item));
      onClose();
    },
    { isErrorInline: true },
  );
  const variant = isWithoutPhoto ? 'withoutPhoto' : 'discard';

  return (
    <ConfirmModal
      isDestructive
      icon={isWithoutPhoto ? ImageOff : Trash}
      title={t(`sync.confirm.${variant}Title`)}
      message={t(`sync.confirm.${variant}Message`, { name, subject: item.subject })}
      confirm={{
        label: t(isWithoutPhoto ? 'sync.sendWithoutPhoto' : 'sync.discard'),
        onPress: confirm.run,
        isBusy: confirm.isRunning,
      }}
      onCancel={onClose}
    >
      <FormError message={confirm.errorMessage} />
    </ConfirmModal>
  );
}
