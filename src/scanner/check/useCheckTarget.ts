import { useMemo } from 'react';

import type { CheckTarget } from '../../domain/evaluateScan';
import type { ScanTarget } from '../../shared/scanTypes';
import { useStoredValue } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { DISPATCH_DRAFT, toCheckTarget } from './dispatchDraft';

export function useCheckTarget(target: ScanTarget): CheckTarget {
  const session = useSession();
  const [draft] = useStoredValue(DISPATCH_DRAFT);
  return useMemo(() => toCheckTarget(session.view, target, draft), [session, target, draft]);
}
