import { isDeepStrictEqual } from 'node:util';
import type { Checked } from '@chalkline/domain/endpoint';
import type * as api from '@chalkline/domain/exams/exams';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { conflict, invalid } from '../../http/errors';
import { courseInScope } from '../courses/records';
import { getOutcomeInScope } from '../outcomes/records';
import { sectionInScope } from '../sections/scope';
import { assertExamStatus, auditExam, getExamInScope, getFixedRosterIds, isExamDeletable } from './records';
import { assertSectionMembers, setRoster } from './roster';

type ExamKeys = Pick<api.Exam, 'id' | 'courseId'>;
type ExamChanges = Omit<Checked<typeof api.updateExam>, 'id' | 'applyToSiblings'>;

function replaceWeights(ctx: Scoped, exam: ExamKeys, components: api.ComponentInput[]) {
  ctx.db.run('DELETE FROM outcomeWeights WHERE examId = ?', exam.id);
  components.forEach(({ outcomeWeights = {} }, position) => {
    for (const [outcomeId, weight] of Object.entries(outcomeWeights)) {
      const outcome = getOutcomeInScope(ctx, outcomeId);
      if (outcome.courseId !== exam.courseId)
        throw invalid('components', `Outcome ${outcome.code} belongs to another course`);
      ctx.db.insert('outcomeWeights', { examId: exam.id, position, outcomeId, weight });
    }
  });
  ctx.db.run(
    'UPDATE exams SET components = (SELECT components FROM examComponentLists WHERE examId = @id) WHERE id = @id',
    { id: exam.id },
  );
}

export function replaceComponents(ctx: Scoped, exam: ExamKeys, components: api.ComponentInput[]): void {
  ctx.db.run('DELETE FROM examComponents WHERE examId = ?', exam.id);
  components.forEach(({ name, maxMarks }, position) =>
    ctx.db.insert('examComponents', { examId: exam.id, position, name, maxMarks }),
  );
  replaceWeights(ctx, exam, components);
}

export function scheduleExam(
  ctx: Scoped,
  { components, studentIds, ...fields }: Checked<typeof api.createExam> & { batchId?: string },
): api.Exam {
  sectionInScope(ctx, fields.sectionId);
  courseInScope(ctx, fields.courseId);
  const row = { ...fields, id: newId(), institutionId: ctx.institution.id };
  ctx.db.insert('exams', row);
  replaceComponents(ctx, row, components);
  if (studentIds) {
    assertSectionMembers(ctx, row.sectionId, studentIds);
    setRoster(ctx, row.id, studentIds);
  }
  return getExamInScope(ctx, row.id);
}

export function scheduleClassExams(
  ctx: Scoped,
  { className, ...fields }: Checked<typeof api.createClassExams>,
): api.Exam[] {
  const sectionIds = ctx.db.column(
    'SELECT id FROM sections WHERE institutionId = ? AND year = ? AND className = ? ORDER BY sortKey',
    ctx.institution.id,
    ctx.institution.currentYear,
    className,
  );
  if (sectionIds.length === 0) throw invalid('className', 'This class has no sections this year');
  const batchId = newId();
  return sectionIds.map((sectionId) => scheduleExam(ctx, { ...fields, sectionId, batchId }));
}

const omitWeights = (components: api.ComponentInput[]) =>
  components.map(({ name, maxMarks }) => ({ name, maxMarks }));

function changeComponents(ctx: Scoped, exam: api.Exam, components: api.ComponentInput[]) {
  if (exam.status === 'scheduled') return replaceComponents(ctx, exam, components);
  if (!isDeepStrictEqual(omitWeights(components), omitWeights(exam.components)))
    throw conflict(`Marking has begun in ${exam.sectionLabel}, so its components are fixed.`);
  return replaceWeights(ctx, exam, components);
}

function changeRoster(ctx: Scoped, exam: api.Exam, studentIds: string[] | null) {
  if (isDeepStrictEqual(studentIds && [...studentIds].sort(), getFixedRosterIds(ctx, exam.id))) return;
  assertExamStatus(exam, 'scheduled', 'marking');
  assertSectionMembers(ctx, exam.sectionId, studentIds ?? []);
  setRoster(ctx, exam.id, studentIds);
}

const pickAuditedFields = ({ name, date, components }: api.Exam) => ({ name, date, components });

export function changeExam(ctx: Scoped, exam: api.Exam, changes: ExamChanges): void {
  const { components, studentIds, ...fields } = changes;
  assertExamStatus(exam, 'scheduled', 'marking', 'submitted');
  saveChanges(ctx.db, 'exams', exam, fields);
  const before = { ...pickAuditedFields(exam), studentIds: getFixedRosterIds(ctx, exam.id) };
  if (components) changeComponents(ctx, exam, components);
  if (studentIds !== undefined) changeRoster(ctx, exam, studentIds);
  const after = {
    ...pickAuditedFields(getExamInScope(ctx, exam.id)),
    studentIds: getFixedRosterIds(ctx, exam.id),
  };
  auditExam(ctx, 'exam.changed', exam, { before, after });
}

export function removeExam(ctx: Scoped, exam: api.Exam): void {
  assertExamStatus(exam, 'scheduled', 'marking');
  if (!isExamDeletable(ctx, exam)) throw conflict(`${exam.name} has marks, so it is kept.`, 'in_use');
  ctx.db.run('DELETE FROM marks WHERE examId = ?', exam.id);
  ctx.db.run('DELETE FROM exams WHERE id = ?', exam.id);
  auditExam(ctx, 'exam.deleted', exam, { before: pickAuditedFields(exam) });
}
