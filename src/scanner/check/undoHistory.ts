import type { PickLine, UndoEntry } from '../../domain/records';
import { canUndo } from '../../domain/undo';
import type { StoredValue, StoredValues, ValueWrite } from '../../store/storedValues';
import { createValueWrite } from '../../store/storedValues';
import type { Session } from '../../sync/session';

// Entries are hashed by item into buckets of bounded size. A scan rewrites one bucket of at most about 12 KB,
// and the history keeps roughly the last 3,000 entries.
const BUCKET_COUNT = 128;
const MAX_ENTRIES_PER_BUCKET = 24;
const NO_ENTRIES: readonly UndoEntry[] = [];

function getBucketIndex(itemId: string): number {
  let hash = 0;
  for (let index = 0; index < itemId.length; index++)
    hash = (hash * 31 + itemId.charCodeAt(index)) % BUCKET_COUNT;
  return hash;
}

/** A bucket lists its newest entry first. */
function defineBucket(bucketIndex: number): StoredValue<readonly UndoEntry[]> {
  return { key: `undo:${bucketIndex}`, defaultValue: NO_ENTRIES };
}

export function createUndoWrites(values: StoredValues, entries: readonly UndoEntry[]): ValueWrite[] {
  const buckets = new Map<number, readonly UndoEntry[]>();
  for (const entry of entries) {
    const bucketIndex = getBucketIndex(entry.itemId);
    const bucket = buckets.get(bucketIndex) ?? values.get(defineBucket(bucketIndex));
    buckets.set(bucketIndex, [entry, ...bucket].slice(0, MAX_ENTRIES_PER_BUCKET));
  }
  return Array.from(buckets, ([bucketIndex, bucket]) => createValueWrite(defineBucket(bucketIndex), bucket));
}

/** The user's own action on this phone that gave `line` its stage, if it can still be undone. */
export function findUndoEntry({ values, view, user }: Session, line: PickLine): UndoEntry | undefined {
  return values
    .get(defineBucket(getBucketIndex(line.itemId)))
    .find(
      (entry) =>
        entry.itemId === line.itemId &&
        entry.scans.some((scan) => scan.eventId === line.eventId) &&
        canUndo(view, user.id, entry),
    );
}

/** Every stored entry, in no defined order. Some can no longer be undone. */
export function listUndoEntries(values: StoredValues): UndoEntry[] {
  return Array.from({ length: BUCKET_COUNT }, (_, index) => values.get(defineBucket(index))).flat();
}
