import { createCheckScenario } from '../../dev/testing/checkScenario';
import { listEventsWithGearOut, listMissingItems, planReportLost } from './missingItems';

const REPORT = { eventId: 'event-1', itemId: 'mixer', description: 'Not returned from the event.' };
const AFTER_EVENT_MS = Date.parse('2027-03-15T00:00:00.000Z');

it('lists only loaded lines as missing', () => {
  const { view } = createCheckScenario([
    { id: 'a', stage: 'picked' },
    { id: 'b', stage: 'loaded' },
    { id: 'c', stage: 'returned' },
  ]);

  expect(listMissingItems(view, 'event-1')).toMatchObject([{ item: { id: 'b' } }]);
});

describe('planReportLost', () => {
  it('writes a neverReturned loss incident for the event', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'loaded' }]);

    scenario.runAction((context) => planReportLost(context, REPORT));

    expect(scenario.view.getIncidents()).toMatchObject([
      { ...REPORT, category: 'loss', neverReturned: true },
    ]);
    expect(scenario.getStatus('mixer')).toBe('lost');
  });

  it.each([{ stage: 'returned' }, { stage: 'loaded', status: 'lost' }] as const)(
    'writes nothing for %j',
    (fields) => {
      const scenario = createCheckScenario([{ id: 'mixer', ...fields }]);

      expect(scenario.runAction((context) => planReportLost(context, REPORT))).toBe(false);
      expect(scenario.operations).toEqual([]);
    },
  );
});

describe('listEventsWithGearOut', () => {
  it('counts the loaded items of a past event that are still expected back', () => {
    const { view } = createCheckScenario([
      { id: 'a', stage: 'loaded' },
      { id: 'b', stage: 'loaded', status: 'in_maintenance' },
      { id: 'c', otherStage: 'loaded', status: 'lost' },
      { id: 'd', otherStage: 'loaded', status: 'written_off' },
    ]);

    expect(listEventsWithGearOut(view, AFTER_EVENT_MS)).toMatchObject([
      { event: { id: 'event-1' }, itemCount: 2 },
    ]);
  });

  it('omits an event that has not ended', () => {
    const { view } = createCheckScenario([{ id: 'a', stage: 'loaded' }]);

    expect(listEventsWithGearOut(view, Date.parse('2027-03-13T20:00:00.000Z'))).toEqual([]);
  });
});
