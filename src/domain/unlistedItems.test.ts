import type { ScenarioItem } from '../../dev/testing/checkScenario';
import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createUser } from '../../dev/testing/factories';
import type { CheckStage } from '../shared/scanTypes';
import { getJobName } from './jobs';
import type { Role } from './records';
import { getUnlistedOptions } from './unlistedItems';

const PICK = createEventTarget('pick');
const SWAP = { kind: 'swap', itemId: 'spare', replacedItemId: 'listed' } as const;
const LISTED: ScenarioItem = { id: 'listed', stage: 'pending' };
const SPARE: ScenarioItem = { id: 'spare' };

function getSpareOptions(items: ScenarioItem[], role: Role, stage: CheckStage = 'pick') {
  const { view } = createCheckScenario(items);
  return getUnlistedOptions(view, createUser({ role }), createEventTarget(stage), view.getItem('spare')!);
}

describe('options for an unlisted item', () => {
  it.each([
    ['lead', true, true],
    ['warehouse', false, true],
    ['crew', false, false],
  ] as const)('offers role %s Add anyway: %s, Swap: %s', (role, canAdd, canSwap) => {
    const options = getSpareOptions([LISTED, SPARE], role);

    expect([options.canAdd, options.swap !== null]).toEqual([canAdd, canSwap]);
  });

  it.each<Partial<ScenarioItem>>([{ name: 'Subwoofer' }, { category: 'Video' }, { stage: 'picked' }])(
    'offers no swap for a line with %j',
    (fields) => {
      expect(getSpareOptions([{ ...LISTED, ...fields }, SPARE], 'lead').swap).toBeNull();
    },
  );

  it('offers to replace a unit in maintenance before one in stock', () => {
    const options = getSpareOptions(
      [LISTED, { id: 'broken', stage: 'pending', status: 'in_maintenance' }, SPARE],
      'lead',
    );

    expect(options.swap?.replacedItem.id).toBe('broken');
  });

  it("offers only the item's own job on Return", () => {
    const options = getSpareOptions([LISTED, { ...SPARE, otherStage: 'loaded' }], 'lead', 'return');

    expect(options).toMatchObject({ canAdd: false, swap: null });
    expect(options.openJobs.map(getJobName)).toEqual(['Founders Summit']);
  });
});

describe('Add anyway', () => {
  it('adds the line and its scan in one operation', () => {
    const scenario = createCheckScenario([SPARE], { role: 'lead' });

    scenario.checkItems(PICK, [{ kind: 'add', itemId: 'spare' }]);

    expect(scenario.operations).toMatchObject([
      { pickLines: [{ id: 'event-1:spare' }], scanEvents: [{ stage: 'pick' }] },
    ]);
    expect(scenario.getStage('spare')).toBe('picked');
  });

  it.each([
    ['warehouse', 'pick'],
    ['lead', 'return'],
  ] as const)('is refused to role %s on %s', (role, stage) => {
    const scenario = createCheckScenario([SPARE], { role });

    const { skipped } = scenario.checkItems(createEventTarget(stage), [{ kind: 'add', itemId: 'spare' }]);

    expect(skipped).toMatchObject([{ kind: 'notInEvent' }]);
  });

  it('adds no line when the item is on the list by then', () => {
    const scenario = createCheckScenario([LISTED], { role: 'lead' });

    scenario.checkItems(PICK, [{ kind: 'add', itemId: 'listed' }]);

    expect(scenario.operations[0]?.pickLines).toBeUndefined();
    expect(scenario.getStage('listed')).toBe('picked');
  });
});

describe('Swap', () => {
  it('replaces the pending line and names it', () => {
    const scenario = createCheckScenario([LISTED, SPARE]);

    scenario.checkItems(PICK, [SWAP]);

    expect(scenario.operations[0]?.pickLines).toMatchObject([{ itemId: 'spare', replacesItemId: 'listed' }]);
    expect([scenario.getStage('listed'), scenario.getStage('spare')]).toEqual([undefined, 'picked']);
  });

  it('keeps both lines when the replaced unit was picked meanwhile', () => {
    const scenario = createCheckScenario([{ ...LISTED, stage: 'picked' }, SPARE]);

    scenario.checkItems(PICK, [SWAP]);

    expect([scenario.getStage('listed'), scenario.getStage('spare')]).toEqual(['picked', 'picked']);
  });

  it('refuses items of different names', () => {
    const scenario = createCheckScenario([LISTED, { ...SPARE, name: 'Subwoofer' }]);

    expect(scenario.checkItems(PICK, [SWAP]).skipped).toMatchObject([{ kind: 'notInEvent' }]);
  });
});
