import { createTextFolder, foldText } from '../shared/utils/foldText';
import { sortByItemName } from './itemOrder';
import type { Item } from './records';
import type { RecordView } from './recordView';

/** No search term contains it, so no match spans two values. */
const SEPARATOR = '\n';

/** `text` holds the folded name, QR code and category. */
export type SearchField = 'text' | 'textWithTagIds';

/** One field of all rows, also as one string with the offset at which each row ends. */
interface FieldTexts {
  values: string[];
  joinedText: string;
  endOffsets: number[];
}

/** Its rows are positions in a list of items, so it stays valid while only their statuses change. */
export interface SearchIndex {
  /** For each row, the item's index in the list. */
  itemIndexes: number[];
  getField(field: SearchField): FieldTexts;
}

const indexesByView = new WeakMap<RecordView, { items: readonly Item[]; index: SearchIndex }>();

function joinValues(values: string[]): FieldTexts {
  let endOffset = 0;
  return {
    values,
    joinedText: values.join(SEPARATOR),
    endOffsets: values.map((value) => (endOffset += value.length + SEPARATOR.length)),
  };
}

/** `rows` are in result order. */
export function createSearchIndex(rows: readonly { item: Item; itemIndex: number }[]): SearchIndex {
  const foldSharedText = createTextFolder();
  const text = joinValues(
    rows.map(
      ({ item }) =>
        foldSharedText(item.name) +
        SEPARATOR +
        foldText(item.qrCode ?? '') +
        SEPARATOR +
        foldSharedText(item.category),
    ),
  );
  // Few searches name a tag id, so this field is built on first use.
  let textWithTagIds: FieldTexts | undefined;
  const appendTagIds = ({ item }: { item: Item }, rowIndex: number): string =>
    [text.values[rowIndex], item.nfcUid, item.rfidEpc].join(SEPARATOR).toLowerCase();

  return {
    itemIndexes: rows.map(({ itemIndex }) => itemIndex),
    getField: (field) => (field === 'text' ? text : (textWithTagIds ??= joinValues(rows.map(appendTagIds)))),
  };
}

export function listRows(items: readonly Item[]): { item: Item; itemIndex: number }[] {
  return items.map((item, itemIndex) => ({ item, itemIndex }));
}

function hasSameTexts(left: Item, right: Item | undefined): boolean {
  return (
    left.id === right?.id &&
    left.name === right.name &&
    left.category === right.category &&
    left.qrCode === right.qrCode &&
    left.nfcUid === right.nfcUid &&
    left.rfidEpc === right.rfidEpc
  );
}

function haveSameTexts(left: readonly Item[], right: readonly Item[]): boolean {
  if (left === right) return true;
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index] || hasSameTexts(item, right[index]))
  );
}

/** The index of `view.getItems()`, sorted by name. It is built again only when a searchable text changes. */
export function getSearchIndex(view: RecordView): SearchIndex {
  const items = view.getItems();
  const previous = indexesByView.get(view);
  const index =
    previous && haveSameTexts(previous.items, items)
      ? previous.index
      : createSearchIndex(sortByItemName(listRows(items), ({ item }) => item));
  indexesByView.set(view, { items, index });
  return index;
}
