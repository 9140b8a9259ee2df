import { addDays } from 'date-fns';

import type { CheckStage } from '../shared/scanTypes';
import { toDate } from '../shared/utils/dates';
import { isExpectedBack } from './jobs';
import type { Event, LineStage, PickLine, Role } from './records';
import type { RecordView } from './recordView';
import { hasReachedStage } from './stages';

export type AgendaScope = 'mine' | 'all';

export interface EventProgress {
  /** The stage that the crew is working on. */
  stage: CheckStage;
  /** The lines that have reached `stage`. */
  doneCount: number;
  totalCount: number;
  countsByStage: Record<LineStage, number>;
}

export interface UnreturnedGear {
  event: Event;
  itemCount: number;
}

export function getDefaultScope(role: Role): AgendaScope {
  return role === 'warehouse' ? 'all' : 'mine';
}

/** The later of the stored status and the one that the clock implies. */
export function getEventStatus(event: Event, nowMs: number): Event['status'] {
  if (event.status === 'done' || nowMs >= Date.parse(event.endAt)) return 'done';
  return nowMs >= Date.parse(event.startAt) ? 'in_progress' : event.status;
}

/** Returns the events that overlap the local day `date`, by start time. One that ends at midnight is not on the next day. */
export function listEventsOnDay(events: readonly Event[], date: string): Event[] {
  const day = toDate(date);
  const dayStartAt = day.toISOString();
  const dayEndAt = addDays(day, 1).toISOString();
  return events
    .filter(({ startAt, endAt }) => startAt < dayEndAt && (endAt > dayStartAt || startAt >= dayStartAt))
    .sort((left, right) => left.startAt.localeCompare(right.startAt) || left.name.localeCompare(right.name));
}

export function listEventsInScope(view: RecordView, scope: AgendaScope, userId: string): readonly Event[] {
  const events = view.getEvents();
  return scope === 'all' ? events : events.filter(({ crewIds }) => crewIds.includes(userId));
}

function getCurrentStage(counts: Record<LineStage, number>, status: Event['status']): CheckStage {
  if (counts.returned > 0) return 'return';
  if (counts.loaded === 0) return 'pick';
  if (status === 'done') return 'return';
  return status === 'planned' && counts.pending > 0 ? 'pick' : 'load';
}

export function getEventProgress(lines: readonly PickLine[], status: Event['status']): EventProgress {
  const countsByStage = { pending: 0, picked: 0, loaded: 0, returned: 0 };
  for (const line of lines) countsByStage[line.stage] += 1;
  const stage = getCurrentStage(countsByStage, status);
  const doneCount = lines.filter((line) => hasReachedStage(line.stage, stage)).length;
  return { stage, doneCount, totalCount: lines.length, countsByStage };
}

// The agenda recomputes after every scan. The cache spares it a pass over the lines of all past events.
const loadedLinesCache = new WeakMap<readonly PickLine[], PickLine[]>();

function countUnreturnedItems(view: RecordView, eventId: string): number {
  const lines = view.getEventLines(eventId);
  const loadedLines = loadedLinesCache.get(lines) ?? lines.filter(({ stage }) => stage === 'loaded');
  loadedLinesCache.set(lines, loadedLines);
  return loadedLines.filter(({ itemId }) => {
    const item = view.getItem(itemId);
    return item !== undefined && isExpectedBack(item);
  }).length;
}

/** Returns the finished events that still have gear out, the longest overdue first. */
export function listUnreturnedGear(view: RecordView, nowMs: number): UnreturnedGear[] {
  return view
    .getEvents()
    .filter((event) => getEventStatus(event, nowMs) === 'done')
    .map((event) => ({ event, itemCount: countUnreturnedItems(view, event.id) }))
    .filter(({ itemCount }) => itemCount > 0)
    .sort((left, right) => left.event.endAt.localeCompare(right.event.endAt));
}
