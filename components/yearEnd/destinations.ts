import { dotted } from '@chalkline/domain/words';
import {
  suggestDestination,
  type Decision,
  type DecisionCounts,
  type Destination,
} from '@chalkline/domain/yearEnd/rules';
import type { PromotionPlan } from '@chalkline/domain/yearEnd/yearEnd';
import type { BadgeProps } from '../ui/Badge';

export const decisionBadges: Record<keyof DecisionCounts, BadgeProps> = {
  promote: { label: 'Moving up', tone: 'success', icon: 'arrow-up-circle' },
  keepBack: { label: 'Kept back', tone: 'warning', icon: 'refresh-circle' },
  graduate: { label: 'Graduating', tone: 'secondary', icon: 'school' },
  leave: { label: 'Leaving', tone: 'neutral', icon: 'exit' },
  undecided: { label: 'Undecided', tone: 'warning', icon: 'help-circle' },
};

export const countKeys = Object.keys(decisionBadges) as (keyof DecisionCounts)[];

/** 27 moving up · 2 kept back · 1 leaving */
export const describeDecisionCounts = (counts: DecisionCounts) =>
  dotted(
    ...countKeys.map((key) => counts[key] > 0 && `${counts[key]} ${decisionBadges[key].label.toLowerCase()}`),
  );

/** `value` is the next section's id, or the decision where there is no next section. */
export interface DestinationOption extends Destination {
  decision: Decision;
  value: string;
  label: string;
}

const toValue = ({ decision, nextSectionId }: Destination) => nextSectionId ?? decision;

export function listDestinationOptions({ section, nextSections }: PromotionPlan): DestinationOption[] {
  return [
    ...nextSections.map(({ id, label, className }): DestinationOption => {
      const isSameClass = className.toLowerCase() === section.className.toLowerCase();
      return {
        value: id,
        nextSectionId: id,
        decision: isSameClass ? 'keepBack' : 'promote',
        label: `${isSameClass ? 'Keep back in' : 'Move to'} ${label}`,
      };
    }),
    { value: 'graduate', decision: 'graduate', nextSectionId: null, label: 'Graduate' },
    { value: 'leave', decision: 'leave', nextSectionId: null, label: 'Leave' },
  ];
}

/** The section's most common saved destination or else the suggested one, and the students who differ from it. */
export function getInitialChoices({ items, section, nextSections }: PromotionPlan) {
  const countsByValue = new Map<string, number>();
  for (const value of items.map(toValue))
    if (value) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  const [mostCommon] = [...countsByValue].sort((left, right) => right[1] - left[1]);
  const sectionValue = mostCommon?.[0] ?? toValue(suggestDestination(section, nextSections));

  const exceptions: Record<string, string | undefined> = {};
  for (const item of items) {
    const value = toValue(item);
    if (value && value !== sectionValue) exceptions[item.studentId] = value;
  }
  return { sectionValue, exceptions };
}
