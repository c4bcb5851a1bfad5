import { getInstitution, updateInstitution, type Institution } from '@chalkline/domain/institutions';
import { ArrayField } from '@/components/form/ArrayField';
import { DateField } from '@/components/form/fields';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { InstitutionFields } from '@/components/institutions/InstitutionFields';
import { maxPeriodCount } from '@/components/timetable/slots';
import { Grid } from '@/components/ui/Layout';
import { LoadedScreen } from '@/components/ui/Screen';
import { useInstitution } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { renewSession } from '@/services/session';

type BellTime = Institution['bellTimes'][number];

const createBellTime = (bellTimes: BellTime[]): BellTime => ({
  period: bellTimes.length + 1,
  start: bellTimes.at(-1)?.end ?? '',
  end: '',
});

function SettingsForm({ institution }: { institution: Institution }) {
  const form = useForm({
    endpoint: updateInstitution,
    initialValues: institution,
    toInput: (values) => ({
      ...values,
      bellTimes: values.bellTimes.map((bellTime, index) => ({ ...bellTime, period: index + 1 })),
    }),
    successMessage: 'Settings saved',
    // The profile carries the institution. If this refresh fails, the next token refresh updates it.
    onSuccess: () => renewSession().catch(() => undefined),
  });
  return (
    <FormScreen form={form}>
      <InstitutionFields />
      <FileField
        name="logoUrl"
        label="Logo"
        optional
        imagesOnly
        hint="A PNG or JPEG picture, for printed documents."
      />
      <ArrayField
        name="bellTimes"
        label="Bell times"
        optional
        boxed
        itemName="Period"
        maxItemCount={maxPeriodCount}
        createItem={createBellTime}
        renderItem={(path, index) => (
          <Grid columnCount={2}>
            <DateField mode="time" name={`${path}.start`} label={`P${index + 1} starts`} />
            <DateField mode="time" name={`${path}.end`} label={`P${index + 1} ends`} />
          </Grid>
        )}
      />
    </FormScreen>
  );
}

export default function SettingsScreen() {
  const read = useRead(getInstitution, { id: useInstitution().id }, { snapshot: true });
  return (
    <LoadedScreen read={read}>{(institution) => <SettingsForm institution={institution} />}</LoadedScreen>
  );
}
