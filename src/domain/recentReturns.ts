import { millisecondsInHour } from 'date-fns/constants';

import { toTimestamp } from './action';
import { compareText } from './itemOrder';
import type { Job } from './jobs';
import type { Item, ReversibleScan, UndoEntry } from './records';
import type { RecordView } from './recordView';
import { canUndo } from './undo';

/** About one shift. */
export const RECENT_RETURN_AGE_MS = 12 * millisecondsInHour;

export interface RecentReturn {
  item: Item;
  jobs: Job[];
  at: string;
  undoEntry: UndoEntry;
}

function isReturnScan({ stage }: ReversibleScan): boolean {
  return stage === 'return' || stage === 'adhoc_in';
}

function findJob(view: RecordView, { eventId, movementId }: ReversibleScan): Job[] {
  const event = eventId ? view.getEvent(eventId) : undefined;
  if (event) return [{ kind: 'event', event }];
  const movement = movementId ? view.getMovement(movementId) : undefined;
  return movement ? [{ kind: 'movement', movement }] : [];
}

/** The latest return of each item in `undoEntries` that is recent and still in effect, newest first. */
export function listRecentReturns(
  view: RecordView,
  userId: string,
  undoEntries: readonly UndoEntry[],
  nowMs: number,
): RecentReturn[] {
  const earliestAt = toTimestamp(nowMs - RECENT_RETURN_AGE_MS);
  const returnsByItem = new Map<Item, RecentReturn>();
  for (const undoEntry of undoEntries) {
    const { itemId, scans } = undoEntry;
    const at = scans[0]?.at ?? '';
    const item = at >= earliestAt && scans.every(isReturnScan) ? view.getItem(itemId) : undefined;
    if (!item || at < (returnsByItem.get(item)?.at ?? '') || !canUndo(view, userId, undoEntry)) continue;
    returnsByItem.set(item, { item, jobs: scans.flatMap((scan) => findJob(view, scan)), at, undoEntry });
  }
  return Array.from(returnsByItem.values()).sort((left, right) => compareText(right.at, left.at));
}
