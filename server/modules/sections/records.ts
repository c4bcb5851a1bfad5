import type { Section } from '@chalkline/domain/sections';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { nameKey } from '../../db/search';
import { conflict, taken } from '../../http/errors';
import { propagateClassRename } from './classRename';
import { sectionInScope } from './scope';

type Naming = Pick<Section, 'className' | 'name' | 'year'>;

/** Pads numbers, so that Class 2 comes before Class 10. */
const sortKeyOf = (label: string) => nameKey(label).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

function checkedNaming({ db, institution }: Scoped, id: string, { className, name, year }: Naming) {
  const sortKey = sortKeyOf(`${className} ${name}`);
  const twin = db.value(
    'SELECT label FROM sections WHERE institutionId = ? AND year = ? AND sortKey = ? AND id <> ?',
    institution.id,
    year,
    sortKey,
    id,
  );
  if (twin) throw taken('name', `${twin} already exists in ${year}.`);
  return { className, name, year, sortKey };
}

export function insertSection(ctx: Scoped, id: string, naming: Naming): void {
  ctx.db.insert('sections', { id, institutionId: ctx.institution.id, ...checkedNaming(ctx, id, naming) });
}

export function addSection(ctx: Scoped, naming: Naming): Section {
  const id = newId();
  insertSection(ctx, id, naming);
  return sectionInScope(ctx, id);
}

export function changeSection(
  ctx: Scoped,
  id: string,
  changes: Partial<Naming> & { version?: number },
): Section {
  const before = sectionInScope(ctx, id);
  const naming = checkedNaming(ctx, id, { ...before, ...changes });
  const inUse =
    'SELECT 1 FROM memberships WHERE sectionId = @id UNION ALL SELECT 1 FROM timetableSlots WHERE sectionId = @id';
  if (naming.year !== before.year && ctx.db.has(inUse, { id })) {
    throw conflict('A section with students or a timetable stays in its year.');
  }
  saveChanges(ctx.db, 'sections', before, { ...naming, version: changes.version });
  propagateClassRename(ctx, before, naming.className);
  return sectionInScope(ctx, id);
}
