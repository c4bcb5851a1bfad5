import { updateInstitution } from '@chalkline/domain/institutions';
import { createBook, createCopy } from '@chalkline/domain/library/books';
import { createLoan, returnLoan } from '@chalkline/domain/library/loans';
import { formatMoney, parseMoney } from '@chalkline/domain/money';
import { putSalaryStructure } from '@chalkline/domain/payroll/salaries';
import { days } from '@chalkline/server/time';
import { expect } from 'vitest';
import { checkFile } from '../imports/support';
import { test } from '../support/apiTest';
import { createSchool, type School } from '../support/school';
import type { TestServer } from '../support/testServer';
import { addHead, createDebtor } from './support';

async function returnTwoDaysLate({ admin, teacher }: School, server: TestServer) {
  const { id } = await admin.call(createBook, { title: 'Atlas', author: '' });
  await admin.call(createCopy, { id, barcode: 'B1' });
  await admin.call(createLoan, { barcode: 'B1', userId: teacher.user.id });
  server.clock.advanceBy(days(16));
  return admin.call(returnLoan, { barcode: 'B1' });
}

const changeCurrency = ({ admin, institution }: School) =>
  admin.send(updateInstitution, { id: institution.id, currency: 'JPY' });

test('the currency can be corrected while no amount is stored', async ({ school }) => {
  await school.enrolStudent();

  expect((await changeCurrency(school)).body.currency).toBe('JPY');
});

const amountWriters = {
  'a fee head': (school: School) => addHead(school),
  'an invoice': (school: School) => createDebtor(school),
  'a salary': ({ admin, teacher }: School) =>
    admin.call(putSalaryStructure, { userId: teacher.user.id, basic: 100 }),
  'a book value': ({ admin }: School) => admin.call(createBook, { title: 'Atlas', author: '', value: 100 }),
  'a fine': returnTwoDaysLate,
};

test.for(Object.keys(amountWriters))('%s locks the currency', async (kind, { server, school }) => {
  await amountWriters[kind](school, server);

  expect((await changeCurrency(school)).status).toBe(409);
});

test.for([
  ['JPY', 2],
  ['PKR', 200],
  ['AFN', 200],
  ['KWD', 2000],
  ['IQD', 2000],
] as const)('a fine of two %s is %i minor units', async ([currency, expectedFine], { server }) => {
  const school = await createSchool(server, { currency });

  expect((await returnTwoDaysLate(school, server)).fine).toBe(expectedFine);
});

test.for([
  ['JPY', '1,250'],
  ['AFN', '1,250.50'],
  ['KWD', '1,250.505'],
])('an amount in %s prints as it was typed', ([currency, typedAmount]) => {
  expect(formatMoney(parseMoney(typedAmount, currency), { currency, country: 'US' })).toContain(typedAmount);
});

test('an imported 12,500 is refused as ambiguous in a currency with three decimals', async ({ server }) => {
  const { admin } = await createSchool(server, { currency: 'TND' });

  const { problems } = await checkFile(admin, 'books', ['Title;Price', 'Atlas;12,500']);

  expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining('thousands or decimals') }]);
});
