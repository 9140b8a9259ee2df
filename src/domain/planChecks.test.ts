import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createMovement } from '../../dev/testing/factories';
import { getJobName } from './jobs';

const PICK = createEventTarget('pick');
const LOAD = createEventTarget('load');
const RETURN = createEventTarget('return');

describe('a read on an event', () => {
  it('picks a pending line with one scan', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending' }]);

    scenario.scanItem(PICK, 'mixer');

    expect(scenario.getStage('mixer')).toBe('picked');
    expect(scenario.getScans()).toMatchObject([
      { itemId: 'mixer', eventId: 'event-1', stage: 'pick', method: 'qr' },
    ]);
  });

  it.each(['picked', 'loaded', 'returned'] as const)('writes nothing for a pick of a %s line', (stage) => {
    const scenario = createCheckScenario([{ id: 'mixer', stage }]);

    expect(scenario.scanItem(PICK, 'mixer').evaluation.kind).toBe('alreadyChecked');
    expect(scenario.operations).toEqual([]);
  });

  it('loads a pending line with one scan', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending' }]);

    scenario.scanItem(LOAD, 'mixer');

    expect([scenario.getStage('mixer'), scenario.getStatus('mixer')]).toEqual(['loaded', 'out']);
    expect(scenario.getScans()).toHaveLength(1);
  });

  it.each(['pending', 'picked'] as const)('refuses a return scan on a %s line', (stage) => {
    const scenario = createCheckScenario([{ id: 'mixer', stage }]);

    expect(scenario.scanItem(RETURN, 'mixer').evaluation.kind).toBe('notDispatched');
    expect(scenario.operations).toEqual([]);
  });

  it('returns the exact read of an unknown code', () => {
    expect(createCheckScenario([]).scanItem(PICK, 'x-1').evaluation).toEqual({
      kind: 'unknown',
      read: { code: 'X-1', method: 'qr' },
    });
  });

  it('records a check by hand as manual', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending', qrCode: null }]);

    scenario.checkItems(PICK, ['mixer']);

    expect(scenario.getScans()).toMatchObject([{ stage: 'pick', method: 'manual' }]);
  });

  it('checks an item once when two requests name it', () => {
    const scenario = createCheckScenario([
      { id: 'mixer', stage: 'pending' },
      { id: 'duplicate', mergedIntoId: 'mixer' },
    ]);

    scenario.checkItems(PICK, ['mixer', 'duplicate']);

    expect(scenario.getScans()).toMatchObject([{ itemId: 'mixer' }]);
  });

  it("dates a scan after the item's last status change when the clock is behind", () => {
    const scenario = createCheckScenario([
      { id: 'mixer', stage: 'loaded', statusChangedAt: '2030-01-01T00:00:00.000Z' },
    ]);

    scenario.scanItem(RETURN, 'mixer');

    expect(scenario.getScans()).toMatchObject([{ at: '2030-01-01T00:00:00.001Z' }]);
  });
});

describe.each(['in_maintenance', 'written_off'] as const)('an item that is %s', (status) => {
  it.each([PICK, LOAD, { kind: 'dispatchDraft', itemIds: new Set<string>() } as const])(
    'is refused on %j',
    (target) => {
      const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending', status }]);

      expect(scenario.scanItem(target, 'mixer').evaluation).toMatchObject({ kind: 'blocked', status });
      expect(scenario.operations).toEqual([]);
    },
  );

  it('is refused by Add anyway and Swap', () => {
    const scenario = createCheckScenario(
      [
        { id: 'listed', stage: 'pending' },
        { id: 'a', status },
        { id: 'b', status },
      ],
      { role: 'lead' },
    );

    const { skipped } = scenario.checkItems(PICK, [
      { kind: 'add', itemId: 'a' },
      { kind: 'swap', itemId: 'b', replacedItemId: 'listed' },
    ]);

    expect(skipped.map(({ kind }) => kind)).toEqual(['blocked', 'blocked']);
  });

  it('returns and keeps its status', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'loaded', status }]);

    scenario.scanItem(RETURN, 'mixer');

    expect([scenario.getStage('mixer'), scenario.getStatus('mixer')]).toEqual(['returned', status]);
  });
});

