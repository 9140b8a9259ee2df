import { foldText } from '../shared/utils/foldText';
import type { Item } from './records';
import type { RecordView } from './recordView';
import { createSearchIndex, getSearchIndex, type SearchIndex } from './searchIndex';

/** A shorter term, such as the 12 of "array 12", would occur in most tag ids by chance. */
const TAG_ID_TERM = /^[0-9a-f]{4,}$/;
const COLON_SEPARATED_BYTES = /^([0-9a-f]{2}:)+[0-9a-f]{0,2}$/;

function parseTerms(query: string): string[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return words.map((word) => (COLON_SEPARATED_BYTES.test(word) ? word.replace(/:/g, '') : word));
}

type Matcher = (item: Item, rowIndex: number) => boolean | undefined;

function createMatcher({ texts, tagIds }: SearchIndex, term: string): Matcher {
  if (!TAG_ID_TERM.test(term)) return (_, rowIndex) => texts[rowIndex]?.includes(term);
  const tagId = term.toUpperCase();
  return (_, rowIndex) => tagIds[rowIndex]?.includes(tagId) || texts[rowIndex]?.includes(term);
}

function findItems(index: SearchIndex, terms: string[]): readonly Item[] {
  // The longest term usually leaves the fewest rows for the others.
  const matchers = terms
    .sort((left, right) => right.length - left.length)
    .map((term) => createMatcher(index, term));
  if (matchers.length === 0) return index.items;
  // With one term this makes one call a row. A call costs as much as a comparison on Hermes.
  return index.items.filter(
    matchers.reduce((left, right) => (item, rowIndex) => left(item, rowIndex) && right(item, rowIndex)),
  );
}

/**
 * Returns the items whose name, category or codes contain every word of `query`, sorted by name.
 * Ignores case, accents and word order. A blank `query` returns the whole catalogue.
 */
export function searchItems(view: RecordView, query: string): readonly Item[] {
  return findItems(getSearchIndex(view), parseTerms(query));
}

/** Matches as `searchItems` does and keeps the order of `items`. It keeps no index, so it suits a short list. */
export function filterItems(items: readonly Item[], query: string): readonly Item[] {
  const terms = parseTerms(query);
  return terms.length === 0 ? items : findItems(createSearchIndex(items), terms);
}
