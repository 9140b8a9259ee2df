import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkippedItem } from '../../domain/evaluateScan';
import { describeSkip } from './checkText';

export function useCheckText(): { describeSkip: (skipped: SkippedItem) => string } {
  const { t } = useTranslation(['check', 'common']);
  return useMemo(() => ({ describeSkip: (skipped) => describeSkip(t, skipped) }), [t]);
}
