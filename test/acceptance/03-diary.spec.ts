import { createSlot } from '@chalkline/domain/timetable';
import { expect } from '@playwright/test';
import { fillFields, getButton, getVisibleText, pressButton, test } from '../support/browserTest';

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
  await pressButton(teacherPage, 'Write diary for Class 5 A');
  await fillFields(teacherPage, { Title: 'Fractions', Details: 'Exercise 4, all questions' });
  await pressButton(teacherPage, 'Post');
  await expect(getVisibleText(teacherPage, 'Entry posted')).toBeVisible();

  const studentPage = await signInAs(student.client);
  await pressButton(studentPage, 'New diary entries: 1');
  await expect(getVisibleText(studentPage, 'Exercise 4, all questions')).toBeVisible();
  await pressButton(studentPage, 'Mark as seen');
  await expect(getVisibleText(studentPage, 'Seen')).toBeVisible();

  await pressButton(teacherPage, 'Diary');
  await expect(getButton(teacherPage, 'Seen by 1')).toBeVisible();
});
