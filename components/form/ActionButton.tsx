import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import { useWrite } from '@/hooks/useWrite';
import { confirm, toast, toastSaveFailure, type Question } from '@/services/feedback';
import { Button, IconButton, type ButtonProps } from '../ui/Button';

interface RequestProps<E extends Endpoint> {
  endpoint: E;
  input: Input<E>;
  onSuccess?(reply: Reply<E>): void;
  /** Renders an IconButton, which needs `icon`. */
  iconOnly?: boolean;
}

interface ActionButtonProps<E extends Endpoint> extends RequestProps<E>, Omit<ButtonProps, 'onPress'> {
  successMessage: string;
  confirmation?: Question;
}

/** A button that sends one request without a form. */
export function ActionButton<E extends Endpoint>(props: ActionButtonProps<E>) {
  const { endpoint, input, onSuccess, iconOnly, successMessage, confirmation, icon, ...buttonProps } = props;
  const write = useWrite(endpoint);

  async function sendRequest() {
    if (confirmation && !(await confirm(confirmation))) return;
    await write(input).then((reply) => {
      toast(successMessage);
      onSuccess?.(reply);
    }, toastSaveFailure);
  }

  if (iconOnly && icon)
    return <IconButton needsConnection {...buttonProps} icon={icon} onPress={sendRequest} />;
  return <Button needsConnection {...buttonProps} icon={icon} onPress={sendRequest} />;
}

/** `recordName` completes "Delete …?": "this entry", "Class 5 A". */
export function DeleteButton<E extends Endpoint>({
  recordName,
  ...props
}: RequestProps<E> & { recordName: string }) {
  return (
    <ActionButton
      {...props}
      variant="danger"
      icon="trash-outline"
      label={props.iconOnly ? `Delete ${recordName}` : 'Delete'}
      confirmation={{
        title: `Delete ${recordName}?`,
        message: 'This cannot be undone.',
        action: 'Delete',
        destructive: true,
      }}
      successMessage="Deleted"
    />
  );
}
