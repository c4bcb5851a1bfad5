import { z } from 'zod';
import { attendanceSummary } from './attendance/rules';
import { endpoint } from './endpoint';
import { blankable, date, listQuery, pageOf, reason, text } from './fields';
import { getStudent } from './students';

const office = ['admin:admissions'] as const;

/** Each amount and count is null for an administrator without that duty. */
const clearance = z.object({
  owesFees: z.boolean(),
  owesLibrary: z.boolean(),
  fees: z.object({ outstanding: z.number(), credit: z.number() }).nullable(),
  library: z.object({ loanCount: z.number(), fineTotal: z.number() }).nullable(),
});
export type Clearance = z.infer<typeof clearance>;

export const getClearance = endpoint({
  method: 'GET',
  path: '/students/:id/clearance',
  summary: 'What a student still owes in fees, books and fines',
  access: office,
  reply: clearance,
});

export const recordLeaving = endpoint({
  method: 'POST',
  path: '/students/:id/leave',
  summary: 'Take a student off the roll from `date`, today by default. Their records and dues stay',
  access: office,
  input: z.object({ reason, date: date.optional() }),
  reply: getStudent.reply,
});

const certificateKind = z.enum(['bonafide', 'transfer']);

const certificate = z.object({
  id: z.string(),
  kind: certificateKind,
  number: z.number(),
  issuedOn: z.string(),
  details: z.object({
    name: z.string(),
    admissionNo: z.string(),
    dob: z.string().nullable(),
    guardianNames: z.array(z.string()),
    sectionLabel: z.string(),
    year: z.number(),
    leftOn: z.string().nullable(),
    leavingReason: z.string().nullable(),
    attendance: attendanceSummary,
    hasDues: z.boolean(),
    remarks: z.string().nullable(),
  }),
});
export type Certificate = z.infer<typeof certificate>;

export const listCertificates = endpoint({
  method: 'GET',
  path: '/students/:id/certificates',
  summary: 'The certificates issued to a student, latest first',
  access: office,
  input: listQuery({}),
  reply: pageOf(certificate),
});

export const issueCertificate = endpoint({
  method: 'POST',
  path: '/students/:id/certificates',
  summary: 'Issue a numbered certificate. A transfer certificate is only for a student who has left',
  access: office,
  input: z.object({ kind: certificateKind, remarks: blankable(text(300)) }),
  reply: certificate,
});
