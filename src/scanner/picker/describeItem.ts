import { getDisplayCode } from '../../domain/codes';
import type { Item } from '../../domain/records';

/** Returns a row's subtitle: the item's code, then `detail`. */
export function describeItem(item: Item, detail: string | null = item.category): string {
  return [getDisplayCode(item), detail].filter(Boolean).join(' · ');
}
