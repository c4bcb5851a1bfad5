import * as api from '@chalkline/domain/exams/exams';
import { saveMarks } from '@chalkline/domain/exams/marks';
import { createCourse } from '@chalkline/domain/courses';
import { getHome } from '@chalkline/domain/home';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import {
  addExam,
  addOutcome,
  addPublishedExam,
  createComponent,
  createMark,
  enrolStudents,
} from './fixtures';

test('scheduling for a class creates an exam in each of its sections of this year', async ({ school }) => {
  await school.addSection('Class 5', 'B');
  await school.addSection('Class 5', 'A', 2027);
  await school.addSection('Class 6', 'A');
  const { components, courseId, name, date } = await addExam(school);

  const { items } = await school.admin.call(api.createClassExams, {
    className: 'Class 5',
    components,
    courseId,
    name,
    date,
  });

  expect(items.map((exam) => exam.sectionLabel)).toEqual(['Class 5 A', 'Class 5 B']);
});

test('a change applies to the other sections of a class only on request', async ({ school }) => {
  const { admin, course } = school;
  await school.addSection('Class 5', 'B');
  const fields = {
    courseId: course.id,
    name: 'Term',
    date: '2026-07-10',
    components: [{ name: 'Written', maxMarks: 50 }],
  };
  const [first, second] = (await admin.call(api.createClassExams, { ...fields, className: 'Class 5' })).items;

  await admin.call(api.updateExam, { id: first.id, name: 'Mock' });
  await admin.call(api.updateExam, { id: first.id, date: '2026-07-11', applyToSiblings: true });

  expect(await admin.call(api.getExam, { id: second.id })).toMatchObject({
    name: 'Term',
    date: '2026-07-11',
  });
});

test('a weight must be above 0', async ({ school }) => {
  const outcome = await addOutcome(school);
  await expect(
    addExam(school, { components: [createComponent(outcome.id, 'Written', 50, 0)] }),
  ).rejects.toThrow('422');
});

test('component names are unique whatever their case', async ({ school }) => {
  const components = ['Oral', 'oral '].map((name) => ({ name, maxMarks: 10 }));
  await expect(addExam(school, { components })).rejects.toThrow('Use each name once');
});

test("a weight for another course's outcome is 422", async ({ school }) => {
  const otherCourse = await school.admin.call(createCourse, { code: 'SCI5', title: 'Science' });
  const outcome = await addOutcome(school, { courseId: otherCourse.id });
  await expect(addExam(school, { components: [createComponent(outcome.id)] })).rejects.toThrow('422');
});

test("a weight for another institution's outcome is 404", async ({ server, school }) => {
  const outcome = await addOutcome(await createSchool(server));
  await expect(addExam(school, { components: [createComponent(outcome.id)] })).rejects.toThrow('404');
});

test('the first draft fixes the components but not their weights', async ({ school }) => {
  const { admin, teacher } = school;
  const student = await school.enrolStudent();
  const outcome = await addOutcome(school);
  const { id } = await addExam(school);
  await teacher.call(saveMarks, { id, marks: [createMark(student, 40)] });

  const resized = await admin.send(api.updateExam, { id, components: [{ name: 'Written', maxMarks: 30 }] });
  const weighted = await admin.send(api.updateExam, { id, components: [createComponent(outcome.id)] });

  expect([resized.status, weighted.status]).toEqual([409, 200]);
});

test('publishing fixes the weights', async ({ school }) => {
  const outcome = await addOutcome(school);
  const { id } = await addPublishedExam(school, [createMark(await school.enrolStudent(), 40)]);

  const { status } = await school.admin.send(api.updateExam, {
    id,
    components: [createComponent(outcome.id)],
  });

  expect(status).toBe(409);
});

test('only an exam without marks can be deleted', async ({ school }) => {
  const { admin, teacher } = school;
  const [marked, unmarked] = [await addExam(school), await addExam(school)];
  await teacher.call(saveMarks, { id: marked.id, marks: [createMark(await school.enrolStudent(), 0)] });

  expect((await admin.send(api.deleteExam, { id: marked.id })).status).toBe(409);
  expect((await admin.send(api.deleteExam, { id: unmarked.id })).status).toBe(200);
});

test('an exam is canDelete until it has a mark', async ({ school }) => {
  const { id, canDelete } = await addExam(school);
  expect(canDelete).toBe(true);

  await school.teacher.call(saveMarks, { id, marks: [createMark(await school.enrolStudent(), 0)] });

  expect((await school.admin.call(api.getExam, { id })).canDelete).toBe(false);
});

test('an elective is upcoming only for its own students', async ({ school }) => {
  const [listed, unlisted] = await enrolStudents(school, 2);
  const { id } = await addExam(school, { date: '2026-07-08', studentIds: [listed.id] });

  expect((await listed.parent.call(getHome, {})).exams.upcoming).toMatchObject([{ id }]);
  expect((await unlisted.parent.call(getHome, {})).exams.upcoming).toEqual([]);
  expect((await unlisted.parent.call(api.listExams, { studentId: unlisted.id })).items).toEqual([]);
});

test("a teacher's Home separates sheets to mark from upcoming exams", async ({ school }) => {
  const held = await addExam(school, { date: '2026-07-01' });
  const upcoming = await addExam(school, { date: '2026-07-02' });

  const { exams } = await school.teacher.call(getHome, {});

  expect(exams).toMatchObject({
    toMark: { count: 1, oldest: [{ id: held.id }] },
    upcoming: [{ id: upcoming.id }],
  });
});
