import { bookListFile, textFile } from '../fixtures/office';
import {
  academics,
  admins,
  admissions,
  fees,
  library,
  members,
  payroll,
  sectionFamilies,
  sectionTeachers,
  staff,
} from '../support/actors';
import { defineExample, withId } from './example';

const name = 'file';
const upload = { file: bookListFile };
const buildMarkImport = (ids) => ({ kind: 'marks', examId: ids.draftExam });

export const fileExamples = [
  defineExample('POST /files', staff, () => ({}), { file: textFile }),
  defineExample('GET /files/:id/:name', members, withId('logoFile', { name })),
  defineExample('GET /files/:id/:name', admissions, withId('applicationFile', { name })),
  defineExample(
    'GET /files/:id/:name',
    [admins, sectionTeachers, sectionFamilies],
    withId('diaryFile', { name }),
  ),
  defineExample(
    'GET /files/:id/:name',
    [academics, sectionTeachers, sectionFamilies],
    withId('moduleFile', { name }),
  ),
  defineExample('GET /files/:id/:name', ['teacher'], withId('teacherUpload', { name })),

  defineExample('GET /import-template', ['teacher', academics], buildMarkImport, {
    forbiddenActors: ['coTeacher'],
  }),
  defineExample('GET /import-template', payroll, () => ({ kind: 'staff' })),
  defineExample('POST /imports', ['teacher', academics], buildMarkImport, {
    ...upload,
    forbiddenActors: ['coTeacher'],
  }),
  defineExample('POST /imports', library, () => ({ kind: 'books' }), upload),
  defineExample('POST /imports', admissions, () => ({ kind: 'students' }), upload),
  defineExample('POST /imports', payroll, () => ({ kind: 'staff' }), upload),
  defineExample('POST /imports', fees, () => ({ kind: 'dues' }), upload),
  defineExample('GET /imports', staff),
  defineExample('GET /imports/:id', library, withId('bookImport')),
  defineExample('PUT /imports/:id', library, withId('bookImport', { columnFields: ['title', 'author'] })),
  defineExample('DELETE /imports/:id', library, withId('bookImport')),
  defineExample('POST /imports/:id/commit', library, withId('bookImport')),
  defineExample('GET /imports/:id/rows', library, withId('bookImport')),
  defineExample('GET /imports/:id/refused-rows', library, withId('bookImport')),
];
