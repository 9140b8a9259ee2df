import { createEvent, createPunch, createView } from '../../dev/testing/factories';
import { createPlanRunner, type PlanRunner } from '../../dev/testing/planRunner';
import {
  getDuePunchType,
  isPairStale,
  listPunchPairs,
  planLatePunchOut,
  planPunch,
  type PunchRequest,
} from './punches';

const NOW_MS = Date.parse('2027-03-13T09:00:00.000Z');
const openPunch = createPunch({ at: '2027-03-12T08:00:00.000Z' });

function runPunch(runner: PlanRunner, request: Partial<PunchRequest> = {}) {
  return runner.runAction((context) =>
    planPunch(context, { type: 'in', timeMs: context.nowMs, coordinates: null, ...request }),
  );
}

function createCurrentEvent(id: string, crewIds = ['user-1']) {
  return createEvent({ id, crewIds, startAt: '2027-03-13T08:00:00.000Z' });
}

describe('planPunch', () => {
  it('stores the time of the tap and the coordinates', () => {
    const runner = createPlanRunner({});
    runPunch(runner, { timeMs: NOW_MS - 3000, coordinates: { lat: 1, lng: 2 } });
    expect(runner.view.getPunches()).toMatchObject([
      { type: 'in', at: '2027-03-13T08:59:57.000Z', lat: 1, lng: 2 },
    ]);
  });

  it.each([
    ['a second in', 'in', [openPunch]],
    ['an out without an in', 'out', []],
  ] as const)('refuses %s', (_name, type, punches) => {
    const runner = createPlanRunner({ punches: [...punches] });
    expect(runPunch(runner, { type }).kind).toBe('notDue');
    expect(runner.operations).toEqual([]);
  });

  it.each([
    ['the only current event of the user', [createCurrentEvent('a'), createCurrentEvent('b', [])], 'a'],
    ['no event when two are current', [createCurrentEvent('a'), createCurrentEvent('b')], null],
    ['no event that has yet to start', [createEvent({ crewIds: ['user-1'] })], null],
  ])('links %s', (_name, events, expectedEventId) => {
    const runner = createPlanRunner({ events });
    runPunch(runner);
    expect(runner.view.getPunches()[0]?.eventId).toBe(expectedEventId);
  });

  it('closes a pair that a phone with a slightly fast clock opened', () => {
    const runner = createPlanRunner({ punches: [createPunch({ at: '2027-03-13T09:01:00.000Z' })] });
    runPunch(runner, { type: 'out' });
    expect(getDuePunchType(listPunchPairs(runner.view, NOW_MS))).toBe('in');
  });

  it('keeps the real time when another punch is dated far in the future', () => {
    const runner = createPlanRunner({ punches: [createPunch({ at: '2028-03-13T09:00:00.000Z' })] });
    runPunch(runner);
    expect(listPunchPairs(runner.view, NOW_MS)).toMatchObject([{ startMs: NOW_MS }]);
  });
});

describe('planLatePunchOut', () => {
  it('closes the open pair with a punch marked as entered later', () => {
    const runner = createPlanRunner({ punches: [openPunch] });
    runner.runAction((context) => planLatePunchOut(context, Date.parse('2027-03-12T17:00Z')));
    expect(listPunchPairs(runner.view, NOW_MS)).toMatchObject([
      { durationMs: 9 * 3_600_000, punchOut: { isEnteredLater: true, lat: null } },
    ]);
  });

  it.each([openPunch.at, '2027-03-13T09:01Z'])('refuses the time %s', (time) => {
    const runner = createPlanRunner({ punches: [openPunch] });
    expect(runner.runAction((context) => planLatePunchOut(context, Date.parse(time))).kind).toBe(
      'outOfRange',
    );
  });

  it('refuses when no pair is open', () => {
    expect(createPlanRunner({}).runAction((context) => planLatePunchOut(context, NOW_MS)).kind).toBe(
      'notDue',
    );
  });
});

it.each([
  ['2027-03-12T20:00Z', false],
  ['2027-03-12T20:01Z', true],
])('treats an open pair as stale after 12 hours (%s)', (now, expected) => {
  const pairs = listPunchPairs(createView({ punches: [openPunch] }), Date.parse(now));
  expect(pairs.map(isPairStale)).toEqual([expected]);
});
