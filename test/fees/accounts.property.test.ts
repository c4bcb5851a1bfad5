import { randomUUID } from 'node:crypto';
import { sumField } from '@chalkline/domain/collections';
import { applyCredit, getFeeAccount, refundCredit } from '@chalkline/domain/fees/accounts';
import { createInvoice, listInvoices, voidInvoice, waiveInvoice } from '@chalkline/domain/fees/invoices';
import { checkPayment, createPayment, listReceipts, reversePayment } from '@chalkline/domain/fees/payments';
import { getFeeSummary } from '@chalkline/domain/fees/reports';
import { formatReceiptNo } from '@chalkline/domain/fees/rules';
import { getHome } from '@chalkline/domain/home';
import { listWaivers, reverseWaiver } from '@chalkline/domain/fees/waivers';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createSchool } from '../support/school';
import { AccountModel } from './accountModel';
import { test } from './feeApiTest';
import { postWebhook } from './support';

const pickItem = (items, index: number) => items[index % items.length];

/** Every write is a double tap: two concurrent requests with one Idempotency-Key. */
async function sendTwice(client, endpoint, input, expectedStatus: number) {
  const options = { headers: { 'idempotency-key': randomUUID() } };
  const [first, second] = await Promise.all([
    client.send(endpoint, input, options),
    client.send(endpoint, input, options),
  ]);
  expect(first.status, endpoint.path).toBe(expectedStatus);
  expect(second.body).toEqual(first.body);
  return first.body;
}

const operations = {
  async issueInvoice({ admin, student, model }, { amount }) {
    const total = 3 * amount;
    const { id } = await sendTwice(
      admin,
      createInvoice,
      { studentId: student.id, name: 'Fee', amount: total, dueDate: '2026-07-15' },
      200,
    );
    model.invoices.push({ id, total, paid: 0, waived: 0, voided: false });
  },

  async payAtCounter({ admin, student, model }, { amount, index }) {
    const valid = amount <= model.getOutstanding();
    const input = { studentId: student.id, amount, method: pickItem(['cash', 'cheque'], index) };
    const { id } = await sendTwice(admin, createPayment, input, valid ? 200 : 422);
    if (valid) model.addReceipt(id, model.splitAmount(amount), false);
  },

  async startOnlinePayment({ student, model }, { amount, index }) {
    const orderAmount = index % 2 ? model.getOutstanding() : amount;
    const valid = orderAmount > 0 && orderAmount <= model.getOutstanding();
    const input = { studentId: student.id, amount: orderAmount, method: 'online' };
    const { id, gatewayOrderId } = await sendTwice(student.parent, createPayment, input, valid ? 200 : 422);
    if (valid)
      model.orders.push({
        id: gatewayOrderId,
        paymentId: id,
        status: 'pending',
        shares: model.splitAmount(orderAmount),
      });
  },

  /** The gateway decides, and tells nobody yet. Once it has taken money, that is final. */
  decideOrder({ gateway, model }, { index, outcome }) {
    const order = pickItem(model.orders, index);
    if (!order || (order.outcome && order.outcome !== 'failed')) return;
    order.outcome = outcome;
    const overrides = {
      wrongAmount: { amount_received: sumField(order.shares, 'amount') + 1 },
      wrongCurrency: { currency: 'USD' },
    };
    gateway.setStatus(order.id, outcome === 'failed' ? 'failed' : 'succeeded', overrides[outcome]);
  },

  /** Two webhooks, which always claim success, race the payer's return. */
  async confirmOrder(scenario, step) {
    const { server, gateway, student, model } = scenario;
    const order = pickItem(model.orders, step.index);
    if (!order) return;
    if (step.amount % 4 > 0) operations.decideOrder(scenario, step);
    const webhook = gateway.createWebhook(order.id, 'succeeded');
    await Promise.all([
      postWebhook(server, webhook),
      student.parent.call(checkPayment, { id: order.paymentId }),
      postWebhook(server, webhook),
    ]);
    model.syncOrder(order);
  },

  async postForgedWebhook({ server, gateway, model }, { index }) {
    const order = pickItem(model.orders, index);
    if (order)
      expect(
        (await postWebhook(server, gateway.createWebhook(order.id, 'succeeded', 'wrong secret'))).statusCode,
      ).toBe(401);
  },

  async reverseReceipt({ admin, model }, { index }) {
    const receipt = pickItem(model.receipts, index);
    if (receipt)
      await sendTwice(
        admin,
        reversePayment,
        { id: receipt.paymentId, reason: 'Test' },
        model.reverseReceipt(receipt) ? 200 : 409,
      );
  },

  async waiveAmount({ admin, model }, { amount, index }) {
    const invoice = pickItem(model.invoices, index);
    const valid = amount <= model.getBalance(invoice);
    await sendTwice(
      admin,
      waiveInvoice,
      { id: invoice.id, amount, reason: 'Test' },
      valid ? 200 : invoice.voided ? 409 : 422,
    );
    if (valid) invoice.waived += amount;
  },

  async reverseWaiver({ admin, model }, { index }) {
    const waiver = pickItem((await admin.call(listWaivers, {})).items, index);
    if (!waiver) return;
    await sendTwice(admin, reverseWaiver, { id: waiver.id, reason: 'Test' }, waiver.reversed ? 409 : 200);
    if (!waiver.reversed) model.invoices.find(({ id }) => id === waiver.invoiceId).waived -= waiver.amount;
  },

  async voidInvoice({ admin, model }, { index }) {
    const invoice = pickItem(model.invoices, index);
    await sendTwice(
      admin,
      voidInvoice,
      { id: invoice.id, reason: 'Test' },
      model.voidInvoice(invoice) ? 200 : 409,
    );
  },

  async applyCredit({ admin, student, model }, { amount }) {
    const valid = amount <= Math.min(model.credit, model.getOutstanding());
    await sendTwice(admin, applyCredit, { id: student.id, amount }, valid ? 200 : 422);
    if (!valid) return;
    for (const share of model.splitAmount(amount)) share.invoice.paid += share.amount;
    model.credit -= amount;
  },

  async refundCredit({ admin, student, model }, { amount }) {
    const valid = amount <= model.credit;
    await sendTwice(
      admin,
      refundCredit,
      { id: student.id, amount, method: 'cash', reason: 'Test' },
      valid ? 200 : 422,
    );
    if (!valid) return;
    model.credit -= amount;
    model.refunded += amount;
  },
};

