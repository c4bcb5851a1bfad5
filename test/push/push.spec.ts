import { sendMessage } from '@chalkline/domain/messages/messages';
import { expect } from '@playwright/test';
import { getVisibleText, test } from '../support/browserTest';
import { createSchool } from '../support/school';
import { waitForPushToken } from './waitForPushToken';

test.use({ serverOptions: { relayPush: true } });

test('a received push updates the unread count', async ({ server, school, signInAs }) => {
  const page = await signInAs(school.teacher);
  await waitForPushToken(server);

  await school.admin.call(sendMessage, { audience: ['staff'], body: 'Staff meeting' });

  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
});

test("opening a push for one's other profile switches to it", async ({ server, school, signInAs }) => {
  const college = await createSchool(server, { name: 'Test College' });
  const secondProfile = await college.addStaff({ email: school.teacher.user.email });
  const page = await signInAs(school.teacher);
  await waitForPushToken(server);

  await college.admin.call(sendMessage, { audience: [`user:${secondProfile.user.id}`], body: 'Welcome' });
  await page.getByRole('button', { name: /^Notification/ }).click();

  await expect(getVisibleText(page, 'Welcome')).toBeVisible();
  await expect(getVisibleText(page, 'Read')).toBeVisible();
});
