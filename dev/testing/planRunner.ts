import type { ActionContext, ActionPlan } from '../../src/domain/action';
import { applyOperation } from '../../src/domain/applyOperation';
import { createOperations } from '../../src/domain/operations';
import type { Operation, RecordSet, ScanEventInput, User } from '../../src/domain/records';
import type { RecordIndex } from '../../src/store/recordIndex';
import { createUser, createView } from './factories';

const START_TIME_MS = Date.parse('2027-03-13T09:00:00.000Z');
const ACTION_INTERVAL_MS = 1000;

export interface PlanRunner {
  view: RecordIndex;
  operations: Operation[];
  runAction<Result>(plan: (context: ActionContext) => ActionPlan<Result>): Result;
  getScans(): ScanEventInput[];
}

/** Runs planners against an in-memory view, without storage or a server. */
export function createPlanRunner(records: Partial<RecordSet>, user: User = createUser()): PlanRunner {
  const view = createView({ crew: [{ id: user.id, name: user.name, role: user.role }], ...records });
  const operations: Operation[] = [];
  let nowMs = START_TIME_MS;
  let idCount = 0;
  const createId = (): string => `id-${++idCount}`;

  return {
    view,
    operations,
    runAction(plan) {
      const { records: plannedRecords, result } = plan({ view, user, nowMs, createId });
      nowMs += ACTION_INTERVAL_MS;
      for (const operation of plannedRecords ? createOperations(plannedRecords, user, createId) : []) {
        operations.push(operation);
        view.applyChanges(applyOperation(view, operation));
      }
      return result;
    },
    getScans: () => operations.flatMap((operation) => operation.scanEvents ?? []),
  };
}
