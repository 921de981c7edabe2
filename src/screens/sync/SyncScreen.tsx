import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { EmptyState } from '@components/feedback/EmptyState';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { CardList } from '@components/lists/CardList';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useNow } from '@hooks/useNow';
import { useAppSelector, useSyncEngine } from '@hooks/useRuntime';
import { indexItems } from '@services/sync/rules/dependencies';
import { isRefused } from '@services/sync/rules/retry';
import { isBlocked } from '@services/sync/rules/sendOrder';

import { SyncOverview } from './SyncOverview';
import { WaitingItemRow } from './WaitingItemRow';

export function SyncScreen(): JSX.Element {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const { items, lostEdits, isOnline, lastSyncedAt } = useAppSelector(state => state.sync);
  const sync = useAsyncAction(useSyncEngine().retryAll);
  const itemIndex = indexItems(items);
  const isEmpty = items.length === 0 && lostEdits.length === 0;
  const overview = <SyncOverview items={items} lostEdits={lostEdits} isOnline={isOnline} />;
  const subtitle = lastSyncedAt
    ? t('sync.lastSynced', { time: formatTimeAgo(lastSyncedAt, now) })
    : t('sync.neverSynced');

  return (
    <Screen
      isScrollable={isEmpty}
      header={<ScreenHeader title={t('sync.title')} subtitle={subtitle} />}
      footer={
        <Button
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isBusy={sync.isRunning}
          onPress={sync.run}
        />
      }
    >
      {isEmpty ? (
        <>
          {overview}
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        </>
      ) : (
        <CardList
          header={overview}
          items={items.filter(item => !isRefused(item))}
          getKey={item => item.id}
          renderItem={item => <WaitingItemRow item={item} isBlocked={isBlocked(item, itemIndex)} />}
          onRefresh={sync.run}
        />
      )}
    </Screen>
  );
}
