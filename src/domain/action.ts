import type { Item, OperationRecords, User } from './records';
import type { RecordView } from './recordView';

export interface ActionContext {
  view: RecordView;
  user: User;
  /** The phone's clock plus its last measured offset from the server. */
  nowMs: number;
  createId: () => string;
}

export interface ActionPlan<Result> {
  /** Null when the action writes nothing. */
  records: OperationRecords | null;
  result: Result;
}

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The time for a new record of `item`: after its last status change, even on a phone whose clock is behind. */
export function getItemRecordTimeMs(nowMs: number, item: Item): number {
  return item.statusChangedAt === null ? nowMs : Math.max(nowMs, Date.parse(item.statusChangedAt) + 1);
}
