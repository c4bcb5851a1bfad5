import { kindDefinitions, type ImportKind } from '@chalkline/domain/imports/kinds';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { IconButton } from '../ui/Button';

/** A header action that opens the import of `kind`. */
export function ImportButton({ kind }: { kind: ImportKind }) {
  const nav = useNav();
  const definition = kindDefinitions[kind];
  if (!useProfile().can(definition)) return null;
  return (
    <IconButton
      icon="cloud-upload-outline"
      label={`Import ${definition.title.toLowerCase()}`}
      onPress={() => nav.go('Imports', { kind })}
    />
  );
}
