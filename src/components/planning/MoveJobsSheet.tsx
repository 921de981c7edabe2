import Forward from 'lucide-react-native/icons/forward';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { FormError } from '@components/feedback/FormError';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton } from '@components/feedback/Skeleton';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useActiveMembers } from '@hooks/useActiveMembers';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import { useUndoableRouteChanges } from '@hooks/useUndoableRouteChanges';
import type { Job } from '@typings/api';
import type { IsoDate } from '@utils/dates';
import { getFirstName, joinDetails } from '@utils/format';

import { MoveDateField } from './MoveDateField';
import { MoveWarnings } from './MoveWarnings';
import { useJobMove } from './useJobMove';

type MoveJobsSheetProps = {
  /** They may span dates and mowers. Only scheduled jobs move. */
  jobs: Job[];
  title?: string;
  /** Preselects this date, and removes the option to keep each job's date. */
  defaultDate?: IsoDate;
  /** Requires a mower other than this one. */
  excludedMowerId?: string;
  onClose: () => void;
  /** Called after `onClose`, once the move is queued. */
  onMoved?: () => void;
};

const KEEP_MOWER = 'keep';

/** Moves jobs to another date, another mower or both, and then offers Undo. Open while mounted. */
export function MoveJobsSheet({
  jobs,
  title,
  defaultDate,
  excludedMowerId,
  onClose,
  onMoved,
}: MoveJobsSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const membersQuery = useActiveMembers();
  const saveWithUndo = useUndoableRouteChanges();
  // A copy, because the caller's list empties as soon as the move is queued.
  const [openingJobs] = useState(jobs);
  const [date, setDate] = useState(defaultDate ?? null);
  const [mowerId, setMowerId] = useState<string | null>(null);

  const scheduledJobs = openingJobs.filter(job => job.status === 'scheduled');
  const members = membersQuery.data ?? [];
  const isMowerMissing = excludedMowerId !== undefined && mowerId === null;
  const move = useJobMove(
    scheduledJobs,
    { mowerId, date },
    members.map(member => member.id),
  );
  const movedCount = isMowerMissing ? 0 : move.movedJobs.length;

  const submit = useAsyncAction(
    async () => {
      const mowerName = members.find(member => member.id === mowerId)?.displayName;
      await saveWithUndo({
        changes: move.changes,
        undoChanges: move.isDestinationKnown ? move.undoChanges : null,
        message: t('plan.move.moved', {
          count: movedCount,
          target: joinDetails(mowerName && getFirstName(mowerName), date && formatDate(date)),
        }),
      });
      onClose();
      onMoved?.();
    },
    { isErrorInline: true },
  );

  // One date for several weeks of a member's jobs would merge each yard's visits into one.
  const canChooseDate =
    excludedMowerId === undefined || new Set(scheduledJobs.map(job => job.date)).size === 1;
  const sourceMowerIds = new Set(scheduledJobs.map(job => job.mowerId));
  const mowerOptions = members
    .filter(member => member.id !== excludedMowerId)
    .filter(member => sourceMowerIds.size > 1 || !sourceMowerIds.has(member.id))
    .map(member => ({ value: member.id, label: member.displayName }));
  const keepOption = {
    value: KEEP_MOWER,
    label: t('plan.move.keepMower', { count: sourceMowerIds.size }),
  };

  return (
    <ModalSheet
      title={title ?? t('plan.move.title')}
      subtitle={t('plan.move.subtitle', { count: scheduledJobs.length })}
      onClose={onClose}
      footer={
        <Button
          icon={Forward}
          label={
            movedCount > 0
              ? t('plan.move.confirm', { count: movedCount })
              : t('plan.move.chooseTarget')
          }
          isDisabled={movedCount === 0}
          isBusy={submit.isRunning || move.isLoading}
          onPress={submit.run}
        />
      }
    >
      <QueryContent query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => (
          <>
            {canChooseDate && (
              <MoveDateField
                sourceDate={scheduledJobs[0]?.date ?? today}
                canKeepDate={defaultDate === undefined}
                value={date}
                onChange={setDate}
              />
            )}
            <ChoiceField
              label={t('plan.move.mower')}
              hint={
                move.longestMergedStopCount === null || isMowerMissing
                  ? t('plan.move.hint')
                  : t('plan.move.mergeHint', { stopCount: move.longestMergedStopCount })
              }
              options={excludedMowerId === undefined ? [keepOption, ...mowerOptions] : mowerOptions}
              value={mowerId ?? KEEP_MOWER}
              onChange={option => setMowerId(option === KEEP_MOWER ? null : option)}
            />
            <MoveWarnings
              blockedJobs={isMowerMissing ? [] : move.blockedJobs}
              isDestinationMissing={!move.isDestinationKnown && !move.isLoading}
            />
          </>
        )}
      </QueryContent>
      <FormError message={submit.errorMessage} />
    </ModalSheet>
  );
}
