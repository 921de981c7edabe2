import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSyncEngine } from '@hooks/useRuntime';
import type { SyncItem } from '@services/sync/types';

import { ItemCard } from './ItemCard';

type LostEditCardProps = { item: SyncItem };

export function LostEditCard({ item }: LostEditCardProps): JSX.Element {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const dismiss = useAsyncAction(() => engine.dismissLostEdit(item));
  const entity = item.entity === 'yard' || item.entity === 'route' ? item.entity : 'job';
  return (
    <ItemCard item={item} tone="accent">
      <AppText>{t(`sync.lostEdit.${entity}`)}</AppText>
      <Button
        variant="secondary"
        size="compact"
        label={t('sync.lostEdit.dismiss')}
        onPress={dismiss.run}
      />
    </ItemCard>
  );
}
