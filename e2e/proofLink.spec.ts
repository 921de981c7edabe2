import type { Page } from '@playwright/test';

import type { Company } from './support/Company';
import { expect, test } from './support/fixtures';
import { executeSql } from './support/stack';

const UNAVAILABLE_TITLE = 'This link is no longer available';

async function createLink(company: Company): Promise<{ id: string; url: string; jobId: string }> {
  const job = await company.completeJob(await company.addJob(await company.addMower()));
  const { data } = await company.admin.api.post(`/jobs/${job.id}/proof-links`);
  return { ...data, jobId: job.id };
}

async function expectBothPhotos(page: Page): Promise<void> {
  for (const name of ['The lawn before mowing', 'The lawn after mowing']) {
    await expect(page.getByRole('img', { name })).toBeVisible();
    await expect(page.getByRole('img', { name })).not.toHaveJSProperty('naturalWidth', 0);
  }
}

test('a link shared from Job Review opens signed out with both photos', async ({
  company,
  openPhone,
  page,
}) => {
  const job = await company.completeJob(await company.addJob(await company.addMower()));
  const phone = await openPhone(company.admin);
  await phone.navigate('JobReview', { jobId: job.id });

  await phone.tap('Share proof link');
  await expect.poll(async () => (await phone.getOutput()).sharedMessages).toHaveLength(1);
  const { sharedMessages } = await phone.getOutput();
  await page.goto(sharedMessages[0]!.match(/http\S+/)![0]);

  await expect(page.getByRole('heading', { name: job.yard.address })).toBeVisible();
  await expectBothPhotos(page);
});

test('a link revoked in Job Review is refused', async ({ company, openPhone, page }) => {
  const link = await createLink(company);
  const phone = await openPhone(company.admin);
  await phone.navigate('JobReview', { jobId: link.jobId });

  await phone.tap('Revoke');
  await phone.tap('Revoke link');
  await expect(phone.getText('No active links')).toBeVisible();
  await page.goto(link.url);

  await expect(page.getByRole('heading', { name: UNAVAILABLE_TITLE })).toBeVisible();
});

test('an expired link is refused', async ({ company, page }) => {
  const link = await createLink(company);
  await executeSql(`UPDATE proof_links SET expires_at = now() WHERE id = '${link.id}'`);

  await page.goto(link.url);

  await expect(page.getByRole('heading', { name: UNAVAILABLE_TITLE })).toBeVisible();
});

test('the slider moves the edge of the before photo', async ({ company, page }) => {
  await page.goto((await createLink(company)).url);

  await page.getByRole('slider').fill('20');

  await expect(page.locator('.photo.before')).toHaveCSS('clip-path', /80%/);
});

test('the page makes no request to another origin', async ({ company, page }) => {
  const { url } = await createLink(company);
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(url);

  expect([...origins]).toEqual([new URL(url).origin]);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the page shows both photos', async ({ company, page }) => {
    await page.goto((await createLink(company)).url);

    await expectBothPhotos(page);
  });
});
