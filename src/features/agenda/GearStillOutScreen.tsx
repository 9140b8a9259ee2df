import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listEventsWithGearOut } from '../../domain/missingItems';
import { CardList } from '../../shared/components/CardList';
import { Chip } from '../../shared/components/Chip';
import { EmptyState } from '../../shared/components/EmptyState';
import { Header } from '../../shared/components/Header';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import { useFormat } from '../../shared/i18n/useFormat';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';

export function GearStillOutScreen({ navigation }: RootScreenProps<'GearStillOut'>): ReactElement {
  const { t } = useTranslation(['agenda', 'common']);
  const { formatDate } = useFormat();
  const session = useSession();
  const nowMs = useServerNow();
  const rows = useRecords((view) => listEventsWithGearOut(view, nowMs), [nowMs]);
  const goBack = (): void => navigation.goBack();

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('gearStillOut.title')} onBack={goBack} />}
      banner={<SyncBanner />}
    >
      <CardList
        sections={[{ key: 'events', rows }]}
        getRowKey={({ event }) => event.id}
        onRefresh={() => session.syncNow()}
        header={rows.length > 0 && <Text color="textSecondary">{t('gearStillOut.explanation')}</Text>}
        empty={
          <EmptyState
            icon="truck-check-outline"
            title={t('gearStillOut.emptyTitle')}
            message={t('gearStillOut.emptyMessage')}
            action={{ label: t('common:actions.goBack'), onPress: goBack }}
          />
        }
        renderRow={({ event, itemCount }) => (
          <ListRow
            left={<IconTile icon="truck-alert-outline" tone="warning" />}
            title={event.name}
            subtitle={t('gearStillOut.ended', { date: formatDate(event.endAt) })}
            right={<Chip tone="danger" label={t('common:itemCount', { count: itemCount })} />}
            onPress={() => navigation.navigate('MissingItems', { eventId: event.id })}
          />
        )}
      />
    </Screen>
  );
}
