import type { RegisterEntry } from '@chalkline/domain/attendance/registers';
import { formatDay } from '@chalkline/domain/dates';
import type { Scoped } from '../../context';
import { today } from '../../time';
import { sendNotice } from '../messages/notices';
import { guardiansOf } from '../students/guardians';

/** Tells a student's guardians of today's absence, unless they have been told. */
export function sendAbsenceNotice(ctx: Scoped, { studentId, name }: RegisterEntry): void {
  const date = today(ctx);
  const rowCount = ctx.db.run(
    'INSERT INTO absenceNotices VALUES (?, ?) ON CONFLICT DO UPDATE SET date = excluded.date WHERE date <> excluded.date',
    studentId,
    date,
  );
  if (rowCount === 0) return;
  sendNotice(ctx, {
    userIds: guardiansOf(ctx, studentId).map(({ userId }) => userId),
    subject: `${name} was marked absent`,
    body: `${name} was marked absent on ${formatDay(date)}. If you did not expect this, please contact the office.`,
    link: `attendance/calendar?studentId=${studentId}`,
  });
}
