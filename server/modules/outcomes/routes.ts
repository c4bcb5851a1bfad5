import * as attainmentApi from '@chalkline/domain/outcomes/attainment';
import * as outcomeApi from '@chalkline/domain/outcomes/outcomes';
import { page, slicePage, whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { courseInScope } from '../courses/records';
import { visibleSection } from '../sections/scope';
import { visibleStudent } from '../students/scope';
import { addOutcome, changeOutcome, removeOutcome } from './editing';
import { getPooledAttainment, listAttainmentByClass, listAttainmentByInstitution } from './pooled';
import { getOutcomeInScope, getOutcomeRecord, outcomeColumns } from './records';
import { getSectionOutcomeDetail, listAttainmentOfSection } from './sectionAttainment';
import { getStudentOutcomeDetail, listAttainmentOfStudent } from './studentAttainment';

export const outcomeRoutes = [
  route(outcomeApi.listOutcomes, (ctx, query) => {
    if (query.courseId) courseInScope(ctx, query.courseId);
    return page<outcomeApi.Outcome>(ctx.db, query, {
      select: outcomeColumns,
      from: 'outcomes o',
      where: ['o.institutionId = @scope', query.courseId && 'o.courseId = @courseId'],
      orderBy: ['o.courseId', 'o.id'],
      params: { scope: ctx.institution.id, year: ctx.institution.currentYear },
    });
  }),

  route(outcomeApi.createOutcome, addOutcome),

  route(outcomeApi.getOutcome, (ctx, { id }) => getOutcomeRecord(ctx, id)),

  route(outcomeApi.updateOutcome, changeOutcome),

  route(outcomeApi.deleteOutcome, (ctx, { id }) => {
    removeOutcome(ctx, id);
    return ok;
  }),

  route(attainmentApi.listStudentAttainment, (ctx, { id, courseId, ...paging }) => {
    if (courseId) courseInScope(ctx, courseId);
    return slicePage(listAttainmentOfStudent(ctx, visibleStudent(ctx, id), courseId), paging);
  }),

  route(attainmentApi.getStudentOutcome, (ctx, { id, outcomeId }) =>
    getStudentOutcomeDetail(ctx, visibleStudent(ctx, id).id, getOutcomeInScope(ctx, outcomeId)),
  ),

  route(attainmentApi.listSectionAttainment, (ctx, { id, courseId, ...paging }) => {
    const { label } = visibleSection(ctx, id);
    if (courseId) courseInScope(ctx, courseId);
    return { ...slicePage(listAttainmentOfSection(ctx, id, courseId), paging), sectionLabel: label };
  }),

  route(attainmentApi.getSectionOutcome, (ctx, { id, outcomeId }) =>
    getSectionOutcomeDetail(ctx, visibleSection(ctx, id), getOutcomeInScope(ctx, outcomeId)),
  ),

  route(attainmentApi.listClassAttainment, listAttainmentByClass),

  route(attainmentApi.listInstitutionAttainment, (ctx, { year }) => ({
    ...whole(listAttainmentByInstitution(ctx, year)),
    total: getPooledAttainment(ctx, year),
  })),
];
