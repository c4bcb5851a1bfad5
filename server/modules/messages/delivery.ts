import type { Checked, Page } from '@chalkline/domain/endpoint';
import type {
  CopyChannel,
  Delivery,
  listRecipients,
  Recipient,
  RecipientFilter,
} from '@chalkline/domain/messages/messages';
import type { Member } from '../../context';
import { page } from '../../http/paging';
import { localTime } from '../../time';
import { maySeeStudent } from '../students/scope';
import { buildPersonDetailSql } from '../users/records';
import { channelSql } from './copies';
import { getSentMessage } from './mailbox';

const largeAudienceSize = 500;

const contactsByChannel = {
  sms: { column: 'phone', whenMissing: 'No phone number' },
  email: { column: 'email', whenMissing: 'No e-mail address' },
};

/** The outbox rows that serve `users u`. A shared address has one row, under any of its users. */
function buildCopySource(channel: CopyChannel): string {
  const { column } = contactsByChannel[channel];
  return `outbox WHERE about = @id AND channel = '${channel}'
    AND userId IN (SELECT u.id UNION ALL SELECT id FROM users WHERE ${column} = u.${column})`;
}

function buildCopyColumn(channel: CopyChannel): string {
  const { address, enabled } = channelSql[channel];
  return `coalesce(
    (SELECT json_object('status', status, 'detail', lastError) FROM ${buildCopySource(channel)}),
    json_object('status', 'skipped', 'detail', CASE
      WHEN ${address} IS NULL THEN '${contactsByChannel[channel].whenMissing}'
      WHEN NOT ${enabled} THEN 'Turned off'
      WHEN EXISTS (SELECT 1 FROM pendingCopies WHERE messageKey = @key) THEN 'About to be queued' END))`;
}

/** NULL for a student whom the sender no longer teaches. */
const buildDetailColumn = (ctx: Member) =>
  `iif(u.role <> 'student' OR EXISTS (SELECT 1 FROM students s WHERE s.userId = u.id AND ${maySeeStudent(ctx)}),
    ${buildPersonDetailSql(maySeeStudent(ctx))}, NULL)`;

const conditionsByFilter: Record<RecipientFilter, string> = {
  read: 'x.readAtMs IS NOT NULL',
  unread: 'x.readAtMs IS NULL',
  undelivered: `+u.id IN (SELECT userId FROM outbox
    WHERE about = @id AND channel <> 'push' AND status IN ('waiting', 'failed'))`,
};

export function listMessageRecipients(ctx: Member, query: Checked<typeof listRecipients>): Page<Recipient> {
  const { id, key, channels } = getSentMessage(ctx, query.id);
  const isLargeAudience = ctx.db.has(
    `SELECT 1 FROM mailboxEntries WHERE messageKey = ? LIMIT 1 OFFSET ${largeAudienceSize}`,
    key,
  );
  // Reading the institution's users in name order fills a page sooner than sorting a large audience does.
  const readsUsersFirst = isLargeAudience && (!query.filter || query.filter === 'unread');
  // The page is chosen first, so that copies are looked up for its rows only.
  const { items, next } = page<{ userKey: number }>(ctx.db, query, {
    select: 'x.userKey',
    from: readsUsersFirst
      ? 'users u CROSS JOIN mailboxEntries x ON u.institutionId = @scope AND u.searchId = x.userKey'
      : 'mailboxEntries x CROSS JOIN users u ON u.searchId = x.userKey',
    where: ['x.messageKey = @key AND x.received = 1', query.filter && conditionsByFilter[query.filter]],
    orderBy: ['u.name', 'x.userKey'],
    params: { key, scope: ctx.institution.id },
  });
  const selectCopy = (channel: CopyChannel) =>
    channels.includes(channel) ? buildCopyColumn(channel) : 'NULL';
  const rows = ctx.db.all<Omit<Recipient, 'localReadAt'> & { readAtMs: number | null }>(
    `SELECT u.id, u.name, u.role, ${buildDetailColumn(ctx)} AS detail, x.readAtMs,
       ${selectCopy('sms')} AS "sms:json", ${selectCopy('email')} AS "email:json"
     FROM json_each(@userKeys) keys CROSS JOIN users u ON u.searchId = keys.value
     CROSS JOIN mailboxEntries x ON x.userKey = u.searchId AND x.messageKey = @key ORDER BY keys.key`,
    { id, key, me: ctx.user.id, userKeys: JSON.stringify(items.map(({ userKey }) => userKey)) },
  );
  return {
    items: rows.map((row) =>
      Object.assign(row, {
        localReadAt: row.readAtMs === null ? null : localTime(row.readAtMs, ctx.institution.timezone),
      }),
    ),
    next,
  };
}

export function getDeliveryTotals(ctx: Member, messageId: string): Delivery {
  const { key } = getSentMessage(ctx, messageId);
  const recipients = 'mailboxEntries WHERE messageKey = ? AND received = 1';
  return {
    recipientCount: ctx.db.number(`SELECT count(*) FROM ${recipients}`, key),
    readCount: ctx.db.number(`SELECT count(readAtMs) FROM ${recipients}`, key),
    copies: ctx.db.all(
      `SELECT channel, sum(status = 'sent') AS sent, sum(status = 'waiting') AS waiting, sum(status = 'failed') AS failed
       FROM outbox WHERE about = ? AND channel <> 'push' GROUP BY channel ORDER BY channel DESC`,
      messageId,
    ),
  };
}
