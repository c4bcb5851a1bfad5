import type { Course } from '@chalkline/domain/courses';
import { createOutcome, type Outcome } from '@chalkline/domain/outcomes/outcomes';
import type { SampleInstitution } from './institution';

/** The sample's exams assess the first three outcomes of a course, so a fourth shows as not assessed. */
const outcomeTextsByTitle: Record<string, string[]> = {
  Mathematics: [
    'Calculates with fractions and decimals',
    'Solves linear equations',
    'Reasons about angles and shapes',
    'Reads and draws graphs',
  ],
  Science: ['Explains how living things work', 'Relates force to motion', 'Plans a fair experiment'],
  English: ['Infers meaning from a passage', 'Writes correct sentences', 'Organises a piece of writing'],
  Hindi: ['गद्यांश पढ़कर अर्थ समझना', 'व्याकरण का सही प्रयोग करना', 'अपने विचार लिखकर व्यक्त करना'],
  'Social Studies': ['Explains causes of past events', 'Reads maps', 'Describes how government works'],
  Computing: ['Uses spreadsheet formulas', 'Traces a simple algorithm', 'Recognises risks online'],
  Physics: ["Applies Newton's laws", 'Analyses wave motion', 'Estimates error in a measurement'],
  Chemistry: ['Predicts molecular shape', 'Derives rate laws', 'Carries out a titration'],
  Statistics: ['Computes conditional probabilities', 'Chooses a suitable distribution', 'Tests a hypothesis'],
  Programming: ['Writes loops and conditions', 'Chooses a data structure', 'Finds and fixes a fault'],
};

export interface SampleCourse extends Course {
  className: string;
  outcomes: Outcome[];
}

export async function seedOutcomes({ admin, sections }: SampleInstitution): Promise<SampleCourse[]> {
  const coursesById = new Map<string, SampleCourse>(
    sections.flatMap(({ className, subjects }) =>
      subjects.map(({ course }) => [course.id, { ...course, className, outcomes: [] }]),
    ),
  );
  for (const { id: courseId, title, outcomes } of coursesById.values()) {
    for (const [index, text] of (outcomeTextsByTitle[title] ?? []).entries())
      outcomes.push(await admin.call(createOutcome, { courseId, code: `LO${index + 1}`, text }));
  }
  return [...coursesById.values()];
}
