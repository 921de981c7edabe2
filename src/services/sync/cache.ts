import { createNextState } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

import { serverDataChanged } from '@store/serverDataSlice';

import type { SyncContext } from './context';
import { applyAcknowledgement } from './rules/acknowledgement';
import { keepJobsWithUnsentWork, pruneServerData } from './rules/retention';
import { EMPTY_SERVER_DATA } from './rules/serverData';
import type { Acknowledgement, ServerData } from './types';
import { CACHE_PREFIX } from './userStorage';
import type { UserStorage } from './userStorage';

export interface Refresh<Response> {
  /** Resolves to null when the server's data has not changed. */
  fetch(): Promise<Response | null>;
  apply(draft: ServerData, response: Response): void;
  /** `isExact` is false when local changes were merged into the response. */
  onStored?(
    result: { before: ServerData; after: ServerData; isExact: boolean },
    response: Response,
  ): void;
}

/**
 * The last known server data, in Redux and in storage. The server can supply it again, so a full
 * disk fails no call: the data is shown, and the next change stores it.
 */
export interface Cache {
  /** Loads the stored data, without what is dated before `firstDate`. Load the queue first. */
  load(firstDate: string | null): Promise<void>;
  refresh<Response>(refresh: Refresh<Response>): Promise<void>;
  update(change: (data: ServerData) => ServerData): Promise<void>;
  acknowledge(acknowledgement: Acknowledgement): Promise<void>;
}

const TABLE_NAMES = Object.keys(EMPTY_SERVER_DATA) as (keyof ServerData)[];

function listRecords(data: ServerData, tableNames: (keyof ServerData)[]): Map<string, unknown> {
  return new Map(
    tableNames.flatMap(name =>
      Object.entries(data[name])
        .filter(([, record]) => record !== undefined)
        .map(([id, record]) => [`${name}/${id}`, record] as const),
    ),
  );
}

async function readServerData(storage: UserStorage): Promise<ServerData> {
  const records = Object.entries(await storage.readAll(CACHE_PREFIX));
  const tables = TABLE_NAMES.map(name => {
    const prefix = `${name}/`;
    const entries = records
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, record]) => [key.slice(prefix.length), record]);
    return [name, Object.fromEntries(entries)];
  });
  return Object.fromEntries(tables);
}

export function createCache({ store, storage, getUser }: SyncContext): Cache {
  let storedData = EMPTY_SERVER_DATA;
  /** For each GET in flight, the writes that were acknowledged after it started. */
  const openRefreshes = new Set<Acknowledgement[]>();

  /** Shows `data`, then stores the records that differ from the stored ones. */
  async function commitData(data: ServerData): Promise<void> {
    store.dispatch(serverDataChanged(data));
    const changedTables = TABLE_NAMES.filter(name => data[name] !== storedData[name]);
    const previous = listRecords(storedData, changedTables);
    const next = listRecords(data, changedTables);
    try {
      await storage.write(
        CACHE_PREFIX,
        Object.fromEntries([...next].filter(([key, record]) => previous.get(key) !== record)),
        [...previous.keys()].filter(key => !next.has(key)),
      );
      storedData = data;
    } catch {
      // `storedData` is unchanged, so the next commit writes these records too.
    }
  }

  return {
    async load(firstDate) {
      // Unlike the queue, an unreadable cache can be fetched again, so it does not stop the launch.
      storedData = await readServerData(storage).catch(() => EMPTY_SERVER_DATA);
      const { items } = store.getState().sync;
      await commitData(
        firstDate === null ? storedData : pruneServerData(storedData, items, firstDate),
      );
    },

    update: change => storage.runExclusive(() => commitData(change(store.getState().serverData))),

    async refresh({ fetch, apply, onStored }) {
      const laterWrites: Acknowledgement[] = [];
      openRefreshes.add(laterWrites);
      try {
        const response = await fetch();
        if (response === null) {
          return;
        }
        await storage.runExclusive(async () => {
          const { serverData: before, sync } = store.getState();
          const received = createNextState(before, draft => {
            apply(draft, response);
          });
          const merged = createNextState(received, draft => {
            keepJobsWithUnsentWork(draft, before, sync.items);
            // The response may predate these writes, and must not undo them.
            laterWrites.forEach(write => applyAcknowledgement(draft, write, getUser()));
          });
          const after = replaceEqualDeep(before, merged);
          await commitData(after);
          onStored?.({ before, after, isExact: merged === received }, response);
        });
      } finally {
        openRefreshes.delete(laterWrites);
      }
    },

    acknowledge: acknowledgement =>
      storage.runExclusive(() => {
        openRefreshes.forEach(laterWrites => laterWrites.push(acknowledgement));
        return commitData(
          createNextState(store.getState().serverData, draft =>
            applyAcknowledgement(draft, acknowledgement, getUser()),
          ),
        );
      }),
  };
}
