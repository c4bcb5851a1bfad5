import type { CopyChannel } from '@chalkline/domain/messages/messages';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { instant } from '../../time';
import type { AudienceEntries } from './audience';
import { scheduleCopies } from './copies';

const minBroadcastRecipients = 200;

interface NewMessage {
  userIds: string[];
  body: string;
  subject?: string | null;
  link?: string;
  channels?: CopyChannel[];
  audienceEntries?: AudienceEntries;
  senderId?: string;
  rootKey?: number;
  correspondentId?: string | null;
}

/** Puts a message in the mailboxes of its sender and its active recipients, and queues its copies. */
export function storeMessage(ctx: Scoped, message: NewMessage): { id: string; recipientCount: number } {
  const { db, institution } = ctx;
  const id = newId();
  const channels = [...new Set(message.channels)];
  const broadcast = Number(message.userIds.length >= minBroadcastRecipients);
  db.run(
    `INSERT INTO messages (id, institutionId, rootKey, senderId, correspondentId, sentAt, broadcast,
       channels, audienceEntries, link, subject, body)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    id,
    institution.id,
    message.rootKey,
    message.senderId,
    message.correspondentId,
    instant(ctx),
    broadcast,
    JSON.stringify(channels),
    JSON.stringify(message.audienceEntries ?? []),
    message.link,
    message.subject,
    message.body,
  );
  const key = db.number('SELECT last_insert_rowid()');
  const recipientCount = db.run(
    `INSERT OR IGNORE INTO mailboxEntries (userKey, messageKey, broadcast, received)
     SELECT u.searchId, ?, ?, 1 FROM json_each(?) ids CROSS JOIN users u ON u.id = ids.value
     WHERE u.institutionId = ? AND u.active`,
    key,
    broadcast,
    JSON.stringify(message.userIds),
    institution.id,
  );
  if (message.senderId) {
    db.run(
      `INSERT INTO mailboxEntries (userKey, messageKey, broadcast, received)
       SELECT searchId, ?, ?, 0 FROM users WHERE id = ?`,
      key,
      broadcast,
      message.senderId,
    );
  }
  scheduleCopies(ctx, key, ['push', ...channels]);
  return { id, recipientCount };
}
