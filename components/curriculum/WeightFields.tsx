import { listOutcomes } from '@chalkline/domain/outcomes/outcomes';
import { useAll } from '@/hooks/useRead';
import { NumberField, useFormField } from '../form/fields';
import { Labeled } from '../ui/Input';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { WeightGrid } from './WeightGrid';

/** A component as a form holds it: a blank number is null. */
export interface ComponentValues {
  name: string;
  maxMarks: number | null;
  outcomeWeights: Record<string, number | null>;
}

export const createComponentValues = (name: string): ComponentValues => ({
  name,
  maxMarks: null,
  outcomeWeights: {},
});

export const omitBlankWeights = (components: ComponentValues[]) =>
  components.map((component) => ({
    ...component,
    outcomeWeights: Object.fromEntries(
      Object.entries(component.outcomeWeights).filter(([, weight]) => weight !== null),
    ),
  }));

/** Edits the `outcomeWeights` of the form's `components`. */
export function WeightFields({ courseId }: { courseId: string }) {
  const read = useAll(listOutcomes, { courseId });
  const components = useFormField<ComponentValues[]>('components').value ?? [];
  return (
    <Labeled label="Outcome weights" optional>
      <Text variant="caption" muted>
        {read.data?.length === 0
          ? 'This course has no outcomes yet. Add them under Curriculum before publishing.'
          : 'Give a weight, such as 1, where a component assesses an outcome. A weight of 2 counts double.'}
      </Text>
      <Loaded read={read}>
        {(outcomes) =>
          outcomes.length > 0 && (
            <WeightGrid
              outcomes={outcomes}
              components={components}
              renderCell={(outcome, position, componentLabel) => (
                <NumberField
                  name={`components.${position}.outcomeWeights.${outcome.id}`}
                  label={`Weight of ${componentLabel} for ${outcome.code}`}
                  placeholder="–"
                  hideLabel
                />
              )}
            />
          )
        }
      </Loaded>
    </Labeled>
  );
}
