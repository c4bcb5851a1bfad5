import { createApplication, getApplication } from '@chalkline/domain/admissions';
import { createEvent, listEvents } from '@chalkline/domain/events/events';
import { getFeeHead } from '@chalkline/domain/fees/heads';
import { generateInvoices } from '@chalkline/domain/fees/invoices';
import { updateSection } from '@chalkline/domain/sections';
import { expect } from 'vitest';
import { addHead, toPaise } from '../fees/support';
import { test } from '../support/apiTest';
import type { School } from '../support/school';

const renameClass = ({ admin, section }: School) =>
  admin.call(updateSection, { id: section.id, className: 'Grade 5' });

test('a renamed class bills its fee heads to those not yet billed', async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  await school.admin.call(generateInvoices, { className: 'Class 5' });
  await school.enrolStudent({ name: 'Late Joiner' });

  await renameClass(school);

  expect((await school.admin.call(generateInvoices, { className: 'Grade 5' })).invoiceCount).toBe(1);
});

test('fee heads stay with a class that still has a section', async ({ school }) => {
  await school.addSection('Class 5', 'B');
  const { id } = await addHead(school);

  await renameClass(school);

  expect((await school.admin.call(getFeeHead, { id })).className).toBe('Class 5');
});

test("a section merged into another class pays only that class's heads", async ({ school }) => {
  await school.enrolStudent();
  await addHead(school);
  await addHead(school, { className: 'Grade 5', amount: toPaise(700) });

  await renameClass(school);

  expect((await school.admin.call(generateInvoices, { className: 'Grade 5' })).total).toBe(toPaise(700));
});

test('a renamed class keeps its events', async ({ school }) => {
  const { parent } = await school.enrolStudent();
  const period = { start: '2026-07-10T09:00', end: '2026-07-10T10:00' };
  await school.admin.call(createEvent, { title: 'Trip', venue: '', audience: ['class:class 5'], ...period });

  await renameClass(school);

  expect((await parent.call(listEvents, {})).items).toMatchObject([{ audienceLabel: 'Grade 5' }]);
});

test('a renamed class keeps its open applications', async ({ school }) => {
  const fields = { applicantName: 'Riya', className: 'Class 5', guardianPhone: '9876543210' };
  const { id } = await school.admin.call(createApplication, fields);

  await renameClass(school);

  expect((await school.admin.call(getApplication, { id })).className).toBe('Grade 5');
});

test('a class typed with repeated spaces is the same class', async ({ school }) => {
  const section = await school.addSection('Class  5', 'B');
  await school.enrolStudent({ sectionId: section.id });
  await addHead(school);

  expect((await school.admin.call(generateInvoices, { className: 'Class 5' })).invoiceCount).toBe(1);
});
