import { isBlockedStatus } from '../itemStatus';
import type { Item, ItemStatus } from '../records';
import type { ChangeBuffer } from './changeBuffer';

/** Sets the status whatever its time. A blocked item keeps its status and takes only the time. */
export function setStatus(buffer: ChangeBuffer, item: Item, status: ItemStatus, at: string | null): void {
  buffer.items.set(item.id, {
    ...item,
    status: isBlockedStatus(item.status) ? item.status : status,
    statusChangedAt: at,
  });
}

/** A tie goes to the record that applies last, as it does on the server. */
export function isLatestRecord(item: Item, at: string): boolean {
  return item.statusChangedAt === null || at >= item.statusChangedAt;
}

export function setStatusIfLatest(buffer: ChangeBuffer, item: Item, status: ItemStatus, at: string): void {
  if (isLatestRecord(item, at)) setStatus(buffer, item, status, at);
}
