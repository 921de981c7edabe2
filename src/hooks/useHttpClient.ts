import type { HttpClient } from '@services/httpClient';

import { useRuntime } from './useRuntime';
import { useSessionStatus } from './useSessionStatus';

/** The signed-in user's client, or one without credentials. */
export function useHttpClient(): HttpClient {
  const { anonymousClient, session } = useRuntime();
  const engine = useSessionStatus() === 'signedIn' ? session.getEngine() : null;
  return engine?.http ?? anonymousClient;
}
