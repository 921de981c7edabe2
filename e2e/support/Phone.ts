import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, resolveLanguage } from '@locales/i18n';
import type { RootStackParamList } from '@navigation/types';
import { MINUTE_MS } from '@utils/dates';

import type { DeviceOutput, DeviceSettings } from '../../dev/fakes/deviceState';
import { getPreviewUrl } from './stack';

const PICKUP_TIMEOUT_MS = 3000;
const DRAG_STEP_PX = 10;
const DROP_DELAY_MS = 400;

/** A string matches the whole accessible name or text, a RegExp any part of it. */
type Name = string | RegExp;
type Point = { x: number; y: number };
type InputFiles = Parameters<Locator['setInputFiles']>[0];

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The app in its own browser context, with the controls of the fake device. */
export class Phone {
  /** Translates into the language that the phone was opened with. */
  readonly t: TFunction;
  /** What the user can touch: the topmost sheet or dialog, or else the screen. */
  readonly screen: Locator;

  constructor(
    readonly page: Page,
    languageTag: string,
  ) {
    this.t = createI18n(resolveLanguage(languageTag)).t;
    this.screen = page.locator('#root, [aria-modal="true"]').last();
  }

  getByRole(role: Parameters<Locator['getByRole']>[0], name?: Name): Locator {
    return this.screen.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  /** Finds a list row or card, whose accessible name holds more than `namePart`. */
  getRow(namePart: string): Locator {
    const options = { name: namePart };
    return this.screen
      .getByRole('button', options)
      .or(this.screen.getByRole('checkbox', options))
      .or(this.screen.getByRole('radio', options));
  }

  getField(label: Name): Locator {
    const fields = this.page.locator('input, textarea').filter({ visible: true });
    return this.screen.getByLabel(label, { exact: true }).and(fields);
  }

  /** Ignores the screens lower in the stack, but not the tabs that were opened earlier. */
  getText(text: Name): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(buttonName: Name): Promise<void> {
    await this.getButton(buttonName).click();
  }

  async fill(label: Name, value: string): Promise<void> {
    await this.getField(label).fill(value);
  }

  async openTab(name: string): Promise<void> {
    await this.screen.getByRole('tab', { name }).click();
  }

  /** Presses `handle` until its row is picked up. The list ignores presses until it is measured. */
  async pickUp(handle: Locator): Promise<void> {
    const getVibrationCount = async (): Promise<number> => (await this.getOutput()).vibrationCount;
    await expect(async () => {
      await this.page.mouse.up();
      const vibrationCount = await getVibrationCount();
      await handle.hover();
      await this.page.mouse.down();
      await expect.poll(getVibrationCount, { timeout: PICKUP_TIMEOUT_MS }).toBe(vibrationCount + 1);
    }).toPass();
  }

  /** Picks up `source` and drops it on the center of `target`. */
  async drag(source: Locator, target: Locator): Promise<void> {
    await this.pickUp(source);
    const start = await getCenter(source);
    const end = await getCenter(target);
    const { mouse } = this.page;
    const steps = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / DRAG_STEP_PX);
    await mouse.move(end.x, end.y, { steps });
    await this.page.waitForTimeout(DROP_DELAY_MS);
    await mouse.up();
  }

  /** Confirms `date` (YYYY-MM-DD) in the open system date dialog. */
  async pickDate(date: string): Promise<void> {
    await this.fill('Date picker', date);
    await this.tap('OK');
  }

  /** Taps `button`, which opens the document picker, and chooses `file`. */
  async pickFile(button: Locator, file: InputFiles): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(values => window.device!.settings.update(values), changes);
  }

  async advanceClock(minutes: number): Promise<void> {
    const advanceMs = await this.page.evaluate(() => window.device!.settings.get().clockAdvanceMs);
    await this.updateSettings({ clockAdvanceMs: advanceMs + minutes * MINUTE_MS });
  }

  /** Sends the app to the background and back, which also starts a sync. */
  async resume(): Promise<void> {
    await this.updateSettings({ isAppActive: false });
    await this.updateSettings({ isAppActive: true });
  }

  /** Returns the notifications, shared files and other outputs since the last launch. */
  getOutput(): Promise<DeviceOutput> {
    return this.page.evaluate(() => window.device!.output.get());
  }

  /** Makes the API calls whose path matches `pattern` hang, or answer with `status`. */
  async interceptApi(pattern: RegExp, status: number | 'hang'): Promise<void> {
    await this.page.route(
      url => url.pathname.startsWith('/api/') && pattern.test(url.pathname),
      async route => {
        if (status !== 'hang') {
          await route.fulfill({ status, json: { code: 'internal_error', message: 'Injected.' } });
        }
      },
    );
  }

  /** Opens a screen without the taps that lead to it. */
  async navigate<Screen extends keyof RootStackParamList>(
    screen: Screen,
    params?: RootStackParamList[Screen],
  ): Promise<void> {
    const action = { type: 'NAVIGATE', payload: { name: screen, params } };
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
    await this.page.evaluate(
      json => window.navigationRef!.dispatch(JSON.parse(json)),
      JSON.stringify(action),
    );
  }

  /** Starts the app from storage, as after the system has killed it, optionally with a link. */
  async launch(link?: string): Promise<void> {
    await this.page.goto(`${getPreviewUrl()}/?${new URLSearchParams(link ? { link } : {})}`);
    await this.page.waitForFunction(() => window.device);
  }

  /** Hands an invite or password reset link to the running app. */
  async openLink(link: string): Promise<void> {
    await this.page.evaluate(url => window.device!.openLink(url), link);
  }
}
