import * as api from '@chalkline/domain/fees/payments';
import type { PaymentGateway } from '../../adapters/gateway';
import type { Member } from '../../context';
import { unauthorized, unreadable } from '../../http/errors';
import { page } from '../../http/paging';
import { asyncRoute, ok, route } from '../../http/route';
import { audit } from '../audit/trail';
import { getGatewayProfileId, orderColumns, requireGateway } from './orderRecords';
import { getVisiblePayment } from './paymentRecords';
import { resolvePayment, syncOrder } from './settlement';

const getSettings = (ctx: Member) => ({ profileId: getGatewayProfileId(ctx) });

function parseOrderId(gateway: PaymentGateway, body: Buffer) {
  try {
    return gateway.getWebhookOrderId(body);
  } catch {
    throw unreadable('The webhook body is not JSON.');
  }
}

export const gatewayRoutes = [
  asyncRoute(api.receiveWebhook, async (core, _, { request }) => {
    const gateway = requireGateway(core);
    const { body, headers } = request;
    if (!Buffer.isBuffer(body) || !gateway.verifyWebhook(body, headers)) {
      throw unauthorized('The webhook signature does not match.');
    }
    const orderId = parseOrderId(gateway, body);
    if (orderId) await syncOrder(core, orderId);
    return ok;
  }),

  route(api.listGatewayOrders, ({ db, institution }, query) =>
    page<api.GatewayOrder>(db, query, {
      select: orderColumns,
      from: 'gatewayOrders o',
      where: [
        'institutionId = @scope',
        query.view && (query.view === 'mismatched' ? 'mismatched' : 'status = @view'),
      ],
      orderBy: ['o.createdAt', 'o.id'],
      descending: true,
      params: { scope: institution.id },
    }),
  ),

  route(api.resolvePayment, (ctx, { id, reason }) => {
    resolvePayment(ctx, getVisiblePayment(ctx, id), reason);
    return getVisiblePayment(ctx, id);
  }),

  route(api.getGatewaySettings, getSettings),

  route(api.updateGatewaySettings, (ctx, { profileId = null }) => {
    const { id, name } = ctx.institution;
    const before = { profileId: getGatewayProfileId(ctx) };
    ctx.db.run('INSERT OR REPLACE INTO gatewayProfiles VALUES (?, ?)', id, profileId);
    audit(ctx, {
      action: 'institution.gatewayChanged',
      recordId: id,
      subject: name,
      before,
      after: { profileId },
    });
    return getSettings(ctx);
  }),
];
