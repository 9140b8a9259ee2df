import { useTranslation } from 'react-i18next';

import { countStages, getProgress, type Progress, type StageCounts } from '../../domain/progress';
import type { CheckStage } from '../../shared/scanTypes';
import { useRecord } from '../../sync/hooks';

interface StageProgress extends Progress {
  /** From 0 to 1. */
  ratio: number;
  summary: string;
}

export function useStageCounts(eventId: string): StageCounts {
  // `countStages` returns the same object until one of the event's lines changes.
  return useRecord((view) => countStages(view.getEventLines(eventId)));
}

export function useStageProgress(eventId: string, stage: CheckStage): StageProgress {
  const { t } = useTranslation('materialCheck');
  const { doneCount, totalCount } = getProgress(useStageCounts(eventId), stage);
  return {
    doneCount,
    totalCount,
    ratio: totalCount === 0 ? 0 : doneCount / totalCount,
    summary: t(`progress.${stage}`, { doneCount, totalCount }),
  };
}
