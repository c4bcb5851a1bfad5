import { daysInMonth, formatMonth } from '@chalkline/domain/dates';
import type { Checked } from '@chalkline/domain/endpoint';
import { hasPayrollDuty } from '@chalkline/domain/payroll/access';
import { filterLines, toPayslipLines } from '@chalkline/domain/payroll/calculation';
import { listPayslips, type Payslip, type updatePayslip } from '@chalkline/domain/payroll/payslips';
import type { Member } from '../../context';
import { saveChanges } from '../../db/records';
import { found, invalid } from '../../http/errors';
import { serializePage } from '../../http/paging';
import { audit } from '../audit/trail';
import { assertRunIsDraft, calculateDraft } from './drafts';
import { getRun, payslipColumns, payslipTables } from './records';
import { resolveUserFilter } from './scope';

const officeView = {
  select: `${payslipColumns}, (SELECT net FROM payslips
    WHERE userId = p.userId AND month = strftime('%Y-%m', p.month || '-01', '-1 month')) AS previousNet`,
  condition: 'r.institutionId = @institutionId',
};

// previousNet is withheld because the month before may still be a draft.
const ownerView = {
  select: `${payslipColumns}, NULL AS previousNet`,
  condition: `p.userId = @callerId AND r.status <> 'draft'`,
};

function getPayslipView({ user, institution }: Member) {
  const params = { institutionId: institution.id, callerId: user.id };
  return { ...(hasPayrollDuty(user) ? officeView : ownerView), params };
}

export function getVisiblePayslip(ctx: Member, id: string): Payslip {
  const { select, condition, params } = getPayslipView(ctx);
  const payslip = ctx.db.get<Payslip>(
    `SELECT ${select} FROM ${payslipTables} WHERE p.id = @id AND ${condition}`,
    {
      ...params,
      id,
    },
  );
  return found(payslip, 'Payslip');
}

export function listVisiblePayslips(ctx: Member, query: Checked<typeof listPayslips>) {
  const { select, condition, params } = getPayslipView(ctx);
  const run = query.runId ? getRun(ctx, query.runId) : undefined;
  const userId = resolveUserFilter(ctx, query.userId);
  const isRegister = run !== undefined && userId === undefined;
  const filters = userId
    ? ['p.userId = @userId', run && 'p.month = @month']
    : [run ? 'p.runId = @runId' : 'p.institutionId = @institutionId'];
  return serializePage(ctx.db, listPayslips, query, {
    select,
    from: payslipTables,
    where: [condition, ...filters],
    orderBy: [isRegister ? 'p.name' : 'p.month', 'p.id'],
    descending: !isRegister,
    params: { ...params, userId, month: run?.month },
  });
}

const pickAuditedFields = ({ leaveDaysUnpaid, lines, net }: Payslip) => ({ leaveDaysUnpaid, lines, net });

export function adjustPayslip(ctx: Member, input: Checked<typeof updatePayslip>): Payslip {
  const before = getVisiblePayslip(ctx, input.id);
  assertRunIsDraft(before);
  const { id, runId, userId, month } = before;
  const {
    leaveDaysUnpaid = before.typedLeaveDays,
    oneOffAllowances = filterLines(before.lines, 'allowance', 'oneOff'),
    oneOffDeductions = filterLines(before.lines, 'deduction', 'oneOff'),
  } = input;
  if (leaveDaysUnpaid !== null && leaveDaysUnpaid > daysInMonth(month))
    throw invalid('leaveDaysUnpaid', `${formatMonth(month)} has only ${daysInMonth(month)} days.`);

  saveChanges(ctx.db, 'payslips', before, { version: input.version });
  const manualEntries = {
    // A figure equal to the approved leave is no override, so later decisions still reach the payslip.
    typedLeaveDays: leaveDaysUnpaid === before.approvedLeaveDays ? null : leaveDaysUnpaid,
    lines: [
      ...toPayslipLines(oneOffAllowances, 'allowance', 'oneOff'),
      ...toPayslipLines(oneOffDeductions, 'deduction', 'oneOff'),
    ],
  };
  calculateDraft(ctx, { id: runId, month }, { userIds: [userId], manualEntries });

  const after = getVisiblePayslip(ctx, id);
  audit(ctx, {
    action: 'payslip.adjusted',
    recordId: id,
    subject: `${after.name}, ${formatMonth(month)}`,
    before: pickAuditedFields(before),
    after: pickAuditedFields(after),
  });
  return after;
}
