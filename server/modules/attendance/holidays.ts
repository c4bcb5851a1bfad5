import type { createHoliday, Holiday, updateHoliday } from '@chalkline/domain/attendance/holidays';
import { formatDate } from '@chalkline/domain/dates';
import type { Checked } from '@chalkline/domain/endpoint';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { conflict, found, invalid } from '../../http/errors';

export const getHolidayInScope = ({ db, institution }: Scoped, id: string) =>
  found(
    db.get<Holiday>('SELECT * FROM holidays WHERE id = ? AND institutionId = ?', id, institution.id),
    'Holiday',
  );

export const listHolidaysBetween = ({ db, institution }: Scoped, firstDate: string, lastDate: string) =>
  db.all<Holiday>(
    'SELECT * FROM holidays WHERE institutionId = ? AND endDate >= ? AND date <= ? ORDER BY endDate',
    institution.id,
    firstDate,
    lastDate,
  );

export const findHolidayName = (ctx: Scoped, date: string) =>
  listHolidaysBetween(ctx, date, date)[0]?.name ?? null;

function assertValidDates({ db, institution }: Scoped, { date, endDate }: Pick<Holiday, 'date' | 'endDate'>) {
  if (endDate < date) throw invalid('endDate', 'Must not be before the first day');
  const register = db.get<{ label: string; date: string }>(
    `SELECT c.label, r.date FROM sections c CROSS JOIN attendanceRegisters r ON r.sectionId = c.id
     WHERE c.institutionId = ? AND r.date BETWEEN ? AND ?`,
    institution.id,
    date,
    endDate,
  );
  if (register)
    throw conflict(
      `${register.label} has attendance on ${formatDate(register.date)}. Delete that register first.`,
    );
}

export function addHoliday(ctx: Scoped, input: Checked<typeof createHoliday>): Holiday {
  const row = {
    ...input,
    id: newId(),
    institutionId: ctx.institution.id,
    endDate: input.endDate ?? input.date,
  };
  assertValidDates(ctx, row);
  ctx.db.insert('holidays', row);
  return getHolidayInScope(ctx, row.id);
}

export function changeHoliday(ctx: Scoped, { id, ...changes }: Checked<typeof updateHoliday>): Holiday {
  const before = getHolidayInScope(ctx, id);
  const { date = before.date, endDate = before.endDate > before.date ? before.endDate : null } = changes;
  const dates = { date, endDate: endDate ?? date };
  assertValidDates(ctx, dates);
  saveChanges(ctx.db, 'holidays', before, { ...changes, ...dates });
  return getHolidayInScope(ctx, id);
}
