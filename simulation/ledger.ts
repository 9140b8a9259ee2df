import { toWireOperation } from '../src/domain/operations';
import type { OperationRecords, WireOperation } from '../src/domain/records';
import type { PushRequest, PushResponse } from '../src/shared/api/types';

/** `interrupted`: the app was killed before the action reported anything, so either outcome is correct. */
export type ActionOutcome = 'succeeded' | 'failed' | 'interrupted';

export interface ActionEntry {
  userId: string;
  records: OperationRecords;
  outcome: ActionOutcome;
}

export interface RecordEntry {
  list: string;
  id: string;
  /** Identifies the record by its whole content, since two actions can write one id. */
  text: string;
}

/** What the users saw and what crossed the network, kept apart from the code under test. */
export interface Ledger {
  actions: ActionEntry[];
  acceptedOperations: Map<string, { userId: string; operation: WireOperation }>;
  /** Operations that the users saw under Needs attention. */
  listedOperations: Map<string, OperationRecords>;
  /** Items whose stage may go back: an undo names them, or an operation that the server rejected. */
  correctedItemIds: Set<string>;
  violations: string[];
  trace: string[];
  log(eventName: string, detail?: string): void;
  recordPush(request: PushRequest, response: PushResponse): void;
}

export function listRecords(records: OperationRecords | WireOperation): RecordEntry[] {
  // A wire operation passes through unchanged; a planned one loses its local undo data.
  const operation = toWireOperation({ id: '', userId: '', companyId: '', ...(records as OperationRecords) });
  return Object.entries(operation).flatMap(([list, value]) =>
    Array.isArray(value)
      ? value.map((record) => ({ list, id: record.id, text: JSON.stringify(record) }))
      : [],
  );
}

/** `eventCounts` adds up over all seeds. */
export function createLedger(eventCounts: Map<string, number>): Ledger {
  const rejectedOperationIds = new Set<string>();
  const ledger: Ledger = {
    actions: [],
    acceptedOperations: new Map(),
    listedOperations: new Map(),
    correctedItemIds: new Set(),
    violations: [],
    trace: [],
    log(eventName, detail = '') {
      eventCounts.set(eventName, (eventCounts.get(eventName) ?? 0) + 1);
      ledger.trace.push(`${eventName} ${detail}`);
    },
    recordPush({ userId, operations }, { results }) {
      for (const operation of operations) {
        const rejection = results.find(
          ({ operationId, reason }) => operationId === operation.id && reason && reason !== 'stale_stage',
        );
        if (!rejection) {
          ledger.acceptedOperations.set(operation.id, { userId, operation });
        } else if (!rejectedOperationIds.has(operation.id)) {
          rejectedOperationIds.add(operation.id);
          const lists = [...new Set(listRecords(operation).map(({ list }) => list))].join('+');
          ledger.log(`rejection: ${rejection.reason} of ${lists}`, JSON.stringify(operation));
          operation.scanEvents?.forEach((scan) => ledger.correctedItemIds.add(scan.itemId));
          if (rejection.reason === 'invalid_record') {
            ledger.violations.push(`The app wrote an invalid operation: ${JSON.stringify(operation)}`);
          }
        }
      }
    },
  };
  return ledger;
}
