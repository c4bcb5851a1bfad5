import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { gutter, radius } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { hideToast, useFeedback } from '@/services/feedback';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const toastDurationMs = { success: 3000, failure: 7000 };
/** Clears the tab bar and a screen's footer. */
const toastBottomOffset = 136;

const useMountedHosts = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function registerHost(hostId: string): () => void {
  useMountedHosts.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useMountedHosts.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

function Toast() {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const toast = useFeedback((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.failed ? toastDurationMs.failure : toastDurationMs.success);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.toastArea, { bottom: bottom + toastBottomOffset }]}>
      {toast && (
        <Row style={[styles.toast, toast.failed && styles.failedToast]}>
          <Icon name={toast.failed ? 'alert-circle' : 'checkmark-circle'} color={colors.card} />
          <Text weight="semibold" color={colors.card} style={styles.toastText}>
            {toast.message}
          </Text>
        </Row>
      )}
    </View>
  );
}

function ConfirmationDialog() {
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const cancel = () => question.answer(false);
  const footer = (
    <>
      <Button variant="secondary" label="Cancel" onPress={cancel} />
      <Button
        variant={question.destructive ? 'danger' : 'primary'}
        label={question.action}
        onPress={() => question.answer(true)}
      />
    </>
  );
  return (
    <Dialog title={question.title} onClose={cancel} footer={footer}>
      {question.message ? <Text variant="large">{question.message}</Text> : null}
    </Dialog>
  );
}

/** Renders toasts and confirmations. Only the most recently mounted host is active. */
export function FeedbackHost() {
  const hostId = useId();
  const active = useMountedHosts(({ hostIds }) => hostIds.at(-1) === hostId);
  useEffect(() => registerHost(hostId), [hostId]);
  if (!active) return null;
  return (
    <>
      <Toast />
      <ConfirmationDialog />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  toastArea: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: gutter,
    paddingVertical: 12,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  failedToast: { backgroundColor: colors.ink.danger },
  toastText: { flexShrink: 1, maxWidth: 480 },
}));
