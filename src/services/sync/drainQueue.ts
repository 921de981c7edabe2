import type { Backoff } from './backoff';
import type { Cache } from './cache';
import type { SyncContext } from './context';
import type { PhotoCache } from './photoCache';
import type { Queue } from './queue';
import { isLostEdit } from './rules/acknowledgement';
import { isRefusal, recordRefusal } from './rules/retry';
import { selectItemsToSend } from './rules/sendOrder';
import { sendItem } from './sendItem';
import type { Acknowledgement, SyncItem } from './types';

export interface DrainOptions {
  backoff: Backoff;
  cache: Cache;
  photoCache: PhotoCache;
  queue: Queue;
  isStopped: () => boolean;
}

/** Sends queued items until each one is acknowledged, delayed or blocked. */
export async function drainQueue(context: SyncContext, options: DrainOptions): Promise<void> {
  const { backoff, cache, photoCache, queue, isStopped } = options;
  const sends = new Map<string, Promise<void>>();

  /** The item goes last, so that a crash at any step only causes a harmless second send. */
  async function completeItem(acknowledgement: Acknowledgement): Promise<void> {
    const { item } = acknowledgement;
    if (item.entity === 'photo') {
      // A full disk must not keep an uploaded photo among the files that are never pruned.
      await cache.acknowledge(acknowledgement).catch(() => undefined);
      if (!isStopped()) {
        await photoCache.adoptUploadedPhoto(item.entityId);
      }
    } else {
      await cache.acknowledge(acknowledgement);
    }
    if (isLostEdit(acknowledgement)) {
      await queue.addLostEdit(item);
    }
    await queue.update(items => items.filter(({ id }) => id !== item.id));
  }

  async function attemptItem(item: SyncItem): Promise<void> {
    try {
      await completeItem(await sendItem(context, item));
    } catch (error) {
      if (isRefusal(error)) {
        const refuse = (each: SyncItem): SyncItem =>
          each.id === item.id ? recordRefusal(each, error.code) : each;
        // Without storage the attempt is not counted, and the item is retried all the same.
        await queue.update(items => items.map(refuse)).catch(() => undefined);
      }
      if (!isStopped()) {
        backoff.delay(item.id);
      }
    } finally {
      sends.delete(item.id);
    }
  }

  // Writes that were queued since the last pass replace the refused ones.
  await queue.update(items => items).catch(() => undefined);
  while (!isStopped()) {
    const state = { sendingIds: new Set(sends.keys()), delayedIds: backoff.getDelayedIds() };
    for (const item of selectItemsToSend(queue.getItems(), state)) {
      sends.set(item.id, attemptItem(item));
    }
    if (sends.size === 0) {
      return;
    }
    await Promise.race(sends.values());
  }
}
