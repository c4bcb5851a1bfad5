import { expect } from '@playwright/test';
import { waitForPushToken } from '../push/waitForPushToken';
import { getVisibleText, openTab, pressButton, test } from '../support/browserTest';
import { countTaps } from '../support/countTaps';

test.use({ serverOptions: { relayPush: true } });

test('an announcement to a section pushes to a student, and opening it shows it as read', async ({
  server,
  school,
  signInAs,
}) => {
  const student = await school.enrolStudent();
  const studentPage = await signInAs(student.client);
  await waitForPushToken(server);

  const teacherPage = await signInAs(school.teacher);
  const getTapCount = await countTaps(teacherPage);
  await openTab(teacherPage, 'Messages');
  await pressButton(teacherPage, 'Message Class 5 A');
  await expect(getVisibleText(teacherPage, 'Reaches 2 people')).toBeVisible();
  await teacherPage.keyboard.insertText('School closes at noon');
  await pressButton(teacherPage, 'Send');
  await expect(getVisibleText(teacherPage, 'Message sent')).toBeVisible();
  expect(getTapCount()).toBe(3);

  await studentPage.getByRole('button', { name: 'Notification: New message from Tina Teacher' }).click();
  await expect(getVisibleText(studentPage, 'School closes at noon')).toBeVisible();
  await expect(getVisibleText(studentPage, 'Read')).toBeVisible();
  await expect(studentPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();

  await pressButton(teacherPage, 'Recipients');
  await expect(getVisibleText(teacherPage, '1 of 2')).toBeVisible();
});
