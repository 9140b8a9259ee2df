import fc from 'fast-check';

import type { ScenarioItem } from '../../dev/testing/checkScenario';
import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createItem } from '../../dev/testing/factories';
import type { CheckStage } from '../shared/scanTypes';
import type { LineEntry } from './lineGroups';
import { createLineGroupSelector } from './lineGroups';
import { countStages, getCurrentStage, getProgress, isStageComplete } from './progress';
import type { RecordView } from './recordView';
import { CHECK_STAGES } from './stages';
import { planUndo } from './undo';

const getIds = (entries: readonly LineEntry[]) => entries.map(({ item }) => item.id);

function createScenario() {
  return createCheckScenario([
    { id: 'pending', name: 'Éclairage', stage: 'pending' },
    { id: 'picked', name: 'amplifier', stage: 'picked' },
    { id: 'loaded', name: 'Followspot', stage: 'loaded' },
    { id: 'returned', name: 'Truss', stage: 'returned' },
  ]);
}

const selectGroups = (view: RecordView, stage: CheckStage) => createLineGroupSelector('event-1', stage)(view);

describe('line groups', () => {
  it.each<[CheckStage, string[], string[]]>([
    ['pick', ['pending'], ['picked', 'loaded']],
    ['load', ['picked', 'pending'], ['loaded']],
    ['return', ['loaded', 'picked', 'pending'], []],
  ])('on %s has Pending %j and Checked %j', (stage, pending, checked) => {
    const groups = selectGroups(createScenario().view, stage);

    expect([groups.pending, groups.checked, groups.returned].map(getIds)).toEqual([
      pending,
      checked,
      ['returned'],
    ]);
  });

  it('orders pending cases before other items', () => {
    const { view } = createCheckScenario([
      { id: 'amplifier', name: 'Amplifier', stage: 'pending' },
      { id: 'rack', name: 'Rack', isCase: true, stage: 'pending' },
    ]);

    expect(getIds(selectGroups(view, 'pick').pending)).toEqual(['rack', 'amplifier']);
  });
});

describe('a line group selector', () => {
  it('returns its previous result after a change outside the event', () => {
    const { view } = createScenario();
    const select = createLineGroupSelector('event-1', 'pick');
    const previous = select(view);

    view.applyChanges({ saved: { items: [createItem({ id: 'unlisted' })] }, removedIds: {} });

    expect(select(view)).toBe(previous);
  });

  it('puts the scanned line first in Checked and keeps the other entries', () => {
    const scenario = createScenario();
    const select = createLineGroupSelector('event-1', 'pick');
    const previous = select(scenario.view);

    scenario.scanItem(createEventTarget('pick'), 'pending');

    const { checked } = select(scenario.view);
    expect(getIds(checked)).toEqual(['pending', 'picked', 'loaded']);
    expect(checked[1]).toBe(previous.checked[0]);
  });

  it('moves a renamed item', () => {
    const { view } = createScenario();
    const select = createLineGroupSelector('event-1', 'load');
    select(view);

    view.applyChanges({
      saved: { items: [createItem({ id: 'picked', name: 'Zoom lens' })] },
      removedIds: {},
    });

    expect(getIds(select(view).pending)).toEqual(['pending', 'picked']);
  });

  it('catches up after more changes than the view lists', () => {
    const itemIds = Array.from({ length: 600 }, (_, index) => `item-${index}`);
    const scenario = createCheckScenario(itemIds.map((id) => ({ id, stage: 'pending' })));
    const select = createLineGroupSelector('event-1', 'load');
    select(scenario.view);

    scenario.checkItems(createEventTarget('load'), itemIds);

    expect(select(scenario.view).checked).toHaveLength(600);
  });

  it('equals a full sort after any sequence of checks and undos', () => {
    const itemIds = ['a', 'b', 'c', 'd', 'e', 'unlisted'];
    const items = itemIds.map((id): ScenarioItem => ({
      id,
      isCase: id === 'c',
      stage: id === 'unlisted' ? undefined : 'pending',
    }));
    const stages = fc.constantFrom(...CHECK_STAGES);
    fc.assert(
      fc.property(
        stages,
        fc.array(fc.tuple(stages, fc.subarray(itemIds), fc.boolean())),
        (tabStage, checks) => {
          const scenario = createCheckScenario(items, { role: 'lead' });
          const select = createLineGroupSelector('event-1', tabStage);
          for (const [stage, ids, isUndone] of checks) {
            const { undoEntries } = scenario.checkItems(
              createEventTarget(stage),
              ids.map((itemId) => ({ kind: 'add', itemId })),
            );
            select(scenario.view);
            if (isUndone) scenario.runAction((context) => planUndo(context, undoEntries));
          }

          expect(select(scenario.view)).toEqual(selectGroups(scenario.view, tabStage));
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('progress', () => {
  it.each<[CheckStage, number]>([
    ['pick', 3],
    ['load', 2],
    ['return', 1],
  ])('on %s counts %i of all lines', (stage, doneCount) => {
    const counts = countStages(createScenario().view.getEventLines('event-1'));

    expect(getProgress(counts, stage)).toEqual({ doneCount, totalCount: 4 });
  });

  it.each([
    [[0, 0, 0, 0], 'pick', []],
    [[1, 1, 1, 0], 'pick', []],
    [[0, 1, 1, 0], 'load', ['pick']],
    [[0, 0, 2, 0], 'load', ['pick', 'load']],
    [[0, 0, 1, 1], 'return', ['pick', 'load']],
    [[1, 0, 0, 1], 'return', ['return']],
  ] as const)(
    'with stage counts %j is at %s and has completed %j',
    ([pending, picked, loaded, returned], stage, completeStages) => {
      const counts = { pending, picked, loaded, returned };

      expect(getCurrentStage(counts)).toBe(stage);
      expect(CHECK_STAGES.filter((candidate) => isStageComplete(counts, candidate))).toEqual(completeStages);
    },
  );
});
