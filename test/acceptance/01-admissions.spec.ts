import { listStudents } from '@chalkline/domain/students';
import { expect } from '@playwright/test';
import { fillFields, getVisibleText, openTab, pressButton, test } from '../support/browserTest';
import { createEmptyInstitution } from '../support/school';

test('enrolling an accepted application creates a numbered student and sends an invite', async ({
  server,
  signInAs,
}) => {
  const { admin } = await createEmptyInstitution(server);
  const page = await signInAs(admin);

  await pressButton(page, 'Create classes and sections');
  await pressButton(page, 'New section');
  await fillFields(page, { Class: 'Class 5', 'Section name': 'A' });
  await pressButton(page, 'Save');
  await openTab(page, 'Home');
  await pressButton(page, 'Admissions');
  await pressButton(page, 'New application');
  await fillFields(page, {
    "Applicant's name": 'Riya Nair',
    Class: 'Class 5',
    "Guardian's phone": '98765 43210',
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Accept');
  await pressButton(page, 'Enrol');
  await fillFields(page, { Section: 'Class 5 A', 'Date of birth': '2015-03-25' });
  await pressButton(page, 'Enrol and invite');

  await expect(getVisibleText(page, 'Admission number')).toBeVisible();
  await expect(getVisibleText(page, 'Invite sent by SMS')).toBeVisible();
  expect((await admin.call(listStudents, {})).items).toMatchObject([{ name: 'Riya Nair', admissionNo: '1' }]);
  expect((await server.getSentMessages()).sms).toMatchObject([{ to: '+919876543210', purpose: 'invite' }]);
});
