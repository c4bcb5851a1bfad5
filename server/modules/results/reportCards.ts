import type { RosterStudent } from '@chalkline/domain/exams/marks';
import { computeGradedTotal } from '@chalkline/domain/results/grades';
import type { ReportCard } from '@chalkline/domain/results/results';
import type { Section } from '@chalkline/domain/sections';
import type { Scoped } from '../../context';
import { page } from '../../http/paging';
import { getAttendanceOfYear } from '../attendance/studentDays';
import { listResultsOfYear, type ResultRow } from './examResults';
import { getGradeScaleOfYear } from './gradeScales';

/** Bounds the time for which one request holds the event loop. */
const maxCardsPerPage = 20;

export function buildReportCard(ctx: Scoped, student: RosterStudent, year: number): ReportCard {
  const { bands } = getGradeScaleOfYear(ctx, year);
  const results = listResultsOfYear(ctx, student.id, year);
  const computeTotal = (exams: ResultRow[]) =>
    computeGradedTotal(
      exams.flatMap(({ marks }) => marks),
      bands,
    );
  const titlesByCourseId = new Map(results.map(({ courseId, courseTitle }) => [courseId, courseTitle]));
  const courses = [...titlesByCourseId].map(([courseId, courseTitle]) => {
    const exams = results.filter((result) => result.courseId === courseId);
    return { courseId, courseTitle, exams, total: computeTotal(exams) };
  });
  const sectionLabel = ctx.db.value(
    `SELECT s.label FROM memberships m JOIN sections s ON s.id = m.sectionId
     WHERE m.studentId = ? AND s.year = ? ORDER BY m.id DESC`,
    student.id,
    year,
  );
  return {
    studentId: student.id,
    studentName: student.name,
    admissionNo: student.admissionNo,
    sectionLabel: sectionLabel ?? null,
    year,
    courses,
    total: computeTotal(results),
    attendance: getAttendanceOfYear(ctx, student.id, year),
    gradeBands: bands,
  };
}

export function listSectionReportCards(
  ctx: Scoped,
  section: Section,
  query: { limit?: number; after?: string },
) {
  const limit = Math.min(query.limit ?? maxCardsPerPage, maxCardsPerPage);
  const { items, next } = page<RosterStudent>(
    ctx.db,
    { after: query.after, limit },
    {
      select: 's.id, u.name, s.admissionNo',
      from: 'cohortStudents c CROSS JOIN students s ON s.id = c.studentId CROSS JOIN users u ON u.id = s.userId',
      where: ['c.sectionId = @sectionId'],
      orderBy: ['u.name', 's.id'],
      params: { sectionId: section.id },
    },
  );
  return { items: items.map((student) => buildReportCard(ctx, student, section.year)), next };
}
