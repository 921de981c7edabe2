import { shiftDate } from '@utils/dates';

import { addMower, logIn, sendRequest, setUpMower, setUpUnsentJob } from './support/company';
import * as faults from './support/faults';
import type { Phone } from './support/phone';

function waitForSignOut({ runtime: { store } }: Phone) {
  return new Promise<void>(resolve =>
    store.subscribe(() => store.getState().session.status === 'signedOut' && resolve()),
  );
}

describe('after a sign-out with unsent work', () => {
  test('the next user neither sees nor sends it', async () => {
    const { company, phone, jobId } = await setUpUnsentJob();
    await phone.runtime.session.signOut();

    await phone.runtime.session.startSession(await addMower(company.admin, 'Tasha'));
    await phone.reconnect();

    expect(phone.queue).toEqual([]);
    expect(phone.data.jobs).toEqual({});
    expect((await company.fetchJob(jobId)).photos).toEqual([]);
  });

  test('it uploads when its user returns', async () => {
    const { company, phone, jobId } = await setUpUnsentJob();
    await phone.runtime.session.signOut();
    await phone.runtime.session.startSession(await addMower(company.admin, 'Tasha'));
    await phone.runtime.session.signOut();

    await phone.runtime.session.startSession(await logIn(company.mower));
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).status).toBe('completed');
  });

  test('the tokens and the cache are gone', async () => {
    const { phone } = await setUpUnsentJob();
    await phone.runtime.session.signOut();

    const keys = [...phone.disk.entries.keys()];
    expect(keys.filter(key => /tokens|session|cache\//.test(key))).toEqual([]);
  });
});

test("a response that arrives after a sign-out does not reach the next user's data", async () => {
  const { company, phone, jobId } = await setUpMower();
  const { fault, answered, release } = faults.holdResponse();
  phone.intercept = faults.onEndpoint('PUT /jobs', fault, 1);
  await phone.writes.skipJob(jobId, 'Rain');
  await answered;
  const earlierSync = phone.sync();

  await phone.runtime.session.startSession(await addMower(company.admin, 'Tasha'));
  release();
  await earlierSync;

  expect(phone.data.jobs).toEqual({});
});

describe('a deactivated mower', () => {
  async function deactivateMower() {
    const setup = await setUpUnsentJob();
    const { company, phone } = setup;
    const endpoint = `PATCH /team/${company.mower.user.id}`;
    await sendRequest(endpoint, company.admin, { status: 'deactivated' });
    await Promise.all([waitForSignOut(phone), phone.reconnect()]);
    return { ...setup, endpoint };
  }

  test('is signed out', async () => {
    const { phone } = await deactivateMower();
    expect(phone.state.session.signOutReason).toBe('user_deactivated');
  });

  test('uploads after reactivation', async () => {
    const { company, phone, jobId, endpoint } = await deactivateMower();
    await sendRequest(endpoint, company.admin, { status: 'active' });
    await phone.runtime.session.startSession(await logIn(company.mower));
    await phone.sync();
    expect((await company.fetchJob(jobId)).status).toBe('completed');
  });
});

describe('a refused refresh', () => {
  async function revokeSession() {
    const { company, phone } = await setUpUnsentJob();
    await sendRequest('POST /auth/logout', null, { refreshToken: company.mower.refreshToken });
    await Promise.all([waitForSignOut(phone), phone.reconnect()]);
    return { company, phone };
  }

  test('signs out', async () => {
    const { phone } = await revokeSession();
    expect(phone.state.session.signOutReason).toBe('session_expired');
  });

  test('keeps the queue', async () => {
    const { company, phone } = await revokeSession();
    phone.goOffline();
    await phone.runtime.session.startSession(await logIn(company.mower));
    expect(phone.queue).toHaveLength(4);
  });
});

test.each([
  ['no answer', faults.dropRequest],
  ['a 500', faults.respondWith(500)],
  ['an HTML 200', faults.showCaptivePortal],
  ["a proxy's 401", async () => new Response('Sign in to this network', { status: 401 })],
])('a refresh that gets %s neither signs out nor counts as an attempt', async (_name, fault) => {
  const { phone } = await setUpUnsentJob();
  phone.intercept = (request, forward) =>
    (request.endpoint === 'POST /auth/refresh' ? fault : faults.expireToken)(request, forward);

  await phone.sync();

  expect(phone.state.session.status).toBe('signedIn');
  expect(phone.queue.map(item => item.attempts)).toEqual([0, 0, 0, 0]);
});

test('parallel uploads share one refresh', async () => {
  const { company, phone } = await setUpUnsentJob();
  const { refreshToken } = company.mower;
  await phone.device.services.tokenStorage.save({ accessToken: 'expired', refreshToken });
  await phone.restart();

  await phone.reconnect();

  expect(phone.queue).toEqual([]);
  expect(phone.requests.filter(request => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('an admin who becomes a mower loses the yard list', async () => {
  const { company, phone } = await setUpMower();
  const endpoint = `PATCH /team/${company.mower.user.id}`;
  await sendRequest(endpoint, company.admin, { role: 'admin' });
  await phone.sync();
  expect(Object.keys(phone.data.yards)).toHaveLength(3);

  await sendRequest(endpoint, company.admin, { role: 'mower' });
  await phone.sync();

  expect(phone.data.yards).toEqual({});
});

test("an admin who becomes a mower loses other mowers' jobs of every date", async () => {
  const { company, phone } = await setUpMower();
  const endpoint = `PATCH /team/${company.mower.user.id}`;
  const date = shiftDate(company.today, 20);
  await company.saveRoute({ yardIds: company.yardIds }, company.admin.user.id, date);
  await sendRequest(endpoint, company.admin, { role: 'admin' });
  await phone.sync();
  await phone.engine.queries.getRoutesQuery({ from: date, to: date }).queryFn();

  await sendRequest(endpoint, company.admin, { role: 'mower' });
  await phone.sync();

  expect(Object.keys(phone.data.jobs).sort()).toEqual([...company.jobIds].sort());
});

test('a sign-out holds after a restart when the keychain cannot delete the tokens', async () => {
  const { phone } = await setUpUnsentJob();
  phone.device.services.tokenStorage.clear = () => Promise.reject(new Error('Keychain error'));

  await expect(phone.runtime.session.signOut()).rejects.toThrow();
  await phone.restart();

  expect(phone.state.session.status).toBe('signedOut');
});
