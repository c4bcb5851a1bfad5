import { expect } from '@playwright/test';
import { fillFields, getVisibleText, pressButton, test } from '../support/browserTest';

test('40/50 and 30/50 on one outcome show the student 70% once published', async ({ school, signInAs }) => {
  const student = await school.enrolStudent();

  const adminPage = await signInAs(school.admin, 'curriculum');
  await pressButton(adminPage, /^Mathematics/);
  await pressButton(adminPage, 'New outcome');
  await fillFields(adminPage, { Code: 'LO1', 'What the student can do': 'Adds fractions' });
  await pressButton(adminPage, 'Save');
  await pressButton(adminPage, 'New exam');
  await pressButton(adminPage, 'Add component');
  await fillFields(adminPage, {
    Section: 'Class 5 A',
    Name: 'Unit test',
    'Component 1 maximum': '50',
    'Component 2 name': 'Oral',
    'Component 2 maximum': '50',
    'Weight of Written for LO1': '1',
    'Weight of Oral for LO1': '1',
  });
  await pressButton(adminPage, 'Schedule');
  await expect(getVisibleText(adminPage, 'Exam scheduled')).toBeVisible();

  const teacherPage = await signInAs(school.teacher);
  await pressButton(teacherPage, /^Mark Unit test/);
  await fillFields(teacherPage, { 'Sam Student, Written': '40', 'Sam Student, Oral': '30' });
  await pressButton(teacherPage, 'Submit');
  await pressButton(teacherPage, 'Submit marks');
  await expect(getVisibleText(teacherPage, 'Marks submitted')).toBeVisible();

  await pressButton(adminPage, 'Back');
  await pressButton(adminPage, 'Back');
  await pressButton(adminPage, '1 mark sheet to publish');
  await pressButton(adminPage, /^Mathematics/);
  await pressButton(adminPage, 'Publish');
  await pressButton(adminPage, 'Publish results');
  await expect(getVisibleText(adminPage, 'Results published')).toBeVisible();

  const studentPage = await signInAs(student.client);
  await pressButton(studentPage, 'Outcomes');
  await pressButton(studentPage, /^LO1 · Adds fractions: 70%/);
  await expect(getVisibleText(studentPage, '40 / 50')).toBeVisible();
  await expect(getVisibleText(studentPage, '30 / 50')).toBeVisible();
});
