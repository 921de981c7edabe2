import type { JobDetail, JobEvent } from '@typings/api';

type HistoryEntry = Pick<JobEvent, 'type' | 'occurredAt' | 'skipReason'> & {
  actorName: string | null;
};

/**
 * Lists the server's events, followed by those that only the job's own fields show: a write may
 * still be queued, or the events may not have loaded.
 */
export function listJobHistory(job: JobDetail): HistoryEntry[] {
  const eventTypes = job.events.map(event => event.type);
  const typesSinceReset = eventTypes.slice(eventTypes.lastIndexOf('reset') + 1);
  const timestamps = [
    ['started', job.startedAt],
    ['skipped', job.skippedAt],
    ['completed', job.completedAt],
    ['verified', job.verifiedAt],
  ] as const;

  const derivedEntries = timestamps.flatMap(([type, occurredAt]) => {
    if (occurredAt === null || typesSinceReset.includes(type)) {
      return [];
    }
    const skipReason = type === 'skipped' ? job.skipReason : null;
    return { type, occurredAt, skipReason, actorName: null };
  });
  return [...job.events, ...derivedEntries];
}
