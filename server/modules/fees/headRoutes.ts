import * as api from '@chalkline/domain/fees/heads';
import { page, serializePage } from '../../http/paging';
import { ok, route } from '../../http/route';
import { buildUserMatch } from '../users/search';
import {
  addFeeHead,
  changeFeeHead,
  classMembersSql,
  feeHeadColumns,
  getFeeHeadInScope,
  removeFeeHead,
  setFeeHeadApplies,
} from './heads';

export const headRoutes = [
  route(api.listFeeHeads, ({ db, institution }, query) =>
    page<api.FeeHead>(db, query, {
      select: feeHeadColumns,
      from: 'feeHeads h',
      where: [
        'institutionId = @scope',
        query.year && 'year = @year',
        query.className && 'className = @className',
      ],
      orderBy: ['h.year', 'h.className', 'h.dueDate', 'h.id'],
      params: { scope: institution.id },
    }),
  ),

  route(api.createFeeHead, addFeeHead),

  route(api.getFeeHead, (ctx, { id }) => ({
    ...getFeeHeadInScope(ctx, id),
    canDelete: !ctx.db.has('SELECT 1 FROM invoiceItems WHERE feeHeadId = ?', id),
  })),

  route(api.updateFeeHead, (ctx, { id, ...changes }) => changeFeeHead(ctx, id, changes)),

  route(api.deleteFeeHead, (ctx, { id }) => {
    removeFeeHead(ctx, id);
    return ok;
  }),

  route(api.listFeeHeadStudents, (ctx, query) => {
    const { year, className, optional } = getFeeHeadInScope(ctx, query.id);
    return serializePage(ctx.db, api.listFeeHeadStudents, query, {
      select: `s.id, u.name, s.admissionNo, s.sectionLabel,
        coalesce((SELECT applies FROM feeHeadStudents WHERE feeHeadId = @id AND studentId = s.id), NOT @optional) AS "applies:bool",
        s.id IN (SELECT billedStudentId FROM invoiceItems WHERE feeHeadId = @id AND billedStudentId IS NOT NULL) AS "billed:bool"`,
      from: `(${classMembersSql}) s CROSS JOIN users u ON u.id = s.userId`,
      where: [query.q && '+u.searchId IN (SELECT rowid FROM userSearch(@match))'],
      orderBy: ['u.name', 's.id'],
      params: {
        scope: ctx.institution.id,
        year,
        className,
        optional: Number(optional),
        match: buildUserMatch(ctx.institution.id, query.q),
      },
    });
  }),

  route(api.setFeeHeadStudent, (ctx, { id, studentId, applies }) => {
    setFeeHeadApplies(ctx, id, studentId, applies);
    return ok;
  }),
];
