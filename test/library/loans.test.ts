import { getHome } from '@chalkline/domain/home';
import { getBook, reportCopyFound, reportCopyLost, updateBook } from '@chalkline/domain/library/books';
import { getDeskSummary, getLibraryAccount, lookUpCode } from '@chalkline/domain/library/desk';
import { createHold } from '@chalkline/domain/library/holds';
import * as api from '@chalkline/domain/library/loans';
import { days } from '@chalkline/server/time';
import { describe, expect } from 'vitest';
import { test } from '../support/apiTest';
import { addBookWithCopies, lendOnlyCopy } from './fixtures';

describe('due dates and fines', () => {
  test('a loan issued on 1 July is due on 15 July', async ({ school }) => {
    expect((await lendOnlyCopy(school)).loan).toMatchObject({
      issuedAt: '2026-07-01',
      dueAt: '2026-07-15',
      returnedAt: null,
    });
  });

  test.for([
    { localTime: '2026-07-15T23:59', value: null, fine: 0 },
    { localTime: '2026-07-16T00:00', value: null, fine: 100 },
    { localTime: '2026-07-17T10:00', value: null, fine: 200 },
    { localTime: '2027-01-31T10:00', value: 15_000, fine: 15_000 },
    { localTime: '2027-01-31T10:00', value: null, fine: 20_000 },
  ])(
    'returned at $localTime with listed value $value, the fine is $fine',
    async ({ localTime, value, fine }, { server, school }) => {
      await lendOnlyCopy(school, { value });
      server.clock.setTime(`${localTime}:00+05:30`);
      expect(await school.admin.call(api.returnLoan, { barcode: 'B1' })).toMatchObject({
        fine,
        returnedAt: localTime.slice(0, 10),
      });
    },
  );

  test('the overdue list, the account and Home agree on an open loan', async ({ server, school }) => {
    const { student } = await lendOnlyCopy(school);
    server.clock.advanceBy(days(19));
    expect((await school.admin.call(api.listLoans, { status: 'overdue', q: 'sam' })).items).toMatchObject([
      { fine: 500, daysLate: 5 },
    ]);
    expect(await student.parent.call(getLibraryAccount, { userId: student.userId })).toMatchObject({
      fineTotal: 500,
    });
    expect((await student.parent.call(getHome, {})).library).toEqual({ overdueCount: 1, readyHoldCount: 0 });
  });

  test('a loan is not overdue on its due date', async ({ server, school }) => {
    await lendOnlyCopy(school);
    server.clock.advanceBy(days(14));
    expect(await school.admin.call(getDeskSummary, {})).toMatchObject({ openCount: 1, overdueCount: 0 });
  });
});

describe('settling a fine', () => {
  async function returnTwoDaysLate(server, school) {
    await lendOnlyCopy(school);
    server.clock.advanceBy(days(16));
    return school.admin.call(api.returnLoan, { barcode: 'B1' });
  }

  test("a closed loan's fine ignores time and a new listed value", async ({ server, school }) => {
    const { id, bookId } = await returnTwoDaysLate(server, school);
    server.clock.advanceBy(days(30));
    await school.admin.call(updateBook, { id: bookId, value: 50 });
    expect(await school.admin.call(api.getLoan, { id })).toMatchObject({ fine: 200 });
  });

  test('a fine is paid only once', async ({ server, school }) => {
    const { id } = await returnTwoDaysLate(server, school);
    expect(await school.admin.call(api.payFine, { id })).toMatchObject({ fineStatus: 'paid' });
    expect((await school.admin.send(api.payFine, { id })).status).toBe(409);
  });

  test('every change to a fine is audited', async ({ server, school }) => {
    const { id } = await returnTwoDaysLate(server, school);
    await school.admin.call(api.waiveFine, { id, reason: 'Was ill' });
    await school.admin.call(api.reopenFine, { id, reason: 'Wrong student' });
    expect(server.db.all('SELECT action, reason FROM auditTrail WHERE recordId = ?', id)).toEqual([
      { action: 'fine.charged', reason: null },
      { action: 'fine.waived', reason: 'Was ill' },
      { action: 'fine.reopened', reason: 'Wrong student' },
    ]);
  });
});

