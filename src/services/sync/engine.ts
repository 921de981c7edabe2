import type { i18n } from 'i18next';

import { resolveLanguage } from '@locales/i18n';
import { getErrorCode } from '@services/apiError';
import { getPhotoPath } from '@services/device/paths';
import type { PushMessage, Unsubscribe } from '@services/device/types';
import type { HttpClient } from '@services/httpClient';
import type { DateRange, Session } from '@typings/api';

import { createBackoff } from './backoff';
import { createCache } from './cache';
import type { SyncContext } from './context';
import { createDeviceRegistration } from './deviceRegistration';
import { createPhotoCache } from './photoCache';
import type { PhotoCache } from './photoCache';
import { pullServerData } from './pull';
import { createQueries } from './queries';
import type { Queries } from './queries';
import { createQueue } from './queue';
import { createQueueSender } from './queueSender';
import { createRouteNotifier } from './routeNotifier';
import { discardItem, retryFailedItems, retryItem, retryWithoutPhoto } from './rules/discard';
import { getPrefetchRange } from './rules/retention';
import { createSyncLoop } from './syncLoop';
import { createSyncStatusRecorder } from './syncStatus';
import type { SyncItem } from './types';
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
  /** Like `syncNow`, but also sends the items that have used all their attempts. */
  retryAll(): Promise<void>;
  retry(item: SyncItem): Promise<void>;
  retryWithoutPhoto(item: SyncItem): Promise<void>;
  discard(item: SyncItem): Promise<void>;
  dismissLostEdit(item: SyncItem): Promise<void>;
  /** After it resolves, a late response changes neither the store nor storage. */
  stop(): Promise<void>;
  /** Deletes what the server can supply again. The queue and its photos stay. */
  clearCache(): Promise<void>;
}

interface EngineOptions {
  i18n: i18n;
  onSession: (session: Session) => Promise<void>;
}

export function createSyncEngine(context: SyncContext, options: EngineOptions): SyncEngine {
  const { device, queryClient, storage, store, getUser, getToday } = context;
  let areJobQueriesStale = false;
  let subscriptions: Unsubscribe[] = [];

  const queue = createQueue(context);
  const cache = createCache(context);
  const photoCache = createPhotoCache(context);
  const notifier = createRouteNotifier(context, options.i18n);
  const queries = createQueries(context, cache, notifier.addChangedDates);
  const registerDevice = createDeviceRegistration(context);
  const loop = createSyncLoop(device, { runPass, runPull });
  const { isStopped } = loop;
  const status = createSyncStatusRecorder(context, isStopped);
  const backoff = createBackoff(device.clock, requestSync);
  const sender = createQueueSender(context, {
    backoff,
    cache,
    photoCache,
    queue,
    isStopped,
    onAcknowledged: () => (areJobQueriesStale = true),
  });

  const getRange = (): DateRange => getPrefetchRange(getToday(), getUser().role);

  async function runPull(): Promise<void> {
    try {
      await pullServerData(context, { cache, queries, onSession: options.onSession });
    } catch (error) {
      status.update({ isOnline: getErrorCode(error) !== 'no_connection' });
      return;
    }
    // A weak signal can return without any network event.
    if (!store.getState().sync.isOnline && backoff.getDelayedIds().size > 0) {
      void syncNow();
    }
    await status.recordPull(getRange().from);
    // The next pull repeats a failed registration.
    await registerDevice(resolveLanguage(options.i18n.language)).catch(() => undefined);
    void photoCache.prefetchPreviousVisits();
  }

  async function runPass(): Promise<void> {
    status.update({ isSyncing: true });
    try {
      await sender.drainQueue();
      if (!isStopped()) {
        await runPull();
      }
      if (areJobQueriesStale) {
        areJobQueriesStale = false;
        void queryClient.invalidateQueries({ queryKey: ['jobs'] });
      }
    } finally {
      status.update({ isSyncing: false });
    }
  }

  function requestSync(): Promise<void> {
    // Sending starts at once, because the running pass may be in a slow upload or pull.
    void sender.drainQueue();
    return loop.requestPass();
  }

  function syncNow(): Promise<void> {
    backoff.reset();
    return requestSync();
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
    status.update({ isOnline });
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
      void requestSync();
    }),

    async start() {
      await queue.load();
      // Pruning uses the range of the last pull, because the phone's clock may be wrong at launch.
      await cache.load(await status.load());
      photoCache.prune().catch(error => device.crashReporter.captureError(error));
      subscriptions = [
        device.network.onChange(handleNetworkChange),
        device.appState.onChange(isActive => isActive && syncNow()),
        device.push.onMessage(handlePush),
      ];
      void requestSync();
    },

    async retryAll() {
      await queue.update(retryFailedItems).finally(syncNow);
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
