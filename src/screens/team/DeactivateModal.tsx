import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import { FormError } from '@components/feedback/FormError';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useApi } from '@hooks/useApi';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useNow } from '@hooks/useNow';
import { useSnackbar } from '@hooks/useSnackbar';
import { useTeam } from '@hooks/useTeam';
import { updateMember } from '@services/team.service';
import type { TeamMember } from '@typings/api';

import { ACTION_STYLES } from './memberActions';
import type { OpenTeamDialog, TeamDialog } from './teamDialog';
import { useHasRegularYards } from './useHasRegularYards';
import { useScheduledJobs } from './useScheduledJobs';

type DeactivateModalProps = { member: TeamMember; onOpen: OpenTeamDialog };

/** Continues to the member's scheduled jobs, or else their regular yards, if they have any. */
export function DeactivateModal({ member, onOpen }: DeactivateModalProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const { refetch } = useTeam();
  const scheduledJobs = useScheduledJobs(member.id);
  const hasRegularYards = useHasRegularYards(member.id);
  const { displayName: name, lastSyncedAt } = member;

  function getNextDialog(): TeamDialog | null {
    const deactivatedMember: TeamMember = { ...member, status: 'deactivated' };
    if (scheduledJobs.data?.length !== 0) {
      return { kind: 'moveJobs', member: deactivatedMember };
    }
    return hasRegularYards ? { kind: 'reassignYards', member: deactivatedMember } : null;
  }

  const request = useAsyncAction(
    async () => {
      await updateMember(api, member.id, { status: 'deactivated' });
      await refetch();
      onOpen(getNextDialog());
      showSnackbar({ text: t('team.actions.deactivate.done', { name }) });
    },
    { isErrorInline: true },
  );
  const jobCount = scheduledJobs.data?.length ?? 0;

  return (
    <ConfirmModal
      isDestructive
      icon={ACTION_STYLES.deactivate.icon}
      title={t('team.actions.deactivate.title', { name })}
      message={
        jobCount > 0
          ? t('team.actions.deactivate.messageWithJobs', { count: jobCount })
          : t('team.actions.deactivate.message')
      }
      confirm={{
        label: t('team.actions.deactivate.label'),
        onPress: request.run,
        isBusy: request.isRunning,
      }}
      onCancel={() => onOpen(null)}
    >
      <Callout
        icon={CloudUpload}
        tone="accent"
        title={
          lastSyncedAt
            ? t('team.row.synced', { time: formatTimeAgo(lastSyncedAt, now) })
            : t('team.row.neverSynced')
        }
        message={t('team.actions.deactivate.unsentWarning')}
      />
      <FormError message={request.errorMessage} />
    </ConfirmModal>
  );
}
