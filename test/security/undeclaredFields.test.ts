import { takesJson } from '@chalkline/domain/endpoint';
import { expect } from 'vitest';
import { examples } from './examples';
import { getEndpoint, getInputSchema } from './support/routeTable';
import { buildRequest, getInput, probeRequest, test } from './support/worldTest';

const marker = 'undeclared-value';

test('no route stores a field that its schema does not declare', async ({ world }) => {
  const { db } = world.server;
  const columnNames = db.column(
    `SELECT DISTINCT c.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'`,
  );
  const failures = [];

  for (const example of examples.filter(({ route }) => takesJson(getEndpoint(route)))) {
    const { properties } = getInputSchema(example.route);
    const request = buildRequest(example, getInput(world, example));
    for (const name of columnNames) if (!(name in properties)) request.payload[name] = marker;
    const { status } = await probeRequest(world, example.allowedActors[0], request, async () => {
      if (db.connection.serialize().includes(marker)) failures.push(`${example.route} stored the marker`);
    });
    // A column that cannot hold text would fail the request instead.
    if (status !== 200) failures.push(`${example.route} returned ${status}`);
  }

  expect(failures).toEqual([]);
});

test('the same check finds a declared field', async ({ world }) => {
  let isStored = false;
  await probeRequest(
    world,
    'student',
    { method: 'PUT', url: '/me', payload: { pushToken: marker } },
    async () => {
      isStored = world.server.db.connection.serialize().includes(marker);
    },
  );

  expect(isStored).toBe(true);
});
