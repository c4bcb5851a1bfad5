import { createSlot } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { getVisibleText, openTab, test } from '../support/browserTest';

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
