import type { CheckScenario } from '../../dev/testing/checkScenario';
import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createLine, createMovement } from '../../dev/testing/factories';
import { toWireOperation } from './operations';
import type { CheckResult } from './planChecks';
import { planUndo } from './undo';

const PICK = createEventTarget('pick');
const LOAD = createEventTarget('load');

function undoResult(scenario: CheckScenario, { undoEntries }: CheckResult) {
  return scenario.runAction((context) => planUndo(context, undoEntries));
}

describe('planUndo', () => {
  it('restores the lines and the item of a move between events', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'picked', otherStage: 'loaded' }]);
    const getState = () => [scenario.view.getItem('mixer'), new Set(scenario.view.getItemLines('mixer'))];
    const expectedState = getState();

    undoResult(scenario, scenario.scanItem(LOAD, 'mixer'));

    expect(getState()).toEqual(expectedState);
  });

  it('pushes the ids of the cancelled scans without the local data', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending' }]);

    undoResult(scenario, scenario.scanItem(PICK, 'mixer'));

    expect(toWireOperation(scenario.operations[1]!).scanReversals).toEqual([
      { id: expect.any(String), at: expect.any(String), scanEventIds: [scenario.getScans()[0]?.id] },
    ]);
  });

  it('restores the line that a swap replaced', () => {
    const scenario = createCheckScenario([{ id: 'listed', stage: 'pending' }, { id: 'spare' }]);

    undoResult(
      scenario,
      scenario.checkItems(PICK, [{ kind: 'swap', itemId: 'spare', replacedItemId: 'listed' }]),
    );

    expect([scenario.getStage('listed'), scenario.getStage('spare')]).toEqual(['pending', undefined]);
  });

  it('reopens a dispatch', () => {
    const scenario = createCheckScenario([{ id: 'cable', status: 'out' }], {
      movements: [createMovement({ itemIds: ['cable'] })],
    });

    undoResult(scenario, scenario.scanItem({ kind: 'anyReturn' }, 'cable'));

    expect([scenario.view.getMovement('movement-1')?.status, scenario.getStatus('cable')]).toEqual([
      'open',
      'out',
    ]);
  });

  it('leaves a found item found', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending', status: 'lost' }]);

    undoResult(scenario, scenario.scanItem(LOAD, 'mixer'));

    expect([scenario.getStage('mixer'), scenario.getStatus('mixer')]).toEqual(['pending', 'in_stock']);
  });

  it('undoes a pick only after the later load is undone', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending' }]);
    const pick = scenario.scanItem(PICK, 'mixer');
    const load = scenario.scanItem(LOAD, 'mixer');

    const undoneCounts = [pick, load, pick].map((result) => undoResult(scenario, result).length);

    expect(undoneCounts).toEqual([0, 1, 1]);
    expect(scenario.getStage('mixer')).toBe('pending');
  });

  it('splits a large undo into operations of 250 reversals', () => {
    const itemIds = Array.from({ length: 300 }, (_, index) => `item-${index}`);
    const scenario = createCheckScenario(itemIds.map((id) => ({ id, stage: 'pending' })));

    undoResult(scenario, scenario.checkItems(PICK, itemIds));

    expect(scenario.operations.slice(1).map(({ scanReversals }) => scanReversals?.length)).toEqual([250, 50]);
  });

  it('reverses an action once', () => {
    const scenario = createCheckScenario([{ id: 'mixer', stage: 'pending' }]);
    const pick = scenario.scanItem(PICK, 'mixer');
    undoResult(scenario, pick);
    scenario.scanItem(PICK, 'mixer');

    expect(undoResult(scenario, pick)).toEqual([]);
  });

  it("skips a line that another user's scan now determines", () => {
    const scenario = createCheckScenario([
      { id: 'mixer', stage: 'pending' },
      { id: 'cable', stage: 'pending' },
    ]);
    const result = scenario.checkItems(PICK, ['mixer', 'cable']);
    const lines = [createLine({ itemId: 'mixer', stage: 'picked', updatedBy: 'user-2' })];
    scenario.view.applyChanges({ saved: { lines }, removedIds: {} });

    undoResult(scenario, result);

    expect([scenario.getStage('mixer'), scenario.getStage('cable')]).toEqual(['picked', 'pending']);
  });
});
