import { families } from '@chalkline/domain/access';
import { academicAdmins, academicReaders, academicStaff } from '@chalkline/domain/exams/exams';
import { defineChunk, defineScreen } from '../screen';

const createExamsLoader = defineChunk(() => import('../chunks/exams'));
const createTrainingLoader = defineChunk(() => import('../chunks/training'));

export const examsScreens = {
  Curriculum: defineScreen({
    path: 'curriculum',
    title: 'Curriculum',
    shortcut: 'curriculum',
    access: academicAdmins,
    load: createExamsLoader('CurriculumScreen'),
  }),
  Course: defineScreen({
    path: 'curriculum/:id',
    title: 'Course',
    access: academicAdmins,
    load: createExamsLoader('CourseScreen'),
  }),
  Exams: defineScreen({
    path: 'exams',
    title: 'Exams',
    shortcut: 'exams',
    access: academicReaders,
    load: createExamsLoader('ExamsScreen'),
  }),
  NewExam: defineScreen({
    path: 'exams/new',
    title: 'New exam',
    access: academicAdmins,
    load: createExamsLoader('NewExamScreen'),
  }),
  Exam: defineScreen({
    path: 'exams/:id',
    title: 'Exam',
    access: academicReaders,
    load: createExamsLoader('ExamScreen'),
  }),
  EditExam: defineScreen({
    path: 'exams/:id/edit',
    title: 'Edit exam',
    access: academicAdmins,
    load: createExamsLoader('EditExamScreen'),
  }),
  MarkSheet: defineScreen({
    path: 'exams/:id/marks',
    title: 'Mark sheet',
    access: academicStaff,
    load: createExamsLoader('MarkSheetScreen'),
  }),
  Results: defineScreen({
    path: 'results',
    title: 'Results',
    shortcut: 'results',
    access: families,
    load: createExamsLoader('ResultsScreen'),
  }),
  ReportCards: defineScreen({
    path: 'exams/report-cards',
    title: 'Report cards',
    access: academicStaff,
    load: createExamsLoader('ReportCardsScreen'),
  }),
  Outcomes: defineScreen({
    path: 'outcomes',
    title: 'Outcomes',
    shortcut: 'outcomes',
    access: [...academicReaders, 'trustAdmin'],
    load: createExamsLoader('OutcomesScreen'),
  }),
  ClassOutcomes: defineScreen({
    path: 'outcomes/:sectionId/:courseId',
    title: 'Class outcomes',
    access: academicStaff,
    load: createExamsLoader('ClassOutcomesScreen'),
  }),
  Training: defineScreen({
    path: 'training',
    title: 'Classroom training',
    shortcut: 'training',
    access: academicReaders,
    load: createTrainingLoader('TrainingScreen'),
  }),
  NewModule: defineScreen({
    path: 'training/new',
    title: 'New module',
    access: academicStaff,
    load: createTrainingLoader('NewModuleScreen'),
  }),
  Module: defineScreen({
    path: 'training/:id',
    title: 'Module',
    access: academicReaders,
    load: createTrainingLoader('ModuleScreen'),
  }),
  EditModule: defineScreen({
    path: 'training/:id/edit',
    title: 'Edit module',
    access: academicStaff,
    load: createTrainingLoader('EditModuleScreen'),
  }),
};
