import type { Application, ApplicationStatus, enrolApplicant } from '@chalkline/domain/admissions';
import type { Checked } from '@chalkline/domain/endpoint';
import type { Member } from '../../context';
import { saveChanges } from '../../db/records';
import { conflict, found, invalid } from '../../http/errors';
import { audit } from '../audit/trail';
import { heldFiles } from '../files/holding';
import { sectionInScope } from '../sections/scope';
import { admitStudent } from '../students/admit';
import { addGuardian } from '../students/guardians';
import { placeStudents } from '../students/membership';
import { assertValidBirthDate } from '../students/records';
import { invite } from '../users/invites';

export const applicationColumns = `a.*, ${heldFiles('a.id')} AS "documents:json",
  (SELECT admissionNo FROM students WHERE id = a.studentId) AS admissionNo`;

export const applicationInScope = ({ db, institution }: Member, id: string) =>
  found(
    db.get<Application>(
      `SELECT ${applicationColumns} FROM applications a WHERE id = ? AND institutionId = ?`,
      id,
      institution.id,
    ),
    'Application',
  );

export const undecided: ApplicationStatus[] = ['submitted', 'review'];

export function checkStage({ status }: Application, stages: ApplicationStatus[], action: string): void {
  if (stages.includes(status)) return;
  throw conflict(
    `An application that is ${status === 'review' ? 'under review' : status} cannot be ${action}.`,
  );
}

export function moveTo(
  ctx: Member,
  application: Application,
  status: ApplicationStatus,
  also: { note?: string; studentId?: string } = {},
): Application {
  const { id, applicantName: subject } = application;
  saveChanges(ctx.db, 'applications', application, { status, ...also });
  const change = { before: { status: application.status }, after: { status }, reason: also.note };
  audit(ctx, { action: 'application.moved', recordId: id, subject, ...change });
  return applicationInScope(ctx, id);
}

export function decide(
  ctx: Member,
  id: string,
  decision: 'accepted' | 'rejected',
  note?: string,
): Application {
  const application = applicationInScope(ctx, id);
  checkStage(application, undecided, decision);
  const reviewed = application.status === 'submitted' ? moveTo(ctx, application, 'review') : application;
  return moveTo(ctx, reviewed, decision, { note });
}

/** Returns the new student's id. */
export function enrol(
  ctx: Member,
  application: Application,
  details: Checked<typeof enrolApplicant>,
): string {
  const { sectionId, dob, startsOn = null, email, phone } = details;
  const { applicantName: name, guardianName, guardianPhone, guardianEmail } = application;
  checkStage(application, ['accepted'], 'enrolled');
  sectionInScope(ctx, sectionId);
  assertValidBirthDate(ctx, dob);

  const student = admitStudent(ctx, { name, dob, email, phone });
  for (const [field, guardians] of [
    ['phone', guardianPhone],
    ['email', guardianEmail],
  ] as const) {
    if (guardians && student.user[field] === guardians) {
      throw invalid(field, "This is the guardian's. Leave it empty unless the student has their own.");
    }
  }
  placeStudents(ctx, [{ studentId: student.id, sectionId, from: startsOn }]);
  const parent = addGuardian(
    ctx,
    student,
    { name: guardianName ?? `Guardian of ${name}`, phone: guardianPhone, email: guardianEmail },
    { phone: 'guardianPhone', email: 'guardianEmail' },
  );
  invite(ctx, parent);
  invite(ctx, student.user);
  moveTo(ctx, application, 'enrolled', { studentId: student.id });
  return student.id;
}
