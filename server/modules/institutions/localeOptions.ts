import { getAllCountries } from 'countries-and-timezones';
import currencyByCountry from 'country-to-currency';
import { isSupportedCountry } from 'libphonenumber-js';

const compareNames = (first: { name: string }, second: { name: string }) =>
  first.name.localeCompare(second.name, 'en');

function buildLocaleOptions() {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    countries: Object.values(getAllCountries())
      .filter(({ id }) => isSupportedCountry(id))
      .map(({ id, name, timezones }) => ({ code: id, name, currency: currencyByCountry[id], timezones }))
      .sort(compareNames),
    currencies: Intl.supportedValuesOf('currency')
      .map((code) => ({ code, name: currencyNames.of(code) ?? code }))
      .sort(compareNames),
  };
}

let localeOptions: ReturnType<typeof buildLocaleOptions> | undefined;

/** Built once, because they change only with the runtime and its libraries. */
export const getLocaleOptions = () => (localeOptions ??= buildLocaleOptions());
