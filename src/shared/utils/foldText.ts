const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents, for comparison. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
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
