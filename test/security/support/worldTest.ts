import { toRequest } from '@chalkline/domain/endpoint';
import { test as baseTest } from 'vitest';
import type { Example } from '../examples/example';
import { createWorld, type World } from '../fixtures/world';
import { getEndpoint } from './routeTable';

/** No request leaves a change behind, so the tests of a worker share one world. */
export const test = baseTest.extend<{ world: World }>({
  world: [
    async ({}, provide) => {
      const world = await createWorld();
      await provide(world);
      await world.close();
    },
    { scope: 'worker' },
  ],
});

export const getInput = (world: World, example: Example, ids = world.ids) =>
  example.buildInput(ids, world.credentials);

/** Options for `inject`. */
export function buildRequest({ route, file }: Example, input) {
  const endpoint = getEndpoint(route);
  const { method, path, rawBody } = endpoint;
  if (rawBody) return { method, url: path, payload: input.body, headers: input.headers };
  const { url, body } = toRequest(endpoint, input);
  if (!file) return { method, url, payload: body };
  const payload = new FormData();
  payload.append('file', new Blob([file.content]), file.name);
  return { method, url, payload };
}

export const sendRequest = ({ server, callers }: World, actor: string, request) =>
  server.app.inject({ ...request, headers: { ...callers[actor].headers, ...request.headers } });

/**
 * Sends `request`, calls `onSuccess` if it is accepted, and undoes its changes. `violations` lists
 * what no request may ever cause: a 5xx, a leak, a malformed error, or a write despite a refusal.
 */
export function probeRequest(world: World, actor: string, request, onSuccess?: () => Promise<void>) {
  const { runAndRestore, runAndRollBack, watchTables } = world.isolation;
  const runIsolated = request.url.startsWith('/imports') ? runAndRestore : runAndRollBack;
  return runIsolated(async () => {
    const listChangedTables = watchTables();
    const { statusCode: status, body } = await sendRequest(world, actor, request);
    const violations = world.secrets
      .findLeaks(body, world.callers[actor].user?.id)
      .map((description) => `leaked ${description}`);
    if (status < 400) await onSuccess?.();
    else {
      const { code, message } = JSON.parse(body);
      if (status >= 500 || !code || !message) violations.push(`returned ${status}: ${body}`);
      violations.push(...listChangedTables().map((table) => `changed ${table} despite status ${status}`));
    }
    return { status, body, violations };
  });
}
