import { createSlot, listSlots } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { fillFields, getVisibleText, pressButton, test } from '../support/browserTest';

test('a second slot for a teacher in the same period is refused with a clash message', async ({
  school,
  signInAs,
}) => {
  const { admin, teacher, section, course } = school;
  await school.addSection('Class 5', 'B');
  await admin.call(createSlot, {
    sectionId: section.id,
    day: 1,
    period: 2,
    courseId: course.id,
    teacherId: teacher.user.id,
  });
  const page = await signInAs(admin, 'timetable');

  await pressButton(page, 'Add lesson');
  await fillFields(page, {
    Section: 'Class 5 B',
    Day: 'Monday',
    Period: 'Period 2',
    Course: 'Mathematics (MATH5)',
    Teacher: 'Tina Teacher',
  });
  await pressButton(page, 'Save');

  await expect(
    getVisibleText(page, 'Clash: Tina Teacher is already booked with Class 5 A on Monday, period 2.'),
  ).toBeVisible();
  expect((await admin.call(listSlots, {})).items).toHaveLength(1);
});
