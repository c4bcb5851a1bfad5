import { createSlot } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { test as feeTest } from '../fees/feeBrowserTest';
import { createDebtor } from '../fees/support';
import { getButton, getVisibleText, openTab, pressButton, test } from '../support/browserTest';

test('offline, the timetable shows saved data and the banner', async ({ school, signInAs }) => {
  const { admin, teacher, section, course } = school;
  const { parent } = await school.enrolStudent();
  await admin.call(createSlot, {
    sectionId: section.id,
    day: 1,
    period: 1,
    courseId: course.id,
    teacherId: teacher.user.id,
  });
  const page = await signInAs(parent);
  await openTab(page, 'Timetable');
  await expect(getVisibleText(page, 'Mathematics')).toBeVisible();
  await openTab(page, 'Home');

  await page.context().setOffline(true);
  await openTab(page, 'Timetable');

  await expect(getVisibleText(page, 'Offline – showing saved data')).toBeVisible();
  await expect(getVisibleText(page, 'Mathematics')).toBeVisible();
});

feeTest('offline, the pay button is disabled and says why', async ({ school, signInAs }) => {
  const page = await signInAs((await createDebtor(school)).parent, 'fees');
  await expect(getButton(page, 'Pay')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Pay')).toBeDisabled();
  await expect(getVisibleText(page, 'You are offline. Payments need a connection.')).toBeVisible();
});

feeTest(
  'offline before Fees has loaded, the pay button is still shown disabled',
  async ({ school, signInAs }) => {
    const page = await signInAs((await createDebtor(school)).parent);
    // Screens are prefetched in order after sign-in, and the library follows Fees.
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('/library-')),
    );

    await page.context().setOffline(true);
    await pressButton(page, 'Fee due: ₹5,000');

    await expect(getButton(page, 'Pay')).toBeDisabled();
    await expect(getVisibleText(page, '₹5,000')).toBeVisible();
  },
);
