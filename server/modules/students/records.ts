import type { StudentRecord } from '@chalkline/domain/students';
import type { Member } from '../../context';
import { userById } from '../users/records';
import { guardiansOf } from './guardians';
import { listSectionHistory } from './history';
import { visibleStudent } from './scope';

export function getStudentRecord(ctx: Member, id: string): StudentRecord {
  const student = visibleStudent(ctx, id);
  const { email, phone } = userById(ctx, student.userId);
  return {
    ...student,
    email,
    phone,
    guardians: guardiansOf(ctx, id),
    memberships: listSectionHistory(ctx, id),
  };
}
