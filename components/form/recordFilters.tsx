import { useClassChoices, useCourseChoices, useSectionChoices } from '@/hooks/useChoices';
import type { Option } from '../ui/Choices';
import { Select } from '../ui/Select';

interface FilterProps {
  /** The empty string means all records. */
  value: string;
  onChange(value: string): void;
}

function RecordFilter({
  allLabel,
  options,
  ...props
}: FilterProps & { label: string; allLabel: string; options: Option[] }) {
  return <Select hideLabel options={[{ value: '', label: allLabel }, ...options]} {...props} />;
}

export function SectionFilter(props: FilterProps) {
  const { options } = useSectionChoices();
  return <RecordFilter label="Filter by section" allLabel="All sections" options={options} {...props} />;
}

export function ClassFilter(props: FilterProps) {
  const { options } = useClassChoices();
  return <RecordFilter label="Filter by class" allLabel="All classes" options={options} {...props} />;
}

export function CourseFilter(props: FilterProps) {
  const { options } = useCourseChoices();
  return <RecordFilter label="Filter by course" allLabel="All courses" options={options} {...props} />;
}
