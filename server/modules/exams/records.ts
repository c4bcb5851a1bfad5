import { isFamily } from '@chalkline/domain/access';
import { acceptsMarks, type Exam, type ExamDetail, type ExamStatus } from '@chalkline/domain/exams/exams';
import { dotted } from '@chalkline/domain/words';
import type { Core, Member, Scoped } from '../../context';
import { conflict, found } from '../../http/errors';
import { audit, type AuditSnapshot } from '../audit/trail';
import { inOwnSections, writableSection } from '../sections/scope';

/** For `exams e`. */
export const examSummaryColumns = `e.id, e.name, e.date,
  (SELECT label FROM sections WHERE id = e.sectionId) AS sectionLabel,
  (SELECT title FROM courses WHERE id = e.courseId) AS courseTitle`;

/** For `exams e`. A family gets no notes, because they may quote marks. */
export function getExamColumns({ user }: Scoped): string {
  const noteColumns =
    user && isFamily(user) ? 'NULL AS returnNote, NULL AS revisionReason' : 'e.returnNote, e.revisionReason';
  return `${examSummaryColumns}, e.sectionId, e.courseId, e.status, e.revisesId, e.version, ${noteColumns},
    e.superseded AS "superseded:bool", e.components AS "components:json"`;
}

/** A SQL condition on `exams e`: the student whom `studentIdSql` names is not left out of the roster. */
export const buildRosterCondition = (studentIdSql: string) =>
  `(NOT e.rosterFixed OR EXISTS (SELECT 1 FROM examStudents WHERE examId = e.id AND studentId = ${studentIdSql}))`;

/** A SQL condition on `exams e`, needing `@me` and `@scope`. A family sees no unpublished corrected sheet. */
export function buildExamScopeCondition(ctx: Member): string {
  const sectionCondition = inOwnSections(ctx, 'e.sectionId') ?? 'e.institutionId = @scope';
  return isFamily(ctx.user)
    ? `${sectionCondition} AND (e.revisesId IS NULL OR e.status = 'published')`
    : sectionCondition;
}

/** Any exam of the institution, or 404. */
export const getExamInScope = (ctx: Scoped, id: string) =>
  found(
    ctx.db.get<Exam>(
      `SELECT ${getExamColumns(ctx)} FROM exams e WHERE e.id = ? AND e.institutionId = ?`,
      id,
      ctx.institution.id,
    ),
    'Exam',
  );

const getVisibleExam = (ctx: Member, id: string) =>
  found(
    ctx.db.get<Exam>(
      `SELECT ${getExamColumns(ctx)} FROM exams e WHERE e.id = @id AND ${buildExamScopeCondition(ctx)}`,
      { id, me: ctx.user.id, scope: ctx.institution.id },
    ),
    'Exam',
  );

/** An exam whose marks the caller may read and write. Faculty must teach its course in its section. */
export function getMarkableExam(ctx: Member, id: string): Exam {
  const exam = getVisibleExam(ctx, id);
  writableSection(ctx, exam.sectionId, exam.courseId);
  return exam;
}

export const listTeacherIds = ({ db }: Core, { sectionId, courseId }: Exam) =>
  db.column(
    'SELECT DISTINCT teacherId FROM teaching WHERE sectionId = ? AND +courseId = ?',
    sectionId,
    courseId,
  );

export const listSiblingIds = ({ db }: Core, examId: string) =>
  db.column(
    `SELECT id FROM exams
     WHERE batchId = (SELECT batchId FROM exams WHERE id = @examId) AND id <> @examId AND status <> 'published'`,
    { examId },
  );

/** Null while the roster follows the section's membership. */
export const getFixedRosterIds = ({ db }: Core, examId: string): string[] | null =>
  db.has('SELECT 1 FROM exams WHERE id = ? AND rosterFixed', examId)
    ? db.column('SELECT studentId FROM examStudents WHERE examId = ? ORDER BY studentId', examId)
    : null;

/** A corrected sheet's marks are copies, so they do not prevent its deletion. */
export const isExamDeletable = ({ db }: Core, exam: Exam) =>
  acceptsMarks(exam) && (exam.revisesId !== null || !db.has('SELECT 1 FROM marks WHERE examId = ?', exam.id));

export function getExamDetail(ctx: Member, id: string): ExamDetail {
  const exam = getVisibleExam(ctx, id);
  if (isFamily(ctx.user))
    return { ...exam, studentIds: null, revisionId: null, siblingCount: 0, canMark: false, canDelete: false };
  return {
    ...exam,
    studentIds: getFixedRosterIds(ctx, id),
    revisionId: ctx.db.value('SELECT id FROM exams WHERE revisesId = ?', id) ?? null,
    siblingCount: listSiblingIds(ctx, id).length,
    canMark: ctx.user.role === 'admin' || listTeacherIds(ctx, exam).includes(ctx.user.id),
    canDelete: isExamDeletable(ctx, exam),
  };
}

const statusMessages: Record<ExamStatus, string> = {
  scheduled: 'This mark sheet has not been submitted yet.',
  marking: 'This mark sheet has not been submitted yet.',
  submitted: 'This mark sheet has been submitted. It is locked unless an administrator sends it back.',
  published: 'Published results are read-only. An administrator can open a corrected sheet.',
};

export function assertExamStatus(exam: Exam, ...allowedStatuses: ExamStatus[]): void {
  if (!allowedStatuses.includes(exam.status)) throw conflict(statusMessages[exam.status]);
}

export function auditExam(
  ctx: Scoped,
  action: string,
  exam: Exam,
  change: { before?: AuditSnapshot; after?: AuditSnapshot; reason?: string | null },
): void {
  const subject = dotted(exam.name, exam.courseTitle, exam.sectionLabel);
  audit(ctx, { action, recordId: exam.id, subject, ...change });
}
