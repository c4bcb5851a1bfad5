import type { BookFields } from '@chalkline/domain/library/books';
import { compactIsbn, toIsbn10, toIsbn13 } from '@chalkline/domain/library/isbn';
import type { Scoped } from '../../context';
import { indexedWords, matchEveryWord, splitWords } from '../../db/search';
import { stringifyEntries, type JsonEntry } from '../../db/stringifyEntries';

/** The words of each space-separated term: "J.K. Rowling" gives [[j, k], [rowling]]. */
const splitTerms = (text: string) =>
  text
    .split(/\s+/)
    .map(splitWords)
    .filter((words) => words.length > 0);

/** Each term both split and joined at its punctuation, so that "jk" finds "J. K." and "brien" finds "O'Brien". */
function listSpellings(text: string): string[] {
  const withJoinedInitials = text.replace(/\.\s+(?=\p{L}\.)/gu, '.');
  const punctuatedTerms = withJoinedInitials.split(/\s+/).filter((term) => /.\W./.test(term));
  const variants = punctuatedTerms.flatMap((term) => [
    splitWords(term).join(''),
    ...splitWords(term.replace(/['’]/g, ' ')),
  ]);
  return [...splitWords(text), ...variants];
}

function listSearchWords({ title, author, isbn }: BookFields): string {
  const isbnForms = isbn ? [compactIsbn(isbn), toIsbn10(isbn), toIsbn13(isbn)] : [];
  return [...new Set([...listSpellings(`${title} ${author}`), ...isbnForms])].join(' ');
}

/** One statement for all of `books`, because FTS5 writes a new segment for each statement. */
export function indexBooks({ db, institution }: Scoped, books: (BookFields & { id: string })[]): void {
  const wordsById = books.map((book): JsonEntry => [
    book.id,
    indexedWords(institution.id, listSearchWords(book)),
  ]);
  db.run(
    `INSERT OR REPLACE INTO bookSearch (rowid, words)
     SELECT b.searchId, entry.value FROM json_each(?) entry CROSS JOIN books b ON b.id = entry.key ORDER BY 1`,
    stringifyEntries(wordsById),
  );
}

export function unindexBook({ db }: Scoped, id: string): void {
  db.run('DELETE FROM bookSearch WHERE rowid = (SELECT searchId FROM books WHERE id = ?)', id);
}

/** An FTS5 MATCH expression that requires every term of `query`. Undefined when `query` has no words. */
export function buildBookMatch(institutionId: string, query: string): string | undefined {
  const matchAny = (spellings: string[]) =>
    [...new Set(spellings)].map((spelling) => `(${matchEveryWord(institutionId, spelling)})`).join(' OR ');

  const terms = splitTerms(query);
  if (terms.length === 0) return undefined;
  const termMatches = new Set(
    terms.map((words) => `(${matchAny([[...new Set(words)].join(' '), words.join('')])})`),
  );
  const everyTerm = [...termMatches].join(' AND ');
  const isbn = compactIsbn(query);
  return /^\d{4,12}[\dX]$/.test(isbn) ? `(${everyTerm}) OR ${matchAny([isbn])}` : everyTerm;
}
