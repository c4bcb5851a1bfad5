import { getHome } from '@chalkline/domain/home';
import type { Caller } from '../../context';
import { found } from '../../http/errors';
import { route } from '../../http/route';
import { today } from '../../time';
import { getAttendanceHome } from '../attendance/home';
import { diaryForHome } from '../diary/home';
import { getExamsHome } from '../exams/home';
import { getFeesHome } from '../fees/home';
import { trustTimezone } from '../institutions/trust';
import { getLibraryHome } from '../library/home';
import { getMessagesHome } from '../messages/home';
import { getPayrollHome } from '../payroll/home';
import { ownStudents } from '../students/scope';
import { lessonsForHome } from '../timetable/home';
import { firstSteps, headcount, openApplications } from './office';

function shownStudent(ctx: Caller, studentId?: string) {
  const students = ownStudents(ctx);
  if (!studentId) return students[0];
  const student = students.find(({ id }) => id === studentId);
  return found(student, 'Student');
}

export const homeRoutes = [
  route(getHome, (ctx, { studentId }) => {
    const student = shownStudent(ctx, studentId);
    return {
      today: today({ clock: ctx.clock, institution: ctx.institution ?? { timezone: trustTimezone(ctx) } }),
      currentYear: ctx.institution?.currentYear,
      sectionId: student?.sectionId,
      lessons: lessonsForHome(ctx, student),
      newDiary: diaryForHome(ctx, student),
      headcount: headcount(ctx),
      openApplications: openApplications(ctx),
      firstSteps: firstSteps(ctx),
      attendance: getAttendanceHome(ctx),
      exams: getExamsHome(ctx, student),
      fees: getFeesHome(ctx, student),
      library: getLibraryHome(ctx, student),
      messages: getMessagesHome(ctx),
      payroll: getPayrollHome(ctx, student),
    };
  }),
];
