import type { ActionContext, ActionPlan } from './action';
import { toTimestamp } from './action';
import { isLineSetByScan } from './apply/applyReversals';
import { isReturnedOnMovement } from './jobs';
import type { Item, PickLine, ReversibleScan, ScanEventInput, UndoEntry } from './records';
import type { RecordView } from './recordView';

function toReversibleScan(view: RecordView, scan: ScanEventInput): ReversibleScan {
  const { id, itemId, stage, at, eventId, movementId } = scan;
  const line = eventId ? view.getLine(eventId, itemId) : undefined;
  const previousLine = line
    ? { stage: line.stage, updatedAt: line.updatedAt, updatedBy: line.updatedBy }
    : null;
  return { id, stage, at, eventId, movementId, previousLine };
}

/** A `found` scan is left out: the item was there, even if it was checked by mistake. */
export function createUndoEntry(
  view: RecordView,
  item: Item,
  scans: readonly ScanEventInput[],
  replacedLine: PickLine | undefined,
): UndoEntry {
  const foundScan = scans.find((scan) => scan.stage === 'found');
  return {
    itemId: item.id,
    scans: scans.filter((scan) => scan !== foundScan).map((scan) => toReversibleScan(view, scan)),
    previousItem: foundScan
      ? { status: 'in_stock', statusChangedAt: foundScan.at }
      : { status: item.status, statusChangedAt: item.statusChangedAt },
    replacedLine: replacedLine?.stage === 'pending' ? replacedLine : null,
  };
}

function isScanInEffect(view: RecordView, userId: string, itemId: string, scan: ReversibleScan): boolean {
  if (scan.eventId) {
    const line = view.getLine(scan.eventId, itemId);
    return line !== undefined && isLineSetByScan(line, scan, userId);
  }
  const movement = scan.movementId ? view.getMovement(scan.movementId) : undefined;
  return movement !== undefined && isReturnedOnMovement(movement, itemId);
}

/** True while the entry is the last action on each line and movement that it changed. */
export function canUndo(view: RecordView, userId: string, entry: UndoEntry): boolean {
  const item = view.getItem(entry.itemId);
  return item !== undefined && entry.scans.every((scan) => isScanInEffect(view, userId, item.id, scan));
}

/** Reverses the entries that can still be undone, and returns those. */
export function planUndo(context: ActionContext, entries: readonly UndoEntry[]): ActionPlan<UndoEntry[]> {
  const undoableEntries = entries.filter((entry) => canUndo(context.view, context.user.id, entry));
  const at = toTimestamp(context.nowMs);
  const scanReversals = undoableEntries.map((undo) => ({
    id: context.createId(),
    scanEventIds: undo.scans.map((scan) => scan.id),
    at,
    undo,
  }));
  return { records: scanReversals.length > 0 ? { scanReversals } : null, result: undoableEntries };
}
