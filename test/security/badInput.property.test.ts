import { takesJson } from '@chalkline/domain/endpoint';
import fc from 'fast-check';
import { afterAll, describe, expect } from 'vitest';
import { examples } from './examples';
import type { Example } from './examples/example';
import type { World } from './fixtures/world';
import { listEdgeValues, listValuesPastLimits } from './support/edgeValues';
import { getField, listFields, listPathFields, setField, type Field } from './support/fields';
import { endpointsByRoute, getEndpoint, listPathParams } from './support/routeTable';
import { buildRequest, getInput, probeRequest, sendRequest, test } from './support/worldTest';

type Mutation = [path: Field['path'], value: unknown];

const randomRunCount = Number(process.env.FUZZ_RUNS ?? 10);
const listAllFields = (route: string) => [...listPathFields(route), ...listFields(route)];
const fuzzedExamples = examples.filter(
  ({ route }, index) =>
    examples.findIndex((other) => other.route === route) === index && listAllFields(route).length > 0,
);

// A wrong password or code is refused, and must still be counted.
const isAttemptCount = (violation: string) =>
  /^changed (attempts|signInCodes) despite status 401/.test(violation);

/** An accepted extreme must not break the pages that show it: its collection's list, and Home. */
async function assertStillReadable(world: World, actor: string, route: string) {
  for (const url of [`/${route.split('/')[1]}`, '/home']) {
    if (endpointsByRoute.has(`GET ${url}`))
      expect((await sendRequest(world, actor, { url })).statusCode, url).toBeLessThan(500);
  }
}

let inputCount = 0;
let acceptedCount = 0;
afterAll(() =>
  console.info(`Bad input: ${inputCount} inputs to ${fuzzedExamples.length} routes, ${acceptedCount} valid`),
);

/** Sends the example with `mutations` applied, asserts that nothing is violated, and returns the status. */
async function sendMutated(world: World, example: Example, actorIndex: number, mutations: Mutation[]) {
  const { route, allowedActors } = example;
  const isInUrl = ([name]: Field['path']) =>
    !takesJson(getEndpoint(route)) || listPathParams(route).includes(name);
  const toUrlText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
  const input = mutations.reduce(
    (target, [path, value]) => setField(target, path, isInUrl(path) ? toUrlText(value) : value),
    getInput(world, example),
  );
  const actor = allowedActors[actorIndex % allowedActors.length];
  const { status, violations } = await probeRequest(world, actor, buildRequest(example, input), async () => {
    acceptedCount += 1;
    if (!route.startsWith('GET')) await assertStillReadable(world, actor, route);
  });
  inputCount += 1;
  if (status === 429) violations.push('was rate limited, so the input went untested');
  expect(
    violations.filter((violation) => !isAttemptCount(violation)),
    `${actor} ${JSON.stringify(mutations).slice(0, 200)}`,
  ).toEqual([]);
  return status;
}

const getValidItem = (world: World, example: Example, { path }: Field) =>
  getField(getInput(world, example), [...path, 0]);

test('every text and list in a request has a maximum length', () => {
  const isUnbounded = ({ schema }: Field) =>
    schema.type === 'array'
      ? !schema.maxItems
      : schema.type === 'string' && !schema.maxLength && !schema.enum && /[+*]/.test(schema.pattern ?? '*');

  const unboundedFields = [...endpointsByRoute.keys()].flatMap((route) =>
    listFields(route)
      .filter(isUnbounded)
      .map(({ path }) => `${route} ${path.join('.')}`),
  );

  expect(unboundedFields).toEqual([]);
});

describe.for(fuzzedExamples)('$route', (example) => {
  const fields = listAllFields(example.route);
  const limitedFields = fields.filter(({ schema }) => listValuesPastLimits(schema, null).length > 0);

  test('an edge value in one field causes no server error, leak or partial write', async ({ world }) => {
    const mutations = fields.flatMap((field) =>
      listEdgeValues(field, getValidItem(world, example, field)).map((value) => [field.path, value]),
    );
    for (const [index, mutation] of mutations.entries()) await sendMutated(world, example, index, [mutation]);
  });

  test('random values in several fields cause no server error, leak or partial write', async ({ world }) => {
    const mutation = fc.constantFrom(...fields).chain((field) => {
      const edgeValue = fc.constantFrom(...listEdgeValues(field, getValidItem(world, example, field)));
      const typedValue =
        field.schema.type === 'string' ? fc.string({ unit: 'binary' }) : fc.nat(field.schema.maximum ?? 100);
      return fc.tuple(
        fc.constant(field.path),
        fc.oneof(edgeValue, typedValue, fc.jsonValue({ maxDepth: 2 })),
      );
    });
    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        async (actorIndex, mutations) => {
          await sendMutated(world, example, actorIndex, mutations);
        },
      ),
      { numRuns: randomRunCount },
    );
  });

  if (limitedFields.length === 0) return;

  test('a value past a limit is 422', async ({ world }) => {
    for (const field of limitedFields) {
      for (const value of listValuesPastLimits(field.schema, getValidItem(world, example, field)))
        expect(await sendMutated(world, example, 0, [[field.path, value]]), field.path.join('.')).toBe(422);
    }
  });
});
