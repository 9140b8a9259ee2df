import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ATTENDANCE_STATUSES, type AttendanceStatus, type RosterEntry } from '../../domain/attendance';
import { ATTENDANCE_APPEARANCES } from '../../shared/components/attendanceAppearances';
import { Avatar } from '../../shared/components/Avatar';
import { ListRow } from '../../shared/components/ListRow';
import { RowAttachment } from '../../shared/components/RowAttachment';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { useMarkDescription } from '../../sync/useMarkDescription';

interface RosterRowProps {
  entry: RosterEntry;
  onMark: (status: AttendanceStatus) => Promise<unknown>;
}

export function RosterRow({ entry: { member, mark }, onMark }: RosterRowProps): ReactElement {
  const { t } = useTranslation();
  const markDescription = useMarkDescription(mark);
  const options = ATTENDANCE_STATUSES.map((value) => ({
    value,
    label: t(`attendanceStatus.${value}`),
    tone: ATTENDANCE_APPEARANCES[value].tone,
  }));

  return (
    <View>
      <ListRow left={<Avatar name={member.name} />} title={member.name} subtitle={markDescription} />
      <RowAttachment>
        <SegmentedControl
          accessibilityLabel={member.name}
          options={options}
          value={mark?.status ?? null}
          onChange={onMark}
        />
      </RowAttachment>
    </View>
  );
}
