import { useMemo, type ReactElement } from 'react';

import { FilterChips } from '../../shared/components/FilterChips';
import { useCompactLayout } from '../../shared/hooks/useCompactLayout';
import { useRecords } from '../../sync/hooks';
import { listCategories, suggestCategories } from './categories';

interface CategorySuggestionsProps {
  typedText: string;
  onSelect: (category: string) => void;
}

export function CategorySuggestions({ typedText, onSelect }: CategorySuggestionsProps): ReactElement | null {
  const { cardPadding } = useCompactLayout();
  const items = useRecords((view) => view.getItems(), []);
  const categories = useMemo(() => listCategories(items), [items]);
  const options = suggestCategories(categories, typedText).map((value) => ({ value, label: value }));
  if (options.length === 0) return null;
  return <FilterChips options={options} value={typedText} onChange={onSelect} parentPadding={cardPadding} />;
}
