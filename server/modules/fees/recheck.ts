import pLimit from 'p-limit';
import type { OrderState } from '../../adapters/gateway';
import type { Core } from '../../context';
import { found } from '../../http/errors';
import { days, hours, instant, minutes } from '../../time';
import { findOrder, requireGateway, type OrderRecord } from './orderRecords';
import { markOrderFailed, syncOrder } from './settlement';

const batchSize = 50;
const concurrency = 10;

/** A failure can turn into a success without a webhook, so failed orders are checked too, for three days. */
function getNextCheckDelay({ status }: OrderRecord, ageMs: number, state?: OrderState): number | undefined {
  if (status === 'success') return undefined;
  const isUnanswered = status === 'pending' || !state || state.status === 'processing';
  if (isUnanswered) return ageMs < days(1) ? minutes(5) : hours(1);
  return ageMs < days(3) ? Math.min(ageMs, hours(12)) : undefined;
}

async function recheckOrder(core: Core, { id, checkoutUrl }: OrderRecord) {
  const state = await syncOrder(core, id);
  // The gateway never received it, and the payer never had a page.
  if (state?.status === 'unknown' && !checkoutUrl) markOrderFailed(core, id);
  if (state?.status === 'unattempted') {
    await requireGateway(core)
      .cancelOrder(id)
      .catch((err: unknown) => core.log.warn({ err, orderId: id }, 'cancelOrder failed'));
    await syncOrder(core, id);
  }
  await core.db.externalWrite;
  const order = found(findOrder(core, id), 'Payment');
  const delayMs = getNextCheckDelay(order, core.clock.now() - Date.parse(order.createdAt), state);
  core.db.update('gatewayOrders', id, { nextCheckAt: delayMs === undefined ? null : instant(core, delayMs) });
}

export async function recheckDueOrders(core: Core): Promise<void> {
  if (!core.gateway) return;
  const orders = core.db.all<OrderRecord>(
    `SELECT * FROM gatewayOrders WHERE nextCheckAt <= ? ORDER BY nextCheckAt LIMIT ${batchSize}`,
    instant(core),
  );
  await pLimit(concurrency).map(orders, (order) => recheckOrder(core, order));
}
