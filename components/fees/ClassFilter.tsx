import { useClassChoices } from '@/hooks/useChoices';
import { Select } from '../ui/Select';

/** The empty string means all classes. */
export function ClassFilter(props: { value: string; onChange(className: string): void }) {
  const { options } = useClassChoices();
  return (
    <Select
      hideLabel
      label="Filter by class"
      options={[{ value: '', label: 'All classes' }, ...options]}
      {...props}
    />
  );
}
