import { NumberField, SegmentsField, TextField } from '../form/fields';
import { LocaleFields } from './LocaleFields';

const typeOptions = [
  { value: 'school', label: 'School' },
  { value: 'college', label: 'College' },
];

export function InstitutionFields() {
  return (
    <>
      <TextField name="name" label="Institution name" autoCapitalize="words" />
      <SegmentsField name="type" label="Type" options={typeOptions} />
      <TextField
        name="address"
        label="Address"
        optional
        hint="Printed on receipts, payslips and report cards."
      />
      <LocaleFields />
      <NumberField
        name="currentYear"
        label="Current year"
        hint="When this academic year began."
        inputMode="numeric"
      />
    </>
  );
}
