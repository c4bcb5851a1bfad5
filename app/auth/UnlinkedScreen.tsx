import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui/Button';
import { signOut } from '@/services/api/auth';
import { toastFailure } from '@/services/feedback';
import { currentUserId, renewSession } from '@/services/session';

async function checkAccountLink() {
  await renewSession();
  if (!currentUserId()) toastFailure('Not linked yet');
}

export function UnlinkedScreen() {
  return (
    <AuthLayout
      title="Account not yet linked to an institution"
      subtitle="It opens as soon as the office enrols your child or adds you."
    >
      <Button label="Check again" onPress={checkAccountLink} />
      <Button variant="danger" label="Sign out" onPress={signOut} />
    </AuthLayout>
  );
}
