import type { Yard, YardSchedule } from '@typings/api';
import { getWeekday, shiftDate } from '@utils/dates';
import { getWeekRange } from '@utils/weekPlan';

import type { Account } from './accounts';
import type { Company } from './Company';
import type { Phone } from './Phone';

export async function addCrew(company: Company): Promise<[Account, Account, Account]> {
  return [
    await company.addMower('Luis Ortega'),
    await company.addMower('Tasha Brooks'),
    await company.addMower('Sam Keller'),
  ];
}

/** Next week has no days in the past, whichever day a test runs on. */
export function getNextWeek(company: Company): { from: string; to: string } {
  return getWeekRange(shiftDate(company.today, 7));
}

export function createSchedule(
  mower: Account,
  firstDate: string,
  fields: Partial<YardSchedule> = {},
): YardSchedule {
  return {
    mowerId: mower.id,
    weekday: getWeekday(firstDate),
    intervalWeeks: 1,
    firstDate,
    isPaused: false,
    sequence: null,
    ...fields,
  };
}

export function getYardNames(yards: Pick<Yard, 'name'>[]): string[] {
  return yards.map(yard => yard.name);
}

/** Returns the yard names of the mower's route on the server, in order. */
export async function getStopNames(
  company: Company,
  mower: Account,
  date = company.today,
): Promise<string[]> {
  const route = (await company.getRoutes(date)).find(({ mowerId }) => mowerId === mower.id);
  return getYardNames(route?.jobs.map(job => job.yard) ?? []);
}

export async function openRoute(phone: Phone, mowerName: string): Promise<void> {
  await phone.screen.getByTestId('route-card').filter({ hasText: mowerName }).click();
}

export async function openStopMenu(phone: Phone, yard: Pick<Yard, 'name'>): Promise<void> {
  await phone.tap(phone.t('route.stop.menu', { name: yard.name }));
}

export async function startNewRoute(phone: Phone, mowerName: string): Promise<void> {
  await phone.tap(phone.t('home.newRoute.title'));
  await phone.getRow(mowerName).click();
}

export async function pickYards(phone: Phone, yards: Pick<Yard, 'name'>[]): Promise<void> {
  await phone.tap(phone.t('route.addYards'));
  for (const yard of yards) {
    await phone.getRow(yard.name).click();
  }
  await phone.tap(phone.t('route.picker.add', { count: yards.length }));
}

export async function openNextWeekPlan(phone: Phone): Promise<void> {
  await phone.getRow(phone.t('plan.week.title')).click();
  await phone.tap(phone.t('plan.week.showNext'));
}

export async function selectDate(phone: Phone, date: string): Promise<void> {
  await phone.tap(phone.t('home.chooseDate'));
  await phone.pickDate(date);
}
