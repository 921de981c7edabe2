import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { Divider } from '@components/layout/Divider';
import { Column } from '@components/layout/Stack';
import { ListItem } from '@components/lists/ListItem';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useNow } from '@hooks/useNow';
import { useSyncStatus, type SyncStatus } from '@hooks/useSyncStatus';
import { ApiError } from '@services/apiError';

const STATE_STYLES = {
  failed: { icon: CloudAlert, tone: 'danger' },
  pending: { icon: CloudUpload, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'neutral' },
  synced: { icon: CloudCheck, tone: 'success' },
} as const;

function getSyncState({
  failedCount,
  pendingCount,
  isOnline,
}: SyncStatus): keyof typeof STATE_STYLES {
  if (failedCount > 0) {
    return 'failed';
  }
  if (pendingCount > 0) {
    return 'pending';
  }
  return isOnline ? 'synced' : 'offline';
}

export function SyncSection(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const status = useSyncStatus();
  const sync = useAsyncAction(async () => {
    await status.syncNow();
    if (!status.isOnline) {
      throw new ApiError('no_connection');
    }
  });
  const state = getSyncState(status);

  return (
    <Card variant="flush">
      <ListItem
        {...STATE_STYLES[state]}
        title={t(`settings.sync.${state}`, { count: status.failedCount || status.pendingCount })}
        subtitle={
          status.lastSyncedAt
            ? t('settings.sync.lastSync', { time: formatTimeAgo(status.lastSyncedAt, now) })
            : t('team.row.neverSynced')
        }
        onPress={() => navigation.navigate('Sync')}
      />
      <Divider />
      <Column padding="md">
        <Button
          variant="secondary"
          size="compact"
          icon={RefreshCw}
          label={t('settings.sync.syncNow')}
          isBusy={sync.isRunning}
          onPress={sync.run}
        />
      </Column>
    </Card>
  );
}
