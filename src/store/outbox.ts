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
export type OutboxState = 'queued' | 'accepted' | 'pulled';

export interface OutboxEntry extends StoredEntry {
  key: string;
  state: OutboxState;
}

export interface Outbox {
  /** The entries that are not rejected, oldest first. */
  getEntries(...states: OutboxState[]): OutboxEntry[];
  getRejectedEntries(): OutboxEntry[];
  /** Takes constant time. It includes entries that this version of the app cannot read, which stay stored. */
  getPendingCount(): number;
  getPendingPhotoIds(): string[];
  /** Writes `operations` and `otherEntries` in one transaction. */
  append(operations: Operation[], createdAt: string, otherEntries?: Record<string, string>): Promise<void>;
  setState(entries: OutboxEntry[], state: OutboxState): void;
  reject(entry: OutboxEntry, reason: OperationRejection): Promise<void>;
  remove(entries: OutboxEntry[]): Promise<void>;
}

function parseEntry(key: string, text: string): OutboxEntry | null {
  const stored = parseStoredJson<StoredEntry>(text);
  if (stored?.formatVersion !== FORMAT_VERSION) return null;
  return { ...stored, key, state: 'queued' };
}

function serializeEntry({ formatVersion, createdAt, operation, reason }: StoredEntry): string {
  return JSON.stringify({ formatVersion, createdAt, operation, reason });
}

export function getPhotoIds({ operation }: OutboxEntry): string[] {
  return (operation.incidents ?? []).flatMap((incident) => incident.photoIds ?? []);
}

export async function loadOutbox(database: Database, keys: string[]): Promise<Outbox> {
  const outboxKeys = filterKeys(keys, KEY_PREFIX).sort();
  const pendingEntries = new Set<OutboxEntry>();
  const rejectedEntries = new Set<OutboxEntry>();
  const pendingPhotoIds = new Set<string>();

  function addEntry(entry: OutboxEntry): void {
    (entry.reason ? rejectedEntries : pendingEntries).add(entry);
    if (!entry.reason) getPhotoIds(entry).forEach((photoId) => pendingPhotoIds.add(photoId));
  }

  function deleteEntry(entry: OutboxEntry): void {
    (entry.reason ? rejectedEntries : pendingEntries).delete(entry);
    getPhotoIds(entry).forEach((photoId) => pendingPhotoIds.delete(photoId));
  }

  for (const [key, text] of await database.read(outboxKeys)) {
    const entry = parseEntry(key, text);
    if (entry) addEntry(entry);
  }
  const unreadableCount = outboxKeys.length - pendingEntries.size - rejectedEntries.size;
  let lastSequence = Number(outboxKeys[outboxKeys.length - 1]?.slice(KEY_PREFIX.length) ?? 0);

  return {
    getEntries: (...states) => [...pendingEntries].filter((entry) => states.includes(entry.state)),
    getRejectedEntries: () => [...rejectedEntries],
    getPendingCount: () => pendingEntries.size + unreadableCount,
    getPendingPhotoIds: () => [...pendingPhotoIds],
    async append(operations, createdAt, otherEntries) {
      const newEntries = operations.map((operation): OutboxEntry => {
        lastSequence += 1;
        const key = KEY_PREFIX + String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
        return { key, state: 'queued', formatVersion: FORMAT_VERSION, createdAt, operation };
      });
      const texts = Object.fromEntries(newEntries.map((entry) => [entry.key, serializeEntry(entry)]));
      await database.write({ ...otherEntries, ...texts });
      newEntries.forEach(addEntry);
    },
    setState(changedEntries, state) {
      for (const entry of changedEntries) entry.state = state;
    },
    async reject(entry, reason) {
      await database.write({ [entry.key]: serializeEntry({ ...entry, reason }) });
      deleteEntry(entry);
      addEntry({ ...entry, reason });
    },
    async remove(removedEntries) {
      await database.remove(removedEntries.map((entry) => entry.key));
      removedEntries.forEach(deleteEntry);
    },
  };
}
