import type { Section } from '@chalkline/domain/sections';
import type { Scoped } from '../../context';
import { renameEventClass } from '../events/editing';
import { changeFeeHead } from '../fees/heads';

function renameFeeClass(ctx: Scoped, { year, className: oldName }: Section, newName: string): void {
  const listHeadIds = (className: string) =>
    ctx.db.column(
      'SELECT id FROM feeHeads WHERE institutionId = ? AND year = ? AND className = ?',
      ctx.institution.id,
      year,
      className,
    );
  // Merging into a class that has its own heads would bill its students for both sets.
  if (listHeadIds(newName).length > 0) return;
  for (const id of listHeadIds(oldName)) changeFeeHead(ctx, id, { className: newName });
}

/** Once the last section of a class has been renamed, updates the records that refer to the class by name. */
export function propagateClassRename(ctx: Scoped, before: Section, newName: string): void {
  const { db, institution } = ctx;
  const params = { scope: institution.id, year: before.year, oldName: before.className, newName };
  if (
    db.has(
      'SELECT 1 FROM sections WHERE institutionId = @scope AND year = @year AND className = @oldName',
      params,
    )
  )
    return;

  renameFeeClass(ctx, before, newName);
  if (before.year !== institution.currentYear) return;
  renameEventClass(ctx, before.className, newName);
  db.run(
    `UPDATE applications SET className = @newName, version = version + 1
     WHERE institutionId = @scope AND status IN ('submitted', 'review', 'accepted')
       AND className = @oldName COLLATE NOCASE`,
    params,
  );
}
