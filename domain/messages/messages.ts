import { z } from 'zod';
import { members, roles, staff } from '../access';
import { endpoint } from '../endpoint';
import { blankable, listQuery, pageOf, searchText, text } from '../fields';
import { deliveryStatus } from '../users';
import { audience } from './audience';

export const copyChannels = ['sms', 'email'] as const;
export type CopyChannel = (typeof copyChannels)[number];
export const copyChannelNames: Record<CopyChannel, string> = { sms: 'SMS', email: 'E-mail' };

const message = z.object({
  id: z.string(),
  /** The id of the thread's first message. */
  threadId: z.string(),
  /** A notice comes from the institution. A direct message or a reply has one recipient. */
  kind: z.enum(['announcement', 'direct', 'notice']),
  senderId: z.string().nullable(),
  senderName: z.string(),
  /** A family gets only the entries that name groups or themselves. */
  audience: z.array(z.string()),
  audienceLabel: z.string(),
  subject: z.string().nullable(),
  body: z.string(),
  /** The URL path of the screen that a notice is about. */
  link: z.string().nullable(),
  channels: z.array(z.enum(copyChannels)),
  sentAt: z.string(),
  localSentAt: z.string(),
  withdrawn: z.boolean(),
  /** For the caller. True for the sender. */
  read: z.boolean(),
});
export type Message = z.infer<typeof message>;

/** `readBy` holds user ids: the first 200 readers for the sender, and at most their own for a recipient. */
const messageRecord = message.extend({ readBy: z.array(z.string()) });
export type MessageRecord = z.infer<typeof messageRecord>;

const body = text(5000);

export const listMessages = endpoint({
  method: 'GET',
  path: '/messages',
  summary: 'Every message that the caller sent or received, newest first',
  access: members,
  input: listQuery({}),
  reply: pageOf(messageRecord),
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/messages',
  summary: 'Start a thread. Its recipients are fixed now',
  access: staff,
  limit: 'send',
  input: z.object({
    audience,
    subject: blankable(text(150)),
    body,
    channels: z.array(z.enum(copyChannels)).max(10).optional(),
  }),
  reply: messageRecord,
});

export const getMessage = endpoint({
  method: 'GET',
  path: '/messages/:id',
  summary: 'A message that the caller sent or received',
  access: members,
  reply: messageRecord,
});

export const markMessageRead = endpoint({
  method: 'POST',
  path: '/messages/:id/read',
  summary: 'Mark a message as read and, with `includeEarlier`, those before it in its conversation',
  access: members,
  input: z.object({ includeEarlier: z.boolean().optional() }),
  reply: messageRecord,
});

export const replyToMessage = endpoint({
  method: 'POST',
  path: '/messages/:id/replies',
  summary: 'Reply to the other person in a conversation. A reply to an announcement goes to its sender alone',
  access: members,
  limit: 'send',
  input: z.object({ body }),
  reply: messageRecord,
});

export const withdrawMessage = endpoint({
  method: 'POST',
  path: '/messages/:id/withdraw',
  summary: "Hide the text of one's own message, and cancel its unsent copies",
  access: staff,
  reply: messageRecord,
});

const conversation = pageOf(message).extend({
  firstMessage: message,
  /** Who a reply goes to. Null for a notice, and for the sender of an announcement. */
  replyToName: z.string().nullable(),
});
export type Conversation = z.infer<typeof conversation>;

export const getConversation = endpoint({
  method: 'GET',
  path: '/messages/:id/conversation',
  summary: 'The conversation that holds a message: its first message, and the replies newest first',
  access: members,
  input: listQuery({}),
  reply: conversation,
});

const inboxItem = message.extend({ threadSubject: z.string().nullable(), unreadCount: z.number() });
export type InboxItem = z.infer<typeof inboxItem>;

const inboxFilter = z.enum(['unread', 'announcements', 'conversations']);
export type InboxFilter = z.infer<typeof inboxFilter>;

export const listInbox = endpoint({
  method: 'GET',
  path: '/inbox',
  summary: "The latest message of each of the caller's conversations, newest first",
  access: members,
  input: listQuery({ filter: inboxFilter, q: searchText }),
  reply: pageOf(inboxItem),
});

export const getInboxStatus = endpoint({
  method: 'GET',
  path: '/inbox/status',
  summary: 'The unread count, and a revision that rises with each new message. The open app polls this',
  access: members,
  reply: z.object({ unreadCount: z.number(), revision: z.number() }),
});

/** `skipped` when no copy was queued. `detail` is the reason, or the last error. */
const copy = z.object({
  status: z.enum([...deliveryStatus.options, 'skipped']),
  detail: z.string().nullable(),
});
export type Copy = z.infer<typeof copy>;

const recipient = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(roles),
  /** Tells namesakes apart: a student's section and number, a parent's children, or a post. */
  detail: z.string().nullable(),
  localReadAt: z.string().nullable(),
  /** Null for a channel that the sender did not ask for. */
  sms: copy.nullable(),
  email: copy.nullable(),
});
export type Recipient = z.infer<typeof recipient>;

const recipientFilter = z.enum(['read', 'unread', 'undelivered']);
export type RecipientFilter = z.infer<typeof recipientFilter>;

export const listRecipients = endpoint({
  method: 'GET',
  path: '/messages/:id/recipients',
  summary: 'For the sender: who has read a message, and what became of each copy',
  access: staff,
  input: listQuery({ filter: recipientFilter }),
  reply: pageOf(recipient),
});

const delivery = z.object({
  recipientCount: z.number(),
  readCount: z.number(),
  copies: z.array(
    z.object({ channel: z.enum(copyChannels), sent: z.number(), waiting: z.number(), failed: z.number() }),
  ),
});
export type Delivery = z.infer<typeof delivery>;

export const getDelivery = endpoint({
  method: 'GET',
  path: '/messages/:id/delivery',
  summary: 'For the sender: the totals of readers and copies',
  access: staff,
  reply: delivery,
});

export const retryCopies = endpoint({
  method: 'POST',
  path: '/messages/:id/retry',
  summary: 'Queue the failed SMS and e-mail copies again',
  access: staff,
  limit: 'send',
  reply: delivery,
});
