import type { Locator } from '@playwright/test';

import { shiftDate } from '@utils/dates';

import { expect, test } from './support/fixtures';
import { listYards } from './support/yardSteps';
import type { Phone } from './support/Phone';

async function dragHorizontally(
  phone: Phone,
  target: Locator,
  fromFraction: number,
  toFraction: number,
): Promise<void> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = phone.page;
  await mouse.move(x + width * fromFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * toFraction, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** Moves two fingers apart from the center of the screen. Playwright itself has only one. */
async function pinchOut({ page }: Phone): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize()!;
  const getTouchPoints = (offset: number): { x: number; y: number }[] =>
    [-offset, offset].map(x => ({ x: width / 2 + x, y: height / 2 }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(30),
  });
  for (let offset = 40; offset <= 150; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('Needs review', () => {
  test('reviewing one job leads to the next, and the last to an empty list', async ({
    company,
    openPhone,
  }) => {
    const mower = await company.addMower();
    const damaged = await company.completeJob(
      await company.addJob(mower, { name: 'Pruitt Dental' }),
    );
    await company.reportIssue(damaged, 'damage', 'Clipped a sprinkler head.');
    await company.completeJob(await company.addJob(mower, { name: 'Marsh rental' }), {
      distanceM: 420,
    });
    await company.addJob(mower, { name: 'Reed residence' }, shiftDate(company.today, -1));
    const phone = await openPhone(company.admin);
    await phone.navigate('NeedsReview');

    await phone.getRow('Pruitt Dental').click();
    await phone.tap('Mark resolved');
    await expect(phone.getText('Finished 420 m from the yard')).toBeVisible();
    await phone.tap('Mark verified');
    await expect(phone.getByRole('heading', 'Reed residence')).toBeVisible();
    await phone.tap('Skip');
    await phone.fill(phone.t('job.skip.reasonLabel'), 'Rained out');
    await phone.tap(phone.t('job.skip.confirm'));

    await expect(phone.getText('All caught up')).toBeVisible();
    await expect
      .poll(async () => (await company.admin.api.get('/jobs/review')).data.items)
      .toEqual([]);
  });

  test('an overdue job moves to today', async ({ company, openPhone }) => {
    await company.addJob(
      await company.addMower(),
      { name: 'Reed residence' },
      shiftDate(company.today, -1),
    );
    const phone = await openPhone(company.admin);
    await phone.navigate('NeedsReview');

    await phone.tap('Move Reed residence');
    await phone.tap('Move 1 job');

    await expect(phone.getText('All caught up')).toBeVisible();
    await expect
      .poll(async () => (await company.getRoutes())[0]?.jobs[0]?.yard.name)
      .toBe('Reed residence');
  });
});

test.describe('Job Review', () => {
  test('a skipped job is reset to scheduled', async ({ company, openPhone }) => {
    const job = await company.skipJob(await company.addJob(await company.addMower()));
    const phone = await openPhone(company.admin);
    await phone.navigate('JobReview', { jobId: job.id });

    await phone.tap('Reset to scheduled');

    await expect.poll(async () => (await company.getJob(job)).status).toBe('scheduled');
  });

  test('a preset skip reason is shown in the language of the admin', async ({
    company,
    openPhone,
  }) => {
    const job = await company.skipJob(await company.addJob(await company.addMower()), 'Muy mojado');
    const phone = await openPhone(company.admin);

    await phone.navigate('JobReview', { jobId: job.id });

    await expect(phone.getText('Luis Ortega · Too wet')).toBeVisible();
    await expect(phone.getText('Too wet')).toBeVisible();
  });

  test('first visits set their pins and are verified together', async ({ company, openPhone }) => {
    const yards = await company.addYards(2, () => ({ isPinConfirmed: false }));
    for (const job of (await company.addRoute(await company.addMower(), yards)).jobs) {
      await company.completeJob(job);
    }
    const phone = await openPhone(company.admin);

    await phone.getRow('2 only need a pin').click();
    await phone.getRow('2 first visits').click();
    await phone.tap('Set 2 pins and verify');

    await expect(phone.getText('All caught up')).toBeVisible();
    await expect
      .poll(() => listYards(company))
      .toMatchObject([{ isPinConfirmed: true }, { isPinConfirmed: true }]);
  });

  test('a visit sets the pin of a yard', async ({ company, openPhone }) => {
    const scheduledJob = await company.addJob(await company.addMower(), { isPinConfirmed: false });
    const job = await company.completeJob(scheduledJob, { accuracyM: 4 });
    const phone = await openPhone(company.admin);
    await phone.navigate('JobReview', { jobId: job.id });

    await phone.getRow('Set the pin from this visit').click();
    await phone.tap('Set the pin');

    await expect
      .poll(() => listYards(company))
      .toMatchObject([{ lat: job.endLat, lng: job.endLng, isPinConfirmed: true }]);
  });

  test('dragging moves the comparison slider', async ({ company, openPhone }) => {
    const job = await company.completeJob(await company.addJob(await company.addMower()));
    const phone = await openPhone(company.admin);
    await phone.navigate('JobReview', { jobId: job.id });

    await dragHorizontally(phone, phone.getByRole('slider'), 0.5, 0.2);

    await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');
  });
});

test.describe('photo viewer', () => {
  let phone: Phone;

  test.beforeEach(async ({ company, openPhone }) => {
    const job = await company.completeJob(await company.addJob(await company.addMower()));
    phone = await openPhone(company.admin);
    await phone.navigate('JobReview', { jobId: job.id });
    await phone.tap('View full screen');
  });

  test('a swipe shows the next photo', async () => {
    await dragHorizontally(phone, phone.getByRole('img', 'Before photo'), 0.9, 0.1);

    await expect(phone.getByRole('heading', 'After photo')).toBeVisible();
  });

  test('a pinch enlarges the photo', async () => {
    const image = phone.getByRole('img', 'Before photo').locator('img').first();
    const { width } = (await image.boundingBox())!;

    await pinchOut(phone);

    await expect.poll(async () => (await image.boundingBox())!.width).toBeGreaterThan(1.5 * width);
  });

  test('a double tap enlarges the photo', async () => {
    const frame = phone.getByRole('img', 'Before photo');
    const image = frame.locator('img').first();
    const { width } = (await image.boundingBox())!;

    await frame.dblclick();

    await expect.poll(async () => (await image.boundingBox())!.width).toBeGreaterThan(2 * width);
  });
});
