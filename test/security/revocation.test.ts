import { expect } from 'vitest';
import type { World } from './fixtures/world';
import { sendRequest, test } from './support/worldTest';

/** The status of `request` before and after the office sends `change`. */
function getStatusesAround(world: World, actor: string, request: object, change: object) {
  return world.isolation.runAndRollBack(async () => {
    const before = await sendRequest(world, actor, request);
    expect((await sendRequest(world, 'admin', change)).statusCode).toBe(200);
    return [before.statusCode, (await sendRequest(world, actor, request)).statusCode];
  });
}

const buildCashPayment = ({ ids }: World) => ({
  method: 'POST',
  url: '/payments',
  headers: { 'idempotency-key': 'key-1' },
  payload: { invoiceId: ids.invoice, amount: 100, method: 'cash' },
});

test("an unlinked guardian loses the child's records at once", async ({ world }) => {
  const { student, parent, invoice, payment, loan, diaryFile } = world.ids;
  const change = { method: 'DELETE', url: `/students/${student}/guardians/${parent}` };

  for (const url of [
    `/students/${student}/results`,
    `/invoices/${invoice}`,
    `/payments/${payment}/receipt`,
    `/loans/${loan}`,
    `/files/${diaryFile}/file`,
  ])
    expect(await getStatusesAround(world, 'parent', { url }, change), url).toEqual([200, 404]);
});

test('an unassigned teacher loses the section at once', async ({ world }) => {
  const { assignment, student } = world.ids;
  const change = { method: 'DELETE', url: `/teaching/${assignment}` };

  expect(await getStatusesAround(world, 'coTeacher', { url: `/students/${student}` }, change)).toEqual([
    200, 404,
  ]);
});

test("a student who moves loses the old section's files", async ({ world }) => {
  const { student, unusedSection, moduleFile } = world.ids;
  const change = { method: 'POST', url: `/students/${student}/move`, payload: { sectionId: unusedSection } };

  expect(await getStatusesAround(world, 'student', { url: `/files/${moduleFile}/file` }, change)).toEqual([
    200, 404,
  ]);
});

test('an administrator who loses a duty cannot replay its requests', async ({ world }) => {
  const change = {
    method: 'PUT',
    url: `/users/${world.callers.feesAdmin.user.id}`,
    payload: { duties: ['library'] },
  };

  expect(await getStatusesAround(world, 'feesAdmin', buildCashPayment(world), change)).toEqual([200, 403]);
});

test("another user's Idempotency-Key does not replay their reply", async ({ world }) => {
  const request = buildCashPayment(world);

  expect(await getStatusesAround(world, 'foreignAdmin', request, request)).toEqual([404, 404]);
});
