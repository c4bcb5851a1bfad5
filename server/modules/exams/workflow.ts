import type { Exam } from '@chalkline/domain/exams/exams';
import type { MarkInput } from '@chalkline/domain/exams/marks';
import { counted } from '@chalkline/domain/words';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { conflict, invalid } from '../../http/errors';
import { sendNotice } from '../messages/notices';
import { takePublicationNo } from '../outcomes/evidence';
import { refillAfterPublishing } from '../outcomes/refill';
import { familyUserIds } from '../students/scope';
import { listScoreColumns, saveDraftMarks, type StoredSheet } from './marks';
import { assertExamStatus, auditExam, getExamInScope, getFixedRosterIds, listTeacherIds } from './records';
import { setRoster } from './roster';
import { replaceComponents } from './scheduling';

function assertSheetIsComplete({ students, columns }: StoredSheet) {
  if (students.length === 0) throw invalid('marks', 'This exam has no students.');
  const [first, ...others] = students.filter(({ id }) =>
    columns.some(({ scores }) => scores.get(id) === undefined),
  );
  if (!first) return;
  const names = others.length > 0 ? `${first.name} and ${counted(others.length, 'other')}` : first.name;
  throw invalid('marks', `Enter a score or mark absent for ${names}.`);
}

function auditStatusChange(ctx: Scoped, action: string, before: Exam, reason?: string | null): Exam {
  const after = getExamInScope(ctx, before.id);
  auditExam(ctx, action, after, {
    before: { status: before.status },
    after: { status: after.status },
    reason,
  });
  return after;
}

export function submitSheet(ctx: Scoped, exam: Exam, marks: MarkInput[] = [], version?: number): Exam {
  const sheet = saveDraftMarks(ctx, exam, marks, version);
  assertSheetIsComplete(sheet);
  const studentIds = sheet.students.map(({ id }) => id);
  setRoster(ctx, exam.id, studentIds);
  // A draft may hold marks of a student who has since left the roster.
  ctx.db.run(
    'DELETE FROM marks WHERE examId = @id AND studentId NOT IN (SELECT studentId FROM examStudents WHERE examId = @id)',
    { id: exam.id },
  );
  ctx.db.update('exams', exam.id, { status: 'submitted', returnNote: null });
  return auditStatusChange(ctx, 'exam.submitted', exam);
}

export function sendSheetBack(ctx: Scoped, exam: Exam, note: string): Exam {
  assertExamStatus(exam, 'submitted');
  saveChanges(ctx.db, 'exams', exam, { status: 'marking', returnNote: note });
  sendNotice(ctx, {
    userIds: listTeacherIds(ctx, exam),
    subject: `Mark sheet sent back: ${exam.courseTitle}, ${exam.sectionLabel}`,
    body: `Please check the marks of ${exam.name} and submit them again. The office's note is on the sheet.`,
    link: `exams/${exam.id}/marks`,
  });
  return auditStatusChange(ctx, 'exam.sentBack', exam, note);
}

/** The students whose marks differ between two sheets with the same components. */
function listStudentsWithChangedMarks(ctx: Scoped, examId: string, previousId: string, studentIds: string[]) {
  const columns = listScoreColumns(ctx, examId);
  const previousColumns = listScoreColumns(ctx, previousId);
  return studentIds.filter((id) =>
    columns.some(({ position, scores }) => scores.get(id) !== previousColumns[position]?.scores.get(id)),
  );
}

function notifyFamilies(ctx: Scoped, exam: Exam, studentIds: string[]) {
  const recipientIds = exam.revisesId
    ? listStudentsWithChangedMarks(ctx, exam.id, exam.revisesId, studentIds)
    : studentIds;
  if (recipientIds.length === 0) return;
  const verb = exam.revisesId ? 'corrected' : 'published';
  sendNotice(ctx, {
    userIds: familyUserIds(ctx, recipientIds),
    subject: `Results ${verb}: ${exam.courseTitle}`,
    body: `The ${exam.courseTitle} results of ${exam.name} have been ${verb} for ${exam.sectionLabel}.`,
    link: `results?sectionId=${exam.sectionId}`,
  });
}

export function publishResults(ctx: Scoped, exam: Exam, version?: number): Exam {
  const { db } = ctx;
  assertExamStatus(exam, 'submitted');
  const publicationNo =
    db.value<number>('SELECT publicationNo FROM exams WHERE id = ?', exam.revisesId) ??
    takePublicationNo(ctx);
  saveChanges(db, 'exams', exam, { status: 'published', publicationNo, version });
  if (exam.revisesId) db.update('exams', exam.revisesId, { superseded: true });

  const studentIds = db.column(
    'SELECT DISTINCT studentId FROM examStudents WHERE examId IN (?, ?)',
    exam.id,
    exam.revisesId,
  );
  refillAfterPublishing(ctx, exam, studentIds);
  notifyFamilies(ctx, exam, studentIds);
  return auditStatusChange(ctx, 'exam.published', exam, exam.revisionReason);
}

export function openCorrectedSheet(ctx: Scoped, exam: Exam, reason: string): Exam {
  const { db } = ctx;
  if (exam.status !== 'published') throw conflict('Only published results can be corrected.');
  if (db.has('SELECT 1 FROM exams WHERE revisesId = ?', exam.id))
    throw conflict('This exam already has a corrected sheet. Use that one.');

  const { sectionId, courseId, name, date } = exam;
  const id = newId();
  db.insert('exams', {
    id,
    institutionId: ctx.institution.id,
    sectionId,
    courseId,
    name,
    date,
    status: 'marking',
    revisesId: exam.id,
    revisionReason: reason,
  });
  replaceComponents(ctx, { id, courseId }, exam.components);
  setRoster(ctx, id, getFixedRosterIds(ctx, exam.id));
  db.run('INSERT INTO marks SELECT ?, studentId, position, score FROM marks WHERE examId = ?', id, exam.id);
  auditExam(ctx, 'exam.revised', exam, { after: { revisionId: id }, reason });
  return getExamInScope(ctx, id);
}
