import { isFamily } from '@chalkline/domain/access';
import type { DiaryEntry } from '@chalkline/domain/diary';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { inOwnSections } from '../sections/scope';
import { maySeeStudent } from '../students/scope';

export function entryColumns(ctx: Member): string {
  const ownOnly = isFamily(ctx.user)
    ? `AND studentId IN (SELECT id FROM students s WHERE ${maySeeStudent(ctx)})`
    : '';
  return `e.*, (SELECT label FROM sections WHERE id = e.sectionId) AS sectionLabel,
    (SELECT name FROM users WHERE id = e.authorId) AS authorName,
    (SELECT count(*) FROM diarySeen WHERE entryId = e.id) AS seenCount,
    (SELECT json_group_array(studentId) FROM diarySeen WHERE entryId = e.id ${ownOnly}) AS "seenBy:json"`;
}

/** A SQL condition on `diaryEntries e`, needing `@me` and `@scope`. */
export const maySeeEntry = (ctx: Member) => inOwnSections(ctx, 'e.sectionId') ?? 'e.institutionId = @scope';

export const findEntry = (ctx: Member, id: string) =>
  ctx.db.get<DiaryEntry>(
    `SELECT ${entryColumns(ctx)} FROM diaryEntries e WHERE e.id = @id AND ${maySeeEntry(ctx)}`,
    {
      id,
      me: ctx.user.id,
      scope: ctx.institution.id,
    },
  );

export const visibleEntry = (ctx: Member, id: string) => found(findEntry(ctx, id), 'Diary entry');
