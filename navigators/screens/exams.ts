import { families } from '@chalkline/domain/access';
import { academicAdmins, academicReaders, academicStaff } from '@chalkline/domain/exams/exams';
import { defineScreen } from '../screen';

export const examsScreens = {
  Curriculum: defineScreen({
    path: 'curriculum',
    title: 'Curriculum',
    shortcut: 'curriculum',
    access: academicAdmins,
    load: () => import('@/app/admin/curriculum/CurriculumScreen'),
  }),
  Course: defineScreen({
    path: 'curriculum/:id',
    title: 'Course',
    access: academicAdmins,
    load: () => import('@/app/admin/curriculum/CourseScreen'),
  }),
  Exams: defineScreen({
    path: 'exams',
    title: 'Exams',
    shortcut: 'exams',
    access: academicReaders,
    load: () => import('@/app/common/exams/ExamsScreen'),
  }),
  NewExam: defineScreen({
    path: 'exams/new',
    title: 'New exam',
    access: academicAdmins,
    load: () => import('@/app/admin/exams/NewExamScreen'),
  }),
  Exam: defineScreen({
    path: 'exams/:id',
    title: 'Exam',
    access: academicReaders,
    load: () => import('@/app/common/exams/ExamScreen'),
  }),
  EditExam: defineScreen({
    path: 'exams/:id/edit',
    title: 'Edit exam',
    access: academicAdmins,
    load: () => import('@/app/admin/exams/EditExamScreen'),
  }),
  MarkSheet: defineScreen({
    path: 'exams/:id/marks',
    title: 'Mark sheet',
    access: academicStaff,
    load: () => import('@/app/common/exams/MarkSheetScreen'),
  }),
  Results: defineScreen({
    path: 'results',
    title: 'Results',
    shortcut: 'results',
    access: families,
    load: () => import('@/app/student/results/ResultsScreen'),
  }),
  ReportCards: defineScreen({
    path: 'exams/report-cards',
    title: 'Report cards',
    access: academicStaff,
    load: () => import('@/app/common/results/ReportCardsScreen'),
  }),
  Outcomes: defineScreen({
    path: 'outcomes',
    title: 'Outcomes',
    shortcut: 'outcomes',
    access: [...academicReaders, 'trustAdmin'],
    load: () => import('@/app/common/outcomes/OutcomesScreen'),
  }),
  ClassOutcomes: defineScreen({
    path: 'outcomes/:sectionId/:courseId',
    title: 'Class outcomes',
    access: academicStaff,
    load: () => import('@/app/common/outcomes/ClassOutcomesScreen'),
  }),
  Training: defineScreen({
    path: 'training',
    title: 'Classroom training',
    shortcut: 'training',
    access: academicReaders,
    load: () => import('@/app/common/training/TrainingScreen'),
  }),
  NewModule: defineScreen({
    path: 'training/new',
    title: 'New module',
    access: academicStaff,
    load: () => import('@/app/common/training/NewModuleScreen'),
  }),
  Module: defineScreen({
    path: 'training/:id',
    title: 'Module',
    access: academicReaders,
    load: () => import('@/app/common/training/ModuleScreen'),
  }),
  EditModule: defineScreen({
    path: 'training/:id/edit',
    title: 'Edit module',
    access: academicStaff,
    load: () => import('@/app/common/training/EditModuleScreen'),
  }),
};
