import { applyCredit, getFeeAccount, refundCredit } from '@chalkline/domain/fees/accounts';
import { getInvoice, listInvoices, voidInvoice, waiveInvoice } from '@chalkline/domain/fees/invoices';
import {
  createPayment,
  getReceipt,
  listPayments,
  listReceipts,
  reversePayment,
} from '@chalkline/domain/fees/payments';
import { getTakings, listCreditHolders } from '@chalkline/domain/fees/reports';
import { listWaivers, reverseWaiver } from '@chalkline/domain/fees/waivers';
import { moveStudent } from '@chalkline/domain/students';
import { expect } from 'vitest';
import { createSchool } from '../support/school';
import { test } from './feeApiTest';
import { addInvoice, createDebtor, toPaise } from './support';

test.for([
  { paid: 0, waived: 1000, status: 'partial', balance: 4000 },
  { paid: 2000, waived: 3000, status: 'paid', balance: 0 },
  { paid: 0, waived: 5000, status: 'waived', balance: 0 },
])(
  'of 5,000, paying $paid and waiving $waived gives $status',
  async ({ paid, waived, status, balance }, { school, debtor }) => {
    if (paid) await debtor.payAtCounter(paid);
    const invoice = await school.admin.call(waiveInvoice, {
      id: debtor.invoice.id,
      amount: toPaise(waived),
      reason: 'Hardship',
    });
    expect(invoice).toMatchObject({ status, balance: toPaise(balance) });
  },
);

test('a waiver needs a reason', async ({ school, debtor }) => {
  expect(
    (await school.admin.send(waiveInvoice, { id: debtor.invoice.id, amount: 100, reason: ' ' })).status,
  ).toBe(422);
});

test('an amount of 0 or less, or above the balance, is 422', async ({
  school: { admin },
  debtor: { invoice, parent },
}) => {
  for (const amount of [0, -1, toPaise(5000) + 1]) {
    expect((await admin.send(waiveInvoice, { id: invoice.id, amount, reason: 'Hardship' })).status).toBe(422);
    expect((await admin.send(createPayment, { invoiceId: invoice.id, amount, method: 'cash' })).status).toBe(
      422,
    );
    expect(
      (await parent.send(createPayment, { invoiceId: invoice.id, amount, method: 'online' })).status,
    ).toBe(422);
  }
});

test('a waiver is reversed once', async ({ school: { admin }, debtor: { invoice } }) => {
  await admin.call(waiveInvoice, { id: invoice.id, amount: toPaise(5000), reason: 'Hardship' });
  const input = {
    id: (await admin.call(listWaivers, { invoiceId: invoice.id })).items[0].id,
    reason: 'Wrong student',
  };
  await admin.call(reverseWaiver, input);
  expect((await admin.send(reverseWaiver, input)).status).toBe(409);
  expect(await admin.call(getInvoice, { id: invoice.id })).toEqual(invoice);
});

test('a bounced cheque of 3,000 after cash of 2,000 leaves 3,000, and its receipt is stamped', async ({
  school: { admin },
  debtor,
}) => {
  await debtor.payAtCounter(2000);
  const { id } = await debtor.payAtCounter(3000, 'cheque');
  await admin.call(reversePayment, { id, reason: 'Bounced' });
  expect(await admin.call(getInvoice, { id: debtor.invoice.id })).toMatchObject({
    status: 'partial',
    balance: toPaise(3000),
  });
  expect(await admin.call(getReceipt, { id })).toMatchObject({
    receiptNo: 'R-000002',
    reversed: true,
    reversalReason: 'Bounced',
  });
});

test('6,000 against 5,000 and 3,000 leaves 0 and 2,000, on one receipt', async ({ school, debtor }) => {
  await addInvoice(school, debtor.id, 3000, '2026-10-15');
  await debtor.payAtCounter(6000);
  expect((await debtor.parent.call(listInvoices, {})).items).toMatchObject([
    { balance: 0 },
    { balance: toPaise(2000) },
  ]);
  expect((await debtor.parent.call(listPayments, {})).items).toMatchObject([
    { amount: toPaise(1000), receiptNo: 'R-000001' },
    { amount: toPaise(5000), receiptNo: 'R-000001' },
  ]);
});

