import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import type { Item } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { useViewState } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { ItemRow } from './ItemRow';

interface CatalogueListProps {
  items: readonly Item[];
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
  scrollResetKey: string;
}

export function CatalogueList({ items, ...listProps }: CatalogueListProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  // A row also names its item's job.
  const viewState = useViewState();
  const sections = useMemo(() => [{ key: 'items', rows: items }], [items]);
  const renderRow = useCallback(
    (item: Item) => (
      <ItemRow item={item} onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })} />
    ),
    [navigation],
  );

  return (
    <CardList
      {...listProps}
      hasTabBar
      hasFab
      sections={sections}
      extraData={viewState}
      getRowKey={(item) => item.id}
      renderRow={renderRow}
      onRefresh={() => session.syncNow()}
    />
  );
}
