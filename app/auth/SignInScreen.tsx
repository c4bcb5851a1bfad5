import { useState } from 'react';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeSignInForm } from '@/components/auth/CodeSignInForm';
import { PasswordSignInForm } from '@/components/auth/PasswordSignInForm';
import { Banner } from '@/components/ui/Banner';
import { Segments } from '@/components/ui/Choices';
import { serverUrl } from '@/services/api/http';

const methodOptions = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

export function SignInScreen() {
  const [method, setMethod] = useState('email');
  return (
    <AuthLayout title="Welcome to Chalkline" subtitle="Sign in to your school or college">
      {serverUrl() === '' && (
        <Banner
          tone="warning"
          message="This copy of the app has no server address. Ask your office for a new one."
        />
      )}
      <Segments label="Sign in with" options={methodOptions} value={method} onChange={setMethod} />
      {method === 'email' ? <PasswordSignInForm /> : <CodeSignInForm />}
    </AuthLayout>
  );
}
