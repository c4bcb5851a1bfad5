import { createFeeHead } from '@chalkline/domain/fees/heads';
import { createInvoice } from '@chalkline/domain/fees/invoices';
import { checkPayment, createPayment } from '@chalkline/domain/fees/payments';
import type { GatewayServer } from '../../dev/standIns/gatewayServer';
import type { School } from '../support/school';
import type { TestServer } from '../support/testServer';

export const toPaise = (rupees: number) => Math.round(rupees * 100);

export const addHead = ({ admin }: School, overrides = {}) =>
  admin.call(createFeeHead, {
    className: 'Class 5',
    name: 'Tuition',
    amount: toPaise(5000),
    dueDate: '2026-07-15',
    ...overrides,
  });

export const addInvoice = ({ admin }: School, studentId: string, rupees: number, dueDate = '2026-07-15') =>
  admin.call(createInvoice, { studentId, name: 'Tuition', amount: toPaise(rupees), dueDate });

/** A new student with one unpaid invoice of 5,000, due on 15 July. */
export async function createDebtor(school: School, name?: string) {
  const student = await school.enrolStudent({ name });
  const invoice = await addInvoice(school, student.id, 5000);
  const payOnline = (rupees: number) =>
    student.parent.call(createPayment, { invoiceId: invoice.id, amount: toPaise(rupees), method: 'online' });
  const payAtCounter = (rupees: number, method: 'cash' | 'cheque' = 'cash') =>
    school.admin.call(createPayment, { studentId: student.id, amount: toPaise(rupees), method });

  /** Settles the invoice and leaves 1,000 of credit: the counter takes 4,000 while 2,000 is pending online. */
  async function overpay(gateway: GatewayServer) {
    const payment = await payOnline(2000);
    await payAtCounter(4000);
    gateway.setStatus(payment.gatewayOrderId, 'succeeded');
    return student.parent.call(checkPayment, { id: payment.id });
  }
  return { ...student, invoice, payOnline, payAtCounter, overpay };
}

export const postWebhook = (server: TestServer, webhook: ReturnType<GatewayServer['createWebhook']>) =>
  server.app.inject({ method: 'POST', url: '/gateway/webhook', ...webhook });