describe('issuing', () => {
  async function issueThreeOfFourCopies(school, userId: string) {
    await addBookWithCopies(school, ['B1', 'B2', 'B3', 'B4']);
    for (const barcode of ['B1', 'B2', 'B3']) await school.admin.call(api.createLoan, { barcode, userId });
  }

  test("overdue loans count toward a student's three", async ({ server, school }) => {
    const { userId } = await school.enrolStudent();
    await issueThreeOfFourCopies(school, userId);
    server.clock.advanceBy(days(30));
    expect(await school.admin.send(api.createLoan, { barcode: 'B4', userId })).toMatchObject({
      status: 409,
      body: { code: 'loan_limit' },
    });
  });

  test("holds do not count toward a student's three", async ({ school }) => {
    const { userId, client } = await school.enrolStudent();
    await client.call(createHold, { bookId: (await addBookWithCopies(school, ['H1'])).id });
    await issueThreeOfFourCopies(school, userId);
    expect((await client.call(api.listLoans, {})).items).toHaveLength(3);
  });

  test('staff can borrow a fourth book', async ({ school }) => {
    const userId = school.teacher.user.id;
    await issueThreeOfFourCopies(school, userId);
    expect((await school.admin.send(api.createLoan, { barcode: 'B4', userId })).status).toBe(200);
  });

  test.for([
    { barcode: 'B1', status: 409, message: '“Matilda” is already out to Sam Student, due 15 Jul 2026.' },
    { barcode: 'B9', status: 404, message: 'No copy has the barcode B9.' },
  ])('issuing $barcode is refused with $message', async ({ barcode, status, message }, { school }) => {
    await lendOnlyCopy(school);
    const response = await school.admin.send(api.createLoan, { barcode, userId: school.teacher.user.id });
    expect(response).toMatchObject({ status, body: { message } });
  });

  test('a copy that is not on loan cannot be returned', async ({ school }) => {
    await addBookWithCopies(school, ['B1']);
    expect(await school.admin.send(api.returnLoan, { barcode: 'B1' })).toMatchObject({
      status: 409,
      body: { code: 'not_on_loan' },
    });
  });

  test('a lookup finds both a student and a staff member who share a number', async ({ school }) => {
    const { admissionNo } = await school.enrolStudent();
    await school.addStaff({ staffNo: admissionNo });
    const { borrowers } = await school.admin.call(lookUpCode, { code: admissionNo });
    expect(borrowers.map(({ role }) => role)).toEqual(['faculty', 'student']);
  });
});

describe('renewing', () => {
  test('closes the loan and opens a new 14-day one', async ({ server, school }) => {
    const { student, loan } = await lendOnlyCopy(school);
    server.clock.advanceBy(days(14));
    await student.client.call(api.renewLoan, { id: loan.id });
    expect((await student.client.call(api.listLoans, {})).items).toMatchObject([
      { status: 'open', issuedAt: '2026-07-15', dueAt: '2026-07-29' },
      { id: loan.id, status: 'renewed', returnedAt: '2026-07-15' },
    ]);
  });

  test('is refused when the loan is overdue', async ({ server, school }) => {
    const { loan } = await lendOnlyCopy(school);
    server.clock.advanceBy(days(15));
    expect(await school.admin.send(api.renewLoan, { id: loan.id })).toMatchObject({
      status: 409,
      body: { code: 'overdue' },
    });
  });

  test('is refused when someone waits', async ({ school }) => {
    const { book, loan } = await lendOnlyCopy(school);
    await school.teacher.call(createHold, { bookId: book.id });
    expect(await school.admin.send(api.renewLoan, { id: loan.id })).toMatchObject({
      status: 409,
      body: { code: 'reserved' },
    });
  });
});

describe('a lost copy', () => {
  test('closes its loan with the fine so far', async ({ server, school }) => {
    const { loan } = await lendOnlyCopy(school);
    server.clock.advanceBy(days(17));
    await school.admin.call(reportCopyLost, { id: loan.copyId });
    expect(await school.admin.call(api.getLoan, { id: loan.id })).toMatchObject({
      status: 'lost',
      fine: 300,
      fineStatus: 'unpaid',
    });
  });

  test('leaves the counts until it is found', async ({ school }) => {
    const { id, copies } = await addBookWithCopies(school, ['B1']);
    await school.admin.call(reportCopyLost, { id: copies[0].id });
    expect(await school.admin.call(getBook, { id })).toMatchObject({ copyCount: 0, available: 0 });
    await school.admin.call(reportCopyFound, { id: copies[0].id });
    expect(await school.admin.call(getBook, { id })).toMatchObject({ copyCount: 1, available: 1 });
  });
});