test('a receipt over two invoices is reversed whole, once', async ({ school, debtor }) => {
  await addInvoice(school, debtor.id, 3000, '2026-10-15');
  await debtor.payAtCounter(6000);
  const [first, second] = (await school.admin.call(listPayments, {})).items;
  await school.admin.call(reversePayment, { id: first.id, reason: 'Wrong entry' });
  expect((await school.admin.send(reversePayment, { id: second.id, reason: 'Wrong entry' })).status).toBe(
    409,
  );
  expect((await school.admin.call(getFeeAccount, { id: debtor.id })).outstanding).toBe(toPaise(8000));
});

test('each institution numbers its receipts from 1', async ({ server, debtor }) => {
  await debtor.payAtCounter(100);
  const otherDebtor = await createDebtor(await createSchool(server));
  expect((await otherDebtor.payAtCounter(100)).receiptNo).toBe('R-000001');
});

test('a receipt reads the same after later payments and a move', async ({ school, debtor }) => {
  const { id } = await debtor.payAtCounter(2000);
  const expected = await school.admin.call(getReceipt, { id });
  await debtor.payAtCounter(1000);
  await school.admin.call(moveStudent, {
    id: debtor.id,
    sectionId: (await school.addSection('Class 6', 'A')).id,
  });
  expect(await school.admin.call(getReceipt, { id })).toEqual(expected);
});

test('a receipt is found by its number or its cheque number', async ({ school: { admin }, debtor }) => {
  await debtor.payAtCounter(100);
  await admin.call(createPayment, {
    studentId: debtor.id,
    amount: 100,
    method: 'cheque',
    reference: '004512 SBI',
  });
  for (const q of ['R-000002', '2', '004512']) {
    expect((await admin.call(listReceipts, { q })).items).toMatchObject([{ receiptNo: 'R-000002' }]);
  }
});

test('credit settles a later invoice with no receipt and no takings', async ({ school, debtor, gateway }) => {
  await debtor.overpay(gateway);
  const { id } = await addInvoice(school, debtor.id, 3000, '2026-10-15');
  expect((await school.admin.call(applyCredit, { id: debtor.id, amount: toPaise(1000) })).credit).toBe(0);
  expect((await school.admin.call(getInvoice, { id })).balance).toBe(toPaise(2000));
  expect(await school.admin.call(getTakings, {})).toMatchObject({
    receiptCount: 2,
    collected: toPaise(6000),
  });
});

test('voiding an invoice returns the credit that was set against it', async ({ school, debtor, gateway }) => {
  await debtor.overpay(gateway);
  const { id } = await addInvoice(school, debtor.id, 3000);
  await school.admin.call(applyCredit, { id: debtor.id, amount: toPaise(1000) });
  await school.admin.call(voidInvoice, { id, reason: 'Mistake' });
  expect((await school.admin.call(listCreditHolders, {})).items).toMatchObject([
    { id: debtor.id, credit: toPaise(1000) },
  ]);
});

test('a refund cannot exceed the credit', async ({ school: { admin }, debtor, gateway }) => {
  await debtor.overpay(gateway);
  const refund = { id: debtor.id, amount: toPaise(600), method: 'cash', reason: 'Paid twice' } as const;
  expect(await admin.call(refundCredit, refund)).toMatchObject({
    credit: toPaise(400),
    refunded: toPaise(600),
  });
  expect((await admin.send(refundCredit, refund)).status).toBe(422);
});

test('two waivers that together clear an invoice make it waived', async ({
  school: { admin },
  debtor: { invoice },
}) => {
  const waiveRupees = (rupees: number) =>
    admin.call(waiveInvoice, { id: invoice.id, amount: toPaise(rupees), reason: 'Hardship' });
  await waiveRupees(1000);
  expect((await waiveRupees(4000)).status).toBe('waived');
});

test('one sum settles the invoice that is due first, even if it was issued later', async ({
  school,
  debtor,
}) => {
  const { id } = await addInvoice(school, debtor.id, 3000, '2026-04-15');
  await debtor.payAtCounter(3000);
  expect((await school.admin.call(getInvoice, { id })).status).toBe('paid');
});
