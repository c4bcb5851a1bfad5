import { isFamily } from '@chalkline/domain/access';
import type { Teaching } from '@chalkline/domain/sections';
import type { Member, Scoped } from '../../context';
import { invalid } from '../../http/errors';
import { userInScope } from '../users/records';

export function checkTeacher(ctx: Scoped, teacherId: string): void {
  const teacher = userInScope(ctx, teacherId);
  if (isFamily(teacher) || !teacher.active) throw invalid('teacherId', 'Choose an active member of staff');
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
