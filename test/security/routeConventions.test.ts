import { waitForImports } from '@chalkline/server/modules/imports/runner';
import { expect } from 'vitest';
import { examples } from './examples';
import { getEndpoint, getInputSchema } from './support/routeTable';
import { buildRequest, getInput, probeRequest, sendRequest, test } from './support/worldTest';

const routeExamples = [...new Map(examples.map((example) => [example.route, example])).values()];
const listExamples = (method: string) => routeExamples.filter(({ route }) => route.startsWith(method));

test('every signed-in POST repeated with its Idempotency-Key gives the first reply and changes nothing', async ({
  world,
}) => {
  const failures = [];
  const countWrites = () => world.server.db.number('SELECT total_changes()');
  for (const example of listExamples('POST').filter(
    ({ route }) => !route.includes('/auth/') && getEndpoint(route).access !== 'public',
  )) {
    const [actor] = example.allowedActors;
    const buildKeyedRequest = () => ({
      ...buildRequest(example, getInput(world, example)),
      headers: { 'idempotency-key': 'key-1' },
    });
    let repeat;
    const first = await probeRequest(world, actor, buildKeyedRequest(), async () => {
      // An import's background work also writes.
      await waitForImports(world.server.core);
      const writeCount = countWrites();
      const { body } = await sendRequest(world, actor, buildKeyedRequest());
      await waitForImports(world.server.core);
      repeat = { body, hasWritten: countWrites() > writeCount };
    });
    if (repeat?.body !== first.body || repeat.hasWritten) failures.push(example.route);
  }
  expect(failures).toEqual([]);
});

test('every PUT of a record with a version refuses a stale one', async ({ world }) => {
  const failures = [];
  // PUT /me sets a device's token and single switches, and leaves the account's version as it is.
  for (const example of listExamples('PUT').filter(({ route }) => route !== 'PUT /me')) {
    const request = buildRequest(example, { ...getInput(world, example), version: 999 });
    const { status, body } = await probeRequest(world, example.allowedActors[0], request);
    if (status !== 409 && (status !== 200 || 'version' in JSON.parse(body))) failures.push(example.route);
  }
  expect(failures).toEqual([]);
});

test('every paged list gives the same items one by one as in one page', async ({ world }) => {
  for (const example of listExamples('GET').filter(({ route }) => getInputSchema(route).properties.limit)) {
    async function requestPage(paging: object) {
      const request = buildRequest(example, { ...getInput(world, example), ...paging });
      return (await sendRequest(world, example.allowedActors[0], request)).json();
    }
    const { items: expectedItems } = await requestPage({ limit: 200 });
    const pages = [await requestPage({ limit: 1 })];
    while (pages.at(-1).next && pages.length < 200)
      pages.push(await requestPage({ limit: 1, after: pages.at(-1).next }));
    expect
      .soft(
        pages.flatMap(({ items }) => items.slice(0, 1)),
        example.route,
      )
      .toEqual(expectedItems);
  }
});
