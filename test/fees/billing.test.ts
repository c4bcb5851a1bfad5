import {
  deleteFeeHead,
  createFeeHead,
  getFeeHead,
  listFeeHeadStudents,
  setFeeHeadStudent,
  updateFeeHead,
} from '@chalkline/domain/fees/heads';
import {
  generateInvoices,
  getInvoice,
  listInvoices,
  previewInvoices,
  voidInvoice,
  voidInvoiceRun,
} from '@chalkline/domain/fees/invoices';
import { createPayment, reversePayment } from '@chalkline/domain/fees/payments';
import { createConcession, listWaivers } from '@chalkline/domain/fees/waivers';
import { moveStudent } from '@chalkline/domain/students';
import { issueOneOffInvoice } from '@chalkline/server/modules/fees/issuing';
import { getStudentBalance } from '@chalkline/server/modules/fees/ledger';
import * as voiding from '@chalkline/server/modules/fees/voiding';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { admitStudent } from '@chalkline/server/modules/students/admit';
import { placeStudents } from '@chalkline/server/modules/students/membership';
import { expect } from 'vitest';
import { test } from './feeApiTest';
import { addHead, createDebtor, toPaise } from './support';

const generate = ({ admin }, input = {}) => admin.call(generateInvoices, { className: 'Class 5', ...input });
const getInvoices = async ({ admin }, filter = {}) => (await admin.call(listInvoices, filter)).items;

function admitStudents(server, school, length: number) {
  const ctx = scopedTo(server.core, school.institution.id);
  return server.db.transaction(() => {
    const students = Array.from({ length }, () => admitStudent(ctx, { name: 'Sam Student', dob: null }));
    placeStudents(
      ctx,
      students.map(({ id }) => ({ studentId: id, sectionId: school.section.id, from: null })),
    );
    return students;
  });
}

test('generation makes one invoice for each student and due date', async ({ school }) => {
  const student = await school.enrolStudent();
  const tuition = await addHead(school);
  const lab = await addHead(school, { name: 'Lab', amount: toPaise(500) });
  await addHead(school, { name: 'Exam', amount: toPaise(300), dueDate: '2026-09-01' });
  await generate(school);
  expect(await getInvoices(school, { studentId: student.id })).toMatchObject([
    { total: toPaise(5500), status: 'unpaid', items: [{ feeHeadId: tuition.id }, { feeHeadId: lab.id }] },
    { total: toPaise(300), dueDate: '2026-09-01' },
  ]);
});

test('a second run bills only new heads and new students', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  await generate(school);
  expect(await generate(school)).toMatchObject({ invoiceCount: 0 });
  await school.enrolStudent();
  await addHead(school, { name: 'Lab', amount: toPaise(500) });
  expect(await generate(school)).toMatchObject({ invoiceCount: 2, total: toPaise(500 + 5500) });
});

test('concurrent runs over a class of several batches bill each student once', async ({ server, school }) => {
  admitStudents(server, school, 250);
  await addHead(school);
  const [first, second] = await Promise.all([generate(school), generate(school)]);
  expect(first.invoiceCount + second.invoiceCount).toBe(250);
});

test('repeating a run with its Idempotency-Key bills nothing new', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  const generateWithKey = () =>
    school.admin.call(generateInvoices, { className: 'Class 5' }, { headers: { 'idempotency-key': 'k' } });
  const expected = await generateWithKey();
  await addHead(school, { name: 'Lab' });
  expect(await generateWithKey()).toEqual(expected);
});

test('the preview stores nothing and equals the run', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  const [{ headNames, ...preview }] = (await school.admin.call(previewInvoices, {})).items;
  expect(headNames).toEqual(['Tuition']);
  expect(await getInvoices(school)).toEqual([]);
  expect(await generate(school)).toMatchObject(preview);
});

test("a head bills only its own year's members of the class", async ({ school }) => {
  await school.enrolStudent();
  const nextYearStudent = await school.enrolStudent({
    sectionId: (await school.addSection('Class 5', 'A', 2027)).id,
  });
  await addHead(school, { year: 2027 });
  expect((await generate(school)).invoiceCount).toBe(0);
  await generate(school, { year: 2027 });
  expect(await getInvoices(school)).toMatchObject([{ studentId: nextYearStudent.id }]);
});

test.for([
  { className: 'Class 5', year: 2026, expectedCount: 1 },
  { className: 'Class 6', year: 2026, expectedCount: 0 },
  { className: 'Class 6', year: 2027, expectedCount: 1 },
])(
  'a student moved to $className of $year gets $expectedCount Class 5 invoice',
  async ({ className, year, expectedCount }, { school }) => {
    const { id } = await school.enrolStudent();
    await school.admin.call(moveStudent, {
      id,
      sectionId: (await school.addSection(className, 'B', year)).id,
    });
    await addHead(school);
    expect((await generate(school)).total).toBe(expectedCount * toPaise(5000));
  },
);

