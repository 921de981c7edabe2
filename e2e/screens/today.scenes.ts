import { shiftDate } from '@utils/dates';

import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { completeOpenJob, openJob } from '../support/mowerSteps';

test('a day in progress', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('luis'));
  await expect(phone.getButton(phone.t('today.openJob'))).toBeVisible();
  await capture(phone, 'route');

  await phone.getByRole('radio', phone.t('today.map')).click();
  await capture(phone, 'map');
});

test('first load', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('luis'), {
    beforeLaunch: newPhone => newPhone.interceptApi(/routes/, 'hang'),
  });
  await expect(phone.getByRole('progressbar', phone.t('common.loading'))).toBeVisible();
  await capture(phone, 'loading');
});

test('failed first load', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('luis'), {
    beforeLaunch: newPhone => newPhone.interceptApi(/routes/, 500),
  });
  await expect(phone.getText(phone.t('common.loadFailed'))).toBeVisible();
  await capture(phone, 'error');
});

test('no jobs today, and a route tomorrow', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.addRoute(mower, await company.addYards(3), shiftDate(company.today, 1));
  const phone = await openPhone(mower);
  await expect(phone.getText(phone.t('today.empty.title'))).toBeVisible();
  await capture(phone, 'empty');

  await phone.getRow(phone.t('today.stopCount', { count: 3 })).click();
  await capture(phone, 'upcoming-day');
});

test('a route finished offline', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.completeJob(await company.addJob(mower));
  await company.skipJob(await company.addJob(mower));
  const job = await company.startJob(await company.addJob(mower));
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.updateSettings({ isAirplaneMode: true });
  await completeOpenJob(phone);
  await capture(phone, 'finished-offline');
});

test("yesterday's running job and long text", async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.startJob(await company.addJob(mower, {}, shiftDate(company.today, -1)));
  await company.addJob(mower, {
    name: 'Saint Bartholomew Retirement Community Homeowners Association',
    address: '12845 North Governor Trumbull Memorial Parkway Extension, Springfield, IL',
    isPinConfirmed: false,
  });
  const phone = await openPhone(mower);
  await expect(phone.getButton(phone.t('today.openJob'))).toBeVisible();
  await capture(phone, 'running-since-yesterday');
});

test('a map without confirmed pins', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.addJob(mower, { isPinConfirmed: false });
  const phone = await openPhone(mower);
  await phone.getByRole('radio', phone.t('today.map')).click();
  await capture(phone, 'map-without-pins');
});

test('a failed refresh', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.addJob(mower);
  const phone = await openPhone(mower);
  await expect(phone.getButton(phone.t('today.openJob'))).toBeVisible();
  await phone.interceptApi(/routes/, 500);
  await phone.resume();
  await expect(phone.getText(phone.t('common.refreshFailed'))).toBeVisible();
  await capture(phone, 'refresh-failed');
});
