import { copyChannelNames, copyChannels, sendMessage } from '@chalkline/domain/messages/messages';
import { counted } from '@chalkline/domain/words';
import { TextField, ToggleField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { AudienceField } from '@/components/messages/AudienceField';
import { useAudiencePreview } from '@/components/messages/useAudiencePreview';
import { Card } from '@/components/ui/Card';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';

/** `audience` preselects one entry, such as `section:ID`, `user:ID` or `family:STUDENT_ID`. */
export default function NewMessageScreen({ audience }: { audience?: string }) {
  const nav = useNav();
  const { services } = useProfile();
  const form = useForm({
    endpoint: sendMessage,
    initialValues: { audience: audience ? [audience] : [], subject: '', body: '', sms: false, email: false },
    toInput: (values) => ({
      audience: values.audience,
      subject: values.subject,
      body: values.body,
      channels: copyChannels.filter((channel) => values[channel]),
    }),
    successMessage: 'Message sent',
    onSuccess: ({ id }) => nav.replace('Message', { id }),
  });
  const { preview } = useAudiencePreview(form.values.audience);
  return (
    <FormScreen form={form} submitLabel="Send">
      <AudienceField label="To" />
      <TextField optional name="subject" label="Subject" />
      <TextField multiline name="body" label="Message" autoFocus={audience !== undefined} />
      <Card>
        {copyChannels.map((channel) => (
          <ToggleField
            key={channel}
            name={channel}
            label={`${copyChannelNames[channel]} copy`}
            disabled={!services[channel]}
            hint={
              services[channel]
                ? preview && `Would send ${counted(preview.copyCounts[channel], 'copy', 'copies')}`
                : 'Not set up here'
            }
          />
        ))}
      </Card>
    </FormScreen>
  );
}
