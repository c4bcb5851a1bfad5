import { getAuditEntry, listAuditEntries } from '@chalkline/domain/oversight/audit';
import {
  listFailedDeliveries,
  retryAllDeliveries,
  retryDelivery,
} from '@chalkline/domain/oversight/deliveries';
import { endOtherSessions, endOwnSession, listOwnSessions } from '@chalkline/domain/oversight/sessions';
import { ok, route } from '../../http/route';
import { getAuditEntryInScope, searchAuditTrail } from './auditEntries';
import { listRetryableDeliveries, requeueDeliveries } from './deliveries';
import { listSessions, revokeOtherSessions, revokeSession } from './sessions';

export const oversightRoutes = [
  route(listAuditEntries, searchAuditTrail),
  route(getAuditEntry, (ctx, { id }) => getAuditEntryInScope(ctx, id)),

  route(listFailedDeliveries, listRetryableDeliveries),
  route(retryDelivery, (ctx, { id }) => {
    requeueDeliveries(ctx, id);
    return ok;
  }),
  route(retryAllDeliveries, (ctx) => ({ queuedCount: requeueDeliveries(ctx) })),

  route(listOwnSessions, listSessions),
  route(endOwnSession, (ctx, { id }) => {
    revokeSession(ctx, id);
    return ok;
  }),
  route(endOtherSessions, (ctx) => {
    revokeOtherSessions(ctx);
    return ok;
  }),
];
