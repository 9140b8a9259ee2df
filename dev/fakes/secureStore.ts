import type { KeyValueStore, SecureStore } from '../../src/shared/services/types';
import { createMemoryStore } from './keyValueStore';

/** The keys that expo-secure-store accepts. */
const KEY_PATTERN = /^[\w.-]+$/;

function checkKey(key: string): string {
  if (!KEY_PATTERN.test(key)) throw new Error(`SecureStore key "${key}" does not match ${KEY_PATTERN}.`);
  return key;
}

export function createFakeSecureStore(store: KeyValueStore = createMemoryStore()): SecureStore {
  return {
    getItem: async (key) => (await store.getMany([checkKey(key)]))[key] ?? null,
    setItem: async (key, value) => store.setMany({ [checkKey(key)]: value }),
    removeItem: async (key) => store.removeMany([checkKey(key)]),
  };
}
