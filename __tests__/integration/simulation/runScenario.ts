import { getErrorCode } from '@services/apiError';
import { hasFailed } from '@services/sync/rules/retry';
import { shiftDate } from '@utils/dates';

import { addMower, createCompany } from '../support/company';
import * as faults from '../support/faults';
import { Phone } from '../support/phone';
import { actAsAdmin } from './adminActions';
import { applyIncident } from './incidents';
import * as invariants from './invariants';
import { createExpectedState } from './expectedState';
import { actAsMower } from './mowerActions';
import type { Step } from './steps';

const MAX_FINAL_PASS_COUNT = 3;

async function restartCrashedPhones(phones: Phone[]) {
  await Promise.all(phones.filter(phone => phone.hasCrashed).map(phone => phone.restart()));
}

/** The scenarios contain nothing that the server refuses for good, so Retry must empty every queue. */
async function endFaultsAndSync(phones: Phone[]) {
  for (const phone of phones) {
    Object.assign(phone, { intercept: faults.deliver, writesUntilCrash: Infinity });
  }
  await restartCrashedPhones(phones);
  for (const phone of phones) {
    await phone.waitUntilIdle();
    for (let count = 0; count < MAX_FINAL_PASS_COUNT && phone.queue.length > 0; count++) {
      await Promise.all(phone.queue.filter(hasFailed).map(phone.engine.retry));
      await phone.sync();
    }
    expect(phone.queue).toEqual([]);
  }
  // A pass joins a pull that is already in flight, and that one may predate the last write.
  await Promise.all(
    phones.map(phone =>
      phone.runtime.queryClient.refetchQueries(
        { fetchStatus: 'fetching' },
        { cancelRefetch: false },
      ),
    ),
  );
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
  const mowerPhones = phones.slice(1);
  const expected = createExpectedState();

  async function runStep({ actorIndex, choices, incident, shouldWaitForSync }: Step) {
    const phone = phones[actorIndex];
    const watcher = invariants.watchForReverts(mowerPhones, expected);
    await applyIncident(phone, incident, range.from);
    try {
      await (actorIndex === 0
        ? actAsAdmin(phone, expected, choices, routeKeys)
        : actAsMower(phone, expected, choices));
    } catch (error) {
      // A sync can change the job between the screen's check and the write.
      const isOutdated = ['job_status_changed', 'job_completed', 'not_found'].includes(
        getErrorCode(error),
      );
      if (!phone.hasCrashed && !isOutdated) {
        throw error;
      }
    }
    if (shouldWaitForSync || incident.type === 'stalePull') {
      await phone.sync();
    }
    watcher.stop();
    expect([...watcher.revertedJobIds]).toEqual([]);
    await restartCrashedPhones(phones);
    invariants.expectCompletionsStayVisible(mowerPhones, expected);
  }

  try {
    for (const step of steps) {
      await runStep(step);
    }
    await endFaultsAndSync(phones);
    const routes = await company.fetchRoutes(range.from, range.to);
    await invariants.expectProofOnServer(company, expected);
    await invariants.expectPlanOnServer(company, expected, routes);
    invariants.expectContiguousSequences(routes);
    phones.forEach(phone => invariants.expectPhoneShowsServerState(phone, range, routes));
  } finally {
    await Promise.all(phones.map(phone => phone.stop()));
  }
}
