import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { Column, Row } from '@components/layout/Stack';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSyncEngine } from '@hooks/useRuntime';
import { translateErrorCode } from '@services/apiError';
import { canSendWithoutPhoto } from '@services/sync/rules/discard';
import { hasFailed } from '@services/sync/rules/retry';
import type { SyncItem } from '@services/sync/types';

import { DiscardItemModal } from './DiscardItemModal';
import { ItemCard } from './ItemCard';

type RefusedItemCardProps = { item: SyncItem; queue: SyncItem[] };

export function RefusedItemCard({ item, queue }: RefusedItemCardProps): JSX.Element {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const retry = useAsyncAction(() => engine.retry(item));
  const [isConfirming, setIsConfirming] = useState(false);
  const isWithoutPhoto = canSendWithoutPhoto(item, queue);

  return (
    <ItemCard item={item} tone={hasFailed(item) ? 'danger' : 'accent'}>
      {'text' in item.payload && item.payload.text !== '' && (
        <AppText color="textSecondary" selectable>
          {item.payload.text}
        </AppText>
      )}
      <Column gap="xxs">
        <AppText variant="bodyStrong" color={hasFailed(item) ? 'dangerText' : 'accentText'}>
          {translateErrorCode(item.lastError ?? 'unknown', t)}
        </AppText>
        <AppText variant="meta" color="textSecondary">
          {t(hasFailed(item) ? 'sync.failed' : 'sync.retrying')}
        </AppText>
      </Column>
      <Row gap="sm" isWrapping>
        <Button
          variant="secondary"
          size="compact"
          grow={1}
          icon={RotateCw}
          label={t('sync.retry')}
          onPress={retry.run}
        />
        <Button
          variant="secondary"
          size="compact"
          grow={1}
          label={t(isWithoutPhoto ? 'sync.sendWithoutPhoto' : 'sync.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <DiscardItemModal
          item={item}
          isWithoutPhoto={isWithoutPhoto}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ItemCard>
  );
}
