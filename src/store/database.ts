import type { KeyValueStore, SyncServices } from '../shared/services/types';
import { processInBatches } from './batches';
import { createTaskQueue } from '../shared/utils/taskQueue';

const MAX_KEYS_PER_CALL = 500;

/** A `KeyValueStore` whose writes happen in the order of the calls. */
export interface Database {
  getKeys(): Promise<string[]>;
  /** Resolves to the entries that exist, in the order of `keys`. */
  read(keys: readonly string[]): Promise<[key: string, text: string][]>;
  /** One transaction. */
  write(entries: Record<string, string>): Promise<void>;
  /** Removes `keys` in order; one transaction for up to 500 keys. */
  remove(keys: readonly string[]): Promise<void>;
  /** Waits for the queued writes and refuses later ones, so that another session can open the database. */
  close(): Promise<void>;
}

export function openDatabase(store: KeyValueStore): Database {
  const enqueue = createTaskQueue();
  let isClosed = false;

  const enqueueWrite = (write: () => Promise<void>): Promise<void> =>
    enqueue(() => (isClosed ? Promise.reject(new Error('The database is closed.')) : write()));

  return {
    getKeys: () => store.getAllKeys(),
    async read(keys) {
      const entries: [string, string][] = [];
      await processInBatches(keys, MAX_KEYS_PER_CALL, async (batch) => {
        const texts = await store.getMany(batch);
        for (const key of batch) {
          const text = texts[key];
          if (typeof text === 'string') entries.push([key, text]);
        }
      });
      return entries;
    },
    write: (entries) => enqueueWrite(() => store.setMany(entries)),
    remove: (keys) =>
      processInBatches(keys, MAX_KEYS_PER_CALL, (batch) => enqueueWrite(() => store.removeMany(batch))),
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}

export function openUserDatabase(services: Pick<SyncServices, 'openStore'>, userId: string): Database {
  return openDatabase(services.openStore(`user-${userId}`));
}

export function filterKeys(keys: Iterable<string>, prefix: string): string[] {
  return [...keys].filter((key) => key.startsWith(prefix));
}

/** Returns undefined when `text` is not JSON. `Value` is trusted, because only this app writes the database. */
export function parseStoredJson<Value>(text: string): Value | undefined {
  try {
    return JSON.parse(text) as Value;
  } catch {
    return undefined;
  }
}
