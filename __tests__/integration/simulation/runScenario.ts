import { setTimeout as sleep } from 'node:timers/promises';

import { getErrorCode } from '@services/apiError';
import { shiftDate } from '@utils/dates';

import { addMower, createCompany } from '../support/company';
import * as faults from '../support/faults';
import type { Interceptor } from '../support/network';
import { Phone } from '../support/phone';
import { actAsAdmin } from './adminActions';
import * as invariants from './invariants';
import { createLedger } from './ledger';
import { actAsMower } from './mowerActions';
import type { FaultName, Step } from './steps';

/** Long enough for later steps to overtake the request. */
const STALL_MS = 150;
const MAX_HEALING_PASS_COUNT = 3;

const FAULTS: Record<FaultName, Interceptor> = {
  none: faults.deliver,
  dropRequest: faults.dropRequest,
  dropResponse: faults.dropResponse,
  internalError: faults.respondWith(500),
  badGateway: faults.respondWith(502),
  captivePortal: faults.showCaptivePortal,
  expiredToken: faults.expireToken,
  hang: (request, forward) =>
    faults.hang({ ...request, signal: AbortSignal.timeout(STALL_MS) }, forward),
  delayResponse: (_request, forward) => forward().then(response => sleep(STALL_MS, response)),
};

function applyIncident(phone: Phone, incident: Step['incident']) {
  switch (incident.type) {
    case 'faults': {
      const names = [...incident.names];
      phone.intercept = (request, forward) => FAULTS[names.shift() ?? 'none'](request, forward);
      break;
    }
    case 'toggleSignal':
      phone.intercept =
        phone.intercept === faults.dropRequest ? faults.deliver : faults.dropRequest;
      break;
    case 'crash':
      phone.writesUntilCrash = incident.writeCount;
      break;
    case 'clockSkew':
      phone.clockSkewMs = incident.skewMs;
  }
}

/** Opening a screen refreshes the routes outside the sync loop, so a GET can race a write. */
function openRouteScreen(phone: Phone, date: string) {
  const query = phone.engine.queries.getRoutesQuery({ from: date, to: date });
  void phone.runtime.queryClient.prefetchQuery(query);
}

async function restartCrashedPhones(phones: Phone[]) {
  await Promise.all(phones.filter(phone => phone.hasCrashed).map(phone => phone.restart()));
}

/** The scenarios contain nothing that the server refuses for good, so every queue must empty. */
async function healNetwork(phones: Phone[]) {
  for (const phone of phones) {
    Object.assign(phone, { intercept: faults.deliver, writesUntilCrash: Infinity });
  }
  await restartCrashedPhones(phones);
  for (const phone of phones) {
    await phone.waitUntilIdle();
    for (let count = 0; count < MAX_HEALING_PASS_COUNT && phone.queue.length > 0; count++) {
      await phone.sync();
    }
    expect(phone.queue).toEqual([]);
  }
  await sleep(STALL_MS);
  await Promise.all(phones.map(phone => phone.sync()));
}

export async function runScenario(steps: Step[]) {
  const company = await createCompany();
  const secondMower = await addMower(company.admin, 'Tasha');
  const range = { from: company.today, to: shiftDate(company.today, 1) };
  await company.saveRoute({ yardIds: company.yardIds.slice(1) }, secondMower.user.id, range.to);
  const routeKeys = [company.mower, secondMower].flatMap(({ user }) =>
    [range.from, range.to].map(date => ({ mowerId: user.id, date })),
  );
  const phones = await Promise.all([company.admin, company.mower, secondMower].map(Phone.signIn));
  const ledger = createLedger();

  async function runStep({ actorIndex, choices, incident, shouldWaitForSync }: Step) {
    const phone = phones[actorIndex];
    applyIncident(phone, incident);
    openRouteScreen(phone, range.from);
    try {
      await (actorIndex === 0
        ? actAsAdmin(phone, ledger, choices, routeKeys)
        : actAsMower(phone, ledger, choices));
    } catch (error) {
      // A sync can change the job between the screen's check and the write.
      const isOutdated = ['job_status_changed', 'job_completed', 'not_found'].includes(
        getErrorCode(error),
      );
      if (!phone.hasCrashed && !isOutdated) {
        throw error;
      }
    }
    if (shouldWaitForSync) {
      await phone.sync();
    }
    await restartCrashedPhones(phones);
    invariants.expectCompletionsStayVisible(phones.slice(1), ledger);
  }

  try {
    for (const step of steps) {
      await runStep(step);
    }
    await healNetwork(phones);
    const routes = await company.fetchRoutes(range.from, range.to);
    await invariants.expectProofOnServer(company, ledger);
    await invariants.expectPlanOnServer(company, ledger, routes);
    invariants.expectContiguousSequences(routes);
    phones.forEach(phone => invariants.expectPhoneShowsServerState(phone, range, routes));
  } finally {
    await Promise.all(phones.map(phone => phone.stop()));
  }
}
