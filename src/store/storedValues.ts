import EventEmitter from 'eventemitter3';

import type { Unsubscribe } from '../shared/services/types';
import { filterKeys, parseStoredJson, type Database } from './database';

const KEY_PREFIX = 'value:';

/** Names a JSON value of under 500 KB that belongs to one user and stays on the phone, such as a draft. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
}

export interface ValueWrite {
  key: string;
  value: unknown;
}

export interface StoredValues {
  get<Value>(definition: StoredValue<Value>): Value;
  /** `get` returns `value` at once, also when the write then fails. */
  set<Value>(definition: StoredValue<Value>, value: Value): Promise<void>;
  remove(definition: StoredValue<unknown>): Promise<void>;
  getKeys(prefix: string): string[];
  subscribe: (listener: () => void) => Unsubscribe;
  /** Passes the entries for `writes` to `commit`, and shows the values once it has succeeded. */
  commitWith(writes: ValueWrite[], commit: (entries: Record<string, string>) => Promise<void>): Promise<void>;
}

export function createValueWrite<Value>(definition: StoredValue<Value>, value: Value): ValueWrite {
  return { key: definition.key, value };
}

function toEntries(writes: ValueWrite[]): Record<string, string> {
  return Object.fromEntries(writes.map(({ key, value }) => [KEY_PREFIX + key, JSON.stringify(value)]));
}

export async function loadStoredValues(database: Database, keys: string[]): Promise<StoredValues> {
  const entries = await database.read(filterKeys(keys, KEY_PREFIX));
  const values = new Map(entries.map(([key, text]) => [key.slice(KEY_PREFIX.length), parseStoredJson(text)]));
  const emitter = new EventEmitter<'change'>();

  function showWrites(writes: ValueWrite[]): void {
    for (const { key, value } of writes) values.set(key, value);
    if (writes.length > 0) emitter.emit('change');
  }

  return {
    get<Value>({ key, defaultValue }: StoredValue<Value>): Value {
      // Only `set` and `createValueWrite` write a key, and both take the definition's type.
      const value = values.get(key) as Value | undefined;
      return value === undefined ? defaultValue : value;
    },
    set(definition, value) {
      const writes = [createValueWrite(definition, value)];
      showWrites(writes);
      return database.write(toEntries(writes));
    },
    remove({ key }) {
      values.delete(key);
      emitter.emit('change');
      return database.remove([KEY_PREFIX + key]);
    },
    getKeys: (prefix) => filterKeys(values.keys(), prefix),
    subscribe(listener) {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
    async commitWith(writes, commit) {
      await commit(toEntries(writes));
      showWrites(writes);
    },
  };
}
