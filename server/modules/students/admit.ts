import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { countPast, nextNumber } from '../institutions/counters';
import { addAccount } from '../users/accounts';
import { indexUser } from '../users/search';

interface NewStudent {
  name: string;
  dob: string | null;
  email?: string | null;
  phone?: string | null;
  /** A number that the student already has. Without one, the next is given. */
  admissionNo?: string;
}

/** Creates a student and their User, in no section yet, and sends nothing. */
export function admitStudent(ctx: Scoped, { dob, admissionNo: kept, ...person }: NewStudent) {
  if (kept && /^\d{1,15}$/.test(kept)) countPast(ctx, 'admission', Number(kept));
  const admissionNo = kept ?? String(nextNumber(ctx, 'admission'));
  const user = addAccount(ctx, { ...person, role: 'student' });
  const id = newId();
  ctx.db.insert('students', { id, institutionId: ctx.institution.id, userId: user.id, admissionNo, dob });
  indexUser(ctx.db, user.id);
  return { id, userId: user.id, name: user.name, admissionNo, user };
}
