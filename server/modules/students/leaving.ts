import { allows } from '@chalkline/domain/access';
import { formatDate } from '@chalkline/domain/dates';
import { feeOffice } from '@chalkline/domain/fees/access';
import type { Clearance } from '@chalkline/domain/leaving';
import type { Student, StudentRecord } from '@chalkline/domain/students';
import type { Core, Member, Scoped } from '../../context';
import { conflict, invalid } from '../../http/errors';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { getStudentBalance } from '../fees/ledger';
import { isLibrarian } from '../library/borrowers';
import { loadAccount } from '../library/desk';
import { placeStudents } from './membership';

export function buildClearance(ctx: Member, student: Student): Clearance {
  const fees = getStudentBalance(ctx, student.id);
  const { openLoans, fineTotal } = loadAccount(ctx, student.userId);
  return {
    owesFees: fees.outstanding > 0,
    owesLibrary: openLoans.length > 0 || fineTotal > 0,
    fees: allows(feeOffice, ctx.user) ? fees : null,
    library: isLibrarian(ctx) ? { loanCount: openLoans.length, fineTotal } : null,
  };
}

/** Annotates the open membership, so call it before `placeStudents` ends that. */
export function addDeparture(
  { db }: Core,
  studentId: string,
  { reason, graduated }: { reason: string; graduated: boolean },
): void {
  db.run(
    'INSERT INTO departures SELECT id, ?, ? FROM memberships WHERE studentId = ? AND endsOn IS NULL',
    Number(graduated),
    reason,
    studentId,
  );
}

export function withdrawStudent(ctx: Scoped, student: StudentRecord, date: string, reason: string): void {
  if (!student.sectionId) throw conflict(`${student.name} has already left.`);
  if (date > today(ctx)) throw invalid('date', 'Record the leaving on or after the day itself');
  const startsOn = student.memberships[0]?.startsOn;
  if (startsOn && date < startsOn)
    throw invalid('date', `${student.name} joined ${student.sectionLabel} on ${formatDate(startsOn)}`);

  addDeparture(ctx, student.id, { reason, graduated: false });
  placeStudents(ctx, [{ studentId: student.id, sectionId: null, from: date }]);
  audit(ctx, {
    action: 'student.left',
    recordId: student.id,
    subject: student.name,
    before: { section: student.sectionLabel },
    after: { leftOn: date },
    reason,
  });
}
