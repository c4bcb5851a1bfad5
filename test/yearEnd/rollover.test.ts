import { getStudentAttendance, saveRegister } from '@chalkline/domain/attendance/registers';
import { getFeeAccount } from '@chalkline/domain/fees/accounts';
import { getReceipt } from '@chalkline/domain/fees/payments';
import { getHome } from '@chalkline/domain/home';
import { getInstitution, updateInstitution } from '@chalkline/domain/institutions';
import { getLibraryAccount } from '@chalkline/domain/library/desk';
import { getReportCard } from '@chalkline/domain/results/results';
import { listSections } from '@chalkline/domain/sections';
import { getStudent, moveStudent } from '@chalkline/domain/students';
import { beginYear, getYearEnd, savePromotions } from '@chalkline/domain/yearEnd/yearEnd';
import { expect } from 'vitest';
import { createRegisterInput } from '../attendance/fixtures';
import {
  addOutcome,
  addPublishedExam,
  createComponent,
  createMark,
  enrolStudents,
  getSectionFigure,
} from '../exams/fixtures';
import { createDebtor } from '../fees/support';
import { lendOnlyCopy } from '../library/fixtures';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { decideSection } from './fixtures';

const year = 2027;

test('of 30 students with 2 kept back and 1 leaving, 27 move up', async ({ school }) => {
  await decideSection(school, await enrolStudents(school, 30), ['keepBack', 'keepBack', 'leave']);
  expect((await school.admin.call(getYearEnd, {})).counts).toEqual({
    promote: 27,
    keepBack: 2,
    leave: 1,
    graduate: 0,
    undecided: 0,
  });

  await school.admin.call(beginYear, { year });

  expect((await school.admin.call(listSections, {})).items).toMatchObject([
    { label: 'Class 5 A', year, studentCount: 2 },
    { label: 'Class 6 A', year, studentCount: 27 },
    { label: 'Class 5 A', year: 2026, studentCount: 0 },
  ]);
});

test('a second run changes nothing', async ({ school }) => {
  const { admin, institution } = school;
  const student = await school.enrolStudent();
  await decideSection(school, [student]);
  const runAndRead = async () => [
    await admin.call(beginYear, { year }),
    await admin.call(getStudent, { id: student.id }),
    await admin.call(getInstitution, { id: institution.id }),
  ];
  const expected = await runAndRead();

  expect(await runAndRead()).toEqual(expected);
});

test('a decision changes nothing for families or teachers until the year begins', async ({ school }) => {
  const student = await school.enrolStudent();
  const readViews = () =>
    Promise.all(
      [student.parent, school.teacher].flatMap((client) => [
        client.call(getHome, {}),
        client.call(getStudent, { id: student.id }),
      ]),
    );
  const expected = await readViews();

  await decideSection(school, [student], ['keepBack']);

  expect(await readViews()).toEqual(expected);
});

test('a student who joins or moves after the decisions holds the year back', async ({ school }) => {
  const student = await school.enrolStudent();
  await decideSection(school, [student]);
  await school.enrolStudent();
  await school.admin.call(moveStudent, {
    id: student.id,
    sectionId: (await school.addSection('Class 4', 'A')).id,
  });

  expect(await school.admin.send(beginYear, { year })).toMatchObject({
    status: 409,
    body: { message: 'Nothing is decided yet for 2 students.' },
  });
});

test("a destination must be one of the institution's sections of next year", async ({ server, school }) => {
  const student = await school.enrolStudent();
  const foreignSection = await (await createSchool(server)).addSection('Class 6', 'A', year);
  const promoteTo = (nextSectionId: string) =>
    school.admin.send(savePromotions, {
      id: school.section.id,
      entries: [{ studentId: student.id, decision: 'promote', nextSectionId }],
    });

  expect((await promoteTo(school.section.id)).status).toBe(422);
  expect((await promoteTo(foreignSection.id)).status).toBe(404);
});

test('a closed year keeps its outcome figures', async ({ school }) => {
  const students = await enrolStudents(school, 4);
  const components = [createComponent((await addOutcome(school)).id)];
  await addPublishedExam(
    school,
    students.map((student, index) => createMark(student, 15 * index)),
    { components },
  );
  const expected = await getSectionFigure(school);
  await decideSection(school, students, ['keepBack', 'leave', 'graduate']);

  await school.admin.call(beginYear, { year });

  expect(await getSectionFigure(school)).toEqual(expected);
});

test("a graduate's family still reads results and receipts, and the dues can be paid", async ({ school }) => {
  const student = await createDebtor(school);
  const payment = await student.payAtCounter(2000);
  await addPublishedExam(school, [createMark(student, 45)]);
  const readRecords = () =>
    Promise.all([
      student.parent.call(getReportCard, { id: student.id }),
      student.parent.call(getReceipt, { id: payment.id }),
    ]);
  const expected = await readRecords();
  await decideSection(school, [student], ['graduate']);

  await school.admin.call(beginYear, { year });
  await student.payAtCounter(1000);

  expect(await readRecords()).toEqual(expected);
  expect((await student.parent.call(getFeeAccount, { id: student.id })).outstanding).toBe(200_000);
});

test('a loan carries on into the new year', async ({ school }) => {
  const { student, loan } = await lendOnlyCopy(school);
  await decideSection(school, [student]);

  await school.admin.call(beginYear, { year });

  expect((await student.client.call(getLibraryAccount, { userId: student.userId })).openLoans).toMatchObject([
    { id: loan.id, dueAt: loan.dueAt },
  ]);
});

test("marking the new year's first day leaves last year's attendance alone", async ({ school }) => {
  const student = await school.enrolStudent();
  await school.teacher.call(saveRegister, createRegisterInput(student, 'absent'));
  const { promote } = await decideSection(school, [student]);
  await school.admin.call(beginYear, { year });

  await school.admin.call(
    saveRegister,
    createRegisterInput({ id: student.id, sectionId: promote.id }, 'present'),
  );

  expect((await student.parent.call(getStudentAttendance, { id: student.id, year: 2026 })).percent).toBe(0);
  expect((await student.parent.call(getStudentAttendance, { id: student.id })).percent).toBe(100);
});

test('nobody can be moved into a closed year', async ({ school }) => {
  const student = await school.enrolStudent();
  await decideSection(school, [student]);
  await school.admin.call(beginYear, { year });

  expect(
    (await school.admin.send(moveStudent, { id: student.id, sectionId: school.section.id })).status,
  ).toBe(409);
});

test.for([2025, 2027])('Settings cannot change a running year to %i', async (currentYear, { school }) => {
  await school.enrolStudent();

  expect(
    (await school.admin.send(updateInstitution, { id: school.institution.id, currentYear })).status,
  ).toBe(409);
});

test('Settings can correct the year before anyone is enrolled', async ({ school }) => {
  expect(
    (await school.admin.call(updateInstitution, { id: school.institution.id, currentYear: 2025 }))
      .currentYear,
  ).toBe(2025);
});
