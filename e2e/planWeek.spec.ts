import { shiftDate } from '@utils/dates';

import { expect, test } from './support/fixtures';
import {
  addCrew,
  createSchedule,
  getNextWeek,
  getStopNames,
  openNextWeekPlan,
} from './support/planningSteps';
import { listYards } from './support/yardSteps';

test('three taps plan a week of 220 yards with mixed intervals, and a second run adds nothing', async ({
  company,
  openPhone,
}) => {
  test.slow();
  const crew = await addCrew(company);
  const week = getNextWeek(company);
  const getDate = (index: number) => shiftDate(week.from, 1 + (index % 5));
  // Every series began two weeks earlier, so only intervals of one and two weeks are due.
  const yards = await company.addYards(220, index => ({
    schedule: createSchedule(crew[index % 3], shiftDate(getDate(index), -14), {
      intervalWeeks: [1, 1, 1, 1, 1, 1, 2, 2, 2, 3, 4][index % 11],
      sequence: 15 - Math.floor(index / 15),
    }),
  }));
  const expectedRoutes: Record<string, string[]> = {};
  yards.forEach((yard, index) => {
    if (yard.schedule!.intervalWeeks <= 2) {
      (expectedRoutes[`${getDate(index)} ${crew[index % 3].name}`] ??= []).unshift(yard.id);
    }
  });
  const getRoutes = async () =>
    Object.fromEntries(
      (await company.getRoutes(week.from, week.to)).map(route => [
        `${route.date} ${route.mowerName}`,
        route.jobs.map(job => job.yardId),
      ]),
    );
  const phone = await openPhone(company.admin);

  await openNextWeekPlan(phone);
  await phone.tap('Plan 180 stops');
  await expect.poll(getRoutes, { timeout: 30_000 }).toEqual(expectedRoutes);

  await phone.getRow('Plan week').click();
  await expect(phone.getText('180 scheduled yards already have their job.')).toBeVisible();
  await expect(phone.getButton(/^Plan \d+ stop/)).toHaveCount(0);
});

test('the preview names a yard whose mower is deactivated', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const yard = await company.addYard({
    schedule: createSchedule(mower, getNextWeek(company).from),
  });
  await company.admin.api.patch(`/team/${mower.id}`, { status: 'deactivated' });
  const phone = await openPhone(company.admin);

  await openNextWeekPlan(phone);

  await expect(phone.getRow('1 yard has a deactivated mower')).toContainText(yard.name);
});

test("a deactivated mower's yards are handed over from the preview", async ({
  company,
  openPhone,
}) => {
  const [formerMower, tasha] = await addCrew(company);
  const date = getNextWeek(company).from;
  const yard = await company.addYard({ schedule: createSchedule(formerMower, date) });
  await company.admin.api.patch(`/team/${formerMower.id}`, { status: 'deactivated' });
  const phone = await openPhone(company.admin);
  await openNextWeekPlan(phone);

  await phone.getRow('1 yard has a deactivated mower').click();
  await phone.tap('Hand over Luis’s yards');
  await phone.getByRole('radio', tasha.name).click();
  await phone.tap('Hand over 1 yard');
  await phone.tap('Plan 1 stop');

  await expect.poll(() => getStopNames(company, tasha, date)).toEqual([yard.name]);
});

test('next week can be planned offline', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const date = getNextWeek(company).to;
  const yard = await company.addYard({ schedule: createSchedule(mower, date) });
  const phone = await openPhone(company.admin);
  await expect(phone.getText('Build a route')).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });

  await openNextWeekPlan(phone);
  await phone.tap('Plan 1 stop');
  await phone.updateSettings({ isAirplaneMode: false });

  await expect.poll(() => getStopNames(company, mower, date)).toEqual([yard.name]);
});

test('a week that is not cached cannot be planned offline', async ({ company, openPhone }) => {
  await company.addYard({ schedule: createSchedule(await company.addMower(), company.today) });
  const phone = await openPhone(company.admin);
  await expect(phone.getText('Build a route')).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });

  await openNextWeekPlan(phone);
  await phone.tap('Following week');

  await expect(phone.getButton('Try again')).toBeVisible();
  await expect(phone.getButton(/^Plan \d+ stop/)).toHaveCount(0);
});

test('Undo removes the planned jobs and keeps those that were there', async ({
  company,
  openPhone,
}) => {
  const mower = await company.addMower();
  const date = getNextWeek(company).from;
  const existingJob = await company.addJob(mower, {}, date);
  await company.addYard({ schedule: createSchedule(mower, date) });
  const phone = await openPhone(company.admin);
  await openNextWeekPlan(phone);
  await phone.tap('Plan 1 stop');
  await expect.poll(() => getStopNames(company, mower, date)).toHaveLength(2);

  await phone.tap('Undo');

  await expect.poll(() => getStopNames(company, mower, date)).toEqual([existingJob.yard.name]);
});

test('deactivating a mower offers to hand over their regular yards', async ({
  company,
  openPhone,
}) => {
  const [formerMower, tasha] = await addCrew(company);
  await company.addJob(formerMower, { schedule: createSchedule(formerMower, company.today) });
  const phone = await openPhone(company.admin);
  await phone.openTab('Team');
  await phone.getRow(formerMower.name).click();
  await phone.getRow('Deactivate').click();
  await phone.tap('Deactivate');
  await phone.getByRole('radio', tasha.name).click();
  await phone.tap('Move 1 job');
  await expect(phone.getText('Who takes over?')).toBeVisible();

  await phone.getByRole('radio', tasha.name).click();
  await phone.tap('Hand over 1 yard');

  await expect.poll(() => listYards(company)).toMatchObject([{ schedule: { mowerId: tasha.id } }]);
});
