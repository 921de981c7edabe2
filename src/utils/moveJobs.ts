import type { Job, Route, RouteWrite } from '@typings/api';
import { findRoute, getYardIds, MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';

export type RouteChange = Pick<RouteWrite, 'mowerId' | 'date' | 'yardIds' | 'removedYardIds'>;

/** A null field keeps each job's own value. */
export type MoveTarget = { mowerId: string | null; date: string | null };

type MoveBlocker = 'inactive_mower' | 'skipped_on_target' | 'route_full';

export type JobMove = {
  movedJobs: Job[];
  /** Jobs that stay where they are, because moving would lose them or be refused. */
  blockedJobs: { job: Job; blocker: MoveBlocker }[];
  changes: RouteChange[];
  /** Null when a source mower is inactive, since the server adds no jobs to their routes. */
  undoChanges: RouteChange[] | null;
};

type RouteDelta = { mowerId: string; date: string; savedYardIds: string[]; yardIds: string[] };

/**
 * Computes the route writes that move the unstarted `jobs` to `target`, and those that undo it.
 * A write that removes jobs lists no others, so an outdated copy of a route restores nothing.
 */
export function planJobMove(input: {
  jobs: Job[];
  target: MoveTarget;
  routes: Route[];
  activeMowerIds: string[];
}): JobMove {
  const { jobs, target, routes, activeMowerIds } = input;
  const sources = new Map<string, RouteDelta>();
  const destinations = new Map<string, RouteDelta>();
  const movedJobs: Job[] = [];
  const blockedJobs: JobMove['blockedJobs'] = [];
  // Without a chosen mower, any mower's visit on the target date makes a moved job redundant.
  const visitKeys = new Set(
    routes
      .filter(route => (target.mowerId ?? route.mowerId) === route.mowerId)
      .flatMap(route =>
        route.jobs
          .filter(job => job.status !== 'skipped')
          .map(job => `${route.date}/${job.yardId}`),
      ),
  );

  for (const job of jobs) {
    const mowerId = target.mowerId ?? job.mowerId;
    const date = target.date ?? job.date;
    if (job.status !== 'scheduled' || (mowerId === job.mowerId && date === job.date)) {
      continue;
    }
    const destination = getDelta(destinations, routes, mowerId, date);
    const destinationYardIds = [...destination.savedYardIds, ...destination.yardIds];
    const isVisited = visitKeys.has(`${date}/${job.yardId}`);
    const isMerged = isVisited || destination.yardIds.includes(job.yardId);

    if (!isMerged && !activeMowerIds.includes(mowerId)) {
      blockedJobs.push({ job, blocker: 'inactive_mower' });
    } else if (!isMerged && destinationYardIds.includes(job.yardId)) {
      blockedJobs.push({ job, blocker: 'skipped_on_target' });
    } else if (!isMerged && destinationYardIds.length >= MAX_STOPS_PER_ROUTE) {
      blockedJobs.push({ job, blocker: 'route_full' });
    } else {
      movedJobs.push(job);
      getDelta(sources, routes, job.mowerId, job.date).yardIds.push(job.yardId);
      if (!isMerged) {
        destination.yardIds.push(job.yardId);
      }
    }
  }

  const sourceDeltas = [...sources.values()];
  const destinationDeltas = [...destinations.values()].filter(delta => delta.yardIds.length > 0);
  return {
    movedJobs,
    blockedJobs,
    changes: [...destinationDeltas.map(createAddition), ...sourceDeltas.map(createRemoval)],
    undoChanges: sourceDeltas.every(delta => activeMowerIds.includes(delta.mowerId))
      ? [...sourceDeltas.map(createAddition), ...destinationDeltas.map(createRemoval)]
      : null,
  };
}

/** Returns the entry of `deltas` for the route, and inserts an empty one when there is none. */
function getDelta(
  deltas: Map<string, RouteDelta>,
  routes: Route[],
  mowerId: string,
  date: string,
): RouteDelta {
  const key = `${mowerId}/${date}`;
  const delta = deltas.get(key) ?? {
    mowerId,
    date,
    savedYardIds: getYardIds(findRoute(routes, mowerId, date)),
    yardIds: [],
  };
  deltas.set(key, delta);
  return delta;
}

function createAddition({ mowerId, date, savedYardIds, yardIds }: RouteDelta): RouteChange {
  return {
    mowerId,
    date,
    yardIds: [...new Set([...savedYardIds, ...yardIds])],
    removedYardIds: [],
  };
}

function createRemoval({ mowerId, date, yardIds }: RouteDelta): RouteChange {
  return { mowerId, date, yardIds: [], removedYardIds: yardIds };
}
