import { setPassword } from '@chalkline/domain/auth';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { PasswordField } from '@/components/form/fields';
import { Form, SubmitControls } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { Button } from '@/components/ui/Button';
import { signIn } from '@/services/api/auth';

export function SetPasswordScreen({ token, onClose }: { token: string; onClose(): void }) {
  const form = useForm({
    endpoint: setPassword,
    initialValues: { token, password: '' },
    send: (input) => signIn(setPassword, input),
    successMessage: 'Password set',
    onSuccess: onClose,
  });
  return (
    <AuthLayout title="Choose a password" subtitle="You will sign in with it and your e-mail address">
      <Form form={form}>
        <PasswordField
          name="password"
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          autoFocus
        />
        <SubmitControls form={form} submitLabel="Set password" />
      </Form>
      <Button variant="text" label="Back to sign in" onPress={onClose} />
    </AuthLayout>
  );
}
