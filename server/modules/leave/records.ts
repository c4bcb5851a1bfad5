import type { Checked } from '@chalkline/domain/endpoint';
import { hasPayrollDuty } from '@chalkline/domain/payroll/access';
import { sumLeaveDays } from '@chalkline/domain/payroll/calculation';
import type { LeaveDetails, LeaveRequest, listLeaveRequests } from '@chalkline/domain/payroll/leave';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { today } from '../../time';
import { listApprovedLeave } from '../payroll/records';
import { resolveUserFilter } from '../payroll/scope';
import { canDecideLeave } from './deciders';

const leaveTables = 'leaveRequests l CROSS JOIN users u ON u.id = l.userId';
const leaveColumns = `l.id, l.userId, u.name, u.staffNo, u.designation, l.startDate, l.endDate,
  l.halfDay AS "halfDay:bool", l.reason, l.status, l.paid AS "paid:bool", l.requestedOn, l.deciderName, l.note,
  l.version`;

export function listVisibleLeave(ctx: Member, query: Checked<typeof listLeaveRequests>) {
  const userId = resolveUserFilter(ctx, query.userId);
  return page<LeaveRequest>(ctx.db, query, {
    select: leaveColumns,
    from: leaveTables,
    where: [
      userId ? 'l.userId = @userId' : 'l.institutionId = @institutionId',
      query.status && 'l.status = @status',
    ],
    orderBy: ['l.endDate', 'l.id'],
    descending: true,
    params: { userId, institutionId: ctx.institution.id },
  });
}

function getYearTotals(ctx: Member, { userId, startDate }: LeaveRequest): LeaveDetails['yearTotals'] {
  const year = startDate.slice(0, 4);
  const range = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  const sumDays = (paid: boolean) =>
    sumLeaveDays(listApprovedLeave(ctx, { range, paid, userIds: [userId] }), range);
  return { paidDays: sumDays(true), unpaidDays: sumDays(false) };
}

export function getVisibleLeave(ctx: Member, id: string): LeaveDetails {
  const { db, user, institution } = ctx;
  const leave = found(
    db.get<LeaveRequest>(
      `SELECT ${leaveColumns} FROM ${leaveTables}
       WHERE l.id = @id AND ${hasPayrollDuty(user) ? 'l.institutionId = @institutionId' : 'l.userId = @callerId'}`,
      { id, institutionId: institution.id, callerId: user.id },
    ),
    'Leave request',
  );
  const canDecide = leave.status !== 'cancelled' && canDecideLeave(ctx, leave.userId);
  const hasBegun = leave.startDate <= today(ctx);
  const canCancel = leave.status === 'pending' || (leave.status === 'approved' && (canDecide || !hasBegun));
  return { ...leave, canDecide, canCancel, yearTotals: getYearTotals(ctx, leave) };
}
