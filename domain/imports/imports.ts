import { z } from 'zod';
import { endpoint } from '../endpoint';
import { done, id, listQuery, pageOf, queryFlag, text } from '../fields';
import { importKinds, importUsers } from './kinds';

export const importLimits = {
  fileMegabytes: 20,
  unpackedMegabytes: 200,
  rowCount: 50_000,
  columnCount: 200,
} as const;

export const rowOutcomes = ['created', 'updated', 'unchanged', 'refused'] as const;
export type RowOutcome = (typeof rowOutcomes)[number];

const dateOrder = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrder>;

/** The user's corrections to how a file is read. */
const readOptions = z.object({
  sheetName: text(100).optional(),
  /** A field key, or null, for each column of the file. */
  columnFields: z.array(text(40).nullable()).max(importLimits.columnCount).optional(),
  /** For columns whose dates fit both orders. */
  dateOrder: dateOrder.optional(),
});
export type ReadOptions = z.infer<typeof readOptions>;

const importReport = z.object({
  /** The first 1,000, refusals before warnings. `row` is null for a problem with the whole file. */
  problems: z.array(z.object({ row: z.number().nullable(), message: z.string() })),
  /** Rows that are imported despite a problem. */
  warningCount: z.number(),
  notes: z.array(z.string()),
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
  /** Set when the dates of a column fit both orders. */
  assumedDateOrder: dateOrder.nullable(),
  columns: z.array(z.object({ heading: z.string(), sample: z.string(), field: z.string().nullable() })),
  fields: z.array(z.object({ key: z.string(), title: z.string(), repeatable: z.boolean() })),
});
export type ImportReport = z.infer<typeof importReport>;

const importSummary = z.object({
  id: z.string(),
  kind: z.enum(importKinds),
  examId: z.string().nullable(),
  fileName: z.string(),
  uploadedOn: z.string(),
  status: z.enum(['checking', 'ready', 'importing', 'done', 'failed']),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  refused: z.number(),
});
export type ImportSummary = z.infer<typeof importSummary>;

const importRecord = importSummary.extend({ ...importReport.shape, progressPercent: z.number() });
export type ImportRecord = z.infer<typeof importRecord>;

const previewRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  outcome: z.enum(rowOutcomes),
  label: z.string(),
  detail: z.string(),
  problem: z.string().nullable(),
});
export type PreviewRow = z.infer<typeof previewRow>;

export const isRunning = ({ status }: Pick<ImportSummary, 'status'>) =>
  status === 'checking' || status === 'importing';

const importTarget = z.object({ kind: z.enum(importKinds), examId: id.optional() });
export type ImportTarget = z.infer<typeof importTarget>;

export const getImportTemplate = endpoint({
  method: 'GET',
  path: '/import-template',
  summary: 'The xlsx template of a kind of import. `marks` needs `examId`',
  access: importUsers,
  input: importTarget,
});

export const createImport = endpoint({
  method: 'POST',
  path: '/imports',
  summary: 'Upload a CSV or xlsx file and start checking it. `marks` needs `examId`',
  access: importUsers,
  limit: 'upload',
  uploadMegabytes: importLimits.fileMegabytes,
  input: importTarget,
  reply: importRecord,
});

export const listImports = endpoint({
  method: 'GET',
  path: '/imports',
  summary: "Recent imports, newest first: the caller's own, or everyone's for an unlimited administrator",
  access: importUsers,
  input: listQuery({ kind: z.enum(importKinds) }),
  reply: pageOf(importSummary),
});

export const getImport = endpoint({
  method: 'GET',
  path: '/imports/:id',
  summary: 'An import with its status, row counts and problems',
  access: importUsers,
  reply: importRecord,
});

export const recheckImport = endpoint({
  method: 'PUT',
  path: '/imports/:id',
  summary: 'Check the file again with this sheet, these columns or this date order',
  access: importUsers,
  limit: 'upload',
  input: readOptions,
  reply: importRecord,
});

export const commitImport = endpoint({
  method: 'POST',
  path: '/imports/:id/commit',
  summary: 'Start storing every row that is not refused, in one transaction',
  access: importUsers,
  reply: importRecord,
});

export const deleteImport = endpoint({
  method: 'DELETE',
  path: '/imports/:id',
  summary: "Delete an import's file and preview. Imported records stay",
  access: importUsers,
  reply: done,
});

export const listPreviewRows = endpoint({
  method: 'GET',
  path: '/imports/:id/rows',
  summary: "The file's rows with their outcomes. `warned` selects rows that are imported despite a problem",
  access: importUsers,
  input: listQuery({ outcome: z.enum(rowOutcomes), warned: queryFlag }),
  reply: pageOf(previewRow),
});

export const getRefusedRows = endpoint({
  method: 'GET',
  path: '/imports/:id/refused-rows',
  summary: 'The refused rows as an xlsx file, each with its problem',
  access: importUsers,
});
