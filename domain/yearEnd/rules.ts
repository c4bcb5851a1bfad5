import { z } from 'zod';
import type { Section } from '../sections';

export const decisions = ['promote', 'keepBack', 'graduate', 'leave'] as const;
export type Decision = (typeof decisions)[number];

export const decisionCounts = z.object({
  promote: z.number(),
  keepBack: z.number(),
  graduate: z.number(),
  leave: z.number(),
  undecided: z.number(),
});
export type DecisionCounts = z.infer<typeof decisionCounts>;

export const needsNextSection = (decision: Decision | null) =>
  decision === 'promote' || decision === 'keepBack';

export function countDecisions(students: { decision: Decision | null }[]): DecisionCounts {
  const counts = { promote: 0, keepBack: 0, graduate: 0, leave: 0, undecided: 0 };
  for (const { decision } of students) counts[decision ?? 'undecided'] += 1;
  return counts;
}

export interface Destination {
  decision: Decision | null;
  nextSectionId: string | null;
}

type NamedSection = Pick<Section, 'id' | 'className' | 'name'>;

/** "Class 8" is level 8 of the series "class #". `level` is NaN for a name with no number. */
function parseClassName(className: string) {
  return { series: className.toLowerCase().replace(/\d+/, '#'), level: Number(/\d+/.exec(className)?.[0]) };
}

/** The section of the same name one class up, or graduation from the highest class. Undecided where the names do not say. */
export function suggestDestination(section: NamedSection, nextSections: NamedSection[]): Destination {
  const { series, level } = parseClassName(section.className);
  const higherSections = nextSections
    .map((next) => ({ ...next, ...parseClassName(next.className) }))
    .filter((next) => next.series === series && next.level > level);
  if (!Number.isNaN(level) && nextSections.length > 0 && higherSections.length === 0)
    return { decision: 'graduate', nextSectionId: null };

  const candidates = higherSections.filter((next) => next.level === level + 1);
  const match =
    candidates.length === 1 ? candidates[0] : candidates.find(({ name }) => name === section.name);
  return match ? { decision: 'promote', nextSectionId: match.id } : { decision: null, nextSectionId: null };
}
