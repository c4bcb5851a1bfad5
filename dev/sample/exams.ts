import { addDays, weekday } from '@chalkline/domain/dates';
import { createClassExams, publishExam, type Exam } from '@chalkline/domain/exams/exams';
import { saveMarks, submitMarks, type MarkInput } from '@chalkline/domain/exams/marks';
import { listMessages, markMessageRead } from '@chalkline/domain/messages/messages';
import { UserClient } from '../apiClient';
import { seedOutcomes, type SampleCourse } from './curriculum';
import type { SampleInstitution, SampleSection } from './institution';
import { getCyclicItem, getSeededFraction } from './random';
import { seedPracticeModule, seedRevisionModules } from './training';

interface ExamSeries {
  name: string;
  /** Days from today to the first paper. */
  dayOffset: number;
  /** The nth component assesses the course's nth outcome. */
  maxMarksByComponent: Record<string, number>;
  weight: number;
  /** Added to the first section's scores on the first course's second outcome, as a fraction of the maximum. */
  focusShift: number;
}

const unitTestMarks = { 'Part A': 10, 'Part B': 10, 'Part C': 5 };
const termMarks = { Objective: 20, 'Short answers': 30, 'Long answers': 30, Project: 20 };

const series = {
  firstUnitTest: {
    name: 'Unit test 1',
    dayOffset: -120,
    maxMarksByComponent: unitTestMarks,
    weight: 1,
    focusShift: -0.2,
  },
  halfYearly: {
    name: 'Half-yearly exam',
    dayOffset: -75,
    maxMarksByComponent: termMarks,
    weight: 2,
    focusShift: -0.16,
  },
  secondUnitTest: {
    name: 'Unit test 2',
    dayOffset: -30,
    maxMarksByComponent: unitTestMarks,
    weight: 1,
    focusShift: 0.08,
  },
  classTest: {
    name: 'Class test',
    dayOffset: -4,
    maxMarksByComponent: unitTestMarks,
    weight: 1,
    focusShift: 0.08,
  },
  termExam: { name: 'Term exam', dayOffset: 9, maxMarksByComponent: termMarks, weight: 2, focusShift: 0 },
} satisfies Record<string, ExamSeries>;

function getPaperDate(firstDate: string, paperIndex: number): string {
  const dates = Array.from({ length: 14 }, (_, offset) => addDays(firstDate, offset));
  return getCyclicItem(
    dates.filter((date) => weekday(date) !== 7),
    paperIndex,
  );
}

function createMarks(exam: Exam, section: SampleSection, focusShift: number): MarkInput[] {
  return section.students.flatMap(({ id: studentId, name: studentName }, studentIndex) =>
    exam.components.map(({ name: component, maxMarks }, position) => {
      if (getSeededFraction('absent', studentName, exam.name, exam.courseTitle) < 0.015)
        return { studentId, component, absent: true };
      const ability =
        0.42 +
        0.36 * getSeededFraction(studentName) +
        0.16 * getSeededFraction(studentName, exam.courseTitle);
      const topicShift = 0.14 * (getSeededFraction(section.label, exam.courseTitle, position) - 0.4);
      const noise = 0.24 * (getSeededFraction(studentName, exam.name, exam.courseTitle, position) - 0.5);
      // The test logins' student is weaker still, so they have an outcome below target.
      const studentFocusShift = studentIndex === 0 ? focusShift - 0.15 : focusShift;
      const fraction = Math.min(
        1,
        ability + noise + (position === 1 && focusShift ? studentFocusShift : topicShift),
      );
      return { studentId, component, score: Math.round(2 * maxMarks * fraction) / 2 };
    }),
  );
}

/** Schedules one paper for each course, and returns each section's exam with its teacher and marks. */
async function scheduleSeries(
  institution: SampleInstitution,
  courses: SampleCourse[],
  examSeries: ExamSeries,
) {
  const { admin, sections, today } = institution;
  const { name, dayOffset, maxMarksByComponent, weight, focusShift } = examSeries;
  const exams: Exam[] = [];
  for (const course of courses) {
    const paperIndex = courses.filter(({ className }) => className === course.className).indexOf(course);
    const { items } = await admin.call(createClassExams, {
      className: course.className,
      courseId: course.id,
      name,
      date: getPaperDate(addDays(today, dayOffset), paperIndex),
      components: Object.entries(maxMarksByComponent).map(([componentName, maxMarks], position) => ({
        name: componentName,
        maxMarks,
        outcomeWeights: { [getCyclicItem(course.outcomes, position % 3).id]: weight },
      })),
    });
    exams.push(...items);
  }
  return sections.flatMap((section, sectionIndex) =>
    section.subjects.flatMap(({ course, teacher }, subjectIndex) => {
      const exam = exams.find(
        ({ sectionId, courseId }) => sectionId === section.id && courseId === course.id,
      );
      const shift = sectionIndex === 0 && subjectIndex === 0 ? focusShift : 0;
      return exam ? { id: exam.id, teacher, getMarks: () => createMarks(exam, section, shift) } : [];
    }),
  );
}

async function publishSeries(
  institution: SampleInstitution,
  courses: SampleCourse[],
  examSeries: ExamSeries,
) {
  await institution.advanceTo(addDays(institution.today, examSeries.dayOffset + 12));
  for (const { id, teacher, getMarks } of await scheduleSeries(institution, courses, examSeries)) {
    await teacher.call(submitMarks, { id, marks: getMarks() });
    await institution.admin.call(publishExam, { id });
  }
}

/** Leaves the first sheet half marked, and the others submitted. */
async function seedOpenSheets(institution: SampleInstitution, courses: SampleCourse[]) {
  const sheets = await scheduleSeries(institution, courses, series.classTest);
  for (const [index, { id, teacher, getMarks }] of sheets.entries()) {
    if (index > 0) await teacher.call(submitMarks, { id, marks: getMarks() });
    else await teacher.call(saveMarks, { id, marks: getMarks().slice(0, 60) });
  }
}

/** The test logins belong to a section's first family, whose inbox should not open on old notices. */
async function markNoticesRead({ server, sections }: SampleInstitution) {
  for (const { students } of sections) {
    const { parent, userId, email } = getCyclicItem(students, 0);
    for (const reader of email ? [parent, new UserClient(server, userId)] : [parent]) {
      const { items } = await reader.call(listMessages, {});
      const resultNotices = items.filter(({ link }) => link?.startsWith('results'));
      for (const { id } of resultNotices) await reader.call(markMessageRead, { id });
    }
  }
}

export async function seedExams(institution: SampleInstitution): Promise<void> {
  const { sections, today, advanceTo } = institution;
  const courses = await seedOutcomes(institution);
  const firstCourse = getCyclicItem(courses, 0);
  const unitTestCourses = courses.filter(({ title }) => title === firstCourse.title);

  await publishSeries(institution, unitTestCourses, series.firstUnitTest);
  await publishSeries(institution, courses, series.halfYearly);
  await seedPracticeModule(
    getCyclicItem(sections, 0),
    getCyclicItem(firstCourse.outcomes, 1),
    addDays(today, -50),
  );
  await publishSeries(institution, unitTestCourses, series.secondUnitTest);
  await markNoticesRead(institution);
  await seedRevisionModules(institution);

  await advanceTo(today);
  await seedOpenSheets(institution, [firstCourse]);
  await scheduleSeries(institution, courses, series.termExam);
}
