import type { CheckStage, CodeRead, ScanTarget } from '../shared/scanTypes';
import { findItemByRead } from './codes';
import type { BlockedStatus } from './itemStatus';
import { isBlockedStatus } from './itemStatus';
import type { Job } from './jobs';
import { findOpenJobs, isReturnedOnMovement } from './jobs';
import type { Item } from './records';
import type { RecordView } from './recordView';
import { hasReachedStage } from './stages';

export type EventTarget = Extract<ScanTarget, { kind: 'event' }>;

/** A `ScanTarget` with the contents of the dispatch draft, which is not a record. */
export type CheckTarget =
  Exclude<ScanTarget, { kind: 'dispatchDraft' }> | { kind: 'dispatchDraft'; itemIds: ReadonlySet<string> };

export interface AcceptedItem {
  kind: 'accepted';
  item: Item;
  /** Jobs other than the target that the check returns the item from. */
  returnsFrom: Job[];
  /** Other jobs that have picked the item or still have it. Only a pick has any. */
  conflictingJobs: Job[];
}

export type SkippedItem =
  | { kind: 'alreadyChecked'; item: Item }
  | { kind: 'blocked'; item: Item; status: BlockedStatus }
  | { kind: 'notDispatched'; item: Item }
  | { kind: 'notInEvent'; item: Item }
  | { kind: 'notOnDispatch'; item: Item }
  | { kind: 'notOut'; item: Item };

export type ItemEvaluation = AcceptedItem | SkippedItem;

export type ScanEvaluation = ItemEvaluation | { kind: 'unknown'; read: CodeRead };

function acceptItem(item: Item, returnsFrom: Job[] = [], conflictingJobs: Job[] = []): AcceptedItem {
  return { kind: 'accepted', item, returnsFrom, conflictingJobs };
}

function findPickingJobs(view: RecordView, item: Item): Job[] {
  return view.getItemLines(item.id).flatMap((line) => {
    const event = line.stage === 'picked' ? view.getEvent(line.eventId) : undefined;
    return event && event.status !== 'done' ? [{ kind: 'event', event }] : [];
  });
}

/** Accepts an item whose line on the target event is absent or before `stage`, so every job found is another. */
export function acceptOutboundItem(view: RecordView, stage: CheckStage, item: Item): AcceptedItem {
  const openJobs = findOpenJobs(view, item.id);
  return stage === 'load'
    ? acceptItem(item, openJobs)
    : acceptItem(item, [], [...openJobs, ...findPickingJobs(view, item)]);
}

function evaluateForEvent(view: RecordView, { eventId, stage }: EventTarget, item: Item): ItemEvaluation {
  const line = view.getLine(eventId, item.id);
  if (!line) return { kind: 'notInEvent', item };
  if (hasReachedStage(line.stage, stage)) return { kind: 'alreadyChecked', item };
  if (stage !== 'return') return acceptOutboundItem(view, stage, item);
  return line.stage === 'loaded' ? acceptItem(item) : { kind: 'notDispatched', item };
}

function evaluateForMovement(view: RecordView, movementId: string, item: Item): ItemEvaluation {
  const movement = view.getItemMovements(item.id).find(({ id }) => id === movementId);
  if (!movement) return { kind: 'notOnDispatch', item };
  return isReturnedOnMovement(movement, item.id) ? { kind: 'alreadyChecked', item } : acceptItem(item);
}

function isOutbound(target: CheckTarget): boolean {
  return target.kind === 'dispatchDraft' || (target.kind === 'event' && target.stage !== 'return');
}

export function evaluateItem(view: RecordView, target: CheckTarget, item: Item): ItemEvaluation {
  if (isOutbound(target) && isBlockedStatus(item.status))
    return { kind: 'blocked', item, status: item.status };

  switch (target.kind) {
    case 'event':
      return evaluateForEvent(view, target, item);
    case 'movementReturn':
      return evaluateForMovement(view, target.movementId, item);
    case 'dispatchDraft':
      return target.itemIds.has(item.id)
        ? { kind: 'alreadyChecked', item }
        : acceptItem(item, findOpenJobs(view, item.id));
    case 'anyReturn': {
      const openJobs = findOpenJobs(view, item.id);
      return openJobs.length > 0 ? acceptItem(item, openJobs) : { kind: 'notOut', item };
    }
  }
}

/** Decides what a read means, whichever device or screen it came from. */
export function evaluateScan(view: RecordView, target: CheckTarget, read: CodeRead): ScanEvaluation {
  const item = findItemByRead(view, read);
  return item ? evaluateItem(view, target, item) : { kind: 'unknown', read };
}
