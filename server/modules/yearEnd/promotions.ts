import type { Checked } from '@chalkline/domain/endpoint';
import type { Promotion, PromotionPlan, savePromotions } from '@chalkline/domain/yearEnd/yearEnd';
import type { Member, Scoped } from '../../context';
import { invalid } from '../../http/errors';
import { whole } from '../../http/paging';
import { changeSection } from '../sections/records';
import { sectionInScope } from '../sections/scope';
import { visibleStudent } from '../students/scope';
import { listNextSections } from './preview';

export function buildPromotionPlan(ctx: Scoped, sectionId: string): PromotionPlan {
  const section = sectionInScope(ctx, sectionId);
  const promotions = ctx.db.all<Promotion>(
    `SELECT s.id AS studentId, u.name, s.admissionNo, p.decision, p.nextSectionId
     FROM students s CROSS JOIN users u ON u.id = s.userId
     LEFT JOIN promotions p ON p.sectionId = s.sectionId AND p.studentId = s.id
     WHERE s.sectionId = ? ORDER BY u.name, s.id`,
    sectionId,
  );
  return { ...whole(promotions), section, nextSections: listNextSections(ctx) };
}

export function setPromotions(
  ctx: Member,
  { id, entries, version }: Checked<typeof savePromotions>,
): PromotionPlan {
  const { currentYear } = ctx.institution;
  const { section, nextSections, items } = buildPromotionPlan(ctx, id);
  if (section.year > currentYear)
    throw invalid('id', `${section.label} belongs to ${section.year}, which has not begun.`);
  const memberIds = new Set(items.map(({ studentId }) => studentId));
  // The section's version guards its decisions too.
  changeSection(ctx, id, { version });

  for (const { studentId, decision, nextSectionId } of entries) {
    if (!memberIds.has(studentId))
      throw invalid('entries', `${visibleStudent(ctx, studentId).name} is not in ${section.label}.`);
    if (nextSectionId && !nextSections.some((next) => next.id === nextSectionId))
      throw invalid(
        'entries',
        `${sectionInScope(ctx, nextSectionId).label} is not a section of ${currentYear + 1}.`,
      );
    ctx.db.run(
      'INSERT OR REPLACE INTO promotions VALUES (?, ?, ?, ?)',
      id,
      studentId,
      decision,
      nextSectionId,
    );
  }
  return buildPromotionPlan(ctx, id);
}
