import { useEffect } from 'react';
import { create } from 'zustand';

const noBreakSpace = '\u00a0';
const useFormatterStore = create(() => ({ format: (phone: string) => phone }));

/** Spaces an E.164 number. The numbering plans are large, so it stays unspaced until they have loaded. */
export function usePhoneFormatter() {
  const { format } = useFormatterStore();
  useEffect(loadFormatter, []);
  return (phone: string | null | undefined) => phone && format(phone).replaceAll(' ', noBreakSpace);
}

function loadFormatter() {
  import('libphonenumber-js').then(
    ({ formatIncompletePhoneNumber }) => useFormatterStore.setState({ format: formatIncompletePhoneNumber }),
    () => undefined,
  );
}
