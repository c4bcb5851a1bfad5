import { foldText } from '@chalkline/domain/foldText';

/** The folded words of `text`, without punctuation. */
export const splitWords = (text: string): string[] =>
  foldText(text)
    .replaceAll("'", '')
    .match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** SQL for `foldText(column)`. It skips the call into JavaScript for ASCII text, and gives NULL for NULL. */
export const buildFoldSql = (column: string) =>
  `iif(length(${column}) < octet_length(${column}), foldText(${column}), lower(${column}))`;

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
