import { findOpenJobs, isReturnedOnMovement } from '../jobs';
import type { Item, ScanEventInput } from '../records';
import { isCheckStage } from '../stages';
import { applyLineScan } from './applyLines';
import { updateReturnedIds } from './applyMovements';
import type { ChangeBuffer } from './changeBuffer';
import { isLatestRecord, setStatus, setStatusIfLatest } from './statusChanges';

function isReturnedOnJob(buffer: ChangeBuffer, item: Item, scan: ScanEventInput): boolean {
  if (scan.eventId) return buffer.getLine(scan.eventId, item.id)?.stage === 'returned';
  const movement = scan.movementId ? buffer.getMovement(scan.movementId) : undefined;
  return movement !== undefined && isReturnedOnMovement(movement, item.id);
}

/** A return cancels its own job's departure and "never returned" report, even when they have a later time. */
function cancelsLatestRecord(buffer: ChangeBuffer, item: Item, scan: ScanEventInput): boolean {
  if (item.status === 'out') return findOpenJobs(buffer, item.id).length === 0;
  return buffer.view
    .getItemIncidents(item.id)
    .some(
      (incident) =>
        incident.neverReturned && incident.eventId === scan.eventId && incident.at === item.statusChangedAt,
    );
}

function applyScanToStatus(buffer: ChangeBuffer, item: Item, scan: ScanEventInput): void {
  switch (scan.stage) {
    case 'pick':
      break;
    case 'load':
    case 'adhoc_out':
      if (!isReturnedOnJob(buffer, item, scan)) setStatusIfLatest(buffer, item, 'out', scan.at);
      break;
    case 'return':
    case 'adhoc_in':
      if (isLatestRecord(item, scan.at) || cancelsLatestRecord(buffer, item, scan)) {
        setStatus(buffer, item, 'in_stock', scan.at);
      }
      break;
    case 'found':
      setStatusIfLatest(buffer, item, 'in_stock', scan.at);
  }
}

export function applyScans(buffer: ChangeBuffer, scans: readonly ScanEventInput[], userId: string): void {
  updateReturnedIds(buffer, scans, 'add');
  for (const scan of scans) {
    const item = buffer.getItem(scan.itemId);
    if (!item) continue;
    const { eventId, stage, at } = scan;
    if (eventId && isCheckStage(stage))
      applyLineScan(buffer, { eventId, itemId: item.id, stage, at }, userId);
    applyScanToStatus(buffer, item, scan);
  }
}
