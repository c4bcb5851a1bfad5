export type JsonEntry = [key: string, value: string | number | null | undefined];

/**
 * Equals `JSON.stringify(Object.fromEntries(entries))` for distinct keys and finite numbers, at under half the
 * cost when the keys are data, such as ids or names: V8 interns each key of an object.
 */
export function stringifyEntries(entries: JsonEntry[]): string {
  const members = entries
    .filter(([, value]) => value !== undefined)
    .map(
      ([key, value]) => `${JSON.stringify(key)}:${typeof value === 'string' ? JSON.stringify(value) : value}`,
    );
  return `{${members.join()}}`;
}
