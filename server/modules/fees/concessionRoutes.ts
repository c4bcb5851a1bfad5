import * as api from '@chalkline/domain/fees/waivers';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { ok, route } from '../../http/route';
import { audit } from '../audit/trail';
import { visibleStudent } from '../students/scope';

const concessionColumns = 'c.id, c.studentId, u.name AS studentName, c.percent, c.feeHeadName, c.reason';
const concessionSource =
  'concessions c CROSS JOIN students s ON s.id = c.studentId CROSS JOIN users u ON u.id = s.userId';

const getConcessionInScope = ({ db, institution }: Member, id: string) =>
  found(
    db.get<api.Concession>(
      `SELECT ${concessionColumns} FROM ${concessionSource} WHERE c.id = ? AND c.institutionId = ?`,
      id,
      institution.id,
    ),
    'Concession',
  );

export const concessionRoutes = [
  route(api.listConcessions, (ctx, query) => {
    if (query.studentId) visibleStudent(ctx, query.studentId);
    return page<api.Concession>(ctx.db, query, {
      select: concessionColumns,
      from: concessionSource,
      where: [query.studentId ? 'c.studentId = @studentId' : 'c.institutionId = @scope'],
      orderBy: ['c.id'],
      descending: true,
      params: { scope: ctx.institution.id },
    });
  }),

  route(api.createConcession, (ctx, fields) => {
    const student = visibleStudent(ctx, fields.studentId);
    const id = newId();
    ctx.db.insert('concessions', { id, institutionId: ctx.institution.id, ...fields });
    audit(ctx, {
      action: 'concession.granted',
      recordId: id,
      subject: student.name,
      after: fields,
      reason: fields.reason,
    });
    return getConcessionInScope(ctx, id);
  }),

  route(api.deleteConcession, (ctx, { id }) => {
    const before = getConcessionInScope(ctx, id);
    ctx.db.run('DELETE FROM concessions WHERE id = ?', id);
    audit(ctx, { action: 'concession.ended', recordId: id, subject: before.studentName, before });
    return ok;
  }),
];
