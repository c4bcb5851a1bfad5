import { startApp } from '@/app/start';
import { createCrashlyticsReporter } from '@/services/crash/crashlytics';

startApp({ crashReporter: createCrashlyticsReporter() });
