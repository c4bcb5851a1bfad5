import { expect, type Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { downloadFile } from '../exports/downloadFile';
import { fillFields, getButton, getVisibleText, pressButton, test } from '../support/browserTest';
import { checkFile, createStudentCsv, importFile, studentHeadings } from './support';

async function chooseFile(page: Page, content: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'roll.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('2,000 students import through the screen', async ({ server, school, signInAs }) => {
  const page = await signInAs(school.admin, 'imports');

  await chooseFile(page, createStudentCsv(2000));
  await pressButton(page, 'Import 2000 rows');

  await expect(getButton(page, 'View students')).toBeVisible();
  expect(server.db.number('SELECT count(*) FROM students')).toBe(2000);
});

test('unknown headings are matched by hand', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'imports');
  await chooseFile(page, 'Naam,Kaksha\nAsha Rao,5');

  await pressButton(page, 'Match columns');
  await fillFields(page, { Naam: 'Student name', Kaksha: 'Class' });
  await pressButton(page, 'Check again');

  await expect(getButton(page, 'Import 1 row')).toBeEnabled();
});

test('refused rows download with their causes', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'imports');
  await chooseFile(page, `${studentHeadings}\n1,Asha Rao,5,A,31/02/2014,,`);

  const rows = await readSheet(await downloadFile(page, 'Download refused rows'));

  expect(rows[1].slice(0, 3)).toEqual(['Row 2: DOB “31/02/2014”: Enter a real date.', '1', 'Asha Rao']);
});

test('every page of exported students imports again unchanged', async ({ school, signInAs }) => {
  await importFile(school.admin, 'students', `${createStudentCsv(249)}\n007,=1+1,5,A,,,`);
  const page = await signInAs(school.admin, 'students');

  const preview = await checkFile(school.admin, 'students', await downloadFile(page, 'Export to Excel'));

  expect(preview).toMatchObject({ created: 0, updated: 0, unchanged: 250, problems: [] });
});

test("an export follows the list's filters", async ({ school, signInAs }) => {
  await importFile(school.admin, 'students', ['Name,Class', 'Asha Rao,5', 'Zoya Khan,5']);
  const page = await signInAs(school.admin, 'students');
  await expect(getVisibleText(page, 'Asha Rao')).toBeVisible();
  await fillFields(page, { 'Name, admission no. or phone': 'Zoya' });
  await expect(getVisibleText(page, 'Asha Rao')).toBeHidden();

  const rows = await readSheet(await downloadFile(page, 'Export to Excel'));

  expect(rows.map(([name]) => name)).toEqual(['Student name', 'Zoya Khan']);
});
