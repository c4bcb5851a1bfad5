import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiaryEntry } from '@chalkline/domain/diary';
import { uploadFile } from '@chalkline/domain/files';
import { dataPaths } from '@chalkline/server/dataDir';
import { Db } from '@chalkline/server/db/db';
import { test as apiTest } from '../support/apiTest';
import type { School } from '../support/school';

/** Adds two paths that do not exist yet, and are deleted after the test. */
export const test = apiTest.extend<{ directories: { backup: string; restored: string } }>({
  async directories({}, provide) {
    const root = mkdtempSync(path.join(tmpdir(), 'chalkline-backup-'));
    await provide({ backup: path.join(root, 'backup'), restored: path.join(root, 'restored') });
    rmSync(root, { recursive: true });
  },
});

export const attachmentText = 'Question 1';

export async function addAttachment({ teacher, section }: School) {
  const file = await teacher.call(uploadFile, {}, { file: { name: 'work.txt', content: attachmentText } });
  const entry = { sectionId: section.id, date: '2026-07-01', title: 'Fractions', body: '' };
  await teacher.call(createDiaryEntry, { ...entry, attachmentUrl: file.url });
  return file;
}

/** Reads the database in a data or backup directory without migrating it. */
export function readDatabase<Result>(directory: string, read: (db: Db) => Result): Result {
  const db = new Db(dataPaths(directory).database, { readonly: true });
  try {
    return read(db);
  } finally {
    db.close();
  }
}
