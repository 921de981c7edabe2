import type { FrameLocator, Page } from '@playwright/test';

import { createEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getPreviewUrl } from './support/stack';

test.use({ viewport: { width: 1440, height: 900 } });

function getPhone(page: Page, title: string): FrameLocator {
  return page.getByTitle(title).contentFrame();
}

test.beforeEach(({ page }) => page.goto(getPreviewUrl()));

test('the first visit shows an admin and a mower side by side', async ({ page }) => {
  await expect(getPhone(page, 'Office phone').getByRole('tab')).toHaveCount(5);
  await expect(getPhone(page, 'Field phone').getByRole('tab')).toHaveCount(2);
});

test('one tap signs a phone in as another demo user', async ({ page }) => {
  await expect(getPhone(page, 'Field phone').getByRole('tab')).toHaveCount(2);

  const panel = page.getByRole('region', { name: 'Field phone' });
  await panel.getByRole('button', { name: 'Dana' }).click();

  await expect(getPhone(page, 'Field phone').getByRole('tab')).toHaveCount(5);
});

test('airplane mode takes a phone offline', async ({ page }) => {
  const panel = page.getByRole('region', { name: 'Field phone' });
  await panel.getByLabel('Airplane mode').check();

  await expect(
    getPhone(page, 'Field phone')
      .getByText(/No signal/)
      .first(),
  ).toBeVisible();
});

test('a caught invite opens in the app', async ({ page, company }) => {
  const email = createEmail('rosa');
  await company.invite(email);

  const panel = page.getByRole('region', { name: 'Field phone' });
  const mail = panel.getByRole('article').filter({ hasText: email });
  await mail.getByRole('button', { name: 'Open in app' }).click();

  await expect(getPhone(page, 'Field phone').getByText('Sign out and join').first()).toBeVisible();
});
