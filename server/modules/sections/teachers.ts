import { isFamily } from '@chalkline/domain/access';
import type { Teaching } from '@chalkline/domain/sections';
import type { Member, Scoped } from '../../context';
import { newId } from '../../db/db';
import { found, invalid } from '../../http/errors';
import { courseInScope } from '../courses/records';
import { userInScope } from '../users/records';
import { sectionInScope } from './scope';

export function checkTeacher(ctx: Scoped, teacherId: string): void {
  const teacher = userInScope(ctx, teacherId);
  if (isFamily(teacher) || !teacher.active) throw invalid('teacherId', 'Choose an active member of staff');
}

export function addAssignment(
  ctx: Scoped,
  assignment: Pick<Teaching, 'sectionId' | 'courseId' | 'teacherId'>,
) {
  sectionInScope(ctx, assignment.sectionId);
  courseInScope(ctx, assignment.courseId);
  checkTeacher(ctx, assignment.teacherId);
  const id = ctx.db.value(
    `INSERT INTO teacherAssignments VALUES (@id, @teacherId, @sectionId, @courseId)
     ON CONFLICT DO UPDATE SET id = id RETURNING id`,
    { ...assignment, id: newId() },
  );
  return { ...assignment, id: found(id, 'Assignment') };
}

/** Who teaches what in a section or, without one, what the caller teaches this year. */
export const teachingOf = ({ db, user, institution }: Member, sectionId?: string) =>
  db.all<Teaching>(
    `SELECT t.*, s.label AS sectionLabel, c.title AS courseTitle, u.name AS teacherName, a.id AS assignmentId
     FROM (SELECT DISTINCT * FROM teaching WHERE ${sectionId ? 'sectionId = @sectionId' : 'teacherId = @me'}) t
     JOIN sections s ON s.id = t.sectionId JOIN courses c ON c.id = t.courseId JOIN users u ON u.id = t.teacherId
     LEFT JOIN teacherAssignments a USING (teacherId, sectionId, courseId)
     WHERE @sectionId IS NOT NULL OR s.year = @year
     ORDER BY s.sortKey, c.title, u.name`,
    { sectionId, me: user.id, year: institution.currentYear },
  );
