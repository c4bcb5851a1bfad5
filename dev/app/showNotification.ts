import { Alert } from 'react-native';
import type { PushNotification } from '@/services/push/gateway';

/** Stands in for the system's notification tray. */
export function showNotification({ title, body }: PushNotification, onOpen: () => void): void {
  Alert.alert(title, body, [
    { text: 'Dismiss', style: 'cancel' },
    { text: 'Open', onPress: onOpen },
  ]);
}
