import { previewAudience } from '@chalkline/domain/messages/audience';
import { getMessage, listMessages, listRecipients, sendMessage } from '@chalkline/domain/messages/messages';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';

const body = 'School closes at noon';

async function sendAndListRecipientIds(sender, audience: string[]) {
  const { id } = await sender.call(sendMessage, { audience, body });
  return (await sender.call(listRecipients, { id })).items.map((recipient) => recipient.id).sort();
}
const getFamilyIds = (student) => [student.userId, student.parent.user.id].sort();
const getSendStatus = async (sender, entry: string) =>
  (await sender.send(sendMessage, { audience: [entry], body })).status;

test('any mix of entries reaches their union, each person once, as the preview says', async ({ school }) => {
  const { admin, teacher, section } = school;
  const sectionB = await school.addSection('Class 5', 'B');
  const class6 = await school.addSection('Class 6', 'A');
  const elder = await school.enrolStudent();
  const sibling = await school.enrolStudent({ sectionId: sectionB.id, guardianPhone: elder.guardianPhone });
  const senior = await school.enrolStudent({ sectionId: class6.id });
  const idsByEntry = {
    all: [teacher.user.id, ...[elder, sibling, senior].flatMap(getFamilyIds)],
    staff: [teacher.user.id],
    'class: class 5': [elder, sibling].flatMap(getFamilyIds),
    [`section:${section.id}`]: getFamilyIds(elder),
    [`family:${senior.id}`]: getFamilyIds(senior),
    [`user:${senior.userId}`]: [senior.userId],
  };

  const audiences = fc.array(fc.constantFrom(...Object.keys(idsByEntry)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(audiences, async (audience) => {
      const expectedIds = [...new Set(audience.flatMap((entry) => idsByEntry[entry]))].sort();
      expect(await sendAndListRecipientIds(admin, audience)).toEqual(expectedIds);
      expect((await admin.call(previewAudience, { audience })).recipientCount).toBe(expectedIds.length);
    }),
    { numRuns: 30 },
  );
});

test('a student who joins later does not get an earlier message', async ({ school }) => {
  await school.enrolStudent();
  await school.teacher.call(sendMessage, { audience: [`section:${school.section.id}`], body });

  const lateJoiner = await school.enrolStudent();

  expect((await lateJoiner.client.call(listMessages, {})).items).toEqual([]);
});

test("a teacher's class is narrowed to the sections that they teach", async ({ school }) => {
  const taught = await school.enrolStudent();
  await school.enrolStudent({ sectionId: (await school.addSection('Class 5', 'B')).id });

  expect(await sendAndListRecipientIds(school.teacher, ['class:Class 5'])).toEqual(getFamilyIds(taught));
});

test('a teacher cannot reach families outside their sections', async ({ school }) => {
  const { teacher } = school;
  const taught = await school.enrolStudent();
  const other = await school.enrolStudent({ sectionId: (await school.addSection('Class 6', 'A')).id });

  expect(await getSendStatus(teacher, `user:${taught.parent.user.id}`)).toBe(200);
  expect(await getSendStatus(teacher, 'all')).toBe(403);
  expect(await getSendStatus(teacher, 'class:Class 6')).toBe(403);
  expect(await getSendStatus(teacher, `section:${other.sectionId}`)).toBe(403);
  expect(await getSendStatus(teacher, `family:${other.id}`)).toBe(404);
  expect(await getSendStatus(teacher, `user:${other.parent.user.id}`)).toBe(404);
});

test("another institution's ids are 404", async ({ server, school }) => {
  const student = await school.enrolStudent();
  const { admin } = await createSchool(server, { name: 'Other School' });

  for (const entry of [`section:${student.sectionId}`, `family:${student.id}`, `user:${student.userId}`]) {
    expect(await getSendStatus(admin, entry)).toBe(404);
  }
});

test('a family cannot start a thread', async ({ school }) => {
  const { parent } = await school.enrolStudent();

  expect(await getSendStatus(parent, `user:${school.teacher.user.id}`)).toBe(403);
});

test('a message that would reach nobody is 422 and is not stored', async ({ school }) => {
  expect(await getSendStatus(school.admin, `section:${school.section.id}`)).toBe(422);
  expect((await school.admin.call(listMessages, {})).items).toEqual([]);
});

test('a family does not learn which other individuals were addressed', async ({ school }) => {
  const { parent } = await school.enrolStudent();
  const other = await school.enrolStudent({ name: 'Olive Other' });
  const audience = [`user:${parent.user.id}`, `family:${other.id}`];
  const { id } = await school.admin.call(sendMessage, { audience, body });

  expect(await parent.call(getMessage, { id })).toMatchObject({
    audience: [audience[0]],
    audienceLabel: parent.user.name,
  });
});

test('a teacher reaches all staff', async ({ school: { teacher, admin } }) => {
  expect(await sendAndListRecipientIds(teacher, ['staff'])).toEqual([admin.user.id]);
});
