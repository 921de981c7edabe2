import { shiftDate } from '@utils/dates';

import { completeJob, sendRequest, setUpAdmin, setUpMower, startJob } from './support/company';
import * as faults from './support/faults';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

describe.each([
  ['a day fast', DAY_MS],
  ['a day slow', -DAY_MS],
])('with a phone clock that is %s', (_name, skewMs) => {
  test("proof has the server's time, also after a launch without signal", async () => {
    const { company, phone, jobId } = await setUpMower();
    phone.clockSkewMs = skewMs;
    await phone.sync();
    phone.goOffline();
    await phone.restart();

    await startJob(phone, jobId);
    await phone.reconnect();

    const startedAt = Date.parse((await company.fetchJob(jobId)).startedAt!);
    expect(Math.abs(startedAt - Date.now())).toBeLessThan(HOUR_MS);
  });

  test('an offline edit applies', async () => {
    const { company, phone } = await setUpAdmin();
    phone.goOffline();
    phone.clockSkewMs = skewMs;

    await phone.writes.saveYard({ ...company.yards[0], name: 'Renamed' });
    await phone.reconnect();

    expect(phone.state.serverData.yards[company.yardIds[0]].name).toBe('Renamed');
  });

  test("another admin's later edit applies", async () => {
    const { company, phone } = await setUpAdmin();
    const [yard] = company.yards;
    phone.goOffline();
    phone.clockSkewMs = skewMs;
    await phone.writes.saveYard({ ...yard, name: 'First edit' });
    await phone.reconnect();

    const laterEdit = { ...yard, name: 'Later edit', updatedAt: new Date() };
    await sendRequest(`PUT /yards/${yard.id}`, company.admin, laterEdit);
    await phone.sync();

    expect(phone.data.yards[yard.id].name).toBe('Later edit');
  });
});

test('a clock that moves back during a job gives a completion without negative minutes', async () => {
  const { company, phone, jobId } = await setUpMower();
  phone.goOffline();
  await startJob(phone, jobId);
  phone.clockSkewMs = -HOUR_MS;

  await completeJob(phone, jobId);
  await phone.reconnect();

  const csv = await company.fetchCsv(shiftDate(company.today, -1));
  expect(csv).toContain('completed');
  expect(csv).not.toMatch(/,'?-\d/);
});

test('an offline launch with a clock that is two weeks fast keeps the route', async () => {
  const { company, phone } = await setUpMower();
  phone.goOffline();
  phone.clockSkewMs = 14 * DAY_MS;

  await phone.restart();

  expect(Object.keys(phone.data.jobs)).toHaveLength(company.jobIds.length);
});

test('a response that the app reads after an hour in the background does not set the clock back', async () => {
  const { phone, jobId } = await setUpMower();
  const { fault, answered, release } = faults.holdResponse();
  phone.intercept = faults.onEndpoint('GET /auth/me', fault);
  const sync = phone.sync();
  await answered;

  phone.clockSkewMs = HOUR_MS;
  phone.goOffline();
  release();
  await sync;
  await startJob(phone, jobId);

  expect(Date.parse(phone.data.jobs[jobId].startedAt!)).toBeGreaterThan(Date.now() + HOUR_MS / 2);
});
