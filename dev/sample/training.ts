import { addDays } from '@chalkline/domain/dates';
import type { Input } from '@chalkline/domain/endpoint';
import { uploadFile } from '@chalkline/domain/files';
import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import { completeModule, createModule, listAssignees } from '@chalkline/domain/training/modules';
import type { SampleInstitution, SampleSection } from './institution';
import { getCyclicItem, getSeededFraction } from './random';

const practiceText = `## Learn from your last paper

Take out your half-yearly answer sheet. For **each question where you lost marks**:

1. Cover your answer and read the question again.
2. Work it out afresh, writing *every* step.
3. Find the first line where your two answers differ.

> Bring one question that still puzzles you to the next lesson.`;

const revisionText = `## A week of revision

Twenty minutes a day does more than three hours on the last night.

| Day | What to do |
| --- | --- |
| Mon, Tue | Summarise your notes |
| Wed, Thu | Answer old questions |
| Fri | Teach a friend |

## On the day

- Read the whole paper first.
- Start with a question that you **know**.
- Keep five minutes for checking.`;

const getFirstTeacher = (section: SampleSection) => getCyclicItem(section.subjects, 0).teacher;

/** The first student never completes it, so the test logins have a module to do. */
async function postModule(
  section: SampleSection,
  input: Omit<Input<typeof createModule>, 'sectionId'>,
  completionRate: number,
) {
  const teacher = getFirstTeacher(section);
  const { id } = await teacher.call(createModule, { ...input, sectionId: section.id });
  const { items: assignees } = await teacher.call(listAssignees, { id });
  for (const student of section.students.slice(1)) {
    const isAssigned = assignees.some((assignee) => assignee.id === student.id);
    if (isAssigned && getSeededFraction(student.name, input.title) < completionRate)
      await student.parent.call(completeModule, { id, studentId: student.id });
  }
}

export const seedPracticeModule = (section: SampleSection, outcome: Outcome, dueDate: string) =>
  postModule(
    section,
    { outcomeId: outcome.id, title: 'Extra practice after the half-yearly', bodyMd: practiceText, dueDate },
    0.85,
  );

export async function seedRevisionModules({ sections, today, setDate }: SampleInstitution): Promise<void> {
  setDate(addDays(today, -2));
  for (const section of sections.slice(0, 3)) {
    const file = {
      name: 'Revision checklist.txt',
      content: '[ ] Notes summarised\n[ ] Old questions answered\n',
    };
    const { url } = await getFirstTeacher(section).call(uploadFile, {}, { file });
    const input = { title: 'How to revise for the term exam', bodyMd: revisionText, files: [url] };
    await postModule(section, { ...input, dueDate: addDays(today, 5) }, 0.35);
  }
}
