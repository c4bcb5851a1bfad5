import { z } from 'zod';
import { endpoint } from '../endpoint';
import { academicAdmins, academicReaders, academicStaff } from '../exams/exams';
import { rosterStudent } from '../exams/marks';
import { id, listQuery, pageOf, queryNumber } from '../fields';

const describedOutcome = z.object({
  outcomeId: z.string(),
  code: z.string(),
  text: z.string(),
  target: z.number(),
  courseId: z.string(),
  courseTitle: z.string(),
});
export type DescribedOutcome = z.infer<typeof describedOutcome>;

/** Cumulative attainment up to and including each exam date. */
const trend = z.array(z.object({ date: z.string(), percent: z.number() }));
export type Trend = z.infer<typeof trend>;

const attainmentFields = { percent: z.number().nullable(), reached: z.boolean() };

const studentAttainment = describedOutcome.extend({
  ...attainmentFields,
  /** False for a course of an earlier year. */
  current: z.boolean(),
});
export type StudentAttainment = z.infer<typeof studentAttainment>;

const evidence = z.object({
  examName: z.string(),
  date: z.string(),
  component: z.string(),
  /** Null for an absence. */
  score: z.number().nullable(),
  maxMarks: z.number(),
  weight: z.number(),
});

const sectionAttainment = describedOutcome.extend({
  studentCount: z.number(),
  assessed: z.number(),
  reached: z.number(),
  flagged: z.boolean(),
  averagePercent: z.number().nullable(),
});
export type SectionAttainment = z.infer<typeof sectionAttainment>;

/** `studentCount` and `reached` count a student once for each assessed outcome. */
const pooledFields = { studentCount: z.number(), reached: z.number(), percentReached: z.number().nullable() };

const classAttainment = z.object({
  sectionId: z.string(),
  sectionLabel: z.string(),
  courseId: z.string(),
  courseTitle: z.string(),
  outcomeCount: z.number(),
  flaggedCount: z.number(),
  ...pooledFields,
});
export type ClassAttainment = z.infer<typeof classAttainment>;

const pooledAttainment = z.object({ classCount: z.number(), flaggedClassCount: z.number(), ...pooledFields });
export type PooledAttainment = z.infer<typeof pooledAttainment>;

const institutionAttainment = pooledAttainment.extend({ id: z.string(), name: z.string() });
export type InstitutionAttainment = z.infer<typeof institutionAttainment>;

const courseFilter = listQuery({ courseId: id });

export const listStudentAttainment = endpoint({
  method: 'GET',
  path: '/students/:id/attainment',
  summary: "A student's attainment of each outcome of their courses",
  access: academicReaders,
  input: courseFilter,
  reply: pageOf(studentAttainment),
});

export const getStudentOutcome = endpoint({
  method: 'GET',
  path: '/students/:id/attainment/:outcomeId',
  summary: "The marks and weights behind one of a student's figures",
  access: academicReaders,
  reply: describedOutcome.extend({ ...attainmentFields, evidence: z.array(evidence), trend }),
});

export const listSectionAttainment = endpoint({
  method: 'GET',
  path: '/sections/:id/attainment',
  summary: "A section's counts and flag for each outcome of its courses",
  access: academicStaff,
  input: courseFilter,
  reply: pageOf(sectionAttainment).extend({ sectionLabel: z.string() }),
});

export const getSectionOutcome = endpoint({
  method: 'GET',
  path: '/sections/:id/attainment/:outcomeId',
  summary: "A section's average trend on one outcome, and each student's figure",
  access: academicStaff,
  reply: describedOutcome.extend({ trend, students: z.array(rosterStudent.extend(attainmentFields)) }),
});

export const listClassAttainment = endpoint({
  method: 'GET',
  path: '/attainment/classes',
  summary: 'Each assessed section and course, flagged ones first. Faculty get the courses they teach',
  access: academicStaff,
  input: listQuery({ sectionId: id, year: queryNumber }),
  reply: pageOf(classAttainment).extend({ years: z.array(z.number()) }),
});

export const listInstitutionAttainment = endpoint({
  method: 'GET',
  path: '/attainment/institutions',
  summary: "Pooled figures of the trust's institutions, or of the caller's own. Defaults to the current year",
  access: ['trustAdmin', ...academicAdmins],
  input: z.object({ year: queryNumber.optional() }),
  reply: pageOf(institutionAttainment).extend({ total: pooledAttainment }),
});
