import * as api from '@chalkline/domain/leaving';
import { page } from '../../http/paging';
import { route } from '../../http/route';
import { today } from '../../time';
import { addCertificate } from './certificates';
import { buildClearance, withdrawStudent } from './leaving';
import { getStudentRecord } from './records';
import { visibleStudent } from './scope';

export const leavingRoutes = [
  route(api.getClearance, (ctx, { id }) => buildClearance(ctx, visibleStudent(ctx, id))),

  route(api.recordLeaving, (ctx, { id, reason, date = today(ctx) }) => {
    withdrawStudent(ctx, getStudentRecord(ctx, id), date, reason);
    return getStudentRecord(ctx, id);
  }),

  route(api.listCertificates, (ctx, query) =>
    page<api.Certificate>(ctx.db, query, {
      select: 'id, kind, number, issuedOn, details AS "details:json"',
      from: 'certificates',
      where: ['studentId = @studentId'],
      orderBy: ['id'],
      descending: true,
      params: { studentId: visibleStudent(ctx, query.id).id },
    }),
  ),

  route(api.issueCertificate, addCertificate),
];
