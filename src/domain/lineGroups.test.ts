import fc from 'fast-check';

import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import { createItem } from '../../dev/testing/factories';
import type { CheckStage } from '../shared/scanTypes';
import type { LineEntry } from './lineGroups';
import { groupLines, orderLines, updateOrderedLines } from './lineGroups';
import { countStages, getCurrentStage, getProgress, isStageComplete } from './progress';
import { CHECK_STAGES } from './stages';

const getIds = (entries: readonly LineEntry[]) => entries.map(({ item }) => item.id);

function createScenario() {
  return createCheckScenario([
    { id: 'pending', name: 'Éclairage', stage: 'pending' },
    { id: 'picked', name: 'amplifier', stage: 'picked' },
    { id: 'loaded', name: 'Followspot', stage: 'loaded' },
    { id: 'returned', name: 'Truss', stage: 'returned' },
  ]);
}

describe('groupLines', () => {
  it.each<[CheckStage, string[], string[]]>([
    ['pick', ['pending'], ['picked', 'loaded']],
    ['load', ['picked', 'pending'], ['loaded']],
    ['return', ['loaded', 'picked', 'pending'], []],
  ])('on %s has Pending %j and Checked %j', (stage, pending, checked) => {
    const groups = groupLines(orderLines(createScenario().view, 'event-1'), stage);

    expect([groups.pending, groups.checked, groups.returned].map(getIds)).toEqual([
      pending,
      checked,
      ['returned'],
    ]);
  });
});

it('orders cases before other items', () => {
  const { view } = createCheckScenario([
    { id: 'amplifier', name: 'Amplifier', stage: 'pending' },
    { id: 'rack', name: 'Rack', isCase: true, stage: 'pending' },
  ]);

  expect(getIds(orderLines(view, 'event-1').byName)).toEqual(['rack', 'amplifier']);
});

describe('updateOrderedLines', () => {
  it('returns the previous result when no line changed', () => {
    const { view } = createScenario();
    const lines = orderLines(view, 'event-1');

    expect(updateOrderedLines(view, 'event-1', lines)).toBe(lines);
  });

  it('replaces only the entry of the scanned line, and moves it first by recency', () => {
    const scenario = createScenario();
    const previous = orderLines(scenario.view, 'event-1');
    scenario.scanItem(createEventTarget('pick'), 'pending');

    const lines = updateOrderedLines(scenario.view, 'event-1', previous);

    expect(getIds(lines.byName.filter((entry) => !previous.byName.includes(entry)))).toEqual(['pending']);
    expect(getIds(lines.byRecency)[0]).toBe('pending');
  });

  it('sorts again after an item is renamed', () => {
    const { view } = createScenario();
    const previous = orderLines(view, 'event-1');
    view.applyChanges({
      saved: { items: [createItem({ id: 'picked', name: 'Zoom lens' })] },
      removedIds: {},
    });

    expect(getIds(updateOrderedLines(view, 'event-1', previous).byName)).toEqual([
      'pending',
      'loaded',
      'returned',
      'picked',
    ]);
  });

  it('equals a full sort after any sequence of checks', () => {
    const itemIds = ['a', 'b', 'c', 'd', 'e', 'unlisted'];
    const checks = fc.array(fc.tuple(fc.constantFrom(...CHECK_STAGES), fc.subarray(itemIds)));
    const getTimes = (entries: readonly LineEntry[]) => entries.map(({ line }) => line.updatedAt);
    fc.assert(
      fc.property(checks, (sequence) => {
        const items = itemIds.map((id) => ({
          id,
          stage: id === 'unlisted' ? undefined : ('pending' as const),
        }));
        const scenario = createCheckScenario(items, { role: 'lead' });
        let lines = orderLines(scenario.view, 'event-1');
        for (const [stage, ids] of sequence) {
          scenario.checkItems(
            createEventTarget(stage),
            ids.map((itemId) => ({ kind: 'add', itemId })),
          );
          lines = updateOrderedLines(scenario.view, 'event-1', lines);
        }

        const expected = orderLines(scenario.view, 'event-1');
        expect(lines.byName).toEqual(expected.byName);
        expect(new Set(lines.byRecency)).toEqual(new Set(expected.byRecency));
        expect(getTimes(lines.byRecency)).toEqual(getTimes(expected.byRecency));
      }),
      { seed: 1, numRuns: 50 },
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
