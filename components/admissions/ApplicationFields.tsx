import { useClassChoices } from '@/hooks/useChoices';
import { EmailField, PhoneField, TextField } from '../form/fields';
import { FileField } from '../form/FileField';
import { ClassField } from '../form/recordFields';

export function ApplicationFields() {
  // The hint is set only when no section exists yet; applications can arrive before then.
  const hasNoClasses = useClassChoices().hint !== undefined;
  return (
    <>
      <TextField name="applicantName" label="Applicant's name" autoCapitalize="words" />
      {hasNoClasses ? <TextField name="className" label="Class" /> : <ClassField />}
      <PhoneField
        name="guardianPhone"
        label="Guardian's phone"
        hint="The guardian signs in with this number."
      />
      <TextField name="guardianName" label="Guardian's name" optional autoCapitalize="words" />
      <EmailField name="guardianEmail" label="Guardian's e-mail" optional />
      <FileField name="documents" label="Documents" optional />
      <TextField name="note" label="Note" optional multiline />
    </>
  );
}
