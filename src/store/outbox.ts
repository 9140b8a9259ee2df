import type { Operation } from '../domain/records';
import type { RejectionReason } from '../shared/api/types';
import { filterKeys, parseStoredJson, type Database } from './database';

const KEY_PREFIX = 'outbox:';
const SEQUENCE_DIGIT_COUNT = 12;
/** When the stored shape changes, increment this and convert older entries in `parseEntry`. */
const FORMAT_VERSION = 1;

export type OperationRejection = RejectionReason | 'too_large';
export type PhotoRejection = 'photo_missing' | 'photo_refused';

export type AttentionEntry =
  | { kind: 'operation'; id: string; createdAt: string; operation: Operation; reason: OperationRejection }
  | { kind: 'photo'; id: string; createdAt: string; incidentId: string; reason: PhotoRejection };

interface StoredEntry {
  formatVersion: number;
  createdAt: string;
  operation: Operation;
  reason?: OperationRejection;
}

/**
 * `accepted`: the server has it. `pulled`: the confirmed records include it. Neither is stored, because
 * the server answers a repeated push from the first outcome.
 */
export type OutboxState = 'queued' | 'accepted' | 'pulled' | 'rejected';

export interface OutboxEntry extends StoredEntry {
  key: string;
  state: OutboxState;
}

export interface Outbox {
  /** Oldest first. */
  getEntries(...states: OutboxState[]): OutboxEntry[];
  /** Entries that this version of the app cannot read. They stay in the database. */
  readonly unreadableCount: number;
  /** Writes `operations` and `otherEntries` in one transaction. */
  append(operations: Operation[], createdAt: string, otherEntries?: Record<string, string>): Promise<void>;
  setState(entries: OutboxEntry[], state: Exclude<OutboxState, 'rejected'>): void;
  reject(entry: OutboxEntry, reason: OperationRejection): Promise<void>;
  remove(entries: OutboxEntry[]): Promise<void>;
}

function parseEntry(key: string, text: string): OutboxEntry | null {
  const stored = parseStoredJson<StoredEntry>(text);
  if (stored?.formatVersion !== FORMAT_VERSION) return null;
  return { ...stored, key, state: stored.reason ? 'rejected' : 'queued' };
}

function serializeEntry({ formatVersion, createdAt, operation, reason }: StoredEntry): string {
  return JSON.stringify({ formatVersion, createdAt, operation, reason });
}

export async function loadOutbox(database: Database, keys: string[]): Promise<Outbox> {
  const outboxKeys = filterKeys(keys, KEY_PREFIX).sort();
  const entries = new Set<OutboxEntry>();
  for (const [key, text] of await database.read(outboxKeys)) {
    const entry = parseEntry(key, text);
    if (entry) entries.add(entry);
  }
  let lastSequence = Number(outboxKeys[outboxKeys.length - 1]?.slice(KEY_PREFIX.length) ?? 0);

  return {
    getEntries: (...states) => [...entries].filter((entry) => states.includes(entry.state)),
    unreadableCount: outboxKeys.length - entries.size,
    async append(operations, createdAt, otherEntries) {
      const newEntries = operations.map((operation): OutboxEntry => {
        lastSequence += 1;
        const key = KEY_PREFIX + String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
        return { key, state: 'queued', formatVersion: FORMAT_VERSION, createdAt, operation };
      });
      const texts = Object.fromEntries(newEntries.map((entry) => [entry.key, serializeEntry(entry)]));
      await database.write({ ...otherEntries, ...texts });
      for (const entry of newEntries) entries.add(entry);
    },
    setState(changedEntries, state) {
      for (const entry of changedEntries) entry.state = state;
    },
    async reject(entry, reason) {
      await database.write({ [entry.key]: serializeEntry({ ...entry, reason }) });
      entry.reason = reason;
      entry.state = 'rejected';
    },
    async remove(removedEntries) {
      await database.remove(removedEntries.map((entry) => entry.key));
      for (const entry of removedEntries) entries.delete(entry);
    },
  };
}
