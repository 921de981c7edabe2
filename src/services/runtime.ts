import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createI18n, resolveLanguage } from '@locales/i18n';
import type { DeviceServices, Unsubscribe } from '@services/device/types';
import { preferencesChanged } from '@store/preferencesSlice';
import type { Preferences } from '@store/preferencesSlice';
import { signedOut } from '@store/sessionSlice';
import { createStore } from '@store/store';
import type { AppStore } from '@store/store';
import type { Language } from '@typings/api';

import { openAppStorage } from './appStorage';
import type { Credentials } from './credentials';
import { createHttpClient, DEFAULT_TIMEOUTS } from './httpClient';
import type { HttpClient, Timeouts } from './httpClient';
import { createServerClock } from './serverClock';
import { createSessionManager } from './sessionManager';
import type { SessionManager } from './sessionManager';

/** The whole app below the screens. It needs no React, so tests run it as it is. */
export interface Runtime {
  anonymousClient: HttpClient;
  i18n: I18n;
  queryClient: QueryClient;
  session: SessionManager;
  store: AppStore;
  start(): Promise<void>;
  stop(): Promise<void>;
  setPreferences(change: Partial<Preferences>): Promise<void>;
}

interface RuntimeOptions {
  device: DeviceServices;
  apiUrl: string;
  timeouts?: Timeouts;
}

export const RESTORE_RETRY_DELAY_MS = 2_000;
export const MAX_RESTORE_ATTEMPTS = 5;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The network status is only a hint, so a request is always tried and fails visibly.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function createRuntime({
  device,
  apiUrl,
  timeouts = DEFAULT_TIMEOUTS,
}: RuntimeOptions): Runtime {
  const getSystemLanguage = (): Language => resolveLanguage(device.locale.getLanguageTag());
  const i18n = createI18n(getSystemLanguage());
  const store = createStore();
  const queryClient = createQueryClient();
  const appStorage = openAppStorage(device.storage);
  const serverClock = createServerClock(device.clock, appStorage);
  const session = createSessionManager({
    appStorage,
    device,
    i18n,
    queryClient,
    store,
    createClient,
  });
  let cancelRestoreRetry: Unsubscribe | undefined;

  function createClient(credentials?: Credentials): HttpClient {
    return createHttpClient({ apiUrl, timeouts, device, serverClock, credentials });
  }

  async function applyPreferences(change: Partial<Preferences>): Promise<void> {
    store.dispatch(preferencesChanged(change));
    const { language } = store.getState().preferences;
    await i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
  }

  /** A locked keychain or a failed read means neither "signed out" nor "empty queue". */
  async function restoreState(attemptCount: number): Promise<void> {
    try {
      await applyPreferences((await appStorage.read('preferences')) ?? {});
      await serverClock.restoreOffset();
      await session.restore();
    } catch (error) {
      device.crashReporter.captureError(error);
      if (attemptCount >= MAX_RESTORE_ATTEMPTS && device.appState.isActive()) {
        // Nothing is deleted. A new sign-in replaces the tokens and opens the same queue.
        store.dispatch(signedOut('session_expired'));
      } else {
        const retry = (): Promise<void> => restoreState(attemptCount + 1);
        cancelRestoreRetry = device.clock.setTimer(retry, RESTORE_RETRY_DELAY_MS);
      }
    }
  }

  return {
    anonymousClient: createClient(),
    i18n,
    queryClient,
    session,
    store,
    start: () => restoreState(1),

    async stop() {
      cancelRestoreRetry?.();
      await session.suspend();
      queryClient.clear();
    },

    async setPreferences(change) {
      await applyPreferences(change);
      await appStorage.write('preferences', store.getState().preferences);
    },
  };
}
