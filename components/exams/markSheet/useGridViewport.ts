import { useEffect, useRef, useState } from 'react';
import {
  useWindowDimensions,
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

/** Each mounted input slows every keystroke, so a larger sheet mounts only the rows around the viewport. */
const maxMountedCells = 120;
const minOffscreenRows = 6;

/** The scroll offset nearest to `offset` that shows `length` points from `start`. */
const getOffsetToReveal = (offset: number, viewportLength: number, start: number, length: number) =>
  Math.min(start, Math.max(offset, start + length - viewportLength));

function useMountedRowIndexes(
  { rowCount, columnCount, rowHeight }: GridSize,
  topRowIndex: number,
  focusedRowIndex: number,
) {
  const visibleCount = Math.ceil(useWindowDimensions().height / rowHeight);
  const mountedCount = Math.max(visibleCount + minOffscreenRows, Math.floor(maxMountedCells / columnCount));
  const centeredStart = topRowIndex - Math.floor((mountedCount - visibleCount) / 2);
  const start = Math.max(0, Math.min(centeredStart, rowCount - mountedCount));
  // Unmounting the focused row would close the keyboard.
  return Array.from({ length: rowCount }, (_, index) => index).filter(
    (index) => index === focusedRowIndex || (index >= start && index < start + mountedCount),
  );
}

/** Tracks the grid's scroll position, chooses the rows to mount, and keeps the focused cell in view. */
export function useGridViewport(size: GridSize, cellFocus: CellFocus) {
  const { rowHeight, columnWidth } = size;
  const rowScrollerRef = useRef<ScrollView>(null);
  const columnScrollerRef = useRef<ScrollView>(null);
  const headerScrollerRef = useRef<ScrollView>(null);
  const viewport = useRef({ x: 0, y: 0, width: 0, height: 0, summaryHeight: 0 });
  const [topRowIndex, setTopRowIndex] = useState(0);
  const [focusedRowIndex, setFocusedRowIndex] = useState(-1);
  const mountedRowIndexes = useMountedRowIndexes(size, topRowIndex, focusedRowIndex);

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
      setTopRowIndex(Math.floor((y - summaryHeight) / rowHeight));
      setFocusedRowIndex(rowIndex);
    });
  }, [cellFocus, rowHeight, columnWidth]);

  function handleRowScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
    viewport.current.y = contentOffset.y;
    setTopRowIndex(Math.floor((contentOffset.y - viewport.current.summaryHeight) / rowHeight));
  }

  function handleColumnScroll({ nativeEvent: { contentOffset } }: ScrollEvent) {
    viewport.current.x = contentOffset.x;
    headerScrollerRef.current?.scrollTo({ x: contentOffset.x, animated: false });
  }

  function recordLayout(
    name: 'width' | 'height' | 'summaryHeight',
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ) {
    viewport.current[name] = name === 'width' ? layout.width : layout.height;
  }

  return {
    rowScrollerRef,
    columnScrollerRef,
    headerScrollerRef,
    mountedRowIndexes,
    handleRowScroll,
    handleColumnScroll,
    recordLayout,
  };
}
