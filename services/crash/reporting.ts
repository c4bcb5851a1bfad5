import { useSession } from '../session';
import { sanitizeError } from './sanitize';

export interface CrashReporter {
  recordError(error: Error): void;
  /** An empty string after sign-out. */
  setUserId(userId: string): void;
}

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

let activeReporter: CrashReporter | undefined;

/** Sends unhandled errors and rejections to `reporter`, sanitized, along with the signed-in user's id. */
export function startCrashReporting(reporter: CrashReporter): void {
  activeReporter = reporter;

  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown: unknown, isFatal) => {
    const error = sanitizeError(thrown, 'exception');
    reporter.recordError(error);
    // React Native copies a fatal error's message into the native crash, which is reported too.
    previousHandler(error, isFatal);
  });

  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, reason) => reporter.recordError(sanitizeError(reason, 'rejection')),
  });

  useSession.subscribe(({ profile }) => reporter.setUserId(profile?.user?.id ?? ''));
}

export function reportRenderError(thrown: unknown): void {
  activeReporter?.recordError(sanitizeError(thrown, 'render'));
}
