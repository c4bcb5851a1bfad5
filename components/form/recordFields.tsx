import { useClassChoices, useCourseChoices, useSectionChoices, useStaffChoices } from '@/hooks/useChoices';
import { SelectField } from './fields';

interface RecordFieldProps {
  name?: string;
  label?: string;
}

export function SectionField({ name = 'sectionId', label = 'Section' }: RecordFieldProps) {
  return <SelectField name={name} label={label} {...useSectionChoices()} />;
}

export function ClassField({ name = 'className', label = 'Class' }: RecordFieldProps) {
  return <SelectField name={name} label={label} {...useClassChoices()} />;
}

export function CourseField({ name = 'courseId', label = 'Course' }: RecordFieldProps) {
  return <SelectField name={name} label={label} {...useCourseChoices()} />;
}

export function TeacherField({ name = 'teacherId', label = 'Teacher' }: RecordFieldProps) {
  return <SelectField name={name} label={label} {...useStaffChoices()} />;
}
