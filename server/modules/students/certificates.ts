import type { Checked } from '@chalkline/domain/endpoint';
import type { Certificate, issueCertificate } from '@chalkline/domain/leaving';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { conflict } from '../../http/errors';
import { today } from '../../time';
import { getAttendanceOfYear } from '../attendance/studentDays';
import { audit } from '../audit/trail';
import { nextNumber } from '../institutions/counters';
import { buildClearance } from './leaving';
import { getStudentRecord } from './records';

export function addCertificate(
  ctx: Member,
  { id: studentId, kind, remarks = null }: Checked<typeof issueCertificate>,
): Certificate {
  const student = getStudentRecord(ctx, studentId);
  const [membership] = student.memberships;
  if (!membership) throw conflict(`${student.name} has never been in a section.`);
  if (kind === 'transfer' && student.sectionId) throw conflict(`Record that ${student.name} has left first.`);

  const { owesFees, owesLibrary } = buildClearance(ctx, student);
  const certificate = {
    id: newId(),
    kind,
    number: nextNumber(ctx, `${kind}Certificate`),
    issuedOn: today(ctx),
    details: {
      name: student.name,
      admissionNo: student.admissionNo,
      dob: student.dob,
      guardianNames: student.guardians.map(({ name }) => name),
      sectionLabel: membership.sectionLabel,
      year: membership.year,
      leftOn: membership.endsOn,
      leavingReason: membership.leavingReason,
      attendance: getAttendanceOfYear(ctx, studentId, membership.year),
      hasDues: owesFees || owesLibrary,
      remarks,
    },
  };
  ctx.db.insert('certificates', { ...certificate, institutionId: ctx.institution.id, studentId });
  audit(ctx, {
    action: 'student.certificateIssued',
    recordId: studentId,
    subject: student.name,
    after: { kind, number: certificate.number },
  });
  return certificate;
}
