import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { Scoped } from '../../context';
import { splitIntoBatches, yieldBetweenWrites } from '../../db/batches';
import { conflict } from '../../http/errors';
import { audit } from '../audit/trail';
import { assertNotVoided, getInvoiceAuditTarget } from './invoiceRecords';
import { postLedgerEntry } from './ledger';

type VoidableInvoice = Pick<Invoice, 'id' | 'studentId' | 'total' | 'paid' | 'waived'>;

const invoicesPerBatch = 200;

/** True when `invoices i` has a pending payment, or a successful one that was not reversed. */
const hasPaymentSql = `EXISTS (
  SELECT 1 FROM payments p LEFT JOIN receipts r ON r.id = p.receiptId LEFT JOIN gatewayOrders o ON o.id = p.gatewayOrderId
  WHERE p.invoiceId = i.id AND (o.status = 'pending' OR (r.id IS NOT NULL AND r.reversalReason IS NULL)))`;

/** With no standing payment, whatever is `paid` came from credit, and goes back to it. */
function markVoided(ctx: Scoped, { id, studentId, total, paid, waived }: VoidableInvoice, reason: string) {
  ctx.db.run(
    'UPDATE invoices SET voidReason = ?, paid = 0, balance = total - waived WHERE id = ?',
    reason,
    id,
  );
  ctx.db.run('UPDATE invoiceItems SET billedStudentId = NULL WHERE invoiceId = ?', id);
  postLedgerEntry(ctx, {
    studentId,
    invoiceId: id,
    kind: 'void',
    note: reason,
    billed: -total,
    waived: -waived,
    outstanding: paid + waived - total,
    credit: paid,
  });
}

export function voidInvoice(ctx: Scoped, invoice: Invoice, reason: string): void {
  assertNotVoided(invoice);
  if (ctx.db.has(`SELECT 1 FROM invoices i WHERE id = ? AND ${hasPaymentSql}`, invoice.id)) {
    throw conflict(
      'This invoice has a payment, or an online payment is pending. Open it to reverse or resolve it first.',
    );
  }
  markVoided(ctx, invoice, reason);
  const { total, paid, waived } = invoice;
  audit(ctx, {
    action: 'invoice.voided',
    ...getInvoiceAuditTarget(invoice),
    before: { total, paid, waived },
    reason,
  });
}

interface VoidingPlan {
  invoiceIds: string[];
  /** How many invoices stay because they have a payment. */
  keptCount: number;
}

export function planRunVoiding({ db }: Scoped, runId: string): VoidingPlan {
  const invoices = db.all<{ id: string; hasPayment: boolean }>(
    `SELECT id, ${hasPaymentSql} AS "hasPayment:bool" FROM invoices i WHERE runId = ? AND voidReason IS NULL`,
    runId,
  );
  if (invoices.length === 0) throw conflict('This run has already been voided.');
  const invoiceIds = invoices.filter(({ hasPayment }) => !hasPayment).map(({ id }) => id);
  if (invoiceIds.length === 0) throw conflict('Every invoice left in this run has a payment.');
  return { invoiceIds, keptCount: invoices.length - invoiceIds.length };
}

/** Voids and audits each batch in its own transaction. An invoice that was paid since the plan is kept. */
export async function voidInvoiceRun(
  ctx: Scoped,
  run: { id: string; className: string },
  { invoiceIds, keptCount }: VoidingPlan,
  reason: string,
) {
  const listedInvoicesSql = 'json_each(?) entry CROSS JOIN invoices i ON i.id = entry.value';

  function voidBatch(batchIds: string[]) {
    const invoices = ctx.db.all<VoidableInvoice>(
      `SELECT i.id, studentId, total, paid, waived FROM ${listedInvoicesSql}
       WHERE voidReason IS NULL AND NOT ${hasPaymentSql}`,
      JSON.stringify(batchIds),
    );
    if (invoices.length === 0) return;
    for (const invoice of invoices) markVoided(ctx, invoice, reason);
    const after = { voidedCount: invoices.length, keptCount };
    audit(ctx, { action: 'invoiceRun.voided', recordId: run.id, subject: run.className, after, reason });
  }

  for (const batchIds of splitIntoBatches(invoiceIds, invoicesPerBatch)) {
    await yieldBetweenWrites(ctx.db);
    ctx.db.transaction(() => voidBatch(batchIds));
  }
  const voidedCount = ctx.db.number(
    `SELECT count(voidReason) FROM ${listedInvoicesSql}`,
    JSON.stringify(invoiceIds),
  );
  return { voidedCount, keptCount: keptCount + invoiceIds.length - voidedCount };
}
