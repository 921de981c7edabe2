import { test as base, type BrowserContext, type ConsoleMessage, expect } from '@playwright/test';

import type { DeviceSettings } from '../../dev/fakes/deviceState';
import {
  DEFAULT_PHONE_NAME,
  getLaunchOptionsKey,
  type LaunchOptions,
} from '../../dev/preview/launchOptions';
import type { Account } from './accounts';
import { capturePhone } from './capture';
import { Company, findDaytimeZone } from './Company';
import { Phone } from './Phone';
import { getPreviewUrl } from './stack';

type OpenPhoneOptions = Partial<DeviceSettings> & {
  /** Runs before the app starts, for example to intercept its first requests. */
  beforeLaunch?: (phone: Phone) => Promise<void>;
};

export type PhoneOptions = { languageTag: string; fontScale: number };

type Fixtures = {
  company: Company;
  /** Opens the app in a new browser context, signed in when `account` is given. */
  openPhone: (account?: Account | null, options?: OpenPhoneOptions) => Promise<Phone>;
  /** Saves a screenshot and checks its layout and accessibility. */
  capture: (phone: Phone, name: string) => Promise<void>;
  /** The test fails unless this is empty at its end. */
  consoleProblems: string[];
};

function isConsoleProblem(message: ConsoleMessage): boolean {
  // Chromium itself logs every 4xx and 5xx response.
  const isNetworkLog = message.text().startsWith('Failed to load resource');
  return ['error', 'warning'].includes(message.type()) && !isNetworkLog;
}

export const test = base.extend<Fixtures & PhoneOptions>({
  languageTag: ['en-US', { option: true }],
  fontScale: [1, { option: true }],

  // Playwright requires a destructuring pattern as the first parameter.
  company: async ({}, provide) => provide(await Company.create()),

  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  openPhone: async ({ browser, languageTag, fontScale, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, { beforeLaunch, ...changes } = {}) => {
      const timeZone = account?.session.organization.timeZone ?? findDaytimeZone();
      const settings = { languageTag, timeZone, ...changes };
      const launchOptions: LaunchOptions = { settings, fontScale, session: account?.session };
      const localStorage = [
        { name: getLaunchOptionsKey(DEFAULT_PHONE_NAME), value: JSON.stringify(launchOptions) },
      ];
      const context = await browser.newContext({
        timezoneId: settings.timeZone,
        storageState: { cookies: [], origins: [{ origin: getPreviewUrl(), localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', event => consoleProblems.push(String(event.error().stack)));
      context.on('console', message => {
        if (isConsoleProblem(message)) {
          consoleProblems.push(message.text());
        }
      });

      const phone = new Phone(await context.newPage(), settings.languageTag);
      await beforeLaunch?.(phone);
      await phone.launch();
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  capture: ({ fontScale }, provide, testInfo) =>
    provide((phone, name) => capturePhone(phone, name, fontScale, testInfo)),
});

export { expect };
