import { sumField } from '@chalkline/domain/collections';
import type { Invoice } from '@chalkline/domain/fees/invoices';
import { allocateAmount } from '@chalkline/domain/fees/rules';
import { formatMoney } from '@chalkline/domain/money';
import type { Member, Scoped } from '../../context';
import { conflict, found, invalid, notFound } from '../../http/errors';
import { today } from '../../time';
import { getScopeCondition, getScopeParams } from './scope';

/** The conditions below are for `invoices i`. This one matches the index `openInvoices`. */
export const isOpenSql = 'i.balance > 0 AND i.voidReason IS NULL';
export const isSettledSql = 'i.balance = 0 AND i.voidReason IS NULL';
/** Needs `@today`. */
export const isOverdueSql = `${isOpenSql} AND i.dueDate < @today`;

const statusSql = `CASE WHEN i.waived = i.total THEN 'waived' WHEN i.balance = 0 THEN 'paid'
  WHEN i.balance = i.total THEN 'unpaid' ELSE 'partial' END`;

export const invoiceItemsColumn = `(SELECT json_group_array(json_object('feeHeadId', feeHeadId, 'name', name, 'amount', amount))
  FROM invoiceItems WHERE invoiceId = i.id) AS "items:json"`;

export const invoiceSource =
  'invoices i CROSS JOIN students st ON st.id = i.studentId CROSS JOIN users u ON u.id = st.userId';
export const invoiceColumns = `i.id, i.studentId, u.name AS studentName, st.admissionNo, i.title, i.total, i.paid,
  i.waived, i.balance, i.issuedOn, i.dueDate, i.voidReason, i.voidReason IS NOT NULL AS "voided:bool",
  ${isOverdueSql} AS "overdue:bool", ${statusSql} AS status, ${invoiceItemsColumn}`;

/** `clauses` is the SQL after WHERE. Checks no scope. */
export const selectInvoices = (ctx: Scoped, clauses: string, params: object): Invoice[] =>
  ctx.db.all<Invoice>(`SELECT ${invoiceColumns} FROM ${invoiceSource} WHERE ${clauses}`, {
    ...params,
    today: today(ctx),
  });

export const getVisibleInvoice = (ctx: Member, id: string): Invoice =>
  found(
    selectInvoices(ctx, `i.id = @id AND ${getScopeCondition(ctx, 'i')}`, { id, ...getScopeParams(ctx) })[0],
    'Invoice',
  );

/** Oldest first, which is the order in which a sum settles them. */
export const getOpenInvoices = (ctx: Scoped, studentId: string): Invoice[] =>
  selectInvoices(ctx, `i.studentId = @studentId AND ${isOpenSql} ORDER BY i.dueDate, i.id`, { studentId });

/** Reads only the index `openInvoices`. `outstanding` equals that of the student's ledger. */
export const getStudentDues = (ctx: Scoped, studentId: string) =>
  found(
    ctx.db.get<{ outstanding: number; overdue: number }>(
      `SELECT total(balance) AS outstanding, total(balance) FILTER (WHERE ${isOverdueSql}) AS overdue
       FROM invoices i WHERE institutionId = @scope AND studentId = @studentId AND ${isOpenSql}`,
      { scope: ctx.institution.id, studentId, today: today(ctx) },
    ),
    'Student',
  );

export const getInvoiceAuditTarget = ({
  id,
  studentName,
  title,
}: Pick<Invoice, 'id' | 'studentName' | 'title'>) => ({
  recordId: id,
  subject: `${studentName}: ${title}`,
});

/** Adds to an invoice's `paid` and `waived`. The caller posts the matching ledger entry. */
export function adjustInvoice({ db }: Scoped, id: string, { paid = 0, waived = 0 }): void {
  db.run(
    'UPDATE invoices SET paid = paid + @paid, waived = waived + @waived, balance = balance - @paid - @waived WHERE id = @id',
    { id, paid, waived },
  );
}

export function assertNotVoided({ voided }: Invoice): void {
  if (voided) throw conflict('This invoice has been voided.');
}

export function assertAmountWithin(ctx: Scoped, amount: number, limit: number, limitName: string): void {
  if (amount > limit) {
    throw invalid('amount', `That is more than the ${limitName} of ${formatMoney(limit, ctx.institution)}`);
  }
}

/** Spreads `amount` over the student's oldest open invoices, or puts it all on `invoiceId`. */
export function allocateToInvoices(ctx: Member, studentId: string, amount: number, invoiceId?: string) {
  const invoices = invoiceId ? [getVisibleInvoice(ctx, invoiceId)] : getOpenInvoices(ctx, studentId);
  if (invoices.some((invoice) => invoice.studentId !== studentId)) throw notFound('Invoice');
  invoices.forEach(assertNotVoided);
  assertAmountWithin(ctx, amount, sumField(invoices, 'balance'), 'balance');
  return allocateAmount(amount, invoices);
}
