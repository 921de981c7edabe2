import type { Job } from '@typings/api';

import type { Company } from './support/Company';
import { expect, test as base } from './support/fixtures';
import { completeOpenJob, openJob, startOpenJob, takePhoto } from './support/mowerSteps';
import type { Phone } from './support/Phone';

const MOWING_MINUTES = 6;

type Fixtures = {
  /** A mower's phone, showing the first of two scheduled jobs. */
  visit: { phone: Phone; job: Job; nextJob: Job };
  openJobReview: (job: Job) => Promise<Phone>;
};

const test = base.extend<Fixtures>({
  visit: async ({ company, openPhone }, provide) => {
    const mower = await company.addMower();
    const job = await company.addJob(mower);
    const nextJob = await company.addJob(mower);
    const phone = await openPhone(mower);
    await openJob(phone, job);
    await provide({ phone, job, nextJob });
  },
  openJobReview: ({ company, openPhone }, provide) =>
    provide(async job => {
      const phone = await openPhone(company.admin);
      await phone.navigate('JobReview', { jobId: job.id });
      return phone;
    }),
});

async function waitForServerJob(company: Company, job: Job, expected: object): Promise<void> {
  await expect.poll(() => company.getJob(job)).toMatchObject({ ...expected });
}

test('acceptance 5: Start is refused without a before photo', async ({ company, visit }) => {
  await visit.phone.tap('Start');

  await expect(visit.phone.getText('Take a before photo first')).toBeVisible();
  expect((await company.getJob(visit.job)).status).toBe('scheduled');
});

test('acceptance 6: a job completed at the yard is not flagged and shows both GPS points', async ({
  company,
  visit: { phone, job },
  openJobReview,
}) => {
  await startOpenJob(phone);
  await phone.advanceClock(MOWING_MINUTES);
  await completeOpenJob(phone);

  await waitForServerJob(company, job, { status: 'completed', flagged: false });
  const adminPhone = await openJobReview(job);
  await expect(adminPhone.getText('9 m')).toHaveCount(2);
});

test('acceptance 7: a job completed 2 km away is saved and flagged with its distance', async ({
  company,
  visit: { phone, job },
  openJobReview,
}) => {
  await startOpenJob(phone);
  await phone.advanceClock(MOWING_MINUTES);
  await phone.updateSettings({ position: 'far_away' });
  await completeOpenJob(phone);

  await waitForServerJob(company, job, { status: 'completed', flagReasons: ['distance'] });
  const adminPhone = await openJobReview(job);
  await expect(adminPhone.getText('Finished 2.0 km from the yard')).toBeVisible();
});

test('acceptance 8: a job done in airplane mode reaches the admin after reconnecting', async ({
  company,
  visit: { phone, job },
  openJobReview,
}) => {
  await phone.updateSettings({ isAirplaneMode: true });
  await startOpenJob(phone);
  await phone.advanceClock(MOWING_MINUTES);
  await completeOpenJob(phone);
  await expect(phone.getText(/^No signal · \d items saved on this phone$/)).toBeVisible();
  expect((await company.getJob(job)).status).toBe('scheduled');

  await phone.updateSettings({ isAirplaneMode: false });

  await waitForServerJob(company, job, { status: 'completed', photos: [{}, {}] });
  const adminPhone = await openJobReview(job);
  await expect(adminPhone.getText('Completed')).toBeVisible();
});

test('acceptance 9: denied location blocks Start and offers the settings', async ({
  company,
  visit: { phone, job },
}) => {
  await takePhoto(phone, 'before');
  await phone.updateSettings({ locationPermission: 'denied' });

  await phone.tap('Start');
  await phone.tap('Open settings');

  expect((await phone.getOutput()).openedSettings).toEqual(['app']);
  await waitForServerJob(company, job, { status: 'scheduled', photos: [{}] });
});

test('acceptance 12: the admin sees the reason of a skipped job', async ({
  company,
  visit: { phone, job },
  openJobReview,
}) => {
  await phone.tap('Skip');
  await phone.fill('Reason', 'gate locked');
  await phone.tap('Skip job');

  await waitForServerJob(company, job, { status: 'skipped' });
  const adminPhone = await openJobReview(job);
  await expect(adminPhone.getText('gate locked').first()).toBeVisible();
});

test('an ordinary job takes five taps, directions included', async ({ company, openPhone }) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower);
  const phone = await openPhone(mower);

  for (const label of ['Navigate', 'Take before photo', 'Start', 'Take after photo']) {
    await phone.tap(label);
  }
  await expect(phone.getButton('Add a photo')).toBeVisible();
  await phone.tap('Complete');

  await expect(phone.getText('Route finished')).toBeVisible();
  expect((await phone.getOutput()).directions).toEqual([{ lat: job.yard.lat, lng: job.yard.lng }]);
});

