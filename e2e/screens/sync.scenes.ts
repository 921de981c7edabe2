import { expect, test } from '../support/fixtures';
import { completeOpenJob, openJob, startOpenJob } from '../support/mowerSteps';

const LONG_ADDRESS = '18250 North Old Saint Augustine Plantation Road Building 12, Springfield';

test('work that waits for signal, then is refused', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const longJob = await company.addJob(mower, { address: LONG_ADDRESS });
  const phone = await openPhone(mower);
  const { t } = phone;
  await openJob(phone, job);
  await phone.navigate('Sync');
  await expect(phone.getText(t('sync.empty.title'))).toBeVisible();
  await capture(phone, 'empty');
  await phone.tap(t('common.back'));

  await phone.updateSettings({ isAirplaneMode: true });
  await startOpenJob(phone);
  await completeOpenJob(phone);
  await openJob(phone, longJob);
  await phone.tap(t('job.note.add'));
  await phone.fill(t('job.note.label'), 'Sprinkler head by the mailbox is cracked.');
  await phone.tap(t('job.note.save'));
  await expect(phone.getButton(t('job.start'))).toBeVisible();
  await phone.navigate('Sync');
  await capture(phone, 'offline');

  await phone.interceptApi(/\/(photos|notes)/, 500);
  await phone.updateSettings({ isAirplaneMode: false });
  await expect(phone.getText(t('sync.retrying'))).toHaveCount(3);
  await capture(phone, 'retrying');

  await expect(async () => {
    await phone.tap(t('sync.syncNow'));
    await expect(phone.getText(t('sync.failed'))).toHaveCount(3, { timeout: 100 });
  }).toPass({ intervals: [100] });
  await capture(phone, 'failed');

  await phone.getButton(t('sync.sendWithoutPhoto')).first().click();
  await capture(phone, 'send-without-photo');
  await phone.tap(t('common.cancel'));

  await phone.tap(t('sync.discard'));
  await capture(phone, 'discard');
});

test('a change that lost to a newer one', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.updateSettings({ isAirplaneMode: true });
  await startOpenJob(phone);
  await phone.tap(phone.t('common.back'));
  await company.skipJob(job);

  await phone.updateSettings({ isAirplaneMode: false });
  await expect(phone.getText(phone.t('sync.banner.lostEdits', { count: 1 }))).toBeVisible();
  await capture(phone, 'lost-edit-banner');
  await phone.navigate('Sync');
  await capture(phone, 'lost-edit');
});
