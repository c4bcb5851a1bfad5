import { z } from 'zod';
import { attendanceSummary } from '../attendance/rules';
import { endpoint } from '../endpoint';
import { academicStaff } from '../exams/exams';
import { id, listQuery, pageOf } from '../fields';

export const attentionReasons = ['attendance', 'outcomes', 'modules'] as const;
export type AttentionReason = (typeof attentionReasons)[number];

const flaggedStudent = z.object({
  id: z.string(),
  name: z.string(),
  admissionNo: z.string(),
  sectionId: z.string(),
  sectionLabel: z.string(),
  /** Null unless this year's attendance is under 75%. */
  lowAttendance: attendanceSummary.nullable(),
  /** Lowest first. */
  outcomesBelowTarget: z.array(
    z.object({ courseTitle: z.string(), code: z.string(), percent: z.number(), target: z.number() }),
  ),
  overdueModules: z.array(z.object({ title: z.string(), dueDate: z.string() })),
});
export type FlaggedStudent = z.infer<typeof flaggedStudent>;

export const listFlaggedStudents = endpoint({
  method: 'GET',
  path: '/attention',
  summary:
    "The caller's students with low attendance, outcomes below target or overdue modules, by section and name",
  access: academicStaff,
  input: listQuery({ sectionId: id, reason: z.enum(attentionReasons) }),
  reply: pageOf(flaggedStudent),
});
