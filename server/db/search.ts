import deburr from 'lodash.deburr';

/** Arabic-script vowel marks and tatweel, and the Devanagari nukta, which typists usually omit. */
const optionalMarks = /[\u064b-\u065f]|\u0670|\u0640|\u093c/g;
/** Arabic yeh, alef maksura, kaf and heh to their Urdu forms, and chandrabindu to anusvara. */
const letterVariants: Record<string, string> = {
  '\u064a': '\u06cc',
  '\u0649': '\u06cc',
  '\u0643': '\u06a9',
  '\u0647': '\u06c1',
  '\u0901': '\u0902',
};
const letterVariantPattern = new RegExp(Object.keys(letterVariants).join('|'), 'g');

/** Lower-case words without Latin accents, punctuation or optional marks. Other marks stay. */
export const splitWords = (text: string): string[] =>
  // `deburr` covers the Latin letters that Unicode does not decompose, such as ø and ł.
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(optionalMarks, '')
    .replace(letterVariantPattern, (letter) => letterVariants[letter] ?? letter)
    .replace(/['’]|\p{Cf}/gu, '')
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** Equal for texts that differ only in case, accents or punctuation. */
export const getTextKey = (text: string) => splitWords(text).join(' ');

// Each indexed word starts with a piece of its institution's id, so a prefix search reads that
// institution's words only, however large the trust. It is for speed: queries still check scope.
const tagged = (institutionId: string, text: string) =>
  splitWords(text).map((word) => institutionId.slice(-6) + word);

/** What to store in an FTS5 table made with `tokenize = 'ascii'`. */
export const indexedWords = (institutionId: string, text: string) => tagged(institutionId, text).join(' ');

/** A MATCH expression for rows in which every typed word begins some word. */
export const matchEveryWord = (institutionId: string, typed: string) =>
  tagged(institutionId, typed)
    .map((word) => `"${word}"*`)
    .join(' ') || '""';

/** One spelling for names that differ only in case or spacing. */
export const nameKey = (name: string) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
