import { addDays } from '@chalkline/domain/dates';
import type { Home } from '@chalkline/domain/home';
import type { Student } from '@chalkline/domain/students';
import { isMember, type Caller } from '../../context';
import { today } from '../../time';

const unseenEntriesSql = `diaryEntries e WHERE sectionId = ? AND date > ?
  AND NOT EXISTS (SELECT 1 FROM diarySeen WHERE entryId = e.id AND studentId = ?)`;

export function diaryForHome(ctx: Caller, student?: Student): Home['newDiary'] {
  if (!student || !isMember(ctx)) return undefined;
  const params = [student.sectionId, addDays(today(ctx), -14), student.id];
  return {
    count: ctx.db.number(`SELECT count(*) FROM ${unseenEntriesSql}`, params),
    latest: ctx.db.all(
      `SELECT id, title, date, dueDate FROM ${unseenEntriesSql} ORDER BY date DESC, id DESC LIMIT 3`,
      params,
    ),
  };
}
