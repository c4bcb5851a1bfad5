import type { StudentRecord } from '@chalkline/domain/students';
import type { Member } from '../../context';
import { invalid } from '../../http/errors';
import { today } from '../../time';
import { userById } from '../users/records';
import { guardiansOf } from './guardians';
import { listSectionHistory } from './history';
import { visibleStudent } from './scope';

/** Guardians may live apart, so a parent gets only their own contacts. */
const listVisibleGuardians = (ctx: Member, studentId: string) =>
  guardiansOf(ctx, studentId).map((guardian) =>
    ctx.user.role === 'parent' && guardian.userId !== ctx.user.id
      ? { ...guardian, email: null, phone: null }
      : guardian,
  );

export function assertValidBirthDate(ctx: Member, dob?: string | null): void {
  if (dob && dob > today(ctx)) throw invalid('dob', 'A date of birth cannot be in the future');
}

export function getStudentRecord(ctx: Member, id: string): StudentRecord {
  const student = visibleStudent(ctx, id);
  const { email, phone } = userById(ctx, student.userId);
  return {
    ...student,
    email,
    phone,
    guardians: listVisibleGuardians(ctx, id),
    memberships: listSectionHistory(ctx, id),
  };
}
