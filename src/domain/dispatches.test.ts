import type { ScenarioItem } from '../../dev/testing/checkScenario';
import { createCheckScenario } from '../../dev/testing/checkScenario';
import { createItem, createMovement, createView } from '../../dev/testing/factories';
import type { DispatchForm } from './dispatches';
import { isMovementOverdue, planSaveDispatch } from './dispatches';

function saveDispatch(items: ScenarioItem[], fields: Partial<DispatchForm> = {}) {
  const scenario = createCheckScenario(items);
  const entries = items.map(({ id }) => ({ itemId: id, method: 'nfc' as const }));
  const form = { destination: 'Studio B', reason: '', expectedReturn: '2027-03-20', entries, ...fields };
  return { scenario, result: scenario.runAction((context) => planSaveDispatch(context, form)) };
}

describe('planSaveDispatch', () => {
  it('opens a movement and takes its items out', () => {
    const { scenario } = saveDispatch([{ id: 'mixer' }]);

    expect(scenario.view.getMovements()).toMatchObject([{ status: 'open', itemIds: ['mixer'] }]);
    expect(scenario.getScans()).toMatchObject([{ stage: 'adhoc_out', method: 'nfc' }]);
    expect(scenario.getStatus('mixer')).toBe('out');
  });

  it('first returns an item that is still out on an event', () => {
    const { scenario } = saveDispatch([{ id: 'mixer', stage: 'loaded' }]);

    expect([scenario.getStage('mixer'), scenario.getStatus('mixer')]).toEqual(['returned', 'out']);
  });

  it('accepts a reason without a destination', () => {
    expect(saveDispatch([{ id: 'mixer' }], { destination: '', reason: 'Demo' }).result.kind).toBe('saved');
  });

  it.each<[Partial<DispatchForm>, object]>([
    [{ destination: ' ' }, { destination: { kind: 'required' } }],
    [{ expectedReturn: null }, { expectedReturn: { kind: 'required' } }],
    [{ expectedReturn: '2027-03-11' }, { expectedReturn: { kind: 'pastDate' } }],
    [{ entries: [] }, { entries: { kind: 'required' } }],
  ])('refuses %j', (fields, errors) => {
    expect(saveDispatch([{ id: 'mixer' }], fields).result).toEqual({ kind: 'invalid', errors });
  });

  it('refuses an item that entered maintenance after its read', () => {
    const { result } = saveDispatch([{ id: 'mixer', status: 'in_maintenance' }, { id: 'cable' }]);

    expect(result).toMatchObject({ errors: { entries: { kind: 'blockedItems', items: [{ id: 'mixer' }] } } });
  });

  it("splits a large dispatch after the movement and keeps each item's scans together", () => {
    const items = Array.from({ length: 700 }, (_, index) => ({
      id: `item-${index}`,
      stage: 'loaded' as const,
    }));

    const { operations } = saveDispatch(items).scenario;

    expect(operations.map(({ movements, scanEvents }) => [movements?.length, scanEvents?.length])).toEqual([
      [1, 998],
      [undefined, 402],
    ]);
  });
});

describe('isMovementOverdue', () => {
  const movement = createMovement({ expectedReturn: '2027-03-14' });
  const localMidnightMs = new Date(2027, 2, 15).getTime();

  it('starts at local midnight after the expected date', () => {
    const view = createView({ items: [createItem({ status: 'out' })] });

    expect([-1, 0].map((offsetMs) => isMovementOverdue(view, movement, localMidnightMs + offsetMs))).toEqual([
      false,
      true,
    ]);
  });

  it.each(['lost', 'written_off'] as const)('ignores an item that is %s', (status) => {
    expect(
      isMovementOverdue(createView({ items: [createItem({ status })] }), movement, localMidnightMs),
    ).toBe(false);
  });
});
