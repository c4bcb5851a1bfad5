import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import { Badge } from '../ui/Badge';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface OutcomeLabelProps {
  outcome: Outcome;
  components: { outcomeWeights: Record<string, unknown> }[];
}

/** An outcome's code and text, with a badge when none of `components` has a weight for it. */
export function OutcomeLabel({ outcome, components }: OutcomeLabelProps) {
  const isAssessed = components.some(({ outcomeWeights }) => outcomeWeights[outcome.id]);
  return (
    <Stack gap={2}>
      <Row wrap>
        <Text weight="semibold">{outcome.code}</Text>
        {!isAssessed && <Badge tone="neutral" icon="remove-circle" label="Not assessed" />}
      </Row>
      <Text variant="caption" muted>
        {outcome.text}
      </Text>
    </Stack>
  );
}
