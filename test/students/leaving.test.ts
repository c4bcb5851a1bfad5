import { getRegister, getStudentAttendance } from '@chalkline/domain/attendance/registers';
import { getFeeAccount } from '@chalkline/domain/fees/accounts';
import { getClearance, issueCertificate, listCertificates, recordLeaving } from '@chalkline/domain/leaving';
import { createBook, createCopy } from '@chalkline/domain/library/books';
import { createHold, getHold } from '@chalkline/domain/library/holds';
import { createLoan, returnLoan } from '@chalkline/domain/library/loans';
import { listResults } from '@chalkline/domain/results/results';
import { moveStudent, updateStudent } from '@chalkline/domain/students';
import { expect } from 'vitest';
import { getAttendance, markDays, today } from '../attendance/fixtures';
import { addPublishedExam, createMark } from '../exams/fixtures';
import { addInvoice, createDebtor } from '../fees/support';
import { lendOnlyCopy } from '../library/fixtures';
import { test } from '../support/apiTest';

const reason = 'Moved to Nagpur';

test('a leaver is off the register and keeps their attendance', async ({ school }) => {
  const student = await school.enrolStudent();
  await markDays(school, student, ['present', 'absent']);

  await school.admin.call(recordLeaving, { id: student.id, reason });

  expect((await school.teacher.call(getRegister, { id: school.section.id, date: today })).entries).toEqual(
    [],
  );
  expect((await getAttendance(school, student)).percent).toBe(50);
});

test('the section history shows a leaving and a readmission', async ({ school }) => {
  const { id, sectionId } = await school.enrolStudent();
  await school.admin.call(recordLeaving, { id, reason, date: '2026-06-20' });

  const { memberships } = await school.admin.call(moveStudent, { id, sectionId });

  expect(memberships).toMatchObject([
    { startsOn: today, endsOn: null, leavingReason: null },
    { endsOn: '2026-06-20', leavingReason: reason },
  ]);
});

test('leaving cannot be recorded in advance or twice', async ({ school }) => {
  const { id } = await school.enrolStudent();

  expect((await school.admin.send(recordLeaving, { id, reason, date: '2026-07-02' })).status).toBe(422);
  await school.admin.call(recordLeaving, { id, reason });
  expect((await school.admin.send(recordLeaving, { id, reason })).status).toBe(409);
});

test('a leaver can return a book but not borrow one', async ({ school }) => {
  const { id, userId } = (await lendOnlyCopy(school)).student;
  await school.admin.call(recordLeaving, { id, reason });

  await school.admin.call(returnLoan, { barcode: 'B1' });

  expect((await school.admin.send(createLoan, { barcode: 'B1', userId })).status).toBe(409);
});

test('what is owed shows amounts only to those with the duty', async ({ school }) => {
  const { id } = (await lendOnlyCopy(school)).student;
  await addInvoice(school, id, 5000);
  const admissionsClerk = await school.addStaff({ role: 'admin', duties: ['admissions'] });

  expect(await school.admin.call(getClearance, { id })).toMatchObject({
    fees: { outstanding: 500_000 },
    library: { loanCount: 1 },
  });
  expect(await admissionsClerk.call(getClearance, { id })).toEqual({
    owesFees: true,
    owesLibrary: true,
    fees: null,
    library: null,
  });
});

test('a transfer certificate is issued only after leaving', async ({ school }) => {
  const { id } = await school.enrolStudent();

  expect((await school.admin.send(issueCertificate, { id, kind: 'transfer' })).status).toBe(409);
  await school.admin.call(recordLeaving, { id, reason });
  expect(await school.admin.call(issueCertificate, { id, kind: 'transfer' })).toMatchObject({
    number: 1,
    details: { sectionLabel: 'Class 5 A', leftOn: today, leavingReason: reason, hasDues: false },
  });
});

test('an issued certificate is unchanged by later edits', async ({ school }) => {
  const { id } = await school.enrolStudent();
  const expected = await school.admin.call(issueCertificate, { id, kind: 'bonafide' });

  await school.admin.call(updateStudent, { id, name: 'Samuel Student' });

  expect((await school.admin.call(listCertificates, { id })).items).toEqual([expected]);
});

test("a leaver's waiting hold gives way to the next in the queue", async ({ school }) => {
  const leaver = await school.enrolStudent();
  const { id: bookId } = await school.admin.call(createBook, { title: 'Atlas', author: '' });
  await leaver.client.call(createHold, { bookId });
  const nextHold = await school.teacher.call(createHold, { bookId });
  await school.admin.call(recordLeaving, { id: leaver.id, reason: 'Moved away' });

  await school.admin.call(createCopy, { id: bookId, barcode: 'B1' });

  expect((await school.teacher.call(getHold, { id: nextHold.id })).status).toBe('ready');
});

test.for([moveStudent, recordLeaving])(
  'results, attendance and dues stay after $path',
  async (endpoint, { school }) => {
    const student = await createDebtor(school);
    await addPublishedExam(school, [createMark(student, 40)]);
    await markDays(school, student, ['present', 'absent']);
    await school.admin.call(endpoint, {
      id: student.id,
      reason,
      sectionId: (await school.addSection('Class 5', 'B')).id,
    });

    const readRecord = (readEndpoint) => student.parent.call(readEndpoint, { id: student.id });
    expect((await readRecord(listResults)).items).toMatchObject([{ marks: [{ score: 40 }] }]);
    expect((await readRecord(getStudentAttendance)).percent).toBe(50);
    expect((await readRecord(getFeeAccount)).outstanding).toBe(500_000);
  },
);
