import { z } from 'zod';
import { staff } from '../access';
import { endpoint } from '../endpoint';
import { changes, date, id, listQuery, pageOf, reason } from '../fields';
import { payrollAdmins } from './access';
import { staffIdentity } from './salaries';

export const maxLeaveDays = 366;

export const leaveStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type LeaveStatus = z.infer<typeof leaveStatus>;

const leaveRequest = staffIdentity.extend({
  id: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  halfDay: z.boolean(),
  reason: z.string(),
  status: leaveStatus,
  /** Null unless approved. */
  paid: z.boolean().nullable(),
  requestedOn: z.string(),
  /** Who last approved, rejected or cancelled it. */
  deciderName: z.string().nullable(),
  note: z.string().nullable(),
  version: z.number(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;
export type LeavePeriod = Pick<LeaveRequest, 'startDate' | 'endDate' | 'halfDay'>;

const leaveDetails = leaveRequest.extend({
  canDecide: z.boolean(),
  canCancel: z.boolean(),
  /** The person's approved days in the calendar year of `startDate`. */
  yearTotals: z.object({ paidDays: z.number(), unpaidDays: z.number() }),
});
export type LeaveDetails = z.infer<typeof leaveDetails>;

const fields = z.object({
  startDate: date,
  endDate: date.optional(),
  halfDay: z.boolean().optional(),
  reason,
});
const version = z.int().optional();

export const listLeaveRequests = endpoint({
  method: 'GET',
  path: '/leave-requests',
  summary: "Leave, latest first. Without the payroll duty, only one's own",
  access: staff,
  input: listQuery({ status: leaveStatus, userId: id }),
  reply: pageOf(leaveRequest),
});

export const createLeaveRequest = endpoint({
  method: 'POST',
  path: '/leave-requests',
  summary: 'Ask for leave, of one day without `endDate`. The payroll duty may name someone else in `userId`',
  access: staff,
  input: fields.extend({ userId: id.optional() }),
  reply: leaveDetails,
});

export const getLeaveRequest = endpoint({
  method: 'GET',
  path: '/leave-requests/:id',
  summary: 'A leave request, with what the caller may do to it',
  access: staff,
  reply: leaveDetails,
});

export const updateLeaveRequest = endpoint({
  method: 'PUT',
  path: '/leave-requests/:id',
  summary: 'Correct a pending leave request',
  access: staff,
  input: changes(fields),
  reply: leaveDetails,
});

export const approveLeaveRequest = endpoint({
  method: 'POST',
  path: '/leave-requests/:id/approve',
  summary: 'Approve leave as paid or unpaid, or change an earlier decision',
  access: payrollAdmins,
  input: z.object({ paid: z.boolean(), version }),
  reply: leaveDetails,
});

export const rejectLeaveRequest = endpoint({
  method: 'POST',
  path: '/leave-requests/:id/reject',
  summary: 'Reject leave, with a note',
  access: payrollAdmins,
  input: z.object({ note: reason, version }),
  reply: leaveDetails,
});

export const cancelLeaveRequest = endpoint({
  method: 'POST',
  path: '/leave-requests/:id/cancel',
  summary: 'Cancel leave. Once approved leave has begun, only someone who may decide it can',
  access: staff,
  reply: leaveDetails,
});
