import { useFormikContext } from 'formik';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { acceptsMarks, type ExamComponent } from '@chalkline/domain/exams/exams';
import type { MarkSheet, RosterStudent } from '@chalkline/domain/exams/marks';
import { dotted } from '@chalkline/domain/words';
import { Text } from '@/components/ui/Text';
import { gutter } from '@/constants/theme';
import { themedStyles, useWide } from '@/contexts/appearance';
import type { CellFocus } from './CellFocus';
import { getCellKey, mergeSavedMarks, type Cells } from './cells';
import { LockedMarkCell, MarkCell, maxFontScale } from './MarkCell';
import { computeSheetTotal } from './totals';
import { useGridViewport } from './useGridViewport';

function useGridMetrics(sheet: MarkSheet) {
  const componentCount = sheet.components.length;
  const { width, fontScale } = useWindowDimensions();
  const wide = useWide();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScale);
  // An input needs room for its error message.
  const phoneColumnWidth = acceptsMarks(sheet) ? 96 : 77;
  const columnWidth = Math.round((wide ? 116 : phoneColumnWidth) * scale);
  const nameWidth = wide ? 260 : Math.max(128, width - componentCount * columnWidth - 10);
  const visibleColumnCount = Math.ceil((width - nameWidth) / columnWidth);
  return { rowHeight: Math.round(56 * scale), columnWidth, nameWidth, visibleColumnCount };
}

interface LabelCellProps extends Pick<ViewProps, 'style'> {
  title: string;
  caption: string;
  align?: 'center';
}

function LabelCell({ title, caption, align, style }: LabelCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.label, !align && styles.nameLabel, style]}>
      <Text
        weight="semibold"
        align={align}
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="caption" muted align={align} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        {caption}
      </Text>
    </View>
  );
}

interface RowPosition {
  top: number;
  rowHeight: number;
}

interface NameRowProps extends RowPosition {
  student: RosterStudent;
  totalText?: string;
}

const NameRow = memo(function NameRow({ student, totalText, top, rowHeight }: NameRowProps) {
  const styles = useStyles();
  return (
    <LabelCell
      title={student.name}
      caption={dotted(totalText, `No. ${student.admissionNo}`)}
      style={[styles.divider, styles.positioned, { top, height: rowHeight }]}
    />
  );
});

interface RowCellsProps {
  student: RosterStudent;
  components: ExamComponent[];
  /** Given for a sheet that no longer accepts marks. */
  lockedCells?: Cells;
  cellFocus: CellFocus;
  columnWidth: number;
}

/** Renders on every keystroke, so it returns only cells, which are memoised. */
function RowCells({ student, components, lockedCells, cellFocus, columnWidth }: RowCellsProps) {
  const { values: cells, touched, setFieldValue } = useFormikContext<Cells>();
  return components.map(({ name, maxMarks }, position) => {
    const cellKey = getCellKey(student.id, position);
    const cell = (lockedCells ?? cells)[cellKey];
    const label = `${student.name}, ${name}`;
    if (!cell) return null;
    if (lockedCells)
      return <LockedMarkCell key={cellKey} label={label} text={cell.text} width={columnWidth} />;
    return (
      <MarkCell
        key={cellKey}
        cellKey={cellKey}
        label={label}
        maxMarks={maxMarks}
        width={columnWidth}
        cellFocus={cellFocus}
        cell={cell}
        required={cellKey in touched}
        onChange={setFieldValue}
      />
    );
  });
}

const CellRow = memo(function CellRow({ top, rowHeight, ...props }: RowPosition & RowCellsProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.positioned, { top, height: rowHeight }]}>
      <RowCells {...props} />
    </View>
  );
});

function formatTotal(sheet: MarkSheet, studentId: string): string | undefined {
  const { score, maxMarks } = computeSheetTotal(sheet, studentId);
  return sheet.components.length > 1 && maxMarks > 0 ? `${score}/${maxMarks}` : undefined;
}

interface MarkGridProps {
  sheet: MarkSheet;
  cellFocus: CellFocus;
  /** Scrolls away above the grid. */
  summary: ReactNode;
}

/** Students × components, with the name column and the header row fixed, which FlashList cannot do. */
export function MarkGrid({ sheet, cellFocus, summary }: MarkGridProps) {
  const { students, components } = sheet;
  const styles = useStyles();
  const wide = useWide();
  const { rowHeight, columnWidth, nameWidth, visibleColumnCount } = useGridMetrics(sheet);
  const { rowScrollerRef, columnScrollerRef, headerScrollerRef, ...viewport } = useGridViewport(
    { rowCount: students.length, columnCount: components.length, rowHeight, columnWidth },
    cellFocus,
  );
  const mountedRows = students
    .map((student, index) => ({ student, top: index * rowHeight }))
    .filter((_, index) => viewport.isRowMounted(index));
  // The columns beyond the right edge mount after the first paint.
  const mountedColumnCount = useDeferredValue(components.length, visibleColumnCount);
  const mountedComponents = components.slice(0, mountedColumnCount);
  const lockedCells = acceptsMarks(sheet) ? undefined : mergeSavedMarks(sheet, {});

  return (
    <ScrollView
      ref={rowScrollerRef}
      tabIndex={0}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={viewport.handleRowScroll}
      onLayout={(event) => viewport.recordLayout('height', event)}
    >
      <View style={styles.summary} onLayout={(event) => viewport.recordLayout('summaryHeight', event)}>
        {summary}
      </View>
      <View>
        <View style={[styles.row, styles.header, wide && styles.inset, { height: rowHeight }]}>
          <LabelCell title="Student" caption={`${students.length} in all`} style={{ width: nameWidth }} />
          <ScrollView
            ref={headerScrollerRef}
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
          >
            {mountedComponents.map(({ name, maxMarks }) => (
              <LabelCell
                key={name}
                title={name}
                caption={`out of ${maxMarks}`}
                align="center"
                style={{ width: columnWidth }}
              />
            ))}
          </ScrollView>
        </View>
      </View>
      <View style={[styles.body, wide && styles.inset, { height: students.length * rowHeight }]}>
        <View style={{ width: nameWidth }}>
          {mountedRows.map(({ student, top }) => (
            <NameRow
              key={student.id}
              student={student}
              totalText={lockedCells && formatTotal(sheet, student.id)}
              top={top}
              rowHeight={rowHeight}
            />
          ))}
        </View>
        <ScrollView
          ref={columnScrollerRef}
          horizontal
          tabIndex={0}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          contentContainerStyle={[styles.cells, { width: components.length * columnWidth }]}
          onScroll={viewport.handleColumnScroll}
          onLayout={(event) => viewport.recordLayout('width', event)}
        >
          {mountedRows.map(({ student, top }) => (
            <CellRow
              key={student.id}
              student={student}
              components={mountedComponents}
              lockedCells={lockedCells}
              cellFocus={cellFocus}
              top={top}
              rowHeight={rowHeight}
              columnWidth={columnWidth}
            />
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { padding: gutter, gap: 12 },
  header: { backgroundColor: colors.page, borderTopWidth: 1 },
  body: { flexDirection: 'row', marginBottom: gutter, backgroundColor: colors.card },
  inset: { marginHorizontal: gutter, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  cells: { flexGrow: 1 },
  positioned: { position: 'absolute', left: 0, right: 0 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  label: { justifyContent: 'center', paddingRight: 6 },
  nameLabel: { paddingLeft: gutter },
  title: { lineHeight: 17 },
}));
