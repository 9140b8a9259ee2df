import type { DispatchEntry } from './dispatches';
import { compareText, sortByItemName } from './itemOrder';
import { isReturnedOnMovement } from './jobs';
import type { Item, Movement } from './records';
import type { RecordView } from './recordView';

export interface MovementItems {
  outItems: Item[];
  returnedItems: Item[];
}

/** Open dispatches by due date, so the overdue ones lead; closed ones with the latest first. */
export function listMovements(view: RecordView, status: Movement['status']): Movement[] {
  return view
    .getMovements()
    .filter((movement) => movement.status === status)
    .sort((left, right) =>
      status === 'open'
        ? compareText(left.expectedReturn + left.createdAt, right.expectedReturn + right.createdAt)
        : compareText(right.closedAt ?? '', left.closedAt ?? ''),
    );
}

/** Each item once: two ids can name the same item after a merge. */
function resolveItems(view: RecordView, itemIds: readonly string[]): Item[] {
  const items = new Set(itemIds.map((itemId) => view.getItem(itemId)));
  return Array.from(items).filter((item) => item !== undefined);
}

/** Ids whose items a later page of a pull has yet to bring come last. */
export function sortItemIdsByName(view: RecordView, itemIds: readonly string[]): string[] {
  const sortedIds = sortByItemName(resolveItems(view, itemIds), (item) => item).map(({ id }) => id);
  return [...sortedIds, ...itemIds.filter((itemId) => !view.getItem(itemId))];
}

/** `itemIds` are those of `movement`, in the order of the result. */
export function groupMovementItems(
  view: RecordView,
  movement: Movement,
  itemIds: readonly string[],
): MovementItems {
  const groups: MovementItems = { outItems: [], returnedItems: [] };
  for (const item of resolveItems(view, itemIds)) {
    (isReturnedOnMovement(movement, item.id) ? groups.returnedItems : groups.outItems).push(item);
  }
  return groups;
}

export function listDraftItems(view: RecordView, entries: readonly DispatchEntry[]): Item[] {
  return resolveItems(
    view,
    entries.map(({ itemId }) => itemId),
  );
}
