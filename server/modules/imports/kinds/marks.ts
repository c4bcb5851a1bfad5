import { groupBy } from '@chalkline/domain/collections';
import type { Exam } from '@chalkline/domain/exams/exams';
import {
  formatMarkText,
  parseMarkText,
  validateMark,
  type MarkInput,
  type MarkValue,
  type RosterStudent,
} from '@chalkline/domain/exams/marks';
import { nameKey } from '../../../db/search';
import { listScoreColumns, saveDraftMarks } from '../../exams/marks';
import { assertExamStatus } from '../../exams/records';
import { getRoster } from '../../exams/roster';
import { createRowError, isPlaceholder, type Field, type Fields } from '../fields/field';
import { readText } from '../fields/text';
import { toAsciiDigits } from '../reading/cells';
import {
  addChanges,
  describeChange,
  planRows,
  type ImportContext,
  type Importer,
  type ImportRow,
  type Plan,
} from './importer';
import { createDuplicateCheck, createIdentifierLookup } from './matching';
import { studentFields } from './studentFields';
import { assertNameMatches } from './studentMatching';

type MarkValues = {
  admissionNo?: string;
  name?: string;
  [componentKey: `component${number}`]: MarkValue | undefined;
};

function createComponentField({ name, maxMarks }: Exam['components'][number], exam: Exam): Field<MarkValue> {
  const soleComponentAliases =
    exam.components.length === 1 ? ['Marks', 'Marks obtained', 'Mark', 'Score', exam.courseTitle] : [];
  return {
    title: `${name} (${maxMarks})`,
    aliases: [
      name,
      `${name} marks`,
      `${name} out of ${maxMarks}`,
      `${name} max ${maxMarks}`,
      ...soleComponentAliases,
    ],
    hint: `0 to ${maxMarks}, or A for absent. A blank cell keeps the mark that is there.`,
    createParser: () => (cell) => {
      if (isPlaceholder(cell)) return undefined;
      // Formulas leave binary noise, as in 0.1 + 0.2.
      const mark = parseMarkText(typeof cell === 'number' ? cell.toFixed(8) : toAsciiDigits(readText(cell)));
      if (!mark) throw createRowError('Enter a number, or A for absent.');
      const error = validateMark(mark, maxMarks);
      if (error) throw createRowError(`${error}.`);
      return mark;
    },
  };
}

function createRosterMatcher(roster: RosterStudent[]) {
  const findByAdmissionNo = createIdentifierLookup(roster, ({ admissionNo }) => admissionNo);
  const studentsByName = groupBy(roster, (student) => nameKey(student.name));

  return ({ admissionNo, name }: MarkValues): RosterStudent => {
    if (!admissionNo && !name) throw createRowError('The row has no admission number or name.');
    const [student, namesake] = admissionNo
      ? [findByAdmissionNo(admissionNo)]
      : (studentsByName.get(nameKey(name ?? '')) ?? []);
    if (!student)
      throw createRowError(
        `${admissionNo ? `Admission no. ${admissionNo}` : name} is not on this mark sheet.`,
      );
    if (namesake) throw createRowError(`Several students are called ${name}. Add the admission number.`);
    assertNameMatches(student, name);
    return student;
  };
}

function createMarkPlan(ctx: ImportContext, exam: Exam, rows: ImportRow<MarkValues>[]): Plan {
  assertExamStatus(exam, 'scheduled', 'marking');
  const getStudent = createRosterMatcher(getRoster(ctx, exam));
  const assertUniqueStudent = createDuplicateCheck('student');
  const columns = listScoreColumns(ctx, exam.id);
  const marks: MarkInput[] = [];

  planRows(rows, (row) => {
    const student = getStudent(row.values);
    row.label = student.name;
    assertUniqueStudent(student.id, row.number);
    row.isNew = columns.every(({ scores }) => scores.get(student.id) === undefined);
    exam.components.forEach(({ name }, index) => {
      const mark = row.values[`component${index}`];
      const score = columns[index]?.scores.get(student.id);
      if (!mark || mark.score === score) return;
      marks.push({ ...mark, studentId: student.id, component: name });
      addChanges(
        row,
        describeChange(name, formatMarkText({ score, absent: score === null }), formatMarkText(mark)),
      );
    });
  });

  return {
    notes: [
      `The marks go into the draft of ${exam.name}, ${exam.courseTitle}, ${exam.sectionLabel}. Submit it from the mark sheet.`,
    ],
    stageWrites: () => () => {
      if (marks.length > 0) saveDraftMarks(ctx, exam, marks);
    },
  };
}

/** `getExam` is called again for the plan, because the sheet may be submitted while the file is read. */
export function createMarkImporter(ctx: ImportContext, getExam: () => Exam): Importer<MarkValues> {
  const exam = getExam();
  const componentKeys = exam.components.map((_, index) => `component${index}` as const);
  const fields: Fields<MarkValues> = {
    admissionNo: { ...studentFields.admissionNo, hint: 'Matches the student.' },
    name: { ...studentFields.name, hint: 'Matches the student when there is no admission number.' },
  };
  exam.components.forEach(
    (component, index) => (fields[`component${index}`] = createComponentField(component, exam)),
  );
  return {
    fields,
    requiredFieldGroups: [['admissionNo', 'name'], componentKeys],
    createPlan: (rows) => createMarkPlan(ctx, getExam(), rows),
    listTemplateRows() {
      const columns = listScoreColumns(ctx, exam.id);
      return getRoster(ctx, exam).map(({ id, admissionNo, name }) => [
        admissionNo,
        name,
        ...columns.map(({ scores }) => (scores.get(id) === null ? 'A' : scores.get(id))),
      ]);
    },
  };
}
