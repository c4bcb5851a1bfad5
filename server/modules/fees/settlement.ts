import { checkoutDurationMs } from '@chalkline/domain/fees/rules';
import type { OrderState } from '../../adapters/gateway';
import type { Core, Scoped } from '../../context';
import { commitInGroup } from '../../db/groupCommit';
import { conflict, found } from '../../http/errors';
import { instant } from '../../time';
import { audit } from '../audit/trail';
import { scopedTo } from '../institutions/records';
import { getStudentInScope } from '../students/scope';
import { findOrder, requireGateway, type OrderRecord } from './orderRecords';
import type { PaymentRecord, PaymentShare } from './paymentRecords';
import { issueReceipt } from './receipts';

const getAuditTarget = (ctx: Scoped, { id, studentId }: OrderRecord) => ({
  recordId: id,
  subject: getStudentInScope(ctx, studentId).name,
});

export function markOrderFailed({ db }: Core, orderId: string): void {
  db.run(`UPDATE gatewayOrders SET status = 'failed' WHERE id = ? AND status = 'pending'`, orderId);
}

function settleOrder(ctx: Scoped, order: OrderRecord) {
  const shares = ctx.db.all<PaymentShare>(
    'SELECT id, invoiceId, amount FROM payments WHERE gatewayOrderId = ? ORDER BY id',
    order.id,
  );
  ctx.db.update('gatewayOrders', order.id, { status: 'success', nextCheckAt: null, mismatched: false });
  issueReceipt(ctx, getStudentInScope(ctx, order.studentId), shares, {
    method: 'online',
    gatewayOrderId: order.id,
  });
}

function flagMismatch(ctx: Scoped, order: OrderRecord, reported: { amount: number; currency: string }) {
  const alreadyFlagged = order.reportedAmount !== null;
  if (alreadyFlagged) return;
  const after = { reportedAmount: reported.amount, reportedCurrency: reported.currency };
  ctx.db.update('gatewayOrders', order.id, { mismatched: true, ...after });
  audit(ctx, {
    action: 'payment.mismatched',
    ...getAuditTarget(ctx, order),
    before: { amount: order.amount },
    after,
  });
}

function applyOrderState(core: Core, orderId: string, state: OrderState) {
  // Read inside the transaction: another confirmation may have settled it while the gateway answered.
  const order = found(findOrder(core, orderId), 'Payment');
  if (state.status === 'failed') markOrderFailed(core, orderId);
  if (state.status !== 'succeeded' || order.status === 'success') return;
  const ctx = scopedTo(core, order.institutionId);
  if (state.amount === order.amount && state.currency === ctx.institution.currency) settleOrder(ctx, order);
  else flagMismatch(ctx, order, state);
}

/**
 * Asks the gateway about an order and settles it. The webhook, the payer's return and the re-check all call this.
 * Resolves with undefined when the order is unknown or settled, or when the gateway does not answer.
 */
export async function syncOrder(core: Core, orderId: string): Promise<OrderState | undefined> {
  const order = findOrder(core, orderId);
  if (!order || order.status === 'success') return undefined;
  const state = await requireGateway(core)
    .getOrderState(orderId)
    .catch((err: unknown) => void core.log.warn({ err, orderId }, 'getOrderState failed'));
  if (state) await commitInGroup(core.db, () => applyOrderState(core, orderId, state));
  return state;
}

/** The re-check continues for an unanswered order, so money that arrives later is still credited. */
export function resolvePayment(
  ctx: Scoped,
  { gatewayOrderId, status, mismatched }: PaymentRecord,
  reason: string,
): void {
  const order = (mismatched || status === 'pending') && gatewayOrderId && findOrder(ctx, gatewayOrderId);
  if (!order) throw conflict('This payment has nothing to resolve.');
  if (!mismatched && order.createdAt > instant(ctx, -checkoutDurationMs))
    throw conflict('The family may still be paying. Try again 30 minutes after the payment started.');
  ctx.db.update('gatewayOrders', order.id, {
    status: 'failed',
    mismatched: false,
    nextCheckAt: mismatched ? null : instant(ctx),
  });
  audit(ctx, {
    action: 'payment.resolved',
    ...getAuditTarget(ctx, order),
    after: { status: 'failed' },
    reason,
  });
}
