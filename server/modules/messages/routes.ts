import { previewAudience } from '@chalkline/domain/messages/audience';
import * as api from '@chalkline/domain/messages/messages';
import { route } from '../../http/route';
import { requeueFailedAbout } from '../outbox/queue';
import { getAudiencePreview } from './audience';
import { getConversation, markRead, sendReply, startThread } from './conversations';
import { cancelCopies } from './copies';
import { getDeliveryTotals, listMessageRecipients } from './delivery';
import { getInboxStatus, listInboxItems } from './inbox';
import { getMessageRecord, getSentMessage, listMessageRecords } from './mailbox';

export const messagesRoutes = [
  route(previewAudience, (ctx, { audience }) => getAudiencePreview(ctx, audience)),

  route(api.listMessages, listMessageRecords),

  route(api.sendMessage, (ctx, message) => getMessageRecord(ctx, startThread(ctx, message))),

  route(api.getMessage, (ctx, { id }) => getMessageRecord(ctx, id)),

  route(api.markMessageRead, (ctx, { id, includeEarlier }) => {
    markRead(ctx, id, includeEarlier);
    return getMessageRecord(ctx, id);
  }),

  route(api.replyToMessage, (ctx, { id, body }) => getMessageRecord(ctx, sendReply(ctx, id, body))),

  route(api.withdrawMessage, (ctx, { id }) => {
    cancelCopies(ctx, getSentMessage(ctx, id));
    ctx.db.update('messages', id, { withdrawn: true });
    return getMessageRecord(ctx, id);
  }),

  route(api.getConversation, getConversation),

  route(api.listInbox, listInboxItems),

  route(api.getInboxStatus, getInboxStatus),

  route(api.listRecipients, listMessageRecipients),

  route(api.getDelivery, (ctx, { id }) => getDeliveryTotals(ctx, id)),

  route(api.retryCopies, (ctx, { id }) => {
    if (!getSentMessage(ctx, id).withdrawn) requeueFailedAbout(ctx, id);
    return getDeliveryTotals(ctx, id);
  }),
];
