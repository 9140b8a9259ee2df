import { isBlockedStatus } from '../itemStatus';
import type { PickLine, ReversibleScan, ScanReversal, UndoEntry } from '../records';
import { isCheckStage, LINE_STAGES } from '../stages';
import { updateReturnedIds } from './applyMovements';
import type { ChangeBuffer } from './changeBuffer';
import { setStatus } from './statusChanges';

/** Whether `scan` still determines the line. The server may have moved the scan's time back, never forward. */
export function isLineSetByScan(line: PickLine, scan: ReversibleScan, userId: string): boolean {
  return (
    isCheckStage(scan.stage) &&
    line.stage === LINE_STAGES[scan.stage] &&
    line.updatedBy === userId &&
    line.updatedAt <= scan.at
  );
}

function restoreLines(buffer: ChangeBuffer, entry: UndoEntry, itemId: string, userId: string): void {
  for (const scan of entry.scans) {
    const line = scan.eventId ? buffer.getLine(scan.eventId, itemId) : undefined;
    if (!line || !isLineSetByScan(line, scan, userId)) continue;

    buffer.lines.set(line.id, scan.previousLine && { ...line, ...scan.previousLine });
    const { replacedLine } = entry;
    if (replacedLine?.eventId === line.eventId && !buffer.getLine(line.eventId, replacedLine.itemId)) {
      buffer.lines.set(replacedLine.id, replacedLine);
    }
  }
}

function applyUndoEntry(buffer: ChangeBuffer, entry: UndoEntry, userId: string): void {
  const item = buffer.getItem(entry.itemId);
  if (!item) return;
  restoreLines(buffer, entry, item.id, userId);

  const changedAt = item.statusChangedAt;
  const isStatusSetByScans =
    changedAt !== null && entry.scans.some((scan) => scan.stage !== 'pick' && changedAt <= scan.at);
  if (isStatusSetByScans) {
    const { status, statusChangedAt } = entry.previousItem;
    setStatus(buffer, item, isBlockedStatus(status) ? item.status : status, statusChangedAt);
  }
}

export function applyReversals(
  buffer: ChangeBuffer,
  reversals: readonly ScanReversal[],
  userId: string,
): void {
  const scans = reversals.flatMap(({ undo }) => undo.scans.map((scan) => ({ ...scan, itemId: undo.itemId })));
  updateReturnedIds(buffer, scans, 'delete');
  reversals.forEach(({ undo }) => applyUndoEntry(buffer, undo, userId));
}
