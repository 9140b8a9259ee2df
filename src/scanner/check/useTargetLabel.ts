import { useTranslation } from 'react-i18next';

import { getMovementName } from '../../domain/jobs';
import type { ScanTarget } from '../../shared/scanTypes';
import { joinParts } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';

/** Names the stage and the job that reads are checked against. */
export function useTargetLabel(target: ScanTarget): string {
  const { t } = useTranslation(['check', 'common']);
  return useRecords(
    (view) => {
      switch (target.kind) {
        case 'event':
          return joinParts([t(`common:checkStage.${target.stage}`), view.getEvent(target.eventId)?.name]);
        case 'movementReturn': {
          const movement = view.getMovement(target.movementId);
          return joinParts([t('common:checkStage.return'), movement && getMovementName(movement)]);
        }
        default:
          return t(`target.${target.kind}`);
      }
    },
    [target, t],
  );
}
