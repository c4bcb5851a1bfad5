import * as api from '@chalkline/domain/admissions';
import { formatDate } from '@chalkline/domain/dates';
import { getStudent } from '@chalkline/domain/students';
import { applicationBadges } from '@/components/admissions/applicationBadges';
import { ApplicationFields } from '@/components/admissions/ApplicationFields';
import { EnrolSheet } from '@/components/admissions/EnrolSheet';
import { Attachments } from '@/components/files/Attachments';
import { ActionButton, DeleteButton } from '@/components/form/ActionButton';
import { EndpointSheet, SheetButton } from '@/components/form/Form';
import { ReasonButton } from '@/components/form/ReasonButton';
import { InviteStatus } from '@/components/people/InviteStatus';
import { Guardians } from '@/components/students/Guardians';
import { PhoneRow } from '@/components/people/PhoneNumber';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';

function StageActions({ application }: { application: api.Application }) {
  const nav = useNav();
  const { id, status, studentId } = application;
  if (studentId) return <Button label="Open student" onPress={() => nav.go('Student', { id: studentId })} />;
  if (status === 'accepted' || status === 'rejected') {
    return (
      <>
        <ActionButton
          variant="secondary"
          label="Reopen"
          endpoint={api.reopenApplication}
          input={{ id }}
          successMessage="Back under review"
        />
        {status === 'accepted' && (
          <SheetButton
            label="Enrol"
            renderSheet={(close) => <EnrolSheet application={application} onClose={close} />}
          />
        )}
      </>
    );
  }
  return (
    <>
      <ReasonButton
        label="Reject"
        title="Reject application"
        submitLabel="Reject application"
        endpoint={api.rejectApplication}
        input={{ id }}
        fieldName="note"
        hint="Say why, for whoever the family asks."
        multiline
        successMessage="Application rejected"
      />
      {status === 'submitted' && (
        <ActionButton
          variant="secondary"
          label="Review"
          endpoint={api.reviewApplication}
          input={{ id }}
          successMessage="Now under review"
        />
      )}
      <ActionButton
        label="Accept"
        endpoint={api.acceptApplication}
        input={{ id }}
        successMessage="Application accepted"
      />
    </>
  );
}

function EditActions({ application }: { application: api.Application }) {
  const nav = useNav();
  const isUndecided = application.status === 'submitted' || application.status === 'review';
  return (
    <ButtonRow>
      <SheetButton
        variant="secondary"
        icon="create-outline"
        label="Edit"
        renderSheet={(close) => (
          <EndpointSheet
            title="Edit application"
            endpoint={api.updateApplication}
            initialValues={application}
            successMessage="Application saved"
            onClose={close}
          >
            <ApplicationFields />
          </EndpointSheet>
        )}
      />
      {isUndecided && (
        <DeleteButton
          endpoint={api.deleteApplication}
          input={{ id: application.id }}
          recordName="this application"
          onSuccess={() => nav.back()}
        />
      )}
    </ButtonRow>
  );
}

function EnrolmentInvites({ studentId }: { studentId: string }) {
  const read = useRead(getStudent, { id: studentId });
  return (
    <Loaded read={read}>
      {(student) => (
        <>
          <InviteStatus userId={student.userId} />
          <Guardians student={student} />
        </>
      )}
    </Loaded>
  );
}

export default function ApplicationScreen({ id }: { id: string }) {
  const read = useRead(api.getApplication, { id });
  return (
    <LoadedScreen read={read}>
      {(application) => (
        <Screen narrow footer={<StageActions application={application} />}>
          <SummaryCard
            title={application.applicantName}
            subtitle={application.className}
            badge={applicationBadges[application.status]}
          >
            <DetailRow label="Admission number" value={application.admissionNo} emphasized />
            <DetailRow label="Applied on" value={formatDate(application.appliedOn)} />
            <DetailRow label="Guardian" value={application.guardianName} />
            <PhoneRow label="Phone" value={application.guardianPhone} />
            <DetailRow label="E-mail" value={application.guardianEmail} />
            <Attachments urls={application.documents} />
            {application.note ? (
              <Banner tone="neutral" icon="document-text" message="Note" detail={application.note} />
            ) : null}
          </SummaryCard>
          {application.studentId ? (
            <EnrolmentInvites studentId={application.studentId} />
          ) : (
            <EditActions application={application} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
