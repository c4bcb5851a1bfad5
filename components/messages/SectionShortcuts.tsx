import { useSections } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { Button } from '../ui/Button';
import { ScrollingRow } from '../ui/ScrollingRow';

/** For a teacher: one tap to start a message to a section that they teach. */
export function SectionShortcuts() {
  const nav = useNav();
  const sections = useSections().data;
  if (!sections?.length) return null;
  return (
    <ScrollingRow>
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
    </ScrollingRow>
  );
}
