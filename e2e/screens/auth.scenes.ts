import { createEmail, PASSWORD } from '../support/accounts';
import { Company } from '../support/Company';
import { expect, test } from '../support/fixtures';

const UNKNOWN_TOKEN = '0'.repeat(32);

test('sign in', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  await expect(phone.getButton(t('auth.signIn.action'))).toBeVisible();
  await capture(phone, 'sign-in');

  await phone.fill(t('auth.fields.email'), createEmail('dana'));
  await phone.fill(t('auth.fields.password'), PASSWORD);
  await phone.tap(t('auth.signIn.action'));
  await expect(phone.getText(t('errors.invalid_credentials'))).toBeVisible();
  await capture(phone, 'sign-in-refused');

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('auth.signIn.action'));
  await expect(phone.getText(t('errors.no_connection'))).toBeVisible();
  await capture(phone, 'sign-in-offline');
});

test('sign up', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.tap(t('auth.signIn.signUp'));
  await capture(phone, 'sign-up');

  await phone.tap(t('auth.signUp.action'));
  await expect(phone.getText(t('auth.validation.emailInvalid'))).toBeVisible();
  await capture(phone, 'sign-up-invalid');
});

test('password recovery', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.fill(t('auth.fields.email'), 'nobody@example.com');
  await phone.tap(t('auth.signIn.forgotPassword'));
  await capture(phone, 'forgot-password');

  await phone.tap(t('auth.forgot.action'));
  await expect(phone.getText(t('auth.forgot.sentTitle'))).toBeVisible();
  await capture(phone, 'forgot-password-sent');

  await phone.tap(t('auth.forgot.haveCode'));
  await capture(phone, 'reset-password-code');

  await phone.launch(`/reset/${UNKNOWN_TOKEN}`);
  await phone.fill(t('auth.fields.newPassword'), PASSWORD);
  await capture(phone, 'reset-password');

  await phone.tap(t('auth.reset.action'));
  await expect(phone.getText(t('auth.reset.unusableTitle'))).toBeVisible();
  await capture(phone, 'reset-password-expired');
});

test('accept invite', async ({ company, openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.tap(t('auth.haveInvite'));
  await capture(phone, 'invite-code');

  await phone.fill(t('auth.fields.code'), await company.invite(createEmail('luis')));
  await phone.tap(t('auth.invite.continue'));
  await expect(phone.getButton(t('auth.invite.join'))).toBeVisible();
  await capture(phone, 'invite-join');

  await phone.launch(`/invite/${UNKNOWN_TOKEN}`);
  await expect(phone.getText(t('auth.invite.unusableTitle'))).toBeVisible();
  await capture(phone, 'invite-unusable');

  await phone.interceptApi(/invite-details/, 500);
  await phone.launch(`/invite/${UNKNOWN_TOKEN}`);
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture(phone, 'invite-error');

  await phone.interceptApi(/invite-details/, 'hang');
  await phone.launch(`/invite/${UNKNOWN_TOKEN}`);
  await expect(phone.getText(t('auth.invite.title'))).toBeVisible();
  await capture(phone, 'invite-loading');
});

test('invite on a signed-in phone', async ({ openPhone, capture }) => {
  const company = await Company.create(
    'Greater Springfield Lawn, Garden and Snow Removal Services',
  );
  const phone = await openPhone(company.admin);
  await phone.launch(await company.invite(createEmail('luis')));
  await expect(phone.getButton(phone.t('auth.invite.signOutToJoin'))).toBeVisible();
  await capture(phone, 'invite-signed-in');
});
