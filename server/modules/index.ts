import type { Route } from '../http/route';
import { housekeepingJobs } from '../jobs/housekeeping';
import type { Job } from '../jobs/timer';
import { admissionRoutes } from './admissions/routes';
import { attendanceRoutes } from './attendance/routes';
import { attentionRoutes } from './attention/routes';
import { authRoutes } from './auth/routes';
import { courseRoutes } from './courses/routes';
import { diaryRoutes } from './diary/routes';
import { eventRoutes } from './events/routes';
import { examsRoutes } from './exams/routes';
import { feesJobs } from './fees/jobs';
import { feesRoutes } from './fees/routes';
import { fileRoutes } from './files/routes';
import { homeRoutes } from './home/routes';
import { importsJobs } from './imports/jobs';
import { importsRoutes } from './imports/routes';
import { institutionRoutes } from './institutions/routes';
import { libraryJobs } from './library/jobs';
import { libraryRoutes } from './library/routes';
import { messagesRoutes } from './messages/routes';
import { outcomeRoutes } from './outcomes/routes';
import { oversightJobs } from './oversight/jobs';
import { oversightRoutes } from './oversight/routes';
import { payrollRoutes } from './payroll/routes';
import { resultRoutes } from './results/routes';
import { sectionRoutes } from './sections/routes';
import { leavingRoutes } from './students/leavingRoutes';
import { studentRoutes } from './students/routes';
import { systemRoutes } from './system/routes';
import { timetableRoutes } from './timetable/routes';
import { trainingRoutes } from './training/routes';
import { userRoutes } from './users/routes';
import { yearEndRoutes } from './yearEnd/routes';

export const routes: Route[] = [
  admissionRoutes,
  attendanceRoutes,
  attentionRoutes,
  authRoutes,
  courseRoutes,
  diaryRoutes,
  eventRoutes,
  examsRoutes,
  feesRoutes,
  fileRoutes,
  homeRoutes,
  importsRoutes,
  institutionRoutes,
  leavingRoutes,
  libraryRoutes,
  messagesRoutes,
  outcomeRoutes,
  oversightRoutes,
  payrollRoutes,
  resultRoutes,
  sectionRoutes,
  studentRoutes,
  systemRoutes,
  timetableRoutes,
  trainingRoutes,
  userRoutes,
  yearEndRoutes,
].flat();

export const jobs: Job[] = [housekeepingJobs, feesJobs, importsJobs, libraryJobs, oversightJobs].flat();
