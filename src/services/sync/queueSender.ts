import { getErrorCode } from '@services/apiError';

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

interface QueueSender {
  /**
   * Sends queued items until each one is acknowledged, delayed or blocked. Overlapping calls share
   * the requests in flight. Never rejects.
   */
  drainQueue(): Promise<void>;
}

interface QueueSenderOptions {
  backoff: Backoff;
  cache: Cache;
  photoCache: PhotoCache;
  queue: Queue;
  isStopped: () => boolean;
  onAcknowledged: () => void;
}

export function createQueueSender(context: SyncContext, options: QueueSenderOptions): QueueSender {
  const { backoff, cache, photoCache, queue, isStopped, onAcknowledged } = options;
  const attemptsByItemId = new Map<string, Promise<void>>();

  /** The item is removed last, so that a crash at any step only causes a harmless second send. */
  async function completeItem(acknowledgement: Acknowledgement): Promise<void> {
    const { item } = acknowledgement;
    await cache.acknowledge(acknowledgement);
    if (item.entity === 'photo' && !isStopped()) {
      await photoCache.moveUploadedPhoto(item.entityId);
    }
    if (isLostEdit(acknowledgement, queue.getItems())) {
      await queue.addLostEdit(item);
    }
    await queue.update(items => items.filter(({ id }) => id !== item.id));
    onAcknowledged();
  }

  async function handleFailure(item: SyncItem, error: unknown): Promise<void> {
    if (isRefusal(error)) {
      const refuseItem = (each: SyncItem): SyncItem =>
        each.id === item.id ? recordRefusal(each, getErrorCode(error)) : each;
      // Without storage the attempt is not counted, and the item is retried all the same.
      await queue.update(items => items.map(refuseItem)).catch(() => undefined);
    }
    if (!isStopped()) {
      backoff.delay(item.id);
    }
  }

  async function attemptItem(item: SyncItem): Promise<void> {
    try {
      await completeItem(await sendItem(context, item));
    } catch (error) {
      await handleFailure(item, error);
    }
    attemptsByItemId.delete(item.id);
    startAttempts();
  }

  function startAttempts(): void {
    if (isStopped()) {
      return;
    }
    const sendingIds = new Set(attemptsByItemId.keys());
    const delayedIds = backoff.getDelayedIds();
    for (const item of selectItemsToSend(queue.getItems(), { sendingIds, delayedIds })) {
      attemptsByItemId.set(item.id, attemptItem(item));
    }
  }

  return {
    async drainQueue() {
      // Without storage, the refused item is sent again and the next call replaces it.
      await queue.replaceRefusedItems().catch(() => undefined);
      startAttempts();
      while (attemptsByItemId.size > 0) {
        await Promise.all(attemptsByItemId.values());
      }
    },
  };
}
