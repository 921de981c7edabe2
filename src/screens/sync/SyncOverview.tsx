import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { Callout } from '@components/feedback/Callout';
import { isRefused } from '@services/sync/rules/retry';
import type { SyncState } from '@store/syncSlice';

import { LostEditCard } from './LostEditCard';
import { RefusedItemCard } from './RefusedItemCard';

type SyncOverviewProps = Pick<SyncState, 'items' | 'lostEdits' | 'isOnline'>;

/** Everything above the list of waiting items. */
export function SyncOverview({ items, lostEdits, isOnline }: SyncOverviewProps): JSX.Element {
  const { t } = useTranslation();
  const refusedItems = items.filter(isRefused);
  const waitingCount = items.length - refusedItems.length;
  return (
    <>
      {!isOnline && (
        <Callout
          icon={CloudOff}
          tone="accent"
          title={t('sync.notice.offlineTitle')}
          message={t('sync.notice.offline')}
        />
      )}
      {isOnline && waitingCount > 0 && refusedItems.length === 0 && (
        <Callout icon={CloudUpload} tone="primary" title={t('sync.notice.online')} />
      )}
      {refusedItems.length > 0 && (
        <SectionHeading title={t('sync.sections.refused')} count={refusedItems.length} />
      )}
      {refusedItems.map(item => (
        <RefusedItemCard key={item.id} item={item} queue={items} />
      ))}
      {lostEdits.length > 0 && <SectionHeading title={t('sync.sections.lostEdits')} />}
      {lostEdits.map(item => (
        <LostEditCard key={item.id} item={item} />
      ))}
      {waitingCount > 0 && (
        <SectionHeading title={t('sync.sections.waiting')} count={waitingCount} />
      )}
    </>
  );
}
