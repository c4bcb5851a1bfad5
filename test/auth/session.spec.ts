import { createApplication } from '@chalkline/domain/admissions';
import { updateUser } from '@chalkline/domain/users';
import { minutes } from '@chalkline/server/time';
import { expect } from '@playwright/test';
import { fillFields, getButton, getVisibleText, openTab, pressButton, test } from '../support/browserTest';

test('an expired access token is refreshed without leaving the screen', async ({
  server,
  school,
  signInAs,
}) => {
  const page = await signInAs(school.teacher);
  server.clock.advanceBy(minutes(20));

  await pressButton(page, 'Diary');

  await expect(getVisibleText(page, 'No diary entries for this week')).toBeVisible();
});

test('a token past its own expiry is refreshed before it is sent', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher);
  await getButton(page, 'Diary').waitFor();
  const refreshRequest = page.waitForRequest('**/auth/refresh');
  await page.clock.setSystemTime(Date.now() + minutes(15));

  await pressButton(page, 'Diary');

  expect((await (await refreshRequest).response()).status()).toBe(200);
});

test('a failed refresh returns to Sign in', async ({ school, signInAs }) => {
  const page = await signInAs(school.teacher);
  await school.admin.call(updateUser, { id: school.teacher.user.id, active: false });

  await page.reload();

  await expect(getVisibleText(page, 'Welcome to Chalkline')).toBeVisible();
});

test('a wrong password is reported as a failed sign-in', async ({ server, openPage }) => {
  const page = await openPage(server.settings.PUBLIC_URL);

  await fillFields(page, { 'E-mail address': 'nobody@example.test', Password: 'wrong-password' });
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toContainText('Could not sign inWrong e-mail address or password.');
});

test('a person with two roles switches between them', async ({ school, signInAs }) => {
  await school.addStaff({ role: 'admin', duties: ['admissions'], email: school.teacher.user.email });
  const page = await signInAs(school.teacher);

  await openTab(page, 'Profile');
  await pressButton(page, 'Switch to Administrator, Test School');

  await expect(getButton(page, 'Admissions')).toBeVisible();
});

test('an account without a role is told that it is not linked', async ({ server, school, openPage }) => {
  await school.admin.call(createApplication, {
    applicantName: 'Riya',
    className: 'Class 5',
    guardianPhone: '9876543210',
  });
  const page = await openPage(server.settings.PUBLIC_URL);

  await page.getByRole('radio', { name: 'Phone' }).click();
  await fillFields(page, { 'Phone number': '9876543210' });
  await pressButton(page, 'Send code');
  await getVisibleText(page, 'Six-digit code').waitFor();
  await fillFields(page, { 'Six-digit code': (await server.getSentMessages()).sms[0].values.code });
  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, 'Account not yet linked to an institution')).toBeVisible();
});

test('an offline sign-out reaches the server when the connection returns', async ({
  server,
  school,
  signInAs,
}) => {
  const page = await signInAs(school.teacher, 'profile');
  const countSessions = () =>
    server.db.number('SELECT count(*) FROM sessions WHERE userId = ?', school.teacher.user.id);
  await pressButton(page, 'Sign out');
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await expect(getVisibleText(page, 'Welcome to Chalkline')).toBeVisible();
  expect(countSessions()).toBe(1);
  server.clock.advanceBy(minutes(20));

  await page.context().setOffline(false);

  await expect.poll(countSessions).toBe(0);
});
