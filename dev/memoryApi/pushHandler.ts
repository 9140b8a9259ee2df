import { applyOperation } from '../../src/domain/applyOperation';
import type { Operation, UndoEntry, User, WireOperation } from '../../src/domain/records';
import { createUndoEntry } from '../../src/domain/undo';
import type { PushRequest, PushResponse, RecordResult, RejectionReason } from '../../src/shared/api/types';
import { HttpError } from './http';
import type { VersionedRecords } from './versionedRecords';

export interface PushHandler {
  /** The accepted operations, each once, in order. */
  operations: Operation[];
  handlePush(user: User, request: PushRequest): PushResponse;
  rejectNextOperation: (reason: RejectionReason) => void;
  clear(): void;
}

/** Applies operations with the app's own rules. It checks no permission and no reference. */
export function createPushHandler(records: VersionedRecords): PushHandler {
  const { view } = records;
  const operations: Operation[] = [];
  const resultsByOperationId = new Map<string, RecordResult>();
  const plannedRejections: RejectionReason[] = [];
  /** A pushed reversal has only scan ids, so the state before each scan is kept here. */
  const undoEntriesByScanId = new Map<string, UndoEntry>();

  function rememberScans({ scanEvents = [], pickLines = [] }: WireOperation): void {
    for (const itemId of new Set(scanEvents.map((scan) => scan.itemId))) {
      const item = view.getItem(itemId);
      if (!item) continue;
      const scans = scanEvents.filter((scan) => scan.itemId === itemId);
      const swap = pickLines.find((line) => line.itemId === itemId);
      const replacedLine = swap?.replacesItemId ? view.getLine(swap.eventId, swap.replacesItemId) : undefined;
      const entry = createUndoEntry(view, item, scans, replacedLine);
      for (const scan of scans) undoEntriesByScanId.set(scan.id, entry);
    }
  }

  function acceptOperation(user: User, wireOperation: WireOperation): void {
    rememberScans(wireOperation);
    const scanReversals = wireOperation.scanReversals?.flatMap((reversal) => {
      const undo = undoEntriesByScanId.get(reversal.scanEventIds[0] ?? '');
      return undo ? [{ ...reversal, undo }] : [];
    });
    const operation = { ...wireOperation, scanReversals, userId: user.id, companyId: user.companyId };
    operations.push(operation);
    records.applyChanges(applyOperation(view, operation));
  }

  function getResult(user: User, operation: WireOperation): RecordResult {
    const storedResult = resultsByOperationId.get(operation.id);
    if (storedResult) return storedResult;
    const reason = plannedRejections.shift() ?? null;
    if (reason === null || reason === 'stale_stage') acceptOperation(user, operation);
    const result: RecordResult = {
      operationId: operation.id,
      recordType: 'operation',
      recordId: operation.id,
      status: reason ? 'rejected' : 'accepted',
      reason,
    };
    resultsByOperationId.set(operation.id, result);
    return result;
  }

  return {
    operations,
    handlePush(user, request) {
      if (request.userId !== user.id) throw new HttpError(401, 'wrong_user');
      return { results: request.operations.map((operation) => getResult(user, operation)) };
    },
    rejectNextOperation: (reason) => plannedRejections.push(reason),
    clear() {
      operations.length = 0;
      resultsByOperationId.clear();
    },
  };
}
