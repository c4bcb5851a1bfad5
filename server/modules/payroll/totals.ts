import type { CurrencyTotal, InstitutionPayroll } from '@chalkline/domain/payroll/runs';
import type { Caller } from '../../context';
import { whole } from '../../http/paging';
import { localTime } from '../../time';
import { trustTimezone } from '../institutions/trust';

function getDefaultMonth(ctx: Caller): string {
  const lastApprovedMonth = ctx.db.value<string | null>(
    `SELECT max(month) FROM payrollRuns WHERE status <> 'draft'`,
  );
  return lastApprovedMonth ?? localTime(ctx.clock.now(), trustTimezone(ctx)).slice(0, 7);
}

export function getTrustPayroll(ctx: Caller, month = getDefaultMonth(ctx)) {
  const institutions = ctx.db.all<InstitutionPayroll>(
    `SELECT i.id AS institutionId, i.name, i.currency, i.country, r.status,
       iif(r.status <> 'draft', r.staffCount, 0) AS staffCount,
       iif(r.status <> 'draft', r.gross, 0) AS gross,
       iif(r.status <> 'draft', r.net, 0) AS net
     FROM institutions i LEFT JOIN payrollRuns r ON r.institutionId = i.id AND r.month = ?
     ORDER BY i.name, i.id`,
    month,
  );
  const totals = ctx.db.all<CurrencyTotal>(
    `SELECT i.currency, min(i.country) AS country,
       sum(r.staffCount) AS staffCount, sum(r.gross) AS gross, sum(r.net) AS net
     FROM payrollRuns r JOIN institutions i ON i.id = r.institutionId
     WHERE r.month = ? AND r.status <> 'draft' GROUP BY i.currency ORDER BY i.currency`,
    month,
  );
  return { ...whole(institutions), month, totals };
}
