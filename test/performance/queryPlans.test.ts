import { jobs } from '@chalkline/server/modules/index';
import { expect } from 'vitest';
import { examples } from '../security/examples';
import { getInputSchema } from '../security/support/routeTable';
import { buildRequest, getInput, sendRequest, test } from '../security/support/worldTest';
import { findLargeScans, listLargeScans } from './scans';

/** No filter, then each value of each choice, flag or search field of a list, because each has its own SQL. */
function listFilterVariants(route: string): object[] {
  const properties = route.startsWith('GET') ? getInputSchema(route).properties : {};
  const filters = Object.entries(properties ?? {}).flatMap(([name, schema]) => {
    const isFlag = JSON.stringify(schema).includes('"boolean"');
    const values = name === 'q' ? ['Student'] : isFlag ? [true, false] : (schema.enum ?? []);
    return values.map((value) => ({ [name]: value }));
  });
  return [{}, ...filters];
}

test.for(examples)('$route scans no large table for $allowedActors', async (example, { world }) => {
  const { runAndRestore, runAndRollBack } = world.isolation;
  const runIsolated = example.route.includes(' /imports') ? runAndRestore : runAndRollBack;

  const scans = await findLargeScans(world.server.db, async () => {
    for (const filter of listFilterVariants(example.route)) {
      for (const actor of example.allowedActors) {
        const request = buildRequest(example, { ...getInput(world, example), ...filter });
        await runIsolated(() => sendRequest(world, actor, request));
      }
    }
  });

  expect(scans).toEqual([]);
});

test.for(jobs)('the job $name scans no large table', async (job, { world }) => {
  const { db, core } = world.server;

  const scans = await findLargeScans(db, () => world.isolation.runAndRollBack(async () => job.run(core)));

  expect(scans).toEqual([]);
});

test.for([
  { sql: 'SELECT * FROM marks m WHERE m.score > 50', expected: ['marks'] },
  { sql: 'SELECT count(*) FROM invoices', expected: ['invoices'] },
  { sql: 'SELECT id FROM books ORDER BY id DESC', expected: ['books'] },
  { sql: `SELECT * FROM marks WHERE examId = ''`, expected: [] },
  { sql: 'SELECT * FROM institutions', expected: [] },
])('$sql counts as a scan of $expected', ({ sql, expected }, { world }) => {
  expect(listLargeScans(world.server.db, sql)).toEqual(expected);
});
