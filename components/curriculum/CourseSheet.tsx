import { createCourse, updateCourse, type Course } from '@chalkline/domain/courses';
import { ArrayField } from '../form/ArrayField';
import { TextField } from '../form/fields';
import { EndpointSheet } from '../form/Form';

interface CourseSheetProps {
  course?: Course;
  onSuccess?(savedCourse: Course): void;
  onClose(): void;
}

export function CourseSheet({ course, onSuccess, onClose }: CourseSheetProps) {
  return (
    <EndpointSheet
      title={course ? 'Edit course' : 'New course'}
      endpoint={course ? updateCourse : createCourse}
      initialValues={{ title: '', code: '', units: [], ...course }}
      successMessage="Course saved"
      onSuccess={onSuccess}
      onClose={onClose}
    >
      <TextField name="title" label="Title" autoFocus={!course} />
      <TextField
        name="code"
        label="Code"
        hint="Short and unique, such as MATH5."
        autoCapitalize="characters"
      />
      <ArrayField
        name="units"
        label="Units"
        optional
        reorderable
        itemName="Unit"
        createItem={() => ''}
        renderItem={(path, index) => <TextField name={path} label={`Unit ${index + 1}`} hideLabel />}
      />
    </EndpointSheet>
  );
}
