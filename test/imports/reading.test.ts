import { writeWorkbook } from '@chalkline/domain/exports/workbook';
import { Refusal } from '@chalkline/server/http/errors';
import { createAmountParser } from '@chalkline/server/modules/imports/fields/amounts';
import { createDateParser } from '@chalkline/server/modules/imports/fields/dates';
import { createPhoneParser } from '@chalkline/server/modules/imports/fields/text';
import { studentFields } from '@chalkline/server/modules/imports/kinds/studentFields';
import { matchHeadings } from '@chalkline/server/modules/imports/reading/headings';
import { readTable } from '@chalkline/server/modules/imports/reading/table';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { createXlsx } from './support';

/** Each cell's value, or the message that refuses it. */
function parseColumn(createParser, cells, country = 'IN') {
  const institution = { country, currency: 'INR', timezone: 'Asia/Kolkata' };
  const parseCell = createParser({
    heading: 'Column',
    cells,
    institution,
    today: '2026-07-01',
    log: { notes: new Set() },
  });
  return cells.map((cell) => {
    try {
      return parseCell(cell);
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      throw error;
    }
  });
}

const readFile = (content) => readTable(Buffer.from(content), studentFields);
const cleanCsv = 'Adm No,Student Name\n1,"Rao, Asha"\n2,ਗੁਰਪ੍ਰੀਤ ਕੌਰ\n';

test.for(
  Object.entries({
    'a byte-order mark': `\ufeff${cleanCsv}`,
    'UTF-16': Buffer.from(`\ufeff${cleanCsv}`, 'utf16le'),
    'CRLF line ends': cleanCsv.replaceAll('\n', '\r\n'),
    'CR line ends': cleanCsv.replaceAll('\n', '\r'),
    semicolons: cleanCsv.replace(/,(?! )/g, ';'),
    tabs: cleanCsv.replace(/,(?! )/g, '\t'),
    'a separator line': cleanCsv.replace('\n', '\n----,----\n'),
    'a title': `Hill School, Pune, 2026\n\n${cleanCsv}`,
    'empty rows': cleanCsv.replaceAll('\n', '\n,\n\n'),
    'stray spaces': cleanCsv.replace(/,(?! )/g, ' , ').replaceAll('\n', ' \n'),
    'a total and a footnote': `${cleanCsv}Total,2\n\nPrinted by the office`,
  }),
)('a CSV file with %s reads as the clean one', async ([, content]) => {
  expect((await readFile(content)).rows.map(({ cells }) => cells)).toEqual([
    ['1', 'Rao, Asha'],
    ['2', 'ਗੁਰਪ੍ਰੀਤ ਕੌਰ'],
  ]);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const { rows } = await readFile('Title\n\nAdm No,Name\n1,"Asha\nRao"\n\n,\n2,Dev');

  expect(rows.map(({ number }) => number)).toEqual([4, 7]);
});

test.for(['Adm No,Name\n1,"Asha\n2,Dev\n', 'Adm No,Name\n1,"Asha\n2,"Dev"\n3,Zoya\n'])(
  'an unclosed quote is refused with its row: %j',
  async (content) => {
    await expect(readFile(content)).rejects.toThrow('Row 2 has a quotation mark');
  },
);

test('the sheet with the known headings is read', async () => {
  const workbook = await writeWorkbook([
    { name: 'Cover', columns: [{ title: 'Hill School' }], rows: [] },
    { name: 'Roll', columns: [{ title: 'Name' }], rows: [['Asha']] },
  ]);

  expect((await readFile(workbook)).sheetName).toBe('2. Roll');
});

test('a file of 50,001 rows is refused', async () => {
  await expect(readFile(`Name\n${'Asha\n'.repeat(50_001)}`)).rejects.toThrow('at most 50,000 rows');
});

test('a workbook that declares over 200 MB unpacked is refused', async () => {
  const bytes = Buffer.from(await createXlsx([['Name'], ['Asha']]));
  const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(201 * 1024 * 1024, uncompressedSizeOffset);

  await expect(readFile(bytes)).rejects.toThrow('200 MB unpacked');
});

test('usual headings match their fields', () => {
  const headings = [
    'S.No',
    'ADM. NO.',
    'Name of the Student',
    'D.O.B (dd/mm/yyyy)',
    'Father’s Mobile No.',
    'mother_name',
  ];

  expect(matchHeadings(headings, studentFields)).toEqual([
    null,
    'admissionNo',
    'name',
    'dob',
    'fatherPhone',
    'motherName',
  ]);
});

test('"Mobile" is the guardian\'s, unless a parent has a phone column', () => {
  expect(matchHeadings(['Mobile'], studentFields)).toEqual(['guardianPhone']);
  expect(matchHeadings(['Mobile', 'Father mobile'], studentFields)).toEqual(['phone', 'fatherPhone']);
});

test('any date reads the same in every usual format', () => {
  const dates = fc.date({ min: new Date('1950-01-01'), max: new Date('2026-07-01'), noInvalidDate: true });
  const formats = fc.constantFrom(
    'dd/MM/yyyy',
    'd.M.yy',
    'dd-MMM-yyyy',
    'MMMM d, yyyy',
    'yyyy-MM-dd HH:mm:ss',
    'yyyyMMdd',
    'EEE, d MMM yyyy',
  );
  fc.assert(
    fc.property(dates, formats, (jsDate, format) => {
      const date = DateTime.fromJSDate(jsDate, { zone: 'utc' }).setLocale('en');
      expect(parseColumn(createDateParser, [date.toFormat(format), jsDate])).toEqual([
        date.toISODate(),
        date.toISODate(),
      ]);
    }),
  );
});

test('one month-first date decides the whole column', () => {
  expect(parseColumn(createDateParser, ['01/02/2014', '03/25/2014'])).toEqual(['2014-01-02', '2014-03-25']);
});

test('the country decides a column that fits both orders', () => {
  expect(['IN', 'US'].flatMap((country) => parseColumn(createDateParser, ['01/02/2014'], country))).toEqual([
    '2014-02-01',
    '2014-01-02',
  ]);
});

test('a column with both orders refuses its ambiguous dates', () => {
  expect(parseColumn(createDateParser, ['25/03/2014', '03/25/2014', '01/02/2014'])).toEqual([
    '2014-03-25',
    '2014-03-25',
    expect.stringContaining('ambiguous'),
  ]);
});

test.for([
  '1,25,000.50',
  '125,000.5',
  '₹ 1,25,000.50',
  'Rs. 125000.50/-',
  '125 000,50',
  '125.000,50',
  '१२५०००.५०',
  125000.5,
])('the amount %s is 12500050 minor units', (cell) => {
  expect(parseColumn(createAmountParser, [cell])).toEqual([12_500_050]);
});

test.for([
  ['1.500', 'thousands or decimals'],
  ['$100', 'not a clear amount in INR'],
  ['1.25E+05', 'may be rounded'],
  ['(100)', 'negative'],
])('the amount %s is refused with its cause', ([cell, cause]) => {
  expect(parseColumn(createAmountParser, [cell])[0]).toContain(cause);
});

test.for([
  '98765 43210',
  '098765-43210',
  '+91 98765 43210',
  '9876543210.0',
  '9.876543210E+09',
  9876543210,
  919876543210,
])('the phone %s reads as E.164', (cell) => {
  expect(parseColumn(createPhoneParser, [cell])).toEqual(['+919876543210']);
});

test('a phone in rounded scientific notation is refused', () => {
  expect(parseColumn(createPhoneParser, ['9.87654E+09'])[0]).toContain('digits are lost');
});
