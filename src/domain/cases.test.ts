import type { CheckScenario, ScenarioItem } from '../../dev/testing/checkScenario';
import { createCheckScenario, createEventTarget } from '../../dev/testing/checkScenario';
import {
  evaluateCaseContents,
  getCaseRequests,
  isTickedByDefault,
  listCaseContents,
  shouldOpenCase,
} from './cases';
import type { CheckTarget } from './evaluateScan';
import { evaluateItem } from './evaluateScan';
import { getCaseProgress } from './progress';

const LOAD = createEventTarget('load');
const RACK: ScenarioItem = { id: 'rack', isCase: true, stage: 'pending' };

function checkContents(scenario: CheckScenario, target: CheckTarget, isTicked = isTickedByDefault) {
  const evaluations = evaluateCaseContents(scenario.view, target, 'rack').map(({ evaluation }) => evaluation);
  return scenario.checkItems(target, getCaseRequests(evaluations, isTicked));
}

describe('a case read', () => {
  it("checks only the case's own line", () => {
    const scenario = createCheckScenario([RACK, { id: 'mic', caseId: 'rack', stage: 'pending' }]);

    scenario.scanItem(LOAD, 'rack');

    expect([scenario.getStage('rack'), scenario.getStage('mic')]).toEqual(['loaded', 'pending']);
  });

  it.each([
    ['pending', undefined, true],
    ['loaded', undefined, true],
    [undefined, 'pending', true],
    [undefined, undefined, false],
  ] as const)('with the case %s and its child %s opens Case view: %s', (stage, childStage, expected) => {
    const { view } = createCheckScenario([
      { ...RACK, stage },
      { id: 'mic', caseId: 'rack', stage: childStage },
    ]);

    expect(shouldOpenCase(view, LOAD, evaluateItem(view, LOAD, view.getItem('rack')!))).toBe(expected);
  });
});

describe('Check all contents', () => {
  it('includes nested cases', () => {
    const scenario = createCheckScenario([
      RACK,
      { id: 'pouch', isCase: true, caseId: 'rack', stage: 'pending' },
      { id: 'mic', caseId: 'pouch', stage: 'pending' },
    ]);

    checkContents(scenario, LOAD);

    expect(getCaseProgress(scenario.view, 'event-1', 'rack', 'load')).toEqual({
      doneCount: 2,
      totalCount: 2,
    });
  });

  it('leaves an unticked row alone', () => {
    const scenario = createCheckScenario([
      RACK,
      { id: 'a', caseId: 'rack', stage: 'pending' },
      { id: 'b', caseId: 'rack', stage: 'pending' },
    ]);

    checkContents(scenario, LOAD, ({ item }) => item.id !== 'b');

    expect([scenario.getStage('a'), scenario.getStage('b')]).toEqual(['loaded', 'pending']);
  });

  it('lists each skipped child with its reason and checks the rest', () => {
    const scenario = createCheckScenario([
      RACK,
      { id: 'a', caseId: 'rack', stage: 'returned' },
      { id: 'b', caseId: 'rack' },
      { id: 'c', caseId: 'rack', stage: 'pending', status: 'in_maintenance' },
      { id: 'd', caseId: 'rack', stage: 'pending' },
    ]);

    const { checked, skipped } = checkContents(scenario, LOAD);

    expect(skipped.map(({ kind }) => kind)).toEqual(['alreadyChecked', 'notInEvent', 'blocked']);
    expect(checked).toMatchObject([{ item: { id: 'd' } }]);
  });

  it('returns the case and its two loaded children, and lists the third as not dispatched', () => {
    const scenario = createCheckScenario([
      { ...RACK, stage: 'loaded' },
      { id: 'a', caseId: 'rack', stage: 'loaded' },
      { id: 'b', caseId: 'rack', stage: 'loaded' },
      { id: 'c', caseId: 'rack', stage: 'picked' },
    ]);
    scenario.scanItem(createEventTarget('return'), 'rack');

    const { skipped } = checkContents(scenario, createEventTarget('return'));

    expect(['rack', 'a', 'b', 'c'].map((id) => scenario.getStage(id))).toEqual([
      'returned',
      'returned',
      'returned',
      'picked',
    ]);
    expect(skipped).toMatchObject([{ kind: 'notDispatched', item: { id: 'c' } }]);
  });

  it('does not mark a lost child as found', () => {
    const scenario = createCheckScenario([
      RACK,
      { id: 'a', caseId: 'rack', stage: 'pending', status: 'lost' },
      { id: 'b', caseId: 'rack', status: 'lost' },
    ]);

    checkContents(scenario, LOAD);

    expect(scenario.operations).toEqual([]);
  });
});

it('lists the contents of cases that contain each other once', () => {
  const { view } = createCheckScenario([
    { ...RACK, caseId: 'pouch' },
    { id: 'pouch', isCase: true, caseId: 'rack' },
  ]);

  expect(listCaseContents(view, 'rack')).toMatchObject([{ item: { id: 'pouch' }, depth: 0 }]);
});
