import { shiftDate } from '@utils/dates';

import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createSchedule, openRoute, openStopMenu, startNewRoute } from '../support/planningSteps';

test('a route in progress', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('dana'));
  const { t } = phone;
  await openRoute(phone, 'Luis Ortega');
  await expect(phone.getText('Marsh rental')).toBeVisible();
  await capture(phone, 'in-progress');

  await openStopMenu(phone, { name: 'Okafor residence' });
  await capture(phone, 'stop-menu');
  await phone.tap(t('common.close'));

  await phone.tap(t('common.more'));
  await capture(phone, 'menu');

  await phone.getRow(t('route.repeat.title')).click();
  await capture(phone, 'repeat');
  await phone.tap(t('common.close'));

  await phone.tap(t('common.more'));
  await phone.getRow(t('plan.move.title')).click();
  await phone.getRow('Okafor residence').click();
  await capture(phone, 'select-jobs');

  await phone.tap(t('route.select.continue', { count: 1 }));
  await phone.getRow('Tasha Brooks').click();
  await capture(phone, 'move-jobs');
});

test('a new route', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const otherMower = await company.addMower('Tasha Brooks');
  await company.addYards(7, () => ({ schedule: createSchedule(mower, company.today) }));
  await company.addYard({
    name: 'Saint Bartholomew Retirement Community Homeowners Association',
    lat: null,
    lng: null,
    isPinConfirmed: false,
    schedule: createSchedule(mower, company.today, { sequence: 1 }),
  });
  await company.addYard({ schedule: createSchedule(mower, shiftDate(company.today, 9)) });
  await company.addYard();
  await company.addJob(otherMower);
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await startNewRoute(phone, mower.name);
  await capture(phone, 'empty');

  await phone.tap(t('route.addYards'));
  await capture(phone, 'picker');

  await phone.tap(t('route.picker.selectDue', { count: 8 }));
  await capture(phone, 'picker-selected');

  await phone.fill(t('route.picker.search'), 'nowhere');
  await expect(phone.getText(t('route.picker.noMatchTitle'))).toBeVisible();
  await capture(phone, 'picker-no-match');

  await phone.tap(t('route.picker.add', { count: 8 }));
  await phone.tap(t('route.shorten.action'));
  await expect(phone.getButton(t('common.undo'))).toBeVisible();
  await capture(phone, 'shortened');

  await phone.pickUp(phone.screen.getByTestId('drag-handle').nth(2));
  await capture(phone, 'dragging');
  await phone.page.mouse.up();

  await phone.tap(t('route.addYards'));
  await capture(phone, 'picker-not-due');
  await phone.tap(t('common.close'));

  await phone.tap(t('common.back'));
  await capture(phone, 'discard');
});

test("a deactivated mower's route, without a map", async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.addJob(mower);
  await company.admin.api.patch(`/team/${mower.id}`, { status: 'deactivated' });
  const phone = await openPhone(company.admin, { hasMap: false });
  await openRoute(phone, mower.name);
  await capture(phone, 'deactivated');
});

test('first load', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin, {
    beforeLaunch: newPhone => newPhone.interceptApi(/routes/, 'hang'),
  });
  await startNewRoute(phone, company.admin.name);
  await capture(phone, 'loading');
});

test('a day that is not cached, and no yards', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  await expect(phone.getText(phone.t('home.setup.route.title'))).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.navigate('RouteEditor', {
    mowerId: company.admin.id,
    date: shiftDate(company.today, 60),
  });
  await expect(phone.getText(phone.t('plan.dayNotLoaded'))).toBeVisible();
  await capture(phone, 'not-cached');

  await phone.tap(phone.t('route.addYards'));
  await capture(phone, 'picker-empty');
});

test('a route without confirmed pins', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.addRoute(mower, await company.addYards(3, () => ({ isPinConfirmed: false })));
  const phone = await openPhone(company.admin);
  await phone.navigate('RouteEditor', { mowerId: mower.id, date: company.today });
  await expect(phone.getText(phone.t('route.noPins.title'))).toBeVisible();
  await capture(phone, 'without-pins');
});
