import type { ItemStatus } from './records';

export type BlockedStatus = 'in_maintenance' | 'written_off';

/** A blocked item cannot go out, and only a maintenance order changes its status. */
export function isBlockedStatus(status: ItemStatus): status is BlockedStatus {
  return status === 'in_maintenance' || status === 'written_off';
}
