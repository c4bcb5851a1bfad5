import { createCourse } from '@chalkline/domain/courses';
import { recordLeaving } from '@chalkline/domain/leaving';
import { updateOutcome } from '@chalkline/domain/outcomes/outcomes';
import { listStudents, moveStudent } from '@chalkline/domain/students';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOutcome, addPublishedExam, createComponent, createMark, enrolStudents } from '../exams/fixtures';
import { createSchool, type School } from '../support/school';
import { createTestServer } from '../support/testServer';
import { readStoredFigures, recomputeFigures } from './storedFigures';

const stepArbitrary = fc.record({
  action: fc.constantFrom('publish', 'publish', 'move', 'move', 'move', 'leave', 'enrol', 'setTarget'),
  sectionIndex: fc.constantFrom(0, 0, 1, 1, 2, 3),
  outcomeIndex: fc.nat(3),
  studentIndex: fc.nat(100),
  target: fc.integer({ min: 0, max: 100 }),
  maxMarks: fc.constantFrom(7, 9, 50),
  scores: fc.array(fc.option(fc.nat(7)), { minLength: 1, maxLength: 5 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Two sections of this year, one of the last and one of the next; two courses of two outcomes each. */
async function createActions(school: School) {
  const { admin, institution } = school;
  const sections = [
    school.section,
    await school.addSection('Class 5', 'B'),
    await school.addSection('Class 4', 'A', institution.currentYear - 1),
    await school.addSection('Class 6', 'A', institution.currentYear + 1),
  ];
  const outcomes = [];
  for (const course of [
    school.course,
    await admin.call(createCourse, { code: 'SCI', title: 'Science', units: [] }),
  ])
    for (const code of ['LO1', 'LO2']) outcomes.push(await addOutcome(school, { code, courseId: course.id }));
  for (const { id } of sections.slice(0, 3)) await enrolStudents(school, 2, id);

  async function pickStudent({ studentIndex }: Step) {
    const { items } = await admin.call(listStudents, {});
    return items[studentIndex % items.length];
  }

  return {
    enrol: ({ sectionIndex }: Step) => school.enrolStudent({ sectionId: sections[sectionIndex].id }),
    setTarget: ({ outcomeIndex, target }: Step) =>
      admin.call(updateOutcome, { id: outcomes[outcomeIndex].id, target }),
    move: async (step: Step) =>
      admin.call(moveStudent, {
        id: (await pickStudent(step)).id,
        sectionId: sections[step.sectionIndex].id,
      }),
    async leave(step: Step) {
      const { id, sectionId } = await pickStudent(step);
      if (sectionId) await admin.call(recordLeaving, { id, reason: 'Moved away' });
    },
    async publish({ sectionIndex, outcomeIndex, maxMarks, scores }: Step) {
      const sectionId = sections[sectionIndex].id;
      const { items: students } = await admin.call(listStudents, { sectionId });
      if (students.length === 0) return;
      const outcome = outcomes[outcomeIndex];
      const marks = students.map((student, index) => createMark(student, scores[index % scores.length]));
      await addPublishedExam(school, marks, {
        sectionId,
        courseId: outcome.courseId,
        studentIds: students.map(({ id }) => id),
        components: [createComponent(outcome.id, 'Written', maxMarks)],
      });
    },
  };
}

test('the stored figures equal a full recomputation after any order of moving, leaving and enrolling', async () => {
  let comparedRowCount = 0;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 60 }),
    async (steps) => {
      const server = await createTestServer();
      try {
        const actions = await createActions(await createSchool(server));
        for (const step of steps) {
          await actions[step.action](step);
          const figures = readStoredFigures(server);
          expect(figures).toEqual(recomputeFigures(server));
          comparedRowCount += figures.studentsBelowTarget.length;
        }
      } finally {
        await server.close();
      }
    },
  );

  await fc.assert(property, { numRuns: 5, endOnFailure: true });
  expect(comparedRowCount).toBeGreaterThan(0);
}, 120_000);
