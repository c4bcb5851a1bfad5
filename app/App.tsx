import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { usePushGateway } from '@/components/push/usePushGateway';
import { FeedbackHost } from '@/components/ui/FeedbackHost';
import { fonts } from '@/constants/theme';
import { AppearanceProvider } from '@/contexts/appearance';
import { queryClient } from '@/services/api/queries';
import { watchConnection } from '@/services/connection';
import { watchPendingSignOut } from '@/services/pendingSignOut';
import type { PushGateway } from '@/services/push/gateway';
import { restoreSession, useSession } from '@/services/session';
import { SessionRouter } from './SessionRouter';

const fontAssets = {
  [fonts.regular]: interRegular,
  [fonts.semibold]: interSemiBold,
  [fonts.bold]: interBold,
};

interface AppProps {
  pushGateway?: PushGateway;
}

function AppContent({ pushGateway }: AppProps) {
  usePushGateway(pushGateway);
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const sessionRestored = useSession((state) => state.started);
  const ready = sessionRestored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);

  useEffect(watchPendingSignOut, []);

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <SessionRouter />
          <FeedbackHost />
        </QueryClientProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}

// The boundary is outermost, because an uncaught render error reaches the native crash log unsanitized.
export function App(props: AppProps) {
  return (
    <CrashBoundary>
      <AppContent {...props} />
    </CrashBoundary>
  );
}
