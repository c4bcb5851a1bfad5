import { createCourse, deleteCourse, listCourses, updateCourse } from '@chalkline/domain/courses';
import { getHome } from '@chalkline/domain/home';
import { deleteSection } from '@chalkline/domain/sections';
import { deleteUser } from '@chalkline/domain/users';
import { migrate } from '@chalkline/server/db/migrate';
import { routes } from '@chalkline/server/modules/index';
import { readSettings } from '@chalkline/server/settings';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addPublishedExam, createMark } from '../exams/fixtures';
import { test } from '../support/apiTest';

const course = { code: 'SCI5', title: 'Science' };
const withIdempotencyKey = { headers: { 'idempotency-key': 'key-1' } };

test('a repeated Idempotency-Key returns the first reply', async ({ school: { admin } }) => {
  const firstReply = await admin.call(createCourse, course, withIdempotencyKey);

  expect(await admin.call(createCourse, course, withIdempotencyKey)).toEqual(firstReply);
});

test('an Idempotency-Key reused with another body returns 409', async ({ school: { admin } }) => {
  await admin.call(createCourse, course, withIdempotencyKey);

  expect((await admin.send(createCourse, { ...course, code: 'SCI6' }, withIdempotencyKey)).status).toBe(409);
});

test('a PUT with a stale version returns 409', async ({ school }) => {
  const { id, version } = school.course;
  await school.admin.call(updateCourse, { id, version, title: 'Maths' });

  expect((await school.admin.send(updateCourse, { id, version, title: 'Arithmetic' })).status).toBe(409);
});

test('any page size yields every item once, in order', async ({ school: { admin } }) => {
  for (let index = 0; index < 20; index++)
    await admin.call(createCourse, { code: `C${index}`, title: `Title ${index % 3}` });
  const { items: expectedItems } = await admin.call(listCourses, {});

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 25 }), async (limit) => {
      const items = [];
      let after;
      do {
        const page = await admin.call(listCourses, { limit, after });
        items.push(...page.items);
        after = page.next;
      } while (after);
      expect(items).toEqual(expectedItems);
    }),
    { numRuns: 15 },
  );
});

test('sign-in is checked before the body', async ({ server }) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/courses',
    headers: { 'content-type': 'application/json' },
    payload: '{',
  });

  expect(response.statusCode).toBe(401);
});

test("today is the institution's date", async ({ server, school }) => {
  server.clock.setTime('2027-03-31T18:45:00Z');

  expect((await school.admin.call(getHome, {})).today).toBe('2027-04-01');
});

test('the OpenAPI document lists every route', async ({ server }) => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  const unlistedRoutes = routes.filter(
    ({ endpoint }) => !paths[endpoint.path.replace(/:(\w+)/g, '{$1}')]?.[endpoint.method.toLowerCase()],
  );

  expect(unlistedRoutes).toEqual([]);
});

test('the audit trail rejects deletes', async ({ server, school }) => {
  expect(() =>
    server.db.run('DELETE FROM auditTrail WHERE institutionId = ?', school.institution.id),
  ).toThrow('cannot be changed');
});

test('a database from a newer release is refused', async ({ server }) => {
  server.db.insert('migrations', { name: '999901010000_future.sql' });

  expect(() => migrate(server.db)).toThrow('newer Chalkline');
});

test('a plain HTTP service address is refused off loopback', () => {
  expect(() => readSettings({ SMS_URL: 'http://sms.example.test/send' })).toThrow('SMS_URL');
});

test('the audit trail rejects updates', async ({ server, school }) => {
  expect(() =>
    server.db.run(`UPDATE auditTrail SET reason = 'Edited' WHERE institutionId = ?`, school.institution.id),
  ).toThrow('cannot be changed');
});

test('a section, course or student that marks refer to is kept, saying why', async ({ school }) => {
  const student = await school.enrolStudent();
  await addPublishedExam(school, [createMark(student, 40)]);
  const responses = [
    await school.admin.send(deleteSection, { id: school.section.id }),
    await school.admin.send(deleteCourse, { id: school.course.id }),
    await school.admin.send(deleteUser, { id: student.userId }),
  ];
  expect(responses.map(({ status, body }) => [status, body.code])).toEqual(Array(3).fill([409, 'in_use']));
});
