import type { Item } from '../../domain/records';
import { foldText } from '../../shared/utils/foldText';

const MAX_SUGGESTION_COUNT = 8;

/** The distinct categories, the most used first. */
export function listCategories(items: readonly Item[]): string[] {
  const itemCounts = new Map<string, number>();
  for (const { category } of items) itemCounts.set(category, (itemCounts.get(category) ?? 0) + 1);
  return Array.from(itemCounts)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([category]) => category);
}

/** The categories that contain `typedText`, ignoring case and accents. */
export function suggestCategories(categories: readonly string[], typedText: string): string[] {
  const term = foldText(typedText.trim());
  return categories.filter((category) => foldText(category).includes(term)).slice(0, MAX_SUGGESTION_COUNT);
}
