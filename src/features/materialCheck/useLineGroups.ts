import { useMemo } from 'react';

import type { LineEntry, LineGroups } from '../../domain/lineGroups';
import { createLineGroupSelector } from '../../domain/lineGroups';
import { filterItems } from '../../domain/search';
import type { CheckStage } from '../../shared/scanTypes';
import { useRecords } from '../../sync/hooks';

function filterEntries(entries: readonly LineEntry[], query: string): LineEntry[] {
  const items = entries.map(({ item }) => item);
  const matchingItems = new Set(filterItems(items, query));
  return entries.filter(({ item }) => matchingItems.has(item));
}

/** The tab's groups, with only the lines that match `query`. */
export function useLineGroups(eventId: string, stage: CheckStage, query: string): LineGroups {
  const selectGroups = useMemo(() => createLineGroupSelector(eventId, stage), [eventId, stage]);
  const groups = useRecords(selectGroups, [selectGroups]);

  return useMemo(() => {
    if (query === '') return groups;
    return {
      pending: filterEntries(groups.pending, query),
      checked: filterEntries(groups.checked, query),
      returned: filterEntries(groups.returned, query),
    };
  }, [groups, query]);
}
