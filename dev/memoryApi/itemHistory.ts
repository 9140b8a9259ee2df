import type { Operation } from '../../src/domain/records';
import type { RecordView } from '../../src/domain/recordView';
import type { HistoryEntry, HistoryPage } from '../../src/shared/api/types';

/** The item's pushed scans, newest first, on one page. */
export function getItemHistory(view: RecordView, operations: Operation[], itemId: string): HistoryPage {
  const reversals = operations.flatMap((operation) => operation.scanReversals ?? []);
  const undoneScanIds = new Set(reversals.flatMap((reversal) => reversal.scanEventIds));
  const entries = operations.flatMap(({ scanEvents = [], userId }) =>
    scanEvents
      .filter((scan) => scan.itemId === itemId)
      .map(({ id, at, stage, method, eventId = null, movementId = null }): HistoryEntry => ({
        kind: 'scan',
        id,
        at,
        stage,
        method,
        eventId,
        movementId,
        userName: view.getCrewMember(userId)?.name ?? null,
        jobName:
          view.getEvent(eventId ?? '')?.name ?? view.getMovement(movementId ?? '')?.destination ?? null,
        isUndone: undoneScanIds.has(id),
        category: null,
        description: null,
        result: null,
        codeType: null,
        code: null,
      })),
  );
  return { entries: entries.reverse(), nextCursor: null };
}
