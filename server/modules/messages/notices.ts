import type { Core, Scoped } from '../../context';
import { newId } from '../../db/db';
import { found } from '../../http/errors';
import { instant } from '../../time';
import { enqueue, type Channel, type Outgoing, type Wording } from '../outbox/queue';

export interface Notice {
  userIds: string[];
  /** All that a push shows, so it holds no marks, fees or pay figures. */
  subject: string;
  body: string;
  /** The screen it leads to, as the path of its URL: `fees?studentId=…`. */
  link?: string;
  /** Copies to send besides the app and push, to those who have not turned them off. */
  channels?: ('sms' | 'email')[];
}

/** Tells people something on the institution's behalf. Call inside the change's own transaction. */
export function sendNotice(ctx: Scoped, { userIds, channels = [], ...content }: Notice): void {
  const id = newId();
  const institutionId = ctx.institution.id;
  ctx.db.insert('messages', { id, institutionId, sentAt: instant(ctx), ...content });
  ctx.db.run(
    `INSERT INTO messageRecipients (userId, messageId)
     SELECT id, ? FROM users WHERE id IN (SELECT value FROM json_each(?)) AND +institutionId = ? AND active`,
    id,
    JSON.stringify(userIds),
    institutionId,
  );
  const copies = ctx.db.all<{ channel: Channel; userId: string; recipient: string | null }>(
    `WITH u AS (SELECT users.* FROM messageRecipients JOIN users ON id = userId WHERE messageId = ?)
     SELECT 'sms' AS channel, id AS userId, phone AS recipient FROM u WHERE wantsSms
     UNION ALL SELECT 'email', id, email FROM u WHERE wantsEmail
     UNION ALL SELECT 'push', u.id, pushToken FROM u JOIN sessions ON contact IN (email, phone) WHERE wantsPush`,
    id,
  );
  for (const { channel, userId, recipient } of copies) {
    if (!recipient || (channel !== 'push' && !channels.includes(channel))) continue;
    enqueue(ctx, { channel, purpose: 'notice', recipient, about: id, userId, institutionId });
  }
}

export function noticeWording({ db }: Core, { channel, about, userId }: Outgoing): Wording {
  const { id, subject, body } = found(
    db.get<{ id: string; subject: string; body: string }>('SELECT * FROM messages WHERE id = ?', about),
    'Message',
  );
  return { subject, text: channel === 'push' ? '' : body, values: { messageId: id, userId: userId ?? '' } };
}
