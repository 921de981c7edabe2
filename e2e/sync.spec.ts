import type { Company } from './support/Company';
import { expect, test } from './support/fixtures';
import { completeOpenJob, openJob, startOpenJob, takePhoto } from './support/mowerSteps';
import type { Phone } from './support/Phone';

async function planJob(company: Company) {
  const mower = await company.addMower();
  return { mower, job: await company.addJob(mower, { address: '58 Juniper Lane, Springfield' }) };
}

async function openSyncScreen(phone: Phone): Promise<void> {
  await phone.screen.getByTestId('sync-banner').filter({ visible: true }).click();
}

test('unsent work and the route survive a launch without signal', async ({
  company,
  openPhone,
}) => {
  const { mower, job } = await planJob(company);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.updateSettings({ isAirplaneMode: true });
  await startOpenJob(phone);

  await phone.launch();

  await expect(phone.getText('No signal · 2 items saved on this phone')).toBeVisible();
  await expect(phone.getText('58 Juniper Lane').first()).toBeVisible();
  await openSyncScreen(phone);
  await expect(phone.getText('Before photo, 58 Juniper Lane')).toBeVisible();
  await expect(phone.getText('Job started, 58 Juniper Lane')).toBeVisible();
});

test('Retry sends a refused photo', async ({ company, openPhone }) => {
  const { mower, job } = await planJob(company);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.interceptApi(/\/photos$/, 500);
  await takePhoto(phone, 'before');
  await phone.tap('Back');
  await openSyncScreen(phone);
  await expect(async () => {
    await phone.tap('Sync now');
    await expect(phone.getText(phone.t('sync.failed'))).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });

  await phone.page.unrouteAll();
  await phone.tap('Retry');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect((await company.getJob(job)).photos).toHaveLength(1);
});

test('Discard removes a refused photo only after a confirmation', async ({
  company,
  openPhone,
}) => {
  const { mower, job } = await planJob(company);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.interceptApi(/\/photos$/, 500);
  await takePhoto(phone, 'before');
  await phone.tap('Back');
  await openSyncScreen(phone);

  await phone.tap('Discard');
  await phone.tap('Cancel');
  await expect(phone.getText('Before photo, 58 Juniper Lane')).toBeVisible();
  await phone.tap('Discard');
  await expect(phone.getText('Discard this?')).toBeVisible();
  await phone.tap('Discard');

  await expect(phone.getText('Everything is sent')).toBeVisible();
});

test('a job whose photo cannot upload is sent without it, and flagged', async ({
  company,
  openPhone,
}) => {
  const { mower, job } = await planJob(company);
  await company.startJob(job);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.interceptApi(/\/photos$/, 500);
  await completeOpenJob(phone);
  await openSyncScreen(phone);

  await phone.tap('Send without the photo');
  await expect(phone.getText('Send without the photo?')).toBeVisible();
  await phone.tap('Send without the photo');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect((await company.getJob(job)).flagReasons).toEqual(['photo_missing']);
});

test('a full disk fails a Start visibly', async ({ company, openPhone }) => {
  const { mower, job } = await planJob(company);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await takePhoto(phone, 'before');
  await phone.updateSettings({ isDiskFull: true });

  await phone.tap(phone.t('job.start'));

  await expect(phone.getText(phone.t('errors.storage_failed'))).toBeVisible();
  expect((await company.getJob(job)).status).toBe('scheduled');
});

test('an admin is told when an offline edit lost to a newer one', async ({
  company,
  openPhone,
}) => {
  const yard = await company.addYard({ name: 'Okafor residence' });
  const phone = await openPhone(company.admin);
  await phone.navigate('YardForm', { yardId: yard.id });
  await phone.fill(phone.t('yards.field.name'), 'Okafor house');
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(phone.t('yards.form.save'));
  await expect(phone.getText('No signal · 1 item saved on this phone')).toBeVisible();

  await company.addYard({ ...yard, name: 'Okafor estate', updatedAt: new Date().toISOString() });
  await phone.updateSettings({ isAirplaneMode: false });

  await expect(phone.getText('1 of your changes was replaced')).toBeVisible();
  await openSyncScreen(phone);
  await expect(phone.getText('Yard, Okafor house')).toBeVisible();
  await expect(phone.getText(phone.t('sync.lostEdit.yard'))).toBeVisible();
});
