import type { Exam } from '@chalkline/domain/exams/exams';
import type { RosterStudent } from '@chalkline/domain/exams/marks';
import type { Core, Scoped } from '../../context';
import { invalid } from '../../http/errors';
import { memberOn } from '../students/membership';
import { getStudentInScope } from '../students/scope';

export function getRoster(ctx: Core, exam: Exam): RosterStudent[] {
  const fixedRoster = ctx.db.all<RosterStudent>(
    `SELECT s.id, u.name, s.admissionNo
     FROM examStudents r JOIN students s ON s.id = r.studentId JOIN users u ON u.id = s.userId
     WHERE r.examId = ? ORDER BY u.name, s.id`,
    exam.id,
  );
  if (fixedRoster.length > 0) return fixedRoster;
  // A student who was marked and then moved or left on the exam's date keeps their marks.
  const members = ctx.db.all<RosterStudent>(
    `SELECT s.id, u.name, s.admissionNo
     FROM memberships m JOIN students s ON s.id = m.studentId JOIN users u ON u.id = s.userId
     WHERE m.sectionId = @sectionId AND (${memberOn('@date')}
       OR m.endsOn = @date AND s.id IN (SELECT studentId FROM marks WHERE examId = @id))
     ORDER BY u.name, s.id`,
    { id: exam.id, sectionId: exam.sectionId, date: exam.date },
  );
  // Such a student has two rows if they came back that day. DISTINCT would cost a temporary index.
  return members.filter(({ id }, index) => id !== members[index - 1]?.id);
}

/** With null, the roster follows the section's membership again. */
export function setRoster({ db }: Core, examId: string, studentIds: string[] | null): void {
  db.run('DELETE FROM examStudents WHERE examId = ?', examId);
  db.run(
    'INSERT INTO examStudents SELECT DISTINCT ?, value FROM json_each(?)',
    examId,
    JSON.stringify(studentIds ?? []),
  );
  db.update('exams', examId, { rosterFixed: studentIds !== null });
}

/** Each student must be, or once have been, a member of the section. */
export function assertSectionMembers(ctx: Scoped, sectionId: string, studentIds: string[]): void {
  const nonMemberId = ctx.db.value(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT studentId FROM memberships WHERE sectionId = ?)',
    JSON.stringify(studentIds),
    sectionId,
  );
  if (nonMemberId === undefined) return;
  getStudentInScope(ctx, nonMemberId);
  throw invalid('studentIds', 'Choose students of this section');
}
