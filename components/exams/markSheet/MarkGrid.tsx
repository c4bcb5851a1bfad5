import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { acceptsMarks, type ExamComponent } from '@chalkline/domain/exams/exams';
import type { MarkSheet, RosterStudent } from '@chalkline/domain/exams/marks';
import { Text } from '@/components/ui/Text';
import { gutter } from '@/constants/theme';
import { themedStyles, useWide } from '@/contexts/appearance';
import type { CellFocus } from './CellFocus';
import { getCellKey, mergeSavedMarks, type Cells } from './cells';
import { LockedMarkCell, MarkCell, maxFontScale } from './MarkCell';

/** Enough to fill a screen. The other rows mount in a deferred render. */
const initialRowCount = 14;

/** The scroll offset nearest to `offset` that shows `length` points from `start`. */
const getOffsetToReveal = (offset: number, viewportLength: number, start: number, length: number) =>
  Math.min(start, Math.max(offset, start + length - viewportLength));

function useGridMetrics(componentCount: number) {
  const { width, fontScale } = useWindowDimensions();
  const wide = useWide();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScale);
  const columnWidth = Math.round((wide ? 116 : 96) * scale);
  const nameWidth = wide ? 260 : Math.max(128, width - componentCount * columnWidth - 10);
  return { rowHeight: Math.round(56 * scale), columnWidth, nameWidth };
}

function LabelCell({ title, caption, align }: { title: string; caption: string; align?: 'center' }) {
  const styles = useStyles();
  return (
    <View style={[styles.label, !align && styles.nameLabel]}>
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

interface CellRowProps {
  student: RosterStudent;
  components: ExamComponent[];
  /** Given for a sheet that no longer accepts marks. */
  lockedCells?: Cells;
  cellFocus: CellFocus;
  rowHeight: number;
  columnWidth: number;
}

const CellRow = memo(function CellRow(props: CellRowProps) {
  const { student, components, lockedCells, cellFocus, rowHeight, columnWidth } = props;
  const styles = useStyles();
  return (
    <View style={[styles.row, { height: rowHeight }]}>
      {components.map(({ name, maxMarks }, position) => {
        const cellKey = getCellKey(student.id, position);
        const label = `${student.name}, ${name}`;
        return (
          <View key={`${name} ${maxMarks}`} style={{ width: columnWidth }}>
            {lockedCells ? (
              <LockedMarkCell label={label} text={lockedCells[cellKey]?.text ?? ''} />
            ) : (
              <MarkCell cellKey={cellKey} label={label} maxMarks={maxMarks} cellFocus={cellFocus} />
            )}
          </View>
        );
      })}
    </View>
  );
});

interface MarkGridProps {
  sheet: MarkSheet;
  cellFocus: CellFocus;
  /** Scrolls away above the grid. */
  summary: ReactNode;
}

/** Students × components, with the name column and the header row fixed. */
export function MarkGrid({ sheet, cellFocus, summary }: MarkGridProps) {
  const styles = useStyles();
  const wide = useWide();
  const { rowHeight, columnWidth, nameWidth } = useGridMetrics(sheet.components.length);
  const verticalScroller = useRef<ScrollView>(null);
  const headerScroller = useRef<ScrollView>(null);
  const cellScroller = useRef<ScrollView>(null);
  const viewport = useRef({ x: 0, y: 0, width: 0, height: 0, summaryHeight: 0 });
  const students = sheet.students.slice(0, useDeferredValue(sheet.students.length, initialRowCount));
  const lockedCells = acceptsMarks(sheet) ? undefined : mergeSavedMarks(sheet, {});

  // Keeps the focused cell and the row below it clear of the fixed header, the name column and the keyboard.
  useEffect(() => {
    cellFocus.setFocusListener((rowIndex, columnIndex) => {
      const { width, height, summaryHeight } = viewport.current;
      const y = getOffsetToReveal(viewport.current.y, height, summaryHeight + rowIndex * rowHeight, 3 * rowHeight);
      const x = getOffsetToReveal(viewport.current.x, width, columnIndex * columnWidth, columnWidth);
      if (y !== viewport.current.y) verticalScroller.current?.scrollTo({ y, animated: false });
      if (x !== viewport.current.x) cellScroller.current?.scrollTo({ x, animated: false });
      viewport.current = { ...viewport.current, x, y };
    });
  }, [cellFocus, rowHeight, columnWidth]);

  function handleCellScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    viewport.current.x = contentOffset.x;
    headerScroller.current?.scrollTo({ x: contentOffset.x, animated: false });
  }

  return (
    <ScrollView
      ref={verticalScroller}
      tabIndex={0}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (viewport.current.y = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    >
      <View
        style={styles.summary}
        onLayout={({ nativeEvent }) => (viewport.current.summaryHeight = nativeEvent.layout.height)}
      >
        {summary}
      </View>
      <View>
        <View style={[styles.row, styles.header, wide && styles.inset, { height: rowHeight }]}>
          <View style={{ width: nameWidth }}>
            <LabelCell title="Student" caption={`${sheet.students.length} in all`} />
          </View>
          <ScrollView
            ref={headerScroller}
            horizontal
            scrollEnabled={false}
            showsHorizontalScrollIndicator={false}
          >
            {sheet.components.map(({ name, maxMarks }) => (
              <View key={name} style={{ width: columnWidth }}>
                <LabelCell title={name} caption={`out of ${maxMarks}`} align="center" />
              </View>
            ))}
          </ScrollView>
        </View>
      </View>
      <View style={[styles.body, wide && styles.inset]}>
        <View style={{ width: nameWidth }}>
          {students.map(({ id, name, admissionNo }) => (
            <View key={id} style={[styles.row, { height: rowHeight }]}>
              <LabelCell title={name} caption={`No. ${admissionNo}`} />
            </View>
          ))}
        </View>
        <ScrollView
          ref={cellScroller}
          horizontal
          tabIndex={0}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          contentContainerStyle={styles.cells}
          onScroll={handleCellScroll}
 onLayout={({ nativeEvent }) => (viewport.current.width = nativeEvent.layout.width)}
        >
          {students.map((student) => (
            <CellRow
              key={student.id}
              student={student}
              components={sheet.components}
              lockedCells={lockedCells}
              cellFocus={cellFocus}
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
  cells: { flexDirection: 'column', flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  label: { flex: 1, justifyContent: 'center', paddingRight: 6 },
  nameLabel: { paddingLeft: gutter },
  title: { lineHeight: 17 },
}));
