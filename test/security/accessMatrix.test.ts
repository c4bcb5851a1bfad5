import { isDeepStrictEqual } from 'node:util';
import { afterAll, expect } from 'vitest';
import { examples } from './examples';
import { listIdNames, type Example } from './examples/example';
import type { World } from './fixtures/world';
import { everyone, unauthenticated } from './support/actors';
import { endpointsByRoute } from './support/routeTable';
import { buildRequest, getInput, probeRequest, sendRequest, test } from './support/worldTest';

function listExpectedStatuses(world: World, example: Example, actor: string): number[] {
  const { allowedActors, forbiddenActors } = example;
  const namesRecord = listIdNames(example).length > 0;
  // A request that names no record acts on the caller's own institution.
  if (allowedActors.includes(actor === 'foreignAdmin' && !namesRecord ? 'admin' : actor)) return [200];
  if (unauthenticated.includes(actor)) return [401];
  if (forbiddenActors?.includes(actor)) return [403];
  const getGrant = (name: string) => [world.callers[name].user?.role, world.callers[name].user?.duties];
  const hasAllowedRole = allowedActors.some((name) => isDeepStrictEqual(getGrant(name), getGrant(actor)));
  if (hasAllowedRole) return [404];
  return namesRecord ? [403, 404] : [403];
}

afterAll(() => {
  console.info(
    `Access matrix: ${endpointsByRoute.size} routes × ${everyone.length} callers, ` +
      `${examples.length} examples, ${examples.length * everyone.length} requests`,
  );
});

test('every route has an example', () => {
  const coveredRoutes = new Set(examples.map(({ route }) => route));

  expect([...endpointsByRoute.keys()].filter((route) => !coveredRoutes.has(route))).toEqual([]);
});

test.for(examples)('$route succeeds only for $allowedActors', async (example, { world }) => {
  const failures = [];
  for (const actor of everyone) {
    const request = buildRequest(example, getInput(world, example));
    const { status, body, violations } = await probeRequest(world, actor, request);
    const expected = listExpectedStatuses(world, example, actor);
    if (!expected.includes(status))
      violations.push(`expected ${expected}, got ${status}: ${body.slice(0, 120)}`);
    failures.push(...violations.map((violation) => `${actor}: ${violation}`));
  }

  expect(failures).toEqual([]);
});

test.for([
  { url: '/students', actor: 'classmate', expectedLeak: "a family's name or contact" },
  { url: '/invoices', actor: 'teacher', expectedLeak: "a family's fees" },
  { url: '/payslips', actor: 'libraryAdmin', expectedLeak: 'a salary' },
  { url: '/courses', actor: 'trustAdmin', expectedLeak: "an institution's record" },
  { url: '/me', actor: 'foreignAdmin', expectedLeak: 'another institution' },
])(
  "the office's reply to $url would count as a leak to $actor",
  async ({ url, actor, expectedLeak }, { world }) => {
    const { body } = await sendRequest(world, 'admin', { url });

    expect(world.secrets.findLeaks(body, world.callers[actor].user.id)).toContain(expectedLeak);
  },
);

test('a write is detected, and then undone', async ({ world }) => {
  const listChangedTables = world.isolation.watchTables();

  await probeRequest(
    world,
    'admin',
    { method: 'DELETE', url: `/holidays/${world.ids.holiday}` },
    async () => {
      expect(listChangedTables()).toEqual(['holidays']);
    },
  );

  expect.assertions(2);
  expect(listChangedTables()).toEqual([]);
});
