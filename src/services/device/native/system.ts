import { AppState, Linking, Vibration } from 'react-native';

import type { AppStateService, HapticsService, LinkService, LocaleService } from '../types';

// iOS ignores the duration and plays its one standard vibration.
const VIBRATION_MS = 30;

export const appState: AppStateService = {
  // The state is `unknown` or `inactive` during launch and under a system prompt.
  isActive: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const haptics: HapticsService = {
  vibrate: () => Vibration.vibrate(VIBRATION_MS),
};

export const locale: LocaleService = {
  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

/** Create one per root component: each Android activity mounts a new root and has its own link. */
export function createLinkService(): LinkService {
  let isInitialUrlConsumed = false;

  return {
    // The platforms return the launch link at every call.
    async getInitialUrl() {
      if (isInitialUrlConsumed) {
        return null;
      }
      isInitialUrlConsumed = true;
      return (await Linking.getInitialURL()) ?? null;
    },
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
