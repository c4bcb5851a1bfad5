import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { listMessages, Message, MessageRecord } from '@chalkline/domain/messages/messages';
import type { Member } from '../../context';
import { forbidden, found } from '../../http/errors';
import { page } from '../../http/paging';
import { localTime } from '../../time';
import { describeAudience, type AudienceEntries } from './audience';

/** SQL for the mailbox key of the user `@me`. */
export const ownUserKey = '(SELECT searchId FROM users WHERE id = @me)';
export const mailboxTables = `messages m CROSS JOIN mailboxEntries x ON x.messageKey = m.key AND x.userKey = ${ownUserKey}`;

/** Needs `@me` and `@scope`. It lets a listing of `mailboxTables` start from indexes instead of a scan. */
export const inOwnMailbox = `m.key IN (SELECT messageKey FROM mailboxEntries WHERE userKey = ${ownUserKey} AND broadcast = 0
  UNION ALL SELECT key FROM messages WHERE institutionId = @scope AND broadcast = 1)`;

/** For `mailboxEntries x` joined to `messages m`. */
export const messageColumns = `m.id, m.key, coalesce(m.rootKey, m.key) AS threadKey, m.correspondentId,
  coalesce((SELECT id FROM messages WHERE key = m.rootKey), m.id) AS threadId,
  CASE WHEN m.senderId IS NULL THEN 'notice' WHEN m.correspondentId IS NULL THEN 'announcement' ELSE 'direct' END AS kind,
  m.senderId, (SELECT name FROM users WHERE id = m.senderId) AS senderName,
  m.audienceEntries AS "audienceEntries:json", m.channels AS "channels:json", m.link, m.sentAt,
  m.withdrawn AS "withdrawn:bool", iif(m.withdrawn, NULL, m.subject) AS subject, iif(m.withdrawn, '', m.body) AS body,
  NOT x.received OR x.readAtMs IS NOT NULL AS "read:bool"`;

const ownReadBy = `iif(x.readAtMs IS NULL, '[]', json_array(@me))`;
const firstReaderIds = `(SELECT json_group_array(id) FROM users WHERE searchId IN (
  SELECT userKey FROM mailboxEntries INDEXED BY mailboxReaders WHERE messageKey = m.key AND readAtMs IS NOT NULL LIMIT 200))`;
const recordColumns = `${messageColumns}, iif(x.received, ${ownReadBy}, ${firstReaderIds}) AS "readBy:json"`;

export interface MessageRow extends Omit<
  Message,
  'senderName' | 'audience' | 'audienceLabel' | 'localSentAt'
> {
  key: number;
  threadKey: number;
  correspondentId: string | null;
  senderName: string | null;
  audienceEntries: AudienceEntries;
}

type RecordRow = MessageRow & Pick<MessageRecord, 'readBy'>;

const toMessage = <Row extends MessageRow>(ctx: Member, row: Row) =>
  Object.assign(row, describeAudience(ctx, row.audienceEntries), {
    senderName: row.senderName ?? ctx.institution.name,
    localSentAt: localTime(row.sentAt, ctx.institution.timezone),
  });

export const toMessagePage = <Row extends MessageRow>(ctx: Member, { items, next }: Page<Row>) => ({
  items: items.map((row) => toMessage(ctx, row)),
  next,
});

function selectMessage<Row extends MessageRow>(ctx: Member, columns: string, id: string) {
  const row = ctx.db.get<Row>(`SELECT ${columns} FROM ${mailboxTables} WHERE m.id = @id`, {
    id,
    me: ctx.user.id,
  });
  return toMessage(ctx, found(row, 'Message'));
}

/** A message that the caller sent or received, or 404. */
export const getVisibleMessage = (ctx: Member, id: string) =>
  selectMessage<MessageRow>(ctx, messageColumns, id);

export const getMessageRecord = (ctx: Member, id: string) => selectMessage<RecordRow>(ctx, recordColumns, id);

export function getSentMessage(ctx: Member, id: string) {
  const message = getVisibleMessage(ctx, id);
  if (message.senderId !== ctx.user.id) throw forbidden('Only the sender of a message can do this.');
  return message;
}

export function listMessageRecords(ctx: Member, query: Checked<typeof listMessages>): Page<MessageRecord> {
  const rows = page<RecordRow>(ctx.db, query, {
    select: recordColumns,
    from: mailboxTables,
    where: [inOwnMailbox],
    orderBy: ['m.key'],
    descending: true,
    params: { me: ctx.user.id, scope: ctx.institution.id },
  });
  return toMessagePage(ctx, rows);
}
