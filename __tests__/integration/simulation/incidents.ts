import { setTimeout as sleep } from 'node:timers/promises';

import * as faults from '../support/faults';
import type { Interceptor } from '../support/network';
import type { Phone } from '../support/phone';
import type { FaultName, Step } from './steps';

/** Long enough for later steps to overtake the request. */
const FAULT_DELAY_MS = 100;
const MAX_STALE_PULL_MS = 1_000;

const FAULTS: Record<FaultName, Interceptor> = {
  none: faults.deliver,
  dropRequest: faults.dropRequest,
  dropResponse: faults.dropResponse,
  internalError: faults.respondWith(500),
  badGateway: faults.respondWith(502),
  captivePortal: faults.showCaptivePortal,
  expiredToken: faults.expireToken,
  hang: (request, forward) =>
    faults.hang({ ...request, signal: AbortSignal.timeout(FAULT_DELAY_MS) }, forward),
  delayResponse: (_request, forward) => forward().then(response => sleep(FAULT_DELAY_MS, response)),
};

function rotateFaults(names: FaultName[]): Interceptor {
  let requestCount = 0;
  return (request, forward) => FAULTS[names[requestCount++ % names.length]](request, forward);
}

/** A screen requests the routes, and the answer arrives only after the user's next write is sent. */
async function startStalePull(phone: Phone, date: string) {
  await phone.waitUntilIdle();
  const { fault, answered, release } = faults.holdResponse();
  const holdRoutes = faults.onEndpoint('GET /routes', fault, 1);
  phone.intercept = (request, forward) => {
    request.headers.delete('If-None-Match');
    return holdRoutes(request, forward);
  };
  const query = phone.engine.queries.getRoutesQuery({ from: date, to: date });
  await Promise.race([answered, phone.runtime.queryClient.prefetchQuery(query)]);

  let hasQueuedItems = false;
  const unsubscribe = phone.runtime.store.subscribe(() => {
    if (hasQueuedItems && phone.queue.length === 0) {
      release();
    }
    hasQueuedItems = phone.queue.length > 0;
  });
  void sleep(MAX_STALE_PULL_MS).then(release).then(unsubscribe);
}

export async function applyIncident(phone: Phone, incident: Step['incident'], today: string) {
  switch (incident.type) {
    case 'faults':
      phone.intercept = rotateFaults(incident.names);
      break;
    case 'toggleSignal':
      phone.intercept = phone.intercept === faults.deliver ? faults.dropRequest : faults.deliver;
      break;
    case 'stalePull':
      await startStalePull(phone, today);
      break;
    case 'crash':
      phone.writesUntilCrash = incident.writeCount;
      break;
    case 'clockSkew':
      phone.clockSkewMs = incident.skewMs;
  }
}
