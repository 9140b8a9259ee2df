import contract from '../../contract/hours.json';
import { createPunch } from '../../dev/testing/factories';
import {
  groupPairsByStartDay,
  listPairsOverlappingDay,
  pairPunches,
  sumDurationsMs,
  type PunchPair,
} from './hours';

const sumMinutes = (pairs: PunchPair[]) => sumDurationsMs(pairs) / 60_000;

it.each(contract.cases)('$name', ({ timeZone, now, punches, expected }) => {
  // Swedish dates have the form YYYY-MM-DD.
  const getDateKey = (timeMs: number) => new Date(timeMs).toLocaleDateString('sv', { timeZone });
  const nowMs = Date.parse(now);
  const records = punches.map((punch) => createPunch({ ...punch, type: punch.type === 'in' ? 'in' : 'out' }));

  const pairs = pairPunches(records, nowMs);

  const days = [...groupPairsByStartDay(pairs, getDateKey)];
  expect({
    pairs: pairs.map((pair) => ({
      inId: pair.punchIn.id,
      outId: pair.punchOut?.id ?? null,
      minutes: sumMinutes([pair]),
    })),
    minutesByDay: Object.fromEntries(days.map(([date, dayPairs]) => [date, sumMinutes(dayPairs)])),
    todayMinutes: sumMinutes(listPairsOverlappingDay(pairs, getDateKey(nowMs), getDateKey)),
  }).toEqual(expected);
});
