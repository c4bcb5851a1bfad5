import { listFlaggedStudents } from '@chalkline/domain/attention/attention';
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
