import { listStudents } from '@chalkline/domain/students';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

const countSegments = ({ db }) => db.number('SELECT count(DISTINCT segid) FROM userSearch_idx');

test('the daily job merges the search index into one segment', async ({ server, school }) => {
  await school.enrolStudent();
  expect(countSegments(server)).toBeGreaterThan(1);

  await server.timer.runAll();

  expect(countSegments(server)).toBe(1);
});

test('a merged index finds the same students', async ({ server, school }) => {
  await school.enrolStudent({ name: 'Asha Rao' });
  await school.enrolStudent({ name: 'Bina Shah' });

  await server.timer.runAll();

  expect((await school.admin.call(listStudents, { q: 'asha' })).items).toMatchObject([{ name: 'Asha Rao' }]);
});
