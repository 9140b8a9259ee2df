import type { CheckStage } from '../shared/scanTypes';
import type { LineStage, ScanStage } from './records';

export const CHECK_STAGES: readonly CheckStage[] = ['pick', 'load', 'return'];

/** The line stage that a scan of each stage leads to. */
export const LINE_STAGES = { pick: 'picked', load: 'loaded', return: 'returned' } as const;

const STAGE_RANKS: Record<LineStage, number> = { pending: 0, picked: 1, loaded: 2, returned: 3 };

export function isCheckStage(stage: ScanStage): stage is CheckStage {
  return stage === 'pick' || stage === 'load' || stage === 'return';
}

export function hasReachedStage(lineStage: LineStage, stage: CheckStage): boolean {
  return STAGE_RANKS[lineStage] >= STAGE_RANKS[LINE_STAGES[stage]];
}
