const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII = /[\u0080-\uffff]/;

/** Returns `text` in lower case and without accents, for comparison. */
export function foldText(text: string): string {
  // Normalising is slow, and codes rarely need it.
  const unaccentedText = NON_ASCII.test(text) ? text.normalize('NFD').replace(COMBINING_MARKS, '') : text;
  return unaccentedText.toLowerCase();
}

/** Returns a `foldText` that remembers its results. Many units share a name, and folding is slow on Hermes. */
export function createTextFolder(): (text: string) => string {
  const foldedTexts = new Map<string, string>();
  return (text) => {
    let foldedText = foldedTexts.get(text);
    if (foldedText === undefined) {
      foldedText = foldText(text);
      foldedTexts.set(text, foldedText);
    }
    return foldedText;
  };
}
