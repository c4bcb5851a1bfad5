import { useFormikContext } from 'formik';
import { getLocaleOptions, type Institution } from '@chalkline/domain/institutions';
import { useRead } from '@/hooks/useRead';
import { SelectField } from '../form/fields';
import { Select } from '../ui/Select';
import { Loaded } from '../ui/States';

type Locale = Pick<Institution, 'country' | 'currency' | 'timezone'>;

/** "America/New_York" becomes "New York". */
const getZoneCity = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** Choosing a country also selects its currency, and its time zone if it has only one. */
export function LocaleFields() {
  const { values, errors, initialValues, setValues } = useFormikContext<Locale>();
  const read = useRead(getLocaleOptions, {});
  const findCountry = (countryCode: string) => read.data?.countries.find(({ code }) => code === countryCode);
  const timezones = new Set([...(findCountry(values.country)?.timezones ?? []), initialValues.timezone]);

  function selectCountry(countryCode: string) {
    const country = findCountry(countryCode);
    const [firstZone = '', ...otherZones] = country?.timezones ?? [];
    void setValues({
      ...values,
      country: countryCode,
      currency: country?.currency ?? values.currency,
      timezone: otherZones.length === 0 ? firstZone : '',
    });
  }

  return (
    <Loaded read={read}>
      {({ countries, currencies }) => (
        <>
          <Select
            label="Country"
            options={countries.map(({ code, name }) => ({ value: code, label: name }))}
            value={values.country}
            error={errors.country}
            onChange={selectCountry}
          />
          <SelectField
            name="currency"
            label="Currency"
            options={currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }))}
          />
          <SelectField
            name="timezone"
            label="Time zone"
            options={[...timezones].map((zone) => ({ value: zone, label: getZoneCity(zone) }))}
          />
        </>
      )}
    </Loaded>
  );
}
