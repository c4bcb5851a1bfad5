import { createSlot } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { getPrintedDocument, pressButton, test } from '../support/browserTest';

test('the printed timetable shows markup in a room name as text', async ({ school, signInAs }) => {
  const { admin, teacher, section, course } = school;
  await admin.call(createSlot, {
    sectionId: section.id,
    day: 1,
    period: 1,
    courseId: course.id,
    teacherId: teacher.user.id,
    room: '<b>Lab</b>',
  });
  const page = await signInAs(teacher, 'timetable');

  await pressButton(page, 'Print timetable');

  await expect(getPrintedDocument(page)).toContainText('<b>Lab</b>');
});
