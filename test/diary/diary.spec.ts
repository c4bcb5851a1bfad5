import { readFileSync } from 'node:fs';
import { createDiaryEntry, listDiary } from '@chalkline/domain/diary';
import { recordLeaving } from '@chalkline/domain/leaving';
import { assignTeacher } from '@chalkline/domain/sections';
import { expect } from '@playwright/test';
import { findOverflowingText } from '../screens/checks';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';

const entryFields = { Section: 'Class 5 A', Title: 'Fractions' };

const fileName = 'अभ्यास_on_fractions_and_decimals_for_the_first_term.txt';

test('a draft queued offline is sent with its attachment on reconnection', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary');
  await pressButton(page, 'New entry');
  await fillFields(page, entryFields);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach a file');
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from('Question 1') });
  await page.context().setOffline(true);
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  const download = page.waitForEvent('download');
  await pressButton(page, fileName);

  expect(await findOverflowingText(page)).toEqual([]);
  expect(readFileSync(await (await download).path(), 'utf8')).toBe('Question 1');
});

test('an entry whose reply was lost is posted once', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary');
  await pressButton(page, 'New entry');
  await fillFields(page, entryFields);
  await page.route('**/diary-entries', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await pressButton(page, 'Post');

  await expect(getButton(page, 'Seen by 0')).toBeVisible();
  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  expect((await school.teacher.call(listDiary, {})).items).toHaveLength(1);
});

test('a failed save keeps the form contents', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary/new');
  await fillFields(page, { ...entryFields, 'Due date': '2026-06-01' });

  await pressButton(page, 'Post');

  await expect(getVisibleText(page, 'Could not save, try again')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Fractions');
});

test('leaving a changed form asks first', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary/new');
  await fillFields(page, entryFields);

  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');

  await expect(getField(page, 'Title')).toHaveValue('Fractions');
});

test("this week's diary leads a parent to last week's unseen entry", async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent();
  await school.teacher.call(createDiaryEntry, {
    sectionId: school.section.id,
    date: '2026-06-26',
    dueDate: '2026-07-01',
    title: 'Fractions',
    body: 'Exercise 4',
  });
  const page = await signInAs(parent, 'diary');

  await pressButton(page, 'Fractions, Friday, 26 Jun · Due today');

  await expect(getVisibleText(page, 'Exercise 4')).toBeVisible();
});

test("a leaver's diary does not show a sibling's entries", async ({ school, signInAs }) => {
  const leaver = await school.enrolStudent({ name: 'Lea Leaver' });
  await school.enrolStudent({ name: 'Sid Sibling', guardianPhone: leaver.guardianPhone });
  await school.teacher.call(createDiaryEntry, {
    sectionId: school.section.id,
    date: '2026-07-01',
    title: 'Fractions',
    body: '',
  });
  await school.admin.call(recordLeaving, { id: leaver.id, reason: 'Moved away' });
  const page = await signInAs(leaver.parent, 'diary');
  await page.getByRole('radio', { name: 'Sid Sibling' }).click();
  await expect(getVisibleText(page, 'Fractions')).toBeVisible();

  await page.getByRole('radio', { name: 'Lea Leaver' }).click();

  await expect(getVisibleText(page, 'No diary entries for this week')).toBeVisible();
});

test("a teacher chooses among this year's sections and later ones that have students", async ({
  school,
  signInAs,
}) => {
  const { admin, teacher, course } = school;
  const pastSection = await school.addSection('Class 4', 'A', 2025);
  const nextSection = await school.addSection('Class 6', 'A', 2027);
  const emptyNextSection = await school.addSection('Class 6', 'B', 2027);
  for (const { id } of [pastSection, nextSection, emptyNextSection])
    await admin.call(assignTeacher, { sectionId: id, courseId: course.id, teacherId: teacher.user.id });
  await school.enrolStudent({ sectionId: nextSection.id });

  const page = await signInAs(teacher, 'diary/new');

  await expect(getField(page, 'Section').locator('option', { hasText: 'Class' })).toHaveText([
    'Class 5 A',
    'Class 6 A (2027)',
  ]);
});
