import path from 'node:path';
import { allows } from '@chalkline/domain/access';
import type { ImportReport, ImportSummary, ReadOptions, RowOutcome } from '@chalkline/domain/imports/imports';
import { importKinds, kindDefinitions } from '@chalkline/domain/imports/kinds';
import type { Core, Member } from '../../context';
import { dataPaths } from '../../dataDir';
import { found } from '../../http/errors';

export interface StoredImport extends ImportSummary {
  institutionId: string;
  actorId: string;
  readOptions: ReadOptions;
  report: ImportReport;
}

/** The columns that a check or a commit sets. */
export type ImportResult = Pick<StoredImport, 'status' | 'report' | RowOutcome>;

export const emptyCounts = { created: 0, updated: 0, unchanged: 0, refused: 0 };
export const emptyReport: ImportReport = {
  problems: [],
  warningCount: 0,
  notes: [],
  sheetName: null,
  sheetNames: [],
  assumedDateOrder: null,
  columns: [],
  fields: [],
};

const largeImportRowCount = 5000;

export const isLargeImport = ({ created, updated, unchanged, refused }: ImportResult) =>
  created + updated + unchanged + refused >= largeImportRowCount;

export const createFailure = (
  message: string,
  report = emptyReport,
  row: number | null = null,
): ImportResult => ({
  ...emptyCounts,
  status: 'failed',
  report: { ...report, problems: [{ row, message }] },
});

export const summaryColumns =
  'id, kind, examId, fileName, uploadedOn, status, created, updated, unchanged, refused';
const importColumns = `${summaryColumns}, institutionId, actorId, readOptions AS "readOptions:json", report AS "report:json"`;

/** Checks no scope: for ids that come from the database. */
export const findImport = ({ db }: Core, id: string) =>
  db.get<StoredImport>(`SELECT ${importColumns} FROM imports WHERE id = ?`, id);

/** An unlimited administrator sees every import. Others see their own, while they have the right to its kind. */
export const buildImportScope = ({ user, institution }: Member) => ({
  condition: allows(['admin:unlimited'], user)
    ? 'institutionId = @institutionId'
    : 'uploaderId = @userId AND kind IN (SELECT value FROM json_each(@allowedKinds))',
  params: {
    institutionId: institution.id,
    userId: user.id,
    allowedKinds: JSON.stringify(importKinds.filter((kind) => allows(kindDefinitions[kind].access, user))),
  },
});

export function getVisibleImport(ctx: Member, id: string): StoredImport {
  const { condition, params } = buildImportScope(ctx);
  return found(
    ctx.db.get<StoredImport>(`SELECT ${importColumns} FROM imports WHERE id = @id AND ${condition}`, {
      ...params,
      id,
    }),
    'Import',
  );
}

export function getImportPaths({ settings }: Core, id: string) {
  const directory = path.join(dataPaths(settings.DATA_DIR).imports, id);
  return { directory, upload: path.join(directory, 'upload'), preview: path.join(directory, 'preview.db') };
}
