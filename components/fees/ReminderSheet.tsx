import { sendFeeReminders } from '@chalkline/domain/fees/reports';
import { counted } from '@chalkline/domain/words';
import { useProfile } from '@/hooks/useProfile';
import { toast } from '@/services/feedback';
import { MultiSelectField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { Text } from '../ui/Text';

const channelOptions = [
  { value: 'sms', label: 'SMS' },
  { value: 'email', label: 'E-mail' },
] as const;

interface ReminderSheetProps {
  title: string;
  /** Empty for every defaulter. */
  filter: { className?: string; studentId?: string };
  onClose(): void;
}

export function ReminderSheet({ title, filter, onClose }: ReminderSheetProps) {
  const { services } = useProfile();
  const availableOptions = channelOptions.filter(({ value }) => services[value]);
  return (
    <EndpointSheet
      title={title}
      submitLabel="Send"
      endpoint={sendFeeReminders}
      initialValues={{ ...filter, channels: [] }}
      onSuccess={({ sentCount }) =>
        toast(sentCount > 0 ? `${counted(sentCount, 'reminder')} sent` : 'Already reminded today')
      }
      onClose={onClose}
    >
      <Text>
        A family gets a notice in the app with its own overdue amount, at most once a day for each child.
      </Text>
      {availableOptions.length > 0 && (
        <MultiSelectField name="channels" label="Also send by" optional options={availableOptions} />
      )}
    </EndpointSheet>
  );
}
