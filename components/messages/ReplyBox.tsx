import { Platform, StyleSheet } from 'react-native';
import { replyToMessage } from '@chalkline/domain/messages/messages';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { TextField } from '../form/fields';
import { Form, SubmitError } from '../form/Form';
import { useForm } from '../form/useForm';
import { IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/Layout';

interface ReplyBoxProps {
  messageId: string;
  /** Remount the box here, to clear it. */
  onSent(): void;
}

export function ReplyBox({ messageId, onSent }: ReplyBoxProps) {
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
              placeholder="Write a reply"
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

const styles = StyleSheet.create({
  // A phone's multiline input grows with its text by default; a browser's needs `fieldSizing`.
  input: { minHeight: 46, maxHeight: 140, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
