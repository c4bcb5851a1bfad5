import { duties, roleNames, type Role } from '@chalkline/domain/access';
import { createUser, updateUser, type User } from '@chalkline/domain/users';
import { capitalised } from '@chalkline/domain/words';
import {
  EmailField,
  MultiSelectField,
  PhoneField,
  SegmentsField,
  TextField,
  ToggleField,
} from '../form/fields';
import { FormSheet } from '../form/Form';
import { useForm } from '../form/useForm';

const staffRoleOptions = (['faculty', 'admin'] as const).map((role) => ({
  value: role,
  label: roleNames[role],
}));
const dutyOptions = duties.map((duty) => ({ value: duty, label: capitalised(duty) }));

interface AccountSheetProps {
  /** Omit to create a staff account. */
  user?: User;
  /** Set by the trust administrator, who creates administrators only. */
  institutionId?: string;
  onClose(): void;
}

export function AccountSheet({ user, institutionId, onClose }: AccountSheetProps) {
  const defaultRole: Role = institutionId ? 'admin' : 'faculty';
  const form = useForm({
    endpoint: user ? updateUser : createUser,
    initialValues: {
      institutionId,
      ...user,
      role: user?.role ?? defaultRole,
      duties: user?.duties ?? [],
      fullAccess: user?.duties === null,
    },
    toInput: ({ fullAccess, ...values }) => ({ ...values, duties: fullAccess ? null : values.duties }),
    successMessage: user ? 'Account saved' : 'Account created',
    onSuccess: onClose,
  });
  const { role, fullAccess } = form.values;
  const createTitle = institutionId ? 'New administrator' : 'New staff account';
  return (
    <FormSheet form={form} title={user ? 'Edit account' : createTitle} onClose={onClose}>
      {!user && !institutionId && <SegmentsField name="role" label="Role" options={staffRoleOptions} />}
      <TextField name="name" label="Full name" autoCapitalize="words" autoFocus={!user} />
      {role === 'admin' && (
        <ToggleField name="fullAccess" label="Full access" hint="Every duty, accounts and settings." />
      )}
      {role === 'admin' && !fullAccess && (
        <MultiSelectField name="duties" label="Duties" options={dutyOptions} />
      )}
      <EmailField name="email" label="E-mail address" optional />
      <PhoneField
        name="phone"
        label="Phone number"
        optional
        hint="They sign in with either. Leave both empty for someone who never signs in."
      />
      {(role === 'faculty' || role === 'admin') && (
        <>
          <TextField name="designation" label="Designation" optional />
          <TextField name="staffNo" label="Staff number" optional />
        </>
      )}
    </FormSheet>
  );
}
