import { randomBytes } from 'node:crypto';
import { getReturnPath } from '@chalkline/domain/fees/payments';
import { checkoutDurationMs } from '@chalkline/domain/fees/rules';
import type { Member } from '../../context';
import { commitInGroup } from '../../db/groupCommit';
import { found, Refusal } from '../../http/errors';
import { instant, today } from '../../time';
import { findOrder, getGatewayProfileId, requireGateway } from './orderRecords';
import { getFirstPaymentId, insertPayments, planPayment, type PaymentRequest } from './paymentRecords';

interface OrderIds {
  orderId: string;
  paymentId: string;
}

/** The gateway requires ids of exactly 30 characters. */
const createOrderId = () => randomBytes(15).toString('hex');

/** Stores the order before the gateway hears of it, so that no money can arrive for an unknown order. */
export function createOrder(ctx: Member, request: PaymentRequest): OrderIds {
  const { student, shares } = planPayment(ctx, request);
  requireGateway(ctx);
  const orderId = createOrderId();
  ctx.db.insert('gatewayOrders', {
    id: orderId,
    institutionId: ctx.institution.id,
    studentId: student.id,
    amount: request.amount,
    createdAt: instant(ctx),
    date: today(ctx),
    nextCheckAt: instant(ctx, checkoutDurationMs),
  });
  insertPayments(ctx, student.id, shares, orderId);
  return { orderId, paymentId: getFirstPaymentId(shares) };
}

/** Gets the order's payment page from the gateway. Safe to repeat after a failure or a lost reply. */
export async function ensureCheckoutUrl(ctx: Member, { orderId, paymentId }: OrderIds): Promise<void> {
  const order = found(findOrder(ctx, orderId), 'Payment');
  if (order.checkoutUrl || order.status !== 'pending') return;
  const checkoutUrl = await requireGateway(ctx)
    .createCheckout({
      orderId,
      amount: order.amount,
      currency: ctx.institution.currency,
      returnUrl: ctx.settings.PUBLIC_URL + getReturnPath(paymentId),
      expirySeconds: checkoutDurationMs / 1000,
      profileId: getGatewayProfileId(ctx) ?? undefined,
    })
    .catch((err: unknown) => {
      ctx.log.warn({ err, orderId }, 'createCheckout failed');
      throw new Refusal(
        502,
        'gateway_unavailable',
        'The payment service is not answering. Nothing was charged.',
      );
    });
  await commitInGroup(ctx.db, () => ctx.db.update('gatewayOrders', orderId, { checkoutUrl }));
}
