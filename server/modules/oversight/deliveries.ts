import type { Checked, Page } from '@chalkline/domain/endpoint';
import {
  failedDeliveryDays,
  maxRetryCount,
  type FailedDelivery,
  type listFailedDeliveries,
} from '@chalkline/domain/oversight/deliveries';
import type { Scoped } from '../../context';
import { notFound } from '../../http/errors';
import { page } from '../../http/paging';
import { days, instant, localTime } from '../../time';

const deliverySource =
  'outbox o CROSS JOIN users u ON u.id = o.userId LEFT JOIN messages m ON m.id = o.about';

// An invite holds a password link, so it must never go to an address that has since been corrected.
const isRetryable = `o.institutionId = @scope AND o.status = 'failed' AND o.channel <> 'push' AND o.queuedAt >= @since
  AND u.active AND o.recipient IN (u.email, u.phone)
  AND CASE o.purpose
    WHEN 'notice' THEN NOT m.withdrawn
    ELSE NOT EXISTS (SELECT 1 FROM outbox later
                     WHERE later.userId = o.userId AND later.purpose = 'invite'
                       AND later.recipient = o.recipient AND later.id > o.id) END`;

const getScopeParams = (ctx: Scoped) => ({
  scope: ctx.institution.id,
  since: instant(ctx, -days(failedDeliveryDays)),
});

export function listRetryableDeliveries(
  ctx: Scoped,
  query: Checked<typeof listFailedDeliveries>,
): Page<FailedDelivery> {
  const { items, next } = page<Omit<FailedDelivery, 'localQueuedAt'> & { queuedAt: string }>(ctx.db, query, {
    select: `CAST(o.id AS TEXT) AS id, o.channel, o.recipient, o.userId, u.name AS userName, o.lastError, o.queuedAt,
      coalesce((SELECT 'Message from ' || name FROM users WHERE id = m.senderId), m.subject, 'Invite') AS description`,
    from: deliverySource,
    where: [isRetryable],
    orderBy: ['o.queuedAt', 'o.id'],
    descending: true,
    params: getScopeParams(ctx),
  });
  return {
    items: items.map((row) => ({ ...row, localQueuedAt: localTime(row.queuedAt, ctx.institution.timezone) })),
    next,
  };
}

/** Restarts the retry period of the delivery with this `id`, or else of the newest. Returns how many. */
export function requeueDeliveries(ctx: Scoped, id?: string): number {
  const isSingle = id !== undefined;
  const queuedCount = ctx.db.run(
    `UPDATE outbox SET status = 'waiting', tries = 0, queuedAt = @now, dueAt = @now
     WHERE id IN (SELECT o.id FROM ${deliverySource} WHERE ${isRetryable} ${isSingle ? 'AND o.id = @id' : ''}
                  ORDER BY o.queuedAt DESC LIMIT ${maxRetryCount})`,
    { ...getScopeParams(ctx), id, now: instant(ctx) },
  );
  if (isSingle && queuedCount === 0) throw notFound('Failed delivery');
  ctx.wakeOutbox();
  return queuedCount;
}
