import { addDays } from '@chalkline/domain/dates';
import { createDiaryEntry, markSeen } from '@chalkline/domain/diary';
import type { SampleInstitution } from './institution';
import { getCyclicItem, getSeededFraction } from './random';

const entryTemplates = [
  {
    daysAgo: 7,
    title: 'Worksheet',
    body: 'Finish the worksheet that we began in class. Show your working for each answer.',
  },
  {
    daysAgo: 3,
    title: 'Revision',
    body: 'Go through your notes and write down two questions to ask in the next lesson.',
  },
  {
    daysAgo: 1,
    title: 'Group project',
    body: 'Bring chart paper and sketch pens. Each group presents for five minutes.',
  },
  {
    daysAgo: 0,
    title: 'Homework',
    body: 'Answer questions 1 to 8 at the end of the chapter in your notebook.',
  },
];

export async function seedDiary({ sections, today, setDate }: SampleInstitution): Promise<void> {
  for (const [index, { daysAgo, title, body }] of entryTemplates.entries()) {
    const date = addDays(today, -daysAgo);
    setDate(date, '14:00');
    for (const section of sections) {
      const { course, teacher } = getCyclicItem(section.subjects, entryTemplates.length - 1 - index);
      const entry = {
        sectionId: section.id,
        date,
        title: `${title}: ${getCyclicItem(course.units, index)}`,
        body,
        dueDate: addDays(date, 3),
      };
      const { id } = await teacher.call(createDiaryEntry, entry);
      const readers = section.students.filter(
        (student) => getSeededFraction(student.name, title) < daysAgo / 7,
      );
      for (const student of readers) await student.parent.call(markSeen, { id, studentId: student.id });
    }
  }
}
