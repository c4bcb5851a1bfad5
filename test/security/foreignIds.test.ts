import { afterAll, expect } from 'vitest';
import { examples } from './examples';
import { listIdNames, type Example } from './examples/example';
import type { World } from './fixtures/world';
import { family, sectionTeachers, users } from './support/actors';
import { listFields } from './support/fields';
import { endpointsByRoute } from './support/routeTable';
import { buildRequest, getInput, probeRequest, test } from './support/worldTest';

/** Whose ids are substituted, who must not reach them, and the statuses that refuse them. */
const scopes = [
  { idsName: 'foreignIds', actors: users.filter((actor) => actor !== 'trustAdmin'), statuses: [404] },
  { idsName: 'otherSectionIds', actors: [...sectionTeachers, ...family], statuses: [403, 404, 422] },
  { idsName: 'classmateIds', actors: family, statuses: [404] },
];

/** For each id in the example, wherever it stands, the input with only that id taken from `otherIds`. */
const listSubstitutedInputs = (world: World, example: Example, otherIds: World['ids']) =>
  listIdNames(example)
    .filter((name) => otherIds[name] !== world.ids[name])
    .map((name) => getInput(world, example, { ...world.ids, [name]: otherIds[name] }));

const scopedExamples = examples.filter(
  (example) => listIdNames(example).length > 0 && !example.allowedActors.includes('signedOut'),
);

let requestCount = 0;
afterAll(() => console.info(`Foreign ids: ${requestCount} requests`));

test('every field that refers to a record is in an example', ({ world }) => {
  const missingFields = [...endpointsByRoute.keys()].flatMap((route) => {
    const json = examples
      .filter((example) => example.route === route)
      .map((example) => JSON.stringify(getInput(world, example)))
      .join();
    return listFields(route)
      .map(({ path }) => String(path.at(-1)))
      .filter(
        (name) =>
          /(Ids?|Url|Weights)$|^(audience|files|documents)$/.test(name) && !json.includes(`"${name}":`),
      )
      .map((name) => `${route} ${name}`);
  });

  expect(missingFields).toEqual([]);
});

test.for(scopedExamples)(
  '$route refuses each id from outside the scope of $allowedActors',
  async (example, { world }) => {
    const failures = [];
    for (const { idsName, actors, statuses } of scopes) {
      for (const input of listSubstitutedInputs(world, example, world[idsName])) {
        for (const actor of actors.filter((name) => example.allowedActors.includes(name))) {
          const { status, body, violations } = await probeRequest(world, actor, buildRequest(example, input));
          // Any person of the institution is a valid list filter, which then matches nothing.
          const isEmptyList = idsName !== 'foreignIds' && body === '{"items":[],"next":null}';
          if (!statuses.includes(status) && !isEmptyList) violations.push(`got ${status}`);
          failures.push(
            ...violations.map((violation) => `${actor}, ${idsName}, ${JSON.stringify(input)}: ${violation}`),
          );
          requestCount += 1;
        }
      }
    }

    expect(failures).toEqual([]);
  },
);
