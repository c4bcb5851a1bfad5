import { createSection, updateSection, type Section } from '@chalkline/domain/sections';
import { useInstitution } from '@/hooks/useProfile';
import { NumberField, TextField } from '../form/fields';
import { EndpointSheet } from '../form/Form';

interface SectionSheetProps {
  /** Omit to create a section, whose form starts with `className` and `year`. */
  section?: Section;
  className?: string;
  year?: number;
  onClose(): void;
}

export function SectionSheet({ section, className = '', year, onClose }: SectionSheetProps) {
  const { currentYear } = useInstitution();
  return (
    <EndpointSheet
      title={section ? 'Edit section' : 'New section'}
      endpoint={section ? updateSection : createSection}
      initialValues={{ className, name: '', year: year ?? currentYear, ...section }}
      successMessage="Section saved"
      onClose={onClose}
    >
      <TextField name="className" label="Class" hint="Such as Class 5 or B.Sc. I." autoFocus={!section} />
      <TextField name="name" label="Section name" hint="Such as A." />
      <NumberField
        name="year"
        label="Year"
        hint="The year in which the academic year begins."
        inputMode="numeric"
      />
    </EndpointSheet>
  );
}
