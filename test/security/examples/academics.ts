import { getFileUrl } from '../fixtures/office';
import { academics, faculty, family, members, sectionFamilies, sectionTeachers } from '../support/actors';
import { defineExample, withId } from './example';

const sectionStaff = [academics, sectionTeachers];
const sectionReaders = [...sectionStaff, sectionFamilies];
const studentReaders = [...sectionStaff, family];
const allReaders = [academics, faculty, sectionFamilies];
const courseStaff = ['teacher', academics];
const otherCourse = { forbiddenActors: ['coTeacher'] };
const notTeaching = { forbiddenActors: ['otherTeacher'] };

const buildExam = (ids) => ({
  name: 'Term 1',
  date: '2026-07-15',
  components: [{ name: 'Written', maxMarks: 50, outcomeWeights: { [ids.outcome]: 1 } }],
});
const buildMarks = (ids) => ({
  id: ids.draftExam,
  marks: [{ studentId: ids.student, component: 'Written', score: 40 }],
});
const buildModule = (ids) => ({ title: 'Revision', bodyMd: '# Read', studentIds: [ids.student] });

export const academicExamples = [
  defineExample('GET /courses', members),
  defineExample('POST /courses', academics, () => ({ code: 'ENG5', title: 'English', units: ['Poems'] })),
  defineExample('GET /courses/:id', members, withId('course')),
  defineExample('PUT /courses/:id', academics, withId('course', { units: ['Algebra'] })),
  defineExample('DELETE /courses/:id', academics, withId('unusedCourse')),
  defineExample('GET /outcomes', members),
  defineExample('GET /outcomes', members, (ids) => ({ courseId: ids.course })),
  defineExample('POST /outcomes', academics, (ids) => ({
    courseId: ids.course,
    code: 'LO3',
    text: 'Divides',
  })),
  defineExample('GET /outcomes/:id', members, withId('outcome')),
  defineExample('PUT /outcomes/:id', academics, withId('outcome', { target: 70 })),
  defineExample('DELETE /outcomes/:id', academics, withId('unusedOutcome')),

  defineExample('GET /exams', allReaders),
  defineExample('GET /exams', sectionReaders, (ids) => ({ sectionId: ids.section, courseId: ids.course })),
  defineExample('GET /exams', studentReaders, (ids) => ({ studentId: ids.student })),
  defineExample('POST /exams', academics, (ids) => ({
    ...buildExam(ids),
    sectionId: ids.section,
    courseId: ids.course,
    studentIds: [ids.student],
  })),
  defineExample('POST /exams/batch', academics, (ids) => ({
    ...buildExam(ids),
    className: 'Class 5',
    courseId: ids.course,
  })),
  defineExample('GET /exams/:id', sectionReaders, withId('submittedExam')),
  defineExample('PUT /exams/:id', academics, (ids) => ({
    ...buildExam(ids),
    id: ids.scheduledExam,
    studentIds: [ids.student],
  })),
  defineExample('DELETE /exams/:id', academics, withId('scheduledExam')),
  defineExample('GET /exams/:id/marks', courseStaff, withId('draftExam'), otherCourse),
  defineExample('PUT /exams/:id/marks', courseStaff, buildMarks, otherCourse),
  defineExample('POST /exams/:id/submit', courseStaff, buildMarks, otherCourse),
  defineExample('POST /exams/:id/send-back', academics, withId('submittedExam', { note: 'Check' })),
  defineExample('POST /exams/:id/publish', academics, withId('submittedExam')),
  defineExample('POST /exams/:id/revise', academics, withId('publishedExam', { reason: 'Recount' })),

  defineExample('GET /grade-scale', allReaders),
  defineExample('PUT /grade-scale', academics, () => ({
    bands: [
      { grade: 'Pass', minPercent: 40 },
      { grade: 'Fail', minPercent: 0 },
    ],
  })),
  defineExample('GET /students/:id/results', studentReaders, (ids) => ({
    id: ids.student,
    courseId: ids.course,
  })),
  defineExample('GET /students/:id/report-card', studentReaders, withId('student')),
  defineExample('GET /sections/:id/report-cards', sectionStaff, withId('section')),

  defineExample('GET /students/:id/attainment', studentReaders, (ids) => ({
    id: ids.student,
    courseId: ids.course,
  })),
  defineExample('GET /students/:id/attainment/:outcomeId', studentReaders, (ids) => ({
    id: ids.student,
    outcomeId: ids.outcome,
  })),
  defineExample('GET /sections/:id/attainment', sectionStaff, (ids) => ({
    id: ids.section,
    courseId: ids.course,
  })),
  defineExample('GET /sections/:id/attainment/:outcomeId', sectionStaff, (ids) => ({
    id: ids.section,
    outcomeId: ids.outcome,
  })),
  defineExample('GET /attainment/classes', [academics, faculty]),
  defineExample('GET /attainment/classes', sectionStaff, (ids) => ({ sectionId: ids.section })),
  defineExample('GET /attainment/institutions', [academics, 'trustAdmin']),

  defineExample('GET /modules', allReaders),
  defineExample('GET /modules', sectionReaders, (ids) => ({
    sectionId: ids.section,
    outcomeId: ids.outcome,
  })),
  defineExample('GET /modules', studentReaders, (ids) => ({ studentId: ids.student })),
  defineExample(
    'POST /modules',
    sectionStaff,
    (ids) => ({ ...buildModule(ids), sectionId: ids.section, outcomeId: ids.outcome }),
    notTeaching,
  ),
  defineExample(
    'POST /modules',
    ['teacher'],
    (ids) => ({ ...buildModule(ids), sectionId: ids.section, files: [getFileUrl(ids.teacherUpload)] }),
    notTeaching,
  ),
  defineExample('GET /modules/:id', sectionReaders, withId('module')),
  defineExample(
    'PUT /modules/:id',
    courseStaff,
    (ids) => ({ ...buildModule(ids), id: ids.module, files: [getFileUrl(ids.moduleFile)] }),
    otherCourse,
  ),
  defineExample('DELETE /modules/:id', courseStaff, withId('module'), otherCourse),
  defineExample('POST /modules/:id/complete', family, (ids) => ({ id: ids.module, studentId: ids.student })),
  defineExample('GET /modules/:id/students', sectionStaff, withId('module')),
];
