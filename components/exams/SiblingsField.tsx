import { counted } from '@chalkline/domain/words';
import { ToggleField } from '../form/fields';

export function SiblingsField({ siblingCount }: { siblingCount: number }) {
  if (siblingCount === 0) return null;
  return (
    <ToggleField
      name="applyToSiblings"
      label="Apply to the whole class"
      hint={`Also changes this exam in ${counted(siblingCount, 'other section')}.`}
    />
  );
}
