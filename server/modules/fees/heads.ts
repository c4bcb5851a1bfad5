import type { FeeHead, FeeHeadFields } from '@chalkline/domain/fees/heads';
import { splitIntoInstalments } from '@chalkline/domain/fees/rules';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { conflict, found, invalid } from '../../http/errors';
import { audit } from '../audit/trail';
import { getStudentInScope } from '../students/scope';

/** For `feeHeads h`. */
export const feeHeadColumns = `h.id, h.institutionId, h.year, h.className, h.name, h.amount, h.dueDate, h.version,
  h.laterDueDates AS "laterDueDates:json", h.optional AS "optional:bool",
  (SELECT count(*) FROM feeHeadStudents WHERE feeHeadId = h.id AND applies) AS chosenCount,
  (SELECT count(*) FROM feeHeadStudents WHERE feeHeadId = h.id AND NOT applies) AS exemptCount`;

/** SQL for the students who have not left and whose last section of `@year` is in `@className` of `@scope`. */
export const classMembersSql = `SELECT s.id, s.userId, s.admissionNo, c.label AS sectionLabel
  FROM sections c CROSS JOIN memberships m ON m.sectionId = c.id CROSS JOIN students s ON s.id = m.studentId
  WHERE c.institutionId = @scope AND c.year = @year AND c.className = @className AND s.sectionId IS NOT NULL
    AND (m.endsOn IS NULL OR (
      (SELECT year FROM sections WHERE id = s.sectionId) > @year
      AND NOT EXISTS (SELECT 1 FROM memberships later CROSS JOIN sections ON sections.id = later.sectionId
                      WHERE later.studentId = s.id AND later.id > m.id AND sections.year = @year)))`;

export const getFeeHeadInScope = ({ db, institution }: Scoped, id: string): FeeHead =>
  found(
    db.get<FeeHead>(
      `SELECT ${feeHeadColumns} FROM feeHeads h WHERE id = ? AND institutionId = ?`,
      id,
      institution.id,
    ),
    'Fee head',
  );

const getAuditTarget = ({ id, name, className }: FeeHead) => ({
  recordId: id,
  subject: `${name}, ${className}`,
});

function assertValidInstalments(ctx: Scoped, head: Pick<FeeHead, 'amount' | 'dueDate' | 'laterDueDates'>) {
  head.laterDueDates.forEach((dueDate, index) => {
    if (dueDate <= (head.laterDueDates[index - 1] ?? head.dueDate)) {
      throw invalid(`laterDueDates.${index}`, 'Each instalment must be due after the one before');
    }
  });
  if (splitIntoInstalments(head, ctx.institution.currency).some(({ amount }) => amount === 0)) {
    throw invalid('amount', 'That is too little to split into these instalments');
  }
}

export function addFeeHead(ctx: Scoped, fields: FeeHeadFields): FeeHead {
  const { className, name, amount, dueDate } = fields;
  const { year = ctx.institution.currentYear, laterDueDates = [], optional = false } = fields;
  const row = { className, name, amount, dueDate, year, laterDueDates, optional };
  assertValidInstalments(ctx, row);
  const id = newId();
  ctx.db.insert('feeHeads', { id, institutionId: ctx.institution.id, ...row });
  const head = getFeeHeadInScope(ctx, id);
  audit(ctx, { action: 'feeHead.created', ...getAuditTarget(head), after: row });
  return head;
}

export function changeFeeHead(
  ctx: Scoped,
  id: string,
  changes: Partial<FeeHeadFields> & { version?: number },
): FeeHead {
  const before = getFeeHeadInScope(ctx, id);
  saveChanges(ctx.db, 'feeHeads', before, changes);
  const after = getFeeHeadInScope(ctx, id);
  assertValidInstalments(ctx, after);
  // Billing is tracked by head and instalment index, so either change would bill a student twice or not at all.
  const restructured =
    after.year !== before.year || after.laterDueDates.length !== before.laterDueDates.length;
  if (
    restructured &&
    ctx.db.has('SELECT 1 FROM invoiceItems WHERE feeHeadId = ? AND billedStudentId IS NOT NULL', id)
  ) {
    throw conflict(
      'This fee has been billed. Void its invoices before changing its year or number of instalments.',
    );
  }
  audit(ctx, { action: 'feeHead.changed', ...getAuditTarget(after), before, after });
  return after;
}

export function removeFeeHead(ctx: Scoped, id: string): void {
  const before = getFeeHeadInScope(ctx, id);
  deleteUnused(ctx.db, 'feeHeads', id, 'Invoices refer to this fee, so it cannot be deleted.');
  audit(ctx, { action: 'feeHead.deleted', ...getAuditTarget(before), before });
}

/** Affects later generation only. */
export function setFeeHeadApplies(ctx: Scoped, feeHeadId: string, studentId: string, applies: boolean): void {
  const head = getFeeHeadInScope(ctx, feeHeadId);
  const student = getStudentInScope(ctx, studentId);
  ctx.db.run(
    'INSERT OR REPLACE INTO feeHeadStudents VALUES (?, ?, ?)',
    feeHeadId,
    studentId,
    Number(applies),
  );
  audit(ctx, {
    action: applies ? 'feeHead.applied' : 'feeHead.exempted',
    recordId: feeHeadId,
    subject: `${student.name}: ${head.name}`,
    after: { studentId, applies },
  });
}
