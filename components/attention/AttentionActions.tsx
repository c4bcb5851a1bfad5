import type { FlaggedStudent } from '@chalkline/domain/attention/attention';
import { useNav } from '@/hooks/useNav';
import { Button } from '../ui/Button';

export function AttentionActions({ student: { id, name, sectionId } }: { student: FlaggedStudent }) {
  const nav = useNav();
  return (
    <>
      <Button
        compact
        variant="secondary"
        label="Message family"
        accessibilityLabel={`Message family of ${name}`}
        onPress={() => nav.go('NewMessage', { audience: `family:${id}` })}
      />
      <Button
        compact
        variant="secondary"
        label="Assign module"
        accessibilityLabel={`Assign module to ${name}`}
        onPress={() => nav.go('NewModule', { sectionId, studentId: id })}
      />
    </>
  );
}
