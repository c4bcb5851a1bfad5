import { getHome } from '@chalkline/domain/home';
import * as api from '@chalkline/domain/payroll/leave';
import { updateMe } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { createDraft, requestLeave, setSalary } from '../payroll/fixtures';
import { test } from '../support/apiTest';

test('paid, pending and rejected leave deduct nothing', async ({ school }) => {
  const { admin, teacher } = school;
  await setSalary(school);
  const paidLeave = await requestLeave(teacher, { startDate: '2026-06-01' });
  const rejectedLeave = await requestLeave(teacher, { startDate: '2026-06-02' });
  await requestLeave(teacher, { startDate: '2026-06-03' });
  await admin.call(api.approveLeaveRequest, { id: paidLeave.id, paid: true });
  await admin.call(api.rejectLeaveRequest, { id: rejectedLeave.id, note: 'Exam week' });

  expect((await createDraft(school)).payslip.leaveDaysUnpaid).toBe(0);
});

test('an administrator cannot decide their own leave when another could', async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['payroll'] });
  const { id } = await requestLeave(school.admin);

  expect((await school.admin.send(api.approveLeaveRequest, { id, paid: true })).status).toBe(403);
  expect((await clerk.send(api.approveLeaveRequest, { id, paid: true })).status).toBe(200);
});

test('an administrator cannot decide the leave of their own faculty account', async ({ school }) => {
  const { teacher } = school;
  const teacherAsAdmin = await school.addStaff({
    role: 'admin',
    duties: ['payroll'],
    email: teacher.user.email,
  });
  const { id } = await requestLeave(teacher);

  expect((await teacherAsAdmin.send(api.approveLeaveRequest, { id, paid: true })).status).toBe(403);
});

test('an administrator decides their own leave when no one else could', async ({ school }) => {
  await school.addStaff({ role: 'admin', duties: ['library'] });
  await school.addStaff({ role: 'admin', duties: ['payroll'], active: false });
  await school.addStaff({ role: 'admin', duties: ['payroll'], email: null });
  const { id } = await requestLeave(school.admin);

  expect((await school.admin.call(api.approveLeaveRequest, { id, paid: true })).status).toBe('approved');
});

test('Home counts only the leave that the caller may decide', async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['payroll'] });
  await requestLeave(school.teacher);
  await requestLeave(clerk);

  expect((await school.admin.call(getHome, {})).payroll.pendingLeaveCount).toBe(2);
  expect((await clerk.call(getHome, {})).payroll.pendingLeaveCount).toBe(1);
});

test('a request that was edited since it was reviewed is not approved', async ({ school }) => {
  const { id, version } = await requestLeave(school.teacher);
  await school.teacher.call(api.updateLeaveRequest, { id, endDate: '2026-06-30' });

  expect((await school.admin.send(api.approveLeaveRequest, { id, version, paid: true })).body.code).toBe(
    'stale',
  );
});

test('rejected leave cannot be approved once its dates were requested again', async ({ school }) => {
  const { id } = await requestLeave(school.teacher);
  await school.admin.call(api.rejectLeaveRequest, { id, note: 'Exam week' });
  await requestLeave(school.teacher);

  expect((await school.admin.send(api.approveLeaveRequest, { id, paid: false })).body.code).toBe('overlap');
});

test('the office is notified of a request, and the applicant of the decision', async ({ server, school }) => {
  await school.admin.call(updateMe, { pushToken: 'admin-device' });
  await school.teacher.call(updateMe, { pushToken: 'teacher-device' });

  const { id } = await requestLeave(school.teacher);
  await school.admin.call(api.approveLeaveRequest, { id, paid: true });

  expect((await server.getSentMessages()).push).toMatchObject([
    { token: 'admin-device', title: 'Tina Teacher asked for leave' },
    { token: 'teacher-device', title: 'Your leave was approved' },
  ]);
});
