import { days } from '@chalkline/server/time';
import { expect } from '@playwright/test';
import { scanCodes } from '../library/deskActions';
import { addBookWithCopies, lendOnlyCopy } from '../library/fixtures';
import { getVisibleText, pressButton, test } from '../support/browserTest';

test('a student with 3 active loans cannot be issued a fourth', async ({ school, signInAs }) => {
  const { admissionNo } = await school.enrolStudent();
  await addBookWithCopies(school, ['B1', 'B2', 'B3', 'B4']);
  const page = await signInAs(school.admin);
  await pressButton(page, 'Library desk');

  await scanCodes(page, admissionNo, 'B1', 'B2', 'B3', 'B4');

  await expect(
    getVisibleText(page, 'Sam Student already has 3 books on loan. Return one first.'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'On loan (3)')).toBeVisible();
});

test('a loan returned 2 days late carries a fine of 2', async ({ server, school, signInAs }) => {
  await lendOnlyCopy(school);
  server.clock.advanceBy(days(16));
  const page = await signInAs(school.admin, 'library/desk');

  await scanCodes(page, 'B1');

  await expect(getVisibleText(page, 'Sam Student · 2 days late · Fine ₹2')).toBeVisible();
  await pressButton(page, 'Take ₹2');
  await expect(getVisibleText(page, 'Fine paid')).toBeVisible();
});
