import { foldText } from '../shared/utils/foldText';
import { getDisplayCode } from './codes';
import { compareText, mergeSorted } from './itemOrder';
import type { Item } from './records';
import type { RecordView } from './recordView';

/** No search term contains it, so no match spans two values. */
const SEPARATOR = '\n';

export type SearchField = 'text' | 'textWithTagIds';

/** `text` holds the folded name, QR code and category. */
export interface SearchEntry extends Record<SearchField, string> {
  item: Item;
  sortKey: string;
}

/** One field of all entries as one string, with the offset at which each entry ends. */
interface JoinedField {
  text: string;
  endOffsets: number[];
}

export interface SearchIndex {
  source: readonly Item[];
  /** Sorted by name, then code. */
  entries: SearchEntry[];
  joinedFields: Record<SearchField, JoinedField>;
}

const indexesByView = new WeakMap<RecordView, SearchIndex>();

export function createEntries(items: readonly Item[]): SearchEntry[] {
  // Many units share a name or a category, and folding is the costly step on Hermes.
  const foldedTexts = new Map<string, string>();
  function foldSharedText(text: string): string {
    const folded = foldedTexts.get(text) ?? foldText(text);
    foldedTexts.set(text, folded);
    return folded;
  }
  return items.map((item) => {
    const name = foldSharedText(item.name);
    const text = [name, foldText(item.qrCode ?? ''), foldSharedText(item.category)].join(SEPARATOR);
    return {
      item,
      text,
      textWithTagIds: [text, item.nfcUid?.toLowerCase(), item.rfidEpc?.toLowerCase()].join(SEPARATOR),
      sortKey: name + SEPARATOR + (getDisplayCode(item) ?? item.id),
    };
  });
}

function compareEntries(left: SearchEntry, right: SearchEntry): number {
  return compareText(left.sortKey, right.sortKey);
}

function joinField(entries: SearchEntry[], field: SearchField): JoinedField {
  const values = entries.map((entry) => entry[field]);
  let endOffset = 0;
  return {
    text: values.join(SEPARATOR),
    endOffsets: values.map((value) => (endOffset += value.length + SEPARATOR.length)),
  };
}

/** Folds and sorts only the items that differ from those of the previous call. */
export function getSearchIndex(view: RecordView): SearchIndex {
  const source = view.getItems();
  const previous = indexesByView.get(view);
  if (previous?.source === source) return previous;

  const previousSource = previous?.source ?? [];
  const staleItems = new Set(previousSource.filter((item, index) => item !== source[index]));
  const newEntries = createEntries(source.filter((item, index) => item !== previousSource[index]));
  const entries = mergeSorted(
    previous?.entries.filter((entry) => !staleItems.has(entry.item)) ?? [],
    newEntries.sort(compareEntries),
    compareEntries,
  );
  const joinedFields = {
    text: joinField(entries, 'text'),
    textWithTagIds: joinField(entries, 'textWithTagIds'),
  };
  const index = { source, entries, joinedFields };
  indexesByView.set(view, index);
  return index;
}
