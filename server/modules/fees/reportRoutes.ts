import * as api from '@chalkline/domain/fees/reports';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { commitOnce } from '../../http/repeats';
import { asyncRoute, route } from '../../http/route';
import { today } from '../../time';
import { getStudentColumns, visibleStudent } from '../students/scope';
import { defaulterSource, getDuesParams, getDuesReport, isInClassSql } from './dues';
import { getInstitutionTotals } from './ledger';
import { countMismatchedOrders } from './orderRecords';
import { queueReminders, sendQueuedReminders } from './reminders';
import { getCollectedToday, getDayTakings, getMonthlyCollections } from './takings';

export const reportRoutes = [
  route(api.getFeeSummary, (ctx) => ({
    ...getInstitutionTotals(ctx),
    collectedToday: getCollectedToday(ctx),
    mismatchCount: countMismatchedOrders(ctx),
    months: getMonthlyCollections(ctx),
  })),

  route(api.getTakings, (ctx, { date = today(ctx) }) => getDayTakings(ctx, date)),

  route(api.getDues, getDuesReport),

  route(api.listDefaulters, (ctx, query) => {
    const params = { ...getDuesParams(ctx), className: query.className };
    const totals = ctx.db.get<{ studentCount: number; overdue: number }>(
      `SELECT count(*) AS studentCount, total(overdue) AS overdue FROM ${defaulterSource} WHERE ${isInClassSql}`,
      params,
    );
    const defaulters = page<api.Defaulter>(ctx.db, query, {
      select: `${getStudentColumns()}, d.overdue, d.oldestDueDate,
        (SELECT remindedOn FROM feeReminders WHERE studentId = s.id) AS remindedOn`,
      from: `${defaulterSource} CROSS JOIN students s ON s.id = d.studentId CROSS JOIN users u ON u.id = s.userId`,
      where: [isInClassSql],
      orderBy: ['-d.overdue', 'd.studentId'],
      params,
    });
    return { ...defaulters, ...found(totals, 'Report') };
  }),

  route(api.listCreditHolders, ({ db, institution }, query) =>
    page<api.CreditHolder>(db, query, {
      select: `${getStudentColumns()}, c.credit`,
      from: `(SELECT studentId, sum(credit) AS credit FROM feeLedger WHERE institutionId = @scope AND credit <> 0 GROUP BY studentId) c
        CROSS JOIN students s ON s.id = c.studentId CROSS JOIN users u ON u.id = s.userId`,
      where: ['c.credit > 0'],
      orderBy: ['u.name', 's.id'],
      params: { scope: institution.id },
    }),
  ),

  asyncRoute(api.sendFeeReminders, async (ctx, input, { request }) => {
    if (input.studentId) visibleStudent(ctx, input.studentId);
    const reply = await commitOnce(ctx, request, () => ({ sentCount: queueReminders(ctx, input) }));
    await sendQueuedReminders(ctx);
    return reply;
  }),

  route(api.listInstitutionFees, ({ db }, query) =>
    page<api.InstitutionFees>(db, query, {
      select: 'i.id, i.name, i.currency, i.country, t.*',
      from: 'institutions i JOIN feeTotals t ON t.institutionId = i.id',
      where: [],
      orderBy: ['i.name', 'i.id'],
    }),
  ),
];
