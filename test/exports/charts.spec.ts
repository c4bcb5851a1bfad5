import { expect } from '@playwright/test';
import readXlsxFile from 'read-excel-file/node';
import { importFile } from '../imports/support';
import { getVisibleText, test } from '../support/browserTest';
import { downloadFile } from './downloadFile';

test("a report's charts export with amounts as numbers", async ({ school, signInAs }) => {
  await school.enrolStudent();
  await importFile(school.admin, 'dues', ['Adm No,Balance', '1,1250.50']);
  const page = await signInAs(school.admin, 'fees/reports');
  for (const title of ['All fees', 'Dues by class']) await expect(getVisibleText(page, title)).toBeVisible();

  const sheets = await readXlsxFile(await downloadFile(page, 'Export to Excel'));

  const { data } = sheets.find(({ sheet }) => sheet.endsWith('Dues by class'));
  expect(data[1].slice(0, 2)).toEqual(['Class 5', 1250.5]);
});
