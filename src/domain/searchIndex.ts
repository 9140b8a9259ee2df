import { createTextFolder, foldText } from '../shared/utils/foldText';
import { sortByItemName } from './itemOrder';
import type { Item } from './records';
import type { RecordView } from './recordView';

/** No search term contains it, so no match spans two values. */
const SEPARATOR = '\n';

export interface SearchIndex {
  /** In result order. */
  items: readonly Item[];
  /** The folded name, QR code and category of each of `items`. */
  texts: readonly string[];
  /** The NFC UID and the EPC of each of `items`, in upper case as stored. */
  tagIds: readonly string[];
}

interface CatalogueIndex extends SearchIndex {
  /** The result of `view.getItems()` that the index was made from. */
  sourceItems: readonly Item[];
  /** For each of `sourceItems`, its index in `items`. */
  rowIndexes: readonly number[];
}

const indexesByView = new WeakMap<RecordView, CatalogueIndex>();

export function createSearchIndex(items: readonly Item[]): SearchIndex {
  const foldSharedText = createTextFolder();
  const texts = items.map(
    ({ name, qrCode, category }) =>
      foldSharedText(name) + SEPARATOR + foldText(qrCode ?? '') + SEPARATOR + foldSharedText(category),
  );
  const tagIds = items.map(({ nfcUid, rfidEpc }) => (nfcUid ?? '') + SEPARATOR + (rfidEpc ?? ''));
  return { items, texts, tagIds };
}

function createCatalogueIndex(sourceItems: readonly Item[]): CatalogueIndex {
  const rows = sortByItemName(
    sourceItems.map((item, sourceIndex) => ({ item, sourceIndex })),
    ({ item }) => item,
  );
  const rowIndexes = sourceItems.map(() => 0);
  rows.forEach(({ sourceIndex }, rowIndex) => (rowIndexes[sourceIndex] = rowIndex));
  return { ...createSearchIndex(rows.map(({ item }) => item)), sourceItems, rowIndexes };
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
  const { sourceItems: previousItems, rowIndexes } = previous;
  if (sourceItems === previousItems) return previous;
  if (sourceItems.length !== previousItems.length) return createCatalogueIndex(sourceItems);

  const items = previous.items.slice();
  for (let sourceIndex = 0; sourceIndex < sourceItems.length; sourceIndex++) {
    const item = sourceItems[sourceIndex];
    if (item === previousItems[sourceIndex]) continue;
    const rowIndex = rowIndexes[sourceIndex];
    if (!item || rowIndex === undefined || !hasSameTexts(item, items[rowIndex])) {
      return createCatalogueIndex(sourceItems);
    }
    items[rowIndex] = item;
  }
  return { ...previous, sourceItems, items };
}

/** The index of `view.getItems()`, sorted by name. It is built again only when a searchable text changes. */
export function getSearchIndex(view: RecordView): SearchIndex {
  const previous = indexesByView.get(view);
  const sourceItems = view.getItems();
  const index = previous ? updateCatalogueIndex(previous, sourceItems) : createCatalogueIndex(sourceItems);
  indexesByView.set(view, index);
  return index;
}
