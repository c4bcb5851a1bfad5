import { formatDate } from '@chalkline/domain/dates';
import { deleteCopy, reportCopyFound, updateCopy, type Copy } from '@chalkline/domain/library/books';
import { ActionButton, DeleteButton } from '../form/ActionButton';
import { TextField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { Badge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { DetailRow } from '../ui/Details';
import { copyBadges } from './badges';
import { LostCopyButton } from './LostCopyButton';

export function CopySheet({ copy, wasLent, onClose }: { copy: Copy; wasLent: boolean; onClose(): void }) {
  const { id, barcode, status, borrowerName, dueAt, version } = copy;
  return (
    <EndpointSheet
      title="Copy"
      endpoint={updateCopy}
      initialValues={{ id, barcode, version }}
      successMessage="Copy saved"
      onClose={onClose}
    >
      <Badge {...copyBadges[status]} />
      <DetailRow label={status === 'held' ? 'Set aside for' : 'Borrower'} value={borrowerName} />
      <DetailRow label="Due" value={dueAt && formatDate(dueAt)} />
      <TextField name="barcode" label="Barcode" autoCapitalize="characters" autoCorrect={false} />
      <ButtonRow>
        {status === 'lost' ? (
          <ActionButton
            variant="secondary"
            label="Mark as found"
            endpoint={reportCopyFound}
            input={{ id }}
            successMessage="Marked as found"
            onSuccess={onClose}
          />
        ) : (
          <LostCopyButton label="Mark as lost" copyId={id} onSuccess={onClose} />
        )}
        {!wasLent && (
          <DeleteButton
            endpoint={deleteCopy}
            input={{ id }}
            recordName={`copy ${barcode}`}
            onSuccess={onClose}
          />
        )}
      </ButtonRow>
    </EndpointSheet>
  );
}
