import { createHoliday } from '@chalkline/domain/attendance/holidays';
import {
  deleteRegister,
  getMonthlyRegister,
  listLowAttendance,
  listSectionDays,
  saveRegister,
} from '@chalkline/domain/attendance/registers';
import { attendanceStatuses } from '@chalkline/domain/attendance/rules';
import { getHome } from '@chalkline/domain/home';
import { getReportCard } from '@chalkline/domain/results/results';
import fc from 'fast-check';
import { expect } from 'vitest';
import { enrolStudents } from '../exams/fixtures';
import { test } from '../support/apiTest';
import { createRegisterInput, getAttendance, markDays, today } from './fixtures';

test('late counts as attended and excused is left out, on the report card too', async ({ school }) => {
  const student = await school.enrolStudent();

  await markDays(school, student, ['present', 'late', 'absent', 'excused']);

  expect((await getAttendance(school, student)).percent).toBe(66.67);
  expect((await student.parent.call(getReportCard, { id: student.id })).attendance.percent).toBe(66.67);
});

test('exactly 75%, or only excused days, is not under 75%', async ({ school }) => {
  const [borderline, excused, low] = await enrolStudents(school, 3);
  await markDays(school, borderline, ['absent', 'present', 'present', 'present']);
  await markDays(school, excused, ['excused', 'excused', 'excused', 'excused']);
  await markDays(school, low, ['absent', 'excused', 'present', 'present']);

  expect((await school.teacher.call(listLowAttendance, {})).items).toMatchObject([
    { id: low.id, percent: 66.67 },
  ]);
});

test('sections that are not marked come first and are counted on Home', async ({ school }) => {
  await school.teacher.call(saveRegister, createRegisterInput(await school.enrolStudent(), 'absent'));
  await school.enrolStudent({ sectionId: (await school.addSection('Class 5', 'B')).id });
  await school.addSection('Class 5', 'Empty');

  expect((await school.admin.call(listSectionDays, {})).items).toMatchObject([
    { label: 'Class 5 B', marked: false },
    { label: 'Class 5 A', marked: true, absent: 1 },
  ]);
  expect((await school.admin.call(getHome, {})).attendance.unmarkedCount).toBe(1);
  expect((await school.teacher.call(getHome, {})).attendance.unmarkedCount).toBe(0);
});

test('Home asks for no register on a holiday or a Sunday', async ({ server, school }) => {
  await school.enrolStudent();
  await school.admin.call(createHoliday, { name: 'Fair', date: today });

  expect((await school.admin.call(getHome, {})).attendance.unmarkedCount).toBe(0);
  server.clock.setTime('2026-07-05T04:30:00Z');
  expect((await school.admin.call(getHome, {})).attendance.unmarkedCount).toBe(0);
});

test("the year's totals and the monthly register agree after any saves and deletions", async ({ school }) => {
  const student = await school.enrolStudent();
  const { id } = school.section;
  const expected: Record<string, string> = {};
  const dateArbitrary = fc.integer({ min: 1, max: 9 }).map((day) => `2026-06-0${day}`);

  await fc.assert(
    fc.asyncProperty(
      dateArbitrary,
      fc.option(fc.constantFrom(...attendanceStatuses)),
      async (date, status) => {
        if (status) {
          await school.teacher.call(saveRegister, createRegisterInput(student, status, date));
          expected[date] = status;
        } else {
          await school.admin.send(deleteRegister, { id, date });
          delete expected[date];
        }
        const totals = await getAttendance(school, student);
        const { items } = await school.teacher.call(getMonthlyRegister, { id, month: '2026-06' });
        expect(items[0]?.statusesByDate ?? {}).toEqual(expected);
        for (const key of attendanceStatuses)
          expect(totals[key]).toBe(Object.values(expected).filter((value) => value === key).length);
      },
    ),
    { numRuns: 60 },
  );
});
