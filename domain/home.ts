import { z } from 'zod';
import { everyone } from './access';
import { attendanceHome } from './attendance/home';
import { diaryEntry } from './diary';
import { endpoint } from './endpoint';
import { examsHome } from './exams/home';
import { feesHome } from './fees/home';
import { id } from './fields';
import { libraryHome } from './library/home';
import { messagesHome } from './messages/home';
import { payrollHome } from './payroll/home';
import { slot } from './timetable';

const home = z.object({
  today: z.string(),
  /** With `sectionId`, lets the app notice that its saved profile is out of date. */
  currentYear: z.number().optional(),
  sectionId: z.string().nullish(),
  /** Today's timetable, for a family or a teacher. */
  lessons: z.array(slot).optional(),
  /** The last two weeks' entries that the student has not seen. */
  newDiary: z
    .object({
      count: z.number(),
      latest: z.array(diaryEntry.pick({ id: true, title: true, date: true, dueDate: true })),
    })
    .optional(),
  /** For the office and the trust. */
  headcount: z.object({ institutions: z.number(), students: z.number(), staff: z.number() }).optional(),
  openApplications: z.number().optional(),
  /** Which of a new institution's first steps are done. */
  firstSteps: z
    .object({
      details: z.boolean(),
      sections: z.boolean(),
      courses: z.boolean(),
      teachers: z.boolean(),
      students: z.boolean(),
      timetable: z.boolean(),
    })
    .optional(),
  attendance: attendanceHome.optional(),
  exams: examsHome.optional(),
  fees: feesHome.optional(),
  library: libraryHome.optional(),
  messages: messagesHome.optional(),
  payroll: payrollHome.optional(),
});
export type Home = z.infer<typeof home>;

export const getHome = endpoint({
  method: 'GET',
  path: '/home',
  summary: "Everything on the caller's Home. A parent gets their first child's unless they name one",
  access: everyone,
  saved: true,
  input: z.object({ studentId: id.optional() }),
  reply: home,
});
