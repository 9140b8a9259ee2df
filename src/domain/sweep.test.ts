import type { ScenarioItem } from '../../dev/testing/checkScenario';
import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createUser } from '../../dev/testing/factories';
import type { CheckTarget } from './evaluateScan';
import type { Item } from './records';
import { getSweepRequests, previewSweep } from './sweep';

const PICK = createEventTarget('pick');
const LOAD = createEventTarget('load');

/** Each item's EPC is its id in upper case. */
function sweepTags(items: ScenarioItem[], target: CheckTarget, epcs: string[]) {
  const scenario = createCheckScenario(
    items.map((item) => ({ ...item, qrCode: null, rfidEpc: item.id.toUpperCase() })),
  );
  return { scenario, preview: previewSweep(scenario.view, createUser(), target, epcs) };
}

const getIds = (rows: { item: Item }[]) => rows.map(({ item }) => item.id);

describe('previewSweep', () => {
  it('puts each tag in one of five groups', () => {
    const { preview } = sweepTags(
      [
        { id: 'a', stage: 'pending' },
        { id: 'b', stage: 'picked' },
        { id: 'c' },
        { id: 'd', stage: 'pending', status: 'written_off' },
      ],
      PICK,
      ['A', 'B', 'C', 'D', 'E'],
    );

    const groups = [preview.willCheck, preview.alreadyDone, preview.notListed, preview.refused];
    expect(groups.map(getIds)).toEqual([['a'], ['b'], ['c'], ['d']]);
    expect(preview.unknownCodes).toEqual(['E']);
  });

  it("counts a case's tag for the case alone", () => {
    const { preview } = sweepTags(
      [
        { id: 'a', isCase: true, stage: 'pending' },
        { id: 'b', caseId: 'a', stage: 'pending' },
      ],
      PICK,
      ['A'],
    );

    expect(getIds(preview.willCheck)).toEqual(['a']);
  });

  it('lists likely strays first on Loading, with their reasons', () => {
    const { preview } = sweepTags(
      [
        { id: 'a', stage: 'picked' },
        { id: 'b', stage: 'pending' },
        { id: 'c', stage: 'picked', otherStage: 'loaded' },
      ],
      LOAD,
      ['A', 'B', 'C'],
    );

    expect(preview.willCheck.map(({ item, strayReason }) => [item.id, strayReason?.kind])).toEqual([
      ['b', 'neverPicked'],
      ['c', 'outOnOtherJob'],
      ['a', undefined],
    ]);
  });

  it('flags no pending line on Loading when nothing was picked', () => {
    const { preview } = sweepTags([{ id: 'a', stage: 'pending' }], LOAD, ['A']);

    expect(preview.willCheck).toMatchObject([{ strayReason: null }]);
  });

  it('flags nothing in a mixed return', () => {
    const { preview } = sweepTags([{ id: 'a', otherStage: 'loaded' }], { kind: 'anyReturn' }, ['A']);

    expect(preview.willCheck).toMatchObject([{ strayReason: null }]);
  });

  it('pairs each unlisted item with its own pending line that the sweep did not read', () => {
    const { preview } = sweepTags(
      [{ id: 'a', stage: 'pending' }, { id: 'b', stage: 'pending' }, { id: 'c' }, { id: 'd' }],
      PICK,
      ['A', 'C', 'D'],
    );

    expect(preview.swaps).toMatchObject([{ item: { id: 'c' }, replacedItem: { id: 'b' } }]);
  });
});

describe('confirming a sweep', () => {
  it('writes no duplicate for a line that changed after the preview', () => {
    const { scenario, preview } = sweepTags(
      [
        { id: 'a', stage: 'pending' },
        { id: 'b', stage: 'pending' },
      ],
      PICK,
      ['A', 'B'],
    );
    scenario.checkItems(PICK, ['a']);

    scenario.checkItems(PICK, getSweepRequests(preview, getIds(preview.willCheck)));

    expect(scenario.getScans().map(({ itemId }) => itemId)).toEqual(['a', 'b']);
  });

  it('writes the ticked rows and the swaps in one operation', () => {
    const { scenario, preview } = sweepTags(
      [
        { id: 'a', stage: 'pending' },
        { id: 'b', stage: 'pending' },
        { id: 'c', stage: 'pending' },
        { id: 'd' },
      ],
      PICK,
      ['A', 'B', 'D'],
    );

    scenario.checkItems(PICK, getSweepRequests(preview, ['a'], preview.swaps));

    expect(scenario.operations).toHaveLength(1);
    expect(['a', 'b', 'c', 'd'].map((id) => scenario.getStage(id))).toEqual([
      'picked',
      'pending',
      undefined,
      'picked',
    ]);
  });

  it('records a lost item outside the event as found', () => {
    const { scenario, preview } = sweepTags([{ id: 'a', status: 'lost' }], PICK, ['A']);

    scenario.checkItems(PICK, getSweepRequests(preview, []));

    expect(scenario.getStatus('a')).toBe('in_stock');
  });
});