test('10,000 in three instalments is 3,334, 3,333 and 3,333', async ({ school }) => {
  const { id } = await school.enrolStudent();
  await addHead(school, { amount: toPaise(10_000), laterDueDates: ['2026-10-15', '2027-01-15'] });
  await generate(school);
  expect((await getInvoices(school, { studentId: id })).map(({ total }) => total)).toEqual(
    [3334, 3333, 3333].map(toPaise),
  );
});

test('instalments out of order are refused at their field', async ({ school }) => {
  const head = {
    className: 'Class 5',
    name: 'Tuition',
    amount: toPaise(900),
    dueDate: '2026-07-15',
    laterDueDates: ['2026-07-15'],
  };
  const { body } = await school.admin.send(createFeeHead, head);
  expect(Object.keys(body.fields)).toEqual(['laterDueDates.0']);
});

test.for([true, false])(
  'a head with optional=%s honours the exception made for one student',
  async (optional, { school }) => {
    const exception = await school.enrolStudent({ name: 'Asha' });
    const other = await school.enrolStudent({ name: 'Bina' });
    const { id } = await addHead(school, { optional });
    await school.admin.call(setFeeHeadStudent, { id, studentId: exception.id, applies: optional });
    await generate(school);
    expect(await getInvoices(school)).toMatchObject([{ studentId: optional ? exception.id : other.id }]);
    expect((await school.admin.call(listFeeHeadStudents, { id })).items).toMatchObject([
      { applies: optional, billed: optional },
      { applies: !optional, billed: !optional },
    ]);
  },
);

test('editing a head does not change an issued invoice', async ({ school }) => {
  await school.enrolStudent();
  const { id } = await addHead(school);
  await generate(school);
  const expected = await getInvoices(school);
  await school.admin.call(updateFeeHead, {
    id,
    name: 'Term fee',
    amount: toPaise(9000),
    dueDate: '2026-08-01',
  });
  await generate(school);
  expect(await getInvoices(school)).toEqual(expected);
});

test('a billed head can be neither deleted nor split into more instalments', async ({ school }) => {
  await school.enrolStudent();
  const { id } = await addHead(school);
  await generate(school);
  expect((await school.admin.send(deleteFeeHead, { id })).status).toBe(409);
  expect((await school.admin.send(updateFeeHead, { id, laterDueDates: ['2026-10-15'] })).status).toBe(409);
});

test('canDelete of a head turns false at its first invoice, and stays so after voiding', async ({
  school,
}) => {
  await school.enrolStudent();
  const { id } = await addHead(school);
  expect((await school.admin.call(getFeeHead, { id })).canDelete).toBe(true);

  const run = await generate(school);
  await school.admin.call(voidInvoiceRun, { id: run.id, reason: 'Wrong amount' });

  expect((await school.admin.call(getFeeHead, { id })).canDelete).toBe(false);
  expect((await school.admin.send(deleteFeeHead, { id })).status).toBe(409);
});

test('a standing concession becomes a waiver of its head at generation', async ({ school }) => {
  const { id: studentId } = await school.enrolStudent();
  await addHead(school);
  await addHead(school, { name: 'Lab', amount: toPaise(500) });
  await school.admin.call(createConcession, {
    studentId,
    percent: 12.5,
    feeHeadName: 'tuition',
    reason: 'Sibling',
  });
  await generate(school);
  expect(await getInvoices(school)).toMatchObject([{ waived: toPaise(625), balance: toPaise(4875) }]);
  expect((await school.admin.call(listWaivers, {})).items).toMatchObject([{ amount: toPaise(625) }]);
});

test('concessions together never exceed the fee', async ({ school }) => {
  const { id: studentId } = await school.enrolStudent();
  await addHead(school);
  for (const percent of [75, 50])
    await school.admin.call(createConcession, { studentId, percent, reason: 'Scholarship' });
  await generate(school);
  expect(await getInvoices(school)).toMatchObject([{ waived: toPaise(5000), status: 'waived' }]);
});

test('voiding an invoice frees its heads', async ({ school }) => {
  await school.enrolStudent();
  const head = await addHead(school);
  await generate(school);
  await school.admin.call(voidInvoice, { id: (await getInvoices(school))[0].id, reason: 'Wrong amount' });
  await school.admin.call(updateFeeHead, { id: head.id, amount: toPaise(4000) });
  await generate(school);
  expect(await getInvoices(school)).toMatchObject([{ total: toPaise(4000) }]);
});

