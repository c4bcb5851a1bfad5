import type { Core } from '../../context';
import { instant } from '../../time';

export const channels = ['email', 'sms', 'push'] as const;
export type Channel = (typeof channels)[number];
export type Purpose = 'code' | 'reset' | 'invite' | 'notice';

export interface Outgoing {
  channel: Channel;
  purpose: Purpose;
  recipient: string;
  about?: string | null;
  userId?: string | null;
  institutionId?: string | null;
}

/** The words of a message. They are made at sending, so that no code or link is ever stored. */
export interface Wording {
  subject: string;
  text: string;
  /** For an SMS template, or a push's data. */
  values: Record<string, string>;
}

/** Queues a message in the current transaction. Nothing is queued for a channel that is off. */
export function enqueue(core: Core, message: Outgoing): void {
  if (!core[message.channel]) return;
  const now = instant(core);
  core.db.insert('outbox', { ...message, queuedAt: now, dueAt: now });
  core.wakeOutbox();
}

export function cancelWaitingAbout({ db }: Core, about: string): void {
  db.run(`UPDATE outbox SET status = 'cancelled' WHERE about = ? AND status = 'waiting'`, about);
}

/** Restarts the retry period of the failed SMS and e-mail rows that have this `about`. */
export function requeueFailedAbout(core: Core, about: string): void {
  core.db.run(
    `UPDATE outbox SET status = 'waiting', tries = 0, queuedAt = @now, dueAt = @now
     WHERE about = @about AND status = 'failed' AND channel <> 'push'`,
    { about, now: instant(core) },
  );
  core.wakeOutbox();
}

export function cancelWaiting({ db }: Core, userId: string, contact: string): void {
  db.run(
    `UPDATE outbox SET status = 'cancelled'
     WHERE status = 'waiting' AND recipient = ? AND coalesce(userId, ?) = ?`,
    contact,
    userId,
    userId,
  );
}
