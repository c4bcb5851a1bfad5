import { useFormField } from '../form/fields';
import { Select, type SelectProps } from '../ui/Select';

/** Edits the form's `sectionId`, and clears `studentIds`, which belong to the previous section. */
export function SubsetSectionField(props: Omit<SelectProps<string>, 'value' | 'onChange'>) {
  const section = useFormField<string>('sectionId');
  const students = useFormField<string[]>('studentIds');
  function handleChange(sectionId: string) {
    students.setValue(null);
    section.setValue(sectionId);
  }
  return (
    <Select {...props} value={section.value} error={section.error ?? props.error} onChange={handleChange} />
  );
}
