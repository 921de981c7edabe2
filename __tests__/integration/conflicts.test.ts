import { listRoutes } from '@services/sync/rules/views';
import { getJobId, getRouteId } from '@utils/ids';

import {
  addMower,
  completeJob,
  createYardDraft,
  mowYard,
  sendRequest,
  setUpAdmin,
  setUpMower,
  startJob,
} from './support/company';
import * as faults from './support/faults';
import type { Phone } from './support/phone';

describe('a job that was completed offline', () => {
  test('survives its removal from the route', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.goOffline();
    await mowYard(phone, jobId);

    await company.saveRoute({ removedYardIds: [company.yardIds[0]] });
    await phone.reconnect();

    const [route] = await company.fetchRoutes();
    expect(route.jobs[2]).toMatchObject({ id: jobId, status: 'completed', photos: [{}, {}] });
  });

  test('survives its reassignment to another mower', async () => {
    const { company, phone, jobId } = await setUpMower();
    const tasha = await addMower(company.admin, 'Tasha');
    phone.goOffline();
    await mowYard(phone, jobId);

    await company.saveRoute({ yardIds: [company.yardIds[0]] }, tasha.user.id);
    await company.saveRoute({ removedYardIds: [company.yardIds[0]] });
    await phone.reconnect();

    expect(await company.fetchJob(jobId)).toMatchObject({ status: 'completed', isRemoved: false });
  });

  test('stays on the phone when a pull reports its removal before the upload', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.intercept = faults.onEndpoint('POST /photos', faults.respondWith(503));
    await mowYard(phone, jobId);

    await company.saveRoute({ removedYardIds: [company.yardIds[0]] });
    await phone.sync();

    const [route] = listRoutes(phone.data, { from: company.today, to: company.today });
    expect(route.jobs).toContainEqual(expect.objectContaining({ id: jobId, status: 'completed' }));
  });

  test('keeps its status and takes the order of a later reorder', async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.goOffline();
    await mowYard(phone, jobId);

    await company.saveRoute({ yardIds: [...company.yardIds].reverse() });
    await phone.reconnect();

    expect(phone.data.jobs[jobId]).toMatchObject({ status: 'completed', sequence: 3 });
  });
});

test.each([
  ['in_progress', startJob],
  ['skipped', (phone: Phone, jobId: string) => phone.writes.skipJob(jobId, 'Gate locked')],
  ['completed', mowYard],
])('a pull that predates the acknowledged status %s does not revert it', async (status, act) => {
  const { company, phone, jobId } = await setUpMower();
  await company.saveRoute({ yardIds: [...company.yardIds].reverse() });
  const { fault, answered, release } = faults.holdResponse();
  phone.intercept = faults.onEndpoint('GET /routes', fault, 1);
  const query = phone.engine.queries.getRoutesQuery({ from: company.today, to: company.today });
  const stalePull = phone.runtime.queryClient.fetchQuery(query);
  await answered;

  phone.intercept = faults.onEndpoint('GET', faults.dropRequest);
  await act(phone, jobId);
  await phone.sync();
  release();
  await stalePull;

  expect(phone.queue).toEqual([]);
  expect(phone.data.jobs[jobId].status).toBe(status);
});

test('a completion wins over a later skip by the admin', async () => {
  const { company, phone, jobId } = await setUpMower();
  await startJob(phone, jobId);
  await phone.sync();
  phone.goOffline();
  await completeJob(phone, jobId);

  const skip = { status: 'skipped', skipReason: 'Rain', updatedAt: new Date() };
  await sendRequest(`PUT /jobs/${jobId}`, company.admin, skip);
  await phone.reconnect();

  expect((await company.fetchJob(jobId)).status).toBe('completed');
});

test('a Start that loses to a skip is not reported as lost when its completion follows', async () => {
  const { company, phone, jobId } = await setUpMower();
  phone.goOffline();
  await mowYard(phone, jobId);
  await phone.waitUntilIdle();

  const skip = { status: 'skipped', skipReason: 'Rain', updatedAt: new Date() };
  await sendRequest(`PUT /jobs/${jobId}`, company.admin, skip);
  await phone.reconnect();

  expect(phone.state.sync).toMatchObject({ items: [], lostEdits: [] });
});

describe('an admin', () => {
  test('is told when a yard edit loses to a newer one', async () => {
    const { company, phone } = await setUpAdmin();
    const [yard] = company.yards;
    phone.goOffline();
    await phone.writes.saveYard({ ...yard, name: 'Older edit' });
    await phone.waitUntilIdle();

    const newerEdit = { ...yard, name: 'Newer edit', updatedAt: new Date() };
    await sendRequest(`PUT /yards/${yard.id}`, company.admin, newerEdit);
    await phone.reconnect();

    expect(phone.state.sync.lostEdits).toMatchObject([{ entity: 'yard', subject: 'Older edit' }]);
    expect(phone.data.yards[yard.id].name).toBe('Newer edit');
  });

  test('is not told of a loss when their own edit is sent twice', async () => {
    const { company, phone } = await setUpAdmin();
    phone.intercept = faults.onEndpoint('PUT /yards', faults.dropResponse, 1);

    await phone.writes.saveYard({ ...company.yards[0], name: 'Renamed' });
    await phone.reconnect();

    expect(phone.state.sync).toMatchObject({ items: [], lostEdits: [] });
  });

  test('keeps moved jobs on the source route while the destination is refused', async () => {
    const { company, phone } = await setUpAdmin();
    const { admin, mower, today: date, yardIds } = company;
    const destinationPath = `PUT /routes/${getRouteId(admin.user.id, date)}`;
    phone.intercept = faults.onEndpoint(destinationPath, faults.respondWith(409));

    await phone.writes.saveRoutes([
      { mowerId: mower.user.id, date, yardIds: [], removedYardIds: yardIds },
      { mowerId: admin.user.id, date, yardIds, removedYardIds: [] },
    ]);
    await phone.sync();

    expect((await company.fetchRoutes())[0].jobs).toHaveLength(3);
  });

  test('can verify several jobs at once', async () => {
    const { company, phone } = await setUpAdmin();
    await Promise.all(company.jobIds.map(jobId => phone.writes.skipJob(jobId, 'Rain')));

    await phone.writes.verifyJobs(company.jobIds);
    await phone.sync();

    const [route] = await company.fetchRoutes();
    expect(route.jobs.map(job => job.verifiedAt !== null)).toEqual([true, true, true]);
  });

  test('can create a yard, plan it and mow it, all offline', async () => {
    const { company, phone } = await setUpAdmin();
    const yard = createYardDraft();
    const route = { mowerId: company.admin.user.id, date: company.today };
    const jobId = getJobId(getRouteId(route.mowerId, route.date), yard.id);
    phone.goOffline();

    await phone.writes.saveRoutes([{ ...route, yardIds: [yard.id], removedYardIds: [] }], [yard]);
    await mowYard(phone, jobId);
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).status).toBe('completed');
  });
});
