import { families } from '@chalkline/domain/access';
import { attendanceStaff } from '@chalkline/domain/attendance/registers';
import { listFlaggedStudents } from '@chalkline/domain/attention/attention';
import { defineScreen } from '../screen';

export const attendanceScreens = {
  Attendance: defineScreen({
    path: 'attendance',
    title: 'Attendance',
    shortcut: 'attendance',
    access: attendanceStaff,
    load: () => import('@/app/common/attendance/AttendanceScreen'),
  }),
  Register: defineScreen({
    path: 'attendance/sections/:sectionId',
    title: 'Attendance',
    access: attendanceStaff,
    load: () => import('@/app/common/attendance/RegisterScreen'),
  }),
  Holidays: defineScreen({
    path: 'holidays',
    title: 'Holidays',
    access: attendanceStaff,
    load: () => import('@/app/common/attendance/HolidaysScreen'),
  }),
  AttendanceCalendar: defineScreen({
    path: 'attendance/calendar',
    title: 'Attendance',
    shortcut: 'attendance',
    access: families,
    load: () => import('@/app/student/attendance/AttendanceCalendarScreen'),
  }),
  Attention: defineScreen({
    path: 'attention',
    title: 'Needs attention',
    shortcut: 'attention',
    access: listFlaggedStudents.access,
    load: () => import('@/app/common/attention/AttentionScreen'),
  }),
  YearEnd: defineScreen({
    path: 'year-end',
    title: 'Year end',
    shortcut: 'yearEnd',
    access: ['admin:unlimited'],
    load: () => import('@/app/admin/yearEnd/YearEndScreen'),
  }),
  Promotions: defineScreen({
    path: 'year-end/sections/:sectionId',
    title: 'Promotions',
    access: ['admin:unlimited'],
    load: () => import('@/app/admin/yearEnd/PromotionsScreen'),
  }),
};
