import { getReturnPath } from '@chalkline/domain/fees/payments';

const pageSchemes = ['https', 'http', 'about'];
const paymentAppSchemes = ['upi', 'tez', 'gpay', 'phonepe', 'paytmmp', 'bhim'];

export type CheckoutAction = { type: 'load' | 'return' | 'block' } | { type: 'openApp'; url: string };

/** Rewrites Android's `intent://pay?…#Intent;scheme=upi;end` as `upi://pay?…`, which Linking can open. */
function unwrapIntentUrl(url: string): string {
  const [, target, scheme] = /^intent:(\/\/[^#]*)#Intent;(?:.*;)?scheme=(\w+);/i.exec(url) ?? [];
  return scheme && paymentAppSchemes.includes(scheme) ? `${scheme}:${target}` : url;
}

/** What the payment WebView does when its page navigates to `url`. */
export function getCheckoutAction(url: string, paymentId: string): CheckoutAction {
  const targetUrl = unwrapIntentUrl(url);
  const scheme = targetUrl.split(':')[0]?.toLowerCase() ?? '';
  if (paymentAppSchemes.includes(scheme)) return { type: 'openApp', url: targetUrl };
  if (!pageSchemes.includes(scheme)) return { type: 'block' };
  return { type: url.split(/[?#]/)[0]?.endsWith(getReturnPath(paymentId)) ? 'return' : 'load' };
}
