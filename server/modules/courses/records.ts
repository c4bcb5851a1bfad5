import type { Course } from '@chalkline/domain/courses';
import type { Scoped } from '../../context';
import { found } from '../../http/errors';

export const courseColumns = `c.*,
  (SELECT json_group_array(title ORDER BY position) FROM courseUnits WHERE courseId = c.id) AS "units:json"`;

export const courseInScope = ({ db, institution }: Scoped, id: string) =>
  found(
    db.get<Course>(
      `SELECT ${courseColumns} FROM courses c WHERE id = ? AND institutionId = ?`,
      id,
      institution.id,
    ),
    'Course',
  );
