import { isFamily } from '@chalkline/domain/access';
import * as api from '@chalkline/domain/fees/invoices';
import { page, serializePage, whole } from '../../http/paging';
import { commitOnce } from '../../http/repeats';
import { asyncRoute, route } from '../../http/route';
import { today } from '../../time';
import { visibleStudent } from '../students/scope';
import { buildUserMatch, usersMatching } from '../users/search';
import {
  completeInvoiceRun,
  getRunInScope,
  previewInvoiceRun,
  runColumns,
  startInvoiceRun,
} from './generation';
import {
  getVisibleInvoice,
  invoiceColumns,
  invoiceSource,
  isOpenSql,
  isOverdueSql,
  isSettledSql,
} from './invoiceRecords';
import { issueOneOffInvoice } from './issuing';
import { getScopeCondition, getScopeParams } from './scope';
import { planRunVoiding, voidInvoice, voidInvoiceRun } from './voiding';

const conditionsByView: Record<api.InvoiceView, string> = {
  open: isOpenSql,
  overdue: isOverdueSql,
  settled: isSettledSql,
  voided: 'i.voidReason IS NOT NULL',
};

export const invoiceRoutes = [
  route(api.listInvoices, (ctx, query) => {
    const { studentId, runId, view, q } = query;
    if (studentId) visibleStudent(ctx, studentId);
    if (runId) getRunInScope(ctx, runId);
    return serializePage(ctx.db, api.listInvoices, query, {
      select: invoiceColumns,
      from: invoiceSource,
      where: [
        // With a narrower filter, the plus keeps SQLite from walking the institution's invoices.
        `${studentId || runId || q ? '+' : ''}${getScopeCondition(ctx, 'i')}`,
        studentId && 'i.studentId = @studentId',
        q && `i.studentId IN (SELECT s.id FROM ${usersMatching(q)} CROSS JOIN students s ON s.userId = u.id)`,
        runId && 'i.runId = @runId',
        view ? conditionsByView[view] : 'i.voidReason IS NULL',
      ],
      ...(studentId || isFamily(ctx.user)
        ? { orderBy: ['i.dueDate', 'i.id'] }
        : { orderBy: ['i.id'], descending: true }),
      params: {
        ...getScopeParams(ctx),
        today: today(ctx),
        match: q && buildUserMatch(ctx.institution.id, q),
      },
    });
  }),

  route(api.createInvoice, issueOneOffInvoice),

  route(api.getInvoice, (ctx, { id }) => getVisibleInvoice(ctx, id)),

  route(api.voidInvoice, (ctx, { id, reason }) => {
    voidInvoice(ctx, getVisibleInvoice(ctx, id), reason);
    return getVisibleInvoice(ctx, id);
  }),

  asyncRoute(api.previewInvoices, async (ctx, { year = ctx.institution.currentYear }) => {
    const classNames = ctx.db.column(
      'SELECT className FROM sections WHERE institutionId = ? AND year = ? GROUP BY className ORDER BY min(sortKey)',
      ctx.institution.id,
      year,
    );
    const previews = [];
    for (const className of classNames) previews.push(await previewInvoiceRun(ctx, { className, year }));
    return whole(previews.filter(({ invoiceCount }) => invoiceCount > 0));
  }),

  asyncRoute(api.generateInvoices, async (ctx, { className, year }, { request }) => {
    const { id } = await commitOnce(ctx, request, () =>
      startInvoiceRun(ctx, { className, year: year ?? ctx.institution.currentYear }),
    );
    return completeInvoiceRun(ctx, id);
  }),

  route(api.listInvoiceRuns, ({ db, institution }, query) =>
    page<api.InvoiceRun>(db, query, {
      select: runColumns,
      from: 'invoiceRuns r',
      where: ['institutionId = @scope', 'invoiceCount > 0', query.year && 'year = @year'],
      orderBy: ['r.id'],
      descending: true,
      params: { scope: institution.id },
    }),
  ),

  asyncRoute(api.voidInvoiceRun, async (ctx, { id, reason }, { request }) => {
    const run = getRunInScope(ctx, id);
    const plan = await commitOnce(ctx, request, () => planRunVoiding(ctx, id));
    return voidInvoiceRun(ctx, run, plan, reason);
  }),
];
