import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton } from '@components/feedback/Skeleton';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { MoveJobsSheet } from '@components/planning/MoveJobsSheet';
import type { TeamMember } from '@typings/api';
import { getFirstName } from '@utils/format';

import type { OpenTeamDialog } from './teamDialog';
import { useHasRegularYards } from './useHasRegularYards';
import { useScheduledJobs } from './useScheduledJobs';

type MoveMemberJobsProps = { member: TeamMember; onOpen: OpenTeamDialog };

/** Continues to the schedules of a deactivated member, which Plan week would otherwise omit. */
export function MoveMemberJobs({ member, onOpen }: MoveMemberJobsProps): JSX.Element {
  const { t } = useTranslation();
  const jobs = useScheduledJobs(member.id);
  const title = t('team.move.title', { name: getFirstName(member.displayName) });
  const shouldReassign = useHasRegularYards(member.id) && member.status === 'deactivated';
  const onClose = (): void => onOpen(null);

  if (jobs.data?.length) {
    return (
      <MoveJobsSheet
        title={title}
        jobs={jobs.data}
        excludedMowerId={member.id}
        onClose={onClose}
        onMoved={() => shouldReassign && onOpen({ kind: 'reassignYards', member })}
      />
    );
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <QueryContent query={jobs} skeleton={<ListSkeleton rowCount={2} />}>
        {() => (
          <EmptyState
            isCompact
            icon={CalendarCheck}
            title={t('team.move.emptyTitle')}
            message={t('team.move.emptyMessage')}
          />
        )}
      </QueryContent>
    </ModalSheet>
  );
}
