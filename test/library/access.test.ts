import { createCopy, getBook, reportCopyLost } from '@chalkline/domain/library/books';
import { getLibraryAccount } from '@chalkline/domain/library/desk';
import { cancelHold, createHold, listHolds } from '@chalkline/domain/library/holds';
import {
  createLoan,
  getLoan,
  listLoans,
  payFine,
  renewLoan,
  returnLoan,
} from '@chalkline/domain/library/loans';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { addBookWithCopies, lendOnlyCopy } from './fixtures';

test("a student's loans and holds are hidden from everyone but their family and librarians", async ({
  server,
  school,
}) => {
  const { book, student, loan } = await lendOnlyCopy(school);
  const hold = await student.client.call(createHold, { bookId: book.id });
  const classmate = await school.enrolStudent();
  const feeClerk = await school.addStaff({ role: 'admin', duties: ['fees'] });
  const otherAdmin = (await createSchool(server)).admin;

  for (const client of [classmate.client, classmate.parent, school.teacher, feeClerk, otherAdmin]) {
    const responses = await Promise.all([
      client.send(getLoan, { id: loan.id }),
      client.send(renewLoan, { id: loan.id }),
      client.send(listLoans, { studentId: student.id }),
      client.send(cancelHold, { id: hold.id }),
      client.send(createHold, { bookId: book.id, userId: student.userId }),
      client.send(getLibraryAccount, { userId: student.userId }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
    expect((await client.call(listLoans, {})).items).toEqual([]);
    expect((await client.call(listLoans, { q: 'sam' })).items).toEqual([]);
    expect((await client.call(listHolds, {})).items).toEqual([]);
  }
});

test("another institution's books, copies, fines and borrowers are not found", async ({ server, school }) => {
  const { book, student, loan } = await lendOnlyCopy(school);
  const otherSchool = await createSchool(server);
  await addBookWithCopies(otherSchool, ['C1']);
  const { admin } = otherSchool;
  const responses = await Promise.all([
    admin.send(getBook, { id: book.id }),
    admin.send(listLoans, { bookId: book.id }),
    admin.send(createCopy, { id: book.id, barcode: 'C2' }),
    admin.send(reportCopyLost, { id: loan.copyId }),
    admin.send(payFine, { id: loan.id }),
    admin.send(returnLoan, { barcode: 'B1' }),
    admin.send(createLoan, { barcode: 'C1', userId: student.userId }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
});
