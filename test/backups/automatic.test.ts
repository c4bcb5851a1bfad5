import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listEntries } from '@chalkline/server/backups/files';
import { readManifest } from '@chalkline/server/backups/manifest';
import { runNightlyBackup } from '@chalkline/server/backups/nightly';
import { createRotatedBackup } from '@chalkline/server/backups/rotation';
import { openDataWithBackup } from '@chalkline/server/backups/upgrade';
import { dataPaths } from '@chalkline/server/dataDir';
import { Db } from '@chalkline/server/db/db';
import { getMigrationState } from '@chalkline/server/db/migrate';
import { readSettings } from '@chalkline/server/settings';
import { days, hours } from '@chalkline/server/time';
import { expect, vi } from 'vitest';
import { getTrustAdmin } from '../support/school';
import { startInstant, type TestServer } from '../support/testServer';
import { addAttachment, attachmentText, readDatabase, test } from './backupTest';

const getNightlyDirectory = (server: TestServer) => path.join(server.settings.DATA_DIR, 'backups/nightly');

test('by default a backup is taken once after 02:00 in the trust, and seven are kept', async ({
  server,
  school,
}) => {
  await addAttachment(school);
  const seriesDirectory = getNightlyDirectory(server);
  const earlierNames = [21, 22, 23, 24, 25, 26, 27].map((day) => `2026-06-${day}`);
  for (const name of [...earlierNames, 'keep-me'])
    mkdirSync(path.join(seriesDirectory, name), { recursive: true });

  server.clock.setTime('2026-07-02T02:00:00+05:30');
  await runNightlyBackup(server.core);
  server.clock.advanceBy(hours(23));
  await runNightlyBackup(server.core);

  expect(readdirSync(seriesDirectory)).toEqual([...earlierNames.slice(1), '2026-07-02', 'keep-me']);
  expect((await readManifest(path.join(seriesDirectory, '2026-07-02'))).createdAt).toBe(
    '2026-07-01T20:30:00.000Z',
  );
});

test("a new trust's first backup waits for its first night", async ({ server }) => {
  getTrustAdmin(server);
  server.clock.setTime('2026-07-02T01:59:00Z');

  await runNightlyBackup(server.core);

  expect(await listEntries(getNightlyDirectory(server))).toEqual([]);
});

test('BACKUP_KEEP=0 turns nightly backups off', async ({ server }) => {
  getTrustAdmin(server);
  server.clock.advanceBy(days(1));

  await runNightlyBackup({
    ...server.core,
    settings: readSettings({ DATA_DIR: server.settings.DATA_DIR, BACKUP_KEEP: '0' }),
  });

  expect(await listEntries(getNightlyDirectory(server))).toEqual([]);
});

test('a failed nightly backup is logged with its cause', async ({ server }) => {
  getTrustAdmin(server);
  server.clock.advanceBy(days(1));
  writeFileSync(server.settings.BACKUP_DIR, '');
  const logError = vi.spyOn(server.core.log, 'error').mockReturnValue();

  await runNightlyBackup(server.core);

  expect(logError.mock.calls).toMatchObject([
    [{ reason: expect.stringContaining('ENOTDIR') }, 'Backup failed'],
  ]);
});

const addToSeries = (dataDirectory: string, seriesDirectory: string, name: string, keepCount = 2) =>
  createRotatedBackup({
    dataDirectory,
    seriesDirectory,
    name,
    keepCount,
    namePattern: /^\d$/,
    createdAt: startInstant,
  });

test('a failed backup deletes no earlier one', async ({ server, directories }) => {
  await addToSeries(server.settings.DATA_DIR, directories.backup, '1', 1);

  await expect(addToSeries(directories.restored, directories.backup, '2', 1)).rejects.toThrow();
  expect(readdirSync(directories.backup)).toEqual(['1']);
});

test('an unchanged upload takes disk space once in a series', async ({ server, school, directories }) => {
  const { id } = await addAttachment(school);

  for (const name of ['1', '2']) await addToSeries(server.settings.DATA_DIR, directories.backup, name);

  expect(statSync(path.join(directories.backup, '2/uploads', id)).nlink).toBe(2);
});

test('an upload damaged in the previous backup is copied afresh', async ({ server, school, directories }) => {
  const { id } = await addAttachment(school);
  await addToSeries(server.settings.DATA_DIR, directories.backup, '1');
  writeFileSync(path.join(directories.backup, '1/uploads', id), 'damaged');

  await addToSeries(server.settings.DATA_DIR, directories.backup, '2');

  expect(readFileSync(path.join(directories.backup, '2/uploads', id), 'utf8')).toBe(attachmentText);
});

const firstMigration = '202701071900_foundation.sql';
const listMigrations = (db: Db) => db.column('SELECT name FROM migrations');

function createOutdatedData(dataDirectory: string) {
  mkdirSync(dataDirectory);
  const db = new Db(dataPaths(dataDirectory).database);
  getMigrationState(db);
  db.transaction(() => db.connection.exec(readFileSync(`server/db/migrations/${firstMigration}`, 'utf8')));
  db.insert('migrations', { name: firstMigration });
  db.close();
  return readSettings({ DATA_DIR: dataDirectory });
}

test('a backup is taken before a migration', async ({ directories }) => {
  const settings = createOutdatedData(directories.restored);

  (await openDataWithBackup(settings)).close();

  const backupDirectory = path.join(settings.BACKUP_DIR, 'upgrades/before-202701071910_messages');
  expect(readDatabase(backupDirectory, listMigrations)).toEqual([firstMigration]);
  expect(readDatabase(settings.DATA_DIR, listMigrations)).toEqual(readdirSync('server/db/migrations'));
});

test('nothing is migrated when that backup fails', async ({ directories }) => {
  const settings = createOutdatedData(directories.restored);
  writeFileSync(settings.BACKUP_DIR, '');

  await expect(openDataWithBackup(settings)).rejects.toThrow('was not upgraded');
  expect(readDatabase(settings.DATA_DIR, listMigrations)).toEqual([firstMigration]);
});
