import { ScrollView, StyleSheet } from 'react-native';
import { gutter } from '@/constants/theme';
import { useWide } from '@/contexts/appearance';
import { useSections } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

/** For a teacher: one tap to start a message to a section that they teach. */
export function SectionShortcuts() {
  const nav = useNav();
  const wide = useWide();
  const sections = useSections().data;
  if (!sections?.length) return null;
  const buttons = sections.map(({ id, label }) => (
    <Button
      key={id}
      compact
      variant="secondary"
      icon="create-outline"
      label={label}
      accessibilityLabel={`Message ${label}`}
      onPress={() => nav.go('NewMessage', { audience: `section:${id}` })}
    />
  ));
  // A mouse cannot drag a row sideways.
  if (wide) return <Row wrap>{buttons}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -gutter },
  scrollerContent: { gap: 8, paddingHorizontal: gutter },
});
