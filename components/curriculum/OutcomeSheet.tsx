import * as api from '@chalkline/domain/outcomes/outcomes';
import { DeleteButton } from '../form/ActionButton';
import { NumberField, TextField } from '../form/fields';
import { EndpointSheet } from '../form/Form';

interface OutcomeSheetProps {
  courseId: string;
  outcome?: api.Outcome;
  onClose(): void;
}

export function OutcomeSheet({ courseId, outcome, onClose }: OutcomeSheetProps) {
  return (
    <EndpointSheet
      title={outcome ? 'Edit outcome' : 'New outcome'}
      endpoint={outcome ? api.updateOutcome : api.createOutcome}
      initialValues={{ courseId, code: '', text: '', target: api.defaultTarget, ...outcome }}
      successMessage="Outcome saved"
      onClose={onClose}
      extraButtons={
        outcome &&
        !outcome.mapped && (
          <DeleteButton
            endpoint={api.deleteOutcome}
            input={{ id: outcome.id }}
            recordName={outcome.code}
            onSuccess={onClose}
          />
        )
      }
    >
      <TextField
        name="code"
        label="Code"
        placeholder="LO1"
        autoCapitalize="characters"
        autoFocus={!outcome}
      />
      <TextField name="text" label="What the student can do" multiline />
      <NumberField name="target" label="Target (%)" hint="The attainment that each student should reach." />
    </EndpointSheet>
  );
}
