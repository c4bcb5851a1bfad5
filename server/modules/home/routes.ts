import { isFamily } from '@chalkline/domain/access';
import { getHome } from '@chalkline/domain/home';
import { isMember, type Caller } from '../../context';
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
import { ownStudents, visibleStudent } from '../students/scope';
import { lessonsForHome } from '../timetable/home';
import { firstSteps, headcount, openApplications } from './office';

function shownStudent(ctx: Caller, studentId?: string) {
  if (!isMember(ctx) || !isFamily(ctx.user)) return undefined;
  return studentId ? visibleStudent(ctx, studentId) : ownStudents(ctx)[0];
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
