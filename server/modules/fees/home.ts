import { allows } from '@chalkline/domain/access';
import { feeOffice } from '@chalkline/domain/fees/access';
import type { Home } from '@chalkline/domain/home';
import type { Student } from '@chalkline/domain/students';
import { isMember, type Caller } from '../../context';
import { getStudentDues } from './invoiceRecords';
import { getInstitutionTotals } from './ledger';
import { countMismatchedOrders } from './orderRecords';
import { getCollectedToday } from './takings';

export function getFeesHome(ctx: Caller, student?: Student): Home['fees'] {
  if (!isMember(ctx)) {
    return {
      trust: ctx.db.all(
        `SELECT currency, min(country) AS country, sum(collected - refunded) AS collected, sum(outstanding) AS outstanding
         FROM institutions JOIN feeTotals ON institutionId = id GROUP BY currency`,
      ),
    };
  }
  if (student) return { family: getStudentDues(ctx, student.id) };
  if (!allows(feeOffice, ctx.user)) return undefined;
  return {
    office: {
      collectedToday: getCollectedToday(ctx),
      outstanding: getInstitutionTotals(ctx).outstanding,
      mismatchCount: countMismatchedOrders(ctx),
    },
  };
}
