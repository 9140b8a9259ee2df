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

/** Returns a function that tests the row at an index for `term`. */
function createMatcher(
  { texts, tagIds }: SearchIndex,
  term: string,
): (rowIndex: number) => boolean | undefined {
  if (!TAG_ID_TERM.test(term)) return (rowIndex) => texts[rowIndex]?.includes(term);
  const tagId = term.toUpperCase();
  return (rowIndex) => tagIds[rowIndex]?.includes(tagId) || texts[rowIndex]?.includes(term);
}

function findItems(index: SearchIndex, terms: string[]): readonly Item[] {
  // The longest term usually leaves the fewest rows for the others.
  const [firstMatcher, ...otherMatchers] = terms
    .sort((left, right) => right.length - left.length)
    .map((term) => createMatcher(index, term));
  if (!firstMatcher) return index.items;
  // `every` is slow on Hermes, so it runs only for the rows that need it.
  const matchesOthers = (rowIndex: number): boolean => otherMatchers.every((matcher) => matcher(rowIndex));
  const hasOneTerm = otherMatchers.length === 0;
  return index.items.filter(
    (_, rowIndex) => firstMatcher(rowIndex) && (hasOneTerm || matchesOthers(rowIndex)),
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
