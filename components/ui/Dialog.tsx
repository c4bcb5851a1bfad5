import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deskWidth, gutter, radius } from '@/constants/theme';
import { NarrowLayout, themedStyles } from '@/contexts/appearance';
import { ScrollViewContext } from '@/contexts/scrolling';
import { ExportSourcesContext } from '../exports/exportSources';
import { ButtonRow, IconButton } from './Button';
import { Row } from './Layout';
import { ModalWindow } from './ModalWindow';
import { SwipeDismiss } from './SwipeDismiss';
import { Text } from './Text';

export interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Buttons fixed below the content. */
  footer?: ReactNode;
  /** False for a List, which then gets the full height. */
  scrollable?: boolean;
}

/** The modal primitive: a bottom sheet on a phone, centred on a wide screen. Screens use Sheet. */
export function Dialog({
  title,
  onClose,
  footer,
  scrollable = true,
  overlay,
  children,
}: DialogProps & { overlay?: ReactNode }) {
  const styles = useStyles();
  const wide = useWindowDimensions().width >= deskWidth;
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const header = (
    <Row style={styles.header}>
      <Text variant="title" role="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={() => void onClose()} />
    </Row>
  );
  return (
    <ModalWindow label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, wide && styles.centered, { paddingTop: insets.top }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <SwipeDismiss
          header={header}
          onDismiss={onClose}
          style={[
            styles.panel,
            wide
              ? styles.widePanel
              : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
            !scrollable && styles.fill,
          ]}
        >
          <NarrowLayout>
            <ExportSourcesContext value={null}>
              {scrollable ? (
                <ScrollView
                  ref={scrollViewRef}
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
                </ScrollView>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
              {footer ? (
                <View style={styles.footer}>
                  <ButtonRow>{footer}</ButtonRow>
                </View>
              ) : null}
            </ExportSourcesContext>
          </NarrowLayout>
        </SwipeDismiss>
      </KeyboardAvoidingView>
      {overlay}
    </ModalWindow>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '92%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  widePanel: { width: 560, borderRadius: radius.sheet },
  header: { paddingLeft: gutter, paddingRight: 8, paddingTop: 8 },
  content: { padding: gutter, paddingTop: 8, gap: gutter },
  footer: { padding: gutter, paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
}));
