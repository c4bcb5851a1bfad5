import { StyleSheet } from 'react-native';
import { getGradeScale, updateGradeScale } from '@chalkline/domain/results/grades';
import { useRead } from '@/hooks/useRead';
import { ArrayField } from '../form/ArrayField';
import { NumberField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

function BandFields({ path, index }: { path: string; index: number }) {
  return (
    <Row align="flex-start">
      <Stack grow>
        <TextField name={`${path}.grade`} label={`Grade ${index + 1}`} placeholder="Grade" hideLabel />
      </Stack>
      <Stack style={styles.minPercent}>
        <NumberField
          name={`${path}.minPercent`}
          label={`Grade ${index + 1} starts from`}
          prefix="From"
          trailing={
            <Text muted style={styles.percentSign}>
              %
            </Text>
          }
          hideLabel
        />
      </Stack>
    </Row>
  );
}

export function GradeScaleButton() {
  const { data: gradeScale } = useRead(getGradeScale, {});
  return (
    <SheetButton
      variant="secondary"
      label="Grade bands"
      disabled={!gradeScale}
      renderSheet={(close) => (
        <EndpointSheet
          title="Grade bands"
          endpoint={updateGradeScale}
          initialValues={{ ...gradeScale }}
          successMessage="Grade bands saved"
          onClose={close}
        >
          <ArrayField
            name="bands"
            label="Each grade and its lowest percentage"
            hint="Report cards of earlier years keep their grades."
            itemName="Grade"
            createItem={() => ({ grade: '', minPercent: null })}
            renderItem={(path, index) => <BandFields path={path} index={index} />}
          />
        </EndpointSheet>
      )}
    />
  );
}

const styles = StyleSheet.create({
  minPercent: { width: 152 },
  percentSign: { paddingRight: 8 },
});
