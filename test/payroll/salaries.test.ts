import * as api from '@chalkline/domain/payroll/salaries';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { findSalaryStructure, saveSalaryStructure } from '@chalkline/server/modules/payroll/salaries';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createApprovedRun, createDraft, findPayslip, setSalary, standardSalary } from './fixtures';

test('someone who never signs in gets a payslip', async ({ school }) => {
  const { user: driver } = await school.addStaff({ name: 'Dev Driver', email: null });
  await setSalary(school, { userId: driver.id });

  const { run } = await createApprovedRun(school);

  expect(await findPayslip(school, run.id, driver.id)).toMatchObject({ name: 'Dev Driver', net: 33_000_00 });
});

test('omitted fields keep their values', async ({ school }) => {
  const { userId } = await setSalary(school, { joinedOn: '2020-04-01' });

  await school.admin.call(api.putSalaryStructure, { userId, basic: 31_000_00 });

  expect(await school.admin.call(api.getSalaryStructure, { userId })).toMatchObject({
    ...standardSalary,
    basic: 31_000_00,
    joinedOn: '2020-04-01',
  });
});

test('a stale version is refused', async ({ school }) => {
  const { userId, version } = await setSalary(school);
  await setSalary(school, { basic: 31_000_00 });

  expect((await school.admin.send(api.putSalaryStructure, { userId, version, basic: 1 })).status).toBe(409);
});

test('a leaving date before the stored joining date is refused', async ({ school }) => {
  const { userId, basic } = await setSalary(school, { joinedOn: '2026-04-01' });

  const response = await school.admin.send(api.putSalaryStructure, { userId, basic, leftOn: '2026-03-31' });

  expect(response).toMatchObject({ status: 422, body: { fields: { leftOn: expect.any(String) } } });
});

test('a student cannot have a salary', async ({ school }) => {
  const { userId } = await school.enrolStudent();

  expect((await school.admin.send(api.putSalaryStructure, { userId, ...standardSalary })).status).toBe(404);
});

test.for([
  { query: { missing: true }, expectedName: 'Asha Admin' },
  { query: { q: 'tin' }, expectedName: 'Tina Teacher' },
])('the list filtered by $query holds only $expectedName', async ({ query, expectedName }, { school }) => {
  await setSalary(school);

  expect((await school.admin.call(api.listSalaryStructures, query)).items).toMatchObject([
    { name: expectedName },
  ]);
});

test('deleting a structure removes its draft payslip', async ({ school }) => {
  const { userId } = await setSalary(school);
  const { run } = await createDraft(school);

  await school.admin.call(api.deleteSalaryStructure, { userId });

  expect(await findPayslip(school, run.id)).toBeUndefined();
});

test('a structure with an approved payslip cannot be deleted', async ({ school }) => {
  const { userId } = await setSalary(school);
  await createApprovedRun(school);

  expect((await school.admin.send(api.deleteSalaryStructure, { userId })).status).toBe(409);
});

test('a change is audited with its old and new values', async ({ server, school }) => {
  await setSalary(school);
  await setSalary(school, { basic: 31_000_00 });

  const entries = server.db.all(
    `SELECT actorId, before AS "before:json", after AS "after:json" FROM auditTrail WHERE action = 'salary.changed'`,
  );

  expect(entries).toMatchObject([
    { actorId: school.admin.user.id, before: { basic: 30_000_00 }, after: { basic: 31_000_00 } },
  ]);
});

test('saving the same structure again without a route changes nothing', ({ server, school }) => {
  const ctx = scopedTo(server.core, school.institution.id);
  const userId = school.teacher.user.id;

  saveSalaryStructure(ctx, { userId, ...standardSalary });
  saveSalaryStructure(ctx, { userId, ...standardSalary });

  expect(findSalaryStructure(ctx, userId)).toMatchObject({ ...standardSalary, version: 1 });
});

test('joining and leaving dates are empty by default', async ({ school }) => {
  expect(await setSalary(school)).toMatchObject({ joinedOn: null, leftOn: null });
});
