const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents, for comparison. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
