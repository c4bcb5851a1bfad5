import { waiveInvoice } from '@chalkline/domain/fees/invoices';
import * as api from '@chalkline/domain/fees/waivers';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { route } from '../../http/route';
import { getVisibleInvoice } from './invoiceRecords';
import { reverseWaiver, waiveAmount } from './waivers';

const waiverColumns = `w.id, w.invoiceId, i.title AS invoiceTitle, u.name AS studentName, w.amount, w.reason, w.date,
  w.grantedBy, w.reversalReason IS NOT NULL AS "reversed:bool"`;
const waiverSource = `waivers w CROSS JOIN invoices i ON i.id = w.invoiceId
  CROSS JOIN students s ON s.id = i.studentId CROSS JOIN users u ON u.id = s.userId`;

const getWaiverInScope = ({ db, institution }: Member, id: string) =>
  found(
    db.get<api.Waiver>(
      `SELECT ${waiverColumns} FROM ${waiverSource} WHERE w.id = ? AND w.institutionId = ?`,
      id,
      institution.id,
    ),
    'Waiver',
  );

export const waiverRoutes = [
  route(waiveInvoice, (ctx, { id, amount, reason }) => {
    waiveAmount(ctx, getVisibleInvoice(ctx, id), amount, reason);
    return getVisibleInvoice(ctx, id);
  }),

  route(api.listWaivers, (ctx, query) => {
    if (query.invoiceId) getVisibleInvoice(ctx, query.invoiceId);
    return page<api.Waiver>(ctx.db, query, {
      select: waiverColumns,
      from: waiverSource,
      where: [
        query.invoiceId ? 'w.invoiceId = @invoiceId' : 'w.institutionId = @scope',
        'i.voidReason IS NULL',
      ],
      orderBy: ['w.id'],
      descending: true,
      params: { scope: ctx.institution.id },
    });
  }),

  route(api.reverseWaiver, (ctx, { id, reason }) => {
    reverseWaiver(ctx, getWaiverInScope(ctx, id), reason);
    return getWaiverInScope(ctx, id);
  }),
];
