import { maxComponentCount } from '@chalkline/domain/exams/exams';
import { createComponentValues, WeightFields } from '../curriculum/WeightFields';
import { ArrayField } from '../form/ArrayField';
import { DateField, NumberField, TextField } from '../form/fields';
import { Banner } from '../ui/Banner';
import { Row, Stack } from '../ui/Layout';
import { StyleSheet } from 'react-native';

function ComponentFields({ path, index }: { path: string; index: number }) {
  return (
    <Row align="flex-start">
      <Stack grow>
        <TextField name={`${path}.name`} label={`Component ${index + 1} name`} placeholder="Name" hideLabel />
      </Stack>
      <Stack style={styles.maxMarks}>
        <NumberField
          name={`${path}.maxMarks`}
          label={`Component ${index + 1} maximum`}
          placeholder="Max"
          hideLabel
        />
      </Stack>
    </Row>
  );
}

export function ExamFields({ courseId, componentsFixed }: { courseId: string; componentsFixed?: boolean }) {
  return (
    <>
      <TextField name="name" label="Name" placeholder="Unit test 1" />
      <DateField name="date" label="Date" />
      {componentsFixed ? (
        <Banner tone="info" message="Marking has begun, so the components are fixed" />
      ) : (
        <ArrayField
          name="components"
          label="Components and their maximum marks"
          itemName="Component"
          maxItemCount={maxComponentCount}
          createItem={() => createComponentValues('')}
          renderItem={(path, index) => <ComponentFields path={path} index={index} />}
        />
      )}
      {courseId ? <WeightFields courseId={courseId} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  maxMarks: { width: 88 },
});
