import { z } from 'zod';
import { families } from '../access';
import { endpoint } from '../endpoint';
import { date, done, id, listQuery, month, pageOf, queryNumber } from '../fields';
import { holiday } from './holidays';
import { attendanceCounts, attendanceStatus, attendanceSummary } from './rules';

export const attendanceStaff = ['faculty', 'admin:academics'] as const;

const studentFields = { id: z.string(), name: z.string(), admissionNo: z.string() };

const registerEntry = z.object({
  studentId: z.string(),
  name: z.string(),
  admissionNo: z.string(),
  /** Null until the student is marked. */
  status: attendanceStatus.nullable(),
});
export type RegisterEntry = z.infer<typeof registerEntry>;

const register = z.object({
  sectionId: z.string(),
  sectionLabel: z.string(),
  date: z.string(),
  holidayName: z.string().nullable(),
  markedBy: z.string().nullable(),
  /** 0 until the register is first saved. */
  version: z.number(),
  entries: z.array(registerEntry),
});
export type Register = z.infer<typeof register>;

export const getRegister = endpoint({
  method: 'GET',
  path: '/sections/:id/attendance/:date',
  summary: "A section's students on a date, with their attendance",
  access: attendanceStaff,
  reply: register,
});

export const saveRegister = endpoint({
  method: 'PUT',
  path: '/sections/:id/attendance/:date',
  summary:
    'Mark attendance. A student who is not listed is present on the first save, and unchanged on later ones',
  access: attendanceStaff,
  input: z.object({
    entries: z.array(z.object({ studentId: id, status: attendanceStatus })).max(2000),
    version: z.int().optional(),
  }),
  reply: register,
});

export const deleteRegister = endpoint({
  method: 'DELETE',
  path: '/sections/:id/attendance/:date',
  summary: 'Delete a register that was marked by mistake',
  access: ['admin:academics'],
  reply: done,
});

export const listOwnRegisters = endpoint({
  method: 'GET',
  path: '/attendance/rosters',
  summary:
    "Today's register of each section that the caller teaches, which the app keeps for marking offline",
  access: attendanceStaff,
  saved: true,
  reply: pageOf(register),
});

const sectionDay = attendanceCounts.extend({
  id: z.string(),
  label: z.string(),
  studentCount: z.number(),
  marked: z.boolean(),
  /** Whether the section meets on this weekday. */
  meets: z.boolean(),
});
export type SectionDay = z.infer<typeof sectionDay>;

export const listSectionDays = endpoint({
  method: 'GET',
  path: '/attendance/sections',
  summary:
    "The caller's sections with their counts on a date, today by default. Those still to mark come first",
  access: attendanceStaff,
  input: z.object({ date: date.optional() }),
  reply: pageOf(sectionDay).extend({ holidayName: z.string().nullable() }),
});

const statusesByDate = z.record(z.string(), attendanceStatus);

const monthlyRow = attendanceSummary.extend({ ...studentFields, statusesByDate });
export type MonthlyRow = z.infer<typeof monthlyRow>;

const monthlyRegister = pageOf(monthlyRow).extend({
  sectionLabel: z.string(),
  month: z.string(),
  markedDates: z.array(z.string()),
});
export type MonthlyRegister = z.infer<typeof monthlyRegister>;

export const getMonthlyRegister = endpoint({
  method: 'GET',
  path: '/sections/:id/attendance',
  summary: "A section's register for a month, by default the latest one that was marked",
  access: attendanceStaff,
  input: z.object({ month: month.optional() }),
  reply: monthlyRegister,
});

const lowAttendance = attendanceSummary.extend({ ...studentFields, sectionLabel: z.string() });
export type LowAttendance = z.infer<typeof lowAttendance>;

export const listLowAttendance = endpoint({
  method: 'GET',
  path: '/attendance/low',
  summary: "The caller's students under 75% this year, lowest first",
  access: attendanceStaff,
  input: listQuery({ sectionId: id }),
  reply: pageOf(lowAttendance),
});

const studentAttendance = attendanceSummary.extend({
  year: z.number(),
  month: z.string(),
  statusesByDate,
  holidays: z.array(holiday),
});
export type StudentAttendance = z.infer<typeof studentAttendance>;

export const getStudentAttendance = endpoint({
  method: 'GET',
  path: '/students/:id/attendance',
  summary:
    "A student's totals for a year and their days in a month. By default, their latest year and this month",
  access: [...families, ...attendanceStaff],
  input: z.object({ year: queryNumber.optional(), month: month.optional() }),
  reply: studentAttendance,
});
