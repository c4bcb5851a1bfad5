import { formatDate } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import type { Certificate } from '@chalkline/domain/leaving';
import { capitalised } from '@chalkline/domain/words';
import { printDocument } from '@/services/printing/document';
import { html } from '@/utils/html';
import { formatAttendance } from '../attendance/presentation';

export const formatCertificateTitle = ({ kind, number }: Certificate) =>
  `${capitalised(kind)} certificate no. ${number}`;

const css = html`<style>
  h2 {
    margin-top: 28pt;
    text-align: center;
  }
  .signature {
    width: 160pt;
    margin: 72pt 0 0 auto;
    border-top: 0.5pt solid;
    text-align: center;
  }
</style>`;

function listFacts({ kind, details, issuedOn }: Certificate) {
  const valuesByLabel = {
    'Admission no.': details.admissionNo,
    'Date of birth': details.dob && formatDate(details.dob),
    'Parent or guardian': details.guardianNames.join(', '),
    'Date of leaving': details.leftOn && formatDate(details.leftOn),
    ...(kind === 'transfer' && {
      'Reason for leaving': details.leavingReason,
      'Attendance in the last year': formatAttendance(details.attendance),
      'Fees and library dues': details.hasDues ? 'Not cleared' : 'Cleared',
    }),
    Remarks: details.remarks,
    'Date of issue': formatDate(issuedOn),
  };
  return Object.entries(valuesByLabel).filter(([, value]) => value);
}

export function printCertificate(institution: Institution, certificate: Certificate) {
  const { name, sectionLabel, year, leftOn } = certificate.details;
  const title = formatCertificateTitle(certificate);
  const page = html`<h2>${title}</h2>
    <p>
      This is to certify that <b>${name}</b> ${leftOn ? 'was' : 'is'} a bona fide student of
      ${institution.name}, ${leftOn ? 'last studying' : 'studying'} in ${sectionLabel} in the academic year
      that began in ${year}.
    </p>
    <table>
      ${listFacts(certificate).map(
        ([label, value]) =>
          html`<tr>
            <th>${label}</th>
            <td>${value}</td>
          </tr>`,
      )}
    </table>
    <div class="signature muted">Principal's signature and seal</div>`;
  return printDocument(institution, { title: `${title} – ${name}`, css, pages: [page] });
}
