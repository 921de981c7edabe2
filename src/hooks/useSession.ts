import type { Session } from '@typings/api';

import { useLastValue } from './useLastValue';
import { useAppSelector } from './useRuntime';

export function useOptionalSession(): Session | null {
  return useAppSelector(({ session }) => (session.status === 'signedIn' ? session.session : null));
}

/** For screens that are mounted only while signed in. */
export function useSession(): Session {
  const session = useLastValue(useOptionalSession());
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}
