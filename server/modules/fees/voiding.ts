import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { Scoped } from '../../context';
import { conflict } from '../../http/errors';
import { audit } from '../audit/trail';
import { assertNotVoided, getInvoiceAuditTarget } from './invoiceRecords';
import { postLedgerEntry } from './ledger';

type VoidableInvoice = Pick<Invoice, 'id' | 'studentId' | 'total' | 'paid' | 'waived'>;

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

export function voidInvoiceRun(ctx: Scoped, run: { id: string; className: string }, reason: string) {
  const invoices = ctx.db.all<VoidableInvoice & { hasPayment: boolean }>(
    `SELECT id, studentId, total, paid, waived, ${hasPaymentSql} AS "hasPayment:bool"
     FROM invoices i WHERE runId = ? AND voidReason IS NULL`,
    run.id,
  );
  if (invoices.length === 0) throw conflict('This run has already been voided.');
  const voidableInvoices = invoices.filter(({ hasPayment }) => !hasPayment);
  if (voidableInvoices.length === 0) throw conflict('Every invoice left in this run has a payment.');
  for (const invoice of voidableInvoices) markVoided(ctx, invoice, reason);
  const counts = {
    voidedCount: voidableInvoices.length,
    keptCount: invoices.length - voidableInvoices.length,
  };
  audit(ctx, {
    action: 'invoiceRun.voided',
    recordId: run.id,
    subject: run.className,
    after: counts,
    reason,
  });
  return counts;
}