test('Complete is refused without an after photo', async ({ visit: { phone } }) => {
  await startOpenJob(phone);

  await phone.tap('Complete');

  await expect(phone.getText('Take an after photo first')).toBeVisible();
});

test('completing a job returns to Today with the next one highlighted', async ({ visit }) => {
  await startOpenJob(visit.phone);
  await completeOpenJob(visit.phone);

  await expect(visit.phone.screen.getByTestId('current-job')).toContainText(
    visit.nextJob.yard.name,
  );
});

test('a completed job has no controls that change it', async ({ visit: { phone, job } }) => {
  await startOpenJob(phone);
  await completeOpenJob(phone);

  await openJob(phone, job);

  await expect(phone.getButton('Back to route')).toBeVisible();
  await expect(phone.getButton(/^(Skip|Add a |Report an issue|Take )/)).toHaveCount(0);
});

test('a second Start succeeds after skipping the current job from the prompt', async ({
  company,
  visit: { phone, job, nextJob },
}) => {
  await startOpenJob(phone);
  await phone.tap('Back');
  await openJob(phone, nextJob);

  await phone.tap('Start');
  await phone.tap('Skip current job');
  await phone.getRow('Too wet').click();
  await phone.tap('Skip job');
  await startOpenJob(phone);

  await waitForServerJob(company, nextJob, { status: 'in_progress' });
  await waitForServerJob(company, job, { status: 'skipped', skipReason: 'Too wet' });
});

test('a job started without a GPS fix is flagged', async ({ company, visit: { phone, job } }) => {
  await takePhoto(phone, 'before');
  await phone.updateSettings({ position: 'no_fix' });

  await phone.tap('Start');
  await phone.tap('Continue without GPS');

  await waitForServerJob(company, job, { startLat: null, flagReasons: ['no_gps_fix'] });
});

test('cancelling the GPS wait leaves the job scheduled', async ({ visit: { phone } }) => {
  await takePhoto(phone, 'before');
  await phone.updateSettings({ position: 'poor_accuracy' });

  await phone.tap('Start');
  await expect(phone.getText('Accurate to 180 m so far')).toBeVisible();
  await phone.tap('Cancel');

  await expect(phone.getButton('Start')).toBeEnabled();
});

test('a denied camera offers the settings', async ({ visit: { phone } }) => {
  await phone.updateSettings({ cameraPermission: 'blocked' });

  await phone.tap('Take before photo');
  await phone.tap('Open settings');

  expect((await phone.getOutput()).openedSettings).toEqual(['app']);
});

test('a note on a scheduled job reaches the server', async ({ company, visit: { phone, job } }) => {
  await phone.tap('Add a note');
  await phone.fill('Note', '  Owner wants <3 inches & no bagging ');
  await phone.tap('Save note');

  await waitForServerJob(company, job, { notes: [{ text: 'Owner wants <3 inches & no bagging' }] });
});

test('a note survives the removal of its job while it is typed', async ({
  company,
  visit: { phone, job },
}) => {
  await phone.tap('Add a note');
  await phone.fill('Note', 'Already here');

  await company.removeJob(job);
  await phone.resume();
  await expect(phone.page.getByText('This job is no longer on your route')).toBeAttached();
  await phone.tap('Save note');

  await waitForServerJob(company, job, { notes: [{ text: 'Already here' }] });
});

test('an issue reaches the server with its photo', async ({ company, visit: { phone, job } }) => {
  await phone.tap('Report an issue');
  await phone.getRow('Dog').click();
  await phone.tap('Add a photo');
  await expect(phone.getText('Photo attached')).toBeVisible();
  await phone.tap('Report issue');

  await waitForServerJob(company, job, {
    issues: [{ type: 'dog', photoId: expect.any(String) }],
    photos: [{ kind: 'issue' }],
  });
});

test('a mower completes a job in Spanish without seeing English', async ({
  company,
  openPhone,
}) => {
  const mower = await company.addMower();
  const job = await company.addJob(mower, { name: 'Casa Peña', address: '58 Calle Sol' });
  const phone = await openPhone(mower, { languageTag: 'es-MX' });
  const visibleTexts: string[] = [];

  for (const runStep of [() => openJob(phone, job), startOpenJob, completeOpenJob]) {
    await runStep(phone);
    visibleTexts.push(await phone.screen.innerText());
  }

  await expect(phone.getText('Ruta terminada')).toBeVisible();
  expect(visibleTexts.join()).not.toMatch(/\b(the|of|job|photo|route|start|done|today|\w+day)\b/i);
});
