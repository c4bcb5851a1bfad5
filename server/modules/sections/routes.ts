import * as api from '@chalkline/domain/sections';
import { deleteUnused } from '../../db/records';
import { found } from '../../http/errors';
import { page, whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { addSection, changeSection } from './records';
import { inOwnSections, sectionInScope, visibleSection } from './scope';
import { addAssignment, teachingOf } from './teachers';

export const sectionRoutes = [
  route(api.listSections, (ctx, query) =>
    page<api.Section>(ctx.db, query, {
      select: '*',
      from: 'sections',
      where: [
        'institutionId = @scope',
        inOwnSections(ctx, 'id'),
        query.year !== undefined && 'year = @year',
        query.className && 'className = @className',
      ],
      orderBy: ['-year', 'sortKey', 'id'],
      params: { scope: ctx.institution.id, me: ctx.user.id },
    }),
  ),

  route(api.createSection, addSection),

  route(api.getSection, (ctx, { id }) => visibleSection(ctx, id)),

  route(api.updateSection, (ctx, { id, ...changes }) => changeSection(ctx, id, changes)),

  route(api.deleteSection, (ctx, { id }) => {
    const { label } = sectionInScope(ctx, id);
    deleteUnused(
      ctx.db,
      'sections',
      id,
      `${label} has students, a timetable or other records, so it is kept.`,
    );
    return ok;
  }),

  route(api.listTeaching, (ctx, { sectionId }) =>
    whole(teachingOf(ctx, sectionId && visibleSection(ctx, sectionId).id)),
  ),

  route(api.assignTeacher, addAssignment),

  route(api.unassignTeacher, (ctx, { id }) => {
    sectionInScope(
      ctx,
      found(ctx.db.value('SELECT sectionId FROM teacherAssignments WHERE id = ?', id), 'Section'),
    );
    ctx.db.run('DELETE FROM teacherAssignments WHERE id = ?', id);
    return ok;
  }),
];
