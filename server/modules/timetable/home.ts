import { weekday } from '@chalkline/domain/dates';
import type { Student } from '@chalkline/domain/students';
import type { Slot } from '@chalkline/domain/timetable';
import { isMember, type Caller } from '../../context';
import { today } from '../../time';
import { selectSlots } from './slots';

export function lessonsForHome(ctx: Caller, student?: Student): Slot[] | undefined {
  if (!isMember(ctx)) return undefined;
  return ctx.db.all<Slot>(
    `${selectSlots} WHERE ${student ? 't.sectionId = @sectionId' : 't.teacherId = @me AND t.year = @year'}
     AND t.day = @day ORDER BY t.period`,
    {
      sectionId: student?.sectionId,
      me: ctx.user.id,
      year: ctx.institution.currentYear,
      day: weekday(today(ctx)),
    },
  );
}
