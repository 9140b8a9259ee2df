import { useMemo } from 'react';

import type { Item, ItemStatus } from '../../domain/records';
import { searchItems } from '../../domain/search';
import type { ViewState } from '../../store/userStore';

export type StatusFilter = ItemStatus | 'all';

export const STATUS_FILTERS: readonly StatusFilter[] = [
  'all',
  'in_stock',
  'out',
  'in_maintenance',
  'lost',
  'written_off',
];

interface Catalogue {
  isEmpty: boolean;
  /** The count of items that match the query, whatever their status. */
  matchCount: number;
  items: readonly Item[];
}

/** Searches again only when an item changes, not on every revision. */
export function useCatalogue(viewState: ViewState, query: string, filter: StatusFilter): Catalogue {
  const { view } = viewState;
  const allItems = useMemo(() => viewState.view.getItems(), [viewState]);
  const matches = useMemo(
    () => (allItems.length === 0 ? allItems : searchItems(view, query)),
    [view, allItems, query],
  );
  const items = useMemo(
    () => (filter === 'all' ? matches : matches.filter(({ status }) => status === filter)),
    [matches, filter],
  );
  return { isEmpty: allItems.length === 0, matchCount: matches.length, items };
}
