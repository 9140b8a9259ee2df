import { foldText } from '../shared/utils/foldText';
import { getDisplayCode } from './codes';
import type { Item } from './records';

export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function getSortKey(item: Item, foldedName: string): string {
  return `${foldedName}\n${getDisplayCode(item) ?? item.id}`;
}

/** The order of `sortByItemName`, for a few comparisons. */
export function compareItemNames(left: Item, right: Item): number {
  return compareText(getSortKey(left, foldText(left.name)), getSortKey(right, foldText(right.name)));
}

/** Sorts by name, then code. Compares keys, because `localeCompare` makes a native call per pair on Hermes. */
export function sortByItemName<Row>(rows: readonly Row[], getItem: (row: Row) => Item): Row[] {
  const nameKeys = new Map<string, string>();
  return rows
    .map((row) => {
      const item = getItem(row);
      const nameKey = nameKeys.get(item.name) ?? foldText(item.name);
      nameKeys.set(item.name, nameKey);
      return { row, key: getSortKey(item, nameKey) };
    })
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ row }) => row);
}

/** Merges two lists that are each sorted by `compare`. On a tie, the row of `left` comes first. */
export function mergeSorted<Row>(
  left: readonly Row[],
  right: readonly Row[],
  compare: (left: Row, right: Row) => number,
): Row[] {
  const merged: Row[] = [];
  let rightIndex = 0;
  for (const row of left) {
    for (let next = right[rightIndex]; next && compare(next, row) < 0; next = right[++rightIndex])
      merged.push(next);
    merged.push(row);
  }
  return merged.concat(right.slice(rightIndex));
}
