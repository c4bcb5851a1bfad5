import { Chips } from '../ui/Choices';

/** Renders nothing unless there is a year besides `value` to choose. */
export function YearChips({
  years,
  value,
  onChange,
}: {
  years: number[];
  value: number;
  onChange(year: number): void;
}) {
  const options = [...new Set([value, ...years])]
    .sort((left, right) => right - left)
    .map((year) => ({ value: year, label: String(year) }));
  return options.length > 1 ? (
    <Chips label="Year" options={options} value={value} onChange={onChange} />
  ) : null;
}
