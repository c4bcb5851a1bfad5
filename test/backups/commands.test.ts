import {
  closeSync,
  cpSync,
  mkdirSync,
  openSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { getInvoice } from '@chalkline/domain/fees/invoices';
import { createBackup } from '@chalkline/server/backups/create';
import { listEntries } from '@chalkline/server/backups/files';
import { restoreBackup } from '@chalkline/server/backups/restore';
import { dataPaths, openData } from '@chalkline/server/dataDir';
import { expect } from 'vitest';
import { createDebtor, toPaise } from '../fees/support';
import { runScript } from '../support/releaseServer';
import { logIn, withToken } from '../support/signIn';
import { createTestServer, startInstant, type TestServer } from '../support/testServer';
import { addAttachment, attachmentText, test } from './backupTest';

const backUp = (server: TestServer, backupDirectory: string) =>
  createBackup({ dataDirectory: server.settings.DATA_DIR, backupDirectory, createdAt: startInstant });

function overwriteBytes(file: string, position: number) {
  const descriptor = openSync(file, 'r+');
  writeSync(descriptor, 'damage', position);
  closeSync(descriptor);
}

test('a backup taken during payments restores consistent records, uploads and sign-ins', async ({
  server,
  school,
  directories,
  onTestFinished,
}) => {
  const debtor = await createDebtor(school);
  const attachment = await addAttachment(school);
  const authorization = withToken(await logIn(server, school.admin));
  await debtor.payAtCounter(1);

  let isBackupRunning = true;
  async function payRepeatedly() {
    for (; isBackupRunning; await sleep(5)) await debtor.payAtCounter(1);
  }
  const backup = runScript('backup', [directories.backup], { DATA_DIR: server.settings.DATA_DIR });
  await Promise.all([payRepeatedly(), backup.finally(() => (isBackupRunning = false))]);
  await runScript('restore', [directories.backup], { DATA_DIR: directories.restored });

  const restored = await createTestServer({ settings: { DATA_DIR: directories.restored } });
  onTestFinished(restored.close);
  const invoice = await restored.anonymous.call(getInvoice, { id: debtor.invoice.id }, authorization);
  expect(invoice.paid).toBeGreaterThan(0);
  expect(invoice.paid).toBe(toPaise(restored.db.number('SELECT count(*) FROM receipts')));
  expect((await restored.app.inject({ url: attachment.url, ...authorization })).body).toBe(attachmentText);
});

test('restore refuses a damaged or incomplete backup, and leaves DATA_DIR empty', async ({
  server,
  school,
  directories,
}) => {
  const { id } = await addAttachment(school);
  await backUp(server, directories.backup);
  const damagedDirectory = `${directories.backup}-damaged`;
  const faults = [
    { applyFault: (file: string) => rmSync(file), expected: 'The backup is incomplete' },
    { applyFault: (file: string) => truncateSync(file, 5), expected: 'The backup is damaged' },
    { applyFault: (file: string) => overwriteBytes(file, 2), expected: 'The backup is damaged' },
  ];

  for (const name of ['manifest.json', 'chalkline.db', 'signing.key', `uploads/${id}`]) {
    for (const { applyFault, expected } of faults) {
      cpSync(directories.backup, damagedDirectory, { recursive: true });
      applyFault(path.join(damagedDirectory, name));

      await expect(restoreBackup(damagedDirectory, directories.restored)).rejects.toThrow(
        new RegExp(`${expected}.*${name}`),
      );
      expect(await listEntries(directories.restored)).toEqual([]);
    }
  }
});

test('restore refuses a DATA_DIR that is not empty', async ({ server, directories }) => {
  await backUp(server, directories.backup);
  const expected = readdirSync(server.settings.DATA_DIR);

  await expect(restoreBackup(directories.backup, server.settings.DATA_DIR)).rejects.toThrow('is not empty');
  expect(readdirSync(server.settings.DATA_DIR)).toEqual(expected);
});

test('the server refuses a DATA_DIR whose restore was interrupted', ({ directories }) => {
  mkdirSync(directories.restored);
  writeFileSync(dataPaths(directories.restored).restoringDatabase, '');

  expect(() => openData(directories.restored)).toThrow('has not finished');
});

test('backup refuses to overwrite an earlier backup', async ({ server, directories }) => {
  await backUp(server, directories.backup);

  await expect(backUp(server, directories.backup)).rejects.toThrow('is not empty');
});

test('backup refuses a DATA_DIR with no database', async ({ directories }) => {
  const options = {
    dataDirectory: directories.restored,
    backupDirectory: directories.backup,
    createdAt: startInstant,
  };

  await expect(createBackup(options)).rejects.toThrow('There is no database');
});

test('a damaged database yields no backup', async ({ server, directories }) => {
  const rootPage = server.db.number(`SELECT rootpage FROM sqlite_schema WHERE name = 'invoices'`);
  server.db.connection.pragma('wal_checkpoint(TRUNCATE)');
  overwriteBytes(
    dataPaths(server.settings.DATA_DIR).database,
    (rootPage - 1) * server.db.number('PRAGMA page_size'),
  );

  await expect(backUp(server, directories.backup)).rejects.toThrow('The database is damaged');
  expect(await listEntries(directories.backup)).toEqual([]);
});

test('an attachment that the server has lost is reported, and the rest is backed up', async ({
  server,
  school,
  directories,
}) => {
  const { id } = await addAttachment(school);
  await addAttachment(school);
  rmSync(path.join(dataPaths(server.settings.DATA_DIR).uploads, id));

  expect(await backUp(server, directories.backup)).toEqual({ uploadCount: 1, missingUploadIds: [id] });
});
