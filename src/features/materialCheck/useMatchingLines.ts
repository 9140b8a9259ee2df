import { useMemo } from 'react';

import type { LineEntry, OrderedLines } from '../../domain/lineGroups';
import { filterItems } from '../../domain/search';

export function useMatchingLines(lines: OrderedLines, query: string): OrderedLines {
  return useMemo(() => {
    if (query.trim() === '') return lines;
    const items = lines.byName.map(({ item }) => item);
    const matchingItems = new Set(filterItems(items, query));
    const isMatch = ({ item }: LineEntry): boolean => matchingItems.has(item);
    return { byName: lines.byName.filter(isMatch), byRecency: lines.byRecency.filter(isMatch) };
  }, [lines, query]);
}
