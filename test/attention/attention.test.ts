import { listFlaggedStudents } from '@chalkline/domain/attention/attention';
import { createCourse } from '@chalkline/domain/courses';
import { completeModule, createModule } from '@chalkline/domain/training/modules';
import { days } from '@chalkline/server/time';
import { expect } from 'vitest';
import { markDays, today } from '../attendance/fixtures';
import { addOutcome, addPublishedExam, createComponent, createMark, enrolStudents } from '../exams/fixtures';
import { test } from '../support/apiTest';

test('an outcome below target is listed with its figures', async ({ school }) => {
  const [below, onTarget] = await enrolStudents(school, 2);
  const components = [createComponent((await addOutcome(school)).id)];
  await addPublishedExam(school, [createMark(below, 20), createMark(onTarget, 30)], { components });

  expect((await school.teacher.call(listFlaggedStudents, {})).items).toMatchObject([
    {
      id: below.id,
      lowAttendance: null,
      overdueModules: [],
      outcomesBelowTarget: [{ courseTitle: 'Mathematics', code: 'LO1', percent: 40, target: 60 }],
    },
  ]);
});

test('the outcomes of all courses are listed together, lowest first', async ({ school }) => {
  const student = await school.enrolStudent();
  const science = await school.admin.call(createCourse, { code: 'SCI5', title: 'Science', units: [] });
  for (const [courseId, code, score] of [
    [school.course.id, 'M1', 20],
    [science.id, 'S1', 15],
    [school.course.id, 'M2', 10],
  ] as const) {
    const components = [createComponent((await addOutcome(school, { courseId, code })).id)];
    await addPublishedExam(school, [createMark(student, score)], { courseId, components });
  }

  const { items } = await school.admin.call(listFlaggedStudents, {});

  expect(items[0].outcomesBelowTarget.map(({ code }) => code)).toEqual(['M2', 'S1', 'M1']);
});

test('overdue modules are listed latest first', async ({ server, school }) => {
  await school.enrolStudent();
  for (const dueDate of ['2026-07-02', '2026-07-03', '2026-07-01'])
    await school.teacher.call(createModule, {
      sectionId: school.section.id,
      title: 'Read',
      bodyMd: '',
      dueDate,
    });
  server.clock.advanceBy(days(3));

  const { items } = await school.admin.call(listFlaggedStudents, {});

  expect(items[0].overdueModules.map(({ dueDate }) => dueDate)).toEqual([
    '2026-07-03',
    '2026-07-02',
    '2026-07-01',
  ]);
});

test('an incomplete module is a reason from the day after it is due', async ({ server, school }) => {
  const [pending, completed] = await enrolStudents(school, 2);
  const { id } = await school.teacher.call(createModule, {
    sectionId: school.section.id,
    title: 'Fractions',
    bodyMd: 'Read',
    dueDate: today,
  });
  await completed.client.call(completeModule, { id });

  expect((await school.teacher.call(listFlaggedStudents, {})).items).toEqual([]);
  server.clock.advanceBy(days(1));
  expect((await school.teacher.call(listFlaggedStudents, {})).items).toMatchObject([
    { id: pending.id, overdueModules: [{ title: 'Fractions', dueDate: today }] },
  ]);
});

test('the list can be narrowed to one reason', async ({ school }) => {
  await markDays(school, await school.enrolStudent(), ['absent', 'present']);

  expect((await school.admin.call(listFlaggedStudents, { reason: 'attendance' })).items).toMatchObject([
    { lowAttendance: { percent: 50 } },
  ]);
  expect((await school.admin.call(listFlaggedStudents, { reason: 'outcomes' })).items).toEqual([]);
});

test('a teacher sees only the sections that they teach', async ({ school }) => {
  await markDays(school, await school.enrolStudent(), ['absent']);
  const otherTeacher = await school.addStaff();

  expect((await otherTeacher.call(listFlaggedStudents, {})).items).toEqual([]);
  expect((await otherTeacher.send(listFlaggedStudents, { sectionId: school.section.id })).status).toBe(404);
});
