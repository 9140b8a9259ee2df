import { foldText } from '../shared/utils/foldText';
import type { Item } from './records';
import type { RecordView } from './recordView';
import {
  createSearchIndex,
  getSearchIndex,
  listRows,
  type SearchField,
  type SearchIndex,
} from './searchIndex';

/** A shorter term, such as the 12 of "array 12", would occur in most tag ids by chance. */
const TAG_ID_TERM = /^[0-9a-f]{4,}$/;
const COLON_SEPARATED_BYTES = /^([0-9a-f]{2}:)+[0-9a-f]{0,2}$/;

function parseTerms(query: string): string[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return words.map((word) => (COLON_SEPARATED_BYTES.test(word) ? word.replace(/:/g, '') : word));
}

function getSearchField(term: string): SearchField {
  return TAG_ID_TERM.test(term) ? 'textWithTagIds' : 'text';
}

/** Scans one joined string, which on Hermes is several times faster than a call per row. */
function findRowIndexes(index: SearchIndex, term: string): number[] {
  const { joinedText, endOffsets } = index.getField(getSearchField(term));
  const rowIndexes: number[] = [];
  let rowIndex = 0;
  for (
    let offset = joinedText.indexOf(term);
    offset >= 0;
    offset = joinedText.indexOf(term, endOffsets[rowIndex])
  ) {
    while ((endOffsets[rowIndex] ?? Infinity) <= offset) rowIndex += 1;
    rowIndexes.push(rowIndex);
  }
  return rowIndexes;
}

function findItems(items: readonly Item[], index: SearchIndex, terms: string[]): Item[] {
  // The longest term usually leaves the fewest rows for the others.
  const [firstTerm = '', ...otherTerms] = terms.sort((left, right) => right.length - left.length);
  const { itemIndexes } = index;
  let rowIndexes =
    firstTerm === '' ? itemIndexes.map((_, rowIndex) => rowIndex) : findRowIndexes(index, firstTerm);
  for (const term of otherTerms) {
    const { values } = index.getField(getSearchField(term));
    rowIndexes = rowIndexes.filter((rowIndex) => values[rowIndex]?.includes(term));
  }
  const matches: Item[] = [];
  rowIndexes.forEach((rowIndex) => {
    const item = items[itemIndexes[rowIndex] ?? -1];
    if (item !== undefined) matches.push(item);
  });
  return matches;
}

/**
 * Returns the items whose name, category or codes contain every word of `query`, sorted by name.
 * Ignores case, accents and word order. A blank `query` returns the whole catalogue.
 */
export function searchItems(view: RecordView, query: string): Item[] {
  return findItems(view.getItems(), getSearchIndex(view), parseTerms(query));
}

/** Matches as `searchItems` does and keeps the order of `items`. It keeps no index, so it suits a short list. */
export function filterItems(items: readonly Item[], query: string): Item[] {
  const terms = parseTerms(query);
  return terms.length === 0 ? [...items] : findItems(items, createSearchIndex(listRows(items)), terms);
}
