import { createHoliday, deleteHoliday, updateHoliday } from '@chalkline/domain/attendance/holidays';
import { getRegister, getStudentAttendance, saveRegister } from '@chalkline/domain/attendance/registers';
import { listMessages } from '@chalkline/domain/messages/messages';
import { moveStudent } from '@chalkline/domain/students';
import { expect } from 'vitest';
import { enrolStudents } from '../exams/fixtures';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { createRegisterInput, getAttendance, today } from './fixtures';

test('a student who is not listed is present', async ({ school }) => {
  const [absentee] = await enrolStudents(school, 3);

  const { entries } = await school.teacher.call(saveRegister, createRegisterInput(absentee, 'absent'));

  expect(entries.map(({ status }) => status)).toEqual(['absent', 'present', 'present']);
});

test('correcting a register does not mark a student who joined later', async ({ school }) => {
  const student = await school.enrolStudent();
  await school.teacher.call(saveRegister, createRegisterInput(student, 'absent', '2026-06-01'));
  const joiner = await school.enrolStudent();

  await school.teacher.call(saveRegister, createRegisterInput(student, 'excused', '2026-06-01'));

  expect((await getAttendance(school, joiner)).present).toBe(0);
});

test.for(['2026-07-02', '2026-02-30', 'today'])('the date %s is refused', async (date, { school }) => {
  const response = await school.teacher.send(
    saveRegister,
    createRegisterInput(await school.enrolStudent(), 'absent', date),
  );

  expect(response.status).toBe(422);
});

test("today is the institution's date", async ({ server, school }) => {
  const student = await school.enrolStudent();
  server.clock.setTime('2026-07-01T18:45:00Z');

  expect(
    (await school.teacher.send(saveRegister, createRegisterInput(student, 'late', '2026-07-02'))).status,
  ).toBe(200);
});

test('a holiday cannot be marked until it is deleted', async ({ school }) => {
  const input = createRegisterInput(await school.enrolStudent(), 'absent');
  const { id } = await school.admin.call(createHoliday, {
    name: 'Monsoon break',
    date: '2026-06-29',
    endDate: today,
  });

  expect(await school.teacher.send(saveRegister, input)).toMatchObject({
    status: 422,
    body: { message: '1 Jul 2026 is a holiday: Monsoon break.' },
  });
  await school.admin.call(deleteHoliday, { id });
  expect((await school.teacher.send(saveRegister, input)).status).toBe(200);
});

test('a holiday cannot cover a marked day', async ({ school }) => {
  await school.teacher.call(saveRegister, createRegisterInput(await school.enrolStudent(), 'absent'));
  const { id } = await school.admin.call(createHoliday, { name: 'Fair', date: '2026-07-03' });

  expect((await school.admin.send(createHoliday, { name: 'Rain', date: today })).status).toBe(409);
  expect((await school.admin.send(updateHoliday, { id, date: today })).status).toBe(409);
});

test('a queued register does not overwrite a newer one', async ({ school }) => {
  const student = await school.enrolStudent();
  await school.admin.call(saveRegister, createRegisterInput(student, 'late'));

  const response = await school.teacher.send(saveRegister, {
    ...createRegisterInput(student, 'absent'),
    version: 0,
  });

  expect(response.status).toBe(409);
  expect((await getAttendance(school, student)).statusesByDate).toEqual({ [today]: 'late' });
});

test('a retry after a lost reply succeeds and changes nothing', async ({ school }) => {
  const input = { ...createRegisterInput(await school.enrolStudent(), 'absent'), version: 0 };
  const expected = await school.teacher.call(saveRegister, input);

  expect(await school.teacher.call(saveRegister, input)).toEqual(expected);
});

test('the day of a move counts once', async ({ school }) => {
  const student = await school.enrolStudent();
  await school.teacher.call(saveRegister, createRegisterInput(student, 'absent'));
  const moved = await school.admin.call(moveStudent, {
    id: student.id,
    sectionId: (await school.addSection('Class 5', 'B')).id,
  });

  await school.admin.call(saveRegister, createRegisterInput(moved, 'late'));

  expect(await getAttendance(school, student)).toMatchObject({ absent: 0, late: 1, percent: 100 });
});

test('a parent gets one notice however often the day is marked', async ({ school }) => {
  const student = await school.enrolStudent();

  for (const status of ['absent', 'absent', 'present', 'absent'] as const)
    await school.teacher.call(saveRegister, createRegisterInput(student, status));

  expect((await student.parent.call(listMessages, {})).items).toMatchObject([
    { subject: 'Sam Student was marked absent' },
  ]);
});

test('an absence on a past date sends no notice', async ({ school }) => {
  const student = await school.enrolStudent();

  await school.teacher.call(saveRegister, createRegisterInput(student, 'absent', '2026-06-30'));

  expect((await student.parent.call(listMessages, {})).items).toEqual([]);
});

test('a student of another section refuses the whole save', async ({ school }) => {
  await school.enrolStudent();
  const outsider = await school.enrolStudent({ sectionId: (await school.addSection('Class 5', 'B')).id });
  const { id } = school.section;

  const response = await school.admin.send(saveRegister, { ...createRegisterInput(outsider, 'absent'), id });

  expect(response.status).toBe(422);
  expect((await school.admin.call(getRegister, { id, date: today })).version).toBe(0);
});

test("only the section's teachers and the academic office may mark it", async ({ server, school }) => {
  const student = await school.enrolStudent();
  const clients = [
    student.parent,
    await school.addStaff(),
    await school.addStaff({ role: 'admin', duties: ['fees'] }),
    (await createSchool(server)).admin,
  ];

  const responses = await Promise.all(
    clients.map((client) => client.send(saveRegister, createRegisterInput(student, 'absent'))),
  );

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 404]);
});

test("a parent cannot read a classmate's attendance", async ({ school }) => {
  const [student, classmate] = await enrolStudents(school, 2);

  expect((await student.parent.send(getStudentAttendance, { id: classmate.id })).status).toBe(404);
});
