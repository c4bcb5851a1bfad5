import type { Decision } from '@chalkline/domain/yearEnd/rules';
import { savePromotions } from '@chalkline/domain/yearEnd/yearEnd';
import type { School } from '../support/school';

/** Creates Class 6 A and Class 5 A of 2027. `decisions` apply to the first students, and the rest are promoted. */
export async function decideSection(school: School, students: { id: string }[], decisions: Decision[] = []) {
  const nextSections = {
    promote: await school.addSection('Class 6', 'A', 2027),
    keepBack: await school.addSection('Class 5', 'A', 2027),
  };
  const entries = students.map(({ id }, index) => {
    const decision = decisions[index] ?? 'promote';
    return { studentId: id, decision, nextSectionId: nextSections[decision]?.id };
  });
  await school.admin.call(savePromotions, { id: school.section.id, entries });
  return nextSections;
}
