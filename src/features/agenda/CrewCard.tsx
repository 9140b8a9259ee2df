import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ATTENDANCE_STATUSES, countAttendance, listRoster } from '../../domain/attendance';
import type { Event } from '../../domain/records';
import { ATTENDANCE_APPEARANCES } from '../../shared/components/attendanceAppearances';
import { Avatar } from '../../shared/components/Avatar';
import { AvatarStack } from '../../shared/components/AvatarStack';
import { BottomSheet } from '../../shared/components/BottomSheet';
import { Chip } from '../../shared/components/Chip';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { useRecords, useUser } from '../../sync/hooks';
import { CheckInRow } from './CheckInRow';

export function CrewCard({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation(['agenda', 'common']);
  const user = useUser();
  const [isRosterVisible, setIsRosterVisible] = useState(false);
  const roster = useRecords((view) => listRoster(view, event), [event]);
  const counts = countAttendance(roster);
  const hasCrew = roster.length > 0;
  const title = t('crew.title', { count: roster.length });
  const summary = ATTENDANCE_STATUSES.filter((status) => counts[status] > 0)
    .map((status) => t(`crew.${status}`, { count: counts[status] }))
    .join(', ');

  return (
    <>
      <RowGroup>
        <ListRow
          left={<IconTile icon="account-group-outline" />}
          title={title}
          subtitle={hasCrew ? summary || t('crew.noMarks') : t('crew.noCrew')}
          right={<AvatarStack names={roster.map(({ member }) => member.name)} />}
          onPress={hasCrew ? () => setIsRosterVisible(true) : undefined}
        />
        {event.crewIds.includes(user.id) && <CheckInRow eventId={event.id} />}
      </RowGroup>
      <BottomSheet isVisible={isRosterVisible} title={title} onClose={() => setIsRosterVisible(false)}>
        <RowGroup>
          {roster.map(({ member, mark }) => (
            <ListRow
              key={member.id}
              left={<Avatar name={member.name} />}
              title={member.name}
              subtitle={t(`common:role.${member.role}`)}
              right={
                mark && (
                  <Chip
                    label={t(`common:attendanceStatus.${mark.status}`)}
                    tone={ATTENDANCE_APPEARANCES[mark.status].tone}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
