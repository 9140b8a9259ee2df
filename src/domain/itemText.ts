import { joinParts } from '../shared/utils/joinText';
import { getDisplayCode } from './codes';
import type { Item } from './records';

/** The item's name and code, for a message. */
export function getItemLabel(item: Item): string {
  return joinParts([item.name, getDisplayCode(item)]);
}

/** The item's code and `detail`, for the line beneath its name. */
export function getItemSubtitle(item: Item, detail: string | null = item.category): string {
  return joinParts([getDisplayCode(item), detail]);
}

/** Tells an item from others of the same name. */
export function getCodeOrName(item: Item): string {
  return getDisplayCode(item) ?? item.name;
}
