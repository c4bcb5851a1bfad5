import { importAdmins, importUsers, kindDefinitions } from '@chalkline/domain/imports/kinds';
import { defineScreen } from '../screen';

export const importsScreens = {
  Imports: defineScreen({
    path: 'imports',
    title: 'Import',
    shortcut: 'imports',
    access: importAdmins,
    load: () => import('@/app/admin/imports/ImportsScreen'),
  }),
  Import: defineScreen({
    path: 'imports/:id',
    title: 'Import',
    access: importUsers,
    load: () => import('@/app/common/imports/ImportScreen'),
  }),
  ImportMarks: defineScreen({
    path: 'exams/:examId/import',
    title: 'Import marks',
    access: kindDefinitions.marks.access,
    load: () => import('@/app/common/imports/ImportMarksScreen'),
  }),
};
