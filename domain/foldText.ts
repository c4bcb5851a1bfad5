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

/** Lower case, without Latin accents or optional marks. For ASCII `text` it equals `text.toLowerCase()`. */
export const foldText = (text: string) =>
  // `deburr` covers the Latin letters that Unicode does not decompose, such as ø and ł.
  deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(optionalMarks, '')
    .replace(letterVariantPattern, (letter) => letterVariants[letter] ?? letter)
    .replace(/’/g, "'")
    .replace(/\p{Cf}/gu, '');
