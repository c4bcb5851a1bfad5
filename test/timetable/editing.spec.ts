import { createSlot, listSlots } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { fillFields, getVisibleText, pressButton, test } from '../support/browserTest';

test('a second lesson in a course needs only its cell and the course', async ({ school, signInAs }) => {
  const { admin, teacher, section, course } = school;
  const lesson = { sectionId: section.id, courseId: course.id, teacherId: teacher.user.id, room: 'Lab 1' };
  await admin.call(createSlot, { ...lesson, day: 3, period: 1 });
  const page = await signInAs(admin, 'timetable');

  await pressButton(page, 'Add Wednesday period 2');
  await fillFields(page, { Course: 'Mathematics (MATH5)' });
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Timetable saved')).toBeVisible();
  const { items } = await admin.call(listSlots, { sectionId: section.id });
  expect(items.find(({ period }) => period === 2)).toMatchObject({ ...lesson, day: 3 });
});
