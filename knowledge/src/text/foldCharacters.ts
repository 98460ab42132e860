const DASHES = /[\u2010-\u2013\u2212]/g;
/** Accented Latin letters, typographic spaces and full-width ASCII. */
const DECOMPOSABLE_CHARACTERS = /[\u00a0\u00c0-\u024f\u2000-\u200a\u202f\u3000\uff01-\uff5e]/g;

/**
 * Lower-cases `text` and maps tone marks, dashes and full-width forms to ASCII. Each character maps
 * to exactly one, so an offset into the result is also an offset into `text`.
 */
export function foldCharacters(text: string): string {
  return text
    .replace(DASHES, '-')
    .replace(DECOMPOSABLE_CHARACTERS, (character) => character.normalize('NFKD').charAt(0))
    .toLowerCase();
}
