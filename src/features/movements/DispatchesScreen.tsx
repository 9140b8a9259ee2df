import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listMovements } from '../../domain/dispatchLists';
import type { Movement } from '../../domain/records';
import { DISPATCH_DRAFT } from '../../scanner/check/dispatchDraft';
import { Banner } from '../../shared/components/Banner';
import { CardList } from '../../shared/components/CardList';
import { EmptyState } from '../../shared/components/EmptyState';
import { Fab } from '../../shared/components/Fab';
import { FilterChips } from '../../shared/components/FilterChips';
import { Header } from '../../shared/components/Header';
import { Screen } from '../../shared/components/Screen';
import type { RootScreenProps } from '../../shared/routes';
import { joinParts } from '../../shared/utils/joinText';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords, useStoredValue } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { DispatchRow } from './DispatchRow';
import { DRAFT_DETAILS, hasDraftContent } from './draftDetails';

const STATUSES = ['open', 'closed'] as const;

export function DispatchesScreen({ navigation }: RootScreenProps<'Dispatches'>): ReactElement {
  const { t } = useTranslation(['movements', 'common']);
  const session = useSession();
  const [status, setStatus] = useState<Movement['status']>('open');
  const movements = useRecords((view) => listMovements(view, status), [status]);
  const hasAnyMovement = useRecords((view) => view.getMovements().length > 0, []);
  const [details] = useStoredValue(DRAFT_DETAILS);
  const [entries] = useStoredValue(DISPATCH_DRAFT);
  const openForm = (): void => navigation.navigate('NewDispatch');

  const listHeader = (
    <>
      {hasDraftContent({ ...details, entries }) && (
        <Banner
          tone="info"
          icon="pencil-outline"
          title={t('list.draftTitle')}
          message={joinParts([
            details.destination || details.reason,
            t('common:itemCount', { count: entries.length }),
          ])}
          onPress={openForm}
        />
      )}
      {hasAnyMovement && (
        <FilterChips
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('list.title')} onBack={() => navigation.goBack()} />}
      banner={<SyncBanner />}
      fab={movements.length > 0 && <Fab accessibilityLabel={t('form.title')} onPress={openForm} />}
    >
      <CardList
        hasFab
        sections={[{ key: status, rows: movements }]}
        getRowKey={(movement) => movement.id}
        renderRow={(movement) => (
          <DispatchRow
            movement={movement}
            onPress={() => navigation.navigate('DispatchDetail', { movementId: movement.id })}
          />
        )}
        header={listHeader}
        onRefresh={() => session.syncNow()}
        empty={
          <EmptyState
            icon="truck-outline"
            title={t(`list.empty.${status}.title`)}
            message={t(`list.empty.${status}.message`)}
            action={{ label: t('form.title'), icon: 'plus', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}
