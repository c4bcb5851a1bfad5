import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@chalkline/domain/collections';
import { daysInMonth, formatMonth } from '@chalkline/domain/dates';
import {
  buildStructureLines,
  calculatePay,
  countDays,
  getMonthRange,
  getServiceRange,
  sumLeaveDays,
} from '@chalkline/domain/payroll/calculation';
import type { LeavePeriod } from '@chalkline/domain/payroll/leave';
import type { PayrollRun } from '@chalkline/domain/payroll/runs';
import type { SalaryStructure } from '@chalkline/domain/payroll/salaries';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { conflict } from '../../http/errors';
import { hasRole } from '../users/search';
import { listUnsettledCorrections, toCorrectionLine, type LeaveCorrection } from './corrections';
import {
  inServiceCondition,
  inUserIds,
  listApprovedLeave,
  payslipColumns,
  payslipTables,
  salaryColumns,
  type StoredPayslip,
} from './records';

type Draft = Pick<PayrollRun, 'id' | 'month'>;

/** What the office entered on a payslip. Only the one-off lines among `lines` are read. */
type ManualEntries = Pick<StoredPayslip, 'typedLeaveDays' | 'lines'>;

interface PayslipSources {
  structure: SalaryStructure;
  unpaidLeave: LeavePeriod[];
  corrections: LeaveCorrection[];
  manualEntries?: ManualEntries;
}

export function assertRunIsDraft({ status, month }: Pick<PayrollRun, 'status' | 'month'>): void {
  if (status !== 'draft')
    throw conflict(`The payroll for ${formatMonth(month)} is ${status} and cannot be changed.`, 'locked');
}

function buildPayslip(month: string, { structure, unpaidLeave, corrections, manualEntries }: PayslipSources) {
  const { userId, name, staffNo, designation, basic } = structure;
  const serviceRange = getServiceRange(structure, month);
  const daysOutOfService = daysInMonth(month) - countDays(serviceRange);
  const approvedLeaveDays = sumLeaveDays(unpaidLeave, serviceRange);
  const typedLeaveDays = manualEntries?.typedLeaveDays ?? null;
  const leaveDaysUnpaid = typedLeaveDays ?? approvedLeaveDays;
  const lines = [
    ...buildStructureLines(structure, month, daysOutOfService),
    ...corrections.map(toCorrectionLine),
    ...(manualEntries?.lines.filter(({ source }) => source === 'oneOff') ?? []),
  ];
  const payInput = { month, basic, lines, leaveDaysUnpaid };
  const dayCounts = { daysOutOfService, approvedLeaveDays, typedLeaveDays };
  return { userId, name, staffNo, designation, ...dayCounts, ...payInput, ...calculatePay(payInput) };
}

/** Inserts `payslip`, or updates `stored` to match it. Returns false when nothing differs. */
function writePayslip(
  { db, institution }: Scoped,
  runId: string,
  payslip: ReturnType<typeof buildPayslip>,
  stored?: StoredPayslip,
): boolean {
  if (stored && isDeepStrictEqual({ ...stored, ...payslip }, stored)) return false;
  const { lines, ...fields } = payslip;
  const id = stored?.id ?? newId();
  if (stored) {
    db.update('payslips', id, { ...fields, version: stored.version + 1 });
    db.run('DELETE FROM payslipLines WHERE payslipId = ?', id);
  } else {
    db.insert('payslips', { ...fields, id, runId, institutionId: institution.id });
  }
  for (const [position, { kind, source, name, amount, correctedMonth }] of lines.entries()) {
    db.run(
      'INSERT INTO payslipLines (payslipId, position, kind, source, name, amount, correctedMonth) VALUES (?, ?, ?, ?, ?, ?, ?)',
      [id, position, kind, source, name, amount, correctedMonth],
    );
  }
  return true;
}

function updateRunTotals({ db }: Scoped, runId: string): void {
  db.run(
    `UPDATE payrollRuns SET version = version + 1, (staffCount, gross, net) =
       (SELECT count(*), coalesce(sum(p.gross), 0), coalesce(sum(p.net), 0) FROM payslips p WHERE p.runId = @runId)
     WHERE id = @runId`,
    { runId },
  );
}

