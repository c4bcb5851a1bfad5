import { createBook, createCopy, getBook } from '@chalkline/domain/library/books';
import { createLoan } from '@chalkline/domain/library/loans';
import type { School } from '../support/school';

export async function addBookWithCopies({ admin }: School, barcodes: string[], fields = {}) {
  const { id } = await admin.call(createBook, { title: 'Matilda', author: 'Roald Dahl', ...fields });
  for (const barcode of barcodes) await admin.call(createCopy, { id, barcode });
  return admin.call(getBook, { id });
}

/** A book whose only copy, B1, is on loan to a new student. */
export async function lendOnlyCopy(school: School, fields = {}) {
  const book = await addBookWithCopies(school, ['B1'], fields);
  const student = await school.enrolStudent();
  const loan = await school.admin.call(createLoan, { barcode: 'B1', userId: student.userId });
  return { book, student, loan };
}
