import { createHoliday } from '@chalkline/domain/attendance/holidays';
import { saveRegister } from '@chalkline/domain/attendance/registers';
import { createSlot } from '@chalkline/domain/timetable';
import { expect, type Page, type Route } from '@playwright/test';
import { enrolStudents } from '../exams/fixtures';
import { fillFields, getButton, getVisibleText, openTab, pressButton, test } from '../support/browserTest';
import { countTaps } from '../support/countTaps';
import { createRegisterInput, getAttendance, today } from './fixtures';

const markAbsent = (page: Page, name: string) => page.getByRole('radio', { name: `${name}: Absent` }).click();

test('a class of 40 is marked offline in five taps, and the parent then sees the absence', async ({
  school,
  signInAs,
}) => {
  const { admin, teacher, section, course } = school;
  const students = await enrolStudents(school, 40);
  await admin.call(createSlot, {
    sectionId: section.id,
    day: 3,
    period: 1,
    courseId: course.id,
    teacherId: teacher.user.id,
  });
  const page = await signInAs(teacher);
  await page.waitForFunction(() =>
    ['/RegisterScreen', '/attendance/rosters'].every((path) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(path)),
    ),
  );
  await page.context().setOffline(true);
  const getTapCount = await countTaps(page);

  await pressButton(page, 'Attendance for Class 5 A');
  await markAbsent(page, 'Student 01');
  await markAbsent(page, 'Student 17');
  await markAbsent(page, 'Student 40');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  expect(getTapCount()).toBe(5);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  await pressButton(page, 'Attendance');
  await expect(getButton(page, 'Class 5 A, 37 present · 3 absent, Marked')).toBeVisible();
  await expect(getVisibleText(page, 'Wednesday, 1 Jul · 1 of 1 marked')).toBeVisible();

  const parentPage = await signInAs(students[16].parent);
  await pressButton(parentPage, 'Student 17 is marked absent today');
  await expect(parentPage.getByRole('img', { name: 'Wednesday, 1 Jul: Absent' })).toBeVisible();
  await openTab(parentPage, 'Messages');
  await expect(getButton(parentPage, /Student 17 was marked absent/)).toBeVisible();
});

test('a queued register that meets a newer one waits to be checked and saved again', async ({
  school,
  signInAs,
}) => {
  const student = await school.enrolStudent();
  const page = await signInAs(school.teacher, 'attendance');
  await pressButton(page, /^Class 5 A/);
  await markAbsent(page, student.name);
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Class 5 A, 1 student, Waiting to send')).toBeVisible();
  await school.admin.call(saveRegister, createRegisterInput(student, 'late'));

  await page.context().setOffline(false);
  await pressButton(page, /Not sent/);

  await expect(getVisibleText(page, 'Marked by Asha Admin')).toBeVisible();
  expect(await getAttendance(school, student)).toMatchObject({ late: 1, absent: 0 });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Attendance saved')).toBeVisible();
  expect(await getAttendance(school, student)).toMatchObject({ late: 0, absent: 1 });
});

test('an edit made while the queued register is being sent is not lost', async ({ school, signInAs }) => {
  await enrolStudents(school, 2);
  const page = await signInAs(school.teacher, 'attendance');
  await pressButton(page, /^Class 5 A/);
  await markAbsent(page, 'Student 01');
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await pressButton(page, /Waiting to send/);
  const heldRoutes: Route[] = [];
  let isOffline = false;
  await page.route(`**/attendance/${today}`, (route) => {
    // An intercepted request does not fail by itself while the browser is offline.
    if (isOffline) return route.abort();
    return route.request().method() === 'PUT' ? heldRoutes.push(route) : route.continue();
  });
  await page.context().setOffline(false);
  await expect.poll(() => heldRoutes.length).toBe(1);

  isOffline = true;
  await page.context().setOffline(true);
  await markAbsent(page, 'Student 02');
  await pressButton(page, 'Save');
  await expect(getButton(page, /Waiting to send/)).toBeVisible();
  isOffline = false;
  await page.context().setOffline(false);
  await heldRoutes[0].continue();

  await expect.poll(() => heldRoutes[1]?.request().postDataJSON().entries.length).toBe(2);
});

test('a holiday that the office adds closes the day', async ({ school, signInAs }) => {
  await school.enrolStudent();
  const page = await signInAs(school.admin, 'attendance');

  await pressButton(page, 'Holidays');
  await pressButton(page, 'New holiday');
  await fillFields(page, { Name: 'Rath Yatra', 'First day': today });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Holiday: Rath Yatra')).toBeVisible();
});

test('Home announces a holiday until it is deleted', async ({ school, signInAs }) => {
  await school.admin.call(createHoliday, { name: 'Fair', date: today });
  const page = await signInAs(school.admin);
  await expect(getVisibleText(page, 'Holiday today: Fair')).toBeVisible();

  for (const name of ['Attendance', 'Holidays', /^Fair/, 'Delete']) await pressButton(page, name);
  await expect(getVisibleText(page, 'Delete Fair?')).toBeVisible();
  await pressButton(page, 'Delete');
  await openTab(page, 'Home');

  await expect(getVisibleText(page, 'Shortcuts')).toBeVisible();
  await expect(getVisibleText(page, 'Holiday today: Fair')).toBeHidden();
});
