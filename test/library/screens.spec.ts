import { returnLoan } from '@chalkline/domain/library/loans';
import { days } from '@chalkline/server/time';
import { expect } from '@playwright/test';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';
import { scanCodes } from './deskActions';
import { addBookWithCopies, lendOnlyCopy } from './fixtures';

test('a parent finds a book and places a hold for their child', async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent();
  await addBookWithCopies(school, ['B1', 'B2']);
  await addBookWithCopies(school, [], { title: 'Cosmos', author: 'Carl Sagan' });
  const page = await signInAs(parent, 'library');
  await getButton(page, /^Cosmos/).waitFor();

  await fillFields(page, { 'Search by title, author or ISBN': 'dahl' });
  await expect(getButton(page, /^Cosmos/)).toBeHidden();
  await pressButton(page, 'Matilda, Roald Dahl, 2 of 2 available');
  await pressButton(page, 'Place hold');

  await expect(getVisibleText(page, 'Collect by 4 Jul, 10:00 am')).toBeVisible();
  await expect(getVisibleText(page, '1 of 2 available')).toBeVisible();
});

test("a student renews a loan from the book's page", async ({ server, school, signInAs }) => {
  const { student } = await lendOnlyCopy(school);
  server.clock.advanceBy(days(10));
  const page = await signInAs(student.client, 'library');
  await pressButton(page, /^Matilda/);

  await pressButton(page, /^On loan to Sam Student/);
  await pressButton(page, 'Renew');

  await expect(getButton(page, /^On loan to Sam Student.*Due 25 Jul$/)).toBeVisible();
});

test('offline, a student still sees their loans and fines', async ({ server, school, signInAs }) => {
  const { student } = await lendOnlyCopy(school);
  server.clock.advanceBy(days(17));
  const page = await signInAs(student.client, 'library');
  await getVisibleText(page, 'My loans (1)').waitFor();
  await pressButton(page, 'Back');
  await getButton(page, '1 overdue library book to return').waitFor();

  await page.context().setOffline(true);
  await pressButton(page, '1 overdue library book to return');

  await expect(getVisibleText(page, 'Offline – showing saved data')).toBeVisible();
  await expect(getButton(page, 'Matilda, Was due 15 Jul 2026, ₹3, 3 days late')).toBeVisible();
});

test('offline, the desk is blocked with a message', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'library/desk');
  await getButton(page, 'Overdue: 0').waitFor();

  await page.context().setOffline(true);

  await expect(getVisibleText(page, 'Issuing and returning books need a connection.')).toBeVisible();
  await expect(getField(page, 'Barcode or borrower')).not.toBeEditable();
});

test('a USB scan reaches the desk after a button took the focus', async ({ school, signInAs }) => {
  const { student } = await lendOnlyCopy(school);
  const page = await signInAs(school.admin, 'library/desk');
  await scanCodes(page, student.admissionNo);
  await pressButton(page, 'Done');

  await scanCodes(page, 'B1');

  await expect(getVisibleText(page, 'Returned: Matilda')).toBeVisible();
});

test('the catalogue is searched once for a word, not for each letter', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'library');
  await getVisibleText(page, 'No books in the catalogue yet').waitFor();
  await getField(page, 'Search by title, author or ISBN').focus();
  const firstSearch = page.waitForRequest(/\/books\?.*q=\w/);

  // Typed within one task, so that a slow machine cannot put a pause between the letters.
  await page.evaluate(() =>
    [...'dahl'].forEach((letter) => document.execCommand('insertText', false, letter)),
  );

  expect(new URL((await firstSearch).url()).searchParams.get('q')).toBe('dahl');
});

test('a book that was once lent offers no Delete, nor does its copy', async ({ school, signInAs }) => {
  const { book } = await lendOnlyCopy(school);
  await school.admin.call(returnLoan, { barcode: 'B1' });
  const page = await signInAs(school.admin, `library/books/${book.id}`);

  await getButton(page, /^B1/).waitFor();
  await expect(getButton(page, /^Delete/)).toHaveCount(0);

  await pressButton(page, /^B1/);
  await getButton(page, 'Mark as lost').waitFor();
  await expect(getButton(page, /^Delete/)).toHaveCount(0);
});
