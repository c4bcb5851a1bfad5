import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLargeText } from '@/contexts/appearance';
import { memoizeStyle } from '@/utils/memoizeStyle';
import { SheetNameContext } from '../exports/exportSources';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  grow?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

const getGapStyle = memoizeStyle((gap: number) => ({ gap }));

export function Stack({ gap = 12, grow, align, style, ...props }: StackProps) {
  return (
    <View {...props} style={[getGapStyle(gap), align && alignStyles[align], grow && styles.grow, style]} />
  );
}

export function Row({ gap = 8, grow, align = 'center', wrap, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        getGapStyle(gap),
        alignStyles[align],
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** Equal-width cells, `columnCount` to a row. With large text two columns become one, unless `keepColumns`. */
export function Grid({
  columnCount,
  gap = 12,
  keepColumns,
  children,
}: PropsWithChildren<{ columnCount: number; gap?: number; keepColumns?: boolean }>) {
  const stacked = useLargeText() && columnCount === 2 && !keepColumns;
  const widthPercent = stacked ? 100 : Math.floor(10_000 / columnCount) / 100;
  const cellStyle = { width: `${widthPercent}%`, padding: gap / 2 } as const;
  return (
    <View style={[styles.row, styles.wrap, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Stack style={styles.section}>
      <Row wrap>
        <Text variant="title" role="heading" aria-level={2} style={styles.sectionTitle}>
          {title}
        </Text>
        {action}
      </Row>
      <SheetNameContext value={title}>{children}</SheetNameContext>
    </Stack>
  );
}

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  section: { marginTop: 8 },
  sectionTitle: { flexGrow: 1, maxWidth: '100%' },
});
