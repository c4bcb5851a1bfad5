import { Headers, request } from 'undici';
import type { Settings } from '../settings';
import { defaultHeaders, uncompressedReplyHeader } from './defaultHeaders';
import { SendFailure, type Sms, type SmsSender } from './senders';

type Values = Record<string, string>;

// One pass, so a `{to}` inside a user's text is never filled in.
const fill = (template: string, values: Values, encode = (value: string) => value) =>
  template.replace(/\{(\w+)\}/g, (whole, name: string) =>
    Object.hasOwn(values, name) ? encode(values[name] ?? '') : whole,
  );

function valuesOf({ to, purpose, text, values }: Sms, settings: Settings): Values {
  const name = purpose.toUpperCase() as Uppercase<Sms['purpose']>;
  const all = { ...values, to, text, templateId: settings[`SMS_${name}_TEMPLATE_ID`] ?? '' };
  return { ...all, text: fill(settings[`SMS_${name}_TEXT`] ?? '{text}', all) };
}

function bodyOf({ SMS_JSON, SMS_FORM }: Settings, values: Values) {
  if (SMS_JSON) {
    const filled = (_: string, value: unknown) => (typeof value === 'string' ? fill(value, values) : value);
    return { type: 'application/json', text: JSON.stringify(SMS_JSON, filled) };
  }
  if (!SMS_FORM) return undefined;
  return { type: 'application/x-www-form-urlencoded', text: fill(SMS_FORM, values, encodeURIComponent) };
}

export function httpSmsSender(settings: Settings): SmsSender | undefined {
  const { SMS_URL, SMS_HEADERS, SMS_OK_PATTERN } = settings;
  if (!SMS_URL) return undefined;
  // `Headers` makes the names lower case, so that they replace the defaults.
  const configuredHeaders = Object.fromEntries(new Headers(SMS_HEADERS));

  const call = async (values: Values) => {
    const body = bodyOf(settings, values);
    const response = await request(fill(SMS_URL, values, encodeURIComponent), {
      method: body ? 'POST' : 'GET',
      headers: {
        ...defaultHeaders,
        ...(body && { 'content-type': body.type }),
        ...configuredHeaders,
        ...uncompressedReplyHeader,
      },
      body: body?.text,
      signal: AbortSignal.timeout(15_000),
    });
    return { status: response.statusCode, text: await response.body.text() };
  };

  return {
    async send(sms) {
      // The cause is dropped because it may quote the address, which holds the provider's key.
      const { status, text } = await call(valuesOf(sms, settings)).catch(() => {
        throw new SendFailure('The SMS provider could not be reached');
      });
      const passing = status >= 500 || status === 429 || status === 408;
      if (status >= 300) throw new SendFailure(`The SMS provider answered ${status}`, !passing);
      if (SMS_OK_PATTERN && !SMS_OK_PATTERN.test(text)) {
        throw new SendFailure('The SMS provider did not accept the message', true);
      }
    },
  };
}
