import { StyleSheet } from 'react-native';
import { BarChart, type Bar } from '../charts/BarChart';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ChartCard({ title, bars }: { title: string; bars: Bar[] }) {
  return (
    <Card style={styles.card}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {bars.length > 0 ? (
        <BarChart label={title} bars={bars} valueFormat="money" />
      ) : (
        <Text muted>Nothing to show yet</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
