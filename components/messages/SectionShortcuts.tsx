import { ScrollView } from 'react-native';
import { useSections } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

/** For a teacher: one tap to start a message to a section that they teach. */
export function SectionShortcuts() {
  const nav = useNav();
  const sections = useSections().data;
  if (!sections?.length) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <Row>
        {sections.map(({ id, label }) => (
          <Button
            key={id}
            compact
            variant="secondary"
            icon="create-outline"
            label={label}
            accessibilityLabel={`Message ${label}`}
            onPress={() => nav.go('NewMessage', { audience: `section:${id}` })}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
