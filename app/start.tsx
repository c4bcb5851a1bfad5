import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startCrashReporting, type CrashReporter } from '@/services/crash/reporting';
import type { PushGateway } from '@/services/push/gateway';
import { App } from './App';

/** A service that is left out is off. */
interface DeviceServices {
  pushGateway?: PushGateway;
  crashReporter?: CrashReporter;
}

/** Called by the release entry and by the dev entry. */
export function startApp({ pushGateway, crashReporter }: DeviceServices): void {
  if (crashReporter) startCrashReporting(crashReporter);
  void preventAutoHideAsync();
  registerRootComponent(() => <App pushGateway={pushGateway} />);
}
