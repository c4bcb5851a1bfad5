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
import { insertRows } from '../../db/batches';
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
  const { gross, deductions, leaveDeduction, net } = calculatePay({ month, basic, lines, leaveDaysUnpaid });
  return {
    fields: {
      userId,
      name,
      staffNo,
      designation,
      month,
      basic,
      daysOutOfService,
      approvedLeaveDays,
      typedLeaveDays,
      leaveDaysUnpaid,
      gross,
      deductions,
      leaveDeduction,
      net,
    },
    lines,
  };
}

type BuiltPayslip = ReturnType<typeof buildPayslip>;

const matchesFields = <Fields extends object>(fields: Fields, stored?: Fields) =>
  Object.keys(fields).every((key) => fields[key as keyof Fields] === stored?.[key as keyof Fields]);

const matchesPayslip = ({ fields, lines }: BuiltPayslip, stored: StoredPayslip) =>
  matchesFields(fields, stored) &&
  lines.length === stored.lines.length &&
  lines.every((line, position) => matchesFields(line, stored.lines[position]));

type PayslipWrite = BuiltPayslip & { id: string; stored?: StoredPayslip };

/** Inserts the new payslips, and updates those that have a `stored` one. */
function writePayslips({ db, institution }: Scoped, runId: string, writes: PayslipWrite[]): void {
  const newRows = [];
  for (const { id, fields, stored } of writes) {
    if (stored) {
      db.update('payslips', id, { ...fields, version: stored.version + 1 });
      db.run('DELETE FROM payslipLines WHERE payslipId = ?', id);
    } else newRows.push({ id, runId, institutionId: institution.id, ...fields });
  }
  insertRows(db, 'payslips', newRows);
  insertRows(
    db,
    'payslipLines',
    writes.flatMap(({ id: payslipId, lines }) =>
      lines.map(({ kind, source, name, amount, correctedMonth }, position) => ({
        payslipId,
        position,
        kind,
        source,
        name,
        amount,
        correctedMonth,
      })),
    ),
  );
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
  const writes: PayslipWrite[] = [];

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
    if (!stored || !matchesPayslip(payslip, stored))
      writes.push({ id: stored?.id ?? newId(), stored, ...payslip });
  }

  writePayslips(ctx, draft.id, writes);
  for (const { id } of unmatchedPayslips.values()) ctx.db.run('DELETE FROM payslips WHERE id = ?', id);
  if (writes.length > 0 || unmatchedPayslips.size > 0) updateRunTotals(ctx, draft.id);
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
