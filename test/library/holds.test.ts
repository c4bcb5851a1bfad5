import { createCopy, getBook, reportCopyFound, reportCopyLost } from '@chalkline/domain/library/books';
import { cancelHold, createHold, getHold, listHolds } from '@chalkline/domain/library/holds';
import { createLoan, listLoans, returnLoan } from '@chalkline/domain/library/loans';
import { updateUser } from '@chalkline/domain/users';
import { days, hours } from '@chalkline/server/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { addBookWithCopies, lendOnlyCopy } from './fixtures';

/** Copy B1 is set aside for a student, and the teacher waits for it. */
async function queueTwoHolds(school) {
  const book = await addBookWithCopies(school, ['B1']);
  const student = await school.enrolStudent();
  const firstHold = await student.client.call(createHold, { bookId: book.id });
  const secondHold = await school.teacher.call(createHold, { bookId: book.id });
  const getStatuses = () =>
    Promise.all(
      [firstHold, secondHold].map(async ({ id }) => (await school.admin.call(getHold, { id })).status),
    );
  return { book, student, firstHold, secondHold, getStatuses };
}

test('a hold sets a free copy aside at once, and the next one waits', async ({ school }) => {
  const { firstHold, secondHold } = await queueTwoHolds(school);
  expect(firstHold).toMatchObject({ status: 'ready', barcode: 'B1', expiresAtLocal: '2026-07-04T10:00:00' });
  expect(secondHold).toMatchObject({ status: 'waiting', position: 1 });
});

test('a held copy is issued only to its holder', async ({ school }) => {
  const { student, getStatuses } = await queueTwoHolds(school);
  const refusal = await school.admin.send(createLoan, { barcode: 'B1', userId: school.teacher.user.id });
  await school.admin.call(createLoan, { barcode: 'B1', userId: student.userId });
  expect(refusal).toMatchObject({
    status: 409,
    body: { message: 'This copy of “Matilda” is held for Sam Student.' },
  });
  expect(await getStatuses()).toEqual(['collected', 'waiting']);
});

test.for([
  { elapsedMs: hours(72) - 1, expected: ['ready', 'waiting'] },
  { elapsedMs: hours(72), expected: ['lapsed', 'ready'] },
])('after $elapsedMs ms the holds are $expected', async ({ elapsedMs, expected }, { server, school }) => {
  const { getStatuses } = await queueTwoHolds(school);
  server.clock.advanceBy(elapsedMs);
  await server.timer.runAll();
  expect(await getStatuses()).toEqual(expected);
});

test('issuing lapses an expired hold without waiting for the job', async ({ server, school }) => {
  const { getStatuses } = await queueTwoHolds(school);
  server.clock.advanceBy(hours(72));
  await school.admin.call(createLoan, { barcode: 'B1', userId: school.teacher.user.id });
  expect(await getStatuses()).toEqual(['lapsed', 'collected']);
});

test('the 72 hours run from when a copy is set aside', async ({ server, school }) => {
  const { book } = await lendOnlyCopy(school);
  const { id } = await school.teacher.call(createHold, { bookId: book.id });
  server.clock.advanceBy(days(10));
  expect(await school.admin.call(returnLoan, { barcode: 'B1' })).toMatchObject({ heldFor: 'Tina Teacher' });
  expect(await school.teacher.call(getHold, { id })).toMatchObject({ expiresAtLocal: '2026-07-14T10:00:00' });
});

test('a ready hold sends one notice to the student and their parent', async ({ server, school }) => {
  const { student } = await queueTwoHolds(school);
  const recipientIds = server.db.column(
    `SELECT r.userId FROM messageRecipients r JOIN messages m ON m.id = r.messageId WHERE m.body = ?`,
    '“Matilda” is set aside for Sam Student. Collect it from the library by 4 Jul 2026, 10:00 am.',
  );
  expect(recipientIds.sort()).toEqual([student.userId, student.parent.user.id].sort());
});

