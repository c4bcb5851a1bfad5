import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { gutter } from '@/constants/theme';
import { useWide } from '@/contexts/appearance';
import { Row } from './Layout';

/** Scrolls sideways on a phone. It wraps on a wide screen, because a mouse cannot drag a row. */
export function ScrollingRow({ scrollViewRef, ...props }: ViewProps & { scrollViewRef?: Ref<ScrollView> }) {
  const wide = useWide();
  if (wide) return <Row wrap {...props} />;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Row {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends under the parent's gutter, so that items scroll off the edge instead of being cut short of it.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
  content: { paddingHorizontal: gutter },
});
