import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { countPast, nextNumber } from '../institutions/counters';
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

/** Stores the student record of a new User, and returns its admission number. The caller indexes the User. */
export function insertStudent(
  ctx: Scoped,
  student: Pick<NewStudent, 'dob' | 'admissionNo'> & { id: string; userId: string },
): string {
  const { id, userId, dob, admissionNo: givenNo } = student;
  if (givenNo && /^\d{1,15}$/.test(givenNo)) countPast(ctx, 'admission', Number(givenNo));
  const admissionNo = givenNo ?? String(nextNumber(ctx, 'admission'));
  ctx.db.run('INSERT INTO students (id, institutionId, userId, admissionNo, dob) VALUES (?, ?, ?, ?, ?)', [
    id,
    ctx.institution.id,
    userId,
    admissionNo,
    dob,
  ]);
  return admissionNo;
}

/** Creates a student and their User, in no section yet, and sends nothing. */
export function admitStudent(ctx: Scoped, { dob, admissionNo: givenNo, ...person }: NewStudent) {
  const user = addAccount(ctx, { ...person, role: 'student' });
  const id = newId();
  const admissionNo = insertStudent(ctx, { id, userId: user.id, dob, admissionNo: givenNo });
  indexUsers(ctx.db, [user.id]);
  return { id, userId: user.id, name: user.name, admissionNo, user };
}
