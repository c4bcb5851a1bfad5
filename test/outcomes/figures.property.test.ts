import { publishExam, reviseExam } from '@chalkline/domain/exams/exams';
import { getMarkSheet, submitMarks } from '@chalkline/domain/exams/marks';
import * as api from '@chalkline/domain/outcomes/attainment';
import { updateOutcome } from '@chalkline/domain/outcomes/outcomes';
import { moveStudent } from '@chalkline/domain/students';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addExam, addOutcome } from '../exams/fixtures';
import { createSchool, type School } from '../support/school';
import { createTestServer } from '../support/testServer';
import { calculatePool, calculateSection, calculateStudent, type ModelComponent } from './referenceModel';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'submit',
    'submit',
    'publish',
    'publish',
    'publish',
    'correct',
    'move',
    'move',
    'enrol',
    'setTarget',
  ),
  institutionIndex: fc.constantFrom(0, 0, 1),
  sectionIndex: fc.nat(1),
  itemIndex: fc.nat(100),
  target: fc.integer({ min: 0, max: 100 }),
  date: fc.constantFrom('2026-06-01', '2026-07-01'),
  components: fc.array(
    fc.record({ maxMarks: fc.constantFrom(300, 700, 1250, 5000), weights: fc.tuple(fc.nat(30), fc.nat(3)) }),
    { minLength: 1, maxLength: 3 },
  ),
  scorePercents: fc.array(fc.oneof(fc.nat(100), fc.constantFrom(null, 60, 60)), {
    minLength: 3,
    maxLength: 12,
  }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface ModelSheet {
  id: string;
  components: ModelComponent[];
  revises?: ModelSheet;
}

const pickItem = <Item>(items: Item[], index: number) => items[index % items.length];

/** Applies each step to the server and to an in-memory model of one institution. */
class InstitutionModel {
  readonly sectionIds: string[] = [];
  readonly outcomes: { id: string; target: number }[] = [];
  readonly students: { id: string; sectionId: string }[] = [];
  submittedSheets: ModelSheet[] = [];
  publishedSheets: ModelSheet[] = [];

  constructor(readonly school: School) {}

  async initialize() {
    this.sectionIds.push(this.school.section.id, (await this.school.addSection('Class 5', 'B')).id);
    for (const code of ['LO1', 'LO2']) this.outcomes.push(await addOutcome(this.school, { code }));
    for (const sectionIndex of [0, 0, 1]) await this.enrol({ sectionIndex });
    return this;
  }

  async enrol({ sectionIndex }: Pick<Step, 'sectionIndex'>) {
    this.students.push(await this.school.enrolStudent({ sectionId: this.sectionIds[sectionIndex] }));
  }

  async move({ itemIndex }: Step) {
    const student = pickItem(this.students, itemIndex);
    student.sectionId = this.sectionIds.find((id) => id !== student.sectionId);
    await this.school.admin.call(moveStudent, { id: student.id, sectionId: student.sectionId });
  }

  async setTarget({ itemIndex, target }: Step) {
    const outcome = pickItem(this.outcomes, itemIndex);
    outcome.target = target;
    await this.school.admin.call(updateOutcome, { id: outcome.id, target });
  }

  async submit(step: Step) {
    const { id } = await addExam(this.school, {
      sectionId: this.sectionIds[step.sectionIndex],
      date: step.date,
      components: step.components.map(({ maxMarks, weights }, position) => ({
        name: `Part ${position}`,
        maxMarks: maxMarks / 100,
        outcomeWeights: Object.fromEntries(
          this.outcomes.map(({ id }, index) => [id, weights[index] / 10]).filter(([, weight]) => weight),
        ),
      })),
    });
    await this.submitScores(id, step.components, step);
  }

  async correct(step: Step) {
    const correctableSheets = this.publishedSheets.filter(
      (sheet) => !this.submittedSheets.some(({ revises }) => revises === sheet),
    );
    const sheet = pickItem(correctableSheets, step.itemIndex);
    if (!sheet) return;
    const { id } = await this.school.admin.call(reviseExam, { id: sheet.id, reason: 'Marked again' });
    await this.submitScores(id, sheet.components, step, sheet);
  }

  async publish({ itemIndex }: Step) {
    const sheet = pickItem(this.submittedSheets, itemIndex);
    if (!sheet) return;
    await this.school.admin.call(publishExam, { id: sheet.id });
    this.submittedSheets = this.submittedSheets.filter((other) => other !== sheet);
    this.publishedSheets = [...this.publishedSheets.filter((other) => other !== sheet.revises), sheet];
  }

  private async submitScores(
    id: string,
    shapes: Omit<ModelComponent, 'scores'>[],
    step: Step,
    revises?: ModelSheet,
  ) {
    const { students } = await this.school.admin.call(getMarkSheet, { id });
    if (students.length === 0) return;
    const components = shapes.map((shape, position) => {
      const scores = students.map((student, row) => {
        const percent = pickItem(step.scorePercents, position * students.length + row);
        return [student.id, percent === null ? null : Math.floor((shape.maxMarks * percent) / 100)] as const;
      });
      return { ...shape, scores: new Map(scores) };
    });
    const marks = components.flatMap(({ scores }, position) =>
      [...scores].map(([studentId, score]) => ({
        studentId,
        component: `Part ${position}`,
        score: score && score / 100,
        absent: score === null,
      })),
    );
    await this.school.admin.call(submitMarks, { id, marks });
    this.submittedSheets.push({ id, components, revises });
  }

  private calculateFigures(studentId: string) {
    const components = this.publishedSheets.flatMap((sheet) => sheet.components);
    return this.outcomes.map(({ target }, index) => calculateStudent(components, studentId, index, target));
  }

  /** Asserts the student, section and institution figures, and returns the expected section figures. */
  async assertFigures() {
    const { admin, course } = this.school;
    for (const { id } of this.students) {
      const { items } = await admin.call(api.listStudentAttainment, { id, courseId: course.id });
      expect(items).toMatchObject(this.calculateFigures(id));
    }
    const sectionFigures = [];
    for (const id of this.sectionIds) {
      const members = this.students
        .filter(({ sectionId }) => sectionId === id)
        .map((student) => this.calculateFigures(student.id));
      const expected = this.outcomes.map((_, index) =>
        calculateSection(members.map((figures) => figures[index])),
      );
      expect((await admin.call(api.listSectionAttainment, { id, courseId: course.id })).items).toMatchObject(
        expected,
      );
      sectionFigures.push(...expected);
    }
    expect((await admin.call(api.listInstitutionAttainment, {})).items).toMatchObject([
      calculatePool(sectionFigures),
    ]);
    return sectionFigures;
  }
}

test('every figure equals an exact calculation after any order of publishing, correcting and moving', async () => {
  let correctedSheetCount = 0;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const server = await createTestServer();
      try {
        const models = [
          await new InstitutionModel(await createSchool(server)).initialize(),
          await new InstitutionModel(await createSchool(server)).initialize(),
        ];
        const figuresByInstitution = [[], []];
        for (const step of steps) {
          const model = models[step.institutionIndex];
          await model[step.action](step);
          figuresByInstitution[step.institutionIndex] = await model.assertFigures();
          const { total } = await model.school.trustAdmin.call(api.listInstitutionAttainment, {});
          expect(total).toMatchObject(calculatePool(figuresByInstitution.flat()));
        }
        correctedSheetCount += models
          .flatMap((model) => model.publishedSheets)
          .filter(({ revises }) => revises).length;
      } finally {
        await server.close();
      }
    },
  );

  await fc.assert(property, { numRuns: 6, endOnFailure: true });
  expect(correctedSheetCount).toBeGreaterThan(0);
}, 120_000);
