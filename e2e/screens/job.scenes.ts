import { signInDemo } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openJob, startOpenJob, takePhoto } from '../support/mowerSteps';

const YARD_FIELDS = {
  gateCode: '4471',
  notes: 'Latch the side gate, the dog gets out. Cut the back at 3.5 inches.',
};

test('a scheduled job with a previous visit', async ({ openPhone, capture }) => {
  const phone = await openPhone(await signInDemo('luis'));
  await phone.tap(phone.t('today.openJob'));
  await capture(phone, 'scheduled');

  await phone.tap(phone.t('job.lastVisit'));
  await capture(phone, 'last-visit');
  await phone.tap(phone.t('common.close'));

  await phone.tap(phone.t('job.start'));
  await capture(phone, 'start-refused');
});

test('a running job and its sheets', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.startJob(await company.addJob(mower, YARD_FIELDS));
  const phone = await openPhone(mower);
  const { t } = phone;
  await openJob(phone, job);
  await capture(phone, 'in-progress');

  await phone.tap(t('job.skip.action'));
  await phone.tap(t('job.skip.confirm'));
  await capture(phone, 'skip-without-reason');
  await phone.tap(t('common.close'));

  await phone.tap(t('job.issue.report'));
  await phone.getRow(t('common.issueType.dog')).click();
  await phone.tap(t('job.issue.addPhoto'));
  await expect(phone.getText(t('job.issue.photoAttached'))).toBeVisible();
  await capture(phone, 'issue');
  await phone.tap(t('job.issue.send'));

  await phone.tap(t('job.note.add'));
  await phone.fill(t('job.note.label'), 'Sprinkler head by the mailbox is cracked.');
  await capture(phone, 'note');
  await phone.tap(t('common.close'));
  await capture(phone, 'discard-note');
});

test('blocked permissions', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const phone = await openPhone(mower, { cameraPermission: 'blocked' });
  await openJob(phone, job);
  await phone.tap(phone.t('job.photos.take.before'));
  await capture(phone, 'camera-denied');

  for (const locationPermission of ['blocked', 'approximate', 'services_off'] as const) {
    await phone.tap(phone.t('common.cancel'));
    await phone.updateSettings({ locationPermission });
    await phone.tap(phone.t('job.start'));
    await capture(phone, `location-${locationPermission}`);
  }
});

test('no GPS fix', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const phone = await openPhone(mower, { position: 'no_fix' });
  await openJob(phone, job);
  await takePhoto(phone, 'before');
  await phone.tap(phone.t('job.start'));
  await expect(phone.getText(phone.t('job.gps.searching'))).toBeVisible();
  await capture(phone, 'gps-wait');

  await expect(phone.getText(phone.t('job.gps.noFixTitle'))).toBeVisible();
  await capture(phone, 'no-fix');
});

test('a second Start', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  await company.startJob(await company.addJob(mower));
  const job = await company.addJob(mower);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await phone.tap(phone.t('job.start'));
  await capture(phone, 'second-start');
});

test('finished jobs', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const completedJob = await company.addJob(mower, YARD_FIELDS);
  await company.addNote(completedJob, 'Bagged the clippings, as the owner asked.');
  await company.completeJob(completedJob);
  const skippedJob = await company.skipJob(await company.addJob(mower));
  const phone = await openPhone(mower);
  await openJob(phone, completedJob);
  await capture(phone, 'completed');

  await phone.tap(phone.t('job.backToRoute'));
  await openJob(phone, skippedJob);
  await capture(phone, 'skipped');
});

test('long text and a full disk', async ({ company, openPhone, capture, consoleProblems }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower, {
    name: 'Saint Bartholomew Retirement Community Homeowners Association',
    address: '12845 North Governor Trumbull Memorial Parkway Extension, Springfield, IL',
    gateCode: '#2200 then 4471, or call the front desk',
    notes: YARD_FIELDS.notes.repeat(3),
  });
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await capture(phone, 'long-text');

  await startOpenJob(phone);
  await phone.updateSettings({ isDiskFull: true });
  await phone.tap(phone.t('job.photos.take.after'));
  await expect(phone.getText(phone.t('job.camera.failed'))).toBeVisible();
  await capture(phone, 'disk-full');
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('ENOSPC')]);
});

test('a weak GPS fix', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const phone = await openPhone(mower, { position: 'poor_accuracy' });
  await openJob(phone, job);
  await takePhoto(phone, 'before');
  await phone.tap(phone.t('job.start'));
  await expect(phone.getText(phone.t('job.gps.accuracy', { distance: '180 m' }))).toBeVisible();
  await capture(phone, 'gps-weak');
});

test('a job that is removed while it is open', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const phone = await openPhone(mower);
  await openJob(phone, job);
  await company.removeJob(job);
  await phone.resume();
  await expect(phone.getText(phone.t('job.removed.title'))).toBeVisible();
  await capture(phone, 'removed');
});
