import type * as phone from './crashlytics';

/** Crashlytics has no browser SDK. */
export const createCrashlyticsReporter: typeof phone.createCrashlyticsReporter = () => undefined;
