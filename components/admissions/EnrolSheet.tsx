import { enrolApplicant, type Application } from '@chalkline/domain/admissions';
import { DateField, EmailField, PhoneField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { SectionField } from '../form/recordFields';
import { ExistingParentNotice, useExistingParent } from '../students/ExistingParentNotice';

export function EnrolSheet({ application, onClose }: { application: Application; onClose(): void }) {
  const { parent, pending } = useExistingParent(application.guardianPhone);
  return (
    <EndpointSheet
      title={`Enrol ${application.applicantName}`}
      submitLabel="Enrol and invite"
      submitDisabled={pending}
      endpoint={enrolApplicant}
      initialValues={{ id: application.id, sectionId: '', dob: '', startsOn: '', email: '', phone: '' }}
      successMessage="Student enrolled"
      onClose={onClose}
    >
      <ExistingParentNotice parent={parent} />
      <SectionField />
      <DateField name="dob" label="Date of birth" />
      <DateField
        name="startsOn"
        label="First day"
        optional
        hint="For a late joiner: earlier exams and registers leave them out."
      />
      <EmailField name="email" label="Student's own e-mail" optional />
      <PhoneField name="phone" label="Student's own phone" optional />
    </EndpointSheet>
  );
}
