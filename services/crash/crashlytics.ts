import type * as Firebase from '@react-native-firebase/crashlytics';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { CrashReporter } from './reporting';

/** Undefined in Expo Go, and in a build made without Firebase's configuration files. */
export function createCrashlyticsReporter(): CrashReporter | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebase || isRunningInExpoGo()) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The package needs its native module at import.
  const firebase = require('@react-native-firebase/crashlytics') as typeof Firebase;
  const crashlytics = firebase.getCrashlytics();
  return {
    recordError: (error) => firebase.recordError(crashlytics, error),
    setUserId: (userId) => void firebase.setUserId(crashlytics, userId),
  };
}
