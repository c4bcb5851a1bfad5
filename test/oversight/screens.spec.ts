import { expect } from '@playwright/test';
import { createDebtor } from '../fees/support';
import {
  fillFields,
  getActiveView,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from '../support/browserTest';
import { createPhone } from '../support/school';
import { withFailingSms } from './failSms';

test('an administrator finds a payment in the audit trail', async ({ server, school, signInAs }) => {
  await (await createDebtor(school, 'Zoya Khan')).payAtCounter(2000);
  await server.timer.runAll();
  const page = await signInAs(school.admin);
  await pressButton(page, 'Oversight');

  await fillFields(page, { 'Name, receipt or reason': 'zoya payment' });
  await expect(getVisibleText(page, 'Invoice issued')).toBeHidden();
  await pressButton(page, /^Payment received/);

  await expect(getActiveView(page)).toContainText('Amount₹2,000');
});

test('an administrator retries a failed SMS', async ({ server, school, signInAs }) => {
  const phone = createPhone();
  await withFailingSms(server, () => school.addStaff({ phone }));
  const page = await signInAs(school.admin, 'oversight');
  await page.getByRole('radio', { name: 'Failed deliveries' }).click();

  await pressButton(page, 'Retry SMS to Omar Other');

  await expect(getVisibleText(page, /^No failed SMS or e-mail/)).toBeVisible();
  expect((await server.getSentMessages()).sms).toMatchObject([{ to: phone }]);
});

test('a teacher signs out another device', async ({ school, signInAs }) => {
  const otherPage = await signInAs(school.teacher);
  const page = await signInAs(school.teacher, 'profile');
  await pressButton(page, /^Your sign-ins/);

  await pressButton(page, /^Sign out .* on /);
  await pressButton(page, 'Sign out');
  await getVisibleText(page, 'Device signed out').waitFor();
  await openTab(otherPage, 'Messages');

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});
