import { expect, type Page, test } from '@playwright/test';

import { findLayoutProblems } from './support/findLayoutProblems';

const APP_TEXT = 'Take the after photo';
const ELLIPSIS_STYLE =
  'width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';

async function findProblemsIn(page: Page, html: string): Promise<string[]> {
  await page.setContent(html);
  return page.locator('body').evaluate(findLayoutProblems, [APP_TEXT]);
}

test('text cut off by its container is a problem', async ({ page }) => {
  const html = '<div style="height: 8px; overflow: hidden"><div>Start</div></div>';

  expect(await findProblemsIn(page, html)).toEqual(['Text is clipped: "Start"']);
});

test('text that can be scrolled into view is no problem', async ({ page }) => {
  const html = '<div style="height: 8px; overflow: auto"><div>Start</div></div>';

  expect(await findProblemsIn(page, html)).toEqual([]);
});

test("an ellipsis in the app's own text is a problem", async ({ page }) => {
  const html = `<div style="${ELLIPSIS_STYLE}">${APP_TEXT}</div>`;

  expect(await findProblemsIn(page, html)).toEqual([`Text is truncated: "${APP_TEXT}"`]);
});

test("an ellipsis in a user's text is no problem", async ({ page }) => {
  const html = `<div style="${ELLIPSIS_STYLE}">Willow Court Homeowners</div>`;

  expect(await findProblemsIn(page, html)).toEqual([]);
});

test('a word that wraps in its middle is a problem', async ({ page }) => {
  const html = '<div style="width: 40px; overflow-wrap: break-word">Completados</div>';

  expect(await findProblemsIn(page, html)).toEqual(['Text is split inside a word: "Completados"']);
});

test('a target under 48 dp is a problem', async ({ page }) => {
  const html = '<div role="button" aria-label="Back" style="width: 48px; height: 47px"></div>';

  expect(await findProblemsIn(page, html)).toEqual(['Target is 48x47: "Back"']);
});
