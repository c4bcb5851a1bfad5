import { addDays } from '@chalkline/domain/dates';
import { createBook, generateCopies, reportCopyLost, type Book } from '@chalkline/domain/library/books';
import { createHold } from '@chalkline/domain/library/holds';
import { appendIsbn13CheckDigit } from '@chalkline/domain/library/isbn';
import { createLoan, payFine, returnLoan } from '@chalkline/domain/library/loans';
import type { SampleInstitution } from './institution';
import { sampleBooks } from './libraryBooks';
import { getCyclicItem, getSeededFraction, pickSeededItem } from './random';

/** Indexes into `sampleBooks` of the books in the test student's account. */
const bookIndexes = { overdue: 0, onLoan: 1, fined: 2, queued: 3, ready: 4 };

const getSeededInteger = (limit: number, ...seedParts: string[]) =>
  Math.floor(getSeededFraction(...seedParts) * limit);

async function seedCatalogue({ admin }: SampleInstitution): Promise<Book[]> {
  const books: Book[] = [];
  for (const [index, [title, author]] of sampleBooks.entries()) {
    const { id } = await admin.call(createBook, {
      title,
      author,
      // Well formed, but not the book's real ISBN.
      isbn: appendIsbn13CheckDigit(`97881${1_000_000 + getSeededInteger(9_000_000, title)}`),
      value: pickSeededItem([null, 15_000, 19_900, 25_000, 39_900, 55_000], 'value', title),
    });
    const count = index === bookIndexes.queued ? 1 : 2 + getSeededInteger(3, 'copies', title);
    books.push(await admin.call(generateCopies, { id, count }));
  }
  return books;
}

export async function seedLibrary(institution: SampleInstitution): Promise<void> {
  const { admin, sections, teachers, today, setDate } = institution;
  const books = await seedCatalogue(institution);
  const studentUserIds = sections.flatMap(({ students }) => students.map(({ userId }) => userId));
  const testUserId = getCyclicItem(studentUserIds, 0);
  const getOtherUserId = (index: number) => getCyclicItem(studentUserIds.slice(1), index * 7);

  async function lendBook(bookIndex: number, userId: string, issuedDaysAgo: number, keptDays?: number) {
    const { barcode } = getCyclicItem(getCyclicItem(books, bookIndex).copies, 0);
    setDate(addDays(today, -issuedDaysAgo));
    const loan = await admin.call(createLoan, { barcode, userId });
    if (keptDays === undefined) return loan;
    setDate(addDays(loan.issuedAt, keptDays));
    return admin.call(returnLoan, { barcode });
  }

  for (let index = Object.keys(bookIndexes).length; index < books.length; index++) {
    const { title } = getCyclicItem(books, index);
    const pastBorrowerId = index % 12 === 0 ? testUserId : getOtherUserId(index + books.length);
    const pastLoan = await lendBook(
      index,
      pastBorrowerId,
      100 - index,
      7 + getSeededInteger(12, 'kept', title),
    );
    if (pastLoan.fine > 0 && index % 3 !== 1) await admin.call(payFine, { id: pastLoan.id });
    const borrowerId = index % 14 === 0 ? getCyclicItem(teachers, 0).user.id : getOtherUserId(index);
    if (index % 3 !== 0) await lendBook(index, borrowerId, 1 + getSeededInteger(20, 'issued', title));
  }

  await lendBook(bookIndexes.fined, testUserId, 40, 18);
  await lendBook(bookIndexes.overdue, testUserId, 17);
  await lendBook(bookIndexes.onLoan, testUserId, 5);
  await lendBook(bookIndexes.queued, getOtherUserId(0), 6);

  setDate(addDays(today, -2));
  const queuedBookId = getCyclicItem(books, bookIndexes.queued).id;
  for (const userId of [getOtherUserId(1), testUserId])
    await admin.call(createHold, { bookId: queuedBookId, userId });

  await institution.advanceTo(today);
  await admin.call(createHold, { bookId: getCyclicItem(books, bookIndexes.ready).id, userId: testUserId });
  await admin.call(reportCopyLost, {
    id: getCyclicItem(getCyclicItem(books, bookIndexes.overdue).copies, 1).id,
  });
}
