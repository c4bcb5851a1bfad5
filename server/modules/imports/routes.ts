import { workbookMediaType } from '@chalkline/domain/exports/workbook';
import * as api from '@chalkline/domain/imports/imports';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { Member } from '../../context';
import { conflict, invalid } from '../../http/errors';
import { page, whole } from '../../http/paging';
import { commitOnce } from '../../http/repeats';
import { asyncRoute, ok, route } from '../../http/route';
import { readUpload } from '../../http/upload';
import { days, instant, today } from '../../time';
import { inviteRoutes } from './inviteRoutes';
import { assertMayImport } from './kinds/index';
import { readPreviewRows } from './previewStore';
import {
  buildImportScope,
  emptyReport,
  getImportPaths,
  getVisibleImport,
  summaryColumns,
  type StoredImport,
} from './records';
import { exportRefusedRows, getProgressPercent, startImport } from './runner';
import { removeOrphanedFiles, storeUpload } from './uploads';
import { writeTemplate } from './workbooks';

const retentionDays = 7;

const statusMessages: Record<StoredImport['status'], string> = {
  checking: 'This file is still being checked.',
  ready: 'This file has not been imported yet.',
  importing: 'This file is being imported.',
  done: 'This file has already been imported.',
  failed: 'This file could not be read.',
};

function getImportWithStatus(
  ctx: Member,
  id: string,
  ...allowedStatuses: StoredImport['status'][]
): StoredImport {
  const stored = getVisibleImport(ctx, id);
  if (!allowedStatuses.includes(stored.status)) throw conflict(statusMessages[stored.status]);
  return stored;
}

function getImportRecord(ctx: Member, id: string): api.ImportRecord {
  const stored = getVisibleImport(ctx, id);
  return {
    ...stored,
    ...stored.report,
    progressPercent: api.isRunning(stored) ? getProgressPercent(id) : 100,
  };
}

function restartImport(ctx: Member, stored: StoredImport, changes: Partial<StoredImport>): api.ImportRecord {
  // A teacher may have lost the exam's class since the upload.
  assertMayImport(ctx, stored);
  ctx.db.update('imports', stored.id, { ...changes, actorId: ctx.user.id });
  startImport(ctx, stored.id);
  return getImportRecord(ctx, stored.id);
}

function assertColumnFields({ report }: StoredImport, columnFields: (string | null)[] = []): void {
  columnFields.forEach((key, index) => {
    if (key === null) return;
    const field = report.fields.find((candidate) => candidate.key === key);
    if (!field) throw invalid(`columnFields.${index}`, `This import has no field “${key}”.`);
    if (!field.repeatable && columnFields.indexOf(key) < index)
      throw invalid(`columnFields.${index}`, `Only one column can be “${field.title}”.`);
  });
}

function sendWorkbook(reply: FastifyReply, fileName: string, bytes: Uint8Array): Buffer {
  reply.type(workbookMediaType).header('content-disposition', contentDisposition(fileName));
  return Buffer.from(bytes);
}

export const importsRoutes = [
  asyncRoute(api.getImportTemplate, async (ctx, target, { reply }) =>
    sendWorkbook(reply, `${target.kind}-template.xlsx`, await writeTemplate(ctx, target)),
  ),

  asyncRoute(api.createImport, async (ctx, { kind, examId }, { request }) => {
    assertMayImport(ctx, { kind, examId });
    const { name, bytes } = await readUpload(request, api.createImport);
    function insertImport(id: string) {
      ctx.db.insert('imports', {
        id,
        institutionId: ctx.institution.id,
        uploaderId: ctx.user.id,
        actorId: ctx.user.id,
        kind,
        examId: kind === 'marks' ? examId : null,
        fileName: name,
        uploadedOn: today(ctx),
        expiresAt: instant(ctx, days(retentionDays)),
        report: emptyReport,
      });
      startImport(ctx, id);
      return getImportRecord(ctx, id);
    }
    return storeUpload(ctx, bytes, (id) => commitOnce(ctx, request, () => insertImport(id), bytes));
  }),

  route(api.listImports, (ctx, query) => {
    const { condition, params } = buildImportScope(ctx);
    return page<api.ImportSummary>(ctx.db, query, {
      select: summaryColumns,
      from: 'imports',
      where: [condition, query.kind && 'kind = @kind'],
      orderBy: ['id'],
      descending: true,
      params,
    });
  }),

  route(api.getImport, (ctx, { id }) => getImportRecord(ctx, id)),

  route(api.recheckImport, (ctx, { id, ...options }) => {
    const stored = getImportWithStatus(ctx, id, 'ready', 'failed');
    assertColumnFields(stored, options.columnFields);
    // Corrections to the columns of one sheet do not apply to another.
    const keepsSheet = !options.sheetName || options.sheetName === stored.report.sheetName;
    return restartImport(ctx, stored, {
      status: 'checking',
      readOptions: { ...(keepsSheet && stored.readOptions), ...options },
    });
  }),

  route(api.commitImport, (ctx, { id }) =>
    restartImport(ctx, getImportWithStatus(ctx, id, 'ready'), { status: 'importing' }),
  ),

  asyncRoute(api.deleteImport, async (ctx, { id }) => {
    getImportWithStatus(ctx, id, 'ready', 'done', 'failed');
    ctx.db.run('DELETE FROM imports WHERE id = ?', id);
    await removeOrphanedFiles(ctx, id);
    return ok;
  }),

  route(api.listPreviewRows, (ctx, { id, ...query }) =>
    getVisibleImport(ctx, id).status === 'failed'
      ? whole([])
      : readPreviewRows(getImportPaths(ctx, id).preview, query),
  ),

  asyncRoute(api.getRefusedRows, async (ctx, { id }, { reply }) => {
    const stored = { ...getImportWithStatus(ctx, id, 'ready', 'done'), actorId: ctx.user.id };
    assertMayImport(ctx, stored);
    return sendWorkbook(reply, 'refused-rows.xlsx', await exportRefusedRows(ctx, stored));
  }),

  ...inviteRoutes,
];
