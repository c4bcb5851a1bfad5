import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { send, serverUrl } from './api/http';

function probe() {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  send({ method: 'GET', url: '/health' }).catch(() => undefined);
}

/** Online means that our server answers: a phone often has bars and no data. Returns a way to stop. */
export function watchConnection(): () => void {
  // Left alone, NetInfo polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onlineManager.setOnline(false) : probe(),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probe, 4000);
  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}
