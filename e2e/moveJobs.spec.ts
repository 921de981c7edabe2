import { shiftDate } from '@utils/dates';

import type { Company } from './support/Company';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  addCrew,
  getStopNames,
  getYardNames,
  openRoute,
  openStopMenu,
} from './support/planningSteps';

/** Longer than the delay within which the app merges route changes into one notification. */
const NOTIFICATION_WINDOW_MS = 4000;

/** Luis has finished his first stop, and already has his last yard and one more tomorrow. */
async function addRainyDay(company: Company) {
  const [luis, tasha] = await addCrew(company);
  const tomorrow = shiftDate(company.today, 1);
  const [finished, second, repeated, tomorrowOnly, ...tashaYards] = await company.addYards(6);
  const route = await company.addRoute(luis, [finished, second, repeated]);
  await company.completeJob(route.jobs[0]);
  await company.addRoute(luis, [repeated, tomorrowOnly], tomorrow);
  await company.addRoute(tasha, tashaYards);

  const getRoutes = async () => ({
    luisToday: await getStopNames(company, luis),
    luisTomorrow: await getStopNames(company, luis, tomorrow),
    tashaToday: await getStopNames(company, tasha),
    tashaTomorrow: await getStopNames(company, tasha, tomorrow),
  });
  const movedRoutes = {
    luisToday: [finished.name],
    luisTomorrow: getYardNames([repeated, tomorrowOnly, second]),
    tashaToday: [],
    tashaTomorrow: getYardNames(tashaYards),
  };
  return { luis, getRoutes, movedRoutes };
}

async function moveDayToTomorrow(phone: Phone) {
  await phone.tap('Move this day’s jobs');
  await phone.tap('Move 4 jobs');
}

test("two taps merge a rained-out day's unstarted jobs into tomorrow", async ({
  company,
  openPhone,
}) => {
  const { getRoutes, movedRoutes } = await addRainyDay(company);

  await moveDayToTomorrow(await openPhone(company.admin));

  await expect.poll(getRoutes).toEqual(movedRoutes);
});

test('Undo restores both days', async ({ company, openPhone }) => {
  const { getRoutes, movedRoutes } = await addRainyDay(company);
  const originalRoutes = await getRoutes();
  const phone = await openPhone(company.admin);
  await moveDayToTomorrow(phone);
  await expect.poll(getRoutes).toEqual(movedRoutes);

  await phone.tap('Undo');

  await expect.poll(getRoutes).toEqual(originalRoutes);
});

test('a move made offline arrives after reconnecting', async ({ company, openPhone }) => {
  const { getRoutes, movedRoutes } = await addRainyDay(company);
  const phone = await openPhone(company.admin);
  await expect(phone.getText(/^Synced|^Not synced/).first()).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });
  await moveDayToTomorrow(phone);
  await expect(phone.getButton('Undo')).toBeVisible();

  await phone.updateSettings({ isAirplaneMode: false });

  await expect.poll(getRoutes).toEqual(movedRoutes);
});

test('a mower is notified once, although two of their routes change', async ({
  company,
  openPhone,
}) => {
  const { luis } = await addRainyDay(company);
  const mowerPhone = await openPhone(luis);
  await expect(mowerPhone.getButton('Open job')).toBeVisible();
  const getNotifications = async () => (await mowerPhone.getOutput()).notifications;

  await moveDayToTomorrow(await openPhone(company.admin));

  await expect.poll(getNotifications).not.toEqual([]);
  await mowerPhone.page.waitForTimeout(NOTIFICATION_WINDOW_MS);
  expect(await getNotifications()).toMatchObject([{ body: 'Your routes for 2 days changed.' }]);
});

test("nine taps split a sick mower's route between two others", async ({ company, openPhone }) => {
  const [luis, tasha, sam] = await addCrew(company);
  const [tashaYard, ...yards] = await company.addYards(17);
  await company.addRoute(luis, yards);
  await company.addRoute(tasha, [tashaYard]);
  const phone = await openPhone(company.admin);

  await openRoute(phone, luis.name);
  for (const [firstYard, mower] of [
    [yards[8], tasha],
    [yards[0], sam],
  ] as const) {
    await openStopMenu(phone, firstYard);
    await phone.getRow('Move this and the rest').click();
    await phone.getRow(mower.name).click();
    await phone.tap('Move 8 jobs');
  }

  await expect
    .poll(() => Promise.all([luis, tasha, sam].map(mower => getStopNames(company, mower))))
    .toEqual([[], getYardNames([tashaYard, ...yards.slice(8)]), getYardNames(yards.slice(0, 8))]);
});

test('selected jobs move to another mower and date at once', async ({ company, openPhone }) => {
  const [luis, tasha] = await addCrew(company);
  const [first, second, third] = await company.addYards(3);
  await company.addRoute(luis, [first, second, third]);
  const phone = await openPhone(company.admin);

  await openRoute(phone, luis.name);
  await phone.tap('More options');
  await phone.getRow('Move jobs').click();
  await phone.getRow(third.name).click();
  await phone.getRow(first.name).click();
  await phone.tap('Continue with 2 jobs');
  await phone.getRow('Tomorrow').click();
  await phone.getRow(tasha.name).click();
  await phone.tap('Move 2 jobs');

  await expect
    .poll(() => getStopNames(company, tasha, shiftDate(company.today, 1)))
    .toEqual([first.name, third.name]);
});

test('an offline move to a day that is not cached keeps the jobs of that day', async ({
  company,
  openPhone,
}) => {
  const mower = await company.addMower();
  const distantDate = shiftDate(company.today, 30);
  const movedJob = await company.addJob(mower);
  const uncachedJob = await company.addJob(mower, {}, distantDate);
  const phone = await openPhone(company.admin);
  await expect(phone.getText('Not synced yet')).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });

  await phone.tap('Move this day’s jobs');
  await phone.getRow('Other date').click();
  await phone.pickDate(distantDate);
  await expect(phone.getText('This day isn’t saved on this phone')).toBeVisible();
  await phone.tap('Move 1 job');
  await phone.updateSettings({ isAirplaneMode: false });

  await expect
    .poll(() => getStopNames(company, mower, distantDate))
    .toEqual([movedJob.yard.name, uncachedJob.yard.name]);
});

test("a deactivated mower's jobs can be moved to another mower", async ({ company, openPhone }) => {
  const [luis, tasha] = await addCrew(company);
  const job = await company.addJob(luis);
  await company.admin.api.patch(`/team/${luis.id}`, { status: 'deactivated' });
  const phone = await openPhone(company.admin);

  await openRoute(phone, luis.name);
  await openStopMenu(phone, job.yard);
  await phone.getRow('Move this job').click();
  await phone.getRow(tasha.name).click();
  await phone.tap('Move 1 job');

  await expect
    .poll(() => Promise.all([luis, tasha].map(mower => getStopNames(company, mower))))
    .toEqual([[], [job.yard.name]]);
});
