import { openURL } from 'expo-linking';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { gutter } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import { toastFailure } from '@/services/feedback';
import { ErrorState, LoadingState } from '../ui/States';
import { getCheckoutAction } from './checkoutLinks';

export interface GatewayPageProps {
  paymentId: string;
  checkoutUrl: string;
  /** The gateway has sent the payer back, or its page is gone. That says nothing about the result. */
  onReturn(): void;
}

const loadError = new Error('The payment page did not load. Check your connection.');

export function GatewayPage({ paymentId, checkoutUrl, onReturn }: GatewayPageProps) {
  const styles = useStyles();
  const webViewRef = useRef<WebView>(null);

  function handleNavigation({ url }: { url: string }): boolean {
    const action = getCheckoutAction(url, paymentId);
    if (action.type === 'return') onReturn();
    if (action.type === 'openApp') {
      openURL(action.url).catch(() =>
        toastFailure('That app is not on this phone. Choose another way to pay.'),
      );
    }
    return action.type === 'load';
  }

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel="Payment page"
      source={{ uri: checkoutUrl }}
      // With a narrower list, links to payment apps would skip `handleNavigation`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not ask before a form POST, which is how some banks send the payer back.
      onLoadStart={({ nativeEvent }) =>
        getCheckoutAction(nativeEvent.url, paymentId).type === 'return' && onReturn()
      }
      // A phone that is short of memory ends the page's process while a payment app is open.
      onRenderProcessGone={onReturn}
      onContentProcessDidTerminate={onReturn}
      setSupportMultipleWindows={false}
      startInLoadingState
      renderLoading={() => (
        <View style={styles.overlay}>
          <LoadingState caption="Opening the payment page…" />
        </View>
      )}
      renderError={() => (
        <View style={styles.overlay}>
          <ErrorState error={loadError} onRetry={() => webViewRef.current?.reload()} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, padding: gutter, backgroundColor: colors.page },
}));
