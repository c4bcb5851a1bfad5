import path from 'node:path';
import { createDiaryEntry } from '@chalkline/domain/diary';
import { createSlot } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { scanCodes } from '../library/deskActions';
import { addBookWithCopies } from '../library/fixtures';
import {
  deskViewport,
  fillFields,
  getActiveView,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from '../support/browserTest';
import { countTaps } from '../support/countTaps';

test('a parent reads an entry and marks it seen in two taps', async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent();
  const entry = { sectionId: school.section.id, date: '2026-07-01', title: 'Fractions', body: 'Exercise 4' };
  await school.teacher.call(createDiaryEntry, entry);
  const page = await signInAs(parent);
  const getTapCount = await countTaps(page);

  await pressButton(page, 'New diary entries: 1');
  await expect(getVisibleText(page, 'Exercise 4')).toBeVisible();
  await pressButton(page, 'Mark as seen');

  await expect(getVisibleText(page, 'Seen')).toBeVisible();
  expect(getTapCount()).toBe(2);
});

test('the desk issues a book with two scans and no tap', async ({ school, signInAs }) => {
  const { admissionNo } = await school.enrolStudent();
  await addBookWithCopies(school, ['B1']);
  const page = await signInAs(school.admin, 'library/desk');

  await scanCodes(page, admissionNo, 'B1');

  await expect(getVisibleText(page, 'On loan (1)')).toBeVisible();
});

test('the week opens on today, with the periods in view', async ({ school, signInAs }) => {
  const { admin, teacher, section, course } = school;
  const lesson = { sectionId: section.id, courseId: course.id, teacherId: teacher.user.id };
  await admin.call(createSlot, { ...lesson, day: 3, period: 1 });

  const page = await signInAs(teacher, 'timetable');

  await expect(getVisibleText(page, 'Wednesday · today')).toBeInViewport({ ratio: 0.95 });
  await expect(getVisibleText(page, 'P1')).toBeInViewport({ ratio: 1 });
});

test('a refused form scrolls to its first error', async ({ school, signInAs }) => {
  const page = await signInAs(school.trustAdmin, 'institutions/new');
  await fillFields(page, { "Administrator's phone": '9876543210' });
  await expect(getField(page, 'Institution name')).not.toBeInViewport();

  await pressButton(page, 'Create and invite');

  await expect(getField(page, 'Institution name')).toBeInViewport({ ratio: 1 });
});

test('choosing a country selects its currency and its only time zone', async ({ school, signInAs }) => {
  const page = await signInAs(school.trustAdmin, 'institutions/new');

  await fillFields(page, { Country: 'Kenya' });

  await expect(getField(page, 'Currency')).toHaveValue('KES');
  await expect(getField(page, 'Time zone')).toHaveValue('Africa/Nairobi');
});

test('a saved logo is previewed', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'settings');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach a photo');
  await (await fileChooser).setFiles('assets/images/logo.png');
  const preview = getActiveView(page).getByAltText('Preview');
  await preview.waitFor({ state: 'attached' });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Settings saved')).toBeVisible();

  await page.reload();

  await expect(preview).toHaveAttribute('src', /^data:image\/png/);
});

test('a phone number is shown spaced', async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent({ guardianPhone: '+919876543210' });

  const page = await signInAs(parent, 'profile');

  await expect(getVisibleText(page, '+91 98765 43210')).toBeVisible();
});

test('offline, a week that was never loaded says that it is not available', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary');
  await expect(getVisibleText(page, 'No diary entries for this week')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'Previous week');

  await expect(getVisibleText(page, 'Not available offline')).toBeVisible();
});

test('offline, the buttons that change a record are disabled', async ({ school, signInAs }) => {
  const entry = { sectionId: school.section.id, date: '2026-07-01', title: 'Fractions', body: '' };
  await school.teacher.call(createDiaryEntry, entry);
  const page = await signInAs(school.teacher, 'diary');
  await expect(getButton(page, 'Edit “Fractions”')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Edit “Fractions”')).toBeDisabled();
  await expect(getButton(page, 'Delete “Fractions”')).toBeDisabled();
});

test('a screen opens with its selected chip in view', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'imports?kind=marks');

  await expect(page.getByRole('radio', { name: 'Marks', checked: true })).toBeInViewport({ ratio: 1 });
});

test('Space selects the focused radio button', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'timetable');
  const dayOption = page.getByRole('radio', { name: 'Day' });

  await dayOption.press('Space');

  await expect(dayOption).toBeChecked();
});

test('a covered screen and an inactive tab cannot take the focus', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher);
  await pressButton(page, 'Diary');
  await getVisibleText(page, 'This week').waitFor();
  await openTab(page, 'Profile');

  for (const label of ['Diary', 'Previous week']) {
    const control = page.locator(`[aria-label="${label}"]`);
    await control.focus();

    await expect(control).not.toBeFocused();
  }
});

test('a list on an inactive tab keeps its rows in view when the window widens', async ({
  school,
  signInAs,
}) => {
  for (let number = 10; number < 50; number++) await school.enrolStudent({ name: `Pupil ${number}` });
  const page = await signInAs(school.admin, 'students');
  await getVisibleText(page, 'Pupil 10').hover();
  await page.mouse.wheel(0, 700);
  await expect(getVisibleText(page, 'Pupil 25')).toBeInViewport();
  await openTab(page, 'Profile');

  await page.setViewportSize(deskViewport);
  await page.getByRole('button', { name: 'Admissions' }).waitFor();
  await openTab(page, 'Home');

  await expect(getVisibleText(page, 'Pupil 25')).toBeInViewport();
});

test('a revisited screen reloads its cached data', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher, 'diary');
  await getVisibleText(page, 'No diary entries for this week').waitFor();
  await pressButton(page, 'Back');
  const entry = { sectionId: school.section.id, date: '2026-07-01', title: 'Fractions', body: 'Exercise 4' };
  await school.teacher.call(createDiaryEntry, entry);

  await pressButton(page, 'Diary');

  await expect(getVisibleText(page, 'Exercise 4')).toBeVisible();
});

test.describe('the page template', () => {
  test.use({ serverOptions: { webRoot: path.resolve('public') } });

  test('shows a loading message without any script', async ({ server, page }) => {
    await page.goto(`${server.settings.PUBLIC_URL}/app/`);

    await expect(page.getByRole('status')).toContainText('Opening Chalkline…');
  });
});

test('the side bar scrolls to the item of a linked screen', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'settings', { viewport: { width: 1280, height: 600 } });

  await expect(page.getByRole('navigation').getByRole('button', { name: 'Settings' })).toBeInViewport();
});

test('a read that was answered before a save is repeated', async ({ school, signInAs }) => {
  const { admissionNo } = await school.enrolStudent();
  await addBookWithCopies(school, ['B1']);
  const page = await signInAs(school.admin, 'library/desk');
  let deliverReply: () => Promise<void>;
  await page.route(
    '**/library/accounts/*',
    async (route) => {
      const response = await route.fetch();
      deliverReply = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await scanCodes(page, admissionNo);
  await expect.poll(() => deliverReply).toBeDefined();

  await scanCodes(page, 'B1');
  await expect(getVisibleText(page, 'Issued: Matilda')).toBeVisible();
  await deliverReply();

  await expect(getVisibleText(page, 'On loan (1)')).toBeVisible();
});
