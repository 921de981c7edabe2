import { PASSWORD } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('admin settings', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.openTab(t('common.tabs.settings'));
  await capture(phone, 'admin');

  const sheets = {
    language: t('settings.language.title'),
    'photo-quality': t('settings.photoQuality.title'),
    'company-name': t('auth.fields.companyName'),
    'time-zone': t('settings.timeZone.title'),
  };
  for (const [name, title] of Object.entries(sheets)) {
    await phone.getRow(title).click();
    await capture(phone, name);
    await phone.tap(t('common.close'));
  }

  await phone.getRow(t('settings.signOut.action')).click();
  await capture(phone, 'sign-out');
  await phone.tap(t('common.cancel'));

  await phone.getRow(t('settings.password.title')).click();
  await phone.fill(t('settings.password.current'), 'incorrect');
  await phone.fill(t('auth.fields.newPassword'), PASSWORD);
  await phone.tap(t('common.save'));
  await expect(phone.getText(t('errors.wrong_password'))).toBeVisible();
  await capture(phone, 'password-refused');
});

test('mower settings with unsent work', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower('María Guadalupe Hernández de la Cruz');
  const job = await company.addJob(mower);
  const phone = await openPhone(mower);
  const { t } = phone;
  await phone.navigate('Job', { jobId: job.id });
  await expect(phone.getButton(t('job.start'))).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('job.photos.take.before'));
  await phone.tap(t('common.back'));

  await phone.openTab(t('common.tabs.settings'));
  await expect(phone.getRow(t('settings.sync.pending', { count: 1 }))).toBeVisible();
  await capture(phone, 'mower-pending');

  await phone.getRow(t('settings.signOut.action')).click();
  await capture(phone, 'sign-out-pending');
});
