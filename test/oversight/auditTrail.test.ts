import { saveMarks } from '@chalkline/domain/exams/marks';
import { generateInvoices, waiveInvoice } from '@chalkline/domain/fees/invoices';
import { getAuditEntry, listAuditEntries } from '@chalkline/domain/oversight/audit';
import { deleteUser } from '@chalkline/domain/users';
import { audit } from '@chalkline/server/modules/audit/trail';
import { expect } from 'vitest';
import { addExam, createMark, enrolStudents } from '../exams/fixtures';
import { addHead, createDebtor, toPaise } from '../fees/support';
import { test } from '../support/apiTest';
import { createSchool, type School } from '../support/school';

const listTitles = async ({ admin }: School, query: object) =>
  (await admin.call(listAuditEntries, query)).items.map(({ title }) => title);

async function addWaiver(school: School) {
  const { invoice } = await createDebtor(school, 'Zoya Khan');
  const clerk = await school.addStaff({ role: 'admin', name: 'Carl Clerk', duties: ['fees'] });
  await clerk.call(waiveInvoice, { id: invoice.id, amount: toPaise(1250.5), reason: 'बाढ़ relief' });
}

test('an entry says who changed what, when and why', async ({ school }) => {
  await addWaiver(school);

  expect((await school.admin.call(listAuditEntries, {})).items[0]).toMatchObject({
    title: 'Amount waived',
    subject: 'Zoya Khan: Tuition',
    actorName: 'Carl Clerk',
    localAt: '2026-07-01T10:00:00',
    reason: 'बाढ़ relief',
    summary: 'Waived: ₹1,250.50 (was ₹0)',
  });
});

test('search matches the record, the action, the person and the reason', async ({ server, school }) => {
  await addWaiver(school);
  await server.timer.runAll();

  for (const q of ['zoy waived', 'carl tuition', 'बाढ़', '"RELIEF*'])
    expect(await listTitles(school, { q }), q).toEqual(['Amount waived']);
});

test("a mark sheet's summary is the same before and after it is indexed", async ({ server, school }) => {
  const marks = (await enrolStudents(school, 4)).map((student) => createMark(student, 40));
  await school.teacher.call(saveMarks, { id: (await addExam(school)).id, marks });
  const getLatestEntry = async () => (await school.admin.call(listAuditEntries, {})).items[0];
  const entry = await getLatestEntry();

  await server.timer.runAll();

  expect(entry.summary).toMatch(/^Student 01 \(\d+\), Written: 40 · .* · 1 more$/);
  expect(server.db.column('SELECT summary FROM auditSummaries')).toContain(entry.summary);
  expect(await getLatestEntry()).toEqual(entry);
});

test("search finds the mark sheets in which a student's marks changed", async ({ server, school }) => {
  const student = await school.enrolStudent({ name: 'Zoya Khan' });
  await school.teacher.call(saveMarks, { id: (await addExam(school)).id, marks: [createMark(student, 40)] });
  await server.timer.runAll();

  expect(await listTitles(school, { q: 'zoya', topic: 'marks' })).toEqual(['Marks saved']);
});

test('a search with no words matches nothing', async ({ server, school }) => {
  await server.timer.runAll();

  expect(await listTitles(school, { q: '*:(', topic: 'accounts' })).toEqual([]);
});

test('a topic narrows the trail', async ({ server, school }) => {
  await addWaiver(school);
  await server.timer.runAll();

  expect(await listTitles(school, { topic: 'fees' })).toEqual(['Amount waived', 'Invoice issued']);
});

test("`until` ends at the institution's midnight, with or without a search", async ({ server, school }) => {
  const debtor = await createDebtor(school);
  for (const time of ['2026-07-01T23:59:59', '2026-07-02T00:00:00']) {
    server.clock.setTime(`${time}+05:30`);
    await debtor.payAtCounter(1);
  }
  await server.timer.runAll();

  for (const q of ['', 'payment']) {
    const { items } = await school.admin.call(listAuditEntries, { q, until: '2026-07-01' });
    expect(items[0].localAt).toBe('2026-07-01T23:59:59');
  }
});

test('a search pages through a backlog of several index batches', async ({ server, school }) => {
  const subjects = Array.from({ length: 600 }, (_, index) => `Pupil ${index}`);
  const ctx = { ...server.core, institution: school.institution };
  server.db.transaction(() =>
    subjects.forEach((subject) => audit(ctx, { action: 'student.moved', recordId: '', subject })),
  );
  await server.timer.runAll();

  const foundSubjects = [];
  let after;
  do {
    const { items, next } = await school.admin.call(listAuditEntries, { q: 'pupil', limit: 200, after });
    foundSubjects.push(...items.map(({ subject }) => subject));
    after = next;
  } while (after);

  expect(foundSubjects).toEqual(subjects.toReversed());
});

test("another institution's entries are neither found nor opened", async ({ server, school }) => {
  const otherSchool = await createSchool(server);
  await addWaiver(school);
  await server.timer.runAll();
  const [{ id }] = (await school.admin.call(listAuditEntries, { q: 'zoya' })).items;

  expect(await listTitles(otherSchool, { q: 'zoya' })).toEqual([]);
  expect(await listTitles(otherSchool, {})).not.toContain('Amount waived');
  expect((await otherSchool.admin.send(getAuditEntry, { id })).status).toBe(404);
});

test('a limited administrator cannot read the trail', async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['fees'] });

  expect((await clerk.send(listAuditEntries, {})).status).toBe(403);
});

test('generated invoices are recorded', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  await school.admin.call(generateInvoices, { className: 'Class 5' });
  expect((await school.admin.call(listAuditEntries, {})).items[0]).toMatchObject({
    actorName: 'Asha Admin',
    summary: expect.stringContaining('₹5,000'),
  });
});

test('an account that the trail names as an actor cannot be deleted', async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['fees'] });
  await addHead({ ...school, admin: clerk });
  expect((await school.admin.send(deleteUser, { id: clerk.user.id })).status).toBe(409);
});