test('voiding a run keeps the invoices that have a payment', async ({ school }) => {
  const payer = await school.enrolStudent();
  await school.enrolStudent();
  await addHead(school);
  const { id } = await generate(school);
  await school.admin.call(createPayment, { studentId: payer.id, amount: 100, method: 'cash' });
  expect(await school.admin.call(voidInvoiceRun, { id, reason: 'Wrong class' })).toEqual({
    voidedCount: 1,
    keptCount: 1,
  });
  expect(await getInvoices(school, { runId: id })).toMatchObject([{ studentId: payer.id }]);
});

test('voiding a run of several batches keeps an invoice that is paid meanwhile', async ({
  server,
  school,
}) => {
  const payer = admitStudents(server, school, 450).at(-1);
  await addHead(school);
  const run = await generate(school);
  const ctx = scopedTo(server.core, school.institution.id);
  const plan = voiding.planRunVoiding(ctx, run.id);
  await school.admin.call(createPayment, { studentId: payer.id, amount: 100, method: 'cash' });

  const counts = await voiding.voidInvoiceRun(ctx, run, plan, 'Wrong class');

  expect(counts).toEqual({ voidedCount: 449, keptCount: 1 });
  expect(await getInvoices(school, { runId: run.id })).toMatchObject([{ studentId: payer.id, paid: 100 }]);
});

test('repeating the voiding of a run with its Idempotency-Key gives the same reply', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  const { id } = await generate(school);
  const voidWithKey = () =>
    school.admin.call(voidInvoiceRun, { id, reason: 'Wrong class' }, { headers: { 'idempotency-key': 'k' } });
  await voidWithKey();

  expect(await voidWithKey()).toEqual({ voidedCount: 1, keptCount: 0 });
});

test('an invoice with a pending payment cannot be voided', async ({ school, debtor }) => {
  await debtor.payOnline(2000);
  expect((await school.admin.send(voidInvoice, { id: debtor.invoice.id, reason: 'Mistake' })).status).toBe(
    409,
  );
});

test('a paid invoice can be voided only after its payment is reversed', async ({
  school: { admin },
  debtor,
}) => {
  const payment = await debtor.payAtCounter(2000);
  const input = { id: debtor.invoice.id, reason: 'Mistake' };
  expect((await admin.send(voidInvoice, input)).status).toBe(409);
  await admin.call(reversePayment, { id: payment.id, reason: 'Wrong student' });
  expect((await admin.call(voidInvoice, input)).voided).toBe(true);
});

test("an invoice is overdue from the institution's midnight after its due date", async ({
  server,
  school,
  debtor,
}) => {
  server.clock.setTime('2026-07-15T18:29:00Z');
  expect((await school.admin.call(getInvoice, { id: debtor.invoice.id })).overdue).toBe(false);
  server.clock.setTime('2026-07-15T18:30:00Z');
  expect(await school.admin.call(getInvoice, { id: debtor.invoice.id })).toMatchObject({
    overdue: true,
    status: 'unpaid',
  });
});

test("invoices are found by the student's name", async ({ school }) => {
  await createDebtor(school, 'Asha Rao');
  const { invoice } = await createDebtor(school, 'Bina Shah');
  expect(await getInvoices(school, { q: 'bin' })).toEqual([invoice]);
});

test('a one-off invoice with a source key is issued once', async ({ server, school }) => {
  const { id: studentId } = await school.enrolStudent();
  const ctx = scopedTo(server.core, school.institution.id);
  const openingDues = {
    studentId,
    name: 'Opening dues',
    amount: 700,
    dueDate: '2026-04-01',
    sourceKey: 'opening',
  };
  issueOneOffInvoice(ctx, openingDues);

  expect(() => issueOneOffInvoice(ctx, openingDues)).toThrow('UNIQUE');
  expect(getStudentBalance(ctx, studentId).outstanding).toBe(700);
});

test('voiding an invoice or a run needs a reason', async ({ school, debtor }) => {
  await addHead(school);
  const run = await generate(school);
  expect((await school.admin.send(voidInvoice, { id: debtor.invoice.id, reason: ' ' })).status).toBe(422);
  expect((await school.admin.send(voidInvoiceRun, { id: run.id, reason: ' ' })).status).toBe(422);
});

test('voiding a run frees its heads', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  await school.admin.call(voidInvoiceRun, { id: (await generate(school)).id, reason: 'Wrong date' });
  expect((await generate(school)).invoiceCount).toBe(1);
});
