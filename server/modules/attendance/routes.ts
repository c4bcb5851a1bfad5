import * as holidayApi from '@chalkline/domain/attendance/holidays';
import * as api from '@chalkline/domain/attendance/registers';
import { date as dateSchema } from '@chalkline/domain/fields';
import { invalid } from '../../http/errors';
import { page, whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { today } from '../../time';
import { visibleSection, writableSection } from '../sections/scope';
import { visibleStudent } from '../students/scope';
import { addHoliday, changeHoliday, findHolidayName, getHolidayInScope } from './holidays';
import { markAttendance, removeRegister } from './marking';
import { buildRegister, listTaughtRegisters } from './registers';
import { buildMonthlyRegister, listSectionsOnDate, listStudentsWithLowAttendance } from './reports';
import { buildStudentAttendance } from './studentDays';

/** An endpoint's input schema does not cover its path. */
function parseDateParam(date: string): string {
  if (!dateSchema.safeParse(date).success) throw invalid('date', 'Enter a real date');
  return date;
}

export const attendanceRoutes = [
  route(api.getRegister, (ctx, { id, date }) =>
    buildRegister(ctx, visibleSection(ctx, id), parseDateParam(date)),
  ),

  route(api.saveRegister, (ctx, { id, date, ...input }) =>
    markAttendance(ctx, writableSection(ctx, id), { ...input, date: parseDateParam(date) }),
  ),

  route(api.deleteRegister, (ctx, { id, date }) => {
    removeRegister(ctx, writableSection(ctx, id), parseDateParam(date));
    return ok;
  }),

  route(api.listOwnRegisters, (ctx) => whole(listTaughtRegisters(ctx))),

  route(api.listSectionDays, (ctx, { date = today(ctx) }) => ({
    ...whole(listSectionsOnDate(ctx, date)),
    holidayName: findHolidayName(ctx, date),
  })),

  route(api.getMonthlyRegister, (ctx, { id, month }) =>
    buildMonthlyRegister(ctx, visibleSection(ctx, id), month),
  ),

  route(api.listLowAttendance, listStudentsWithLowAttendance),

  route(api.getStudentAttendance, (ctx, { id, ...query }) =>
    buildStudentAttendance(ctx, visibleStudent(ctx, id).id, query),
  ),

  route(holidayApi.listHolidays, ({ db, institution }, query) =>
    page<holidayApi.Holiday>(db, query, {
      select: '*',
      from: 'holidays',
      where: ['institutionId = @scope'],
      orderBy: ['endDate', 'id'],
      descending: true,
      params: { scope: institution.id },
    }),
  ),

  route(holidayApi.createHoliday, addHoliday),

  route(holidayApi.updateHoliday, changeHoliday),

  route(holidayApi.deleteHoliday, (ctx, { id }) => {
    ctx.db.run('DELETE FROM holidays WHERE id = ?', getHolidayInScope(ctx, id).id);
    return ok;
  }),
];
