// A conversation is a thread's first message, plus the replies between its sender and one correspondent.
import type { Checked } from '@chalkline/domain/endpoint';
import * as api from '@chalkline/domain/messages/messages';
import type { Member } from '../../context';
import { conflict, invalid, notSetUp } from '../../http/errors';
import { page } from '../../http/paging';
import { userById } from '../users/records';
import { resolveAudience } from './audience';
import {
  getVisibleMessage,
  mailboxTables,
  messageColumns,
  ownUserKey,
  toMessagePage,
  type MessageRow,
} from './mailbox';
import { storeMessage } from './store';

const replyKeys =
  'SELECT key FROM messages WHERE rootKey = @threadKey AND correspondentId = @correspondentId';

function resolveConversation(ctx: Member, messageId: string) {
  const message = getVisibleMessage(ctx, messageId);
  const firstMessage = message.threadId === messageId ? message : getVisibleMessage(ctx, message.threadId);
  const isStarter = firstMessage.senderId === ctx.user.id;
  const correspondentId = isStarter ? message.correspondentId : ctx.user.id;
  return {
    message,
    firstMessage,
    replyToId: isStarter ? correspondentId : firstMessage.senderId,
    params: { me: ctx.user.id, threadKey: message.threadKey, correspondentId },
  };
}

/** Returns the id of the new message. */
export function startThread(ctx: Member, { audience, ...content }: Checked<typeof api.sendMessage>): string {
  const unavailableChannel = content.channels?.find((channel) => !ctx[channel]);
  if (unavailableChannel) {
    throw notSetUp(`${api.copyChannelNames[unavailableChannel]} is not set up. Send it without that copy.`);
  }
  const { entries, userIds } = resolveAudience(ctx, audience);
  const isDirect = userIds.length === 1 && audience.every((entry) => entry.startsWith('user:'));
  const { id, recipientCount } = storeMessage(ctx, {
    ...content,
    userIds,
    audienceEntries: entries,
    senderId: ctx.user.id,
    correspondentId: isDirect ? userIds[0] : null,
  });
  if (recipientCount === 0) throw invalid('audience', 'This would reach nobody');
  return id;
}

/** Returns the id of the reply. */
export function sendReply(ctx: Member, messageId: string, body: string): string {
  const { firstMessage, replyToId, params } = resolveConversation(ctx, messageId);
  if (!replyToId) throw conflict('This message has nobody to reply to.');
  const recipient = userById(ctx, replyToId);
  if (!recipient.active) throw conflict(`${recipient.name} no longer has an account here.`);

  // An announcement keeps its own inbox row for its sender, beside each conversation that it starts.
  ctx.db.run(
    `UPDATE mailboxEntries SET latest = 0
     WHERE userKey IN (SELECT searchId FROM users WHERE id IN (@me, @replyToId))
       AND messageKey IN (${replyKeys} UNION ALL SELECT @threadKey) AND latest
       AND (received OR messageKey <> @threadKey OR @isDirect)`,
    { ...params, replyToId, isDirect: Number(firstMessage.kind === 'direct') },
  );
  return storeMessage(ctx, {
    body,
    userIds: [replyToId],
    audienceEntries: [{ entry: `user:${replyToId}`, label: recipient.name }],
    senderId: ctx.user.id,
    rootKey: params.threadKey,
    correspondentId: params.correspondentId,
  }).id;
}

export function getConversation(ctx: Member, query: Checked<typeof api.getConversation>): api.Conversation {
  const { firstMessage, replyToId, params } = resolveConversation(ctx, query.id);
  const replies = page<MessageRow>(ctx.db, query, {
    select: messageColumns,
    from: mailboxTables,
    where: ['m.rootKey = @threadKey AND m.correspondentId = @correspondentId'],
    orderBy: ['m.key'],
    descending: true,
    params,
  });
  return {
    ...toMessagePage(ctx, replies),
    firstMessage,
    replyToName: replyToId && userById(ctx, replyToId).name,
  };
}

export function markRead(ctx: Member, messageId: string, includeEarlier = false): void {
  const { message, params } = resolveConversation(ctx, messageId);
  const messageKeys = includeEarlier ? `${replyKeys} AND key <= @key UNION ALL SELECT @threadKey` : '@key';
  ctx.db.run(
    `UPDATE mailboxEntries SET readAtMs = @now
     WHERE userKey = ${ownUserKey} AND messageKey IN (${messageKeys}) AND received AND readAtMs IS NULL`,
    { ...params, key: message.key, now: ctx.clock.now() },
  );
}
