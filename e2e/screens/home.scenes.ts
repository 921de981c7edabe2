import { shiftDate } from '@utils/dates';

import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { selectDate } from '../support/planningSteps';

test('a day in progress', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('dana'));
  const { t } = phone;
  await expect(phone.getRow('Luis Ortega')).toBeVisible();
  await capture(phone, 'day');

  await phone.tap(t('home.newRoute.title'));
  await capture(phone, 'new-route');
  await phone.tap(t('common.close'));

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('home.moveDay'));
  await capture(phone, 'move-day');

  await phone.getButton(/\d/).click();
  await expect(phone.getButton(t('common.undo'))).toBeVisible();
  await capture(phone, 'moved-offline');
});

test('first load', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin, {
    beforeLaunch: newPhone => newPhone.interceptApi(/routes/, 'hang'),
  });
  await expect(phone.getByRole('progressbar', phone.t('common.loading'))).toBeVisible();
  await capture(phone, 'loading');
});

test('a new company', async ({ company, openPhone, capture }) => {
  await company.addYard();
  const phone = await openPhone(company.admin);
  await expect(phone.getText(phone.t('home.setup.route.title'))).toBeVisible();
  await capture(phone, 'checklist');
});

test("the owner's route, long text and other days", async ({ company, openPhone, capture }) => {
  const mower = await company.addMower('Maximiliano de la Cruz Hernández-Villaseñor');
  await company.addJob(company.admin);
  await company.addJob(mower, {
    address: '12845 North Governor Trumbull Memorial Parkway, Springfield, IL',
  });
  await company.admin.api.patch(`/team/${mower.id}`, { status: 'deactivated' });
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await expect(phone.getText(t('home.myRoute'))).toBeVisible();
  await capture(phone, 'own-route');

  await phone.tap(t('home.moveDay'));
  await capture(phone, 'move-blocked');
  await phone.tap(t('common.close'));

  await selectDate(phone, shiftDate(company.today, 7));
  await expect(phone.getText(t('home.empty.title'))).toBeVisible();
  await capture(phone, 'empty-day');

  await phone.interceptApi(/routes/, 500);
  await selectDate(phone, shiftDate(company.today, 60));
  await expect(phone.getText(t('common.loadFailed'))).toBeVisible();
  await capture(phone, 'error');
});
