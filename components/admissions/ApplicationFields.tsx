import { useClassChoices } from '@/hooks/useChoices';
import { EmailField, PhoneField, SelectField, TextField, useFormField } from '../form/fields';
import { FileField } from '../form/FileField';

/** Applications can arrive before any section exists. The class is then typed, and stays an option later. */
function AppliedClassField() {
  const { options, ...choices } = useClassChoices();
  const className = useFormField<string>('className').value;
  const hasNoClasses = choices.hint !== undefined;
  if (hasNoClasses) return <TextField name="className" label="Class" hint="Such as Class 5 or B.Sc. I." />;
  const isUnlisted = className && !options.some(({ value }) => value === className);
  return (
    <SelectField
      name="className"
      label="Class"
      {...choices}
      options={isUnlisted ? [{ value: className, label: className }, ...options] : options}
    />
  );
}

export function ApplicationFields() {
  return (
    <>
      <TextField name="applicantName" label="Applicant's name" autoCapitalize="words" />
      <AppliedClassField />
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
