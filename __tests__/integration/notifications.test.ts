import { NOTIFICATION_DELAY_MS } from '@services/sync/routeNotifier';
import { POLL_INTERVAL_MS } from '@services/sync/syncLoop';
import { shiftDate } from '@utils/dates';

import { mowYard, setUpMower } from './support/company';
import type { Phone } from './support/phone';

async function getNotificationTexts(phone: Phone) {
  await phone.advanceTimers(NOTIFICATION_DELAY_MS);
  return phone.device.output.get().notifications.map(notification => notification.body);
}

async function receivePush(phone: Phone, date: string) {
  phone.device.receivePush({ title: 'Route', body: '', data: { type: 'route_changed', date } });
  await phone.waitUntilIdle();
}

async function setUpChangedRoute() {
  const { company, phone } = await setUpMower();
  await company.saveRoute({ yardIds: [...company.yardIds].reverse() });
  return { company, phone };
}

test('the poll notices a changed route without a push', async () => {
  const { phone } = await setUpChangedRoute();
  await phone.advanceTimers(POLL_INTERVAL_MS);
  expect(await getNotificationTexts(phone)).toEqual(['Your route for today changed.']);
});

test('a push loads the changed route', async () => {
  const { company, phone } = await setUpChangedRoute();
  await receivePush(phone, company.today);
  expect(phone.data.jobs[company.jobIds[0]].sequence).toBe(3);
});

test('a push for a change that the poll has noticed is not shown again', async () => {
  const { company, phone } = await setUpChangedRoute();
  await phone.sync();
  await phone.advanceTimers(NOTIFICATION_DELAY_MS);

  await receivePush(phone, company.today);

  expect(await getNotificationTexts(phone)).toHaveLength(1);
});

test('a planned week is one notification, including days beyond the cached ones', async () => {
  const { company, phone } = await setUpMower();
  for (const dayCount of [6, 7, 8]) {
    const date = shiftDate(company.today, dayCount);
    await company.saveRoute({ yardIds: company.yardIds }, undefined, date);
    await receivePush(phone, date);
  }
  expect(await getNotificationTexts(phone)).toEqual(['Your routes for 3 days changed.']);
});

test("the notification is in the user's language", async () => {
  const { phone } = await setUpChangedRoute();
  await phone.runtime.setPreferences({ language: 'es' });
  await phone.sync();
  expect(await getNotificationTexts(phone)).toEqual(['Tu ruta de hoy cambió.']);
});

test("the first load and the mower's own work are not announced", async () => {
  const { phone, jobId } = await setUpMower();
  await mowYard(phone, jobId);
  await phone.sync();
  expect(await getNotificationTexts(phone)).toEqual([]);
});

test('the push token is registered once for each launch', async () => {
  const { phone } = await setUpMower();
  await phone.sync();
  expect(phone.requests.filter(request => request === 'PUT /auth/push-token')).toHaveLength(1);
});
