import { useState } from 'react';
import { requestCode, verifyCode } from '@chalkline/domain/auth';
import type { Reply } from '@chalkline/domain/endpoint';
import { signIn } from '@/services/api/auth';
import { ActionButton } from '../form/ActionButton';
import { PhoneField, TextField } from '../form/fields';
import { Form, SubmitControls } from '../form/Form';
import { useForm } from '../form/useForm';
import { Button, ButtonRow } from '../ui/Button';

type Channel = Reply<typeof requestCode>['sentBy'];

function VerifyCodeForm({
  phone,
  channel,
  onChangePhone,
}: {
  phone: string;
  channel: Channel;
  onChangePhone(): void;
}) {
  const form = useForm({
    endpoint: verifyCode,
    initialValues: { phone, code: '' },
    send: (input) => signIn(verifyCode, input),
  });
  const destination = channel === 'sms' ? 'by SMS' : 'to its e-mail address';
  return (
    <Form form={form}>
      <TextField
        name="code"
        label="Six-digit code"
        hint={`If ${phone} has an account, a code was sent ${destination}. It works for five minutes.`}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <SubmitControls form={form} submitLabel="Sign in" refusalMessage="Could not sign in" />
      <ButtonRow>
        <Button variant="text" label="Change number" onPress={onChangePhone} />
        <ActionButton
          variant="text"
          label="Send again"
          endpoint={requestCode}
          input={{ phone }}
          successMessage="A new code is on its way"
        />
      </ButtonRow>
    </Form>
  );
}

export function CodeSignInForm() {
  const [channel, setChannel] = useState<Channel>();
  const form = useForm({
    endpoint: requestCode,
    initialValues: { phone: '' },
    onSuccess: ({ sentBy }) => setChannel(sentBy),
  });
  if (channel)
    return (
      <VerifyCodeForm
        phone={form.values.phone}
        channel={channel}
        onChangePhone={() => setChannel(undefined)}
      />
    );
  return (
    <Form form={form}>
      <PhoneField
        name="phone"
        label="Phone number"
        hint="The number that your school or college has for you."
        autoComplete="tel"
      />
      <SubmitControls form={form} submitLabel="Send code" refusalMessage="Could not send a code" />
    </Form>
  );
}
