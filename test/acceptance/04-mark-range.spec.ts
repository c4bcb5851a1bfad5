import { getMarkSheet } from '@chalkline/domain/exams/marks';
import { expect } from '@playwright/test';
import { addExam } from '../exams/fixtures';
import { fillFields, getVisibleText, pressButton, test } from '../support/browserTest';

test('55 is rejected for a component out of 50', async ({ school, signInAs }) => {
  await school.enrolStudent();
  const { id } = await addExam(school);
  const page = await signInAs(school.teacher);

  await pressButton(page, /^Mark Unit test/);
  await fillFields(page, { 'Sam Student, Written': '55' });
  await pressButton(page, 'Save draft');

  await expect(getVisibleText(page, 'Enter 0 to 50')).toBeVisible();
  await expect(getVisibleText(page, 'Correct 1 mark in red')).toBeVisible();
  expect((await school.teacher.call(getMarkSheet, { id })).marks).toEqual([]);
});
