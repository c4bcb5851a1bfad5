import { createSlot } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';
import { countTaps } from '../support/countTaps';

test('a diary entry that one student marks seen shows a seen count of 1', async ({ school, signInAs }) => {
  const { admin, teacher, section, course } = school;
  const student = await school.enrolStudent();
  await admin.call(createSlot, {
    sectionId: section.id,
    day: 3,
    period: 1,
    courseId: course.id,
    teacherId: teacher.user.id,
  });

  const teacherPage = await signInAs(teacher);
  const getTapCount = await countTaps(teacherPage);
  await pressButton(teacherPage, 'Write diary for Class 5 A');
  await expect(getField(teacherPage, 'Title')).toBeFocused();
  await teacherPage.keyboard.insertText('Fractions');
  await getField(teacherPage, 'Details').click();
  await teacherPage.keyboard.insertText('Exercise 4, all questions');
  await pressButton(teacherPage, 'Post');
  await expect(getVisibleText(teacherPage, 'Entry posted')).toBeVisible();
  expect(getTapCount()).toBe(3);

  const studentPage = await signInAs(student.client);
  await pressButton(studentPage, 'New diary entries: 1');
  await expect(getVisibleText(studentPage, 'Exercise 4, all questions')).toBeVisible();
  await pressButton(studentPage, 'Mark as seen');
  await expect(getVisibleText(studentPage, 'Seen')).toBeVisible();

  await pressButton(teacherPage, 'Diary');
  await expect(getButton(teacherPage, 'Seen by 1')).toBeVisible();
});
