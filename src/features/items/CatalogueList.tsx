import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { Item } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { useSession } from '../../sync/SessionContext';
import { ItemRow } from './ItemRow';

/** A virtualised list still computes a layout for every row, so it receives a large catalogue in pages. */
const PAGE_ROW_COUNT = 200;

interface CatalogueListProps {
  items: readonly Item[];
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
  onOpenItem: (itemId: string) => void;
}

export function CatalogueList({ items, onOpenItem, ...slots }: CatalogueListProps): ReactElement {
  const session = useSession();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const sections = useMemo(() => [{ key: 'items', rows: items.slice(0, rowCount) }], [items, rowCount]);

  return (
    <CardList
      {...slots}
      hasTabBar
      hasFab
      sections={sections}
      getRowKey={(item) => item.id}
      renderRow={(item) => <ItemRow item={item} onPress={() => onOpenItem(item.id)} />}
      onRefresh={() => session.syncNow()}
      onEndReached={() => {
        if (rowCount < items.length) setRowCount(rowCount + PAGE_ROW_COUNT);
      }}
    />
  );
}
