// A preview's rows have a SQLite file of their own, so that checking never takes the main database's write lock.
import { existsSync, renameSync, rmSync } from 'node:fs';
import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { listPreviewRows, PreviewRow } from '@chalkline/domain/imports/imports';
import { Db } from '../../db/db';
import { page, whole } from '../../http/paging';
import type { ImportRow } from './kinds/importer';
import { toPreviewRow } from './results';

/** Readers of `file` see the rows only after `publishPreviewRows`. */
export function writePreviewRows(file: string, rows: ImportRow[]): void {
  rmSync(`${file}.new`, { force: true });
  const db = new Db(`${file}.new`);
  try {
    // Without a write-ahead log, the rows are one file that can be renamed.
    db.connection.pragma('journal_mode = MEMORY');
    db.connection.pragma('cache_size = -1000');
    db.transaction(() => {
      db.run(
        'CREATE TABLE previewRows (row INTEGER PRIMARY KEY, outcome TEXT, problem TEXT, label TEXT, detail TEXT) STRICT',
      );
      db.run('CREATE INDEX rowsByOutcome ON previewRows (outcome)');
      db.run('CREATE INDEX rowsWithProblems ON previewRows (row) WHERE problem IS NOT NULL');
      for (const row of rows)
        db.run(
          'INSERT INTO previewRows VALUES (@row, @outcome, @problem, @label, @detail)',
          toPreviewRow(row),
        );
    });
  } finally {
    db.close();
  }
}

export const publishPreviewRows = (file: string) => renameSync(`${file}.new`, file);

export function readPreviewRows(
  file: string,
  query: Omit<Checked<typeof listPreviewRows>, 'id'>,
): Page<PreviewRow> {
  if (!existsSync(file)) return whole([]);
  const db = new Db(file, { readonly: true });
  try {
    return page<PreviewRow>(db, query, {
      select: '*',
      from: 'previewRows',
      where: [
        query.outcome && 'outcome = @outcome',
        query.warned && `problem IS NOT NULL AND outcome <> 'refused'`,
      ],
      orderBy: ['row'],
    });
  } finally {
    db.close();
  }
}
