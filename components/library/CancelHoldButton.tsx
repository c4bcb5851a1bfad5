import { cancelHold, type Hold } from '@chalkline/domain/library/holds';
import { ActionButton } from '../form/ActionButton';

export function CancelHoldButton({ hold, iconOnly }: { hold: Hold; iconOnly?: boolean }) {
  return (
    <ActionButton
      variant={iconOnly ? 'text' : 'danger'}
      iconOnly={iconOnly}
      icon="close-circle-outline"
      label={iconOnly ? `Cancel ${hold.borrowerName}'s hold on ${hold.title}` : 'Cancel hold'}
      endpoint={cancelHold}
      input={{ id: hold.id }}
      confirmation={{
        title: 'Give up this hold?',
        message:
          hold.status === 'ready'
            ? `“${hold.title}” will no longer be set aside for ${hold.borrowerName}.`
            : `${hold.borrowerName} will no longer be in line for “${hold.title}”.`,
        action: 'Give up hold',
        destructive: true,
      }}
      successMessage="Hold cancelled"
    />
  );
}
