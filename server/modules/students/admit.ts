import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { countPast, getLastNumber } from '../institutions/counters';
import { addAccount } from '../users/accounts';
import { indexUsers } from '../users/search';

interface NewStudent {
  name: string;
  dob: string | null;
  email?: string | null;
  phone?: string | null;
  /** A number that the student already has. Without one, the next is given. */
  admissionNo?: string;
}

/** Fills each gap in `givenNumbers` with the next admission number above all that are given or used. */
export function reserveAdmissionNumbers(ctx: Scoped, givenNumbers: (string | undefined)[]): string[] {
  let lastNumber = getLastNumber(ctx, 'admission');
  for (const givenNo of givenNumbers)
    if (givenNo && /^\d{1,15}$/.test(givenNo)) lastNumber = Math.max(lastNumber, Number(givenNo));
  const admissionNumbers = givenNumbers.map((givenNo) => givenNo ?? String(++lastNumber));
  countPast(ctx, 'admission', lastNumber);
  return admissionNumbers;
}

interface StudentRecord {
  id: string;
  userId: string;
  admissionNo: string;
  dob: string | null;
  sectionId?: string;
}

/**
 * Stores the student record of a new User, with a first membership if it has a `sectionId`.
 * The caller indexes the User and updates that section's count and cohort.
 */
export function insertStudent(
  { db, institution }: Scoped,
  { id, userId, admissionNo, dob, sectionId }: StudentRecord,
): void {
  db.insert('students', { id, institutionId: institution.id, userId, admissionNo, dob, sectionId });
  if (sectionId) db.insert('memberships', { studentId: id, sectionId });
}

/** Creates a student and their User, in no section yet, and sends nothing. */
export function admitStudent(ctx: Scoped, { dob, admissionNo: givenNo, ...person }: NewStudent) {
  const user = addAccount(ctx, { ...person, role: 'student' });
  const id = newId();
  const [admissionNo = ''] = reserveAdmissionNumbers(ctx, [givenNo]);
  insertStudent(ctx, { id, userId: user.id, admissionNo, dob });
  indexUsers(ctx.db, [user.id]);
  return { id, userId: user.id, name: user.name, admissionNo, user };
}
