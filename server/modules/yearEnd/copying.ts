import { dayName } from '@chalkline/domain/dates';
import type { FeeHead } from '@chalkline/domain/fees/heads';
import type { Section } from '@chalkline/domain/sections';
import type { Slot } from '@chalkline/domain/timetable';
import type { CopyResult } from '@chalkline/domain/yearEnd/yearEnd';
import { DateTime } from 'luxon';
import type { Scoped } from '../../context';
import { yieldBetweenWrites } from '../../db/batches';
import { Refusal } from '../../http/errors';
import { addFeeHead, feeHeadColumns } from '../fees/heads';
import { addSection } from '../sections/records';
import { addAssignment } from '../sections/teachers';
import { addSlot, selectSlots } from '../timetable/slots';
import { getYearParams } from './preview';

/** This year's sections, each with the id of next year's section of the same name. */
const listSectionPairs = (ctx: Scoped) =>
  ctx.db.all<Section & { nextId: string | null }>(
    `SELECT c.*, (SELECT id FROM sections WHERE institutionId = @scope AND year = @nextYear AND sortKey = c.sortKey) AS nextId
     FROM sections c WHERE c.institutionId = @scope AND c.year = @year ORDER BY c.sortKey`,
    getYearParams(ctx),
  );

export function copySectionsToNextYear(ctx: Scoped): CopyResult {
  const missingSections = listSectionPairs(ctx).filter(({ nextId }) => !nextId);
  for (const { className, name, year } of missingSections)
    addSection(ctx, { className, name, year: year + 1 });
  return { copiedCount: missingSections.length, problems: [] };
}

const addOneYear = (date: string) =>
  DateTime.fromISO(date, { zone: 'utc' }).plus({ years: 1 }).toFormat('yyyy-MM-dd');

/** Skips a head that was copied before, or whose class already has one of that name next year. */
export function copyFeeHeadsToNextYear(ctx: Scoped): CopyResult {
  const heads = ctx.db.all<FeeHead & { hasNextClass: boolean }>(
    `SELECT ${feeHeadColumns},
       EXISTS (SELECT 1 FROM sections WHERE institutionId = @scope AND year = @nextYear AND className = h.className) AS "hasNextClass:bool"
     FROM feeHeads h WHERE h.institutionId = @scope AND h.year = @year
       AND NOT EXISTS (SELECT 1 FROM feeHeadCopies WHERE sourceId = h.id)
       AND NOT EXISTS (SELECT 1 FROM feeHeads other WHERE other.institutionId = @scope AND other.year = @nextYear
         AND other.className = h.className AND other.name = h.name
         AND NOT EXISTS (SELECT 1 FROM feeHeadCopies WHERE copyId = other.id))`,
    getYearParams(ctx),
  );
  const result: CopyResult = { copiedCount: 0, problems: [] };
  for (const head of heads) {
    const year = head.year + 1;
    if (!head.hasNextClass) {
      result.problems.push(`${head.name}: ${head.className} has no section in ${year}.`);
      continue;
    }
    const copy = addFeeHead(ctx, {
      ...head,
      year,
      dueDate: addOneYear(head.dueDate),
      laterDueDates: head.laterDueDates.map(addOneYear),
    });
    ctx.db.insert('feeHeadCopies', { sourceId: head.id, copyId: copy.id });
    result.copiedCount += 1;
  }
  return result;
}

function copyTimetable(ctx: Scoped, sourceId: string, sectionId: string): CopyResult {
  const result: CopyResult = { copiedCount: 0, problems: [] };
  if (ctx.db.has('SELECT 1 FROM timetableSlots WHERE sectionId = ?', sectionId)) return result;
  const assignments = ctx.db.all<{ courseId: string; teacherId: string }>(
    'SELECT a.courseId, a.teacherId FROM teacherAssignments a JOIN users u ON u.id = a.teacherId WHERE a.sectionId = ? AND u.active',
    sourceId,
  );
  for (const assignment of assignments) addAssignment(ctx, { ...assignment, sectionId });
  for (const slot of ctx.db.all<Slot>(`${selectSlots} WHERE t.sectionId = ?`, sourceId)) {
    try {
      addSlot(ctx, { ...slot, sectionId });
      result.copiedCount += 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.problems.push(
        `${slot.sectionLabel}, ${dayName(slot.day)}, period ${slot.period}: ${error.message}`,
      );
    }
  }
  return result;
}

/** Commits a section at a time, and yields to other requests in between. */
export async function copyTimetablesToNextYear(ctx: Scoped): Promise<CopyResult> {
  const total: CopyResult = { copiedCount: 0, problems: [] };
  for (const { id, nextId } of listSectionPairs(ctx)) {
    if (!nextId) continue;
    const { copiedCount, problems } = ctx.db.transaction(() => copyTimetable(ctx, id, nextId));
    total.copiedCount += copiedCount;
    total.problems.push(...problems);
    await yieldBetweenWrites(ctx.db);
  }
  return total;
}
