import { getFeeAccount } from '@chalkline/domain/fees/accounts';
import { getInvoice, voidInvoice } from '@chalkline/domain/fees/invoices';
import {
  checkPayment,
  createPayment,
  getPayment,
  getReceipt,
  listGatewayOrders,
  listPayments,
  resolvePayment,
  reversePayment,
  updateGatewaySettings,
} from '@chalkline/domain/fees/payments';
import { getHome } from '@chalkline/domain/home';
import { buildServer } from '@chalkline/server/app';
import { days, minutes } from '@chalkline/server/time';
import { expect } from 'vitest';
import { test as testWithoutGateway } from '../support/apiTest';
import { test } from './feeApiTest';
import { createDebtor, postWebhook, toPaise } from './support';

async function runJobsAfter(server, durationMs: number) {
  server.clock.advanceBy(durationMs);
  await server.timer.runAll();
}

test('an online payment stays pending, with no receipt, until the gateway confirms it', async ({
  server,
  gateway,
  debtor,
}) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  expect(await debtor.parent.call(checkPayment, { id })).toMatchObject({
    status: 'pending',
    receiptNo: null,
  });
  expect((await debtor.parent.send(getReceipt, { id })).status).toBe(409);
  gateway.setStatus(gatewayOrderId, 'succeeded');
  await postWebhook(server, gateway.createWebhook(gatewayOrderId, 'succeeded'));
  expect(await debtor.parent.call(getReceipt, { id })).toMatchObject({
    receiptNo: 'R-000001',
    balance: toPaise(3000),
  });
});

test("a signed webhook's own status is not believed", async ({ server, gateway, debtor }) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  expect((await postWebhook(server, gateway.createWebhook(gatewayOrderId, 'succeeded'))).statusCode).toBe(
    200,
  );
  expect((await debtor.parent.call(getPayment, { id })).status).toBe('pending');
});

test('a webhook with a wrong or missing signature is 401', async ({ server, gateway }) => {
  const webhook = gateway.createWebhook('unknown', 'succeeded', 'wrong secret');
  expect((await postWebhook(server, webhook)).statusCode).toBe(401);
  expect(
    (await postWebhook(server, { body: '{', headers: { 'content-type': 'application/json' } })).statusCode,
  ).toBe(401);
});

test('2,000 confirmed after the counter took 4,000 of 5,000 leaves 1,000 of credit', async ({
  gateway,
  debtor,
}) => {
  await debtor.overpay(gateway);
  expect(await debtor.parent.call(getFeeAccount, { id: debtor.id })).toMatchObject({
    credit: toPaise(1000),
    invoices: [{ status: 'paid', paid: toPaise(5000) }],
  });
});

test('reversing an online payment moves it to credit', async ({ school: { admin }, gateway, debtor }) => {
  const { id } = await debtor.overpay(gateway);
  await admin.call(reversePayment, { id, reason: 'Wrong child' });
  expect(await admin.call(getFeeAccount, { id: debtor.id })).toMatchObject({
    credit: toPaise(2000),
    outstanding: toPaise(1000),
  });
});

test('a failure that turns into a success after its invoice was voided becomes credit', async ({
  server,
  school,
  gateway,
  debtor,
}) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  gateway.setStatus(gatewayOrderId, 'failed');
  await debtor.parent.call(checkPayment, { id });
  await school.admin.call(voidInvoice, { id: debtor.invoice.id, reason: 'Mistake' });
  gateway.setStatus(gatewayOrderId, 'succeeded');
  await runJobsAfter(server, minutes(30));
  expect((await debtor.parent.call(getFeeAccount, { id: debtor.id })).credit).toBe(toPaise(2000));
});

test.for([{ amount_received: 100 }, { currency: 'USD' }])(
  'a success with %o credits nothing and is shown to the office',
  async (overrides, { school: { admin }, gateway, debtor }) => {
    const { id, gatewayOrderId } = await debtor.payOnline(2000);
    gateway.setStatus(gatewayOrderId, 'succeeded', overrides);
    await debtor.parent.call(checkPayment, { id });
    expect(await admin.call(getInvoice, { id: debtor.invoice.id })).toEqual(debtor.invoice);
    expect((await admin.call(getHome, {})).fees.office.mismatchCount).toBe(1);
  },
);

test('a resolved mismatch is not flagged again', async ({ school: { admin }, gateway, debtor }) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  gateway.setStatus(gatewayOrderId, 'succeeded', { amount_received: 100 });
  await admin.call(checkPayment, { id });
  await admin.call(resolvePayment, { id, reason: 'Refunded at the gateway' });
  await admin.call(checkPayment, { id });
  expect((await admin.call(listGatewayOrders, { view: 'mismatched' })).items).toEqual([]);
});

test('the re-check cancels an abandoned payment at 30 minutes and not before', async ({
  server,
  gateway,
  debtor,
}) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  await runJobsAfter(server, minutes(29));
  expect((await debtor.parent.call(getPayment, { id })).status).toBe('pending');
  await runJobsAfter(server, minutes(1));
  expect((await debtor.parent.call(getPayment, { id })).status).toBe('failed');
  expect(gateway.paymentsById.get(gatewayOrderId).status).toBe('cancelled');
});

