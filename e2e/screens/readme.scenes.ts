import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { startOpenJob } from '../support/mowerSteps';
import { openRoute } from '../support/planningSteps';

// The contact sheet of these captures, in English, is docs/screenshots.png.
test('main screens', async ({ openPhone, capture }) => {
  const mowerPhone = await openPhone(await signInDemo('luis'));
  const { t } = mowerPhone;
  await expect(mowerPhone.getButton(t('today.openJob'))).toBeVisible();
  await capture(mowerPhone, 'today');

  await mowerPhone.tap(t('today.openJob'));
  // Airplane mode keeps the shared demo company unchanged.
  await mowerPhone.updateSettings({ isAirplaneMode: true });
  await startOpenJob(mowerPhone);
  await mowerPhone.advanceClock(14);
  await expect(mowerPhone.getText(t('job.started'))).toBeHidden();
  await capture(mowerPhone, 'job');

  const adminPhone = await openPhone(await signInDemo('dana'));
  await expect(adminPhone.getRow('Luis Ortega')).toBeVisible();
  await capture(adminPhone, 'home');

  await openRoute(adminPhone, 'Luis Ortega');
  await capture(adminPhone, 'route');

  await adminPhone.getRow('2 Marsh rental').click();
  await expect(adminPhone.getButton(t('review.actions.verify'))).toBeVisible();
  await capture(adminPhone, 'review');

  await adminPhone.navigate('AdminTabs', { screen: 'Reports' });
  await expect(adminPhone.getButton(/PDF/)).toBeEnabled();
  await capture(adminPhone, 'reports');

  await adminPhone.openTab(t('common.tabs.yards'));
  await capture(adminPhone, 'yards');

  await capture(await openPhone(), 'sign-in');
});
