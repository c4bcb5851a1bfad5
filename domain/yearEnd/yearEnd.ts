import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, pageOf, year } from '../fields';
import { getSection } from '../sections';
import { decisionCounts, decisions, needsNextSection } from './rules';

const access = ['admin:unlimited'] as const;
const section = getSection.reply;

/** Each step names the year that it prepares, so a repeated request never acts on the year after. */
const nextYearInput = z.object({ year });

const endingSection = section.extend({ counts: decisionCounts });
export type EndingSection = z.infer<typeof endingSection>;

const nextSection = section.extend({ incomingCount: z.number(), hasTimetable: z.boolean() });
export type NextSection = z.infer<typeof nextSection>;

const closedYear = z.object({ year: z.number(), closedOn: z.string(), counts: decisionCounts });
export type ClosedYear = z.infer<typeof closedYear>;

const yearEnd = z.object({
  nextYear: z.number(),
  /** The sections of this year or earlier that have students. */
  sections: z.array(endingSection),
  nextSections: z.array(nextSection),
  counts: decisionCounts,
  nextFeeHeadCount: z.number(),
  unpublishedExamCount: z.number(),
  lastClosedYear: closedYear.nullable(),
});
export type YearEnd = z.infer<typeof yearEnd>;

export const getYearEnd = endpoint({
  method: 'GET',
  path: '/year-end',
  summary: 'What is ready for next year, and a preview that accounts for every student',
  access,
  reply: yearEnd,
});

/** `problems` says why a record could not be copied. One that was copied before is not a problem. */
const copyResult = z.object({ copiedCount: z.number(), problems: z.array(z.string()) });
export type CopyResult = z.infer<typeof copyResult>;

export const copySections = endpoint({
  method: 'POST',
  path: '/year-end/sections',
  summary: "Give next year each of this year's sections that it lacks",
  access,
  input: nextYearInput,
  reply: copyResult,
});

export const copyFeeHeads = endpoint({
  method: 'POST',
  path: '/year-end/fee-heads',
  summary: "Copy this year's fee heads to next year's classes, due a year later",
  access,
  input: nextYearInput,
  reply: copyResult,
});

export const copyTimetables = endpoint({
  method: 'POST',
  path: '/year-end/timetables',
  summary: "Copy timetables and teachers to next year's sections of the same name that have no timetable",
  access,
  input: nextYearInput,
  reply: copyResult,
});

const promotion = z.object({
  studentId: z.string(),
  name: z.string(),
  admissionNo: z.string(),
  decision: z.enum(decisions).nullable(),
  nextSectionId: z.string().nullable(),
});
export type Promotion = z.infer<typeof promotion>;

const promotionPlan = pageOf(promotion).extend({ section, nextSections: z.array(section) });
export type PromotionPlan = z.infer<typeof promotionPlan>;

export const getPromotions = endpoint({
  method: 'GET',
  path: '/sections/:id/promotions',
  summary: "A section's students, with what is decided for each",
  access,
  reply: promotionPlan,
});

export const savePromotions = endpoint({
  method: 'PUT',
  path: '/sections/:id/promotions',
  summary: "Decide for the listed students. Nobody moves until the year begins. `version` is the section's",
  access,
  input: z.object({
    entries: z
      .array(
        z
          .object({ studentId: id, decision: z.enum(decisions), nextSectionId: id.nullish() })
          .refine((entry) => needsNextSection(entry.decision) === Boolean(entry.nextSectionId), {
            path: ['nextSectionId'],
            message: 'Give a section to those who stay, and none to those who go',
          }),
      )
      .max(2000),
    version: z.int().optional(),
  }),
  reply: promotionPlan,
});

export const beginYear = endpoint({
  method: 'POST',
  path: '/year-end/begin',
  summary: 'Apply every decision and make `year` the current year. A second call changes nothing',
  access,
  input: nextYearInput,
  reply: closedYear,
});
