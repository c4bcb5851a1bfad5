import { isFamily } from '@chalkline/domain/access';
import * as api from '@chalkline/domain/fees/payments';
import { parseReceiptNo } from '@chalkline/domain/fees/rules';
import { forbidden } from '../../http/errors';
import { page } from '../../http/paging';
import { commitOnce } from '../../http/repeats';
import { asyncRoute, route } from '../../http/route';
import { visibleStudent } from '../students/scope';
import { createOrder, ensureCheckoutUrl } from './checkout';
import { getVisibleInvoice } from './invoiceRecords';
import {
  addLocalTime,
  getFirstPaymentId,
  getVisiblePayment,
  insertPayments,
  paymentColumns,
  paymentSource,
  planPayment,
  type PaymentRow,
} from './paymentRecords';
import { getPaymentReceipt, receiptColumns } from './receiptRecords';
import { issueReceipt, reverseReceipt } from './receipts';
import { getScopeCondition, getScopeParams } from './scope';
import { syncOrder } from './settlement';

/** The ids of the receipts with number `@number`, or whose reference starts with `@q`. */
const matchingReceiptIdsSql = `SELECT id FROM receipts WHERE institutionId = @scope AND number = @number
  UNION ALL SELECT id FROM receipts WHERE institutionId = @scope AND reference BETWEEN @q AND @q || char(0x10FFFF)`;

export const paymentRoutes = [
  route(api.listPayments, (ctx, query) => {
    const { invoiceId, studentId } = query;
    if (invoiceId) getVisibleInvoice(ctx, invoiceId);
    if (studentId) visibleStudent(ctx, studentId);
    const { items, next } = page<PaymentRow>(ctx.db, query, {
      select: paymentColumns,
      from: paymentSource,
      where: [
        invoiceId && 'p.invoiceId = @invoiceId',
        studentId && 'p.studentId = @studentId',
        !invoiceId && !studentId && getScopeCondition(ctx, 'p'),
      ],
      orderBy: ['p.id'],
      descending: true,
      params: getScopeParams(ctx),
    });
    return { items: items.map((row) => addLocalTime(ctx, row)), next };
  }),

  asyncRoute(api.createPayment, async (ctx, input, { request }) => {
    const { method, reference } = input;
    if (method === 'online') {
      const order = await commitOnce(ctx, request, () => createOrder(ctx, input));
      await ensureCheckoutUrl(ctx, order);
      return getVisiblePayment(ctx, order.paymentId);
    }
    if (isFamily(ctx.user)) throw forbidden('Only the office records cash and cheques.');
    return commitOnce(ctx, request, () => {
      const { student, shares } = planPayment(ctx, input);
      insertPayments(ctx, student.id, shares);
      issueReceipt(ctx, student, shares, { method, reference, cashierId: ctx.user.id });
      return getVisiblePayment(ctx, getFirstPaymentId(shares));
    });
  }),

  route(api.getPayment, (ctx, { id }) => getVisiblePayment(ctx, id)),

  asyncRoute(api.checkPayment, async (ctx, { id }) => {
    const { gatewayOrderId } = getVisiblePayment(ctx, id);
    if (gatewayOrderId) await syncOrder(ctx, gatewayOrderId);
    return getVisiblePayment(ctx, id);
  }),

  route(api.reversePayment, (ctx, { id, reason }) => {
    reverseReceipt(ctx, getVisiblePayment(ctx, id), reason);
    return getVisiblePayment(ctx, id);
  }),

  route(api.getReceipt, (ctx, { id }) => getPaymentReceipt(ctx, getVisiblePayment(ctx, id))),

  route(api.listReceipts, ({ db, institution }, query) =>
    page<api.ReceiptSummary>(db, query, {
      select: receiptColumns,
      from: 'receipts r',
      where: [
        query.q ? `r.id IN (${matchingReceiptIdsSql})` : 'r.institutionId = @scope',
        query.date && 'r.date = @date',
      ],
      orderBy: ['r.number'],
      descending: true,
      params: { scope: institution.id, number: parseReceiptNo(query.q ?? '') },
    }),
  ),
];
