import { takesJson } from '@chalkline/domain/endpoint';
import { expect } from 'vitest';
import { test as apiTest } from '../support/apiTest';
import { examples } from './examples';
import { listFields, setField } from './support/fields';
import { getEndpoint } from './support/routeTable';
import { buildRequest, getInput, probeRequest, test } from './support/worldTest';

const megabyte = 1024 * 1024;
const jsonHeaders = { 'content-type': 'application/json' };
const routeExamples = [...new Map(examples.map((example) => [example.route, example])).values()];
const jsonExamples = routeExamples.filter(({ route }) => takesJson(getEndpoint(route)));
const uploadExamples = routeExamples.filter(({ file }) => file);

/** Sends each example with `overrides`, and returns those that do not end in a clean `expectedStatus`. */
async function listUnexpectedReplies(world, selectedExamples, overrides: object, expectedStatus: number) {
  const failures = [];
  for (const example of selectedExamples) {
    const request = { ...buildRequest(example, getInput(world, example)), ...overrides };
    const { status, violations } = await probeRequest(world, example.allowedActors[0], request);
    if (status !== expectedStatus || violations.length > 0)
      failures.push({ route: example.route, status, violations });
  }
  return failures;
}

test.for([
  { name: 'truncated JSON', payload: '{"name":"Ra', status: 400 },
  { name: 'XML', payload: '<a/>', headers: { 'content-type': 'application/xml' }, status: 400 },
  { name: 'a JSON string', payload: '"text"', status: 422 },
  { name: 'arrays nested 10,000 deep', payload: '['.repeat(10_000) + ']'.repeat(10_000), status: 422 },
  {
    name: 'a declared length over 1 MB',
    payload: '{}',
    headers: { ...jsonHeaders, 'content-length': megabyte + 1 },
    status: 413,
  },
])(
  'every JSON route answers $status to $name',
  async ({ payload, headers = jsonHeaders, status }, { world }) => {
    expect(await listUnexpectedReplies(world, jsonExamples, { payload, headers }, status)).toEqual([]);
  },
);

const multipartHeaders = { 'content-type': 'multipart/form-data; boundary=B' };
const filePart = '--B\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nTitle\r\n';

test.for([
  { name: 'JSON', payload: '{}', headers: jsonHeaders, status: 400 },
  { name: 'a truncated form', payload: filePart, status: 400 },
  { name: 'a form with no file', payload: '--B--\r\n', status: 422 },
  {
    name: 'a declared length over its limit',
    payload: filePart,
    headers: { ...multipartHeaders, 'content-length': 21 * megabyte },
    status: 413,
  },
  {
    name: 'a file name with half a surrogate pair',
    payload: `${filePart.replace('filename="a.csv"', "filename*=utf-16le''%3D%D8")}--B--\r\n`,
    status: 200,
  },
])(
  'every upload route answers $status to $name',
  async ({ payload, headers = multipartHeaders, status }, { world }) => {
    expect(await listUnexpectedReplies(world, uploadExamples, { payload, headers }, status)).toEqual([]);
  },
);

test('a list past its limit is refused without validating its items', async ({ world }) => {
  const failures = [];
  for (const example of jsonExamples) {
    for (const { path, schema } of listFields(example.route).filter((field) => field.schema.maxItems)) {
      const input = setField(getInput(world, example), path, Array(schema.maxItems + 1).fill(false));
      const { body } = await probeRequest(world, example.allowedActors[0], buildRequest(example, input));
      if (Object.keys(JSON.parse(body).fields).length > 1) failures.push(`${example.route} ${path}`);
    }
  }

  expect(failures).toEqual([]);
});

test('a map of over 100 outcomes is refused without validating its entries', async ({ world }) => {
  const outcomeWeights = { ...Array(101).fill(-1) };
  const payload = { components: [{ name: 'Written', maxMarks: 50, outcomeWeights }] };

  const { body } = await probeRequest(world, 'admin', {
    method: 'PUT',
    url: `/exams/${world.ids.scheduledExam}`,
    payload,
  });

  expect(JSON.parse(body).fields).toEqual({ 'components.0.outcomeWeights': 'Map at most 100 outcomes' });
});

/** Sends invalid requests, which are cheap and still counted, and returns how many precede a 429. */
async function countUntilLimited(client, route: string, maxCount: number) {
  let count = 0;
  while (count < maxCount && (await client.send(getEndpoint(route), {})).status !== 429) count += 1;
  return count;
}

apiTest.for([
  { route: 'POST /messages', limit: 300 },
  { route: 'POST /files', limit: 120 },
])('$route allows each user $limit requests a minute', async ({ route, limit }, { school }) => {
  expect(await countUntilLimited(school.teacher, route, limit + 1)).toBe(limit);
  expect(await countUntilLimited(school.admin, route, 1)).toBe(1);
});

apiTest('signing in allows a network address 6,000 requests a minute', async ({ server }) => {
  expect(await countUntilLimited(server.anonymous, 'POST /auth/login', 6001)).toBe(6000);
});

apiTest.for(['GET /me', 'POST /payments', 'POST /loans'])(
  '%s has no rate limit',
  async (route, { school }) => {
    expect((await school.admin.send(getEndpoint(route), {})).headers).not.toHaveProperty('x-ratelimit-limit');
  },
);
