import { foldText } from '../shared/utils/foldText';
import type { Item } from './records';
import type { RecordView } from './recordView';
import {
  createEntries,
  getSearchIndex,
  type SearchEntry,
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

/** Scans one joined string, which on Hermes is several times faster than a call per entry. */
function findEntries(index: SearchIndex, term: string): SearchEntry[] {
  const { text, endOffsets } = index.joinedFields[getSearchField(term)];
  const matches: SearchEntry[] = [];
  let entryIndex = 0;
  for (let offset = text.indexOf(term); offset >= 0; offset = text.indexOf(term, endOffsets[entryIndex])) {
    while ((endOffsets[entryIndex] ?? Infinity) <= offset) entryIndex += 1;
    const entry = index.entries[entryIndex];
    if (entry) matches.push(entry);
  }
  return matches;
}

function filterEntries(entries: SearchEntry[], term: string): SearchEntry[] {
  const field = getSearchField(term);
  return entries.filter((entry) => entry[field].includes(term));
}

/**
 * Returns the items whose name, category or codes contain every word of `query`, sorted by name.
 * Ignores case, accents and word order. A blank `query` returns the whole catalogue.
 * The first call after an item changes updates the index, so call it only for a visible list.
 */
export function searchItems(view: RecordView, query: string): Item[] {
  const index = getSearchIndex(view);
  // The longest term usually leaves the fewest entries for the others.
  const [firstTerm, ...otherTerms] = parseTerms(query).sort((left, right) => right.length - left.length);
  const candidates = firstTerm === undefined ? index.entries : findEntries(index, firstTerm);
  return otherTerms.reduce(filterEntries, candidates).map((entry) => entry.item);
}

/** Matches as `searchItems` does and keeps the order of `items`. It builds no index, so it suits a short list. */
export function filterItems(items: readonly Item[], query: string): Item[] {
  const terms = parseTerms(query);
  if (terms.length === 0) return [...items];
  return terms.reduce(filterEntries, createEntries(items)).map((entry) => entry.item);
}
