import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates } from '../shared/services/deviceTypes';
import { toTimestamp, type ActionContext, type ActionPlan } from './action';
import { findOpenPair, pairPunches, type PunchPair } from './hours';
import { compareText } from './itemOrder';
import type { Punch } from './records';
import type { RecordView } from './recordView';

const CLOCK_SKEW_TOLERANCE_MS = 5 * millisecondsInMinute;
const STALE_PAIR_AGE_MS = 12 * millisecondsInHour;

export type PunchType = Punch['type'];

export interface PunchRequest {
  type: PunchType;
  /** The time of the tap, which precedes the wait for coordinates. */
  timeMs: number;
  coordinates: Coordinates | null;
}

/** Whether `timeMs` is later than `nowMs` by more than two correct clocks can differ. */
export function isFutureTime(timeMs: number, nowMs: number): boolean {
  return timeMs > nowMs + CLOCK_SKEW_TOLERANCE_MS;
}

/** Leaves out punches from a phone whose clock was far ahead, so that they do not block today's. */
function listPunchesUntil(view: RecordView, nowMs: number): Punch[] {
  return view.getPunches().filter(({ at }) => !isFutureTime(Date.parse(at), nowMs));
}

/** The punches that `listPunchPairs` leaves out and the timesheet counts, earliest first. */
export function listFuturePunches(view: RecordView, nowMs: number): Punch[] {
  return view
    .getPunches()
    .filter(({ at }) => isFutureTime(Date.parse(at), nowMs))
    .sort((left, right) => compareText(left.at, right.at));
}

/** The view holds only the signed-in user's punches. */
export function listPunchPairs(view: RecordView, nowMs: number): PunchPair[] {
  return pairPunches(listPunchesUntil(view, nowMs), nowMs);
}

export function getDuePunchType(pairs: readonly PunchPair[]): PunchType {
  return findOpenPair(pairs) ? 'out' : 'in';
}

/** Whether an open pair is so old that the user probably forgot to punch out. */
export function isPairStale({ durationMs }: PunchPair): boolean {
  return durationMs > STALE_PAIR_AGE_MS;
}

export function canClosePairAt(openPair: PunchPair, timeMs: number, nowMs: number): boolean {
  return openPair.startMs < timeMs && timeMs <= nowMs;
}

function findCurrentEventId({ view, user }: ActionContext, at: string): string | null {
  const [event, ...otherEvents] = view
    .getEvents()
    .filter(({ crewIds, startAt, endAt }) => startAt <= at && at <= endAt && crewIds.includes(user.id));
  return event && otherEvents.length === 0 ? event.id : null;
}

export function planPunch(
  context: ActionContext,
  { type, timeMs, coordinates }: PunchRequest,
): ActionPlan<{ kind: 'saved' | 'notDue' }> {
  const punches = listPunchesUntil(context.view, context.nowMs);
  if (getDuePunchType(pairPunches(punches, context.nowMs)) !== type) {
    return { records: null, result: { kind: 'notDue' } };
  }
  // A punch must sort after the previous one, even when that came from a phone whose clock is slightly ahead.
  const at = toTimestamp(
    punches.reduce((latestMs, punch) => Math.max(latestMs, Date.parse(punch.at) + 1), timeMs),
  );
  const eventId = findCurrentEventId(context, at);
  const punch = { id: context.createId(), type, at, ...coordinates, eventId, isEnteredLater: false };
  return { records: { punches: [punch] }, result: { kind: 'saved' } };
}

/** Closes the open pair at the past time `timeMs`. */
export function planLatePunchOut(
  context: ActionContext,
  timeMs: number,
): ActionPlan<{ kind: 'saved' | 'notDue' | 'outOfRange' }> {
  const openPair = findOpenPair(listPunchPairs(context.view, context.nowMs));
  if (!openPair) return { records: null, result: { kind: 'notDue' } };
  if (!canClosePairAt(openPair, timeMs, context.nowMs))
    return { records: null, result: { kind: 'outOfRange' } };
  const at = toTimestamp(timeMs);
  const eventId = findCurrentEventId(context, at);
  return {
    records: { punches: [{ id: context.createId(), type: 'out', at, eventId, isEnteredLater: true }] },
    result: { kind: 'saved' },
  };
}
