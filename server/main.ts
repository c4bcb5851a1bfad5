import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { adaptersFor } from './adapters/index';
import { buildServer } from './app';
import { createNightlyBackupJob } from './backups/nightly';
import { openDataWithBackup } from './backups/upgrade';
import { runCommand } from './cli/command';
import { createTimer } from './jobs/timer';
import { serverDirectory } from './serverDirectory';
import { createShutdownSignal, drainAndClose } from './shutdown';

/** Holds the pages that a large trust's everyday requests read. */
const pageCacheKilobytes = 64_000;

// A log file on a full disk must not stop the server.
process.stdout.on('error', () => undefined);

await runCommand(async (settings) => {
  const db = await openDataWithBackup(settings);
  db.connection.pragma(`cache_size = -${pageCacheKilobytes}`);
  const webRoot = settings.WEB_DIR ?? fileURLToPath(new URL('../dist', serverDirectory));
  const { app, core } = await buildServer({ db, clock: Date, settings, ...adaptersFor(settings) }, webRoot);
  const shutdownSignal = createShutdownSignal();
  const shutdownRequested = once(shutdownSignal, 'abort');
  const backupTimer = createTimer(core, [createNightlyBackupJob(shutdownSignal)]);

  await app.listen({ host: settings.HOST, port: settings.PORT });
  backupTimer.start();

  await shutdownRequested;
  app.log.info('Shutting down');
  await Promise.all([drainAndClose(app), backupTimer.stop()]);
  db.close();
});
