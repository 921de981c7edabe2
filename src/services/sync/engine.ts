import type { i18n } from 'i18next';

import { resolveLanguage } from '@locales/i18n';
import { getErrorCode } from '@services/apiError';
import { getPhotoPath } from '@services/device/paths';
import type { PushMessage, Unsubscribe } from '@services/device/types';
import type { HttpClient } from '@services/httpClient';
import { syncStateChanged } from '@store/syncSlice';
import type { SyncState } from '@store/syncSlice';
import type { DateRange, Session } from '@typings/api';

import { createBackoff } from './backoff';
import { createCache } from './cache';
import type { SyncContext } from './context';
import { createDeviceRegistration } from './deviceRegistration';
import { drainQueue } from './drainQueue';
import { createPhotoCache } from './photoCache';
import type { PhotoCache } from './photoCache';
import { pullServerData } from './pull';
import { createQueries } from './queries';
import type { Queries } from './queries';
import { createQueue } from './queue';
import { createRouteNotifier } from './routeNotifier';
import { discardItem, retryItem, retryWithoutPhoto } from './rules/discard';
import { getPrefetchRange } from './rules/retention';
import { toTimestamp } from './rules/timestamps';
import { createSyncLoop } from './syncLoop';
import type { SyncItem } from './types';
import { CACHE_PREFIX } from './userStorage';
import { createWrites } from './writes';
import type { Writes } from './writes';

/** The offline data of one signed-in user. See docs/sync.md. */
export interface SyncEngine {
  http: HttpClient;
  photoCache: PhotoCache;
  queries: Queries;
  writes: Writes;
  /** Loads the queue and the cache from storage, then starts syncing. */
  start(): Promise<void>;
  /** Ends every backoff and resolves after a full pass. Never rejects. */
  syncNow(): Promise<void>;
  retry(item: SyncItem): Promise<void>;
  retryWithoutPhoto(item: SyncItem): Promise<void>;
  discard(item: SyncItem): Promise<void>;
  dismissLostEdit(item: SyncItem): Promise<void>;
  /** After it resolves, a late response changes neither the store nor storage. */
  stop(): Promise<void>;
  /** Deletes what the server can supply again. The queue and its photos stay. */
  clearCache(): Promise<void>;
}

export interface EngineOptions {
  i18n: i18n;
  onSession: (session: Session) => Promise<void>;
}

const STATUS_PREFIX = `${CACHE_PREFIX}status/`;

export function createSyncEngine(context: SyncContext, options: EngineOptions): SyncEngine {
  const { device, queryClient, storage, store, getUser, getToday } = context;
  const queue = createQueue(context);
  const cache = createCache(context);
  const photoCache = createPhotoCache(context);
  const notifier = createRouteNotifier(context, options.i18n);
  const queries = createQueries(context, cache, notifier.addChangedDates);
  const registerDevice = createDeviceRegistration(context);
  const loop = createSyncLoop(device, runPass);
  const backoff = createBackoff(device.clock, loop.requestSync);
  let subscriptions: Unsubscribe[] = [];

  const getRange = (): DateRange => getPrefetchRange(getToday(), getUser().role);

  function setStatus(status: Partial<SyncState>): void {
    if (!loop.isStopped()) {
      store.dispatch(syncStateChanged(status));
    }
  }

  async function pull(): Promise<void> {
    await pullServerData(context, { cache, queries, onSession: options.onSession });
    const lastSyncedAt = toTimestamp(device.clock.now());
    setStatus({ lastSyncedAt, isOnline: true });
    // The next pass repeats these, so a failure needs no handling.
    await Promise.allSettled([
      storage.runExclusive(() => storage.write(STATUS_PREFIX, { lastSyncedAt })),
      registerDevice(resolveLanguage(options.i18n.language)),
    ]);
    void photoCache.prefetchPreviousVisits();
  }

  async function runPass(): Promise<void> {
    setStatus({ isSyncing: true });
    try {
      const hadItems = queue.getItems().length > 0;
      await drainQueue(context, { backoff, cache, photoCache, queue, isStopped: loop.isStopped });
      if (loop.isStopped()) {
        return;
      }
      await pull().catch(error => setStatus({ isOnline: getErrorCode(error) !== 'no_connection' }));
      if (hadItems) {
        void queryClient.invalidateQueries({ queryKey: ['jobs'] });
      }
    } finally {
      setStatus({ isSyncing: false });
    }
  }

  function syncNow(): Promise<void> {
    backoff.reset();
    return loop.requestSync();
  }

  async function updateQueue(change: (items: SyncItem[]) => SyncItem[]): Promise<void> {
    await queue.update(change);
    void syncNow();
  }

  /** The sync notices a change within the prefetched dates, and shows the only notification. */
  function handlePush({ data: { date } }: PushMessage): void {
    if (date !== undefined && date > getRange().to) {
      notifier.addChangedDates([date]);
    }
    void syncNow();
  }

  function handleNetworkChange(isOnline: boolean): void {
    setStatus({ isOnline });
    if (isOnline) {
      void syncNow();
    }
  }

  return {
    http: context.http,
    photoCache,
    queries,
    syncNow,

    writes: createWrites(device.clock, async createItems => {
      await queue.enqueue(createItems);
      void loop.requestSync();
    }),

    async start() {
      await queue.load();
      await cache.load(getRange().from);
      const { lastSyncedAt = null } = await storage.readAll<string>(STATUS_PREFIX);
      setStatus({ lastSyncedAt, isOnline: device.network.isOnline() });
      photoCache.prune().catch(error => device.crashReporter.captureError(error));
      subscriptions = [
        device.network.onChange(handleNetworkChange),
        device.appState.onChange(isActive => isActive && syncNow()),
        device.push.onMessage(handlePush),
      ];
      void loop.requestSync();
    },

    retry: item => updateQueue(items => retryItem(items, item.id)),
    retryWithoutPhoto: item => updateQueue(items => retryWithoutPhoto(items, item.id)),
    async discard(item) {
      await updateQueue(items => discardItem(items, item));
      if (item.entity === 'photo') {
        await device.files.remove(getPhotoPath(item.entityId));
      }
    },
    dismissLostEdit: item => queue.dismissLostEdit(item.id),

    async stop() {
      loop.stop();
      backoff.reset();
      subscriptions.forEach(unsubscribe => unsubscribe());
      await storage.close();
      notifier.stop();
    },

    async clearCache() {
      await storage.clearCache();
      await photoCache.clear();
    },
  };
}
