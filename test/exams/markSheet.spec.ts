import { getMarkSheet, saveMarks } from '@chalkline/domain/exams/marks';
import { expect } from '@playwright/test';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';
import type { School } from '../support/school';
import { addExam, createMark, enrolStudents } from './fixtures';

const listSavedScores = async ({ admin }: School, id: string) =>
  (await admin.call(getMarkSheet, { id })).marks.map(({ score }) => score);

test('a sheet is filled with digits and Enter, with A or the button for an absence', async ({ school, signInAs }) => {
  await enrolStudents(school, 3);
  const { id } = await addExam(school, { components: ['Written', 'Oral'].map((name) => ({ name, maxMarks: 50 })) });
  const page = await signInAs(school.teacher, `exams/${id}/marks`);

  await getField(page, 'Student 01, Written').click();
  await page.keyboard.type('41\na\n0\n12.5\n');
  await pressButton(page, 'Absent');
  await page.keyboard.type('50\n');
  await pressButton(page, 'Save draft');

  await expect(getVisibleText(page, '3 of 3 done')).toBeVisible();
  await expect.poll(() => listSavedScores(school, id)).toEqual([41, 12.5, null, null, 0, 50]);
});

test('offline, submitting is blocked and unsaved marks are kept', async ({ school, signInAs }) => {
  await school.enrolStudent();
  const { id } = await addExam(school);
  const page = await signInAs(school.teacher, `exams/${id}/marks`);
  await fillFields(page, { 'Sam Student, Written': '40' });

  await page.context().setOffline(true);
  await pressButton(page, 'Save draft');
  await expect(getVisibleText(page, 'Could not save, try again')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');

  await expect(getField(page, 'Sam Student, Written')).toHaveValue('40');
  await expect(getVisibleText(page, 'Submitting needs a connection')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test("a colleague's different mark is shown instead of being overwritten", async ({ school, signInAs }) => {
  const [first, , third] = await enrolStudents(school, 3);
  const { id } = await addExam(school);
  const page = await signInAs(school.teacher, `exams/${id}/marks`);
  await fillFields(page, { 'Student 01, Written': '10', 'Student 02, Written': '20' });
  await school.admin.call(saveMarks, { id, marks: [createMark(first, 11), createMark(third, 33)] });

  await pressButton(page, 'Save draft');
  await expect(getVisibleText(page, 'Theirs: 11')).toBeVisible();
  await pressButton(page, 'Use theirs');
  await pressButton(page, 'Save draft');

  await expect.poll(() => listSavedScores(school, id)).toEqual([11, 20, 33]);
});
