import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps, ScrollView, View } from 'react-native';

/** Scrolls the side bar to its highlighted item when a link or a shortcut on Home chose one that is out of view. */
export function useRevealHighlightedItem(highlightedName: string | undefined) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const highlightedItemRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!contentRef.current || viewportHeight === 0) return;
    highlightedItemRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const isVisible =
        top >= scrollOffsetRef.current && top + height <= scrollOffsetRef.current + viewportHeight;
      if (!isVisible)
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - viewportHeight / 2), animated: false });
    });
  }, [highlightedName, viewportHeight]);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
  return { scrollViewRef, contentRef, highlightedItemRef, scrollViewProps };
}
