import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDevServer } from '../../../dev/server';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-phone-'));
const server = await startDevServer({ dataDirectory: path.join(temporaryDirectory, 'data') });

process.once('disconnect', async () => {
  await server.close();
  rmSync(temporaryDirectory, { recursive: true, force: true });
});
process.send(server.url);
