import { saveMarks } from '@chalkline/domain/exams/marks';
import { expect, type Page } from '@playwright/test';
import {
  test as baseTest,
  fillFields,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  signInWithPassword,
} from '../support/browserTest';
import { setTestPassword, testPassword } from '../support/school';
import { addExam, createMark } from './fixtures';

const cellLabel = 'Sam Student, Written';
const countStoredSheets = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('marks:')).length);

/** A teacher's open sheet with one unsaved mark of 40. */
const test = baseTest.extend<{ sheet: { page: Page; url: string; examId: string; student: { id: string } } }>(
  {
    async sheet({ school, signInAs }, provide) {
      const student = await school.enrolStudent();
      const { id: examId } = await addExam(school);
      const page = await signInAs(school.teacher, `exams/${examId}/marks`);
      page.on('dialog', (dialog) => dialog.accept());
      await fillFields(page, { [cellLabel]: '40' });
      await expect.poll(() => countStoredSheets(page)).toBe(1);
      await provide({ page, url: page.url(), examId, student });
    },
  },
);

test("an unsaved mark survives a restart, beside a colleague's later mark", async ({ school, sheet }) => {
  await school.admin.call(saveMarks, { id: sheet.examId, marks: [createMark(sheet.student, 11)] });

  await sheet.page.reload();

  await expect(getField(sheet.page, cellLabel)).toHaveValue('40');
  await expect(getVisibleText(sheet.page, 'Theirs: 11')).toBeVisible();
});

test('a discarded mark is not restored', async ({ sheet: { page, url } }) => {
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await page.goto(url);

  await expect(getField(page, cellLabel)).toHaveValue('');
});

test('saving removes the marks from the device', async ({ sheet: { page } }) => {
  await pressButton(page, 'Save draft');

  await expect.poll(() => countStoredSheets(page)).toBe(0);
});

test('another user of the device does not get the unsaved mark', async ({
  server,
  school,
  sheet: { page, url },
}) => {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await setTestPassword(server, school.admin.user.email);
  await signInWithPassword(page, school.admin.user.email, testPassword);

  await page.goto(url);

  await expect(getField(page, cellLabel)).toHaveValue('');
});
