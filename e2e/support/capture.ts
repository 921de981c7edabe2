import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';

import en from '@locales/en.json';
import es from '@locales/es.json';

import { DATA_DIRECTORY } from '../../dev/stack/paths';
import { findLayoutProblems } from './findLayoutProblems';
import type { Phone } from './Phone';
import { scaleText } from './scaleText';

export const SCREENSHOT_DIRECTORY = path.join(DATA_DIRECTORY, 'screenshots');
export const CAPTURE_ANNOTATION = 'capture';

const IDLE_DURATION_MS = 350;
const IDLE_TIMEOUT_MS = 4000;
// These rules are about keyboard use of a web page, and have no counterpart on a phone.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'document-title'];

function listTexts(translations: object): string[] {
  return Object.values(translations).flatMap(value =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

const APP_TEXTS = listTexts({ en, es });

/** Waits until the DOM stops changing. A screen with a running counter ends at the timeout. */
async function waitUntilDomIsIdle(page: Page): Promise<void> {
  await page.evaluate(
    ({ idleDurationMs, timeoutMs }) =>
      new Promise(resolve => {
        let idleTimer = setTimeout(resolve, idleDurationMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleDurationMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(resolve, timeoutMs);
      }),
    { idleDurationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const hasModal = (await page.locator('[aria-modal="true"]').count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include(hasModal ? '[aria-modal="true"]' : '#root')
    .exclude('[data-system-ui]')
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html.replace(/ class=".*?"/g, '')}`),
    );
}

export async function capturePhone(
  phone: Phone,
  name: string,
  fontScale: number,
  testInfo: TestInfo,
): Promise<void> {
  const { page } = phone;
  await waitUntilDomIsIdle(page);
  if (fontScale !== 1) {
    await page.evaluate(scaleText, fontScale);
    await waitUntilDomIsIdle(page);
  }

  const area = path.basename(testInfo.file, '.scenes.ts');
  const filePath = path.join(SCREENSHOT_DIRECTORY, testInfo.project.name, area, `${name}.png`);
  await page.screenshot({ path: filePath, animations: 'disabled' });
  testInfo.annotations.push({ type: CAPTURE_ANNOTATION, description: filePath });

  const problems = await phone.screen.evaluate(findLayoutProblems, APP_TEXTS);
  if (testInfo.project.metadata.runsAxe) {
    problems.push(...(await findAccessibilityProblems(page)));
  }
  expect.soft(problems, `layout and accessibility of ${name}`).toEqual([]);
}
