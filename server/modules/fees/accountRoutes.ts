import * as api from '@chalkline/domain/fees/accounts';
import type { GatewayOrder, ReceiptSummary } from '@chalkline/domain/fees/payments';
import { page } from '../../http/paging';
import { route } from '../../http/route';
import { visibleStudent } from '../students/scope';
import { applyCredit, refundCredit } from './credit';
import { getOpenInvoices, getStudentDues, isSettledSql, selectInvoices } from './invoiceRecords';
import { getStudentBalance } from './ledger';
import { orderColumns } from './orderRecords';
import { receiptColumns } from './receiptRecords';

/** Of settled invoices and of receipts. The ledger leads to the older ones. */
const historyLimit = 12;

export const accountRoutes = [
  route(api.getFeeAccount, (ctx, { id }) => ({
    student: visibleStudent(ctx, id),
    ...getStudentBalance(ctx, id),
    overdue: getStudentDues(ctx, id).overdue,
    invoices: [
      ...getOpenInvoices(ctx, id),
      ...selectInvoices(
        ctx,
        `i.studentId = @id AND ${isSettledSql} ORDER BY i.dueDate DESC, i.id DESC LIMIT ${historyLimit}`,
        { id },
      ),
    ],
    receipts: ctx.db.all<ReceiptSummary>(
      `SELECT ${receiptColumns} FROM receipts r WHERE studentId = ? ORDER BY number DESC LIMIT ${historyLimit}`,
      id,
    ),
    pendingOrders: ctx.db.all<GatewayOrder>(
      `SELECT ${orderColumns} FROM gatewayOrders o WHERE studentId = ? AND status = 'pending' AND checkoutUrl IS NOT NULL`,
      id,
    ),
  })),

  route(api.listLedgerEntries, (ctx, query) => {
    visibleStudent(ctx, query.id);
    return page<api.LedgerEntry>(ctx.db, query, {
      select: `CAST(e.id AS TEXT) AS id, date, kind, note, invoiceId, paymentId, balance,
        outstanding AS change, credit AS creditChange`,
      from: '(SELECT *, sum(outstanding) OVER (ORDER BY id) AS balance FROM feeLedger WHERE studentId = @id) e',
      where: [],
      orderBy: ['e.id'],
      descending: true,
    });
  }),

  route(api.applyCredit, (ctx, { id, amount, invoiceId }) => {
    applyCredit(ctx, visibleStudent(ctx, id), amount, invoiceId);
    return getStudentBalance(ctx, id);
  }),

  route(api.refundCredit, (ctx, { id, ...refund }) => {
    refundCredit(ctx, visibleStudent(ctx, id), refund);
    return getStudentBalance(ctx, id);
  }),
];
