import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { planSelfCheckIn } from '../../domain/attendance';
import { ATTENDANCE_APPEARANCES } from '../../shared/components/attendanceAppearances';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useRecords, useUser } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useMarkDescription } from '../../sync/useMarkDescription';

export function CheckInRow({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation('agenda');
  const session = useSession();
  const user = useUser();
  const showSaveError = useSaveErrorToast();
  const mark = useRecords((view) => view.getAttendance(eventId, user.id), [eventId, user.id]);
  const markDescription = useMarkDescription(mark);

  if (mark) {
    return (
      <ListRow
        left={<IconTile {...ATTENDANCE_APPEARANCES[mark.status]} />}
        title={t(`checkIn.status.${mark.status}`)}
        subtitle={markDescription}
      />
    );
  }
  return (
    <ListRow
      left={<IconTile icon="account-check-outline" />}
      title={t('checkIn.title')}
      subtitle={t(user.role === 'lead' ? 'checkIn.leadHint' : 'checkIn.hint')}
      action={{
        label: t('checkIn.action'),
        onPress: () => session.runAction((context) => planSelfCheckIn(context, eventId)).catch(showSaveError),
      }}
    />
  );
}
