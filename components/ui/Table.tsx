import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@chalkline/domain/dates';
import { formatMoney, type MoneyLocale } from '@chalkline/domain/money';
import { gutter } from '@/constants/theme';
import { themedStyles, useWide } from '@/contexts/appearance';
import { useProfile } from '@/hooks/useProfile';
import { useExportSheet, type ExportColumn } from '../exports/exportSources';
import { getListColumns } from '../exports/kitColumns';
import { RowGroup } from './Card';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Column<Item> extends ExportColumn<Item> {
  /** Replaces the formatted value on screen, for example with a Badge. Must not be interactive. */
  renderCell?(item: Item): ReactNode;
  /** Relative width. Defaults to 1. */
  flex?: number;
}

/** An item is a ListRow on a phone and, given `columns`, a table row on a wide screen. */
export interface ItemLayout<Item> {
  getRow(item: Item): Omit<ListRowProps, 'onPress' | 'trailing'>;
  columns?: Column<Item>[];
  /** Replaces `columns` in the screen's export. An empty array leaves the list out of it. */
  exportColumns?: ExportColumn<Item>[];
  onItemPress?(item: Item): void;
  /** For a list in which only some items open. */
  isPressable?(item: Item): boolean;
  renderActions?(item: Item): ReactNode;
  /** Width of the table column that holds `renderActions`. */
  actionsWidth?: number;
}

const defaultActionsWidth = 120;

function formatCell<Item>(
  { getValue, format }: Column<Item>,
  item: Item,
  locale: MoneyLocale | null,
): string {
  const value = getValue(item);
  if (value == null || value === '') return '–';
  if (format === 'money' && locale) return formatMoney(Number(value), locale);
  if (format === 'date') return formatDate(String(value));
  return format === 'percent' ? `${value}%` : String(value);
}

const getAlignment = ({ format }: Pick<Column<unknown>, 'format'>) =>
  format && format !== 'date' ? 'right' : 'left';

export function TableHeader<Item>({
  columns = [],
  renderActions,
  actionsWidth = defaultActionsWidth,
}: ItemLayout<Item>) {
  const styles = useStyles();
  return (
    <View style={[styles.header, renderActions && { paddingRight: gutter + actionsWidth }]}>
      {columns.map((column) => (
        <Text
          key={column.title}
          variant="caption"
          weight="semibold"
          muted
          align={getAlignment(column)}
          style={{ flex: column.flex ?? 1 }}
        >
          {column.title}
        </Text>
      ))}
    </View>
  );
}

interface ItemRowProps<Item> {
  item: Item;
  layout: ItemLayout<Item>;
}

function TableRow<Item>({ item, layout, onPress }: ItemRowProps<Item> & { onPress?(): void }) {
  const { columns = [], renderActions, actionsWidth = defaultActionsWidth } = layout;
  const styles = useStyles();
  const { institution } = useProfile();
  const texts = columns.map((column) => formatCell(column, item, institution));
  const cells = columns.map((column, index) => (
    <View key={column.title} style={{ flex: column.flex ?? 1 }}>
      {column.renderCell?.(item) ?? (
        <Text
          weight={index === 0 ? 'semibold' : 'regular'}
          align={getAlignment(column)}
          style={column.format && styles.numeric}
        >
          {texts[index]}
        </Text>
      )}
    </View>
  ));
  return (
    <Row gap={0}>
      {onPress ? (
        <Touchable label={texts.join(', ')} onPress={onPress} style={styles.row}>
          {cells}
        </Touchable>
      ) : (
        <View style={styles.row}>{cells}</View>
      )}
      {renderActions && (
        <Row gap={4} style={[styles.actions, { width: actionsWidth }]}>
          {renderActions(item)}
        </Row>
      )}
    </Row>
  );
}

export function ItemRow<Item>({ item, layout }: ItemRowProps<Item>) {
  const { columns, getRow, onItemPress, isPressable, renderActions } = layout;
  const wide = useWide();
  const onPress = onItemPress && isPressable?.(item) !== false ? () => onItemPress(item) : undefined;
  if (wide && columns) return <TableRow item={item} layout={layout} onPress={onPress} />;
  return <ListRow {...getRow(item)} trailing={renderActions?.(item)} onPress={onPress} />;
}

export const getItemKey = (item: object, index: number) => String('id' in item ? item.id : index);

/** A bounded set of rows inside a scrolling screen. Use List where the row count can grow. */
export function Table<Item extends object>({ items, ...layout }: ItemLayout<Item> & { items: Item[] }) {
  const wide = useWide();
  useExportSheet({ columns: getListColumns(layout), items });
  return (
    <RowGroup>
      {wide && layout.columns && <TableHeader {...layout} />}
      {items.map((item, index) => (
        <ItemRow key={getItemKey(item, index)} item={item} layout={layout} />
      ))}
    </RowGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    gap: gutter,
    paddingHorizontal: gutter,
    paddingVertical: 12,
    backgroundColor: colors.page,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gutter,
    minHeight: 52,
    paddingHorizontal: gutter,
    paddingVertical: 8,
    backgroundColor: colors.card,
  },
  numeric: { fontVariant: ['tabular-nums'] },
  actions: { justifyContent: 'flex-end', paddingRight: 12 },
}));
