import NetInfo from '@react-native-community/netinfo';

import type { AppStateService, NetworkService } from '../types';

export function createNetworkService(appState: AppStateService): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The reachability probe would poll a Google address; sync's own requests answer that question.
  // `configure` drops existing subscriptions, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // `isConnected` is null while unknown.
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });

  // iOS delivers no network changes in the background.
  appState.onChange(isActive => {
    if (isActive) {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
