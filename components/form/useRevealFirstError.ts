import { use, useCallback, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { gutter } from '@/constants/theme';
import { ScrollViewContext } from '@/contexts/scrolling';

/** React Native and react-native-web both have this method, but the TypeScript declarations omit it. */
type ScrollViewInstance = ScrollView & { getInnerViewRef(): View };

/** Returns a function that scrolls to the first field passed to it after each submit attempt. */
export function useRevealFirstError(submitCount: number, submitting: boolean) {
  const scrollViewRef = use(ScrollViewContext);
  const handledSubmitCountRef = useRef(0);

  // Formik restarts the count when a form is reset.
  useEffect(() => {
    if (submitCount === 0) handledSubmitCountRef.current = 0;
  }, [submitCount]);

  return useCallback(
    (field: View) => {
      const scrollView = scrollViewRef?.current as ScrollViewInstance | null | undefined;
      if (!scrollView || submitting || submitCount <= handledSubmitCountRef.current) return;
      handledSubmitCountRef.current = submitCount;
      field.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
        scrollView.scrollTo({ y: Math.max(0, top - gutter) }),
      );
    },
    [scrollViewRef, submitCount, submitting],
  );
}
