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
  return Array.from(new Set(itemIds.flatMap((itemId) => view.getItem(itemId) ?? [])));
}

export function groupMovementItems(view: RecordView, movement: Movement): MovementItems {
  const items = sortByItemName(resolveItems(view, movement.itemIds), (item) => item);
  return {
    outItems: items.filter((item) => !isReturnedOnMovement(movement, item.id)),
    returnedItems: items.filter((item) => isReturnedOnMovement(movement, item.id)),
  };
}

export function listDraftItems(view: RecordView, entries: readonly DispatchEntry[]): Item[] {
  return resolveItems(
    view,
    entries.map(({ itemId }) => itemId),
  );
}
