import { use, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isFamily } from '@chalkline/domain/access';
import { gutter, narrowWidth, touchSize } from '@/constants/theme';
import { themedStyles, useWide } from '@/contexts/appearance';
import { ScreenContext } from '@/contexts/screen';
import { ScrollViewContext } from '@/contexts/scrolling';
import { ProfileContext } from '@/hooks/useProfile';
import type { Read } from '@/hooks/useRead';
import { reloadReads } from '@/services/api/queries';
import { reserveFooterHeight } from '@/services/feedback';
import { ExportButton } from '../exports/ExportButton';
import { ExportSourcesContext, type ExportSource } from '../exports/exportSources';
import { Button, ButtonRow, IconButton } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { Row } from './Layout';
import { Loaded, type Action } from './States';
import { Text } from './Text';

export interface ScreenProps {
  /** Defaults to the title in the screen's definition. */
  title?: string;
  /** At most two IconButtons, counting `createAction`. */
  headerActions?: ReactNode;
  createAction?: Action | false;
  /** Buttons fixed below the content. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as List does. The child then applies `contentStyles.padded`. */
  scrollable?: boolean;
  /** Limits the width on a wide screen, for forms and text. */
  narrow?: boolean;
}

/** For a scroll view's `refreshControl`. A browser has no pull to refresh. */
export function useRefreshControl() {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void reloadReads().finally(() => setRefreshing(false));
  }
  return Platform.OS === 'web' ? undefined : <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />;
}

function Header({
  title,
  headerActions,
  createAction,
  exportSources,
}: ScreenProps & { exportSources: ExportSource[] }) {
  const CreateButton = useWide() ? Button : IconButton;
  // Both sides grow equally, which centres the title, unless the actions need more room.
  const [actionsWidth, setActionsWidth] = useState(0);
  const styles = useStyles();
  const screen = use(ScreenContext);
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: top + 6 }]}>
      <Row style={styles.headerSide}>
        {screen.goBack && <IconButton icon="arrow-back" label="Back" onPress={screen.goBack} />}
      </Row>
      <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title ?? screen.title}
      </Text>
      <Row
        style={[styles.headerSide, styles.headerEnd, actionsWidth > touchSize && { minWidth: actionsWidth }]}
      >
        <Row gap={4} onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
          {exportSources.length > 0 && <ExportButton title={title ?? screen.title} sources={exportSources} />}
          {headerActions}
          {createAction && (
            <CreateButton compact variant="primary" {...createAction} icon={createAction.icon ?? 'add'} />
          )}
        </Row>
      </Row>
    </Row>
  );
}

function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { focused } = use(ScreenContext);
  const [height, setHeight] = useState(0);
  useEffect(() => (focused ? reserveFooterHeight(height) : undefined), [focused, height]);
  return (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

export function Screen({
  footer,
  scrollable = true,
  narrow,
  children,
  ...header
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);
  const [exportSources, setExportSources] = useState<ExportSource[]>([]);
  const user = use(ProfileContext)?.user;
  const content = (
    <ExportSourcesContext value={user && !isFamily(user) ? setExportSources : null}>
      {children}
    </ExportSourcesContext>
  );
  const widthStyle = [contentStyles.centered, narrow && contentStyles.narrow];
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <Header {...header} exportSources={exportSources} />
      <ConnectionBanner />
      {scrollable ? (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[widthStyle, contentStyles.padded]}
        >
          <ScrollViewContext value={scrollViewRef}>{content}</ScrollViewContext>
        </ScrollView>
      ) : (
        <View style={[widthStyle, styles.fill]}>{content}</View>
      )}
      {footer ? (
        <Footer>
          <View style={[widthStyle, styles.footerContent]}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </Footer>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** For a screen whose title, footer or form depends on `read`: `children` returns the Screen. */
export function LoadedScreen<Data>({
  read,
  children,
}: {
  read: Read<Data>;
  children(data: Data): ReactNode;
}) {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen narrow>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}

export const contentStyles = StyleSheet.create({
  centered: { width: '100%', maxWidth: 1120, alignSelf: 'center' },
  narrow: { maxWidth: narrowWidth },
  padded: { padding: gutter, gap: gutter },
});

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    paddingHorizontal: 8,
    paddingBottom: 6,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: touchSize, minHeight: touchSize },
  headerEnd: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { paddingHorizontal: gutter, paddingVertical: 10 },
}));
