import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listItemsInMaintenance } from '../../domain/maintenance';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';
import { MaintenanceRow } from './MaintenanceRow';

export function MaintenanceScreen({ navigation }: RootScreenProps<'Maintenance'>): ReactElement {
  const { t } = useTranslation('maintenance');
  const session = useSession();
  const nowMs = useServerNow();
  const rows = useRecords(listItemsInMaintenance, []);

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
      banner={<SyncBanner />}
    >
      <CardList
        sections={[{ key: 'open', title: t('list.open'), count: rows.length, tone: 'warning', rows }]}
        getRowKey={({ item }) => item.id}
        renderRow={(entry) => <MaintenanceRow entry={entry} nowMs={nowMs} />}
        footer={
          rows.length > 0 && (
            <Text variant="secondary" isCentered>
              {t('list.hint')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="wrench-check-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.reportIncident'),
              icon: 'plus',
              onPress: () => navigation.navigate('NewIncident', {}),
            }}
          />
        }
        onRefresh={() => session.syncNow()}
      />
    </Screen>
  );
}
