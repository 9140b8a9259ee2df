import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultScope, listEventsInScope, listEventsOnDay, type AgendaScope } from '../../domain/agenda';
import { listEventsWithGearOut } from '../../domain/missingItems';
import { Banner } from '../../shared/components/Banner';
import { EmptyState } from '../../shared/components/EmptyState';
import { FilterChips } from '../../shared/components/FilterChips';
import { Screen } from '../../shared/components/Screen';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { WeekStrip } from '../../shared/components/WeekStrip';
import { useFormat } from '../../shared/i18n/useFormat';
import { listWeekDays, toDateKey } from '../../shared/utils/dates';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords, useUser } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';
import { AgendaHeader } from './AgendaHeader';
import { EventCard } from './EventCard';

const SCOPES: readonly AgendaScope[] = ['mine', 'all'];

export function AgendaScreen(): ReactElement {
  const { t } = useTranslation('agenda');
  const { formatDay } = useFormat();
  const navigation = useNavigation();
  const session = useSession();
  const user = useUser();
  const nowMs = useServerNow();
  const today = toDateKey(nowMs);
  const [scope, setScope] = useState(getDefaultScope(user.role));
  // Null follows today, so the agenda moves on at midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? today;

  const { events, markedDates, companyEventCount, overdueEventCount } = useRecords(
    (view) => {
      const eventsInScope = listEventsInScope(view, scope, user.id);
      return {
        events: listEventsOnDay(eventsInScope, date),
        markedDates: new Set(
          listWeekDays(date).filter((day) => listEventsOnDay(eventsInScope, day).length > 0),
        ),
        companyEventCount: listEventsOnDay(view.getEvents(), date).length,
        overdueEventCount: listEventsWithGearOut(view, nowMs).length,
      };
    },
    [scope, user.id, date, nowMs],
  );

  return (
    <Screen
      hasTabBar
      onRefresh={() => session.syncNow()}
      banner={<SyncBanner />}
      header={
        <AgendaHeader userName={user.name} nowMs={nowMs}>
          <WeekStrip
            selectedDate={date}
            today={today}
            markedDates={markedDates}
            onSelect={(day) => setChosenDate(day === today ? null : day)}
          />
        </AgendaHeader>
      }
    >
      {overdueEventCount > 0 && (
        <Banner
          tone="warning"
          icon="truck-alert-outline"
          title={t('gearStillOut.noticeTitle')}
          message={t('gearStillOut.eventCount', { count: overdueEventCount })}
          onPress={() => navigation.navigate('GearStillOut')}
        />
      )}
      <SectionHeader
        title={formatDay(date)}
        right={
          <FilterChips
            isWrapping
            options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        }
      />
      {events.map((event) => (
        <EventCard
          key={event.id}
          event={event}
          date={date}
          nowMs={nowMs}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      ))}
      {events.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('empty.title')}
          message={
            companyEventCount > 0 ? t('empty.otherEvents', { count: companyEventCount }) : t('empty.message')
          }
          action={
            companyEventCount > 0 ? { label: t('empty.showAll'), onPress: () => setScope('all') } : undefined
          }
        />
      )}
    </Screen>
  );
}
