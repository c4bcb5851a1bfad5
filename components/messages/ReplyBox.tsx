import { StyleSheet } from 'react-native';
import { replyToMessage } from '@chalkline/domain/messages/messages';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { TextField } from '../form/fields';
import { Form, SubmitError } from '../form/Form';
import { useForm } from '../form/useForm';
import { IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/Layout';

interface ReplyBoxProps {
  messageId: string;
  recipientName: string;
  /** Remount the box here, to clear it. */
  onSent(): void;
}

export function ReplyBox({ messageId, recipientName, onSent }: ReplyBoxProps) {
  const form = useForm({
    endpoint: replyToMessage,
    initialValues: { id: messageId, body: '' },
    onSuccess: onSent,
  });
  useLeaveGuard(form.hasUnsavedChanges);
  const hasText = form.values.body.trim() !== '';
  return (
    <Stack grow gap={8}>
      <SubmitError form={form} />
      <Row align="flex-end">
        <Stack grow>
          <Form form={form}>
            <TextField
              multiline
              scrollEnabled
              hideLabel
              name="body"
              label="Reply"
              placeholder={`Reply to ${recipientName}`}
              style={styles.input}
            />
          </Form>
        </Stack>
        <IconButton
          variant="primary"
          icon="send"
          label="Send reply"
          disabled={!hasText}
          loading={form.submitting}
          onPress={form.submit}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 46, maxHeight: 140 } });
