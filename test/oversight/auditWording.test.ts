import { readdirSync, readFileSync } from 'node:fs';
import { updateExam } from '@chalkline/domain/exams/exams';
import { saveMarks } from '@chalkline/domain/exams/marks';
import { deleteFeeHead } from '@chalkline/domain/fees/heads';
import { reversePayment } from '@chalkline/domain/fees/payments';
import { createConcession, deleteConcession } from '@chalkline/domain/fees/waivers';
import { updateInstitution } from '@chalkline/domain/institutions';
import { getAuditEntry, listAuditEntries } from '@chalkline/domain/oversight/audit';
import { updateGradeScale } from '@chalkline/domain/results/grades';
import { updateUser } from '@chalkline/domain/users';
import { knownActions } from '@chalkline/server/modules/oversight/auditActions';
import { listChanges, summarizeChanges } from '@chalkline/server/modules/oversight/auditChanges';
import { expect } from 'vitest';
import { addExam, addOutcome, createComponent, createMark } from '../exams/fixtures';
import { addHead, createDebtor } from '../fees/support';
import { test } from '../support/apiTest';
import type { School } from '../support/school';

/** The newest entry's changes, each as [label, before, after]. */
async function getLatestChanges({ admin }: School) {
  const [{ id }] = (await admin.call(listAuditEntries, { limit: 1 })).items;
  return (await admin.call(getAuditEntry, { id })).changes.map(Object.values);
}

test('every action that a module records has a title', () => {
  const recordedActions = readdirSync('server/modules', { recursive: true })
    .filter((name) => name.endsWith('.ts') && !name.startsWith('oversight'))
    .map((name) => readFileSync(`server/modules/${name}`, 'utf8'))
    .filter((source) => /\baudit\w*\(/.test(source))
    .flatMap((source) => source.match(/(?<=')(?!admin\.)[a-zA-Z]{4,}\.[a-zA-Z]+(?=')/g) ?? []);
  const leaveActions = ['approved', 'rejected', 'cancelled'].map((status) => `leave.${status}`);

  expect(new Set(knownActions.keys())).toEqual(new Set([...recordedActions, ...leaveActions]));
});

test('a changed mark names the student and the component', async ({ school }) => {
  const student = await school.enrolStudent({ name: 'Ian McKay' });
  const { id } = await addExam(school);
  for (const score of [0, null])
    await school.teacher.call(saveMarks, { id, marks: [createMark(student, score)] });

  expect(await getLatestChanges(school)).toEqual([
    [`Ian McKay (${student.admissionNo}), Written`, '0', 'Absent'],
  ]);
});

test('a changed exam names outcomes and students instead of their ids', async ({ school }) => {
  const [student, outcome, { id }] = [
    await school.enrolStudent(),
    await addOutcome(school),
    await addExam(school),
  ];

  await school.admin.call(updateExam, {
    id,
    components: [createComponent(outcome.id, 'Written', 40, 2)],
    studentIds: [student.id],
  });

  expect(await getLatestChanges(school)).toEqual([
    ['Components', 'Written out of 50', 'Written out of 40 (LO1 × 2)'],
    ['Students', null, 'Sam Student'],
  ]);
});

test("lifting an administrator's limits reads as full access", async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['fees', 'library'] });

  await school.admin.call(updateUser, { id: clerk.user.id, duties: null });

  expect(await getLatestChanges(school)).toEqual([['Duties', 'Fees, Library', 'Full access']]);
});

test('a reversed payment shows its amount', async ({ school }) => {
  const { id } = await (await createDebtor(school)).payAtCounter(2000);

  await school.admin.call(reversePayment, { id, reason: 'Wrong student' });

  expect(await getLatestChanges(school)).toEqual([
    ['Amount', null, '₹2,000'],
    ['Method', null, 'Cash'],
  ]);
});

test('a deleted fee shows what it was', async ({ school }) => {
  const { id } = await addHead(school, { laterDueDates: ['2026-10-15'] });

  await school.admin.call(deleteFeeHead, { id });

  expect((await getLatestChanges(school)).map(([label, before]) => `${label}: ${before}`)).toEqual([
    'Year: 2026',
    'Class: Class 5',
    'Name: Tuition',
    'Amount: ₹5,000',
    'Due date: 15 Jul 2026',
    'Later due dates: 15 Oct 2026',
    'Optional: No',
  ]);
});

test('an ended concession shows its percentage', async ({ school }) => {
  const student = await school.enrolStudent();
  const { id } = await school.admin.call(createConcession, {
    studentId: student.id,
    percent: 25,
    reason: 'Sibling',
  });

  await school.admin.call(deleteConcession, { id });

  expect(await getLatestChanges(school)).toEqual([['Concession', '25%', null]]);
});

test('bell times read as times of day', async ({ school }) => {
  const bellTimes = [{ period: 1, start: '12:30', end: '13:15' }];

  await school.admin.call(updateInstitution, { id: school.institution.id, bellTimes });

  expect(await getLatestChanges(school)).toEqual([['Bell times', null, 'Period 1: 12:30 pm to 1:15 pm']]);
});

test('grade bands read as thresholds', async ({ school }) => {
  await school.admin.call(updateGradeScale, {
    bands: [
      { grade: 'P', minPercent: 40 },
      { grade: 'F', minPercent: 0 },
    ],
  });

  expect(await getLatestChanges(school)).toEqual([
    ['Bands', expect.stringContaining('A+ from 90%'), 'P from 40%, F from 0%'],
  ]);
});

test.for([
  {
    action: 'payment.mismatched',
    before: { amount: 200_000 },
    after: { reportedAmount: 2000, reportedCurrency: 'EUR' },
    expected: 'Amount was ₹2,000 · Reported by the gateway: €20',
  },
  {
    action: 'salary.changed',
    before: { basic: 3_000_000, allowances: [], deductions: [], joinedOn: null },
    after: {
      basic: 12_000_000,
      allowances: [{ name: 'Rent', amount: 500_000 }],
      deductions: [],
      joinedOn: null,
    },
    expected: 'Basic pay: ₹1,20,000 (was ₹30,000) · Allowances: Rent ₹5,000',
  },
  {
    action: 'payslip.adjusted',
    before: { leaveDaysUnpaid: 0, lines: [], net: 300_000 },
    after: {
      leaveDaysUnpaid: 0,
      lines: [{ name: 'Advance', amount: 100_000, kind: 'deduction' }],
      net: 200_000,
    },
    expected: 'Allowances and deductions: Advance -₹1,000 · Net pay: ₹2,000 (was ₹3,000)',
  },
  {
    action: 'leave.approved',
    before: { status: 'pending', paid: null },
    after: { status: 'approved', paid: false },
    expected: 'Status: Approved (was Pending) · Paid: No',
  },
  {
    action: 'invoice.voided',
    before: { total: 500_000, paid: 0, waived: 50_000 },
    after: null,
    expected: 'Total was ₹5,000 · Paid was ₹0 · Waived was ₹500',
  },
  {
    action: 'institution.yearBegun',
    before: { currentYear: 2026 },
    after: { currentYear: 2027, promote: 90, keepBack: 2, graduate: 30, leave: 1, undecided: 0 },
    expected: 'Year: 2027 (was 2026) · Promoted: 90 · Kept back: 2 · 2 more',
  },
])('$action is summarized in words', ({ expected, ...change }) => {
  const ctx = { institution: { currency: 'INR', country: 'IN' } };

  expect(summarizeChanges(listChanges(ctx, change))).toBe(expected);
});
