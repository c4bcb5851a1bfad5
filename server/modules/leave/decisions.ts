import type { Checked } from '@chalkline/domain/endpoint';
import { formatDateRange } from '@chalkline/domain/payroll/formatting';
import type {
  approveLeaveRequest,
  LeaveDetails,
  LeaveRequest,
  rejectLeaveRequest,
} from '@chalkline/domain/payroll/leave';
import type { Member } from '../../context';
import { saveChanges } from '../../db/records';
import { conflict, forbidden } from '../../http/errors';
import { audit } from '../audit/trail';
import { sendNotice } from '../messages/notices';
import { recordLeaveCorrections } from '../payroll/corrections';
import { refreshDrafts } from '../payroll/drafts';
import { getVisibleLeave } from './records';
import { assertNoOverlap } from './requests';

type Decision = Pick<LeaveRequest, 'status'> & Partial<Pick<LeaveRequest, 'paid' | 'note' | 'version'>>;

function notifyApplicant(ctx: Member, leave: LeaveRequest): void {
  const { id, userId, status, paid, note } = leave;
  const outcome = status === 'approved' ? `approved as ${paid ? 'paid' : 'unpaid'} leave` : status;
  sendNotice(ctx, {
    userIds: [userId],
    subject: `Your leave was ${status}`,
    body: `Your leave for ${formatDateRange(leave)} was ${outcome}. ${note ?? ''}`.trim(),
    link: `leave/${id}`,
  });
}

function applyDecision(ctx: Member, before: LeaveRequest, decision: Decision): LeaveDetails {
  const { status, paid = null, note = null, version } = decision;
  const { id, userId } = before;
  saveChanges(ctx.db, 'leaveRequests', before, { status, paid, note, version, deciderName: ctx.user.name });
  audit(ctx, {
    action: `leave.${status}`,
    recordId: id,
    subject: `${before.name}, ${formatDateRange(before)}`,
    before: { status: before.status, paid: before.paid },
    after: { status, paid },
    reason: note,
  });
  const affectsPay = before.paid === false || paid === false;
  if (affectsPay) {
    recordLeaveCorrections(ctx, userId, before);
    refreshDrafts(ctx, [userId]);
  }
  const after = getVisibleLeave(ctx, id);
  if (userId !== ctx.user.id) notifyApplicant(ctx, after);
  return after;
}

function getDecidableLeave(ctx: Member, id: string): LeaveDetails {
  const leave = getVisibleLeave(ctx, id);
  if (leave.status === 'cancelled') throw conflict('This leave was cancelled.');
  if (!leave.canDecide) throw forbidden('Another administrator must decide your own leave.');
  return leave;
}

export function approveLeave(ctx: Member, { id, paid, version }: Checked<typeof approveLeaveRequest>) {
  const leave = getDecidableLeave(ctx, id);
  if (leave.paid === paid) return leave;
  // The dates of a rejected request may have been requested again since.
  assertNoOverlap(ctx, leave);
  return applyDecision(ctx, leave, { status: 'approved', paid, version });
}

export function rejectLeave(ctx: Member, { id, note, version }: Checked<typeof rejectLeaveRequest>) {
  return applyDecision(ctx, getDecidableLeave(ctx, id), { status: 'rejected', note, version });
}

export function cancelLeave(ctx: Member, id: string): LeaveDetails {
  const leave = getVisibleLeave(ctx, id);
  if (leave.canCancel) return applyDecision(ctx, leave, { status: 'cancelled' });
  throw conflict(
    leave.status === 'approved'
      ? 'This leave has begun. Ask whoever approves your leave to cancel it.'
      : `This leave is already ${leave.status}.`,
  );
}
