import { createEmail, PASSWORD } from './support/accounts';
import { signUp } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { waitForMailLink } from './support/stack';

const NEW_PASSWORD = 'fresh-cut-lawn-7';

async function signIn(phone: Phone, email: string, password: string): Promise<void> {
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
}

async function joinCrew(phone: Phone): Promise<void> {
  await phone.fill('Your name', 'Luis Ortega');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Join the crew');
  await expect(phone.getText('No jobs assigned today')).toBeVisible();
}

test('acceptance 1: the first sign-up lands on an empty Admin Home', async ({ openPhone }) => {
  const phone = await openPhone();

  await signUp(phone);

  await expect(phone.getByRole('tab', 'Today')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getText('Maple Ridge Lawn Care')).toBeVisible();
  await phone.openTab('Yards');
  await expect(phone.getText('Add your first yard')).toBeVisible();
});

test('acceptance 3: an accepted invite shows as an active mower', async ({
  company,
  openPhone,
}) => {
  const email = createEmail('luis');
  const adminPhone = await openPhone(company.admin);
  await adminPhone.openTab('Team');
  await adminPhone.tap('Invite a mower');
  await adminPhone.fill('E-mail', email);
  await adminPhone.tap('Send invite');
  await adminPhone.tap('Done');
  await expect(adminPhone.getRow(email)).toContainText('Invited');

  const mowerPhone = await openPhone();
  await mowerPhone.launch(await waitForMailLink(email, '/invite/'));
  await expect(mowerPhone.getByRole('textbox', 'E-mail')).toHaveValue(email);
  await joinCrew(mowerPhone);

  await adminPhone.resume();
  await expect(adminPhone.getRow('Luis Ortega')).toContainText(/Active.*Mower/);
});

test('acceptance 11: a mower has no Yards or Team', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const phone = await openPhone(mower);

  await expect(phone.getByRole('tab')).toHaveText(['Today', 'Settings']);
  await expect(mower.api.get('/yards')).rejects.toThrow('admin_required');
  await expect(mower.api.get('/team')).rejects.toThrow('admin_required');
});

test('a forgotten password is recovered through the mailed link', async ({
  company,
  openPhone,
}) => {
  const { email } = await company.addMower();
  const phone = await openPhone();
  await phone.fill('E-mail', email);
  await phone.tap('Forgot password?');
  await phone.tap('Send link');

  await phone.openLink(await waitForMailLink(email, '/reset/'));
  await phone.fill('New password', NEW_PASSWORD);
  await phone.tap('Save and sign in');
  await expect(phone.getText('No jobs assigned today')).toBeVisible();

  const secondPhone = await openPhone();
  await signIn(secondPhone, email, NEW_PASSWORD);
  await expect(secondPhone.getText('No jobs assigned today')).toBeVisible();
});

test('an invite opened on a signed-in phone is accepted after signing out', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.admin);
  await phone.launch(await company.invite(createEmail('luis')));

  await phone.tap('Sign out and join');
  await phone.tap('Sign out');

  await joinCrew(phone);
});

test('a deactivated mower is signed out on the next sync', async ({ company, openPhone }) => {
  const mowerPhone = await openPhone(await company.addMower('Luis Ortega'));
  const adminPhone = await openPhone(company.admin);
  await adminPhone.openTab('Team');
  await adminPhone.getRow('Luis Ortega').click();
  await adminPhone.getRow('Deactivate').click();
  await adminPhone.tap('Deactivate');
  await expect(adminPhone.getText('Luis Ortega is deactivated')).toBeVisible();

  await mowerPhone.resume();

  await expect(mowerPhone.getText(mowerPhone.t('errors.user_deactivated'))).toBeVisible();
});

test('a deactivated mower’s scheduled jobs move to another mower', async ({
  company,
  openPhone,
}) => {
  const tasha = await company.addMower('Tasha Brooks');
  await company.addRoute(await company.addMower('Luis Ortega'), await company.addYards(2));
  const phone = await openPhone(company.admin);
  await phone.openTab('Team');
  await phone.getRow('Luis Ortega').click();
  await phone.getRow('Deactivate').click();
  await phone.tap('Deactivate');

  await phone.getByRole('radio', 'Tasha Brooks').click();
  await phone.tap(/^Move/);

  const listJobMowerIds = async () =>
    (await company.getRoutes()).flatMap(route => route.jobs.map(job => job.mowerId));
  await expect.poll(listJobMowerIds).toEqual([tasha.id, tasha.id]);
});

test('an admin who steps down gets the mower’s screens', async ({ company, openPhone }) => {
  const partner = await company.addMower('Luis Ortega');
  await company.admin.api.patch(`/team/${partner.id}`, { role: 'admin' });
  const phone = await openPhone(company.admin);

  await phone.openTab('Team');
  await phone.getRow(company.admin.name).click();
  await phone.getRow('Change to mower').click();
  await phone.tap('Change to mower');

  await expect(phone.getByRole('tab')).toHaveText(['Today', 'Settings']);
});
