import { readFile } from 'node:fs/promises';
import { createEvent } from '@chalkline/domain/events/events';
import { expect } from '@playwright/test';
import { fillFields, getField, getVisibleText, pressButton, test } from '../support/browserTest';

test('a parent attends the event that the office created, and is listed', async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent();
  const adminPage = await signInAs(school.admin, 'events');
  await pressButton(adminPage, 'New event');
  await fillFields(adminPage, {
    Title: 'Sports day',
    'Start date': '2026-07-15',
    'End time': '13:00',
    'Add a class or group': 'Class 5 A',
  });
  await pressButton(adminPage, 'Save');
  await expect(getVisibleText(adminPage, 'Wednesday, 15 Jul 2026')).toBeVisible();
  await expect(getVisibleText(adminPage, '9:00 am – 1:00 pm')).toBeVisible();

  const parentPage = await signInAs(parent);
  await pressButton(parentPage, 'Attend Sports day');
  await expect(getVisibleText(parentPage, 'Attending')).toBeVisible();

  await pressButton(adminPage, /^Attendees/);
  await expect(getVisibleText(adminPage, 'Parent of Sam Student')).toBeVisible();
});

test('the end of an event moves only when the start overtakes it', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'events/new');

  await fillFields(page, { 'Start time': '08:00' });
  await expect(getField(page, 'End time')).toHaveValue('10:00');

  await fillFields(page, { 'Start time': '14:30' });
  await expect(getField(page, 'End time')).toHaveValue('16:30');
});

test('"Add to calendar" gives an .ics file', async ({ school, signInAs }) => {
  const period = { start: '2026-07-15T09:00', end: '2026-07-15T10:00' };
  const { id } = await school.admin.call(createEvent, {
    title: 'Fair',
    venue: '',
    audience: ['all'],
    ...period,
  });
  const page = await signInAs(school.teacher, `events/${id}`);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Add to calendar')]);

  expect(download.suggestedFilename()).toBe('Fair.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Fair');
});
