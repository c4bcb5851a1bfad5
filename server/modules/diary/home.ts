import { addDays } from '@chalkline/domain/dates';
import type { DiaryEntry } from '@chalkline/domain/diary';
import type { Home } from '@chalkline/domain/home';
import type { Student } from '@chalkline/domain/students';
import { isMember, type Caller } from '../../context';
import { today } from '../../time';

export function diaryForHome(ctx: Caller, student?: Student): Home['newDiary'] {
  if (!student || !isMember(ctx)) return undefined;
  const unseen = ctx.db.all<Pick<DiaryEntry, 'id' | 'title' | 'date' | 'dueDate'> & { count: number }>(
    `SELECT id, title, date, dueDate, count(*) OVER () AS count FROM diaryEntries e
     WHERE sectionId = ? AND date > ? AND NOT EXISTS (SELECT 1 FROM diarySeen WHERE entryId = e.id AND studentId = ?)
     ORDER BY date DESC, id DESC LIMIT 3`,
    student.sectionId,
    addDays(today(ctx), -14),
    student.id,
  );
  return { count: unseen[0]?.count ?? 0, latest: unseen };
}
