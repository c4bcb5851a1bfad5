import { sumField } from '@chalkline/domain/collections';
import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { found } from '../../http/errors';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { getStudentInScope } from '../students/scope';
import { getInvoiceAuditTarget, selectInvoices } from './invoiceRecords';
import { postLedgerEntry } from './ledger';

export interface InvoiceDraft {
  studentId: string;
  dueDate: string;
  items: { name: string; amount: number; feeHeadId?: string; instalment?: number }[];
}

/** Stores `draft` with its ledger entry, and returns the invoice's id. The caller audits it. */
export function insertInvoice(
  ctx: Scoped,
  { studentId, dueDate, items }: InvoiceDraft,
  origin: { runId?: string; sourceKey?: string },
): string {
  const id = newId();
  const total = sumField(items, 'amount');
  const title = items.map(({ name }) => name).join(', ');
  ctx.db.run(
    `INSERT INTO invoices (id, institutionId, studentId, runId, sourceKey, title, issuedOn, dueDate, total, balance)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, ctx.institution.id, studentId, origin.runId, origin.sourceKey],
    [title, today(ctx), dueDate, total, total],
  );
  items.forEach(({ feeHeadId, instalment, name, amount }, position) =>
    ctx.db.run(
      `INSERT INTO invoiceItems (invoiceId, position, feeHeadId, instalment, billedStudentId, name, amount)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, position, feeHeadId, instalment, studentId, name, amount],
    ),
  );
  postLedgerEntry(ctx, {
    studentId,
    kind: 'invoice',
    note: title,
    invoiceId: id,
    billed: total,
    outstanding: total,
  });
  return id;
}

/** The student's unvoided invoice that was issued with `sourceKey`. */
export const findInvoiceBySource = (ctx: Scoped, studentId: string, sourceKey: string): Invoice | undefined =>
  selectInvoices(
    ctx,
    'i.studentId = @studentId AND i.sourceKey = @sourceKey AND i.voidReason IS NULL AND +i.institutionId = @scope',
    { studentId, sourceKey, scope: ctx.institution.id },
  )[0];

interface OneOffInvoice {
  studentId: string;
  name: string;
  amount: number;
  dueDate: string;
  /** Makes the call repeatable: an unvoided invoice with this key is returned unchanged instead. */
  sourceKey?: string;
}

export function issueOneOffInvoice(
  ctx: Scoped,
  { studentId, name, amount, dueDate, sourceKey }: OneOffInvoice,
): Invoice {
  getStudentInScope(ctx, studentId);
  const existingInvoice = sourceKey && findInvoiceBySource(ctx, studentId, sourceKey);
  if (existingInvoice) return existingInvoice;
  const id = insertInvoice(ctx, { studentId, dueDate, items: [{ name, amount }] }, { sourceKey });
  const invoice = found(selectInvoices(ctx, 'i.id = @id', { id })[0], 'Invoice');
  audit(ctx, { action: 'invoice.issued', ...getInvoiceAuditTarget(invoice), after: { amount, dueDate } });
  return invoice;
}
