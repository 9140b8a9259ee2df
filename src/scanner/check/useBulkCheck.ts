import { useTranslation } from 'react-i18next';

import type { CheckRequest } from '../../domain/planChecks';
import { useToast } from '../../shared/hooks/useToast';
import type { ReadMethod, ScanTarget } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';
import { useScanCue } from '../input/useScanCue';
import { getBulkResultEmitter, getTargetKey } from './bulkResults';
import { commitChecks } from './commitChecks';

/** Resolves to false when the write failed. The error is then on screen, and the user can try again. */
type CheckItems = (requests: readonly CheckRequest[], method: ReadMethod) => Promise<boolean>;

/** Checks many items in one write. The screen that has `useScanCheck(target)` reports the result, with Undo. */
export function useBulkCheck(target: ScanTarget): CheckItems {
  const { t } = useTranslation('check');
  const session = useSession();
  const playCue = useScanCue();
  const showToast = useToast();

  return (requests, method) =>
    commitChecks(session, target, requests, method).then(
      (result) => {
        getBulkResultEmitter(session).emit(getTargetKey(target), result);
        return true;
      },
      () => {
        playCue('refusal');
        showToast({ tone: 'danger', title: t('saveFailed.title'), detail: t('saveFailed.detail') });
        return false;
      },
    );
}
