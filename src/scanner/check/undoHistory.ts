import type { PickLine, UndoEntry } from '../../domain/records';
import { canUndo } from '../../domain/undo';
import type { StoredValue, StoredValues, ValueWrite } from '../../store/storedValues';
import { createValueWrite } from '../../store/storedValues';
import type { Session } from '../../sync/session';

// The history is a ring buffer of about 3,000 entries in pages. An action writes only the pages that it adds to.
const PAGE_COUNT = 120;
const ENTRIES_PER_PAGE = 25;
const NO_ENTRIES: readonly UndoEntry[] = [];

/** Counts every entry that was ever appended. */
const ENTRY_COUNT: StoredValue<number> = { key: 'undo:count', defaultValue: 0 };

const getPageNumber = (entryNumber: number): number => Math.floor(entryNumber / ENTRIES_PER_PAGE);

/** A page lists its oldest entry first. Page numbers that are `PAGE_COUNT` apart share a key. */
function definePage(pageNumber: number): StoredValue<readonly UndoEntry[]> {
  return { key: `undo:${pageNumber % PAGE_COUNT}`, defaultValue: NO_ENTRIES };
}

export function createUndoWrites(values: StoredValues, entries: readonly UndoEntry[]): ValueWrite[] {
  if (entries.length === 0) return [];
  const entryCount = values.get(ENTRY_COUNT);
  const firstPageNumber = getPageNumber(entryCount);
  const keptEntries = values.get(definePage(firstPageNumber)).slice(0, entryCount % ENTRIES_PER_PAGE);
  const writtenEntries = [...keptEntries, ...entries];

  const writes = [createValueWrite(ENTRY_COUNT, entryCount + entries.length)];
  for (let start = 0; start < writtenEntries.length; start += ENTRIES_PER_PAGE) {
    const page = definePage(firstPageNumber + getPageNumber(start));
    writes.push(createValueWrite(page, writtenEntries.slice(start, start + ENTRIES_PER_PAGE)));
  }
  return writes;
}

/** Every stored entry, newest first. Some can no longer be undone. */
export function listUndoEntries(values: StoredValues): UndoEntry[] {
  const usedPageCount = Math.ceil(values.get(ENTRY_COUNT) / ENTRIES_PER_PAGE);
  const firstPageNumber = Math.max(0, usedPageCount - PAGE_COUNT);
  return Array.from({ length: usedPageCount - firstPageNumber }, (_, index) =>
    values.get(definePage(firstPageNumber + index)),
  )
    .flat()
    .reverse();
}

/** The user's own action on this phone that gave `line` its stage, if it can still be undone. */
export function findUndoEntry({ values, view, user }: Session, line: PickLine): UndoEntry | undefined {
  return listUndoEntries(values).find(
    (entry) =>
      entry.itemId === line.itemId &&
      entry.scans.some((scan) => scan.eventId === line.eventId) &&
      canUndo(view, user.id, entry),
  );
}
