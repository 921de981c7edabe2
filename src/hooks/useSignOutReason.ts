import type { SignOutReason } from '@services/credentials';

import { useAppSelector } from './useRuntime';

/** Null unless the server ended the session. The text is `errors.<reason>`. */
export function useSignOutReason(): SignOutReason | null {
  return useAppSelector(state => state.session.signOutReason);
}
