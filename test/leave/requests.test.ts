import * as api from '@chalkline/domain/payroll/leave';
import { expect } from 'vitest';
import { addUnpaidLeave, requestLeave } from '../payroll/fixtures';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';

test.for([
  { input: { endDate: '2026-07-09' }, field: 'endDate' },
  { input: { endDate: '2027-07-11' }, field: 'endDate' },
  { input: { endDate: '2026-07-11', halfDay: true }, field: 'halfDay' },
  { input: { reason: ' ' }, field: 'reason' },
])('leave from 10 July with $input is refused', async ({ input, field }, { school }) => {
  const response = await school.teacher.send(api.createLeaveRequest, {
    startDate: '2026-07-10',
    reason: 'Wedding',
    ...input,
  });

  expect(response).toMatchObject({ status: 422, body: { fields: { [field]: expect.any(String) } } });
});

test('overlapping leave is refused, naming the earlier dates', async ({ school }) => {
  await requestLeave(school.teacher, { startDate: '2026-07-10', endDate: '2026-07-12' });

  const response = await school.teacher.send(api.createLeaveRequest, {
    startDate: '2026-07-12',
    reason: 'Fever',
  });

  expect(response).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('10 Jul – 12 Jul 2026') },
  });
});

test('cancelling a request frees its dates', async ({ school }) => {
  const { id } = await requestLeave(school.teacher);
  await school.teacher.call(api.cancelLeaveRequest, { id });

  expect((await requestLeave(school.teacher)).status).toBe('pending');
});

test('a request can be edited only while it is pending', async ({ school }) => {
  const { id } = await requestLeave(school.teacher);
  const edit = { id, endDate: '2026-06-12' };
  expect(await school.teacher.call(api.updateLeaveRequest, edit)).toMatchObject(edit);

  await school.admin.call(api.approveLeaveRequest, { id, paid: true });

  expect((await school.teacher.send(api.updateLeaveRequest, edit)).status).toBe(409);
});

test.for([
  { startDate: '2026-07-01', expectedStatus: 409 },
  { startDate: '2026-07-02', expectedStatus: 200 },
])(
  'on 1 July, cancelling own approved leave from $startDate gives $expectedStatus',
  async ({ startDate, expectedStatus }, { school }) => {
    const { id } = await addUnpaidLeave(school, { startDate });

    expect((await school.teacher.send(api.cancelLeaveRequest, { id })).status).toBe(expectedStatus);
  },
);

test('the office records leave for someone who never signs in', async ({ school }) => {
  const { user: driver } = await school.addStaff({ name: 'Dev Driver', email: null });

  expect(await requestLeave(school.admin, { userId: driver.id })).toMatchObject({
    name: 'Dev Driver',
    canDecide: true,
  });
});

test('leave is hidden from colleagues, other duties and other institutions', async ({ server, school }) => {
  const { id, userId } = await requestLeave(school.teacher);
  const viewers = [
    await school.addStaff(),
    await school.addStaff({ role: 'admin', duties: ['library'] }),
    (await createSchool(server)).admin,
  ];

  for (const viewer of viewers) {
    const responses = [
      await viewer.send(api.getLeaveRequest, { id }),
      await viewer.send(api.updateLeaveRequest, { id, reason: 'Changed' }),
      await viewer.send(api.cancelLeaveRequest, { id }),
      await viewer.send(api.listLeaveRequests, { userId }),
      await viewer.send(api.createLeaveRequest, { userId, startDate: '2026-08-01', reason: 'Fever' }),
    ];
    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
    expect((await viewer.call(api.listLeaveRequests, {})).items).toEqual([]);
  }
});
