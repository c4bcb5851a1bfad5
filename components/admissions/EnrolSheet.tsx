import { enrolApplicant, type Application } from '@chalkline/domain/admissions';
import { useSectionChoices, useSections } from '@/hooks/useChoices';
import { DateField, EmailField, PhoneField, SelectField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { SectionSheet } from '../sections/SectionSheet';
import { ExistingParentNotice, useExistingParent } from '../students/ExistingParentNotice';

/** Applications can arrive before their class has a section, so the field offers to create one. */
function ApplicantSectionField({ className }: { className: string }) {
  const choices = useSectionChoices();
  const hasNoSection = useSections().data?.every(
    (section) => section.className.toLowerCase() !== className.toLowerCase(),
  );
  return (
    <>
      <SelectField
        name="sectionId"
        label="Section"
        {...choices}
        hint={`Applied for ${className}${hasNoSection ? ', which has no section yet' : ''}.`}
      />
      {hasNoSection && (
        <SheetButton
          variant="secondary"
          icon="add"
          label="New section"
          renderSheet={(close) => <SectionSheet className={className} onClose={close} />}
        />
      )}
    </>
  );
}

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
      <ApplicantSectionField className={application.className} />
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
