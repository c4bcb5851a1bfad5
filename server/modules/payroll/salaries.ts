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

export type SalaryTerms = Pick<
  SalaryStructure,
  'basic' | 'allowances' | 'deductions' | 'joinedOn' | 'leftOn'
>;

const pickTerms = ({ basic, allowances, deductions, joinedOn, leftOn }: SalaryTerms) => ({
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

/** Stores and audits valid `terms` that differ from `stored`. The caller refreshes the drafts. */
export function storeSalaryTerms(
  ctx: Scoped,
  { userId, name }: Pick<StaffSalary, 'userId' | 'name'>,
  terms: SalaryTerms & { version?: number },
  stored?: SalaryTerms & { version: number },
): void {
  const { db } = ctx;
  const { basic, allowances, deductions, joinedOn, leftOn, version } = terms;
  const row = { id: userId, basic, joinedOn, leftOn };
  if (stored) {
    saveChanges(db, 'salaryStructures', { id: userId, version: stored.version }, { ...row, version });
    db.run('DELETE FROM salaryLines WHERE userId = ?', userId);
  } else db.insert('salaryStructures', row);
  for (const [kind, lines] of Object.entries({ allowance: allowances, deduction: deductions })) {
    lines.forEach((line, position) =>
      db.insert('salaryLines', { userId, kind, position, name: line.name, amount: line.amount }),
    );
  }
  audit(ctx, {
    action: stored ? 'salary.changed' : 'salary.created',
    recordId: userId,
    subject: name,
    before: stored && pickTerms(stored),
    after: pickTerms(terms),
  });
}

/**
 * Creates or updates a structure, audits it and updates the drafts. Undefined fields keep their
 * values, and unchanged terms write nothing. Call inside a transaction.
 */
export function saveSalaryStructure(ctx: Scoped, input: Checked<typeof putSalaryStructure>): SalaryStructure {
  const current = getStaffSalary(ctx, input.userId);
  const {
    version,
    basic,
    allowances = current.allowances,
    deductions = current.deductions,
    joinedOn = current.joinedOn,
    leftOn = current.leftOn,
  } = input;
  if (joinedOn && leftOn && leftOn < joinedOn)
    throw invalid('leftOn', 'The leaving date cannot be before the joining date.');
  const stored = hasStructure(current) ? current : undefined;
  const terms = { basic, allowances, deductions, joinedOn, leftOn };
  if (stored && isDeepStrictEqual(pickTerms(stored), terms)) return stored;

  storeSalaryTerms(ctx, current, { ...terms, version }, stored);
  refreshDrafts(ctx, [current.userId]);
  return { ...current, ...terms, version: current.version + 1 };
}

export function removeSalaryStructure(ctx: Scoped, userId: string): void {
  const structure = found(findSalaryStructure(ctx, userId), 'Salary structure');
  const { name } = structure;
  if (ctx.db.has('SELECT 1 FROM lockedPayslips WHERE userId = ?', userId))
    throw conflict(`${name} has approved payslips. Enter a leaving date instead.`, 'in_use');
  ctx.db.run('DELETE FROM salaryStructures WHERE id = ?', userId);
  audit(ctx, { action: 'salary.deleted', recordId: userId, subject: name, before: pickTerms(structure) });
  refreshDrafts(ctx, [userId]);
}
