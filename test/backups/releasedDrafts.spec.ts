import { readFileSync } from 'node:fs';
import { getRegister } from '@chalkline/domain/attendance/registers';
import { listDiary } from '@chalkline/domain/diary';
import { expect } from '@playwright/test';
import { test } from '../support/browserTest';

// The stored register has no version.
test.use({ requireVersion: false });

test('drafts that release 1.0.0 queued on a device are still sent', async ({ school, signInAs }) => {
  const { teacher, section } = school;
  const student = await school.enrolStudent();
  const storedDrafts = readFileSync('test/backups/fixtures/1.0.0-drafts.json', 'utf8')
    .replaceAll('USER_ID', teacher.user.id)
    .replaceAll('SECTION_ID', section.id)
    .replaceAll('STUDENT_ID', student.id);
  const page = await signInAs(teacher);

  await page.evaluate((drafts) => {
    for (const [key, draft] of Object.entries(drafts)) localStorage.setItem(key, JSON.stringify(draft));
  }, JSON.parse(storedDrafts));
  await page.reload();

  await expect
    .poll(() => teacher.call(getRegister, { id: section.id, date: '2026-07-01' }))
    .toMatchObject({ entries: [{ status: 'late' }] });
  expect((await teacher.call(listDiary, {})).items).toMatchObject([
    { title: 'Queued by 1.0.0', dueDate: '2026-07-03' },
  ]);
});
