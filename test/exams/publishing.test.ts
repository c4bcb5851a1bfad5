import * as api from '@chalkline/domain/exams/exams';
import { getMarkSheet, saveMarks, submitMarks } from '@chalkline/domain/exams/marks';
import { getHome } from '@chalkline/domain/home';
import { listResults } from '@chalkline/domain/results/results';
import { routes } from '@chalkline/server/modules/index';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import type { TestServer } from '../support/testServer';
import {
  addExam,
  addOutcome,
  addPublishedExam,
  createComponent,
  createMark,
  enrolStudents,
  publishCorrection,
} from './fixtures';

const listNoticeSubjects = (server: TestServer, userId: string) =>
  server.db.column(
    'SELECT subject FROM messages m JOIN messageRecipients r ON r.messageId = m.id WHERE r.userId = ? ORDER BY m.id',
    userId,
  );

test('only a submitted sheet is published', async ({ school }) => {
  const { id } = await addExam(school);
  await school.teacher.call(saveMarks, { id, marks: [createMark(await school.enrolStudent(), 10)] });

  expect((await school.admin.send(api.publishExam, { id })).status).toBe(409);
});

test("the office's Home counts the sheets to publish", async ({ school }) => {
  const { id } = await addExam(school);
  await school.teacher.call(submitMarks, { id, marks: [createMark(await school.enrolStudent(), 10)] });

  expect((await school.admin.call(getHome, {})).exams.toPublishCount).toBe(1);
});

test('no GET route gives a family a mark before it is published', async ({ school }) => {
  const { admin, teacher, section } = school;
  const student = await school.enrolStudent();
  const outcome = await addOutcome(school);
  const { id } = await addExam(school, { components: [createComponent(outcome.id, 'Written', 100)] });
  async function listPathsShowingMark() {
    const paths = new Set<string>();
    for (const { endpoint } of routes.filter(
      (route) => route.endpoint.method === 'GET' && route.endpoint.access !== 'public',
    )) {
      for (const recordId of [id, student.id, section.id]) {
        const { body } = await student.parent.send(endpoint, { id: recordId, outcomeId: outcome.id });
        if (JSON.stringify(body).includes('73.25')) paths.add(endpoint.path);
      }
    }
    return [...paths];
  }

  await teacher.call(submitMarks, { id, marks: [createMark(student, 73.25)] });
  expect(await listPathsShowingMark()).toEqual([]);
  await admin.call(api.sendExamBack, { id, note: 'Is 73.25 right?' });
  expect(await listPathsShowingMark()).toEqual([]);
  await teacher.call(submitMarks, { id });
  await admin.call(api.publishExam, { id });
  expect(await listPathsShowingMark()).toContain('/students/:id/results');
});

test('the database refuses to change a published sheet', async ({ server, school }) => {
  const outcome = await addOutcome(school);
  await addPublishedExam(school, [createMark(await school.enrolStudent(), 10)], {
    components: [createComponent(outcome.id)],
  });

  for (const sql of [
    'UPDATE marks SET score = 11',
    'INSERT OR REPLACE INTO marks SELECT examId, studentId, position, 11 FROM marks',
    'INSERT INTO marks SELECT * FROM marks WHERE true ON CONFLICT DO UPDATE SET score = 11',
    'DELETE FROM marks',
    'UPDATE outcomeWeights SET weight = 2',
    'UPDATE examComponents SET maxMarks = 20',
    `UPDATE exams SET status = 'marking'`,
    'DELETE FROM exams',
  ]) {
    expect(() => server.db.run(sql), sql).toThrow(/cannot be changed|locked/);
  }
});

test('a corrected sheet opens prefilled and stays hidden from the family', async ({ school }) => {
  const student = await school.enrolStudent();
  const original = await addPublishedExam(school, [createMark(student, 30)]);

  const { id } = await school.admin.call(api.reviseExam, { id: original.id, reason: 'Totalled wrongly' });

  expect((await school.teacher.call(getMarkSheet, { id })).marks).toMatchObject([{ score: 30 }]);
  expect((await student.client.call(api.listExams, {})).items).toMatchObject([{ id: original.id }]);
});

test('a published correction replaces the result and leaves the first sheet as it was', async ({
  school,
}) => {
  const student = await school.enrolStudent();
  const original = await addPublishedExam(school, [createMark(student, 30)]);

  await publishCorrection(school, original.id, [createMark(student, 38)]);

  const { items } = await student.client.call(listResults, { id: student.id });
  expect(items).toMatchObject([{ corrected: true, marks: [{ score: 38 }] }]);
  expect(await school.admin.call(getMarkSheet, { id: original.id })).toMatchObject({
    status: 'published',
    marks: [{ score: 30 }],
  });
});

test('an exam has one open corrected sheet at a time', async ({ school }) => {
  const { admin } = school;
  const { id } = await addPublishedExam(school, [createMark(await school.enrolStudent(), 30)]);
  const revision = await admin.call(api.reviseExam, { id, reason: 'First' });

  expect((await admin.send(api.reviseExam, { id, reason: 'Second' })).status).toBe(409);
  await admin.call(api.deleteExam, { id: revision.id });
  expect((await admin.send(api.reviseExam, { id, reason: 'Second' })).status).toBe(200);
});

test('publishing notifies every family, and a correction only those whose marks changed', async ({
  server,
  school,
}) => {
  const [corrected, unchanged] = await enrolStudents(school, 2);
  const { id } = await addPublishedExam(school, [createMark(corrected, 30), createMark(unchanged, 20)]);

  await publishCorrection(school, id, [createMark(corrected, 38)]);

  expect(listNoticeSubjects(server, corrected.parent.user.id)).toEqual([
    'Results published: Mathematics',
    'Results corrected: Mathematics',
  ]);
  expect(listNoticeSubjects(server, unchanged.userId)).toEqual(['Results published: Mathematics']);
});

test('every write to a published exam is 409', async ({ school }) => {
  const student = await school.enrolStudent();
  const { id } = await addPublishedExam(school, [createMark(student, 30)]);
  const input = { id, marks: [createMark(student, 38)], note: 'Check again', name: 'Renamed' };

  for (const endpoint of [saveMarks, submitMarks, api.updateExam, api.sendExamBack, api.deleteExam])
    expect((await school.admin.send(endpoint, input)).status, endpoint.path).toBe(409);
});

test('a corrected sheet needs a reason', async ({ school }) => {
  const { id } = await addPublishedExam(school, [createMark(await school.enrolStudent(), 30)]);
  expect((await school.admin.send(api.reviseExam, { id, reason: ' ' })).status).toBe(422);
});
