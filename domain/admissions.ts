import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  blankable,
  changes,
  className,
  date,
  done,
  email,
  id,
  listQuery,
  pageOf,
  phone,
  searchText,
  text,
} from './fields';
import { fileUrl } from './files';

export const applicationStatus = z.enum(['submitted', 'review', 'accepted', 'rejected', 'enrolled']);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

const application = z.object({
  id: z.string(),
  institutionId: z.string(),
  applicantName: z.string(),
  className: z.string(),
  guardianPhone: z.string(),
  guardianName: z.string().nullable(),
  guardianEmail: z.string().nullable(),
  documents: z.array(z.string()),
  status: applicationStatus,
  note: z.string().nullable(),
  appliedOn: z.string(),
  studentId: z.string().nullable(),
  admissionNo: z.string().nullable(),
  version: z.number(),
});
export type Application = z.infer<typeof application>;

const note = text(2000);
const fields = z.object({
  applicantName: text(),
  className,
  guardianPhone: phone,
  guardianName: blankable(text()),
  guardianEmail: blankable(email),
  documents: z.array(fileUrl).max(20).optional(),
  note: blankable(note),
});

const access = ['admin:admissions'] as const;
const step = { method: 'POST', access, reply: application } as const;

export const listApplications = endpoint({
  method: 'GET',
  path: '/applications',
  summary: 'Applications, newest first, with the count at each stage',
  access,
  input: listQuery({ status: applicationStatus, q: searchText }),
  reply: pageOf(application).extend({ counts: z.partialRecord(applicationStatus, z.number()) }),
});

export const createApplication = endpoint({
  ...step,
  path: '/applications',
  summary: 'Record an application',
  input: fields,
});

export const getApplication = endpoint({
  method: 'GET',
  path: '/applications/:id',
  summary: 'An application',
  access,
  reply: application,
});

export const updateApplication = endpoint({
  method: 'PUT',
  path: '/applications/:id',
  summary: 'Correct an application that is not yet enrolled',
  access,
  input: changes(fields),
  reply: application,
});

export const deleteApplication = endpoint({
  method: 'DELETE',
  path: '/applications/:id',
  summary: 'Delete an application that has not been decided',
  access,
  reply: done,
});

export const reviewApplication = endpoint({
  ...step,
  path: '/applications/:id/review',
  summary: 'Take a submitted application under review',
});

export const reopenApplication = endpoint({
  ...step,
  path: '/applications/:id/reopen',
  summary: 'Undo an acceptance or a rejection',
});

export const acceptApplication = endpoint({
  ...step,
  path: '/applications/:id/accept',
  summary: 'Accept an application',
});

export const rejectApplication = endpoint({
  ...step,
  path: '/applications/:id/reject',
  summary: 'Reject an application, with a note',
  input: z.object({ note }),
});

export const enrolApplicant = endpoint({
  ...step,
  path: '/applications/:id/enrol',
  summary: 'Make an accepted applicant a student, give the admission number and send the invite',
  input: z.object({
    sectionId: id,
    dob: date,
    startsOn: blankable(date),
    email: blankable(email),
    phone: blankable(phone),
  }),
  reply: application.extend({ studentId: z.string(), userId: z.string(), admissionNo: z.string() }),
});
