import { useTranslation } from 'react-i18next';

import type { PickLine } from '../../domain/records';
import { joinParts } from '../../scanner/check/checkText';
import { useFormat } from '../../shared/i18n/useFormat';
import { useSession } from '../../sync/SessionContext';

/** Returns a function that says who gave a line its stage, and when. */
export function useDescribeLastScan(): (line: PickLine, nowMs: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { view, user } = useSession();

  return ({ updatedBy, updatedAt }, nowMs) => {
    const colleague = updatedBy === null ? undefined : view.getCrewMember(updatedBy);
    const author = updatedBy === user.id ? t('you') : (colleague?.name ?? t('unknownPerson'));
    return joinParts([author, format.formatRecent(updatedAt, nowMs)]);
  };
}
