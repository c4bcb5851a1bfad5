import { listLedgerEntries } from '@chalkline/domain/fees/accounts';
import { waiveInvoice } from '@chalkline/domain/fees/invoices';
import { createPayment, reversePayment } from '@chalkline/domain/fees/payments';
import {
  getDues,
  getFeeSummary,
  getTakings,
  listDefaulters,
  sendFeeReminders,
} from '@chalkline/domain/fees/reports';
import { getHome } from '@chalkline/domain/home';
import { expect } from 'vitest';
import { createSchool } from '../support/school';
import { test } from './feeApiTest';
import { addInvoice, createDebtor, toPaise } from './support';

const getNotices = ({ db }, userId: string) =>
  db.all(
    'SELECT subject, body FROM messages JOIN messageRecipients ON messageId = id WHERE userId = ?',
    userId,
  );

test("the day's takings are split by cashier and method, without reversed receipts", async ({
  school,
  debtor,
}) => {
  const clerk = await school.addStaff({ role: 'admin', name: 'Chitra Clerk', duties: ['fees'] });
  await debtor.payAtCounter(1000);
  await clerk.call(createPayment, { studentId: debtor.id, amount: toPaise(500), method: 'cheque' });
  await school.admin.call(reversePayment, {
    id: (await debtor.payAtCounter(700, 'cheque')).id,
    reason: 'Bounced',
  });
  expect(await clerk.call(getTakings, {})).toMatchObject({
    collected: toPaise(1500),
    reversed: toPaise(700),
    byMethod: [{ collected: 0 }, { collected: toPaise(1000) }, { collected: toPaise(500) }],
    byCashier: [
      { cashierName: 'Asha Admin', method: 'cash', receiptCount: 1 },
      { cashierName: 'Chitra Clerk', method: 'cheque', receiptCount: 1 },
    ],
  });
});

test('a payment on 31 March at 18:45 UTC is collected in April in Asia/Kolkata', async ({
  server,
  school,
  debtor,
}) => {
  server.clock.setTime('2027-03-31T18:45:00Z');
  await debtor.payAtCounter(1000);
  expect((await school.admin.call(getFeeSummary, {})).months.slice(-2)).toEqual([
    { month: '2027-03', amount: 0 },
    { month: '2027-04', amount: toPaise(1000) },
  ]);
});

test('dues are grouped by class and by days overdue', async ({ school, debtor }) => {
  await addInvoice(school, debtor.id, 30, '2026-06-01');
  await addInvoice(school, debtor.id, 31, '2026-05-31');
  await addInvoice(school, debtor.id, 91, '2026-04-01');
  const { byAge, byClass } = await school.admin.call(getDues, {});
  expect(byAge.map(({ amount }) => amount)).toEqual([5000, 30, 31, 0, 91].map(toPaise));
  expect(byClass).toEqual([
    { className: 'Class 5', studentCount: 1, outstanding: toPaise(5152), overdue: toPaise(152) },
  ]);
});

test('defaulters are paged by overdue amount, largest first', async ({ school, debtor }) => {
  const largerDebtor = await createDebtor(school);
  await createDebtor(school);
  await addInvoice(school, debtor.id, 100, '2026-06-01');
  await addInvoice(school, largerDebtor.id, 900, '2026-06-30');
  const firstPage = await school.admin.call(listDefaulters, { className: 'Class 5', limit: 1 });
  expect(firstPage).toMatchObject({
    studentCount: 2,
    overdue: toPaise(1000),
    items: [{ id: largerDebtor.id }],
  });
  expect(await school.admin.call(listDefaulters, { after: firstPage.next })).toMatchObject({
    items: [{ id: debtor.id }],
    next: null,
  });
});

test('a reminder names the overdue amount in its body only, once a day', async ({
  server,
  school,
  debtor,
}) => {
  await addInvoice(school, debtor.id, 800, '2026-06-01');
  await createDebtor(school);
  expect(await school.admin.call(sendFeeReminders, {})).toEqual({ sentCount: 1 });
  expect(await school.admin.call(sendFeeReminders, { studentId: debtor.id })).toEqual({ sentCount: 0 });
  expect(getNotices(server, debtor.parent.user.id)).toEqual([
    { subject: 'Fee reminder', body: expect.stringContaining('₹800') },
  ]);
});

test('the family is told of a payment, with no amount in the subject', async ({ server, debtor }) => {
  await debtor.payAtCounter(2000);
  expect(getNotices(server, debtor.parent.user.id)).toEqual([
    { subject: 'Payment received', body: expect.stringContaining('₹2,000') },
  ]);
});

test('the ledger explains the balance line by line', async ({ school: { admin }, debtor }) => {
  await admin.call(waiveInvoice, { id: debtor.invoice.id, amount: toPaise(1000), reason: 'Hardship' });
  await admin.call(reversePayment, { id: (await debtor.payAtCounter(3000, 'cheque')).id, reason: 'Bounced' });
  const { items } = await debtor.parent.call(listLedgerEntries, { id: debtor.id });
  expect(items.map(({ kind, change, balance }) => [kind, change / 100, balance / 100])).toEqual([
    ['paymentReversal', 3000, 4000],
    ['payment', -3000, 1000],
    ['waiver', -1000, 4000],
    ['invoice', 5000, 5000],
  ]);
});

test('Home shows fees to the family and the fee office, and not to a teacher', async ({ school, debtor }) => {
  await debtor.payAtCounter(2000);
  expect((await debtor.parent.call(getHome, {})).fees).toEqual({
    family: { outstanding: toPaise(3000), overdue: 0 },
  });
  expect((await school.admin.call(getHome, {})).fees.office).toMatchObject({
    collectedToday: toPaise(2000),
    outstanding: toPaise(3000),
  });
  expect((await school.teacher.call(getHome, {})).fees).toBeUndefined();
});

test("the trust's Home never adds different currencies", async ({ server, school }) => {
  await createDebtor(school);
  await createDebtor(await createSchool(server));
  await createDebtor(await createSchool(server, { currency: 'USD' }));
  expect((await school.trustAdmin.call(getHome, {})).fees.trust).toMatchObject([
    { currency: 'INR', outstanding: toPaise(10_000) },
    { currency: 'USD', outstanding: toPaise(5000) },
  ]);
});
