import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '@/constants/theme';
import { NarrowLayout, themedStyles, useWide } from '@/contexts/appearance';
import { Stack } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function AuthLayout({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle: string }>) {
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + 120, paddingLeft: insets.left, paddingRight: insets.right },
          wide && styles.wideContent,
        ]}
      >
        <Stack
          gap={16}
          style={[styles.panel, { paddingBottom: insets.bottom + 24 }, wide && styles.widePanel]}
        >
          <View style={styles.logo}>
            <Logo size={80} />
          </View>
          <Stack gap={4}>
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            <Text muted align="center">
              {subtitle}
            </Text>
          </Stack>
          <NarrowLayout>{children}</NarrowLayout>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: gradients.primary[0] },
  content: { flexGrow: 1 },
  wideContent: { alignItems: 'center', justifyContent: 'center', paddingTop: 72, paddingBottom: 24 },
  panel: {
    flexGrow: 1,
    paddingHorizontal: 24,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.card,
  },
  widePanel: { flexGrow: 0, width: 440, paddingHorizontal: 32, borderRadius: 32 },
  logo: { alignSelf: 'center', marginTop: -46, padding: 6, borderRadius: 24, backgroundColor: colors.card },
}));
