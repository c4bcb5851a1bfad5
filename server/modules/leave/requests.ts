import type { Checked } from '@chalkline/domain/endpoint';
import { countDays, type DateRange } from '@chalkline/domain/payroll/calculation';
import { formatDateRange } from '@chalkline/domain/payroll/formatting';
import {
  maxLeaveDays,
  type createLeaveRequest,
  type LeaveDetails,
  type LeavePeriod,
  type updateLeaveRequest,
} from '@chalkline/domain/payroll/leave';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { conflict, invalid } from '../../http/errors';
import { today } from '../../time';
import { sendNotice } from '../messages/notices';
import { assertStaffIsVisible } from '../payroll/scope';
import { listDeciderIds } from './deciders';
import { getVisibleLeave } from './records';

function assertValidPeriod(period: LeavePeriod): void {
  const dayCount = countDays(period);
  if (dayCount === 0) throw invalid('endDate', 'The last day cannot be before the first day.');
  if (dayCount > maxLeaveDays) throw invalid('endDate', `One request covers at most ${maxLeaveDays} days.`);
  if (period.halfDay && dayCount > 1) throw invalid('halfDay', 'A half day must be on a single date.');
}

export function assertNoOverlap({ db }: Member, leave: DateRange & { id: string; userId: string }): void {
  const overlap = db.get<DateRange>(
    `SELECT startDate, endDate FROM leaveRequests
     WHERE userId = ? AND endDate >= ? AND startDate <= ? AND id <> ? AND status IN ('pending', 'approved')`,
    leave.userId,
    leave.startDate,
    leave.endDate,
    leave.id,
  );
  if (overlap) throw conflict(`These dates overlap the leave for ${formatDateRange(overlap)}.`, 'overlap');
}

export function requestLeave(ctx: Member, input: Checked<typeof createLeaveRequest>): LeaveDetails {
  const { userId = ctx.user.id, startDate, endDate = startDate, halfDay = false, reason } = input;
  const row = { id: newId(), userId, startDate, endDate, halfDay, reason };
  assertStaffIsVisible(ctx, userId);
  assertValidPeriod(row);
  assertNoOverlap(ctx, row);
  ctx.db.insert('leaveRequests', { ...row, institutionId: ctx.institution.id, requestedOn: today(ctx) });

  const leave = getVisibleLeave(ctx, row.id);
  if (!leave.canDecide) {
    sendNotice(ctx, {
      userIds: listDeciderIds(ctx, userId),
      subject: `${leave.name} asked for leave`,
      body: `${leave.name} asked for leave for ${formatDateRange(leave)}.`,
      link: `leave/${leave.id}`,
    });
  }
  return leave;
}

export function editLeave(ctx: Member, input: Checked<typeof updateLeaveRequest>): LeaveDetails {
  const leave = getVisibleLeave(ctx, input.id);
  if (leave.status !== 'pending') throw conflict(`This leave is ${leave.status} and cannot be edited.`);
  const { startDate = leave.startDate, endDate = leave.endDate, halfDay = leave.halfDay } = input;
  const period = { startDate, endDate, halfDay };
  assertValidPeriod(period);
  assertNoOverlap(ctx, { ...leave, ...period });
  saveChanges(ctx.db, 'leaveRequests', leave, { ...input, ...period });
  return getVisibleLeave(ctx, leave.id);
}
