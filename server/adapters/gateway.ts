import { createHmac, timingSafeEqual } from 'node:crypto';
import { request } from 'undici';
import { z } from 'zod';
import type { Settings } from '../settings';
import { defaultHeaders, uncompressedReplyHeader } from './defaultHeaders';

interface CheckoutRequest {
  orderId: string;
  amount: number;
  currency: string;
  returnUrl: string;
  expirySeconds: number;
  profileId?: string;
}

export type OrderState =
  | { status: 'succeeded'; amount: number; currency: string }
  /** `unattempted`: the payer has entered nothing, so cancelling is safe. `unknown`: no such order. */
  | { status: 'failed' | 'unattempted' | 'processing' | 'unknown' };

/** The asynchronous methods reject when the gateway gives no usable answer. */
export interface PaymentGateway {
  /** Resolves with the URL of the payment page. Repeating an `orderId` returns the same page. */
  createCheckout(request: CheckoutRequest): Promise<string>;
  getOrderState(orderId: string): Promise<OrderState>;
  cancelOrder(orderId: string): Promise<void>;
  verifyWebhook(body: Buffer, headers: Record<string, unknown>): boolean;
  /** Undefined for an event that is not about a payment. Throws when `body` is not JSON. */
  getWebhookOrderId(body: Buffer): string | undefined;
}

const timeoutMs = 10_000;
const errorCodes = { duplicateId: 'HE_01', unknownId: 'HE_02' };

const errorSchema = z.object({ error: z.object({ code: z.string() }) });
const linkSchema = z.object({ payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }) });
const statusSchema = z.object({ status: z.string() });
const amountSchema = z.object({
  amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});
const webhookSchema = z.object({ content: z.object({ object: z.object({ payment_id: z.string() }) }) });

class GatewayError extends Error {
  constructor(
    httpStatus: number,
    readonly code?: string,
  ) {
    super(`The gateway returned HTTP ${httpStatus} with error code ${code ?? 'none'}`);
  }
}

const hasErrorCode = (error: unknown, code: string) => error instanceof GatewayError && error.code === code;

function parseOrderState(reply: unknown): OrderState {
  const { status } = statusSchema.parse(reply);
  if (status === 'succeeded') {
    const { amount, amount_received: receivedAmount, currency } = amountSchema.parse(reply);
    return { status, amount: receivedAmount ?? amount, currency };
  }
  if (['failed', 'cancelled', 'expired'].includes(status)) return { status: 'failed' };
  return { status: status === 'requires_payment_method' ? 'unattempted' : 'processing' };
}

/** Speaks the subset of the Hyperswitch API that docs/payment-gateway.md lists. */
export function httpGateway(settings: Settings): PaymentGateway | undefined {
  const { GATEWAY_URL, GATEWAY_API_KEY, GATEWAY_WEBHOOK_SECRET } = settings;
  if (!GATEWAY_URL || !GATEWAY_API_KEY || !GATEWAY_WEBHOOK_SECRET) return undefined;

  const sendRequest = async (path: string, body?: object): Promise<unknown> => {
    const response = await request(GATEWAY_URL + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...defaultHeaders,
        ...uncompressedReplyHeader,
        'api-key': GATEWAY_API_KEY,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const reply = await response.body.json();
    if (response.statusCode >= 300)
      throw new GatewayError(response.statusCode, errorSchema.safeParse(reply).data?.error.code);
    return reply;
  };
  const fetchOrder = (orderId: string) => sendRequest(`/payments/${orderId}?force_sync=true`);

  return {
    async createCheckout({ orderId, amount, currency, returnUrl, expirySeconds, profileId }) {
      const reply = await sendRequest('/payments', {
        payment_id: orderId,
        amount,
        currency,
        payment_link: true,
        return_url: returnUrl,
        session_expiry: expirySeconds,
        profile_id: profileId,
      }).catch((error: unknown) => {
        if (hasErrorCode(error, errorCodes.duplicateId)) return fetchOrder(orderId);
        throw error;
      });
      return linkSchema.parse(reply).payment_link.link;
    },

    async getOrderState(orderId) {
      try {
        return parseOrderState(await fetchOrder(orderId));
      } catch (error) {
        if (hasErrorCode(error, errorCodes.unknownId)) return { status: 'unknown' };
        throw error;
      }
    },

    async cancelOrder(orderId) {
      await sendRequest(`/payments/${orderId}/cancel`, {});
    },

    verifyWebhook(body, headers) {
      const expected = createHmac('sha512', GATEWAY_WEBHOOK_SECRET).update(body).digest();
      const actual = Buffer.from(String(headers['x-webhook-signature-512']), 'hex');
      return actual.length === expected.length && timingSafeEqual(actual, expected);
    },

    getWebhookOrderId: (body) =>
      webhookSchema.safeParse(JSON.parse(body.toString())).data?.content.object.payment_id,
  };
}
