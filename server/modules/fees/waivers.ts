import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { Waiver } from '@chalkline/domain/fees/waivers';
import type { Member, Scoped } from '../../context';
import { newId } from '../../db/db';
import { conflict } from '../../http/errors';
import { today } from '../../time';
import { audit } from '../audit/trail';
import {
  adjustInvoice,
  assertAmountWithin,
  assertNotVoided,
  getInvoiceAuditTarget,
  getVisibleInvoice,
} from './invoiceRecords';
import { postLedgerEntry } from './ledger';

export function insertWaiver(
  ctx: Scoped,
  { id: invoiceId, studentId }: Pick<Invoice, 'id' | 'studentId'>,
  waiver: { amount: number; reason: string; grantedBy?: string },
): void {
  const { amount, reason } = waiver;
  ctx.db.insert('waivers', {
    id: newId(),
    institutionId: ctx.institution.id,
    invoiceId,
    date: today(ctx),
    ...waiver,
  });
  adjustInvoice(ctx, invoiceId, { waived: amount });
  postLedgerEntry(ctx, {
    studentId,
    invoiceId,
    kind: 'waiver',
    note: reason,
    waived: amount,
    outstanding: -amount,
  });
}

export function waiveAmount(ctx: Member, invoice: Invoice, amount: number, reason: string): void {
  assertNotVoided(invoice);
  assertAmountWithin(ctx, amount, invoice.balance, 'balance');
  insertWaiver(ctx, invoice, { amount, reason, grantedBy: ctx.user.name });
  audit(ctx, {
    action: 'invoice.waived',
    ...getInvoiceAuditTarget(invoice),
    before: { waived: invoice.waived },
    after: { waived: invoice.waived + amount },
    reason,
  });
}

export function reverseWaiver(
  ctx: Member,
  { id, invoiceId, amount, reversed }: Waiver,
  reason: string,
): void {
  if (reversed) throw conflict('This waiver has already been reversed.');
  const invoice = getVisibleInvoice(ctx, invoiceId);
  assertNotVoided(invoice);
  ctx.db.update('waivers', id, { reversalReason: reason });
  adjustInvoice(ctx, invoiceId, { waived: -amount });
  const { studentId, waived } = invoice;
  postLedgerEntry(ctx, {
    studentId,
    invoiceId,
    kind: 'waiverReversal',
    note: reason,
    waived: -amount,
    outstanding: amount,
  });
  audit(ctx, {
    action: 'waiver.reversed',
    ...getInvoiceAuditTarget(invoice),
    before: { waived },
    after: { waived: waived - amount },
    reason,
  });
}
