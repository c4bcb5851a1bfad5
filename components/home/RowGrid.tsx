import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWide } from '@/contexts/appearance';
import { Card, RowGroup } from '../ui/Card';
import { Grid } from '../ui/Layout';

/** One card of rows on a phone, and two columns of cards on a wide screen. */
export function RowGrid({ rows }: { rows: ReactElement[] }) {
  if (!useWide()) return <RowGroup>{rows}</RowGroup>;
  return (
    <Grid columnCount={Math.min(rows.length, 2)}>
      {rows.map((row) => (
        <Card key={row.key} style={styles.cell}>
          {row}
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'center', padding: 0, overflow: 'hidden' },
});
