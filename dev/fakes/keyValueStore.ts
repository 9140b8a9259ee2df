import type { KeyValueStore } from '../../src/shared/services/types';

type StoreMethod = keyof KeyValueStore;

export interface FakeStorage {
  /** The same `name` gives the same entries, so a second session on one `FakeStorage` is a restart. */
  openStore: (name: string) => KeyValueStore;
  /** Rejects `count` calls of `method` in any store, after letting `skipCount` calls pass. */
  failCalls(method: StoreMethod, options?: { count?: number; skipCount?: number }): void;
  clearFailures(): void;
}

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getMany: (keys) => Promise.resolve(Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]))),
    setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      return Promise.resolve();
    },
    removeMany(keys) {
      keys.forEach((key) => values.delete(key));
      return Promise.resolve();
    },
  };
}

/** Adds failure injection to the stores that `createStore` returns. A failed call changes nothing. */
export function createFakeStorage(
  createStore: (name: string) => KeyValueStore = createMemoryStore,
): FakeStorage {
  const stores = new Map<string, KeyValueStore>();
  const failures = new Map<StoreMethod, { count: number; skipCount: number }>();

  function runCall<Result>(method: StoreMethod, call: () => Promise<Result>): Promise<Result> {
    const failure = failures.get(method);
    if (!failure || failure.count === 0) return call();
    if (failure.skipCount > 0) {
      failure.skipCount -= 1;
      return call();
    }
    failure.count -= 1;
    return Promise.reject(new Error(`Injected failure of KeyValueStore.${method}.`));
  }

  return {
    openStore(name) {
      const store = stores.get(name) ?? createStore(name);
      stores.set(name, store);
      return {
        getAllKeys: () => runCall('getAllKeys', () => store.getAllKeys()),
        getMany: (keys) => runCall('getMany', () => store.getMany(keys)),
        setMany: (entries) => runCall('setMany', () => store.setMany(entries)),
        removeMany: (keys) => runCall('removeMany', () => store.removeMany(keys)),
      };
    },
    failCalls(method, { count = 1, skipCount = 0 } = {}) {
      failures.set(method, { count, skipCount });
    },
    clearFailures: () => failures.clear(),
  };
}
