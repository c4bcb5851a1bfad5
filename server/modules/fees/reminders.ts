import { formatMoney } from '@chalkline/domain/money';
import type { Core, Scoped } from '../../context';
import { yieldBetweenWrites } from '../../db/batches';
import { scopedTo } from '../institutions/records';
import { sendNotice, type Notice } from '../messages/notices';
import { familyUserIds } from '../students/scope';
import { buildDefaulterSource, defaulterSource, getDuesParams, isInClassSql } from './dues';
import { getStudentDues } from './invoiceRecords';

const batchSize = 50;

interface QueuedReminder extends Pick<Notice, 'channels'> {
  studentId: string;
  studentName: string;
  institutionId: string;
}

/** Queues a reminder for each matching defaulter who has had none today, and returns how many. */
export function queueReminders(
  ctx: Scoped,
  {
    className,
    studentId,
    channels = [],
  }: { className?: string; studentId?: string } & Pick<Notice, 'channels'>,
): number {
  const source = studentId
    ? buildDefaulterSource('studentId = @studentId AND +institutionId = @scope')
    : defaulterSource;
  return ctx.db.run(
    `INSERT INTO feeReminders SELECT d.studentId, @today, @channels FROM ${source} WHERE ${isInClassSql}
     ON CONFLICT DO UPDATE SET remindedOn = @today, queuedChannels = @channels WHERE remindedOn < @today`,
    { ...getDuesParams(ctx), className, studentId, channels: JSON.stringify(channels) },
  );
}

function sendReminder(core: Core, { studentId, studentName, institutionId, channels }: QueuedReminder) {
  const ctx = scopedTo(core, institutionId);
  ctx.db.run('UPDATE feeReminders SET queuedChannels = NULL WHERE studentId = ?', studentId);
  const { overdue } = getStudentDues(ctx, studentId);
  if (overdue === 0) return;
  const amount = formatMoney(overdue, ctx.institution);
  const whereToPay = ctx.gateway ? 'in the app or at the office' : 'at the office';
  sendNotice(ctx, {
    userIds: familyUserIds(ctx, [studentId]),
    subject: 'Fee reminder',
    body: `Fees of ${amount} for ${studentName} are overdue at ${ctx.institution.name}. Please pay ${whereToPay}.`,
    link: `fees?studentId=${studentId}`,
    channels,
  });
}

/** Each notice names its own amount, so they are sent in batches that do not hold up other requests. */
export async function sendQueuedReminders(core: Core): Promise<void> {
  for (;;) {
    const reminders = core.db.all<QueuedReminder>(
      `SELECT r.studentId, u.name AS studentName, s.institutionId, r.queuedChannels AS "channels:json"
       FROM feeReminders r CROSS JOIN students s ON s.id = r.studentId CROSS JOIN users u ON u.id = s.userId
       WHERE r.queuedChannels IS NOT NULL LIMIT ${batchSize}`,
    );
    if (reminders.length === 0) return;
    core.db.transaction(() => reminders.forEach((reminder) => sendReminder(core, reminder)));
    await yieldBetweenWrites(core.db);
  }
}
