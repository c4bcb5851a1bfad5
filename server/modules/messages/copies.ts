import type { Core } from '../../context';
import { cancelWaitingAbout, enqueue, type Channel, type Outgoing } from '../outbox/queue';

/** For each channel, the SQL that gives an address of `users u`, and the user's setting for it. */
export const channelSql = {
  sms: { join: '', address: 'u.phone', enabled: 'u.wantsSms' },
  email: { join: '', address: 'u.email', enabled: 'u.wantsEmail' },
  push: {
    join: 'CROSS JOIN sessions s ON s.contact IN (u.email, u.phone)',
    address: 's.pushToken',
    enabled: 'u.wantsPush',
  },
} satisfies Record<Channel, object>;

const batchSize = 250;

interface PendingCopies {
  messageKey: number;
  messageId: string;
  institutionId: string;
  channel: Channel;
  lastAddress: string;
}

/** Records that a message's copies are due. `enqueuePendingCopies` expands them after the request. */
export function scheduleCopies(core: Core, messageKey: number, channels: Channel[]): void {
  for (const channel of channels) {
    if (!core[channel]) continue;
    core.db.run('INSERT INTO pendingCopies (messageKey, channel) VALUES (?, ?)', messageKey, channel);
    core.wakeOutbox();
  }
}

export function cancelCopies(core: Core, message: { id: string; key: number }): void {
  core.db.run('DELETE FROM pendingCopies WHERE messageKey = ?', message.key);
  cancelWaitingAbout(core, message.id);
}

/** Returns how many copies it queued. People who share an address or a device get one between them. */
function enqueueNextAddresses(core: Core, pending: PendingCopies): number {
  const { messageId, institutionId, channel } = pending;
  const { join, address, enabled } = channelSql[channel];
  const copies = core.db.all<{ userId: string; recipient: string }>(
    `SELECT min(u.id) AS userId, ${address} AS recipient
     FROM mailboxEntries x CROSS JOIN users u ON u.searchId = x.userKey ${join}
     WHERE x.messageKey = @messageKey AND x.received AND ${enabled} AND +${address} > @lastAddress
     GROUP BY 2 ORDER BY 2 LIMIT ${batchSize}`,
    pending,
  );
  for (const copy of copies)
    enqueue(core, { channel, purpose: 'notice', about: messageId, institutionId, ...copy });

  const change =
    copies.length < batchSize
      ? 'DELETE FROM pendingCopies'
      : 'UPDATE pendingCopies SET lastAddress = @lastAddress';
  core.db.run(`${change} WHERE messageKey = @messageKey AND channel = @channel`, {
    ...pending,
    lastAddress: copies.at(-1)?.recipient,
  });
  return copies.length;
}

/** Moves one batch of scheduled copies to the outbox. Returns false when none were scheduled. */
export function enqueuePendingCopies(core: Core): boolean {
  const pendingRows = core.db.all<PendingCopies>(
    `SELECT p.*, m.id AS messageId, m.institutionId
     FROM pendingCopies p CROSS JOIN messages m ON m.key = p.messageKey ORDER BY p.messageKey LIMIT ${batchSize}`,
  );
  if (pendingRows.length === 0) return false;
  core.db.transaction(() => {
    let copyCount = 0;
    for (const pending of pendingRows) {
      copyCount += enqueueNextAddresses(core, pending);
      if (copyCount >= batchSize) break;
    }
  });
  return true;
}

/** True when, since the copy was queued, its user turned the channel off, signed out or lost the address. */
export function isCopyObsolete({ db }: Core, { channel, userId, recipient }: Outgoing): boolean {
  const { join, address, enabled } = channelSql[channel];
  return !db.has(
    `SELECT 1 FROM users u ${join} WHERE u.id = ? AND u.active AND ${enabled} AND ${address} = ?`,
    userId,
    recipient,
  );
}
