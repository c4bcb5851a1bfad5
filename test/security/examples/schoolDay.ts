import { getFileUrl } from '../fixtures/office';
import {
  academics,
  admins,
  faculty,
  family,
  members,
  sectionFamilies,
  sectionTeachers,
  staff,
  users,
} from '../support/actors';
import { defineExample, withId } from './example';

const date = '2026-07-01';
const sectionMembers = [admins, sectionTeachers, sectionFamilies];
const sectionWriters = [sectionTeachers, academics];
const notTeaching = { forbiddenActors: ['otherTeacher'] };
const buildTeaching = (ids) => ({ sectionId: ids.section, courseId: ids.course, teacherId: ids.teacher });
const buildEntry = (ids) => ({ sectionId: ids.section, date, title: 'Homework', body: 'Page 4' });

export const schoolDayExamples = [
  defineExample('GET /home', users),
  defineExample('GET /home', family, (ids) => ({ studentId: ids.student })),

  defineExample('GET /timetable-slots', members),
  defineExample('GET /timetable-slots', sectionMembers, (ids) => ({ sectionId: ids.section })),
  defineExample('GET /timetable-slots', members, (ids) => ({ teacherId: ids.teacher })),
  defineExample('POST /timetable-slots', academics, (ids) => ({
    ...buildTeaching(ids),
    day: 1,
    period: 2,
    room: 'Lab',
  })),
  defineExample('GET /timetable-slots/:id', sectionMembers, withId('slot')),
  defineExample('PUT /timetable-slots/:id', academics, (ids) => ({ id: ids.slot, ...buildTeaching(ids) })),
  defineExample('DELETE /timetable-slots/:id', academics, withId('slot')),
  defineExample('GET /teaching', staff),
  defineExample('GET /teaching', [admins, sectionTeachers], (ids) => ({ sectionId: ids.section })),
  defineExample('POST /teaching', academics, buildTeaching),
  defineExample('DELETE /teaching/:id', academics, withId('assignment')),

  defineExample('GET /diary-entries', members),
  defineExample('GET /diary-entries', sectionMembers, (ids) => ({ sectionId: ids.section })),
  defineExample('POST /diary-entries', sectionWriters, buildEntry, notTeaching),
  defineExample(
    'POST /diary-entries',
    ['teacher'],
    (ids) => ({ ...buildEntry(ids), attachmentUrl: getFileUrl(ids.teacherUpload) }),
    notTeaching,
  ),
  defineExample('GET /diary-entries/:id', sectionMembers, withId('diaryEntry')),
  defineExample(
    'PUT /diary-entries/:id',
    ['teacher'],
    (ids) => ({ id: ids.diaryEntry, attachmentUrl: getFileUrl(ids.diaryFile) }),
    { forbiddenActors: ['coTeacher'] },
  ),
  defineExample('DELETE /diary-entries/:id', ['teacher', academics], withId('diaryEntry'), {
    forbiddenActors: ['coTeacher'],
  }),
  defineExample('POST /diary-entries/:id/seen', family, (ids) => ({
    id: ids.diaryEntry,
    studentId: ids.student,
  })),
  defineExample('GET /diary-entries/:id/seen', [admins, sectionTeachers], withId('diaryEntry')),

  defineExample('GET /sections/:id/attendance', sectionWriters, withId('section')),
  defineExample('GET /sections/:id/attendance/:date', sectionWriters, withId('section', { date })),
  defineExample(
    'PUT /sections/:id/attendance/:date',
    sectionWriters,
    (ids) => ({ id: ids.section, date, entries: [{ studentId: ids.student, status: 'late' }] }),
    notTeaching,
  ),
  defineExample('DELETE /sections/:id/attendance/:date', academics, withId('section', { date })),
  defineExample('GET /students/:id/attendance', [...sectionWriters, family], withId('student')),
  defineExample('GET /attendance/rosters', [faculty, academics]),
  defineExample('GET /attendance/sections', [faculty, academics]),
  defineExample('GET /attendance/low', [faculty, academics]),
  defineExample('GET /attendance/low', sectionWriters, (ids) => ({ sectionId: ids.section })),
  defineExample('GET /attention', [faculty, academics]),
  defineExample('GET /attention', sectionWriters, (ids) => ({ sectionId: ids.section })),

  defineExample('GET /holidays', members),
  defineExample('POST /holidays', academics, () => ({ name: 'Diwali', date: '2026-11-08' })),
  defineExample('PUT /holidays/:id', academics, withId('holiday', { name: 'Diwali' })),
  defineExample('DELETE /holidays/:id', academics, withId('holiday')),
];
