import { flagThresholdPercent } from '@chalkline/domain/outcomes/rules';
import { Text } from '../ui/Text';

export function FlagRuleNote() {
  return (
    <Text variant="caption" muted>
      {`A class is flagged when fewer than ${flagThresholdPercent}% of its students reach an outcome's target.`}
    </Text>
  );
}
