import { family, library, members } from '../support/actors';
import { defineExample, withId } from './example';

const borrowerAndDesk = [library, family];
const book = { title: 'Emma', author: 'Jane Austen', isbn: '9780141439587', value: 15_000 };
const reason = 'Was ill';
const buildBorrower = (ids) => ({ userId: ids.studentUser, studentId: ids.student });

export const libraryExamples = [
  defineExample('GET /books', members),
  defineExample('GET /books', members, () => ({ q: 'Narayan' })),
  defineExample('POST /books', library, () => book),
  defineExample('GET /books/:id', members, withId('book')),
  defineExample('PUT /books/:id', library, withId('book', book)),
  defineExample('DELETE /books/:id', library, withId('unusedBook')),
  defineExample('POST /books/:id/copies', library, withId('book', { barcode: 'B-1' })),
  defineExample('POST /books/:id/copies/generate', library, withId('book', { count: 2 })),

  defineExample('GET /copies', library),
  defineExample('GET /copies', library, (ids) => ({ bookId: ids.book })),
  defineExample('PUT /copies/:id', library, withId('freeCopy', { barcode: 'B-1' })),
  defineExample('DELETE /copies/:id', library, withId('freeCopy')),
  defineExample('POST /copies/:id/lost', library, withId('freeCopy')),
  defineExample('POST /copies/:id/found', library, withId('lostCopy')),

  defineExample('GET /holds', members),
  defineExample('GET /holds', members, (ids) => ({ bookId: ids.book })),
  defineExample('GET /holds', borrowerAndDesk, buildBorrower),
  defineExample('POST /holds', borrowerAndDesk, (ids) => ({
    ...buildBorrower(ids),
    bookId: ids.unusedBook,
  })),
  defineExample('GET /holds/:id', borrowerAndDesk, withId('hold')),
  defineExample('DELETE /holds/:id', borrowerAndDesk, withId('hold')),

  defineExample('GET /loans', members),
  defineExample('GET /loans', members, (ids) => ({ bookId: ids.book })),
  defineExample('GET /loans', members, () => ({ q: 'Student' })),
  defineExample('GET /loans', borrowerAndDesk, buildBorrower),
  defineExample('POST /loans', library, (ids) => ({ barcode: ids.freeBarcode, userId: ids.studentUser })),
  defineExample('POST /loans/return', library, (ids) => ({ barcode: ids.loanBarcode })),
  defineExample('GET /loans/:id', borrowerAndDesk, withId('loan')),
  defineExample('POST /loans/:id/renew', borrowerAndDesk, withId('loan')),
  defineExample('POST /loans/:id/fine/pay', library, withId('unpaidLoan')),
  defineExample('POST /loans/:id/fine/waive', library, withId('unpaidLoan', { reason })),
  defineExample('POST /loans/:id/fine/reopen', library, withId('paidLoan', { reason })),

  defineExample('GET /library/accounts/:userId', borrowerAndDesk, (ids) => ({ userId: ids.studentUser })),
  defineExample('GET /library/lookup', library, () => ({ code: 'Student' })),
  defineExample('GET /library/summary', library),
];
