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
/** Extends the duration for a long message. */
const readingMsPerCharacter = 90;
/** The tab bar's height and a gap. */
const tabBarClearance = 68;
/** A footer of one row. Assumed on any screen, so that a toast rarely moves when the screen changes. */
const minFooterHeight = 68;

const useMountedHosts = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function registerHost(hostId: string): () => void {
  useMountedHosts.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useMountedHosts.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

interface FeedbackHostProps {
  /** Shows toasts at the top of the window, where they cover none of the sheet's fields. */
  inSheet?: boolean;
}

function Toast({ inSheet }: FeedbackHostProps) {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const toast = useFeedback((state) => state.toast);
  const footerHeight = useFeedback((state) => Math.max(state.footerHeight ?? 0, minFooterHeight));
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const minDurationMs = toast.failed ? toastDurationMs.failure : toastDurationMs.success;
    const timer = setTimeout(
      hideToast,
      Math.max(minDurationMs, toast.message.length * readingMsPerCharacter),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      style={[
        styles.toastArea,
        inSheet ? { top: top + 8 } : { bottom: bottom + tabBarClearance + footerHeight },
      ]}
    >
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
export function FeedbackHost({ inSheet }: FeedbackHostProps) {
  const hostId = useId();
  const active = useMountedHosts(({ hostIds }) => hostIds.at(-1) === hostId);
  useEffect(() => registerHost(hostId), [hostId]);
  if (!active) return null;
  return (
    <>
      <Toast inSheet={inSheet} />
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
