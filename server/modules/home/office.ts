import { allows } from '@chalkline/domain/access';
import type { Home } from '@chalkline/domain/home';
import type { Caller } from '../../context';

export function headcount({ db, user, institution }: Caller): Home['headcount'] {
  if (!allows(['admin', 'trustAdmin'], user)) return undefined;
  return db.get(
    `SELECT count(*) AS institutions,
       total((SELECT sum(studentCount) FROM sections WHERE institutionId = i.id)) AS students,
       total((SELECT count(*) FROM users WHERE institutionId = i.id AND role IN ('faculty', 'admin') AND active)) AS staff
     FROM institutions i ${institution ? 'WHERE i.id = @id' : ''}`,
    { id: institution?.id },
  );
}

export function openApplications({ db, user, institution }: Caller): number | undefined {
  if (!allows(['admin:admissions'], user)) return undefined;
  return db.number(
    `SELECT count(*) FROM applications WHERE institutionId = ? AND status IN ('submitted', 'review', 'accepted')`,
    institution?.id,
  );
}

export function firstSteps({ db, user, institution }: Caller): Home['firstSteps'] {
  if (!allows(['admin:unlimited'], user)) return undefined;
  return db.get(
    `SELECT address <> '' OR bellTimes <> '[]' AS "details:bool",
       EXISTS (SELECT 1 FROM sections WHERE institutionId = i.id) AS "sections:bool",
       EXISTS (SELECT 1 FROM courses WHERE institutionId = i.id) AS "courses:bool",
       EXISTS (SELECT 1 FROM users WHERE institutionId = i.id AND role = 'faculty') AS "teachers:bool",
       EXISTS (SELECT 1 FROM students WHERE institutionId = i.id) AS "students:bool",
       EXISTS (SELECT 1 FROM timetableSlots WHERE institutionId = i.id) AS "timetable:bool"
     FROM institutions i WHERE id = ?`,
    institution?.id,
  );
}
