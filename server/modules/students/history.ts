import type { Membership } from '@chalkline/domain/students';
import type { Core } from '../../context';

/** Latest first. */
export const listSectionHistory = ({ db }: Core, studentId: string) =>
  db.all<Membership>(
    `SELECT m.sectionId, c.label AS sectionLabel, c.year, m.startsOn, m.endsOn,
       d.reason AS leavingReason, coalesce(d.graduated, 0) AS "graduated:bool"
     FROM memberships m CROSS JOIN sections c ON c.id = m.sectionId LEFT JOIN departures d ON d.membershipId = m.id
     WHERE m.studentId = ? ORDER BY m.id DESC`,
    studentId,
  );
