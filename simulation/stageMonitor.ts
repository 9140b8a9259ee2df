import { getLineId, type LineStage, type OperationRecords } from '../src/domain/records';
import type { RecordView } from '../src/domain/recordView';
import type { Ledger } from './ledger';

export const STAGE_RANKS: Record<LineStage, number> = { pending: 0, picked: 1, loaded: 2, returned: 3 };
export const SCAN_RANKS: Partial<Record<string, number>> = { pick: 1, load: 2, return: 3 };

/** Reports a line that one user's screen shows at an earlier stage than before, without a correction. */
export interface StageMonitor {
  recordSuccess(records: OperationRecords): void;
  /** After a kill, only the user's own scans must show at once. A colleague's may wait for the next pull. */
  recordRestart(): void;
  checkView(view: RecordView): void;
}

export function createStageMonitor(label: string, ledger: Ledger): StageMonitor {
  const ownRanks = new Map<string, number>();
  let shownRanks = new Map<string, number>();

  const isCorrected = (view: RecordView, itemId: string): boolean =>
    [...ledger.correctedItemIds].some((correctedId) => view.getItem(correctedId)?.id === itemId);

  return {
    recordSuccess({ scanEvents = [] }) {
      for (const { eventId, itemId, stage } of scanEvents) {
        if (!eventId) continue;
        const lineId = getLineId(eventId, itemId);
        ownRanks.set(lineId, Math.max(ownRanks.get(lineId) ?? 0, SCAN_RANKS[stage] ?? 0));
      }
    },
    recordRestart() {
      shownRanks = new Map();
    },
    checkView(view) {
      for (const line of view.getEvents().flatMap((event) => view.getEventLines(event.id))) {
        const expectedRank = Math.max(shownRanks.get(line.id) ?? 0, ownRanks.get(line.id) ?? 0);
        if (STAGE_RANKS[line.stage] < expectedRank && !isCorrected(view, line.itemId)) {
          ledger.violations.push(
            `A stage went back on ${label}: ${line.id} is ${line.stage} after rank ${expectedRank}.`,
          );
        }
        shownRanks.set(line.id, STAGE_RANKS[line.stage]);
      }
    },
  };
}
