import { readFileSync } from 'node:fs';
import { listDiary } from '@chalkline/domain/diary';
import { expect } from '@playwright/test';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';

const entryFields = { Section: 'Class 5 A', Title: 'Fractions' };

test('a draft queued offline is sent with its attachment on reconnection', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary');
  await pressButton(page, 'New entry');
  await fillFields(page, entryFields);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach a file');
  await (
    await fileChooser
  ).setFiles({ name: 'अभ्यास.txt', mimeType: 'text/plain', buffer: Buffer.from('Question 1') });
  await page.context().setOffline(true);
  await pressButton(page, 'Post');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  const download = page.waitForEvent('download');
  await pressButton(page, 'अभ्यास.txt');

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
