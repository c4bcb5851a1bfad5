import {
  acceptApplication,
  createApplication,
  enrolApplicant,
  listApplications,
  rejectApplication,
} from '@chalkline/domain/admissions';
import { recordLeaving } from '@chalkline/domain/leaving';
import { findGuardian, getStudent, listStudents } from '@chalkline/domain/students';
import { listInvites } from '@chalkline/domain/users';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool, type School } from '../support/school';
import { createTestServer } from '../support/testServer';

const application = { applicantName: 'Riya Nair', className: 'Class 5', guardianPhone: '98765 43210' };

async function createAcceptedApplication({ admin, section }: School) {
  const { id } = await admin.call(createApplication, application);
  await admin.call(acceptApplication, { id });
  return { id, sectionId: section.id, dob: '2015-03-25' };
}

test('an accepted application has no admission number', async ({ school }) => {
  await createAcceptedApplication(school);

  expect(await school.admin.call(listApplications, {})).toMatchObject({
    items: [{ admissionNo: null }],
    counts: { accepted: 1 },
  });
});

test('a rejection with a blank note is refused', async ({ school: { admin } }) => {
  const { id } = await admin.call(createApplication, application);

  expect((await admin.send(rejectApplication, { id, note: '   ' })).status).toBe(422);
});

test('a submitted application cannot be enrolled', async ({ school: { admin, section } }) => {
  const { id } = await admin.call(createApplication, application);

  expect((await admin.send(enrolApplicant, { id, sectionId: section.id, dob: '2015-03-25' })).status).toBe(
    409,
  );
});

test('enrolling twice gives one admission number and one invite', async ({ server, school }) => {
  const enrolment = await createAcceptedApplication(school);

  const first = await school.admin.call(enrolApplicant, enrolment);
  const second = await school.admin.call(enrolApplicant, enrolment);

  expect(second.admissionNo).toBe(first.admissionNo);
  expect((await server.getSentMessages()).sms).toHaveLength(1);
});

test('a refused enrolment does not consume an admission number', async ({ school }) => {
  const enrolment = await createAcceptedApplication(school);
  await school.admin.send(enrolApplicant, { ...enrolment, phone: application.guardianPhone });

  expect((await school.enrolStudent()).admissionNo).toBe('1');
});

test('an invite does not name the child', async ({ server, school }) => {
  await school.enrolStudent({ name: 'Riya Nair' });

  expect((await server.getSentMessages()).sms[0].text).not.toContain('Riya');
});

test('siblings share one parent', async ({ school }) => {
  const { parent, guardianPhone } = await school.enrolStudent({ name: 'Elder' });
  await school.enrolStudent({ name: 'Younger', guardianPhone });

  expect((await parent.call(listStudents, {})).items).toMatchObject([{ name: 'Elder' }, { name: 'Younger' }]);
});

test('an invite reports a channel that is not set up', async () => {
  const server = await createTestServer({ parts: { sms: undefined } });
  onTestFinished(() => server.close());
  const school = await createSchool(server);
  const { parent } = await school.enrolStudent();

  const { items } = await school.admin.call(listInvites, { id: parent.user.id });

  expect(items.find(({ channel }) => channel === 'sms').status).toBe('off');
});

test.for([acceptApplication, rejectApplication])(
  '$path takes a submitted application through review',
  async (endpoint, { server, school: { admin } }) => {
    const { id } = await admin.call(createApplication, application);
    const { status } = await admin.call(endpoint, { id, note: 'The class is full' });
    expect(server.db.column(`SELECT after ->> 'status' FROM auditTrail WHERE recordId = ?`, id)).toEqual([
      'review',
      status,
    ]);
  },
);

test('a rejected application cannot be enrolled', async ({ school: { admin, section } }) => {
  const { id } = await admin.call(createApplication, application);
  await admin.call(rejectApplication, { id, note: 'The class is full' });
  expect((await admin.send(enrolApplicant, { id, sectionId: section.id, dob: '2015-03-25' })).status).toBe(
    409,
  );
});

test("a guardian's invite goes by SMS and by e-mail", async ({ server, school }) => {
  const { email, phone } = (await school.enrolStudent()).parent.user;
  const sent = await server.getSentMessages();
  expect([...sent.sms, ...sent.email].map(({ to }) => to)).toEqual(expect.arrayContaining([phone, email]));
});

test('each institution numbers its admissions in order from 1', async ({ server, school }) => {
  const students = [
    await school.enrolStudent(),
    await (await createSchool(server)).enrolStudent(),
    await school.enrolStudent(),
  ];
  expect(students.map(({ admissionNo }) => admissionNo)).toEqual(['1', '1', '2']);
});

test("a leaver's admission number is not reused", async ({ school }) => {
  await school.admin.call(recordLeaving, { id: (await school.enrolStudent()).id, reason: 'Moved away' });
  expect((await school.enrolStudent()).admissionNo).toBe('2');
});

test.for([null, '2026-06-15'])(
  'a first membership enrolled with startsOn=%s keeps it',
  async (startsOn, { school }) => {
    const { studentId } = await school.admin.call(enrolApplicant, {
      ...(await createAcceptedApplication(school)),
      startsOn,
    });
    expect((await school.admin.call(getStudent, { id: studentId })).memberships).toMatchObject([
      { startsOn },
    ]);
  },
);

test("looking up a guardian's number gives the parent and their children", async ({ school }) => {
  await school.enrolStudent({ name: 'Elder', guardianPhone: '+919876543210' });
  expect((await school.admin.call(findGuardian, { phone: '98765 43210' })).items).toMatchObject([
    { name: 'Parent of Elder', children: ['Elder'] },
  ]);
});
