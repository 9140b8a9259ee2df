import { useTranslation } from 'react-i18next';

import { useFormat } from '../shared/i18n/useFormat';
import { useSession } from './SessionContext';

/** Returns a function that says who made a record, and when: "Jo Marsh · 09:14". */
export function useDescribeAuthor(): (userId: string | null, at: string, nowMs?: number) => string {
  const { t } = useTranslation();
  const { formatRecent } = useFormat();
  const session = useSession();

  return (userId, at, nowMs = session.getNowMs()) => {
    const colleague = userId === null ? undefined : session.view.getCrewMember(userId);
    const author = userId === session.user.id ? t('you') : (colleague?.name ?? t('unknownPerson'));
    return `${author} · ${formatRecent(at, nowMs)}`;
  };
}
