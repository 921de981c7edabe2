import type { Yard, YardSchedule } from '@typings/api';
import { getUsualSequence } from '@utils/weekPlan';

type ScheduledYard = Yard & { schedule: YardSchedule };

/** Returns the unarchived yards whose usual mower is `mowerId`, paused ones included. */
export function listRegularYards(yards: Yard[], mowerId: string): ScheduledYard[] {
  return yards.filter(
    (yard): yard is ScheduledYard => !yard.archived && yard.schedule?.mowerId === mowerId,
  );
}

/**
 * Returns the regular yards of `fromMowerId`, scheduled for `toMowerId`. On each weekday they are
 * numbered after that mower's own, since equal sequences would interleave the two routes.
 */
export function reassignSchedules(
  yards: Yard[],
  { fromMowerId, toMowerId }: { fromMowerId: string; toMowerId: string },
): Yard[] {
  const lastSequences = new Map<number, number>();
  for (const { schedule } of listRegularYards(yards, toMowerId)) {
    const lastSequence = lastSequences.get(schedule.weekday) ?? 0;
    lastSequences.set(schedule.weekday, Math.max(lastSequence, schedule.sequence ?? 0));
  }
  return listRegularYards(yards, fromMowerId)
    .sort((a, b) => getUsualSequence(a) - getUsualSequence(b))
    .map(yard => {
      const sequence = (lastSequences.get(yard.schedule.weekday) ?? 0) + 1;
      lastSequences.set(yard.schedule.weekday, sequence);
      return { ...yard, schedule: { ...yard.schedule, mowerId: toMowerId, sequence } };
    });
}
