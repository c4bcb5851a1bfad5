import { getFileUrl } from '../fixtures/office';
import {
  academics,
  admins,
  admissions,
  family,
  members,
  sectionFamilies,
  sectionTeachers,
} from '../support/actors';
import { defineExample, withId } from './example';

const application = { applicantName: 'Ravi', className: 'Class 5', guardianPhone: '9876543210' };
const sectionMembers = [admins, sectionTeachers, sectionFamilies];
const buildNextYear = () => ({ year: 2027 });

export const studentExamples = [
  defineExample('GET /applications', admissions),
  defineExample('POST /applications', admissions, () => application),
  defineExample('POST /applications', ['admin'], (ids) => ({
    ...application,
    documents: [getFileUrl(ids.adminUpload)],
  })),
  defineExample('GET /applications/:id', admissions, withId('application')),
  defineExample('PUT /applications/:id', admissions, (ids) => ({
    id: ids.application,
    documents: [getFileUrl(ids.applicationFile)],
  })),
  defineExample('DELETE /applications/:id', admissions, withId('application')),
  defineExample('POST /applications/:id/review', admissions, withId('application')),
  defineExample('POST /applications/:id/accept', admissions, withId('application')),
  defineExample('POST /applications/:id/reject', admissions, withId('application', { note: 'Full' })),
  defineExample('POST /applications/:id/reopen', admissions, withId('acceptedApplication')),
  defineExample('POST /applications/:id/enrol', admissions, (ids) => ({
    id: ids.acceptedApplication,
    sectionId: ids.section,
    dob: '2015-03-25',
  })),

  defineExample('GET /sections', members),
  defineExample('POST /sections', [admissions, academics], () => ({
    className: 'Class 7',
    name: 'A',
    year: 2026,
  })),
  defineExample('GET /sections/:id', sectionMembers, withId('section')),
  defineExample('PUT /sections/:id', [admissions, academics], withId('section', { name: 'Rose' })),
  defineExample('DELETE /sections/:id', [admissions, academics], withId('unusedSection')),

  defineExample('GET /students', members),
  defineExample('GET /students', members, () => ({ q: 'S' })),
  defineExample('GET /students', sectionMembers, (ids) => ({
    sectionId: ids.section,
    guardianId: ids.parent,
  })),
  defineExample('GET /students/:id', [admins, sectionTeachers, family], withId('student')),
  defineExample('PUT /students/:id', admissions, withId('student', { name: 'Ravi' })),
  defineExample('POST /students/:id/move', [admissions, academics], (ids) => ({
    id: ids.student,
    sectionId: ids.unusedSection,
  })),
  defineExample('GET /guardians', admissions, () => ({ phone: '9876543210' })),
  defineExample(
    'POST /students/:id/guardians',
    admissions,
    withId('student', { name: 'Gita', phone: '9876543210' }),
  ),
  defineExample('DELETE /students/:id/guardians/:userId', admissions, (ids) => ({
    id: ids.student,
    userId: ids.parent,
  })),
  defineExample('GET /students/:id/clearance', admissions, withId('student')),
  defineExample('POST /students/:id/leave', admissions, withId('student', { reason: 'Moved' })),
  defineExample('GET /students/:id/certificates', admissions, withId('student')),
  defineExample('POST /students/:id/certificates', admissions, withId('student', { kind: 'bonafide' })),

  defineExample('GET /year-end', ['admin']),
  defineExample('POST /year-end/sections', ['admin'], buildNextYear),
  defineExample('POST /year-end/fee-heads', ['admin'], buildNextYear),
  defineExample('POST /year-end/timetables', ['admin'], buildNextYear),
  defineExample('POST /year-end/begin', ['admin'], buildNextYear),
  defineExample('GET /sections/:id/promotions', ['admin'], withId('section')),
  defineExample('PUT /sections/:id/promotions', ['admin'], (ids) => ({
    id: ids.section,
    entries: [{ studentId: ids.student, decision: 'promote', nextSectionId: ids.nextSection }],
  })),
];
