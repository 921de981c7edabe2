import type { navigationRef } from '@navigation/navigationRef';
import type { AuthSession } from '@typings/api';

import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceSettings } from '../fakes/deviceState';

declare global {
  interface Window {
    /** The phone in this window. The panel and the Playwright tests control it. */
    device?: FakeDevice;
    navigationRef?: typeof navigationRef;
  }
}

export const API_PATH = '/api';
export const DEFAULT_PHONE_NAME = 'phone';
/** The performance mark that is set just before `App` first renders. */
export const APP_START_MARK = 'app-start';

/** What a phone reads from localStorage when its page loads. */
export type LaunchOptions = {
  settings?: Partial<DeviceSettings>;
  /** Reported by `Dimensions`. The text itself is scaled by the screenshot harness. */
  fontScale?: number;
  /** Stored as the signed-in user before the app starts, at the next launch only. */
  session?: AuthSession;
};

export function getLaunchOptionsKey(phoneName: string): string {
  return `launch-options:${phoneName}`;
}

export function loadLaunchOptions(phoneName: string): LaunchOptions | null {
  return JSON.parse(localStorage.getItem(getLaunchOptionsKey(phoneName)) ?? 'null');
}

export function saveLaunchOptions(phoneName: string, options: LaunchOptions): void {
  localStorage.setItem(getLaunchOptionsKey(phoneName), JSON.stringify(options));
}
