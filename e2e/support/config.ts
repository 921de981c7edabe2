import path from 'node:path';

import type { PlaywrightTestConfig, PlaywrightTestOptions, Project } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { getLaunchOptions } from './chromium';
import type { PhoneOptions } from './fixtures';

// The timeouts are upper bounds for a busy two-core machine. No passing test waits for them.
export const BASE_CONFIG: PlaywrightTestConfig<PhoneOptions> = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when retried is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
};

const SCENE_FILES = 'screens/*.scenes.ts';

export const SCENE_PROJECTS = {
  english: { name: 'en', testMatch: SCENE_FILES, metadata: { runsAxe: true } },
  smallSpanish: {
    name: 'es',
    testMatch: SCENE_FILES,
    use: { viewport: { width: 320, height: 568 }, languageTag: 'es-MX' },
  },
  largeText: { name: 'large-text', testMatch: SCENE_FILES, use: { fontScale: 2 } },
} satisfies Record<string, Project<PlaywrightTestOptions & PhoneOptions>>;
