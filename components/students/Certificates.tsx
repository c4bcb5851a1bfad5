import { formatDate } from '@chalkline/domain/dates';
import { issueCertificate, listCertificates, type Certificate } from '@chalkline/domain/leaving';
import type { Student } from '@chalkline/domain/students';
import { capitalised } from '@chalkline/domain/words';
import { useInstitution } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';
import { toastFailure } from '@/services/feedback';
import { TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { ButtonRow, IconButton } from '../ui/Button';
import { Section } from '../ui/Layout';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { ClearanceSummary } from './ClearanceSummary';
import { formatCertificateTitle, printCertificate } from './printCertificate';

function IssueButton({ studentId, kind }: { studentId: string; kind: Certificate['kind'] }) {
  const institution = useInstitution();
  const title = `${capitalised(kind)} certificate`;
  return (
    <SheetButton
      variant="secondary"
      icon="add"
      label={title}
      renderSheet={(close) => (
        <EndpointSheet
          title={title}
          submitLabel="Issue and print"
          endpoint={issueCertificate}
          initialValues={{ id: studentId, kind, remarks: '' }}
          successMessage="Certificate issued"
          onSuccess={(certificate) =>
            printCertificate(institution, certificate).catch(() =>
              toastFailure('Issued, but not printed. Print it from the list.'),
            )
          }
          onClose={close}
        >
          {kind === 'transfer' && <ClearanceSummary studentId={studentId} />}
          <TextField
            optional
            name="remarks"
            label="Remarks"
            hint={kind === 'transfer' ? 'Such as conduct.' : 'Such as what it is needed for.'}
          />
        </EndpointSheet>
      )}
    />
  );
}

export function Certificates({ student: { id, sectionId } }: { student: Student }) {
  const institution = useInstitution();
  const read = useAll(listCertificates, { id });
  return (
    <Section title="Certificates">
      <Loaded read={read}>
        {(certificates) =>
          certificates.length === 0 ? (
            <Text muted>None issued yet</Text>
          ) : (
            <Table
              items={certificates}
              getRow={(certificate) => ({
                title: formatCertificateTitle(certificate),
                subtitle: `Issued ${formatDate(certificate.issuedOn)}`,
              })}
              renderActions={(certificate) => (
                <IconButton
                  icon="print-outline"
                  label={`Print ${formatCertificateTitle(certificate)}`}
                  onPress={() => printCertificate(institution, certificate)}
                />
              )}
            />
          )
        }
      </Loaded>
      <ButtonRow>
        <IssueButton studentId={id} kind="bonafide" />
        {sectionId === null && <IssueButton studentId={id} kind="transfer" />}
      </ButtonRow>
      {sectionId !== null && (
        <Text variant="caption" muted>
          A transfer certificate can be issued once leaving is recorded.
        </Text>
      )}
    </Section>
  );
}
