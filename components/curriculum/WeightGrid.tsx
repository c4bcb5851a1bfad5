import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import { themedStyles, useWide } from '@/contexts/appearance';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Grid, Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface GridComponent {
  name: string;
  outcomeWeights: Record<string, unknown>;
}

interface WeightGridProps {
  outcomes: Outcome[];
  components: GridComponent[];
  renderCell(outcome: Outcome, position: number, componentLabel: string): ReactNode;
}

const getComponentLabel = ({ name }: GridComponent, position: number) =>
  name.trim() || `Component ${position + 1}`;

function OutcomeLabel({ outcome, components }: { outcome: Outcome; components: GridComponent[] }) {
  const isAssessed = components.some(({ outcomeWeights }) => outcomeWeights[outcome.id]);
  return (
    <Stack gap={2}>
      <Row wrap>
        <Text weight="semibold">{outcome.code}</Text>
        {!isAssessed && <Badge tone="warning" icon="warning" label="Not assessed" />}
      </Row>
      <Text variant="caption" muted>
        {outcome.text}
      </Text>
    </Stack>
  );
}

function WeightTable({ outcomes, components, renderCell }: WeightGridProps) {
  const styles = useStyles();
  const labels = components.map(getComponentLabel);
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      <Row style={styles.header}>
        <Text variant="caption" weight="semibold" muted style={styles.outcome}>
          Outcome
        </Text>
        {labels.map((label, position) => (
          <Text key={position} variant="caption" weight="semibold" muted style={styles.cell}>
            {label}
          </Text>
        ))}
      </Row>
      {outcomes.map((outcome) => (
        <Row key={outcome.id} style={styles.row}>
          <View style={styles.outcome}>
            <OutcomeLabel outcome={outcome} components={components} />
          </View>
          {labels.map((label, position) => (
            <View key={position} style={styles.cell}>
              {renderCell(outcome, position, label)}
            </View>
          ))}
        </Row>
      ))}
    </ScrollView>
  );
}

/** Outcomes × components: a table on a wide screen; on a phone, each outcome above its cells. */
export function WeightGrid(props: WeightGridProps) {
  const { outcomes, components, renderCell } = props;
  const styles = useStyles();
  const wide = useWide();
  return (
    <RowGroup>
      {wide ? (
        <WeightTable {...props} />
      ) : (
        outcomes.map((outcome) => (
          <Stack key={outcome.id} gap={8} style={styles.block}>
            <OutcomeLabel outcome={outcome} components={components} />
            <Grid columnCount={3} gap={8}>
              {components.map(getComponentLabel).map((label, position) => (
                <Stack key={position} gap={2}>
                  <Text variant="caption" weight="semibold" muted numberOfLines={1}>
                    {label}
                  </Text>
                  {renderCell(outcome, position, label)}
                </Stack>
              ))}
            </Grid>
          </Stack>
        ))
      )}
    </RowGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { flexDirection: 'column', flexGrow: 1 },
  header: { padding: 12, backgroundColor: colors.page },
  row: { padding: 12, borderTopWidth: 1, borderColor: colors.border },
  outcome: { width: 220, flexGrow: 1 },
  cell: { width: 88 },
  block: { padding: 12 },
}));
