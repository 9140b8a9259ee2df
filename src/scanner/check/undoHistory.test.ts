import { createMemoryStore } from '../../../dev/fakes/keyValueStore';
import type { UndoEntry } from '../../domain/records';
import { openDatabase } from '../../store/database';
import { loadStoredValues } from '../../store/storedValues';
import { createUndoWrites, listUndoEntries } from './undoHistory';

const createEntry = (entryNumber: number): UndoEntry => ({
  itemId: String(entryNumber),
  scans: [],
  previousItem: { status: 'in_stock', statusChangedAt: null },
  replacedLine: null,
});

/** Appends one action of each size, and returns the entries' numbers as a restarted app lists them. */
async function listAfterActions(...entryCounts: number[]) {
  const database = openDatabase(createMemoryStore());
  const values = await loadStoredValues(database, []);
  let entryNumber = 0;
  for (const length of entryCounts) {
    const entries = Array.from({ length }, () => createEntry(++entryNumber));
    await values.commitWith(createUndoWrites(values, entries), (texts) => database.write(texts));
  }
  const reloadedValues = await loadStoredValues(database, await database.getKeys());
  return listUndoEntries(reloadedValues).map(({ itemId }) => Number(itemId));
}

const listDescending = (first: number, length: number) => Array.from({ length }, (_, index) => first - index);

it('lists the entries of all actions, newest first', async () => {
  expect(await listAfterActions(1, 24, 1, 60, 2)).toEqual(listDescending(88, 88));
});

it('replaces the oldest page after 3,000 entries', async () => {
  expect(await listAfterActions(2_000, 1_000, 1)).toEqual(listDescending(3_001, 2_976));
});

it('keeps the newest entries of an action that exceeds the history', async () => {
  expect(await listAfterActions(10, 3_990)).toEqual(listDescending(4_000, 3_000));
});
