import { replaceEqualDeep } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import type { AuthTokens, DeviceServices } from '@services/device/types';
import { selectSession } from '@store/selectors';
import { sessionChanged, signedIn, signedOut } from '@store/sessionSlice';
import type { AppStore } from '@store/store';
import type { AuthSession, Session } from '@typings/api';
import { getDateInZone } from '@utils/dates';

import type { AppStorage } from './appStorage';
import { createCredentials } from './credentials';
import type { Credentials, SignOutReason } from './credentials';
import type { HttpClient } from './httpClient';
import { createSerializer } from './serializer';
import { revokeRefreshToken } from './session.service';
import { createSyncEngine } from './sync/engine';
import type { SyncEngine } from './sync/engine';
import { openUserStorage } from './sync/userStorage';

export interface SessionActions {
  startSession(authSession: AuthSession): Promise<void>;
  /** Deletes the tokens and the cache. The user's queue stays for their next sign-in. */
  signOut(): Promise<void>;
  updateSession(change: Partial<Session>): Promise<void>;
}

export interface SessionManager extends SessionActions {
  /** Opens the stored session without the network. Rejects when storage cannot be read. */
  restore(): Promise<void>;
  /** Stops syncing and leaves the session stored. */
  suspend(): Promise<void>;
  getEngine(): SyncEngine | null;
}

interface SessionManagerOptions {
  appStorage: AppStorage;
  device: DeviceServices;
  i18n: i18n;
  queryClient: QueryClient;
  store: AppStore;
  createClient(credentials?: Credentials): HttpClient;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { appStorage, device, i18n, queryClient, store, createClient } = options;
  const anonymousApi = createClient().api;
  const serialize = createSerializer();
  let current: { engine: SyncEngine; tokens: AuthTokens } | null = null;

  async function updateSession(change: Partial<Session>): Promise<void> {
    const previous = selectSession(store.getState());
    const session = replaceEqualDeep(previous, { ...previous, ...change });
    if (session !== previous) {
      store.dispatch(sessionChanged(session));
      // Without storage, the first sync after the next launch loads it again.
      await appStorage.write('session', session).catch(() => undefined);
    }
  }

  async function openSession(session: Session, tokens: AuthTokens): Promise<void> {
    // Each sign-in has its own client, so a late request never carries another user's token.
    const isCurrent = (): boolean => current?.tokens === tokens;
    const credentials = createCredentials(anonymousApi, tokens, reason => {
      serialize(async () => (isCurrent() ? closeSession(reason) : undefined)).catch(error =>
        device.crashReporter.captureError(error),
      );
    });
    const getSession = (): Session => (isCurrent() ? selectSession(store.getState()) : session);
    const engine = createSyncEngine(
      {
        device,
        queryClient,
        store,
        http: createClient(credentials),
        storage: await openUserStorage(device.storage, session.user.id),
        getUser: () => getSession().user,
        getToday: () => getDateInZone(device.clock.now(), getSession().organization.timeZone),
      },
      { i18n, onSession: async latest => (isCurrent() ? updateSession(latest) : undefined) },
    );
    store.dispatch(sessionChanged(session));
    await engine.start();
    current = { engine, tokens };
    store.dispatch(signedIn());
  }

  async function closeSession(reason: SignOutReason | null): Promise<void> {
    if (!current) {
      return;
    }
    const { engine, tokens } = current;
    await engine.stop();
    current = null;
    store.dispatch(signedOut(reason));
    queryClient.clear();
    // Offline, the server's copy of the token expires by itself.
    revokeRefreshToken(anonymousApi, tokens.refreshToken).catch(() => undefined);
    // All three are attempted, so that one failure does not leave the account open on this phone.
    await Promise.all([
      appStorage.write('session', null),
      device.tokenStorage.clear(),
      engine.clearCache(),
    ]);
  }

  return {
    getEngine: () => current?.engine ?? null,
    updateSession,
    signOut: () => serialize(() => closeSession(null)),
    suspend: () => serialize(async () => current?.engine.stop()),

    restore: () =>
      serialize(async () => {
        await current?.engine.stop();
        const session = await appStorage.read('session');
        const tokens = session && (await device.tokenStorage.load());
        if (session && tokens) {
          await openSession(session, tokens);
        } else {
          store.dispatch(signedOut(null));
        }
      }),

    startSession: ({ accessToken, refreshToken, user, organization }) =>
      serialize(async () => {
        await closeSession(null);
        // In this order, a crash cannot pair one user's session with another's tokens.
        await appStorage.write('session', null);
        await device.tokenStorage.save({ accessToken, refreshToken });
        await appStorage.write('session', { user, organization });
        await openSession({ user, organization }, { accessToken, refreshToken });
      }),
  };
}
