import { downloadFile, uploadFile } from '@chalkline/domain/files';
import type { Input } from '@chalkline/domain/endpoint';
import { getHome } from '@chalkline/domain/home';
import * as api from '@chalkline/domain/training/modules';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { listOverdueModules } from '@chalkline/server/modules/training/progress';
import { expect } from 'vitest';
import {
  addOutcome,
  addPublishedExam,
  createComponent,
  createMark,
  enrolStudents,
  publishCorrection,
} from '../exams/fixtures';
import { test } from '../support/apiTest';
import type { School } from '../support/school';

const addModule = ({ teacher, section }: School, overrides: Partial<Input<typeof api.createModule>> = {}) =>
  teacher.call(api.createModule, {
    sectionId: section.id,
    title: 'Fractions',
    bodyMd: '# Halves',
    ...overrides,
  });

/** Publishes 20/50, 40/50 and an absence on one outcome, and posts a module for that outcome. */
async function addOutcomeModule(school: School) {
  const [below, reached, absent] = await enrolStudents(school, 3);
  const outcome = await addOutcome(school);
  const publishScore = (score: number) =>
    addPublishedExam(school, [createMark(below, score), createMark(reached, 40), createMark(absent, null)], {
      components: [createComponent(outcome.id)],
    });
  const exam = await publishScore(20);
  const { id } = await addModule(school, { outcomeId: outcome.id });
  const listAssignees = async () => (await school.teacher.call(api.listAssignees, { id })).items;
  return { below, exam, publishScore, listAssignees };
}

test('a parent and their child together count as one completion', async ({ school }) => {
  const [student] = await enrolStudents(school, 2);
  const { id } = await addModule(school);

  await student.client.call(api.completeModule, { id });
  await student.parent.call(api.completeModule, { id, studentId: student.id });

  expect(await school.teacher.call(api.getModule, { id })).toMatchObject({
    completedCount: 1,
    pendingCount: 1,
    completedBy: [student.id],
  });
});

test('a completion can be undone', async ({ school }) => {
  const { client } = await school.enrolStudent();
  const { id } = await addModule(school);
  await client.call(api.completeModule, { id });

  expect((await client.call(api.completeModule, { id, completed: false })).completedCount).toBe(0);
});

test('a family does not learn which classmates have completed a module', async ({ school }) => {
  const [student, classmate] = await enrolStudents(school, 2);
  const { id } = await addModule(school);
  await classmate.client.call(api.completeModule, { id });

  expect((await student.parent.call(api.getModule, { id })).completedBy).toEqual([]);
});

test('a module for some students, and its file, are hidden from their classmates', async ({ school }) => {
  const [assigned, classmate] = await enrolStudents(school, 2);
  const file = await school.teacher.call(uploadFile, {}, { file: { name: 'notes.txt', content: 'Notes' } });
  const { id } = await addModule(school, { studentIds: [assigned.id], files: [file.url] });
  const getAccess = async ({ parent }: typeof assigned) => [
    (await parent.call(api.listModules, { sectionId: school.section.id })).items.length,
    (await parent.send(api.getModule, { id })).status,
    (await parent.send(api.completeModule, { id })).status,
    (await parent.send(downloadFile, { id: file.id, name: 'notes.txt' })).status,
  ];

  expect(await getAccess(assigned)).toEqual([1, 200, 200, 200]);
  expect(await getAccess(classmate)).toEqual([0, 404, 404, 404]);
});

test('faculty post only to sections they teach', async ({ school }) => {
  await expect(addModule({ ...school, teacher: await school.addStaff() })).rejects.toThrow('403');
});

test("a family's Home counts the modules left, with the earliest due date", async ({ school }) => {
  const { client } = await school.enrolStudent();
  const completed = await addModule(school, { dueDate: '2026-07-02' });
  await addModule(school, { dueDate: '2026-07-09' });
  await addModule(school);
  await client.call(api.completeModule, { id: completed.id });

  expect((await client.call(getHome, {})).exams.incompleteModules).toEqual({
    count: 2,
    firstDueDate: '2026-07-09',
  });
});

test('a module is overdue from the day after its due date', async ({ server, school }) => {
  const student = await school.enrolStudent();
  await addModule(school, { dueDate: '2026-07-01' });
  const { id } = await addModule(school, { dueDate: '2026-06-30' });

  const overdueModules = listOverdueModules(scopedTo(server.core, school.institution.id), [
    school.section.id,
  ]);

  expect(overdueModules).toMatchObject([{ id, pendingStudentIds: [student.id] }]);
});

test('a module for an outcome goes to the students below target', async ({ school }) => {
  const { below, listAssignees } = await addOutcomeModule(school);

  expect(await listAssignees()).toMatchObject([{ id: below.id, percentBefore: 40, percentAfter: null }]);
});

test('the next published exam gives attainment before and after', async ({ school }) => {
  const { publishScore, listAssignees } = await addOutcomeModule(school);

  await publishScore(45);

  expect(await listAssignees()).toMatchObject([{ percentBefore: 40, percentAfter: 65, reachedAfter: true }]);
});

test('correcting an earlier exam changes the figure before and gives none after', async ({ school }) => {
  const { below, exam, listAssignees } = await addOutcomeModule(school);

  await publishCorrection(school, exam.id, [createMark(below, 25)]);

  expect(await listAssignees()).toMatchObject([{ percentBefore: 50, percentAfter: null }]);
});
