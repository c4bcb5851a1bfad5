import { addDays, weekStart } from '@chalkline/domain/dates';
import * as api from '@chalkline/domain/diary';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { forbidden, invalid, notFound } from '../../http/errors';
import { page, whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { today } from '../../time';
import { holdFile } from '../files/holding';
import { visibleSection, writableSection } from '../sections/scope';
import { actingStudent } from '../students/scope';
import { entryColumns, maySeeEntry, visibleEntry } from './entries';

function checkDueDate({ date, dueDate }: { date: string; dueDate?: string | null }) {
  if (dueDate && dueDate < date) throw invalid('dueDate', "The due date cannot be before the entry's date");
}

export const diaryRoutes = [
  route(api.listDiary, (ctx, query) => {
    if (query.sectionId) visibleSection(ctx, query.sectionId);
    const monday = addDays(weekStart(today(ctx)), 7 * (query.week ?? 0));
    return page<api.DiaryEntry>(ctx.db, query, {
      select: entryColumns(ctx),
      from: 'diaryEntries e',
      where: [
        query.sectionId ? 'e.sectionId = @sectionId' : maySeeEntry(ctx),
        query.date && 'e.date = @date',
        query.week !== undefined && 'e.date BETWEEN @monday AND @sunday',
      ],
      orderBy: ['e.date', 'e.id'],
      descending: true,
      params: { me: ctx.user.id, scope: ctx.institution.id, monday, sunday: addDays(monday, 6) },
    });
  }),

  route(api.createDiaryEntry, (ctx, entry) => {
    writableSection(ctx, entry.sectionId);
    checkDueDate(entry);
    const id = newId();
    const attachmentUrl = holdFile(ctx, { kind: 'diary', id }, entry.attachmentUrl);
    ctx.db.insert('diaryEntries', {
      ...entry,
      id,
      institutionId: ctx.institution.id,
      authorId: ctx.user.id,
      attachmentUrl,
    });
    return visibleEntry(ctx, id);
  }),

  route(api.getDiaryEntry, (ctx, { id }) => visibleEntry(ctx, id)),

  route(api.updateDiaryEntry, (ctx, { id, ...changes }) => {
    const entry = visibleEntry(ctx, id);
    if (entry.authorId !== ctx.user.id) throw forbidden('Only its author edits an entry.');
    checkDueDate({ ...entry, ...changes });
    const attachmentUrl = holdFile(ctx, { kind: 'diary', id }, changes.attachmentUrl);
    saveChanges(ctx.db, 'diaryEntries', entry, { ...changes, attachmentUrl });
    return visibleEntry(ctx, id);
  }),

  route(api.deleteDiaryEntry, (ctx, { id }) => {
    const { authorId } = visibleEntry(ctx, id);
    if (authorId !== ctx.user.id && ctx.user.role !== 'admin')
      throw forbidden('Only its author deletes an entry.');
    holdFile(ctx, { kind: 'diary', id }, null);
    ctx.db.run('DELETE FROM diaryEntries WHERE id = ?', id);
    return ok;
  }),

  route(api.markSeen, (ctx, { id, studentId }) => {
    const { sectionId } = visibleEntry(ctx, id);
    const student = actingStudent(ctx, studentId);
    if (student.sectionId !== sectionId) throw notFound('Diary entry');
    ctx.db.run('INSERT OR IGNORE INTO diarySeen VALUES (?, ?)', id, student.id);
    return visibleEntry(ctx, id);
  }),

  route(api.listReaders, (ctx, { id }) =>
    whole(
      ctx.db.all<{ id: string; name: string; seen: boolean }>(
        `SELECT s.id, u.name, EXISTS (SELECT 1 FROM diarySeen WHERE entryId = ? AND studentId = s.id) AS "seen:bool"
         FROM students s JOIN users u ON u.id = s.userId WHERE s.sectionId = ? ORDER BY 3, u.name`,
        id,
        visibleEntry(ctx, id).sectionId,
      ),
    ),
  ),
];
