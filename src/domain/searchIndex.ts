import { createTextFolder, foldText } from '../shared/utils/foldText';
import { sortByItemName } from './itemOrder';
import type { Item } from './records';
import type { RecordView } from './recordView';

/** No search term contains it, so no match spans two values. */
const SEPARATOR = '\n';

/** `text` holds the folded name, QR code and category. */
export type SearchField = 'text' | 'textWithTagIds';

export interface SearchIndex {
  /** In result order. */
  items: readonly Item[];
  /** Returns one text for each of `items`. */
  getTexts: (field: SearchField) => string[];
}

interface CatalogueIndex {
  /** The result of `view.getItems()` that `index` was made from. */
  sourceItems: readonly Item[];
  /** For each item of `index`, its index in `sourceItems`. */
  sourceIndexes: number[];
  index: SearchIndex;
}

const indexesByView = new WeakMap<RecordView, CatalogueIndex>();

export function createSearchIndex(items: readonly Item[]): SearchIndex {
  const foldSharedText = createTextFolder();
  const texts = items.map(
    ({ name, qrCode, category }) =>
      foldSharedText(name) + SEPARATOR + foldText(qrCode ?? '') + SEPARATOR + foldSharedText(category),
  );
  // Few searches name a tag id, so this field is built on first use.
  let textsWithTagIds: string[] | undefined;
  const appendTagIds = ({ nfcUid, rfidEpc }: Item, rowIndex: number): string =>
    [texts[rowIndex], nfcUid, rfidEpc].join(SEPARATOR).toLowerCase();

  return {
    items,
    getTexts: (field) => (field === 'text' ? texts : (textsWithTagIds ??= items.map(appendTagIds))),
  };
}

function createCatalogueIndex(sourceItems: readonly Item[]): CatalogueIndex {
  const rows = sortByItemName(
    sourceItems.map((item, sourceIndex) => ({ item, sourceIndex })),
    ({ item }) => item,
  );
  return {
    sourceItems,
    sourceIndexes: rows.map(({ sourceIndex }) => sourceIndex),
    index: createSearchIndex(rows.map(({ item }) => item)),
  };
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

function updateCatalogueIndex(previous: CatalogueIndex, sourceItems: readonly Item[]): CatalogueIndex {
  if (sourceItems === previous.sourceItems) return previous;
  const haveSameTexts =
    sourceItems.length === previous.sourceItems.length &&
    previous.sourceItems.every(
      (item, index) => item === sourceItems[index] || hasSameTexts(item, sourceItems[index]),
    );
  if (!haveSameTexts) return createCatalogueIndex(sourceItems);

  const { sourceIndexes, index } = previous;
  const items = index.items.map((item, rowIndex) => sourceItems[sourceIndexes[rowIndex] ?? -1] ?? item);
  return { sourceItems, sourceIndexes, index: { ...index, items } };
}

/** The index of `view.getItems()`, sorted by name. It is built again only when a searchable text changes. */
export function getSearchIndex(view: RecordView): SearchIndex {
  const previous = indexesByView.get(view);
  const sourceItems = view.getItems();
  const current = previous ? updateCatalogueIndex(previous, sourceItems) : createCatalogueIndex(sourceItems);
  indexesByView.set(view, current);
  return current.index;
}
