import { useTranslation } from 'react-i18next';

import type { Attendance } from '../domain/records';
import { useFormat } from '../shared/i18n/useFormat';
import { useRecords, useUser } from './hooks';
import { useServerNow } from './useServerNow';

/** Says who made an attendance mark and when. */
export function useMarkDescription(mark: Attendance | undefined): string {
  const { t } = useTranslation(['attendance', 'common']);
  const { formatRecent } = useFormat();
  const user = useUser();
  const nowMs = useServerNow();
  const author = useRecords((view) => mark && view.getCrewMember(mark.markedBy), [mark]);

  if (!mark) return t('notMarked');
  const time = formatRecent(mark.at, nowMs);
  if (mark.markedBy === mark.userId && mark.status === 'present') return t('checkedIn', { time });
  if (mark.markedBy === user.id) return t('markedByYou', { time });
  return t('markedBy', { name: author?.name ?? t('common:unknownPerson'), time });
}
