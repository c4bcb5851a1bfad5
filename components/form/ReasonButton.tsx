import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import { capitalised } from '@chalkline/domain/words';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';
import { TextField } from './fields';
import { EndpointSheet, SheetButton } from './Form';

type FieldName = 'reason' | 'note';

interface ReasonButtonProps<E extends Endpoint> extends Omit<ButtonProps, 'onPress'> {
  endpoint: E;
  input: Omit<Input<E>, FieldName>;
  /** The field of the endpoint's input that takes the typed text. */
  fieldName?: FieldName;
  title?: string;
  submitLabel?: string;
  warning?: string;
  hint?: string;
  multiline?: boolean;
  successMessage?: string;
  onSuccess?(reply: Reply<E>): void;
}

/** A button that asks for a reason, then sends one request. `title` and `submitLabel` default to `label`. */
export function ReasonButton<E extends Endpoint>({
  endpoint,
  input,
  fieldName = 'reason',
  label,
  title = label,
  submitLabel = label,
  warning,
  hint,
  multiline,
  variant = 'danger',
  successMessage,
  onSuccess,
  ...buttonProps
}: ReasonButtonProps<E>) {
  return (
    <SheetButton
      variant={variant}
      label={label}
      {...buttonProps}
      renderSheet={(close) => (
        <EndpointSheet
          title={title}
          submitLabel={submitLabel}
          destructive={variant === 'danger'}
          endpoint={endpoint}
          initialValues={{ ...input, [fieldName]: '' }}
          successMessage={successMessage}
          onSuccess={onSuccess}
          onClose={close}
        >
          {warning ? <Banner tone="warning" message={warning} /> : null}
          <TextField
            name={fieldName}
            label={capitalised(fieldName)}
            hint={hint}
            multiline={multiline}
            autoFocus={!warning}
          />
        </EndpointSheet>
      )}
    />
  );
}
