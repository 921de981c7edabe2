import { selectDisplayedData } from '@store/selectors';
import { syncStateChanged } from '@store/syncSlice';
import { createId } from '@utils/ids';

import type { SyncContext } from './context';
import { findDependencies } from './rules/dependencies';
import { replaceRefusedItems } from './rules/replacement';
import { getSubject } from './rules/subject';
import { toTimestamp } from './rules/timestamps';
import type { ServerData, SyncItem, Write } from './types';
import { LOST_EDIT_PREFIX, QUEUE_PREFIX } from './userStorage';

/** Every change is stored before it is shown, and rejects when storage fails. */
export interface Queue {
  load(): Promise<void>;
  getItems(): SyncItem[];
  /** Appends, all or none, the writes that `createWrites` derives from the displayed data. */
  enqueue(createWrites: (displayed: ServerData) => Write[]): Promise<void>;
  update(change: (items: SyncItem[]) => SyncItem[]): Promise<void>;
  /** Lets the items that were enqueued since the last `update` replace refused ones. */
  replaceRefusedItems(): Promise<void>;
  addLostEdit(item: SyncItem): Promise<void>;
  dismissLostEdit(itemId: string): Promise<void>;
}

type ListName = 'items' | 'lostEdits';

const PREFIXES = { items: QUEUE_PREFIX, lostEdits: LOST_EDIT_PREFIX };

export function createQueue({ store, storage, device }: SyncContext): Queue {
  async function loadList(name: ListName): Promise<void> {
    const items = Object.values(await storage.readAll<SyncItem>(PREFIXES[name]));
    store.dispatch(syncStateChanged({ [name]: items.sort((a, b) => a.sequence - b.sequence) }));
  }

  function updateList(name: ListName, change: (items: SyncItem[]) => SyncItem[]): Promise<void> {
    return storage.runExclusive(async () => {
      const previousItems = store.getState().sync[name];
      const items = change(previousItems);
      const ids = new Set(items.map(item => item.id));
      const storedItems = new Set(previousItems);
      const changedItems = items.filter(item => !storedItems.has(item));
      await storage.write(
        PREFIXES[name],
        Object.fromEntries(changedItems.map(item => [item.id, item])),
        previousItems.map(item => item.id).filter(id => !ids.has(id)),
      );
      store.dispatch(syncStateChanged({ [name]: items }));
    });
  }

  function appendWrites(items: SyncItem[], writes: Write[], displayed: ServerData): SyncItem[] {
    const queue = [...items];
    for (const write of writes) {
      queue.push({
        ...write,
        id: createId(),
        sequence: (queue[queue.length - 1]?.sequence ?? 0) + 1,
        subject: getSubject(write, displayed),
        dependsOn: findDependencies(write, queue, store.getState().serverData),
        attempts: 0,
        lastError: null,
        createdAt: toTimestamp(device.clock.now()),
      });
    }
    return queue;
  }

  return {
    async load() {
      await loadList('items');
      await loadList('lostEdits');
    },
    getItems: () => store.getState().sync.items,
    enqueue: createWrites =>
      updateList('items', items => {
        const displayed = selectDisplayedData(store.getState());
        return appendWrites(items, createWrites(displayed), displayed);
      }),
    update: change => updateList('items', items => replaceRefusedItems(change(items))),
    replaceRefusedItems: () => updateList('items', replaceRefusedItems),
    addLostEdit: item =>
      updateList('lostEdits', edits => [...edits.filter(edit => edit.id !== item.id), item]),
    dismissLostEdit: itemId =>
      updateList('lostEdits', edits => edits.filter(edit => edit.id !== itemId)),
  };
}
