import { sumField } from '@chalkline/domain/collections';
import { daysBetween } from '@chalkline/domain/dates';
import type { Dues } from '@chalkline/domain/fees/reports';
import type { Scoped } from '../../context';
import { today } from '../../time';
import { isOpenSql, isOverdueSql } from './invoiceRecords';

const ageBuckets = [
  { label: 'Not yet due', maxDaysOverdue: 0 },
  { label: '1 to 30 days late', maxDaysOverdue: 30 },
  { label: '31 to 60 days late', maxDaysOverdue: 60 },
  { label: '61 to 90 days late', maxDaysOverdue: 90 },
  { label: 'Over 90 days late', maxDaysOverdue: Infinity },
];

export const getDuesParams = (ctx: Scoped) => ({ scope: ctx.institution.id, today: today(ctx) });

/** A FROM clause, needing `@today`: `d` has a row for each student with overdue invoices that meet `condition`. */
export const buildDefaulterSource = (condition: string) => `(
    SELECT studentId, sum(balance) AS overdue, min(dueDate) AS oldestDueDate
    FROM invoices i WHERE ${condition} AND ${isOverdueSql} GROUP BY studentId
  ) d`;

/** The whole institution's defaulters. Needs `getDuesParams`. */
export const defaulterSource = buildDefaulterSource('institutionId = @scope');

/** A condition on `defaulterSource`: the student is now in `@className`, or that is null. */
export const isInClassSql = `(@className IS NULL OR d.studentId IN (
  SELECT students.id FROM sections CROSS JOIN students ON sectionId = sections.id
  WHERE sections.institutionId = @scope AND className = @className))`;

export function getDuesReport(ctx: Scoped): Dues {
  const params = getDuesParams(ctx);
  const byClass = ctx.db.all<Dues['byClass'][number]>(
    `SELECT c.className, count(*) AS studentCount, sum(outstanding) AS outstanding, sum(overdue) AS overdue
     FROM (SELECT studentId, sum(balance) AS outstanding, sum(iif(${isOverdueSql}, balance, 0)) AS overdue
           FROM invoices i WHERE institutionId = @scope AND ${isOpenSql} GROUP BY studentId) d
     CROSS JOIN students s ON s.id = d.studentId LEFT JOIN sections c ON c.id = s.sectionId
     GROUP BY c.className ORDER BY min(c.sortKey) NULLS LAST`,
    params,
  );
  const amountsByDate = ctx.db.all<{ dueDate: string; amount: number }>(
    `SELECT dueDate, sum(balance) AS amount FROM invoices i WHERE institutionId = @scope AND ${isOpenSql} GROUP BY dueDate`,
    params,
  );
  const findBucket = (dueDate: string) =>
    ageBuckets.find((bucket) => daysBetween(dueDate, params.today) <= bucket.maxDaysOverdue);
  const byAge = ageBuckets.map((bucket) => ({
    label: bucket.label,
    amount: sumField(
      amountsByDate.filter(({ dueDate }) => findBucket(dueDate) === bucket),
      'amount',
    ),
  }));
  return { byClass, byAge };
}
