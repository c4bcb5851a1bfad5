/** Words in lower case, without Latin accents or punctuation. The marks of other scripts stay. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]|\p{Cf}/gu, '')
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

// Each indexed word starts with a piece of its institution's id, so a prefix search reads that
// institution's words only, however large the trust. It is for speed: queries still check scope.
const tagged = (institutionId: string, text: string) =>
  wordsOf(text).map((word) => institutionId.slice(-6) + word);

/** What to store in an FTS5 table made with `tokenize = 'ascii'`. */
export const indexedWords = (institutionId: string, text: string) => tagged(institutionId, text).join(' ');

/** A MATCH expression for rows in which every typed word begins some word. */
export const matchEveryWord = (institutionId: string, typed: string) =>
  tagged(institutionId, typed)
    .map((word) => `"${word}"*`)
    .join(' ') || '""';

/** One spelling for names that differ only in case or spacing. */
export const nameKey = (name: string) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
