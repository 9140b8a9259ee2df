import type { CheckStage } from '../shared/scanTypes';
import { listCaseContents } from './cases';
import type { LineStage, PickLine } from './records';
import type { RecordView } from './recordView';

/** Lines at exactly each stage. */
export type StageCounts = Record<LineStage, number>;

export interface Progress {
  doneCount: number;
  totalCount: number;
}

// The view replaces an event's list only when one of its lines changes, so a scan recounts one event.
const countsByList = new WeakMap<readonly PickLine[], StageCounts>();

export function countStages(lines: readonly PickLine[]): StageCounts {
  let counts = countsByList.get(lines);
  if (!counts) {
    counts = { pending: 0, picked: 0, loaded: 0, returned: 0 };
    for (const line of lines) counts[line.stage] += 1;
    countsByList.set(lines, counts);
  }
  return counts;
}

export function getProgress({ pending, picked, loaded, returned }: StageCounts, stage: CheckStage): Progress {
  const doneCounts = { pick: picked + loaded + returned, load: loaded + returned, return: returned };
  return { doneCount: doneCounts[stage], totalCount: pending + picked + loaded + returned };
}

/** The stage that the crew is working on. Return starts with its first scan, not with the last load. */
export function getCurrentStage({ pending, picked, loaded, returned }: StageCounts): CheckStage {
  if (returned > 0) return 'return';
  return pending === 0 && picked + loaded > 0 ? 'load' : 'pick';
}

/** Return does not wait for lines that never left. */
export function isStageComplete(counts: StageCounts, stage: CheckStage): boolean {
  const { doneCount, totalCount } = getProgress(counts, stage);
  return doneCount > 0 && (stage === 'return' ? counts.loaded === 0 : doneCount === totalCount);
}

/** Progress over the case's contents that are on the event's list. */
export function getCaseProgress(
  view: RecordView,
  eventId: string,
  caseId: string,
  stage: CheckStage,
): Progress {
  const lines = listCaseContents(view, caseId, { isSorted: false }).flatMap(
    ({ item }) => view.getLine(eventId, item.id) ?? [],
  );
  return getProgress(countStages(lines), stage);
}
