import type { Home } from '@chalkline/domain/home';
import type { Student } from '@chalkline/domain/students';
import { isMember, type Caller } from '../../context';
import { isLibrarian } from './borrowers';
import { countBorrowerLoans, countInstitutionLoans } from './loans';

export function getLibraryHome(ctx: Caller, student?: Student): Home['library'] {
  if (!isMember(ctx)) return undefined;
  const userId = student?.userId ?? ctx.user.id;
  return {
    overdueCount: countBorrowerLoans(ctx, userId, 'overdue'),
    readyHoldCount: ctx.db.number(`SELECT count(*) FROM holds WHERE userId = ? AND status = 'ready'`, userId),
    institutionOverdueCount: isLibrarian(ctx) ? countInstitutionLoans(ctx, 'overdue') : undefined,
  };
}
