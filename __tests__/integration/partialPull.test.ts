import { getRouteId } from '@utils/ids';

import { addMower, createCompany } from './support/company';
import * as faults from './support/faults';
import { Phone } from './support/phone';

/** An admin's phone holds two mowers' routes, then the second route gains a stop. */
async function setUpChangedRoute() {
  const company = await createCompany();
  const changedMowerId = (await addMower(company.admin, 'Marta')).user.id;
  await company.saveRoute({ yardIds: company.yardIds.slice(0, 1) }, changedMowerId);
  const phone = await Phone.signIn(company.admin);
  await company.saveRoute({ yardIds: company.yardIds.slice(0, 2) }, changedMowerId);
  const getJobIds = (mowerId: string) =>
    phone.state.serverData.routes[getRouteId(mowerId, company.today)]?.jobIds;
  return { company, phone, changedMowerId, getJobIds };
}

test("an admin downloads only the changed mower's routes", async () => {
  const { phone, changedMowerId } = await setUpChangedRoute();
  const bodies: unknown[] = [];
  phone.intercept = faults.onEndpoint('GET /routes', async (_request, forward) => {
    const response = await forward();
    bodies.push(await response.clone().json());
    return response;
  });

  await phone.sync();

  expect(bodies).toMatchObject([{ items: [{ mowerId: changedMowerId }] }]);
});

test("a partial response updates the changed mower's route", async () => {
  const { phone, changedMowerId, getJobIds } = await setUpChangedRoute();

  await phone.sync();

  expect(getJobIds(changedMowerId)).toHaveLength(2);
});

test("a partial response keeps the other mower's route", async () => {
  const { company, phone, getJobIds } = await setUpChangedRoute();

  await phone.sync();

  expect(getJobIds(company.mower.user.id)).toEqual(company.jobIds);
});
