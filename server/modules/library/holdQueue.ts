import { formatLocalTime } from '@chalkline/domain/dates';
import { holdHours } from '@chalkline/domain/library/rules';
import type { Scoped } from '../../context';
import { hours, instant, localTime } from '../../time';
import { sendNotice } from '../messages/notices';
import { familyUserIds } from '../students/scope';
import { userById } from '../users/records';
import { getBookRow } from './books';

function sendReadyNotice(ctx: Scoped, bookId: string, userId: string, expiresAt: string): void {
  const studentId = ctx.db.value('SELECT id FROM students WHERE userId = ?', userId);
  const deadline = formatLocalTime(localTime(expiresAt, ctx.institution.timezone));
  sendNotice(ctx, {
    userIds: studentId ? familyUserIds(ctx, [studentId]) : [userId],
    subject: 'A library book is ready to collect',
    body: `“${getBookRow(ctx, bookId).title}” is set aside for ${userById(ctx, userId).name}. Collect it from the library by ${deadline}.`,
    link: studentId ? `library?view=loans&studentId=${studentId}` : 'library?view=loans',
  });
}

/** Changes the status of an open hold and frees its copy, if it has one. Follow it with `advanceQueue`. */
export function releaseHold(
  { db }: Scoped,
  holdId: string,
  status: 'waiting' | 'collected' | 'cancelled' | 'lapsed',
): void {
  db.run(
    `UPDATE bookCopies SET status = 'available' WHERE id = (SELECT copyId FROM holds WHERE id = ?)`,
    holdId,
  );
  db.update('holds', holdId, { status, copyId: null, expiresAt: null });
}

/**
 * Lapses the book's expired holds, cancels those of leavers and deactivated users, and then sets the
 * available copies aside for the waiting holds, oldest first.
 */
export function advanceQueue(ctx: Scoped, bookId: string): void {
  const { db } = ctx;
  const openHolds = db.all<{ id: string; userId: string; expiresAt: string | null; eligible: boolean }>(
    `SELECT h.id, h.userId, h.expiresAt,
       u.active AND NOT EXISTS (SELECT 1 FROM students WHERE userId = u.id AND sectionId IS NULL) AS "eligible:bool"
     FROM holds h JOIN users u ON u.id = h.userId
     WHERE h.bookId = ? AND h.status IN ('waiting', 'ready') ORDER BY h.id`,
    bookId,
  );
  for (const { id, expiresAt, eligible } of openHolds) {
    if (expiresAt && expiresAt <= instant(ctx)) releaseHold(ctx, id, 'lapsed');
    else if (!eligible) releaseHold(ctx, id, 'cancelled');
  }
  for (const { id, userId } of openHolds.filter((hold) => hold.eligible && !hold.expiresAt)) {
    const copyId = db.value(
      `SELECT id FROM bookCopies WHERE bookId = ? AND status = 'available' ORDER BY id`,
      bookId,
    );
    if (!copyId) return;
    const expiresAt = instant(ctx, hours(holdHours));
    db.update('bookCopies', copyId, { status: 'held' });
    db.update('holds', id, { status: 'ready', copyId, expiresAt });
    sendReadyNotice(ctx, bookId, userId, expiresAt);
  }
}

export const findOpenHoldId = ({ db }: Scoped, bookId: string, userId: string) =>
  db.value(
    `SELECT id FROM holds WHERE userId = ? AND bookId = ? AND status IN ('waiting', 'ready')`,
    userId,
    bookId,
  );
