import { useTranslation } from 'react-i18next';

import { isMovementOverdue } from '../../domain/dispatches';
import type { Movement } from '../../domain/records';
import { useFormat } from '../../shared/i18n/useFormat';
import { useRecords } from '../../sync/hooks';
import { useServerNow } from '../../sync/useServerNow';

export interface MovementSummary {
  isOverdue: boolean;
  /** When the dispatch is due, or when it closed. */
  dateText: string;
  progressText: string;
  /** From 0 to 1. */
  progress: number;
}

export function useMovementSummary(movement: Movement): MovementSummary {
  const { t } = useTranslation('movements');
  const { formatDate } = useFormat();
  const nowMs = useServerNow();
  const isOverdue = useRecords((view) => isMovementOverdue(view, movement, nowMs), [movement, nowMs]);
  const returnedCount = movement.returnedIds.length;
  const totalCount = movement.itemIds.length;
  return {
    isOverdue,
    dateText: movement.closedAt
      ? t('closedOn', { date: formatDate(movement.closedAt) })
      : t('dueOn', { date: formatDate(movement.expectedReturn) }),
    progressText: t('progress', { returnedCount, totalCount }),
    progress: returnedCount / Math.max(totalCount, 1),
  };
}
