import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import { themedStyles, useWide } from '@/contexts/appearance';
import { RowGroup } from '../ui/Card';
import { Grid, Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { OutcomeLabel } from './OutcomeLabel';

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

function OutcomeBlock({ outcome, components, renderCell }: WeightGridProps & { outcome: Outcome }) {
  const styles = useStyles();
  const label = <OutcomeLabel outcome={outcome} components={components} />;
  const cells = components.map(getComponentLabel).map((componentLabel, position) => (
    <Stack key={position} gap={2}>
      <Text variant="caption" weight="semibold" muted numberOfLines={1}>
        {componentLabel}
      </Text>
      {renderCell(outcome, position, componentLabel)}
    </Stack>
  ));
  if (cells.length === 1) {
    return (
      <Row style={styles.block}>
        <Stack grow>{label}</Stack>
        <View style={styles.cell}>{cells}</View>
      </Row>
    );
  }
  return (
    <Stack gap={8} style={styles.block}>
      {label}
      <Grid columnCount={cells.length === 2 || cells.length === 4 ? 2 : 3} gap={8}>
        {cells}
      </Grid>
    </Stack>
  );
}

/** Outcomes × components: a table on a wide screen; on a phone, a block for each outcome. */
export function WeightGrid(props: WeightGridProps) {
  const wide = useWide();
  return (
    <RowGroup>
      {wide ? (
        <WeightTable {...props} />
      ) : (
        props.outcomes.map((outcome) => <OutcomeBlock key={outcome.id} outcome={outcome} {...props} />)
      )}
    </RowGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { flexDirection: 'column', flexGrow: 1 },
  header: { padding: 12, backgroundColor: colors.page },
  row: { padding: 12, borderTopWidth: 1, borderColor: colors.border },
  outcome: { width: 200, flexGrow: 1 },
  cell: { width: 96 },
  block: { padding: 12 },
}));
