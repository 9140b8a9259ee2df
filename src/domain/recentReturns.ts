import { millisecondsInHour } from 'date-fns/constants';

import { toTimestamp } from './action';
import type { Job } from './jobs';
import type { ReversibleScan, UndoEntry } from './records';
import type { RecordView } from './recordView';
import { canUndo } from './undo';

/** About one shift. */
export const RECENT_RETURN_AGE_MS = 12 * millisecondsInHour;

function isReturnScan({ stage }: ReversibleScan): boolean {
  return stage === 'return' || stage === 'adhoc_in';
}

function findJob(view: RecordView, { eventId, movementId }: ReversibleScan): Job[] {
  const event = eventId ? view.getEvent(eventId) : undefined;
  if (event) return [{ kind: 'event', event }];
  const movement = movementId ? view.getMovement(movementId) : undefined;
  return movement ? [{ kind: 'movement', movement }] : [];
}

export const getReturnTime = ({ scans }: UndoEntry): string => scans[0]?.at ?? '';

export function listReturnJobs(view: RecordView, { scans }: UndoEntry): Job[] {
  return scans.flatMap((scan) => findJob(view, scan));
}

/** Each item's latest return that is recent and still in effect. `undoEntries` and the result are newest first. */
export function listRecentReturns(
  view: RecordView,
  userId: string,
  undoEntries: readonly UndoEntry[],
  nowMs: number,
): UndoEntry[] {
  const earliestAt = toTimestamp(nowMs - RECENT_RETURN_AGE_MS);
  const listedItemIds = new Set<string>();
  return undoEntries.filter((entry) => {
    const isRecentReturn = getReturnTime(entry) >= earliestAt && entry.scans.every(isReturnScan);
    if (!isRecentReturn || listedItemIds.has(entry.itemId) || !canUndo(view, userId, entry)) return false;
    listedItemIds.add(entry.itemId);
    return true;
  });
}
