import { getExam } from '@chalkline/domain/exams/exams';
import { expect } from '@playwright/test';
import { addExam, enrolStudents } from '../exams/fixtures';
import { fillFields, getField, getVisibleText, pressButton, test } from '../support/browserTest';

test('submitting with one student left blank is blocked', async ({ school, signInAs }) => {
  await enrolStudents(school, 2);
  const { id } = await addExam(school);
  const page = await signInAs(school.teacher);

  await pressButton(page, /^Mark Unit test/);
  await fillFields(page, { 'Student 01, Written': '40' });
  await pressButton(page, 'Submit');

  await expect(getVisibleText(page, 'Cannot submit: 1 mark is blank')).toBeVisible();
  await expect(getField(page, 'Student 02, Written')).toBeFocused();
  expect((await school.teacher.call(getExam, { id })).status).toBe('scheduled');
});
