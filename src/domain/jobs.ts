import type { Event, Item, Movement } from './records';
import type { RecordView } from './recordView';

/** An event or a dispatch: something that an item goes out for. */
export type Job = { kind: 'event'; event: Event } | { kind: 'movement'; movement: Movement };

export type JobView = Pick<RecordView, 'getEvent' | 'getItemLines' | 'getItemMovements'>;

// A sweep asks about each of up to 2,000 items of one movement, which is quadratic on the array.
const returnedIdSets = new WeakMap<Movement, ReadonlySet<string>>();

export function isReturnedOnMovement(movement: Movement, itemId: string): boolean {
  let returnedIds = returnedIdSets.get(movement);
  if (!returnedIds) {
    returnedIds = new Set(movement.returnedIds);
    returnedIdSets.set(movement, returnedIds);
  }
  return returnedIds.has(itemId);
}

/** The jobs that the item left for and has not returned from. */
export function findOpenJobs(view: JobView, itemId: string): Job[] {
  const jobs: Job[] = [];
  for (const line of view.getItemLines(itemId)) {
    const event = line.stage === 'loaded' ? view.getEvent(line.eventId) : undefined;
    if (event) jobs.push({ kind: 'event', event });
  }
  for (const movement of view.getItemMovements(itemId)) {
    if (!isReturnedOnMovement(movement, itemId)) jobs.push({ kind: 'movement', movement });
  }
  return jobs;
}

export function getMovementName(movement: Pick<Movement, 'destination' | 'reason'>): string {
  return movement.destination || movement.reason;
}

export function getJobName(job: Job): string {
  return job.kind === 'event' ? job.event.name : getMovementName(job.movement);
}

/** Nobody waits for a lost or written-off item. */
export function isExpectedBack(item: Item): boolean {
  return item.status !== 'lost' && item.status !== 'written_off';
}
