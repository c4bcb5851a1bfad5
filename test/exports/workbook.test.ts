import { writeWorkbook } from '@chalkline/domain/exports/workbook';
import readXlsxFile, { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

async function writeAndReadCell(value, format?) {
  const bytes = await writeWorkbook(
    [{ name: 'Sheet', columns: [{ title: 'Value', format }], rows: [[value]] }],
    'INR',
  );
  return (await readSheet(Buffer.from(bytes)))[1][0];
}

test.for(['=SUM(A1:A2)', '+919876543210', '0042', '<b>&amp; आशा 🙂'])(
  'the text %s stays text',
  async (text) => {
    expect(await writeAndReadCell(text)).toBe(text);
  },
);

test('money is a number cell in whole units', async () => {
  expect(await writeAndReadCell(12_500_050, 'money')).toBe(125000.5);
});

test('a date is a date cell', async () => {
  expect(await writeAndReadCell('2014-03-25', 'date')).toEqual(new Date('2014-03-25'));
});

test('a percentage is a fraction', async () => {
  expect(await writeAndReadCell(66.25, 'percent')).toBe(0.6625);
});

test('sheet names are made valid and unique', async () => {
  const sheet = { name: 'Dues [2026/27]: students who have left', columns: [{ title: 'Name' }], rows: [] };

  const sheets = await readXlsxFile(Buffer.from(await writeWorkbook([sheet, sheet])));

  expect(sheets.map(({ sheet: name }) => name)).toEqual([
    '1. Dues  2026 27   students who',
    '2. Dues  2026 27   students who',
  ]);
});
