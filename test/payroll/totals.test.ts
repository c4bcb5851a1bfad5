import { getPayrollTotals } from '@chalkline/domain/payroll/runs';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { createApprovedRun, createDraft, setSalary } from './fixtures';

test('the trust sees the last approved month, with one total for each currency', async ({
  server,
  school,
}) => {
  const college = await createSchool(server, { name: 'College' });
  const overseasSchool = await createSchool(server, { name: 'Overseas', currency: 'AED', country: 'AE' });
  for (const institution of [school, college, overseasSchool]) {
    await setSalary(institution);
    await createApprovedRun(institution, '2026-05');
  }

  expect(await school.trustAdmin.call(getPayrollTotals, {})).toMatchObject({
    month: '2026-05',
    totals: [
      { currency: 'AED', staffCount: 1, net: 33_000_00 },
      { currency: 'INR', staffCount: 2, net: 66_000_00 },
    ],
  });
});

test("the trust sees a draft's status but not its figures", async ({ school }) => {
  await setSalary(school);
  const { run } = await createDraft(school);

  expect(await school.trustAdmin.call(getPayrollTotals, { month: run.month })).toMatchObject({
    items: [{ status: 'draft', gross: 0, net: 0 }],
    totals: [],
  });
});
