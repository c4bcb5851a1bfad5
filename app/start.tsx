import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';

/** Called by the release entry and by the dev entry. */
export function startApp(): void {
  void preventAutoHideAsync();
  registerRootComponent(App);
}
