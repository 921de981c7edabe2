import { shiftDate } from '@utils/dates';

import { expect, test } from '../support/fixtures';
import { addCrew, createSchedule, getNextWeek } from '../support/planningSteps';

test('planning next week', async ({ company, openPhone, capture }) => {
  const crew = await addCrew(company);
  const formerMower = await company.addMower('Ray Novak');
  const monday = shiftDate(getNextWeek(company).from, 1);
  await company.addYards(52, index => ({
    schedule: createSchedule(crew[index % 3], shiftDate(monday, index % 5)),
  }));
  await company.addYards(4, () => ({ schedule: createSchedule(formerMower, monday) }));
  await company.admin.api.patch(`/team/${formerMower.id}`, { status: 'deactivated' });
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.getRow(t('plan.week.title')).click();
  await expect(phone.getText(t('plan.week.emptyTitle'))).toBeVisible();
  await capture(phone, 'empty');

  await phone.tap(t('plan.week.showNext'));
  await capture(phone, 'preview');

  await phone.getRow('Luis Ortega').click();
  await capture(phone, 'planned-route');
  await phone.tap(t('common.close'));

  await phone.getRow(t('plan.week.omitted.inactive_mower.title', { count: 4 })).click();
  await capture(phone, 'omitted-yards');
  await phone.tap(t('plan.reassign.action', { name: 'Ray' }));
  await phone.getByRole('radio', 'Tasha Brooks').click();
  await capture(phone, 'hand-over-yards');
  await phone.tap(t('common.close'));

  await phone.tap(t('plan.week.confirm', { count: 52 }));
  await expect(phone.getButton(t('common.undo'))).toBeVisible();
  await capture(phone, 'planned');

  await phone.getRow(t('plan.week.title')).click();
  await expect(phone.getText(t('plan.week.completeTitle'))).toBeVisible();
  await capture(phone, 'nothing-to-add');

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('plan.week.showNext'));
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture(phone, 'not-cached');
});

test('first load', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin, {
    beforeLaunch: newPhone => newPhone.interceptApi(/routes/, 'hang'),
  });
  await phone.getRow(phone.t('plan.week.title')).click();
  await capture(phone, 'loading');
});