describe('an item on another job', () => {
  it.each(['picked', 'loaded'] as const)('is picked with a warning when it is %s there', (otherStage) => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending', otherStage }]);

    const { checked } = scenario.scanItem(PICK, 'mixer');

    expect(checked[0]?.conflictingJobs.map(getJobName)).toEqual(['Founders Summit']);
    expect(scenario.getStage('mixer', 'event-2')).toBe(otherStage);
  });

  it('is picked with a warning that names its open dispatch', () => {
    const movements = [createMovement({ itemIds: ['mixer'] })];
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending' }], { movements });

    expect(scenario.scanItem(PICK, 'mixer').checked[0]?.conflictingJobs.map(getJobName)).toEqual([
      'Studio B',
    ]);
  });

  it('is returned there by the operation that loads it', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'picked', otherStage: 'loaded' }]);

    scenario.scanItem(LOAD, 'mixer');

    expect(scenario.operations).toMatchObject([
      {
        scanEvents: [
          { stage: 'return', eventId: 'event-2' },
          { stage: 'load', eventId: 'event-1' },
        ],
      },
    ]);
    expect([scenario.getStage('mixer', 'event-2'), scenario.getStatus('mixer')]).toEqual(['returned', 'out']);
  });
});

describe('a lost item', () => {
  it('is recorded as found before its check', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending', status: 'lost' }]);

    const { foundItems } = scenario.scanItem(LOAD, 'mixer');

    expect(foundItems).toHaveLength(1);
    expect(scenario.getScans().map(({ stage }) => stage)).toEqual(['found', 'load']);
    expect(scenario.getStatus('mixer')).toBe('out');
  });

  it('is recorded as found when the read is refused', () => {
    const scenario = createCheckScenario([{ id: 'mixer', status: 'lost' }]);

    expect(scenario.scanItem(PICK, 'mixer').evaluation.kind).toBe('notInEvent');
    expect(scenario.getStatus('mixer')).toBe('in_stock');
  });
});

describe('returns outside one event', () => {
  const movements = [createMovement({ itemIds: ['cable'] })];

  it('finds the job of each item in a mixed return', () => {
    const scenario = createCheckScenario(
      [{ id: 'mixer', otherStage: 'loaded' }, { id: 'cable' }, { id: 'spare' }],
      { movements },
    );

    const { checked, skipped } = scenario.checkItems({ kind: 'anyReturn' }, ['mixer', 'cable', 'spare']);

    expect(checked.map(({ returnsFrom }) => returnsFrom.map(getJobName))).toEqual([
      ['Founders Summit'],
      ['Studio B'],
    ]);
    expect(skipped).toMatchObject([{ kind: 'notOut' }]);
    expect(scenario.getStage('mixer', 'event-2')).toBe('returned');
    expect(scenario.view.getMovement('movement-1')?.status).toBe('closed');
  });

  it('refuses an item that is not on the dispatch', () => {
    const scenario = createCheckScenario([{ id: 'mixer' }], { movements });

    const { evaluation } = scenario.scanItem({ kind: 'movementReturn', movementId: 'movement-1' }, 'mixer');

    expect(evaluation.kind).toBe('notOnDispatch');
  });

  it('returns an item to its dispatch once', () => {
    const scenario = createCheckScenario([{ id: 'cable' }], { movements });
    const target = { kind: 'movementReturn', movementId: 'movement-1' } as const;
    scenario.scanItem(target, 'cable');

    expect(scenario.scanItem(target, 'cable').evaluation.kind).toBe('alreadyChecked');
    expect(scenario.getScans()).toMatchObject([{ stage: 'adhoc_in', movementId: 'movement-1' }]);
  });
});

describe('a read for the dispatch draft', () => {
  it.each([
    [[], 'accepted'],
    [['mixer'], 'alreadyChecked'],
  ])('writes no scan when the draft holds %j', (itemIds, expectedKind) => {
    const scenario = createCheckScenario([{ id: 'mixer', otherStage: 'loaded' }]);

    const { evaluation } = scenario.scanItem({ kind: 'dispatchDraft', itemIds: new Set(itemIds) }, 'mixer');

    expect(evaluation.kind).toBe(expectedKind);
    expect(scenario.operations).toEqual([]);
  });
});
