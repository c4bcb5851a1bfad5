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
  ctx.db.insert('invoices', {
    id,
    institutionId: ctx.institution.id,
    studentId,
    runId: origin.runId,
    sourceKey: origin.sourceKey,
    title,
    issuedOn: today(ctx),
    dueDate,
    total,
    balance: total,
  });
  items.forEach(({ feeHeadId, instalment, name, amount }, position) =>
    ctx.db.insert('invoiceItems', {
      invoiceId: id,
      position,
      feeHeadId,
      instalment,
      billedStudentId: studentId,
      name,
      amount,
    }),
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

/** The institution's unvoided invoices that were issued with a source key. */
export const listSourcedInvoices = ({ db, institution }: Scoped) =>
  db.all<Pick<Invoice, 'studentId' | 'total' | 'dueDate'> & { sourceKey: string }>(
    `SELECT i.studentId, i.sourceKey, i.total, i.dueDate FROM students s CROSS JOIN invoices i ON i.studentId = s.id
     WHERE s.institutionId = ? AND i.sourceKey IS NOT NULL AND i.voidReason IS NULL`,
    institution.id,
  );

export interface OneOffInvoice {
  studentId: string;
  studentName: string;
  name: string;
  amount: number;
  dueDate: string;
  /** A student has at most one unvoided invoice with this key. */
  sourceKey?: string;
}

/** Stores and audits an invoice for a student whose scope was checked, and returns its id. */
export function insertOneOffInvoice(
  ctx: Scoped,
  { studentId, studentName, name, amount, dueDate, sourceKey }: OneOffInvoice,
): string {
  const id = insertInvoice(ctx, { studentId, dueDate, items: [{ name, amount }] }, { sourceKey });
  const auditTarget = getInvoiceAuditTarget({ id, studentName, title: name });
  audit(ctx, { action: 'invoice.issued', ...auditTarget, after: { amount, dueDate } });
  return id;
}

export function issueOneOffInvoice(ctx: Scoped, invoice: Omit<OneOffInvoice, 'studentName'>): Invoice {
  const studentName = getStudentInScope(ctx, invoice.studentId).name;
  const id = insertOneOffInvoice(ctx, { ...invoice, studentName });
  return found(selectInvoices(ctx, 'i.id = @id', { id })[0], 'Invoice');
}
