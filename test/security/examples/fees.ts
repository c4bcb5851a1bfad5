import { everyone, family, fees, sectionFamilies } from '../support/actors';
import { defineExample, withId } from './example';

const reason = 'Entered twice';
const amount = 500;
const charge = { name: 'Bus', amount: 90_000, dueDate: '2026-09-01' };
const payers = [fees, family];
const buildStudentFilter = (ids) => ({ studentId: ids.student });

export const feeExamples = [
  defineExample('GET /fee-heads', fees),
  defineExample('POST /fee-heads', fees, () => ({
    ...charge,
    className: 'Class 5',
    laterDueDates: ['2026-12-01'],
  })),
  defineExample('GET /fee-heads/:id', fees, withId('feeHead')),
  defineExample('PUT /fee-heads/:id', fees, withId('feeHead', charge)),
  defineExample('DELETE /fee-heads/:id', fees, withId('unusedFeeHead')),
  defineExample('GET /fee-heads/:id/students', fees, withId('feeHead')),
  defineExample('PUT /fee-heads/:id/students/:studentId', fees, (ids) => ({
    id: ids.feeHead,
    studentId: ids.student,
    applies: false,
  })),

  defineExample('GET /invoices', [fees, sectionFamilies]),
  defineExample('GET /invoices', [fees, sectionFamilies], (ids) => ({ runId: ids.invoiceRun, q: 'Student' })),
  defineExample('GET /invoices', payers, buildStudentFilter),
  defineExample('POST /invoices', fees, (ids) => ({ ...charge, studentId: ids.student })),
  defineExample('GET /invoices/:id', payers, withId('invoice')),
  defineExample('POST /invoices/:id/waive', fees, withId('invoice', { amount, reason })),
  defineExample('POST /invoices/:id/void', fees, withId('unpaidInvoice', { reason })),
  defineExample('GET /invoices/preview', fees),
  defineExample('POST /invoices/generate', fees, () => ({ className: 'Class 5' })),
  defineExample('GET /invoice-runs', fees),
  defineExample('POST /invoice-runs/:id/void', fees, withId('invoiceRun', { reason })),

  defineExample('GET /waivers', fees),
  defineExample('GET /waivers', fees, (ids) => ({ invoiceId: ids.invoice })),
  defineExample('POST /waivers/:id/reverse', fees, withId('waiver', { reason })),
  defineExample('GET /concessions', fees),
  defineExample('GET /concessions', fees, buildStudentFilter),
  defineExample('POST /concessions', fees, (ids) => ({ studentId: ids.student, percent: 25, reason })),
  defineExample('DELETE /concessions/:id', fees, withId('concession')),

  defineExample('GET /payments', [fees, sectionFamilies]),
  defineExample('GET /payments', payers, (ids) => ({ invoiceId: ids.invoice, studentId: ids.student })),
  defineExample('POST /payments', fees, (ids) => ({ invoiceId: ids.invoice, amount, method: 'cash' })),
  defineExample('POST /payments', payers, (ids) => ({
    invoiceId: ids.invoice,
    studentId: ids.student,
    amount,
    method: 'online',
  })),
  defineExample('GET /payments/:id', payers, withId('payment')),
  defineExample('GET /payments/:id/receipt', payers, withId('payment')),
  defineExample('POST /payments/:id/check', payers, withId('mismatchedPayment')),
  defineExample('POST /payments/:id/resolve', fees, withId('mismatchedPayment', { reason })),
  defineExample('POST /payments/:id/reverse', fees, withId('payment', { reason })),
  defineExample('GET /receipts', fees),
  defineExample('GET /receipts', fees, () => ({ q: 'R-000001' })),

  defineExample('GET /students/:id/fees', payers, withId('student')),
  defineExample('GET /students/:id/ledger', payers, withId('student')),
  defineExample('POST /students/:id/credit/apply', fees, (ids) => ({
    id: ids.student,
    invoiceId: ids.invoice,
    amount,
  })),
  defineExample(
    'POST /students/:id/credit/refund',
    fees,
    withId('student', { amount, method: 'cash', reason }),
  ),

  defineExample('GET /gateway/orders', fees),
  defineExample('GET /gateway/settings', fees),
  defineExample('PUT /gateway/settings', ['admin'], () => ({ profileId: 'pro_1' })),
  defineExample('POST /gateway/webhook', everyone, (_, { webhook }) => webhook),

  defineExample('GET /fee-reports/summary', fees),
  defineExample('GET /fee-reports/takings', fees),
  defineExample('GET /fee-reports/dues', fees),
  defineExample('GET /fee-reports/credit', fees),
  defineExample('GET /fee-reports/defaulters', fees),
  defineExample('GET /fee-reports/institutions', ['trustAdmin']),
  defineExample('POST /fee-reminders', fees, (ids) => ({ studentId: ids.student, channels: ['sms'] })),
];
