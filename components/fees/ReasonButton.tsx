import type { Endpoint, Reply } from '@chalkline/domain/endpoint';
import { TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';

interface ReasonButtonProps<E extends Endpoint> extends Omit<ButtonProps, 'onPress'> {
  /** Takes `id` in its path and `reason` in its body. */
  endpoint: E;
  id: string;
  title: string;
  warning: string;
  successMessage?: string;
  onSuccess?(reply: Reply<E>): void;
}

/** Confirms a step that cannot be undone by asking for the reason that the audit trail keeps. */
export function ReasonButton<E extends Endpoint>(props: ReasonButtonProps<E>) {
  const { endpoint, id, title, warning, successMessage, onSuccess, ...buttonProps } = props;
  return (
    <SheetButton
      variant="danger"
      {...buttonProps}
      renderSheet={(close) => (
        <EndpointSheet
          title={title}
          submitLabel={props.label}
          endpoint={endpoint}
          initialValues={{ id, reason: '' }}
          successMessage={successMessage}
          onSuccess={onSuccess}
          onClose={close}
        >
          <Banner tone="warning" message={warning} />
          <TextField name="reason" label="Reason" />
        </EndpointSheet>
      )}
    />
  );
}
