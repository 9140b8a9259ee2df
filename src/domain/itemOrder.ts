import { createTextFolder, foldText } from '../shared/utils/foldText';
import { getDisplayCode } from './codes';
import type { Item } from './records';

export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

const getSortCode = (item: Item): string => getDisplayCode(item) ?? item.id;

/** The order of `sortByItemName`, for a few comparisons. */
export function compareItemNames(left: Item, right: Item): number {
  return (
    compareText(foldText(left.name), foldText(right.name)) ||
    compareText(getSortCode(left), getSortCode(right))
  );
}

/**
 * Sorts by name, then code. Many units share a name, so it sorts the names and then each name's units. It avoids
 * `localeCompare`, which makes a native call per pair on Hermes.
 */
export function sortByItemName<Row>(rows: readonly Row[], getItem: (row: Row) => Item): Row[] {
  const foldName = createTextFolder();
  const unitsByName = new Map<string, { row: Row; code: string }[]>();
  for (const row of rows) {
    const item = getItem(row);
    const name = foldName(item.name);
    const unit = { row, code: getSortCode(item) };
    const units = unitsByName.get(name);
    if (units) units.push(unit);
    else unitsByName.set(name, [unit]);
  }
  return Array.from(unitsByName.keys())
    .sort()
    .flatMap((name) => unitsByName.get(name)?.sort((left, right) => compareText(left.code, right.code)) ?? [])
    .map(({ row }) => row);
}
