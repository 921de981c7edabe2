import type { RouteDraft, YardDraft } from '@services/sync/writes';
import type { Job } from '@typings/api';
import { createId, getJobId, getRouteId } from '@utils/ids';

import { createYardDraft } from '../support/company';
import type { Phone } from '../support/phone';
import type { ExpectedState } from './expectedState';
import { selectChoice, type Step } from './steps';

type RouteKey = Pick<RouteDraft, 'mowerId' | 'date'>;

/** Does one thing that the admin's screens offer. An action is recorded once the app confirms it. */
export async function actAsAdmin(
  phone: Phone,
  expected: ExpectedState,
  choices: Step['choices'],
  routeKeys: RouteKey[],
) {
  const { data, writes } = phone;
  const jobs = Object.values(data.jobs).filter(job => !job.isRemoved);
  const routeKey = selectChoice(routeKeys, choices[2])!;
  const stops = (data.routes[getRouteId(routeKey.mowerId, routeKey.date)]?.jobIds ?? []).map(
    jobId => data.jobs[jobId].yardId,
  );

  async function withJob(isOffered: (job: Job) => boolean, act: (job: Job) => Promise<void>) {
    const job = selectChoice(jobs.filter(isOffered), choices[1]);
    if (job) {
      await act(job);
    }
  }

  async function saveRoutes(drafts: RouteDraft[], yards: YardDraft[] = []) {
    const memberships = drafts.flatMap(({ mowerId, date, yardIds, removedYardIds }) =>
      [...yardIds, ...removedYardIds].map(
        id => [getJobId(getRouteId(mowerId, date), id), yardIds.includes(id)] as const,
      ),
    );
    // After a crash before the confirmation, either outcome is correct.
    memberships.forEach(([jobId]) => expected.memberships.delete(jobId));
    yards.forEach(yard => expected.yardNames.delete(yard.id));
    await writes.saveRoutes(drafts, yards);
    memberships.forEach(([jobId, isListed]) => expected.memberships.set(jobId, isListed));
    yards.forEach(yard => expected.yardNames.set(yard.id, yard.name));
  }

  const isScheduled = (job: Job) => job.status === 'scheduled';
  const createRemoval = ({ mowerId, date, yardId }: Job) => ({
    mowerId,
    date,
    yardIds: [],
    removedYardIds: [yardId],
  });

  const addStop = () => {
    const yard = createYardDraft();
    return saveRoutes([{ ...routeKey, yardIds: [...stops, yard.id], removedYardIds: [] }], [yard]);
  };
  const reverseRoute = () =>
    saveRoutes([{ ...routeKey, yardIds: [...stops].reverse(), removedYardIds: [] }]);
  const removeStop = () => withJob(isScheduled, job => saveRoutes([createRemoval(job)]));
  const moveStop = () =>
    withJob(
      job => isScheduled(job) && !stops.includes(job.yardId),
      job =>
        saveRoutes([
          createRemoval(job),
          { ...routeKey, yardIds: [...stops, job.yardId], removedYardIds: [] },
        ]),
    );
  const renameYard = () =>
    saveRoutes([], [{ ...selectChoice(Object.values(data.yards), choices[1])!, name: createId() }]);
  const skipJob = () =>
    withJob(
      job => isScheduled(job) || job.status === 'in_progress',
      job => {
        expected.touchedJobIds.add(job.id);
        return writes.skipJob(job.id, 'Rain');
      },
    );
  const resetJob = () =>
    withJob(
      job => job.status === 'skipped',
      job => writes.resetJob(job.id),
    );
  const verifyJob = () =>
    withJob(
      job => job.status === 'completed',
      job => writes.verifyJob(job.id),
    );
  const resolveIssue = () =>
    withJob(
      job => job.issues.length > 0,
      job => writes.resolveIssue(job.id, job.issues[0].id),
    );

  const actions = [addStop, reverseRoute, removeStop, moveStop, moveStop, renameYard];
  await selectChoice([...actions, skipJob, resetJob, verifyJob, resolveIssue], choices[0])?.();
}
