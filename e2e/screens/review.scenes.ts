import { shiftDate } from '@utils/dates';

import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Willow Court Homeowners Association, north entrance and retention pond';

test('flagged job', async ({ company, openPhone, capture }) => {
  const job = await company.addJob(await company.addMower(), { name: 'Marsh rental' });
  await company.addNote(job, 'Trimmed along the back fence. The sprinkler by the shed is leaking.');
  await company.completeJob(job, { minutes: 31, distanceM: 420 });
  const phone = await openPhone(company.admin);
  const { t } = phone;

  await phone.navigate('JobReview', { jobId: job.id });
  await expect(phone.getText(t('review.events.scheduled'))).toBeVisible();
  await capture(phone, 'job-flagged');

  await phone.tap(t('review.photos.fullScreen'));
  await capture(phone, 'photo-viewer');
  await phone.tap(t('common.close'));

  await phone.tap(t('review.actions.verify'));
  await capture(phone, 'job-verified');

  await phone.getText(t('review.links.emptyMessage')).scrollIntoViewIfNeeded();
  await capture(phone, 'job-notes-and-no-links');

  await phone.tap(t('review.links.share'));
  await phone.getButton(t('review.links.revoke')).scrollIntoViewIfNeeded();
  await capture(phone, 'job-link');

  await phone.tap(t('review.links.revoke'));
  await capture(phone, 'job-revoke-link');
});

test('first visits', async ({ company, openPhone, capture }) => {
  const yards = await company.addYards(4, () => ({ isPinConfirmed: false }));
  for (const job of (await company.addRoute(await company.addMower(), yards)).jobs) {
    await company.completeJob(job);
  }
  const phone = await openPhone(company.admin);
  const { t } = phone;

  await phone.getRow(t('home.review.title', { count: 4 })).click();
  const firstVisitsRow = phone.getRow(t('review.firstVisits.title', { count: 4 }));
  await expect(firstVisitsRow).toBeVisible();
  await capture(phone, 'list-first-visits');

  await firstVisitsRow.click();
  await capture(phone, 'first-visits');
});

test('job with an unchecked pin', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower('María Guadalupe Fernández de la Torre');
  const job = await company.addJob(mower, { name: LONG_NAME, isPinConfirmed: false });
  await company.completeJob(job, { minutes: 3, accuracyM: 140 });
  const phone = await openPhone(company.admin, { hasMap: false });
  const { t } = phone;

  await phone.navigate('JobReview', { jobId: job.id });
  await expect(phone.getText(t('review.flags.accuracy.title'))).toBeVisible();
  await capture(phone, 'job-several-flags');

  await phone.getRow(t('review.pin.action')).scrollIntoViewIfNeeded();
  await capture(phone, 'job-pin-without-map');

  await phone.getRow(t('review.pin.action')).click();
  await capture(phone, 'job-set-pin');
});

test('unfinished and skipped jobs', async ({ company, openPhone, capture }) => {
  const mower = await company.addMower();
  const scheduled = await company.addJob(mower);
  const running = await company.startJob(await company.addJob(mower));
  const skipped = await company.addJob(mower);
  const photoId = await company.addPhoto(skipped, 'issue');
  await company.reportIssue(
    skipped,
    'gate_locked',
    'New padlock on the side gate. Nobody home.',
    photoId,
  );
  await company.skipJob(skipped);
  const phone = await openPhone(company.admin);

  for (const [name, job] of Object.entries({ scheduled, running, skipped })) {
    await phone.navigate('JobReview', { jobId: job.id });
    await expect(phone.getByRole('heading', job.yard.name)).toBeVisible();
    await capture(phone, `job-${name}`);
  }
});

test('needs review', async ({ company, openPhone, capture }) => {
  const phone = await openPhone(company.admin);
  const { t } = phone;
  await phone.navigate('NeedsReview');
  await expect(phone.getText(t('review.list.emptyTitle'))).toBeVisible();
  await capture(phone, 'list-empty');

  const mower = await company.addMower();
  const damaged = await company.completeJob(await company.addJob(mower));
  await company.reportIssue(damaged, 'damage', 'Clipped a sprinkler head.');
  await company.completeJob(await company.addJob(mower, { name: LONG_NAME }), {
    minutes: 2,
    distanceM: 2000,
  });
  await company.addRoute(mower, await company.addYards(2), shiftDate(company.today, -1));
  await phone.launch();
  await phone.navigate('NeedsReview');
  await expect(phone.getRow(LONG_NAME)).toBeVisible();
  await capture(phone, 'list');

  await phone.getRow(damaged.yard.name).click();
  await capture(phone, 'queue');

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.tap(t('review.queue.next'));
  await capture(phone, 'queue-offline');
});

for (const [state, status] of [
  ['loading', 'hang'],
  ['error', 500],
] as const) {
  test(`review ${state}`, async ({ company, openPhone, capture }) => {
    const phone = await openPhone(company.admin, {
      beforeLaunch: newPhone => newPhone.interceptApi(/\/jobs/, status),
    });
    await phone.navigate('NeedsReview');
    await capture(phone, `list-${state}`);
    await phone.navigate('JobReview', { jobId: company.admin.id });
    await capture(phone, `job-${state}`);
  });
}
