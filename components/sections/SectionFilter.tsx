import { useSectionChoices } from '@/hooks/useChoices';
import { Select } from '../ui/Select';

/** The empty string means all sections. */
export function SectionFilter(props: { value: string; onChange(sectionId: string): void }) {
  const { options } = useSectionChoices();
  return (
    <Select
      hideLabel
      label="Filter by section"
      options={[{ value: '', label: 'All sections' }, ...options]}
      {...props}
    />
  );
}
