import { appendToGroup } from '@chalkline/domain/collections';
import { nameKey, splitWords } from '../../../db/search';
import { createRowError } from '../fields/field';

/** Finds a record by its identifier in any case, or by one whose leading zeros a spreadsheet dropped. */
export function createIdentifierLookup<Item>(items: Item[], getIdentifier: (item: Item) => string | null) {
  const itemsByKey = new Map<string, Item>();
  const itemsByUnpaddedKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = nameKey(getIdentifier(item) ?? '');
    itemsByKey.set(key, item);
    if (/^0\d+$/.test(key)) appendToGroup(itemsByUnpaddedKey, key.replace(/^0+/, ''), item);
  }
  /** `confirmUnpadded` can reject a record that matches only without its leading zeros. */
  return (identifier: string, confirmUnpadded: (item: Item) => boolean = () => true): Item | undefined => {
    const key = nameKey(identifier);
    const unpaddedMatches = itemsByUnpaddedKey.get(key)?.filter(confirmUnpadded);
    return itemsByKey.get(key) ?? (unpaddedMatches?.length === 1 ? unpaddedMatches[0] : undefined);
  };
}

/** Returns a function that refuses a row whose `key` an earlier row had. */
export function createDuplicateCheck(subject: string) {
  const rowNumbersByKey = new Map<string, number>();
  return (key: string, rowNumber: number): void => {
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber) throw createRowError(`Row ${firstRowNumber} has the same ${subject}.`);
    rowNumbersByKey.set(key, rowNumber);
  };
}

const honorifics = new Set(['mr', 'mrs', 'ms', 'miss', 'dr', 'prof', 'shri', 'sh', 'smt']);
const articles = new Set(['the', 'a', 'an', 'of', 'and']);

/** Equal for names that differ only in case, punctuation or an honorific. */
export const getPersonKey = (name: string) =>
  splitWords(name)
    .filter((word, index) => index > 0 || !honorifics.has(word))
    .join('');

/** False for two names or titles that are plainly not the same. */
export function hasCommonWord(first: string, second: string): boolean {
  if (first === second || getPersonKey(first) === getPersonKey(second)) return true;
  const secondWords = splitWords(second);
  return splitWords(first).some(
    (word) => !honorifics.has(word) && !articles.has(word) && secondWords.includes(word),
  );
}

/** Whether the file gives a text that differs from the stored one in more than case and spacing. */
export const isNewText = (text: string | undefined, storedText: string | null): text is string =>
  text !== undefined && text !== storedText && nameKey(text) !== nameKey(storedText ?? '');
