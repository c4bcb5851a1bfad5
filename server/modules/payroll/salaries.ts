import { isDeepStrictEqual } from 'node:util';
import type { Checked } from '@chalkline/domain/endpoint';
import {
  hasStructure,
  type listSalaryStructures,
  type putSalaryStructure,
  type SalaryStructure,
  type StaffSalary,
} from '@chalkline/domain/payroll/salaries';
import type { Scoped } from '../../context';
import { saveChanges } from '../../db/records';
import { conflict, found, invalid } from '../../http/errors';
import { page } from '../../http/paging';
import { audit } from '../audit/trail';
import { buildUserMatch, hasRole, usersMatching } from '../users/search';
import { refreshDrafts } from './drafts';
import { getStaffSalary, salaryColumns } from './records';

const pickTerms = ({ basic, allowances, deductions, joinedOn, leftOn }: StaffSalary) => ({
  basic,
  allowances,
  deductions,
  joinedOn,
  leftOn,
});

export function listStaffSalaries({ db, institution }: Scoped, query: Checked<typeof listSalaryStructures>) {
  return page<StaffSalary>(db, query, {
    select: salaryColumns,
    from: `${usersMatching(query.q)} LEFT JOIN salaryStructures s ON s.id = u.id`,
    where: [
      'u.institutionId = @institutionId',
      hasRole.staff,
      'u.active OR s.id IS NOT NULL',
      query.missing !== undefined && (query.missing ? 's.id IS NULL' : 's.id IS NOT NULL'),
    ],
    orderBy: ['u.name', 'u.id'],
    params: { institutionId: institution.id, match: buildUserMatch(institution.id, query.q) },
  });
}

/** Undefined when `userId` has no structure; 404 when they are not on the institution's staff. */
export function findSalaryStructure(ctx: Scoped, userId: string): SalaryStructure | undefined {
  const salary = getStaffSalary(ctx, userId);
  return hasStructure(salary) ? salary : undefined;
}

/**
 * Creates or updates a structure, audits it and updates the drafts. Undefined fields keep their
 * values, and unchanged terms write nothing. Call inside a transaction.
 */
export function saveSalaryStructure(ctx: Scoped, input: Checked<typeof putSalaryStructure>): SalaryStructure {
  const { db } = ctx;
  const current = getStaffSalary(ctx, input.userId);
  const {
    userId,
    version,
    basic,
    allowances = current.allowances,
    deductions = current.deductions,
    joinedOn = current.joinedOn,
    leftOn = current.leftOn,
  } = input;
  if (joinedOn && leftOn && leftOn < joinedOn)
    throw invalid('leftOn', 'The leaving date cannot be before the joining date.');
  const before = hasStructure(current) ? pickTerms(current) : undefined;
  const after = { basic, allowances, deductions, joinedOn, leftOn };
  if (isDeepStrictEqual(before, after)) return { ...current, ...after };

  const row = { id: userId, basic, joinedOn, leftOn };
  if (before) saveChanges(db, 'salaryStructures', { ...current, id: userId }, { ...row, version });
  else db.insert('salaryStructures', row);
  db.run('DELETE FROM salaryLines WHERE userId = ?', userId);
  for (const [kind, lines] of Object.entries({ allowance: allowances, deduction: deductions })) {
    lines.forEach(({ name, amount }, position) =>
      db.insert('salaryLines', { userId, kind, position, name, amount }),
    );
  }
  const action = before ? 'salary.changed' : 'salary.created';
  audit(ctx, { action, recordId: userId, subject: current.name, before, after });
  refreshDrafts(ctx, userId);
  return { ...current, ...after, version: current.version + 1 };
}

export function removeSalaryStructure(ctx: Scoped, userId: string): void {
  const structure = found(findSalaryStructure(ctx, userId), 'Salary structure');
  const { name } = structure;
  if (ctx.db.has('SELECT 1 FROM lockedPayslips WHERE userId = ?', userId))
    throw conflict(`${name} has approved payslips. Enter a leaving date instead.`, 'in_use');
  ctx.db.run('DELETE FROM salaryStructures WHERE id = ?', userId);
  audit(ctx, { action: 'salary.deleted', recordId: userId, subject: name, before: pickTerms(structure) });
  refreshDrafts(ctx, userId);
}
