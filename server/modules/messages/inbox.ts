import type { Checked, Page } from '@chalkline/domain/endpoint';
import { foldText } from '@chalkline/domain/foldText';
import type { InboxFilter, InboxItem, listInbox } from '@chalkline/domain/messages/messages';
import type { Caller, Member } from '../../context';
import { buildFoldSql } from '../../db/search';
import { page } from '../../http/paging';
import {
  inOwnMailbox,
  mailboxTables,
  messageColumns,
  ownUserKey,
  toMessagePage,
  type MessageRow,
} from './mailbox';

/** A condition: `messages c` is in the same conversation as `messages m`. */
const inSameConversation = `(c.key = coalesce(m.rootKey, m.key)
  OR (c.rootKey = m.rootKey AND +c.correspondentId = m.correspondentId))`;

const conversationUnreadCount = `iif(m.rootKey IS NULL, x.received AND x.readAtMs IS NULL,
  (SELECT count(*) FROM messages c CROSS JOIN mailboxEntries e ON e.userKey = x.userKey AND e.messageKey = c.key
   WHERE ${inSameConversation} AND e.received AND e.readAtMs IS NULL))`;

const selectFoldedName = (userId: string) =>
  `(SELECT ${buildFoldSql('name')} FROM users WHERE id = ${userId})`;

const conversationMatchesQuery = `EXISTS (SELECT 1 FROM messages c WHERE ${inSameConversation} AND NOT c.withdrawn
  AND instr(concat_ws(' ', ${buildFoldSql('c.subject')}, ${buildFoldSql('c.body')},
    ${selectFoldedName('c.senderId')}, ${selectFoldedName('c.correspondentId')}), @foldedQuery))`;

const conditionsByFilter: Record<InboxFilter, string> = {
  unread: `${conversationUnreadCount} > 0`,
  announcements: `(SELECT correspondentId FROM messages WHERE key = coalesce(m.rootKey, m.key)) IS NULL`,
  conversations: 'm.correspondentId IS NOT NULL',
};

export function listInboxItems(ctx: Member, query: Checked<typeof listInbox>): Page<InboxItem> {
  const rows = page<MessageRow & Pick<InboxItem, 'threadSubject' | 'unreadCount'>>(ctx.db, query, {
    select: `${messageColumns}, ${conversationUnreadCount} AS unreadCount,
      iif(m.rootKey IS NULL, iif(m.withdrawn, NULL, m.subject),
        (SELECT subject FROM messages WHERE key = m.rootKey AND NOT withdrawn)) AS threadSubject`,
    from: mailboxTables,
    where: [
      inOwnMailbox,
      'x.latest',
      query.filter && conditionsByFilter[query.filter],
      query.q && conversationMatchesQuery,
    ],
    orderBy: ['m.key'],
    descending: true,
    params: { me: ctx.user.id, scope: ctx.institution.id, foldedQuery: query.q && foldText(query.q) },
  });
  return toMessagePage(ctx, rows);
}

const emptyStatus = { unreadCount: 0, revision: 0 };

export const getInboxStatus = ({ db, user }: Caller) =>
  db.get<typeof emptyStatus>(
    `SELECT unreadCount, entryCount AS revision FROM mailboxes WHERE userKey = ${ownUserKey}`,
    { me: user.id },
  ) ?? emptyStatus;
