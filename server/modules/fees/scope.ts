import { isFamily } from '@chalkline/domain/access';
import type { Member } from '../../context';
import { maySeeStudent } from '../students/scope';

/** A SQL condition, needing `getScopeParams`, on a table with `institutionId` and `studentId`. */
export const getScopeCondition = (ctx: Member, alias: string): string =>
  isFamily(ctx.user)
    ? `${alias}.studentId IN (SELECT s.id FROM students s WHERE ${maySeeStudent(ctx)})`
    : `${alias}.institutionId = @scope`;

export const getScopeParams = ({ institution, user }: Member) => ({ scope: institution.id, me: user.id });
