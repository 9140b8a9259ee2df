import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ATTENDANCE_STATUSES,
  canMarkAttendance,
  countAttendance,
  listRoster,
  planLeadMark,
  planMarkRestPresent,
  type AttendanceStatus,
} from '../../domain/attendance';
import { ATTENDANCE_APPEARANCES } from '../../shared/components/attendanceAppearances';
import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { CountTile } from '../../shared/components/CountTile';
import { EmptyState } from '../../shared/components/EmptyState';
import { EventHeader } from '../../shared/components/EventHeader';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords, useUser } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { styles } from './AttendanceScreen.styles';
import { RosterRow } from './RosterRow';

export function AttendanceScreen({ route, navigation }: RootScreenProps<'Attendance'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation(['attendance', 'common']);
  const session = useSession();
  const user = useUser();
  const showSaveError = useSaveErrorToast();
  const event = useRecords((view) => view.getEvent(eventId), [eventId]);
  const roster = useRecords((view) => (event ? listRoster(view, event) : []), [event]);
  const counts = countAttendance(roster);
  const goBack = (): void => navigation.goBack();

  if (!event) return <RemovedScreen title={t('title')} onBack={goBack} />;

  const header = <EventHeader title={t('title')} event={event} onBack={goBack} />;
  if (!canMarkAttendance(event, user)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-lock-outline"
          tone="warning"
          title={t('notPermittedTitle')}
          message={t('notPermittedMessage')}
          action={{ label: t('common:actions.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const markMember = (userId: string, status: AttendanceStatus): Promise<unknown> =>
    session.runAction((context) => planLeadMark(context, eventId, userId, status)).catch(showSaveError);
  const markRestPresent = (): Promise<unknown> =>
    session.runAction((context) => planMarkRestPresent(context, eventId)).catch(showSaveError);
  const hasUnmarkedCrew = counts.unmarked > 0;

  return (
    <Screen
      isScrollable={false}
      header={header}
      banner={<SyncBanner />}
      footer={
        hasUnmarkedCrew && (
          <Button isFlexible icon="check-all" label={t('markRestPresent')} onPress={markRestPresent} />
        )
      }
    >
      <CardList
        sections={[{ key: 'crew', title: t('crew'), count: roster.length, tone: 'info', rows: roster }]}
        getRowKey={({ member }) => member.id}
        renderRow={(entry) => (
          <RosterRow entry={entry} onMark={(status) => markMember(entry.member.id, status)} />
        )}
        hasFooter={hasUnmarkedCrew}
        onRefresh={() => session.syncNow()}
        header={
          <View style={styles.summary}>
            {ATTENDANCE_STATUSES.map((status) => (
              <CountTile
                key={status}
                count={counts[status]}
                label={t(`common:attendanceStatus.${status}`)}
                tone={ATTENDANCE_APPEARANCES[status].tone}
              />
            ))}
          </View>
        }
      />
    </Screen>
  );
}
