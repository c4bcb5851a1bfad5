import { listStudents } from '@chalkline/domain/students';
import { useAll } from '@/hooks/useRead';
import { MultiSelectField, useFormField } from '../form/fields';
import { Toggle } from '../ui/Choices';
import { Loaded } from '../ui/States';

interface StudentSubsetFieldProps {
  sectionId: string;
  hint: string;
}

/** Edits the form's `studentIds`, where null means the whole section. */
export function StudentSubsetField({ sectionId, hint }: StudentSubsetFieldProps) {
  const { value: studentIds, setValue } = useFormField<string[]>('studentIds');
  const read = useAll(listStudents, studentIds ? { sectionId } : false);
  return (
    <>
      <Toggle
        label="Only some students"
        hint={hint}
        value={!!studentIds}
        onChange={(enabled) => setValue(enabled ? [] : null)}
      />
      {studentIds && (
        <Loaded read={read}>
          {(students) => (
            <MultiSelectField
              name="studentIds"
              label={`Students (${studentIds.length} chosen)`}
              options={students.map(({ id, name, admissionNo }) => {
                const isAmbiguous = students.some((other) => other.name === name && other.id !== id);
                return { value: id, label: isAmbiguous ? `${name} (${admissionNo})` : name };
              })}
            />
          )}
        </Loaded>
      )}
    </>
  );
}
