import * as api from '@chalkline/domain/library/books';
import { returnLoan } from '@chalkline/domain/library/loans';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { addBookWithCopies, lendOnlyCopy } from './fixtures';

test('a barcode is unique in an institution, whatever its case', async ({ school }) => {
  const { id } = await addBookWithCopies(school, ['B1']);
  const response = await school.admin.send(api.createCopy, { id, barcode: ' b1 ' });
  expect(response).toMatchObject({ status: 409, body: { message: 'B1 is already on a copy of “Matilda”.' } });
});

test('another institution can use the same barcode', async ({ server, school }) => {
  await addBookWithCopies(school, ['B1']);
  expect(await addBookWithCopies(await createSchool(server), ['B1'])).toMatchObject({ available: 1 });
});

test('generated barcodes skip those in use', async ({ school }) => {
  const { id } = await addBookWithCopies(school, ['LIB000002']);
  const { copies } = await school.admin.call(api.generateCopies, { id, count: 2 });
  expect(copies.map(({ barcode }) => barcode)).toEqual(['LIB000002', 'LIB000001', 'LIB000003']);
});

test('an edit replaces the indexed title and keeps the other fields', async ({ school }) => {
  const { id } = await addBookWithCopies(school, [], { isbn: '0306406152', value: 500 });
  await school.admin.call(api.updateBook, { id, title: 'The Twits' });
  expect((await school.admin.call(api.listBooks, { q: 'matilda' })).items).toEqual([]);
  expect((await school.admin.call(api.listBooks, { q: 'twits dahl 9780306406157' })).items).toMatchObject([
    { id, value: 500 },
  ]);
});

test('the availability filter separates books by whether a copy is free', async ({ school }) => {
  await lendOnlyCopy(school);
  await addBookWithCopies(school, ['C1'], { title: 'Cosmos' });
  expect((await school.admin.call(api.listBooks, { available: true })).items).toMatchObject([
    { title: 'Cosmos' },
  ]);
  expect((await school.admin.call(api.listBooks, { available: false })).items).toMatchObject([
    { title: 'Matilda' },
  ]);
});

test('a book or copy that was ever lent cannot be deleted', async ({ school }) => {
  const { book, loan } = await lendOnlyCopy(school);
  await school.admin.call(returnLoan, { barcode: 'B1' });
  expect((await school.admin.send(api.deleteBook, { id: book.id })).status).toBe(409);
  expect((await school.admin.send(api.deleteCopy, { id: loan.copyId })).status).toBe(409);
});

test('a book lists the copies that were ever lent', async ({ school }) => {
  const { book, loan } = await lendOnlyCopy(school);
  await school.admin.call(returnLoan, { barcode: 'B1' });
  await school.admin.call(api.createCopy, { id: book.id, barcode: 'B2' });
  expect((await school.admin.call(api.getBook, { id: book.id })).lentCopyIds).toEqual([loan.copyId]);
});

test('deleting a book that was never lent frees its barcodes', async ({ school }) => {
  const { id } = await addBookWithCopies(school, ['B1']);
  await school.admin.call(api.deleteBook, { id });
  expect(await addBookWithCopies(school, ['B1'])).toMatchObject({ available: 1 });
});
