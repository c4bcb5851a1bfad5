import { reportCopyLost } from '@chalkline/domain/library/books';
import { ActionButton } from '../form/ActionButton';

interface LostCopyButtonProps {
  label: string;
  copyId: string;
  onSuccess(): void;
}

export function LostCopyButton({ label, copyId, onSuccess }: LostCopyButtonProps) {
  return (
    <ActionButton
      variant="danger"
      label={label}
      endpoint={reportCopyLost}
      input={{ id: copyId }}
      confirmation={{
        title: 'Mark this copy as lost?',
        message: 'If it is on loan, the loan closes with its fine so far.',
        action: 'Mark as lost',
        destructive: true,
      }}
      successMessage="Marked as lost"
      onSuccess={onSuccess}
    />
  );
}
