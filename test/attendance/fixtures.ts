import { getStudentAttendance, saveRegister } from '@chalkline/domain/attendance/registers';
import type { AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { addDays } from '@chalkline/domain/dates';
import type { School } from '../support/school';

export const today = '2026-07-01';

/** The input that marks one student in their section. */
export const createRegisterInput = (
  student: { id: string; sectionId: string },
  status: AttendanceStatus,
  date = today,
) => ({
  id: student.sectionId,
  date,
  entries: [{ studentId: student.id, status }],
});

/** Marks consecutive days from 1 June. */
export async function markDays(
  { admin }: School,
  student: { id: string; sectionId: string },
  statuses: AttendanceStatus[],
) {
  for (const [index, status] of statuses.entries())
    await admin.call(saveRegister, createRegisterInput(student, status, addDays('2026-06-01', index)));
}

export const getAttendance = ({ admin }: School, { id }: { id: string }) =>
  admin.call(getStudentAttendance, { id });
