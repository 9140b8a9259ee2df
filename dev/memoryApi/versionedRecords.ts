import { RECORD_TYPES, type RecordChanges, type RecordSet, type RecordType } from '../../src/domain/records';
import type { RecordView } from '../../src/domain/recordView';
import { getPulledChanges } from '../../src/store/pulledChanges';
import { RecordIndex } from '../../src/store/recordIndex';

interface Row {
  type: RecordType;
  record: RecordSet[RecordType][number];
  version: number;
}

export interface VersionedRecords {
  view: RecordView;
  getVersion: () => number;
  /** Stores `records`, tombstones included, under one new version. */
  put: (records: Partial<RecordSet>) => void;
  applyChanges(changes: RecordChanges): void;
  clear(): void;
  /** A page holds about `pageSize` rows and ends on a version boundary. */
  getPage(userId: string, since: number, pageSize: number): RecordSet & { cursor: number; hasMore: boolean };
}

function toRecordSet(rows: Omit<Row, 'version'>[]): RecordSet {
  const entries = RECORD_TYPES.map((type) => [
    type,
    rows.flatMap((row) => (row.type === type ? [row.record] : [])),
  ]);
  // Each row's record has the type that the row names.
  return Object.fromEntries(entries) as RecordSet;
}

export function createVersionedRecords(onVersion: () => void): VersionedRecords {
  const index = new RecordIndex();
  /** In version order. */
  const rows = new Map<string, Row>();
  let version = 0;

  function put(records: Partial<RecordSet>): void {
    version += 1;
    const newRows = RECORD_TYPES.flatMap((type) =>
      (records[type] ?? []).map((record) => ({ type, record, version })),
    );
    for (const row of newRows) {
      const key = `${row.type}:${row.record.id}`;
      rows.delete(key);
      rows.set(key, row);
    }
    index.applyChanges(getPulledChanges(index, toRecordSet(newRows)));
    onVersion();
  }

  function isVisible({ record }: Row, userId: string): boolean {
    if ('isEnteredLater' in record) return record.userId === userId;
    const belongsToEvent = 'stage' in record || 'markedBy' in record;
    return !belongsToEvent || index.getEvent(record.eventId) !== undefined;
  }

  return {
    view: index,
    getVersion: () => version,
    put,
    applyChanges({ saved, removedIds }) {
      const removedLines = index.invertChanges({ saved: {}, removedIds }).saved.lines ?? [];
      put({
        ...saved,
        lines: [...(saved.lines ?? []), ...removedLines.map((line) => ({ ...line, deleted: true }))],
      });
    },
    clear() {
      for (const { type, record } of rows.values()) {
        index.applyChanges({ saved: {}, removedIds: { [type]: [record.id] } });
      }
      rows.clear();
    },
    getPage(userId, since, pageSize) {
      const newRows = [...rows.values()].filter((row) => row.version > since && isVisible(row, userId));
      const cursor = newRows[pageSize - 1]?.version ?? version;
      return {
        ...toRecordSet(newRows.filter((row) => row.version <= cursor)),
        cursor,
        hasMore: cursor < version,
      };
    },
  };
}
