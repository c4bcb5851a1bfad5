import { changePassword } from '@chalkline/domain/auth';
import { PasswordField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';

export function ChangePasswordButton() {
  return (
    <SheetButton
      variant="secondary"
      icon="key-outline"
      label="Change password"
      renderSheet={(close) => (
        <EndpointSheet
          title="Change password"
          endpoint={changePassword}
          initialValues={{ currentPassword: '', password: '' }}
          successMessage="Password changed"
          onClose={close}
        >
          <PasswordField
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            autoFocus
          />
          <PasswordField
            name="password"
            label="New password"
            autoComplete="new-password"
            hint="At least 8 characters. Your other devices will be signed out."
          />
        </EndpointSheet>
      )}
    />
  );
}
