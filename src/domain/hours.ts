import { toDateKey } from '../shared/utils/dates';
import type { Punch } from './records';

export interface PunchPair {
  punchIn: Punch;
  /** Null while the pair is open. */
  punchOut: Punch | null;
  startMs: number;
  /** An open pair counts up to now. */
  durationMs: number;
}

/** Maps a time to its calendar day, `YYYY-MM-DD`. The default uses the phone's time zone. */
type DateKeyResolver = (timeMs: number) => string;

/** At equal times an `out` comes first, so that it closes the earlier pair. */
function comparePunches(left: Punch, right: Punch): number {
  return (
    Date.parse(left.at) - Date.parse(right.at) || Number(left.type === 'in') - Number(right.type === 'in')
  );
}

function createPair(punchIn: Punch, punchOut: Punch | null, nowMs: number): PunchPair {
  const startMs = Date.parse(punchIn.at);
  const endMs = punchOut ? Date.parse(punchOut.at) : nowMs;
  return { punchIn, punchOut, startMs, durationMs: Math.max(0, endMs - startMs) };
}

/** Returns the pairs in time order. Of consecutive punches of one type, the earliest counts. */
export function pairPunches(punches: readonly Punch[], nowMs: number): PunchPair[] {
  const pairs: PunchPair[] = [];
  let punchIn: Punch | null = null;
  for (const punch of punches.filter(({ deleted }) => !deleted).sort(comparePunches)) {
    if (punch.type === 'in') {
      punchIn ??= punch;
    } else if (punchIn) {
      pairs.push(createPair(punchIn, punch, nowMs));
      punchIn = null;
    }
  }
  return punchIn ? [...pairs, createPair(punchIn, null, nowMs)] : pairs;
}

export function findOpenPair(pairs: readonly PunchPair[]): PunchPair | undefined {
  return pairs.find(({ punchOut }) => punchOut === null);
}

export function sumDurationsMs(pairs: readonly PunchPair[]): number {
  return pairs.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
}

/** For today's list and total, which include an overnight pair whole. */
export function listPairsOverlappingDay(
  pairs: readonly PunchPair[],
  date: string,
  getDateKey: DateKeyResolver = toDateKey,
): PunchPair[] {
  return pairs.filter(({ startMs, durationMs }) => {
    const lastMs = startMs + Math.max(0, durationMs - 1);
    return getDateKey(startMs) <= date && date <= getDateKey(lastMs);
  });
}

/** For week totals, which count each pair once, on its start day. */
export function groupPairsByStartDay(
  pairs: readonly PunchPair[],
  getDateKey: DateKeyResolver = toDateKey,
): Map<string, PunchPair[]> {
  const pairsByDay = new Map<string, PunchPair[]>();
  for (const pair of pairs) {
    const date = getDateKey(pair.startMs);
    pairsByDay.set(date, [...(pairsByDay.get(date) ?? []), pair]);
  }
  return pairsByDay;
}
