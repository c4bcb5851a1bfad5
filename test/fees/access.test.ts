import { getFeeAccount, listLedgerEntries } from '@chalkline/domain/fees/accounts';
import { getInvoice, listInvoices } from '@chalkline/domain/fees/invoices';
import { checkPayment, createPayment, getReceipt, listPayments } from '@chalkline/domain/fees/payments';
import { expect } from 'vitest';
import { createSchool } from '../support/school';
import { test } from './feeApiTest';

test("a student's fee records are 404 to another family and to another institution", async ({
  server,
  school,
  debtor,
}) => {
  const payment = await debtor.payAtCounter(100);
  const requests = [
    [getFeeAccount, { id: debtor.id }],
    [listLedgerEntries, { id: debtor.id }],
    [listInvoices, { studentId: debtor.id }],
    [getInvoice, { id: debtor.invoice.id }],
    [listPayments, { invoiceId: debtor.invoice.id }],
    [getReceipt, { id: payment.id }],
    [checkPayment, { id: payment.id }],
    [createPayment, { invoiceId: debtor.invoice.id, amount: 100, method: 'online' }],
  ];
  const clients = [debtor.parent, (await school.enrolStudent()).parent, (await createSchool(server)).admin];
  for (const [endpoint, input] of requests) {
    const responses = await Promise.all(clients.map((client) => client.send(endpoint, input)));
    expect(
      responses.map(({ status }) => status),
      endpoint.path,
    ).toEqual([200, 404, 404]);
  }
});

test("unfiltered lists hold nobody else's records", async ({ server, school, debtor }) => {
  await debtor.payAtCounter(100);
  for (const client of [(await school.enrolStudent()).client, (await createSchool(server)).admin]) {
    expect((await client.call(listInvoices, {})).items).toEqual([]);
    expect((await client.call(listInvoices, { q: debtor.name })).items).toEqual([]);
    expect((await client.call(listPayments, {})).items).toEqual([]);
  }
});

test('a family cannot record cash', async ({ debtor }) => {
  expect(
    (await debtor.parent.send(createPayment, { invoiceId: debtor.invoice.id, amount: 100, method: 'cash' }))
      .status,
  ).toBe(403);
});

test("one student's payment cannot name another's invoice", async ({ school, debtor }) => {
  const { id: studentId } = await school.enrolStudent();
  expect(
    (
      await school.admin.send(createPayment, {
        studentId,
        invoiceId: debtor.invoice.id,
        amount: 100,
        method: 'cash',
      })
    ).status,
  ).toBe(404);
});
