import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findItemByRead } from '../../domain/codes';
import { EmptyState } from '../../shared/components/EmptyState';
import { Fab } from '../../shared/components/Fab';
import { FilterChips } from '../../shared/components/FilterChips';
import { Header } from '../../shared/components/Header';
import { NoResultsState } from '../../shared/components/NoResultsState';
import { Screen } from '../../shared/components/Screen';
import { SearchField } from '../../shared/components/SearchField';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useViewState } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { CatalogueList } from './CatalogueList';
import { styles } from './EquipmentScreen.styles';
import { EquipmentTiles } from './EquipmentTiles';
import { STATUS_FILTERS, useCatalogue, type StatusFilter } from './useCatalogue';

export function EquipmentScreen(): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const viewState = useViewState();
  const [typedQuery, setTypedQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const query = typedQuery.trim();
  const { isEmpty, matchCount, items } = useCatalogue(viewState, query, filter);

  const registerItem = (): void => navigation.navigate('RegisterItem', {});
  const getFilterName = (value: StatusFilter): string =>
    value === 'all' ? t('equipment.all') : t(`common:itemStatus.${value}`);
  const filterOptions = STATUS_FILTERS.map((value) => ({
    value,
    label:
      value === filter
        ? t('equipment.filterWithCount', { filter: getFilterName(value), count: items.length })
        : getFilterName(value),
  }));

  const filterChips = <FilterChips options={filterOptions} value={filter} onChange={setFilter} />;

  // A keyboard-mode barcode scanner types the code and then presses Enter.
  function openTypedCode(code: string): void {
    const item = findItemByRead(session.view, { code, method: 'manual' });
    if (item) navigation.navigate('ItemDetail', { itemId: item.id });
  }

  function renderEmptyState(): ReactElement {
    if (isEmpty) {
      return (
        <EmptyState
          icon="package-variant-closed"
          title={t('equipment.emptyTitle')}
          message={t('equipment.emptyMessage')}
          action={{ label: t('register.title'), icon: 'plus', onPress: registerItem }}
        />
      );
    }
    if (matchCount === 0) return <NoResultsState query={query} />;
    return (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title={t('equipment.noMatchTitle')}
        message={t('equipment.noMatchMessage', { status: getFilterName(filter) })}
        secondaryAction={{ label: t('equipment.showAll'), onPress: () => setFilter('all') }}
      />
    );
  }

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      banner={<SyncBanner />}
      fab={!isEmpty && <Fab accessibilityLabel={t('register.title')} onPress={registerItem} />}
      header={
        <Header title={t('common:tabs.Equipment')}>
          <SearchField
            value={typedQuery}
            onChangeText={setTypedQuery}
            onSubmitEditing={({ nativeEvent }) => openTypedCode(nativeEvent.text)}
            placeholder={t('equipment.searchPlaceholder')}
          />
        </Header>
      }
    >
      {!isEmpty && query !== '' && <View style={styles.searchFilters}>{filterChips}</View>}
      <CatalogueList
        scrollResetKey={query}
        items={items}
        empty={renderEmptyState()}
        header={
          !isEmpty &&
          query === '' && (
            <>
              <EquipmentTiles view={viewState.view} />
              {filterChips}
            </>
          )
        }
        footer={isEmpty && <EquipmentTiles view={viewState.view} />}
      />
    </Screen>
  );
}
