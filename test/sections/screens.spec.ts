import { acceptApplication, createApplication } from '@chalkline/domain/admissions';
import { expect } from '@playwright/test';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';

test('a new section belongs to the year that the list shows', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'sections');
  await pressButton(page, 'Next year');

  await pressButton(page, 'New section');

  await expect(getField(page, 'Year')).toHaveValue('2027');
});

test('a missing section is created while enrolling', async ({ school, signInAs }) => {
  const application = { applicantName: 'Riya', className: 'Class 9', guardianPhone: '9876543210' };
  const { id } = await school.admin.call(createApplication, application);
  await school.admin.call(acceptApplication, { id });
  const page = await signInAs(school.admin, `admissions/${id}`);
  await pressButton(page, 'Enrol');

  await pressButton(page, 'New section');
  await fillFields(page, { 'Section name': 'A' });
  await pressButton(page, 'Save');
  await fillFields(page, { Section: 'Class 9 A', 'Date of birth': '2012-03-25' });
  await pressButton(page, 'Enrol and invite');

  await expect(getButton(page, 'Open student')).toBeVisible();
  await expect(getVisibleText(page, 'Student enrolled')).toBeVisible();
});
