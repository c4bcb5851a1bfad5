import { hideAsync } from 'expo-splash-screen';
import { use, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { themedStyles } from '@/contexts/appearance';
import { ScreenContext } from '@/contexts/screen';
import { reportRenderError } from '@/services/crash/reporting';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { EmptyState } from '../ui/States';

// Needs no provider, because the outermost boundary renders it above all of them.
function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  const { goBack } = use(ScreenContext);
  return (
    <Stack role="main" gap={0} align="center" style={styles.fallback}>
      <EmptyState
        topic={{ icon: 'alert-circle', tone: 'danger' }}
        message="Something went wrong on this screen. Everything you saved is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
      />
      {goBack && <Button compact variant="text" label="Go back" onPress={goBack} />}
    </Stack>
  );
}

function handleRenderError(thrown: unknown) {
  reportRenderError(thrown);
  // After an error during startup, the splash screen would cover the fallback.
  void hideAsync();
}

export function CrashBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={handleRenderError}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = themedStyles((colors) => ({
  fallback: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
