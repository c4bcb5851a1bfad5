import { dayName } from '@chalkline/domain/dates';
import type { Checked } from '@chalkline/domain/endpoint';
import type { createSlot, Slot } from '@chalkline/domain/timetable';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { nameKey } from '../../db/search';
import { conflict, found } from '../../http/errors';
import { courseInScope } from '../courses/records';
import { sectionInScope } from '../sections/scope';
import { checkTeacher } from '../sections/teachers';

type Booking = Checked<typeof createSlot>;

export const slotColumns = `t.id, t.sectionId, s.label AS sectionLabel, t.day, t.period, t.courseId,
  c.title AS courseTitle, t.teacherId, u.name AS teacherName, t.room, t."group", t.version`;
export const slotTables = `timetableSlots t CROSS JOIN sections s ON s.id = t.sectionId
  CROSS JOIN courses c ON c.id = t.courseId CROSS JOIN users u ON u.id = t.teacherId`;
export const selectSlots = `SELECT ${slotColumns} FROM ${slotTables}`;

export const slotInScope = ({ db, institution }: Scoped, id: string) =>
  found(db.get<Slot>(`${selectSlots} WHERE t.id = ? AND t.institutionId = ?`, id, institution.id), 'Slot');

function clashWith(
  other: Slot,
  { teacherId, sectionId, room = '', group = '' }: Booking,
): string | undefined {
  const when = `on ${dayName(other.day)}, period ${other.period}`;
  const where = other.room ? ` in ${other.room}` : '';
  if (other.teacherId === teacherId) {
    return `${other.teacherName} is already booked with ${other.sectionLabel}${where} ${when}.`;
  }
  if (room && nameKey(other.room) === nameKey(room)) {
    return `${other.room} is already booked for ${other.sectionLabel} ${when}.`;
  }
  const separateGroups = group && other.group && nameKey(group) !== nameKey(other.group);
  if (other.sectionId === sectionId && !separateGroups) {
    return `${other.sectionLabel} already has ${other.courseTitle}${where} ${when}. To split the section, give each slot its own group.`;
  }
  return undefined;
}

/** The row to store for a booking; 409 when its teacher, room or section is not free. */
export function checkedBooking(ctx: Scoped, id: string, booking: Booking) {
  const { sectionId, day, period, courseId, teacherId, room = '', group = '' } = booking;
  const { year } = sectionInScope(ctx, sectionId);
  courseInScope(ctx, courseId);
  checkTeacher(ctx, teacherId);

  const row = {
    institutionId: ctx.institution.id,
    year,
    sectionId,
    day,
    period,
    courseId,
    teacherId,
    room,
    group,
  };
  const clashes = ctx.db
    .all<Slot>(
      `${selectSlots} WHERE t.institutionId = @institutionId AND t.year = @year AND t.day = @day
       AND t.period = @period AND t.id <> @id`,
      { ...row, id },
    )
    .flatMap((other) => clashWith(other, booking) ?? []);
  if (clashes.length) throw conflict(`Clash: ${clashes.join(' ')}`, 'clash');
  return { ...row, roomKey: nameKey(room) || null, groupKey: nameKey(group) };
}

export function addSlot(ctx: Scoped, booking: Booking): Slot {
  const id = newId();
  ctx.db.insert('timetableSlots', { id, ...checkedBooking(ctx, id, booking) });
  return slotInScope(ctx, id);
}
