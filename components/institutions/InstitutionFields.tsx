import { NumberField, SegmentsField, TextField } from '../form/fields';
import { Grid } from '../ui/Layout';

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
      <Grid columnCount={2}>
        <TextField
          name="country"
          label="Country code"
          hint="Such as IN."
          autoCapitalize="characters"
          maxLength={2}
        />
        <TextField
          name="currency"
          label="Currency code"
          hint="Such as INR."
          autoCapitalize="characters"
          maxLength={3}
        />
        <TextField
          name="timezone"
          label="Time zone"
          hint="Such as Asia/Kolkata."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <NumberField
          name="currentYear"
          label="Current year"
          hint="When this academic year began."
          inputMode="numeric"
        />
      </Grid>
    </>
  );
}
