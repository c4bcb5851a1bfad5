import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Platform,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import type { CellFocus } from './CellFocus';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface GridSize {
  rowCount: number;
  columnCount: number;
  rowHeight: number;
  columnWidth: number;
}

interface Viewport {
  x: number;
  y: number;
  width: number;
  height: number;
  /** The height of the content above the grid. */
  summaryHeight: number;
}

/** Each mounted input slows every keystroke, so a larger sheet mounts only the rows around the viewport. */
const maxMountedCells = 120;
/** Rows mounted beyond each edge of the viewport while scrolling. Typing needs none. */
const scrollOverscan = 6;
/** The rows that a phone shows below the summary. They mount before the viewport is measured. */
const initialRowRange = { first: 0, last: 4 };

/** The scroll offset nearest to `offset` that shows `length` points from `start`. */
const getOffsetToReveal = (offset: number, viewportLength: number, start: number, length: number) =>
  Math.min(start, Math.max(offset, start + length - viewportLength));

function getRowRange({ y, height, summaryHeight }: Viewport, rowHeight: number, overscan: number) {
  const firstVisibleIndex = Math.floor((y - summaryHeight) / rowHeight);
  return {
    first: firstVisibleIndex - overscan,
    last: firstVisibleIndex + Math.ceil(height / rowHeight) + overscan,
  };
}

/** Tracks the grid's scroll position, chooses the rows to mount, and keeps the focused cell in view. */
export function useGridViewport(size: GridSize, cellFocus: CellFocus) {
  const { rowCount, columnCount, rowHeight, columnWidth } = size;
  const rowScrollerRef = useRef<ScrollView>(null);
  const columnScrollerRef = useRef<ScrollView>(null);
  const headerScrollerRef = useRef<ScrollView>(null);
  const viewport = useRef<Viewport>({ x: 0, y: 0, width: 0, height: 0, summaryHeight: 0 });
  const [rowRange, setRowRange] = useState(initialRowRange);
  const [focusedRowIndex, setFocusedRowIndex] = useState(-1);

  // Unmounting the focused row would close the keyboard, and Tab needs its neighbours.
  const isRowMounted = (index: number) =>
    rowCount * columnCount <= maxMountedCells ||
    (index >= rowRange.first && index <= rowRange.last) ||
    Math.abs(index - focusedRowIndex) <= 1;

  const mountRowsAroundFocus = useEffectEvent((rowIndex: number) => {
    function updateRows() {
      setRowRange(getRowRange(viewport.current, rowHeight, 0));
      setFocusedRowIndex(rowIndex);
    }
    // When the next keystroke's row is already mounted, the rest can wait until this one has painted.
    if ([rowIndex - 1, rowIndex, rowIndex + 1].every(isRowMounted)) startTransition(updateRows);
    else updateRows();
  });

  useEffect(() => {
    cellFocus.setFocusListener((rowIndex, columnIndex) => {
      const { width, height, summaryHeight } = viewport.current;
      // Three rows: the fixed header, the focused row and the next one.
      const y = getOffsetToReveal(
        viewport.current.y,
        height,
        summaryHeight + rowIndex * rowHeight,
        3 * rowHeight,
      );
      const x = getOffsetToReveal(viewport.current.x, width, columnIndex * columnWidth, columnWidth);
      if (y !== viewport.current.y) rowScrollerRef.current?.scrollTo({ y, animated: false });
      if (x !== viewport.current.x) columnScrollerRef.current?.scrollTo({ x, animated: false });
      viewport.current = { ...viewport.current, x, y };
      mountRowsAroundFocus(rowIndex);
    });
  }, [cellFocus, rowHeight, columnWidth]);

  function mountRowsAroundViewport() {
    const nextRange = getRowRange(viewport.current, rowHeight, scrollOverscan);
    setRowRange((range) =>
      range.first === nextRange.first && range.last === nextRange.last ? range : nextRange,
    );
  }

  function handleRowScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
    const isFocusScroll = Math.abs(contentOffset.y - viewport.current.y) < 1;
    if (isFocusScroll) return;
    viewport.current.y = contentOffset.y;
    mountRowsAroundViewport();
  }

  function handleColumnScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
    viewport.current.x = contentOffset.x;
    headerScrollerRef.current?.scrollTo({ x: contentOffset.x, animated: false });
  }

  function recordLayout(
    name: 'width' | 'height' | 'summaryHeight',
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ) {
    const hasShrunk = name === 'height' && layout.height < viewport.current.height;
    viewport.current[name] = name === 'width' ? layout.width : layout.height;
    // The keyboard opens after a cell takes the focus, and may cover it.
    const activeKey = cellFocus.getActiveKey();
    if (hasShrunk && activeKey && Platform.OS !== 'web') cellFocus.setActiveKey(activeKey);
    // A transition, so that the overscan rows do not delay the first paint or keystroke.
    startTransition(mountRowsAroundViewport);
  }

  return {
    rowScrollerRef,
    columnScrollerRef,
    headerScrollerRef,
    isRowMounted,
    handleRowScroll,
    handleColumnScroll,
    recordLayout,
  };
}
