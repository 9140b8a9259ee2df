import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findItemByRead } from '../../domain/codes';
import type { CheckResult } from '../../domain/planChecks';
import { toCheckRequest } from '../../domain/planChecks';
import type { UndoEntry } from '../../domain/records';
import type { CodeRead, ScanTarget } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';
import type { ScanFeedbackState } from '../input/useScanFeedback';
import { useScanFeedback } from '../input/useScanFeedback';
import { getBulkResultEmitter, getTargetKey } from './bulkResults';
import { createCheckFlow } from './checkFlow';

export interface ScanCheck {
  /** Props for `ScannerLayout`. */
  scannerProps: { scanFeedback: ScanFeedbackState; onRead: (read: CodeRead) => void; onSweep: () => void };
  checkByHand: (itemId: string) => Promise<void>;
  undoEntry: (entry: UndoEntry) => Promise<void>;
}

/** Checks a screen's reads against `target`, with the prompts, Case view and Undo. */
export function useScanCheck(target: ScanTarget): ScanCheck {
  const { t } = useTranslation(['check', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const scanFeedback = useScanFeedback();
  const { showFeedback } = scanFeedback;
  const [interruptedRead, setInterruptedRead] = useState<CodeRead | null>(null);

  const flow = useMemo(
    () =>
      createCheckFlow({
        session,
        t,
        showFeedback,
        openCase: (params) => navigation.navigate('CaseView', params),
        openCodeForm: (route, read) => {
          setInterruptedRead(read);
          navigation.navigate(route, { read });
        },
      }),
    [session, t, showFeedback, navigation],
  );

  useEffect(() => {
    const emitter = getBulkResultEmitter(session);
    const showSummary = (result: CheckResult): void => flow.showSummary(target, result);
    emitter.on(getTargetKey(target), showSummary);
    return () => void emitter.off(getTargetKey(target), showSummary);
  }, [session, flow, target]);

  // After Register or Attach to an item, the scan continues if its code is known by then.
  useEffect(() => {
    if (!interruptedRead) return undefined;
    return navigation.addListener('focus', () => {
      setInterruptedRead(null);
      if (findItemByRead(session.view, interruptedRead)) void flow.checkRead(target, interruptedRead);
    });
  }, [interruptedRead, navigation, session, flow, target]);

  // Memoised controls and rows take these.
  const openSweep = useCallback(() => navigation.navigate('Sweep', { target }), [navigation, target]);
  const checkByHand = useCallback(
    (itemId: string) => flow.checkItem(target, toCheckRequest(itemId), 'manual'),
    [flow, target],
  );
  const undoEntry = useCallback((entry: UndoEntry) => flow.undoEntries([entry]), [flow]);

  return {
    scannerProps: {
      scanFeedback,
      onRead: (read) => void flow.checkRead(target, read),
      onSweep: openSweep,
    },
    checkByHand,
    undoEntry,
  };
}
