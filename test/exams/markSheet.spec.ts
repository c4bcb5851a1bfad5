import { getMarkSheet, saveMarks } from '@chalkline/domain/exams/marks';
import { expect } from '@playwright/test';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';
import type { School } from '../support/school';
import { addExam, createMark, enrolStudents } from './fixtures';

const listSavedScores = async ({ admin }: School, id: string, component = 'Written') =>
  (await admin.call(getMarkSheet, { id })).marks
    .filter((mark) => mark.component === component)
    .map(({ score }) => score);

test('a 60 × 6 sheet is filled with digits and Enter, and A or the button for an absence', async ({
  school,
  signInAs,
}) => {
  await enrolStudents(school, 60);
  const components = ['Q1', 'Q2', 'Q3', 'Q4', 'Q5', 'Q6'].map((name) => ({ name, maxMarks: 100 }));
  const { id } = await addExam(school, { components });
  const firstColumnScores = Array.from({ length: 60 }, (_, index) => index);
  const page = await signInAs(school.teacher, `exams/${id}/marks`);

  await getField(page, 'Student 01, Q1').click();
  await page.keyboard.type(`${firstColumnScores.join('\n')}\n12.5\na\n`);
  await pressButton(page, 'Absent');
  await page.keyboard.type('100');
  await pressButton(page, 'Save draft');

  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  expect(await listSavedScores(school, id, 'Q1')).toEqual(firstColumnScores);
  expect(await listSavedScores(school, id, 'Q2')).toEqual([12.5, null, null, 100]);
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

test("a toast stays above the sheet's controls", async ({ school, signInAs }) => {
  await school.enrolStudent();
  const { id } = await addExam(school);
  const page = await signInAs(school.teacher, `exams/${id}/marks`);

  await pressButton(page, 'Absent');

  const toastBox = await page.getByRole('status').filter({ hasText: 'Choose a cell first' }).boundingBox();
  const buttonBox = await getButton(page, 'Absent').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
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
