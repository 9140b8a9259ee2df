import { toCheckRequest, planChecks, planScan } from '../../src/domain/planChecks';
import type { CheckRequest, CheckResult, ScanResult } from '../../src/domain/planChecks';
import type { CheckTarget, EventTarget } from '../../src/domain/evaluateScan';
import type { Item, LineStage, RecordSet, Role } from '../../src/domain/records';
import type { CheckStage } from '../../src/shared/scanTypes';
import { createEvent, createItem, createLine, createUser, DEFAULT_TIME } from './factories';
import type { PlanRunner } from './planRunner';
import { createPlanRunner } from './planRunner';

/** An item with its stage on `event-1` and on `event-2`. Without a stage it has no line there. */
export interface ScenarioItem extends Partial<Item> {
  id: string;
  stage?: LineStage;
  otherStage?: LineStage;
}

export interface CheckScenario extends PlanRunner {
  scanItem(target: CheckTarget, itemId: string): ScanResult;
  checkItems(target: CheckTarget, requests: (string | CheckRequest)[]): CheckResult;
  getStage(itemId: string, eventId?: string): LineStage | undefined;
  getStatus(itemId: string): Item['status'] | undefined;
}

export function createEventTarget(stage: CheckStage): EventTarget {
  return { kind: 'event', eventId: 'event-1', stage };
}

export function createScenarioRecords(
  scenarioItems: ScenarioItem[],
): Pick<RecordSet, 'events' | 'items' | 'lines'> {
  return {
    events: [createEvent(), createEvent({ id: 'event-2', name: 'Founders Summit' })],
    items: scenarioItems.map(({ stage, otherStage, ...fields }) => {
      const isOut = stage === 'loaded' || otherStage === 'loaded';
      return createItem({ ...(isOut && { status: 'out', statusChangedAt: DEFAULT_TIME }), ...fields });
    }),
    lines: scenarioItems.flatMap(({ id: itemId, stage, otherStage }) => [
      ...(stage ? [createLine({ itemId, stage })] : []),
      ...(otherStage ? [createLine({ itemId, eventId: 'event-2', stage: otherStage })] : []),
    ]),
  };
}

export function createCheckScenario(
  scenarioItems: ScenarioItem[],
  { role = 'warehouse', ...records }: Partial<RecordSet> & { role?: Role } = {},
): CheckScenario {
  const runner = createPlanRunner(
    { ...createScenarioRecords(scenarioItems), ...records },
    createUser({ role }),
  );
  return {
    ...runner,
    scanItem: (target, itemId) =>
      runner.runAction((context) => planScan(context, target, { code: itemId.toUpperCase(), method: 'qr' })),
    checkItems(target, requests) {
      const checkRequests = requests.map((request) =>
        typeof request === 'string' ? toCheckRequest(request) : request,
      );
      return runner.runAction((context) => planChecks(context, target, checkRequests, 'manual'));
    },
    getStage: (itemId, eventId = 'event-1') => runner.view.getLine(eventId, itemId)?.stage,
    getStatus: (itemId) => runner.view.getItem(itemId)?.status,
  };
}