test('the re-check never cancels a payment that is waiting at the bank', async ({
  server,
  gateway,
  debtor,
}) => {
  const { gatewayOrderId } = await debtor.payOnline(2000);
  gateway.setStatus(gatewayOrderId, 'requires_customer_action');
  await runJobsAfter(server, minutes(31));
  expect(gateway.paymentsById.get(gatewayOrderId).status).toBe('requires_customer_action');
});

test('a payment stays pending through a gateway outage and is settled after it', async ({
  server,
  gateway,
  debtor,
}) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  gateway.setStatus(gatewayOrderId, 'succeeded');
  gateway.setAvailable(false);
  await runJobsAfter(server, minutes(31));
  expect((await debtor.parent.call(checkPayment, { id })).status).toBe('pending');
  gateway.setAvailable(true);
  await runJobsAfter(server, minutes(5));
  expect((await debtor.parent.call(getPayment, { id })).status).toBe('success');
});

test('a new server on the same database runs an overdue re-check at start', async ({
  server,
  gateway,
  debtor,
}) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  gateway.setStatus(gatewayOrderId, 'succeeded');
  server.clock.advanceBy(minutes(45));
  const { db, clock, settings } = server;
  const { app } = await buildServer({ db, clock, settings, gateway: server.core.gateway });
  await app.listen({ host: '127.0.0.1', port: 0 });
  await app.close();
  expect((await debtor.parent.call(getPayment, { id })).status).toBe('success');
});

test('a retry after a gateway outage reuses the payment', async ({
  gateway,
  debtor: { parent, invoice },
}) => {
  const startPayment = () =>
    parent.send(
      createPayment,
      { invoiceId: invoice.id, amount: 100, method: 'online' },
      { headers: { 'idempotency-key': 'k' } },
    );
  gateway.setAvailable(false);
  expect((await startPayment()).body.code).toBe('gateway_unavailable');
  gateway.setAvailable(true);
  expect((await startPayment()).body.checkoutUrl).toContain('/pay/');
  expect((await parent.call(listPayments, {})).items).toHaveLength(1);
});

test('an order that never reached the gateway fails at the re-check', async ({ server, gateway, debtor }) => {
  gateway.setAvailable(false);
  await expect(debtor.payOnline(2000)).rejects.toThrow('502');
  gateway.setAvailable(true);
  await runJobsAfter(server, minutes(30));
  expect((await debtor.parent.call(listPayments, {})).items).toMatchObject([{ status: 'failed' }]);
});

test('the adapter returns the same page for a repeated order id', async ({ server: { core } }) => {
  const request = {
    orderId: 'a'.repeat(30),
    amount: 100,
    currency: 'INR',
    returnUrl: core.settings.PUBLIC_URL,
    expirySeconds: 1800,
  };
  const expected = await core.gateway.createCheckout(request);
  expect(await core.gateway.createCheckout(request)).toBe(expected);
});

test("an institution's own profile is sent to the gateway", async ({ school, gateway, debtor }) => {
  await school.admin.call(updateGatewaySettings, { profileId: 'pro_school' });
  const { gatewayOrderId } = await debtor.payOnline(2000);
  expect(gateway.paymentsById.get(gatewayOrderId).profile_id).toBe('pro_school');
});

testWithoutGateway('with no gateway, an online payment is 409 and nothing is stored', async ({ school }) => {
  const debtor = await createDebtor(school);
  await expect(debtor.payOnline(2000)).rejects.toThrow(/409.*pay at the office/);
  expect((await debtor.parent.call(listPayments, {})).items).toEqual([]);
});

test('resolving an unanswered payment lets its invoice be voided', async ({
  server,
  school: { admin },
  gateway,
  debtor,
}) => {
  const { id } = await debtor.payOnline(2000);
  gateway.setAvailable(false);
  await runJobsAfter(server, minutes(30));

  await admin.call(resolvePayment, { id, reason: 'No answer' });

  expect((await admin.call(voidInvoice, { id: debtor.invoice.id, reason: 'Mistake' })).voided).toBe(true);
});

test('a payment cannot be resolved while its page is open', async ({ server, school, debtor }) => {
  const { id } = await debtor.payOnline(2000);
  server.clock.advanceBy(minutes(29));

  expect((await school.admin.send(resolvePayment, { id, reason: 'No answer' })).status).toBe(409);
});

test('a resolved payment that succeeds a week later is credited without a webhook', async ({
  server,
  school,
  gateway,
  debtor,
}) => {
  const { id, gatewayOrderId } = await debtor.payOnline(2000);
  gateway.setStatus(gatewayOrderId, 'requires_customer_action');
  await runJobsAfter(server, minutes(30));
  await school.admin.call(resolvePayment, { id, reason: 'No answer' });
  await runJobsAfter(server, days(6));

  gateway.setStatus(gatewayOrderId, 'succeeded');
  await runJobsAfter(server, days(1));

  expect((await debtor.parent.call(getInvoice, { id: debtor.invoice.id })).paid).toBe(toPaise(2000));
});