test('cancelling passes the copy to the next in line', async ({ school }) => {
  const { student, firstHold, getStatuses } = await queueTwoHolds(school);
  await student.parent.call(cancelHold, { id: firstHold.id });
  expect(await getStatuses()).toEqual(['cancelled', 'ready']);
});

test('a new copy goes to the waiting hold', async ({ school }) => {
  const { book, getStatuses } = await queueTwoHolds(school);
  await school.admin.call(createCopy, { id: book.id, barcode: 'B2' });
  expect(await getStatuses()).toEqual(['ready', 'ready']);
});

test('a hold whose copy is lost stays first in line', async ({ school }) => {
  const { book, firstHold } = await queueTwoHolds(school);
  await school.admin.call(reportCopyLost, { id: book.copies[0].id });
  expect(await school.admin.call(getHold, { id: firstHold.id })).toMatchObject({
    status: 'waiting',
    position: 1,
  });
});

test('no copy is set aside for a deactivated user', async ({ school }) => {
  const { book } = await queueTwoHolds(school);
  await school.admin.call(updateUser, { id: school.teacher.user.id, active: false });
  expect(await school.admin.call(createCopy, { id: book.id, barcode: 'B2' })).toMatchObject({ available: 1 });
});

test('issuing another copy to the holder frees the one set aside', async ({ school }) => {
  const { id } = await addBookWithCopies(school, ['B1', 'B2']);
  await school.teacher.call(createHold, { bookId: id });
  await school.admin.call(createLoan, { barcode: 'B2', userId: school.teacher.user.id });
  expect((await school.admin.call(getBook, { id })).copies).toMatchObject([
    { status: 'available' },
    { status: 'onLoan' },
  ]);
});

test("a parent cannot repeat their child's hold", async ({ school }) => {
  const { book, student } = await queueTwoHolds(school);
  const response = await student.parent.send(createHold, { bookId: book.id, studentId: student.id });
  expect(response).toMatchObject({ status: 409, body: { code: 'already_held' } });
});

test('copies, loans and holds agree after any sequence of operations', async ({ server, school }) => {
  const { admin } = school;
  const userIds = [admin, school.teacher, await school.addStaff()].map(({ user }) => user.id);
  const operations = {
    issue: ({ copy, userId }) => admin.send(createLoan, { barcode: copy.barcode, userId }),
    return: ({ copy }) => admin.send(returnLoan, { barcode: copy.barcode }),
    hold: ({ bookId, userId }) => admin.send(createHold, { bookId, userId }),
    lose: ({ copy }) => admin.send(reportCopyLost, { id: copy.id }),
    find: ({ copy }) => admin.send(reportCopyFound, { id: copy.id }),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.nat(1),
    fc.nat(2),
    fc.nat(48),
  );
  let runCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 20 }), async (steps) => {
      const { id: bookId, copies } = await addBookWithCopies(school, [`A${++runCount}`, `B${runCount}`]);
      for (const [name, copyIndex, userIndex, elapsedHours] of steps) {
        server.clock.advanceBy(hours(elapsedHours));
        const { status } = await operations[name]({
          bookId,
          copy: copies[copyIndex],
          userId: userIds[userIndex],
        });
        expect([200, 409]).toContain(status);
      }
      const book = await admin.call(getBook, { id: bookId });
      const holds = (await admin.call(listHolds, { bookId })).items;
      const loans = (await admin.call(listLoans, { bookId })).items;
      const listBarcodes = (records, status) =>
        records
          .filter((record) => record.status === status)
          .map(({ barcode }) => barcode)
          .sort();
      expect(listBarcodes(book.copies, 'onLoan')).toEqual(listBarcodes(loans, 'open'));
      expect(listBarcodes(book.copies, 'held')).toEqual(listBarcodes(holds, 'ready'));
      expect(listBarcodes(book.copies, 'available')).toHaveLength(book.available);
      expect(book.available > 0 && holds.some(({ status }) => status === 'waiting')).toBe(false);
    }),
    { numRuns: 25 },
  );
});
