import { addMonths, formatMonth } from '@chalkline/domain/dates';
import type { Checked } from '@chalkline/domain/endpoint';
import type { listPayrollRuns, payPayrollRun, PayrollRun, RunDetails } from '@chalkline/domain/payroll/runs';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { conflict, invalid, taken } from '../../http/errors';
import { page } from '../../http/paging';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { sendNotice } from '../messages/notices';
import { assertRunIsDraft, calculateDraft, reassignCorrections } from './drafts';
import { countPendingLeave, listDraftWarnings } from './draftWarnings';
import { getRun } from './records';

export function listRuns({ db, institution }: Scoped, query: Checked<typeof listPayrollRuns>) {
  return page<PayrollRun>(db, query, {
    select: '*',
    from: 'payrollRuns',
    where: [
      'institutionId = @institutionId',
      query.status && 'status = @status',
      query.month && 'month = @month',
    ],
    orderBy: ['month'],
    descending: true,
    params: { institutionId: institution.id },
  });
}

export function getRunDetails(ctx: Scoped, run: PayrollRun): RunDetails {
  const previousNet = ctx.db.value<number>(
    'SELECT net FROM payrollRuns WHERE institutionId = ? AND month = ?',
    run.institutionId,
    addMonths(run.month, -1),
  );
  const isDraft = run.status === 'draft';
  return {
    ...run,
    previousNet: previousNet ?? null,
    warnings: isDraft ? listDraftWarnings(ctx, run.month) : [],
    pendingLeaveCount: isDraft ? countPendingLeave(ctx, run.month) : 0,
  };
}

const getAuditTarget = ({ id, month }: PayrollRun) => ({
  recordId: id,
  subject: `Payroll for ${formatMonth(month)}`,
});

/** Audits the change just made to run `id`, and returns its new state. */
function auditRunChange(ctx: Scoped, action: string, id: string, before?: PayrollRun): PayrollRun {
  const after = getRun(ctx, id);
  audit(ctx, { ...getAuditTarget(after), action, before, after });
  return after;
}

export function createRun(ctx: Scoped, month: string): PayrollRun {
  const institutionId = ctx.institution.id;
  if (ctx.db.has('SELECT 1 FROM payrollRuns WHERE institutionId = ? AND month = ?', institutionId, month))
    throw taken('month', `${formatMonth(month)} already has a payroll run.`);
  const id = newId();
  ctx.db.insert('payrollRuns', { id, institutionId, month });
  calculateDraft(ctx, { id, month });
  reassignCorrections(ctx, month);
  return auditRunChange(ctx, 'payroll.drafted', id);
}

export function recalculateRun(ctx: Scoped, id: string): PayrollRun {
  const run = getRun(ctx, id);
  assertRunIsDraft(run);
  calculateDraft(ctx, run);
  reassignCorrections(ctx, run.month);
  return auditRunChange(ctx, 'payroll.recalculated', id, run);
}

export function discardRun(ctx: Scoped, id: string): void {
  const run = getRun(ctx, id);
  assertRunIsDraft(run);
  ctx.db.run('DELETE FROM payrollRuns WHERE id = ?', id);
  reassignCorrections(ctx, run.month);
  audit(ctx, { ...getAuditTarget(run), action: 'payroll.discarded', before: run });
}

function announcePayslips(ctx: Scoped, { id, month }: PayrollRun): void {
  ctx.db.run(
    'INSERT OR REPLACE INTO newPayslips (userId, payslipId) SELECT userId, id FROM payslips WHERE runId = ?',
    id,
  );
  sendNotice(ctx, {
    userIds: ctx.db.column('SELECT userId FROM payslips WHERE runId = ?', id),
    subject: `Your payslip for ${formatMonth(month)} is ready`,
    body: `Your payslip for ${formatMonth(month)} is under My payslips, where you can share it as a PDF.`,
    link: 'payslips',
  });
}

/** `reviewedVersion` is the version that the approver saw: a draft that has changed since is refused. */
export function approveRun(ctx: Scoped, id: string, reviewedVersion?: number): PayrollRun {
  const run = getRun(ctx, id);
  assertRunIsDraft(run);
  if (run.staffCount === 0) throw conflict('This draft has no payslips. Set a salary for your staff first.');
  // Account edits do not refresh drafts, so the final names are copied here.
  ctx.db.run(
    `UPDATE payslips AS p SET name = u.name, staffNo = u.staffNo, designation = u.designation
     FROM users u WHERE p.runId = ? AND u.id = p.userId
       AND (p.name COLLATE BINARY, p.staffNo COLLATE BINARY, p.designation) IS NOT (u.name, u.staffNo, u.designation)`,
    id,
  );
  saveChanges(ctx.db, 'payrollRuns', run, {
    version: reviewedVersion,
    status: 'approved',
    approvedOn: today(ctx),
    approverName: ctx.user?.name,
  });
  announcePayslips(ctx, run);
  return auditRunChange(ctx, 'payroll.approved', id, run);
}

export function payRun(
  ctx: Scoped,
  { id, paidOn, paymentReference }: Checked<typeof payPayrollRun>,
): PayrollRun {
  const run = getRun(ctx, id);
  if (run.status === 'draft') throw conflict('Approve this payroll before marking it paid.');
  if (run.status === 'paid') throw conflict('This payroll is already marked paid.', 'locked');
  if (paidOn && paidOn > today(ctx)) throw invalid('paidOn', 'The payment date cannot be in the future.');
  saveChanges(ctx.db, 'payrollRuns', run, { status: 'paid', paidOn: paidOn ?? today(ctx), paymentReference });
  return auditRunChange(ctx, 'payroll.paid', id, run);
}