async function assertMatchesModel({ admin, student, model }) {
  const expectedTotals = model.getTotals();
  const summary = await admin.call(getFeeSummary, {});
  const { billed, waived, collected, refunded, outstanding, credit } = summary;
  expect(billed - waived - (collected - refunded)).toBe(outstanding - credit);
  expect(summary).toMatchObject({ ...expectedTotals, collectedToday: expectedTotals.collected });
  expect(sumField(summary.months, 'amount')).toBe(expectedTotals.collected);
  expect(await student.parent.call(getFeeAccount, { id: student.id })).toMatchObject(expectedTotals);
  expect((await student.parent.call(getHome, {})).fees.family.outstanding).toBe(expectedTotals.outstanding);
  expect((await student.parent.call(listInvoices, {})).items).toMatchObject(
    model.invoices.filter(({ voided }) => !voided),
  );
  expect((await admin.call(listReceipts, {})).items.reverse()).toMatchObject(
    model.receipts.map(({ paymentId, amount, reversed }, index) => ({
      paymentId,
      amount,
      reversed,
      receiptNo: formatReceiptNo(index + 1),
    })),
  );
}

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    ...Object.keys(operations),
    'startOnlinePayment',
    'confirmOrder',
    'confirmOrder',
  ),
  amount: fc.integer({ min: 1, max: 5000 }),
  index: fc.nat(50),
  outcome: fc.constantFrom(
    'succeeded',
    'succeeded',
    'succeeded',
    'failed',
    'failed',
    'wrongAmount',
    'wrongCurrency',
  ),
});

test('no sequence of operations credits twice, drops money, or skips or repeats a receipt number', async ({
  server,
  gateway,
}) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const { admin, enrolStudent } = await createSchool(server);
      const scenario = { server, gateway, admin, student: await enrolStudent(), model: new AccountModel() };
      await operations.issueInvoice(scenario, { amount: 4000 });
      for (const step of steps) {
        await operations[step.operation](scenario, step);
        await assertMatchesModel(scenario);
      }
    },
  );
  await fc.assert(property, { numRuns: 20 });
});
