import { fileURLToPath } from 'node:url';
import { adaptersFor } from './adapters/index';
import { buildServer } from './app';
import { runCommand } from './cli/command';
import { openData } from './dataDir';

await runCommand(async (settings) => {
  const db = openData(settings.DATA_DIR);
  const webRoot = fileURLToPath(new URL('../dist', import.meta.url));
  const { app } = await buildServer({ db, clock: Date, settings, ...adaptersFor(settings) }, webRoot);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => db.close()));
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
});
