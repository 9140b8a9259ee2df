import type { ReadMethod } from '../shared/scanTypes';
import type { ActionContext } from './action';
import { getItemRecordTimeMs, toTimestamp } from './action';
import type { Job } from './jobs';
import type { Item, ScanEventInput } from './records';

export type ScanStep = Pick<ScanEventInput, 'stage' | 'eventId' | 'movementId'>;

export function getReturnStep(job: Job): ScanStep {
  return job.kind === 'event'
    ? { stage: 'return', eventId: job.event.id }
    : { stage: 'adhoc_in', movementId: job.movement.id };
}

/** One scan per step, 1 ms apart so that time order is step order. A lost item is recorded as found first. */
export function createScans(
  context: ActionContext,
  item: Item,
  method: ReadMethod,
  steps: readonly ScanStep[],
): ScanEventInput[] {
  const allSteps: readonly ScanStep[] = item.status === 'lost' ? [{ stage: 'found' }, ...steps] : steps;
  const startMs = getItemRecordTimeMs(context.nowMs, item);
  return allSteps.map((step, index) => ({
    id: context.createId(),
    itemId: item.id,
    eventId: step.eventId,
    movementId: step.movementId,
    stage: step.stage,
    method,
    at: toTimestamp(startMs + index),
  }));
}
