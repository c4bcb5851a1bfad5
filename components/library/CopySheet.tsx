import { deleteCopy, reportCopyFound, updateCopy, type Copy } from '@chalkline/domain/library/books';
import { ActionButton, DeleteButton } from '../form/ActionButton';
import { TextField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { Badge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { copyBadges } from './badges';
import { LostCopyButton } from './LostCopyButton';

export function CopySheet({ copy, onClose }: { copy: Copy; onClose(): void }) {
  const { id, barcode, status, borrowerName, version } = copy;
  return (
    <EndpointSheet
      title="Copy"
      endpoint={updateCopy}
      initialValues={{ id, barcode, version }}
      successMessage="Copy saved"
      onClose={onClose}
    >
      <Row wrap>
        <Badge {...copyBadges[status]} />
        {borrowerName ? <Text muted>{borrowerName}</Text> : null}
      </Row>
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
          <LostCopyButton copyId={id} onSuccess={onClose} />
        )}
        {status !== 'onLoan' && (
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
