import { sumField } from '@chalkline/domain/collections';
import { addMonths } from '@chalkline/domain/dates';
import { paymentMethod } from '@chalkline/domain/fees/payments';
import type { Takings } from '@chalkline/domain/fees/reports';
import type { Scoped } from '../../context';
import { today } from '../../time';

const chartMonthCount = 12;

const sumLines = (lines: Takings['byCashier']) => ({
  receiptCount: sumField(lines, 'receiptCount'),
  collected: sumField(lines, 'collected'),
  refunded: sumField(lines, 'refunded'),
});

export const getCollectedToday = (ctx: Scoped): number =>
  ctx.db.number(
    'SELECT amount FROM dailyCollections WHERE institutionId = ? AND date = ?',
    ctx.institution.id,
    today(ctx),
  );

export function getDayTakings({ db, institution }: Scoped, date: string): Takings {
  const lines = db.all<Takings['byCashier'][number] & { reversed: number }>(
    `SELECT (SELECT name FROM users WHERE id = cashierId) AS cashierName, method, sum(collected > 0) AS receiptCount,
       sum(collected) AS collected, sum(reversed) AS reversed, sum(refunded) AS refunded
     FROM (SELECT cashierId, method, collected, amount - collected AS reversed, 0 AS refunded
           FROM receipts WHERE institutionId = @scope AND date = @date
           UNION ALL SELECT cashierId, method, 0, 0, amount FROM refunds WHERE institutionId = @scope AND date = @date)
     GROUP BY cashierId, method ORDER BY cashierName NULLS LAST, cashierId, method`,
    { scope: institution.id, date },
  );
  return {
    date,
    ...sumLines(lines),
    reversed: sumField(lines, 'reversed'),
    byMethod: paymentMethod.options.map((method) => ({
      method,
      ...sumLines(lines.filter((line) => line.method === method)),
    })),
    byCashier: lines.filter(({ collected, refunded }) => collected > 0 || refunded > 0),
  };
}

/** Oldest first, ending with the current month. */
export function getMonthlyCollections(ctx: Scoped): { month: string; amount: number }[] {
  const currentMonth = today(ctx).slice(0, 7);
  const months = Array.from({ length: chartMonthCount }, (_, index) =>
    addMonths(currentMonth, index + 1 - chartMonthCount),
  );
  return ctx.db.all(
    `SELECT value AS month, (SELECT total(amount) FROM dailyCollections
       WHERE institutionId = @scope AND date BETWEEN value || '-01' AND value || '-31') AS amount
     FROM json_each(@months) ORDER BY value`,
    { months: JSON.stringify(months), scope: ctx.institution.id },
  );
}
