/** With the `u` flag, the surrogate range matches only a surrogate without its pair. */
const REJECTED_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** The server also trims the separators U+001C to U+001F and U+0085, which `String.trim` keeps. */
const WHITE_SPACE = /[\s\x1c-\x1f\x85]/;

/** Returns `text` as the server stores it: without outer white space, NUL or unpaired surrogates. */
export function cleanText(text: string): string {
  const validText = text.replace(REJECTED_CHARACTERS, '');
  let startIndex = 0;
  let endIndex = validText.length;
  while (WHITE_SPACE.test(validText.charAt(startIndex))) startIndex += 1;
  while (endIndex > startIndex && WHITE_SPACE.test(validText.charAt(endIndex - 1))) endIndex -= 1;
  return validText.slice(startIndex, endIndex);
}
