import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { gutter, radius } from '@/constants/theme';
import { themedStyles, useWide } from '@/contexts/appearance';
import type { PagedRead } from '@/hooks/useRead';
import { useExportSheet, type ExportColumn } from '../exports/exportSources';
import { getListColumns } from '../exports/kitColumns';
import { useRefreshControl } from './Screen';
import { EmptyState, Loaded, LoadingState, type EmptyStateProps } from './States';
import { getItemKey, ItemRow, TableHeader, type ItemLayout } from './Table';

interface BaseListProps<Item> {
  read: PagedRead<Item>;
  empty: EmptyStateProps;
  /** Filters and summaries. They scroll with the items and stay mounted while loading. */
  header?: ReactNode;
  footer?: ReactNode;
}

interface VirtualListProps<Item> extends BaseListProps<Item> {
  tableHeader?: ReactNode;
  renderItem(item: Item, index: number): ReactElement;
}

// FlashList fills the first screenful two rows at a time by default, with a layout pass after each batch.
const firstRenderProps = { initialDrawBatchSize: 12 };

// FlashList wraps its default Animated.ScrollView in a second animated component, on every layout pass.
const scrollViewProps = Platform.OS === 'web' && {
  renderScrollComponent: ScrollView,
  scrollEventThrottle: 1,
};

function VirtualList<Item extends object>({
  read,
  empty,
  header,
  footer,
  tableHeader,
  renderItem,
}: VirtualListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  return (
    <FlashList
      {...scrollViewProps}
      refreshControl={refreshControl}
      tabIndex={0}
      data={read.data}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      // The phones' default. A browser's is twice this, and mounts more hidden rows than visible ones.
      drawDistance={250}
      overrideProps={firstRenderProps}
      onEndReached={read.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      // The default keeps the scroll anchor, which hides an item that was just added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponentStyle={[styles.header, !!header && !tableHeader && styles.headerAboveItems]}
      ListHeaderComponent={
        <>
          {header}
          {tableHeader ? <View style={!!header && styles.tableHeaderBelowFilters}>{tableHeader}</View> : null}
        </>
      }
      ListFooterComponentStyle={[styles.footer, !read.data?.length && styles.footerWithoutItems]}
      ListFooterComponent={
        <>
          <Loaded read={read}>{(items) => items.length === 0 && <EmptyState {...empty} />}</Loaded>
          {read.loadingMore && <LoadingState caption="Loading more…" />}
          {footer}
        </>
      }
    />
  );
}

/** A virtualised list with paging and all its states. Render it in `<Screen scrollable={false}>`. */
export function List<Item extends object>({
  read,
  empty,
  header,
  footer,
  getRow,
  columns,
  exportColumns,
  onItemPress,
  isPressable,
  renderActions,
  actionsWidth,
}: BaseListProps<Item> & ItemLayout<Item>) {
  const styles = useStyles();
  const wide = useWide();
  // Every row renders again when this changes. React Compiler memoizes neither a rest parameter's parts
  // nor a value that has a hook call between its creation and its first use.
  const layout = { getRow, columns, exportColumns, onItemPress, isPressable, renderActions, actionsWidth };
  useExportSheet({ columns: getListColumns(layout), items: read.data, loadAll: read.loadAll });
  const itemCount = read.data?.length ?? 0;
  const hasTableHeader = wide && layout.columns !== undefined && itemCount > 0;
  return (
    <VirtualList
      read={read}
      empty={empty}
      header={header}
      footer={footer}
      tableHeader={
        hasTableHeader && (
          <View style={[styles.row, styles.firstRow]}>
            <TableHeader {...layout} />
          </View>
        )
      }
      renderItem={(item, index) => (
        <View
          style={[
            styles.row,
            styles.inset,
            index === 0 && !hasTableHeader && styles.firstRow,
            index === itemCount - 1 && styles.lastRow,
          ]}
        >
          <ItemRow item={item} layout={layout} />
        </View>
      )}
    />
  );
}

/** A List whose items are cards. Cells are recycled, so a card must not keep per-item state. */
export function CardList<Item extends object>({
  renderCard,
  exportColumns,
  ...props
}: BaseListProps<Item> & {
  renderCard(item: Item): ReactNode;
  exportColumns?: ExportColumn<NoInfer<Item>>[];
}) {
  const styles = useStyles();
  useExportSheet({ columns: exportColumns, items: props.read.data, loadAll: props.read.loadAll });
  return (
    <VirtualList {...props} renderItem={(item) => <View style={styles.card}>{renderCard(item)}</View>} />
  );
}

const filterGap = 12;

const useStyles = themedStyles((colors) => ({
  inset: { marginHorizontal: gutter },
  header: { paddingHorizontal: gutter, paddingTop: gutter, gap: filterGap },
  headerAboveItems: { paddingBottom: gutter },
  tableHeaderBelowFilters: { marginTop: gutter - filterGap },
  footer: { padding: gutter, gap: gutter },
  footerWithoutItems: { paddingTop: 0 },
  card: { paddingHorizontal: gutter, paddingBottom: 12 },
  // The divider is a top border: FlashList ignores a 1 px change in a recycled row's height, and would cover it.
  row: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
