import { subWeeks } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareText } from '../../domain/itemOrder';
import type { Incident, IncidentCategory } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { Fab } from '../../shared/components/Fab';
import { FilterChips } from '../../shared/components/FilterChips';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';
import { CATEGORIES } from './categories';
import { IncidentRow } from './IncidentRow';
import { UnfinishedReports } from './UnfinishedReports';

export function IncidentsScreen({ navigation }: RootScreenProps<'Incidents'>): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const session = useSession();
  const nowMs = useServerNow();
  const [filter, setFilter] = useState<IncidentCategory | 'all'>('all');
  const incidents = useRecords(
    (view) => [...view.getIncidents()].sort((left, right) => compareText(right.at, left.at)),
    [],
  );
  const rows = incidents.filter(({ category }) => filter === 'all' || category === filter);
  const hasIncidents = incidents.length > 0;
  const weekAgoAt = subWeeks(nowMs, 1).toISOString();
  const isInPastWeek = ({ at }: Incident): boolean => at >= weekAgoAt;

  function openForm(): void {
    // A filter could hide the new incident.
    setFilter('all');
    navigation.navigate('NewIncident', {});
  }

  const filterOptions = [
    { value: 'all' as const, label: t('list.all') },
    ...CATEGORIES.map((value) => ({ value, label: t(`common:incidentCategory.${value}`) })),
  ];
  const emptyState = hasIncidents ? (
    <EmptyState
      icon="filter-outline"
      tone="neutral"
      title={t('list.noMatchTitle')}
      secondaryAction={{ label: t('list.showAll'), onPress: () => setFilter('all') }}
    />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('report'), icon: 'plus', onPress: openForm }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('list.title')} onBack={() => navigation.goBack()} />}
      banner={<SyncBanner />}
      fab={hasIncidents && <Fab accessibilityLabel={t('report')} onPress={openForm} />}
    >
      <CardList
        sections={[
          { key: 'pastWeek', title: t('list.pastWeek'), rows: rows.filter(isInPastWeek) },
          { key: 'earlier', title: t('list.earlier'), rows: rows.filter((row) => !isInPastWeek(row)) },
        ]}
        getRowKey={({ id }) => id}
        renderRow={(incident) => <IncidentRow incident={incident} />}
        header={
          <>
            <UnfinishedReports />
            {hasIncidents && <FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
          </>
        }
        empty={emptyState}
        hasFab={hasIncidents}
        onRefresh={() => session.syncNow()}
      />
    </Screen>
  );
}
