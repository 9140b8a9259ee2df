import { addDays } from 'date-fns';

import type { CheckStage } from '../shared/scanTypes';
import { toDate } from '../shared/utils/dates';
import { countStages, getCurrentStage, getProgress, type Progress, type StageCounts } from './progress';
import type { Event, PickLine, Role } from './records';
import type { RecordView } from './recordView';

export type AgendaScope = 'mine' | 'all';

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

function getHeadlineStage(counts: StageCounts, status: Event['status']): CheckStage {
  if (counts.returned > 0) return 'return';
  if (counts.loaded === 0) return 'pick';
  if (status === 'done') return 'return';
  return status === 'planned' && counts.pending > 0 ? 'pick' : 'load';
}

/** The tab on which Material check opens. After the event, the loaded items are due back. */
export function getOpeningStage(counts: StageCounts, status: Event['status']): CheckStage {
  return status === 'done' && counts.loaded > 0 ? 'return' : getCurrentStage(counts);
}

/** The one count on an event's card. It moves on to the next stage once that stage has begun or is due. */
export function getEventProgress(
  lines: readonly PickLine[],
  status: Event['status'],
): Progress & { stage: CheckStage } {
  const counts = countStages(lines);
  const stage = getHeadlineStage(counts, status);
  return { stage, ...getProgress(counts, stage) };
}
