import { counted } from '@chalkline/domain/words';
import { countDecisions } from '@chalkline/domain/yearEnd/rules';
import type { ClosedYear } from '@chalkline/domain/yearEnd/yearEnd';
import type { Scoped } from '../../context';
import { conflict } from '../../http/errors';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { setCurrentYear } from '../institutions/currentYear';
import { addDeparture } from '../students/leaving';
import { placeStudents } from '../students/membership';
import { assertIsNextYear, findLastClosedYear, listDestinations } from './preview';

/** Moves every student at once. Call inside one transaction, so that nobody sees half a year. */
export function rollOverYear(ctx: Scoped, nextYear: number): ClosedYear {
  const year = nextYear - 1;
  const lastClosedYear = findLastClosedYear(ctx);
  if (lastClosedYear?.year === year) return lastClosedYear;
  assertIsNextYear(ctx, nextYear);

  const destinations = listDestinations(ctx);
  const closedYear = { year, closedOn: today(ctx), counts: countDecisions(destinations) };
  const { undecided } = closedYear.counts;
  if (undecided > 0) throw conflict(`Nothing is decided yet for ${counted(undecided, 'student')}.`);

  // The year changes first, because only a past year keeps its outcome figures when students move out.
  const institution = setCurrentYear(ctx, nextYear);
  ctx.db.insert('closedYears', { institutionId: institution.id, ...closedYear });
  for (const { studentId, decision } of destinations) {
    if (decision === 'graduate')
      addDeparture(ctx, studentId, { graduated: true, reason: 'Completed the course' });
    if (decision === 'leave')
      addDeparture(ctx, studentId, { graduated: false, reason: 'Left at the end of the year' });
  }
  placeStudents(
    { ...ctx, institution },
    destinations.map(({ studentId, nextSectionId }) => ({
      studentId,
      sectionId: nextSectionId,
      from: closedYear.closedOn,
    })),
  );
  audit(ctx, {
    action: 'institution.yearBegun',
    recordId: institution.id,
    subject: institution.name,
    before: { currentYear: year },
    after: { currentYear: nextYear, ...closedYear.counts },
  });
  return closedYear;
}
