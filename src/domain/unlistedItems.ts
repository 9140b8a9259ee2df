import type { CheckTarget, EventTarget } from './evaluateScan';
import type { Job } from './jobs';
import { findOpenJobs } from './jobs';
import type { Item, User } from './records';
import type { RecordView } from './recordView';

export interface Swap {
  item: Item;
  replacedItem: Item;
}

/** What the user can do with an item that is not on the event's list. */
export interface UnlistedOptions {
  canAdd: boolean;
  swap: Swap | null;
  /** On Return: the jobs that the item can be returned to instead. */
  openJobs: Job[];
}

/** An added line starts as pending, which Return would refuse. */
function acceptsNewLines(view: RecordView, target: CheckTarget): target is EventTarget {
  return target.kind === 'event' && target.stage !== 'return' && view.getEvent(target.eventId) !== undefined;
}

function getModelKey(item: Item): string {
  return `${item.category}\n${item.name}`;
}

export function canAddLine(view: RecordView, user: User, target: CheckTarget): boolean {
  return user.role === 'lead' && acceptsNewLines(view, target);
}

function canSwapLines(view: RecordView, user: User, target: CheckTarget): target is EventTarget {
  return user.role !== 'crew' && acceptsNewLines(view, target);
}

/** The replaced line need not be pending any more: if it was picked meanwhile, both lines stay. */
export function canSwap(view: RecordView, user: User, target: CheckTarget, swap: Swap): boolean {
  return (
    canSwapLines(view, user, target) &&
    view.getLine(target.eventId, swap.replacedItem.id) !== undefined &&
    getModelKey(swap.item) === getModelKey(swap.replacedItem)
  );
}

/** Pairs each unlisted item with a different pending line of the same name and category. */
export function findSwaps(
  view: RecordView,
  user: User,
  target: CheckTarget,
  unlistedItems: readonly Item[],
  presentItemIds: ReadonlySet<string> = new Set(),
): Swap[] {
  if (unlistedItems.length === 0 || !canSwapLines(view, user, target)) return [];

  const candidatesByModel = new Map(unlistedItems.map((item): [string, Item[]] => [getModelKey(item), []]));
  for (const line of view.getEventLines(target.eventId)) {
    const item = line.stage === 'pending' ? view.getItem(line.itemId) : undefined;
    if (!item || presentItemIds.has(item.id)) continue;
    const candidates = candidatesByModel.get(getModelKey(item));
    // A unit that is not on the shelf is the one to replace first.
    if (item.status === 'in_stock') candidates?.push(item);
    else candidates?.unshift(item);
  }
  return unlistedItems.flatMap((item) => {
    const replacedItem = candidatesByModel.get(getModelKey(item))?.shift();
    return replacedItem ? [{ item, replacedItem }] : [];
  });
}

export function getUnlistedOptions(
  view: RecordView,
  user: User,
  target: CheckTarget,
  item: Item,
): UnlistedOptions {
  const isReturn = target.kind === 'event' && target.stage === 'return';
  return {
    canAdd: canAddLine(view, user, target),
    swap: findSwaps(view, user, target, [item])[0] ?? null,
    openJobs: isReturn ? findOpenJobs(view, item.id) : [],
  };
}
