import { sumField } from '@chalkline/domain/collections';
import type { InvoiceRun, RunSummary } from '@chalkline/domain/fees/invoices';
import type { Scoped } from '../../context';
import { yieldBetweenWrites } from '../../db/batches';
import { newId } from '../../db/db';
import { yieldToReads } from '../../db/groupRead';
import { found } from '../../http/errors';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { insertInvoice } from './issuing';
import { getMemberBatches, planInvoices, type ClassYear } from './planning';
import { insertWaiver } from './waivers';

/** For `invoiceRuns r`. */
export const runColumns = `r.id, r.className, r.year, r.date, r.studentCount, r.invoiceCount, r.total, r.waived,
  r.complete AS "complete:bool",
  r.invoiceCount > 0 AND NOT EXISTS (SELECT 1 FROM invoices WHERE runId = r.id AND voidReason IS NULL) AS "voided:bool"`;

export const getRunInScope = ({ db, institution }: Scoped, id: string) =>
  found(
    db.get<InvoiceRun & { complete: boolean }>(
      `SELECT ${runColumns} FROM invoiceRuns r WHERE id = ? AND institutionId = ?`,
      id,
      institution.id,
    ),
    'Run',
  );

export async function previewInvoiceRun(
  ctx: Scoped,
  classYear: ClassYear,
): Promise<RunSummary & { headNames: string[] }> {
  const batches = [];
  for (const members of getMemberBatches(ctx, classYear)) {
    const { totals, headNames } = planInvoices(ctx, classYear, members);
    batches.push({ ...totals, headNames });
    await yieldToReads();
  }
  return {
    ...classYear,
    studentCount: sumField(batches, 'studentCount'),
    invoiceCount: sumField(batches, 'invoiceCount'),
    total: sumField(batches, 'total'),
    waived: sumField(batches, 'waived'),
    headNames: [...new Set(batches.flatMap(({ headNames }) => headNames))],
  };
}

/** Stores an empty run, for `completeInvoiceRun`. */
export function startInvoiceRun(ctx: Scoped, { className, year }: ClassYear): { id: string } {
  const id = newId();
  ctx.db.insert('invoiceRuns', { id, institutionId: ctx.institution.id, date: today(ctx), className, year });
  return { id };
}

function issueBatch(ctx: Scoped, run: InvoiceRun, { invoices, totals }: ReturnType<typeof planInvoices>) {
  if (invoices.length === 0) return;
  for (const invoice of invoices) {
    const id = insertInvoice(ctx, invoice, { runId: run.id });
    for (const waiver of invoice.waivers) insertWaiver(ctx, { id, studentId: invoice.studentId }, waiver);
  }
  ctx.db.run(
    `UPDATE invoiceRuns SET studentCount = studentCount + @studentCount, invoiceCount = invoiceCount + @invoiceCount,
       total = total + @total, waived = waived + @waived WHERE id = @id`,
    { id: run.id, ...totals },
  );
  audit(ctx, { action: 'invoiceRun.generated', recordId: run.id, subject: run.className, after: totals });
}

/** Plans and issues each batch in its own transaction, so repeating it, even concurrently, bills nothing twice. */
export async function completeInvoiceRun(ctx: Scoped, id: string): Promise<InvoiceRun> {
  const run = getRunInScope(ctx, id);
  if (run.complete) return run;
  for (const members of getMemberBatches(ctx, run)) {
    ctx.db.transaction(() => issueBatch(ctx, run, planInvoices(ctx, run, members)));
    await yieldBetweenWrites(ctx.db);
  }
  ctx.db.update('invoiceRuns', id, { complete: true });
  return getRunInScope(ctx, id);
}
