import { getGradeScale, updateGradeScale } from '@chalkline/domain/results/grades';
import { getReportCard, listReportCards, listResults } from '@chalkline/domain/results/results';
import { route } from '../../http/route';
import { courseInScope } from '../courses/records';
import { visibleSection } from '../sections/scope';
import { visibleStudent } from '../students/scope';
import { listResultsOfStudent, listResultYears } from './examResults';
import { getGradeScaleOfYear, setGradeScale } from './gradeScales';
import { buildReportCard, listSectionReportCards } from './reportCards';

export const resultRoutes = [
  route(listResults, (ctx, query) => {
    visibleStudent(ctx, query.id);
    if (query.courseId) courseInScope(ctx, query.courseId);
    return listResultsOfStudent(ctx, query);
  }),

  route(getReportCard, (ctx, { id, year }) => {
    const student = visibleStudent(ctx, id);
    const years = listResultYears(ctx, id);
    return { ...buildReportCard(ctx, student, year ?? years[0] ?? ctx.institution.currentYear), years };
  }),

  route(listReportCards, (ctx, { id, ...query }) =>
    listSectionReportCards(ctx, visibleSection(ctx, id), query),
  ),

  route(getGradeScale, (ctx) => getGradeScaleOfYear(ctx, ctx.institution.currentYear)),

  route(updateGradeScale, (ctx, { bands, version }) => setGradeScale(ctx, bands, version)),
];
