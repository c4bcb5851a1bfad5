import type { Input } from '@chalkline/domain/endpoint';
import { createExam, publishExam, reviseExam, type ComponentInput } from '@chalkline/domain/exams/exams';
import { submitMarks, type MarkInput } from '@chalkline/domain/exams/marks';
import { listSectionAttainment, listStudentAttainment } from '@chalkline/domain/outcomes/attainment';
import { createOutcome } from '@chalkline/domain/outcomes/outcomes';
import type { School } from '../support/school';

export const addOutcome = (school: School, overrides: Partial<Input<typeof createOutcome>> = {}) =>
  school.admin.call(createOutcome, {
    courseId: school.course.id,
    code: 'LO1',
    text: 'Adds fractions',
    ...overrides,
  });

/** By default "Unit test", held yesterday, with one component: "Written", out of 50. */
export const addExam = (school: School, overrides: Partial<Input<typeof createExam>> = {}) =>
  school.admin.call(createExam, {
    sectionId: school.section.id,
    courseId: school.course.id,
    name: 'Unit test',
    date: '2026-06-30',
    components: [{ name: 'Written', maxMarks: 50 }],
    ...overrides,
  });

export const createComponent = (
  outcomeId: string,
  name = 'Written',
  maxMarks = 50,
  weight = 1,
): ComponentInput => ({
  name,
  maxMarks,
  outcomeWeights: { [outcomeId]: weight },
});

/** A null score is an absence. */
export const createMark = (
  student: { id: string },
  score: number | null,
  component = 'Written',
): MarkInput => ({
  studentId: student.id,
  component,
  score,
  absent: score === null,
});

async function submitAndPublish({ admin }: School, id: string, marks: MarkInput[]) {
  await admin.call(submitMarks, { id, marks });
  return admin.call(publishExam, { id });
}

export const addPublishedExam = async (
  school: School,
  marks: MarkInput[],
  overrides: Partial<Input<typeof createExam>> = {},
) => submitAndPublish(school, (await addExam(school, overrides)).id, marks);

export async function publishCorrection(school: School, examId: string, marks: MarkInput[]) {
  const revision = await school.admin.call(reviseExam, { id: examId, reason: 'Totalled wrongly' });
  return submitAndPublish(school, revision.id, marks);
}

/** Named "Student 01", "Student 02" and so on, so the roster is in the same order. */
export async function enrolStudents(school: School, studentCount: number, sectionId = school.section.id) {
  const students = [];
  for (let index = 1; index <= studentCount; index++)
    students.push(
      await school.enrolStudent({ name: `Student ${String(index).padStart(2, '0')}`, sectionId }),
    );
  return students;
}

export const getStudentFigure = async ({ admin }: School, student: { id: string }) =>
  (await admin.call(listStudentAttainment, { id: student.id })).items[0];

export const getSectionFigure = async (school: School, sectionId = school.section.id) =>
  (await school.admin.call(listSectionAttainment, { id: sectionId, courseId: school.course.id })).items[0];