function loadDraftSources(ctx: Scoped, { id: runId, month }: Draft, userIds?: string[]) {
  const range = getMonthRange(month);
  const params = {
    ...range,
    runId,
    month,
    userIds: JSON.stringify(userIds),
    institutionId: ctx.institution.id,
  };
  return {
    structures: ctx.db.all<SalaryStructure>(
      `SELECT ${salaryColumns} FROM users u CROSS JOIN salaryStructures s ON s.id = u.id
       WHERE ${userIds ? `u.id ${inUserIds}` : `u.institutionId = @institutionId AND ${hasRole.staff}`}
         AND ${inServiceCondition}`,
      params,
    ),
    payslips: ctx.db.all<StoredPayslip>(
      `SELECT ${payslipColumns} FROM ${payslipTables}
       WHERE ${userIds ? `p.userId ${inUserIds} AND p.month = @month` : 'p.runId = @runId'}`,
      params,
    ),
    unpaidLeave: listApprovedLeave(ctx, { range, paid: false, userIds }),
    corrections: listUnsettledCorrections(ctx, month, userIds),
  };
}

/**
 * Rebuilds the payslips of `draft`, or only those of `target.userIds`.
 * Stored manual entries are kept unless `target.manualEntries` replaces them.
 */
export function calculateDraft(
  ctx: Scoped,
  draft: Draft,
  target?: { userIds: string[]; manualEntries?: ManualEntries },
): void {
  const { structures, payslips, unpaidLeave, corrections } = loadDraftSources(ctx, draft, target?.userIds);
  const leaveByUserId = groupBy(unpaidLeave, ({ userId }) => userId);
  const correctionsByUserId = groupBy(corrections, ({ userId }) => userId);
  const unmatchedPayslips = new Map(payslips.map((payslip) => [payslip.userId, payslip]));
  let hasChanges = false;

  for (const structure of structures) {
    const { userId, active, leftOn } = structure;
    const stored = unmatchedPayslips.get(userId);
    // A deactivated account needs a leaving date to be paid. Only a full recalculation drops its payslip.
    const isPayable = active || leftOn !== null || (target !== undefined && stored !== undefined);
    if (!isPayable) continue;
    unmatchedPayslips.delete(userId);
    const payslip = buildPayslip(draft.month, {
      structure,
      unpaidLeave: leaveByUserId.get(userId) ?? [],
      corrections: correctionsByUserId.get(userId) ?? [],
      manualEntries: target?.manualEntries ?? stored,
    });
    if (writePayslip(ctx, draft.id, payslip, stored)) hasChanges = true;
  }

  for (const { id } of unmatchedPayslips.values()) ctx.db.run('DELETE FROM payslips WHERE id = ?', id);
  if (hasChanges || unmatchedPayslips.size > 0) updateRunTotals(ctx, draft.id);
}

function listDrafts({ db, institution }: Scoped): Draft[] {
  return db.all<Draft>(
    `SELECT id, month FROM payrollRuns WHERE institutionId = ? AND status = 'draft' ORDER BY month`,
    institution.id,
  );
}

/** Applies a change of the salary structures or the leave of `userIds` to every draft. */
export function refreshDrafts(ctx: Scoped, userIds: string[]): void {
  for (const draft of listDrafts(ctx)) calculateDraft(ctx, draft, { userIds });
}

/** Keeps each correction in its owner's earliest draft, after payslips of `changedMonth` were added or removed. */
export function reassignCorrections(ctx: Scoped, changedMonth: string): void {
  for (const draft of listDrafts(ctx).filter(({ month }) => month > changedMonth)) {
    const userIds = ctx.db.column(
      'SELECT DISTINCT userId FROM leaveCorrections WHERE institutionId = ? AND month < ?',
      ctx.institution.id,
      changedMonth,
    );
    calculateDraft(ctx, draft, { userIds });
  }
}
