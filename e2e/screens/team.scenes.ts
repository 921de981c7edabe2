import { createEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { executeSql } from '../support/stack';

test('first invite', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.openTab(t('common.tabs.team'));
  await expect(phone.getText(t('team.empty.title'))).toBeVisible();
  await capture(phone, 'empty');

  await phone.tap(t('team.invite.title'));
  await capture(phone, 'invite');

  await phone.fill(t('auth.fields.email'), createEmail('luis'));
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('team.invite.send'));
  await expect(phone.getText(t('errors.no_connection'))).toBeVisible();
  await capture(phone, 'invite-offline');

  await phone.updateSettings({ isAirplaneMode: false });
  await phone.tap(t('team.invite.send'));
  await expect(phone.getText(t('team.sent.title'))).toBeVisible();
  await capture(phone, 'invite-sent');
});

test('full team', async ({ company, openPhone, capture }) => {
  const luis = await company.addMower('Luis Ortega');
  await company.addRoute(luis, await company.addYards(3));
  await luis.api.get('/routes', { params: { from: company.today, to: company.today } });
  await company.addMower('María Guadalupe Hernández de la Cruz Villanueva');
  const sam = await company.addMower('Sam Keller');
  await company.admin.api.patch(`/team/${sam.id}`, { status: 'deactivated' });
  const [invitedEmail, expiredEmail] = [createEmail('tasha'), createEmail('owen')];
  await company.invite(invitedEmail);
  await company.invite(expiredEmail);
  await executeSql(`UPDATE invites SET expires_at = now() WHERE email = '${expiredEmail}'`);

  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.openTab(t('common.tabs.team'));
  await expect(phone.getRow('Luis Ortega')).toBeVisible();
  await capture(phone, 'list');

  await phone.getRow(invitedEmail).click();
  await capture(phone, 'invite-menu');
  await phone.getRow(t('team.actions.revoke.label')).click();
  await capture(phone, 'revoke');
  await phone.tap(t('common.cancel'));

  await phone.getRow('Sam Keller').click();
  await phone.getRow(t('team.actions.moveJobs.label')).click();
  await expect(phone.getText(t('team.move.emptyTitle'))).toBeVisible();
  await capture(phone, 'move-jobs-empty');
  await phone.tap(t('common.close'));

  await phone.getRow('Luis Ortega').click();
  await phone.getRow(t('team.actions.promote.label')).click();
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('team.actions.promote.label'));
  await expect(phone.getText(t('errors.no_connection'))).toBeVisible();
  await capture(phone, 'promote-offline');
  await phone.tap(t('common.cancel'));
  await phone.updateSettings({ isAirplaneMode: false });

  await phone.getRow('Luis Ortega').click();
  await capture(phone, 'member-menu');
  await phone.getRow(t('team.actions.deactivate.label')).click();
  await expect(
    phone.getText(t('team.actions.deactivate.messageWithJobs', { count: 3 })),
  ).toBeVisible();
  await capture(phone, 'deactivate');
  await phone.tap(t('team.actions.deactivate.label'));
  await expect(phone.getText(t('team.move.title', { name: 'Luis' }))).toBeVisible();
  await capture(phone, 'move-jobs');
});

for (const [name, response] of [
  ['loading', 'hang'],
  ['error', 500],
] as const) {
  test(`team ${name}`, async ({ company, openPhone, capture }) => {
    const phone = await openPhone(company.admin, {
      beforeLaunch: newPhone => newPhone.interceptApi(/\/team$/, response),
    });
    await phone.openTab(phone.t('common.tabs.team'));
    await capture(phone, name);
  });
}
