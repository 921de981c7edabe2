import { createMemoryDisk, type Disk, type DiskValue } from '../../fakes/disk';

const STORE_NAME = 'entries';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function waitForCommit(transaction: IDBTransaction): Promise<void> {
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Loads the database `name` into memory and writes each change through to it. */
export async function openIndexedDbDisk(name: string): Promise<Disk> {
  const openRequest = indexedDB.open(name);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
  const database = await waitForResult(openRequest);

  const rows: { key: string; value: DiskValue }[] = await waitForResult(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );
  const memoryDisk = createMemoryDisk(new Map(rows.map(({ key, value }) => [key, value])));

  return {
    entries: memoryDisk.entries,
    async write(changes) {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      const store = transaction.objectStore(STORE_NAME);
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) {
          store.delete(key);
        } else {
          store.put({ key, value });
        }
      }
      await waitForCommit(transaction);
      await memoryDisk.write(changes);
    },
  };
}
