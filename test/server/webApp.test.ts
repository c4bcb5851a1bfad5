import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { publishWebBuild } from '@chalkline/server/http/webBuild';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer, type TestServer } from '../support/testServer';

const directory = mkdtempSync(path.join(tmpdir(), 'chalkline-web-'));
const webRoot = path.join(directory, 'dist');
let server: TestServer;

async function deployBuild(name: string) {
  const exportDirectory = path.join(directory, name);
  mkdirSync(path.join(exportDirectory, '_expo'), { recursive: true });
  writeFileSync(path.join(exportDirectory, 'index.html'), `${name} page`);
  writeFileSync(path.join(exportDirectory, '_expo', `${name}.js`), `${name} chunk`);
  await publishWebBuild(exportDirectory, webRoot);
}

const getFile = (url: string, encoding = 'identity') =>
  server.app.inject({ url, headers: { 'accept-encoding': encoding } });

beforeAll(async () => {
  await deployBuild('old');
  server = await createTestServer({ webRoot });
  await deployBuild('new');
});

afterAll(async () => {
  await server.close();
  rmSync(directory, { recursive: true });
});

test.each([
  ['br', brotliDecompressSync],
  ['gzip', gunzipSync],
])('a chunk is served with the %s encoding', async (encoding, decompress) => {
  const response = await getFile('/app/_expo/new.js', encoding);

  expect(response.headers['content-encoding']).toBe(encoding);
  expect(decompress(response.rawPayload).toString()).toBe('new chunk');
});

test('a chunk is cached for a year', async () => {
  const { headers } = await getFile('/app/_expo/new.js', 'br');

  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test("a screen's URL returns the newest page, which the browser must revalidate", async () => {
  const { body, headers } = await getFile('/app/fees/counter');

  expect([body, headers['cache-control']]).toEqual(['new page', 'public, max-age=0']);
});

test('a chunk of the previous build is still served after a deploy', async () => {
  expect((await getFile('/app/_expo/old.js')).body).toBe('old chunk');
});

test('/ leads to the app', async () => {
  expect((await getFile('/')).headers.location).toBe('/app/');
});
