import type { Institution } from '@chalkline/domain/institutions';
import type { Core, Scoped } from '../../context';
import { saveChanges } from '../../db/records';
import { conflict } from '../../http/errors';
import { institutionById } from './records';

export function setCurrentYear(ctx: Scoped, currentYear: number): Institution {
  saveChanges(ctx.db, 'institutions', institutionById(ctx, ctx.institution.id), { currentYear });
  return institutionById(ctx, ctx.institution.id);
}

/** A typed `year` may correct a mistake, but must not leave students in another year or reopen a closed one. */
export function assertYearIsEditable({ db }: Core, { id, currentYear }: Institution, year: number): void {
  if (year === currentYear) return;
  const isInUse = db.has(
    `SELECT 1 FROM sections WHERE institutionId = @id AND studentCount > 0 AND (year = @currentYear OR year < @year)
     UNION ALL SELECT 1 FROM closedYears WHERE institutionId = @id AND year >= @year`,
    { id, currentYear, year },
  );
  if (isInUse) throw conflict(`${currentYear} is under way. Use Year end to begin the next year.`);
}
