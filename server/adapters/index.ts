import type { Settings } from '../settings';
import { httpGateway } from './gateway';
import { httpSmsSender } from './httpSms';
import { smtpSender } from './smtp';

/** The services that the settings name. */
export const adaptersFor = (settings: Settings) => ({
  email: smtpSender(settings),
  sms: httpSmsSender(settings),
  gateway: httpGateway(settings),
});
