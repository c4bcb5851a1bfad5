import * as api from '@chalkline/domain/courses';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { taken } from '../../http/errors';
import { page } from '../../http/paging';
import { ok, route } from '../../http/route';
import { courseColumns, courseInScope } from './records';

function checkCode({ db, institution }: Member, id: string, code?: string) {
  const holder = db.value(
    'SELECT title FROM courses WHERE institutionId = ? AND code = ? AND id <> ?',
    institution.id,
    code,
    id,
  );
  if (holder) throw taken('code', `${holder} already has this code.`);
}

function setUnits({ db }: Member, courseId: string, units?: string[]) {
  if (!units) return;
  db.run('DELETE FROM courseUnits WHERE courseId = ?', courseId);
  units.forEach((title, position) => db.insert('courseUnits', { courseId, position, title }));
}

export const courseRoutes = [
  route(api.listCourses, ({ db, institution }, query) =>
    page<api.Course>(db, query, {
      select: courseColumns,
      from: 'courses c',
      where: ['c.institutionId = @scope'],
      orderBy: ['c.title', 'c.code', 'c.id'],
      params: { scope: institution.id },
    }),
  ),

  route(api.createCourse, (ctx, { units, ...course }) => {
    const id = newId();
    checkCode(ctx, id, course.code);
    ctx.db.insert('courses', { id, institutionId: ctx.institution.id, ...course });
    setUnits(ctx, id, units);
    return courseInScope(ctx, id);
  }),

  route(api.getCourse, (ctx, { id }) => courseInScope(ctx, id)),

  route(api.updateCourse, (ctx, { id, units, ...changes }) => {
    const before = courseInScope(ctx, id);
    checkCode(ctx, id, changes.code);
    saveChanges(ctx.db, 'courses', before, changes);
    setUnits(ctx, id, units);
    return courseInScope(ctx, id);
  }),

  route(api.deleteCourse, (ctx, { id }) => {
    const { title } = courseInScope(ctx, id);
    deleteUnused(
      ctx.db,
      'courses',
      id,
      `${title} is in a timetable or has outcomes or exams, so it is kept.`,
    );
    return ok;
  }),
];
