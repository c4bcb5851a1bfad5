import { createHmac, randomUUID } from 'node:crypto';
import { isLoopback } from '@chalkline/server/settings';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { z } from 'zod';
import { pageChoices, renderGatewayPage } from './gatewayPage';

const createPaymentSchema = z.strictObject({
  payment_id: z.string().regex(/^\w{30}$/),
  amount: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  payment_link: z.literal(true),
  return_url: z.url(),
  session_expiry: z.int().min(60),
  profile_id: z.string().optional(),
});

export interface GatewayPayment extends Omit<z.infer<typeof createPaymentSchema>, 'payment_link'> {
  status: string;
  amount_received: number | null;
  payment_link: { link: string };
}

interface PaymentRoute {
  Params: { id: string; choice: keyof typeof pageChoices };
}

export type GatewayServer = Awaited<ReturnType<typeof startGatewayServer>>;

const sendError = (reply: FastifyReply, httpStatus: number, code: string, message: string) =>
  reply.code(httpStatus).send({ error: { type: 'invalid_request', message, code } });
const sendNotFound = (reply: FastifyReply) => sendError(reply, 404, 'HE_02', 'Payment does not exist');

const isOpen = ({ status }: GatewayPayment) => status.startsWith('requires_');

/** The gateway of docs/payment-gateway.md, in memory. `publicHost` is the host in its page links. */
export async function startGatewayServer(publicHost = '127.0.0.1') {
  const app = Fastify({ forceCloseConnections: true });
  const apiKey = randomUUID();
  const webhookSecret = randomUUID();
  const paymentsById = new Map<string, GatewayPayment>();
  let available = true;

  function setStatus(paymentId: string, status: string, overrides: Partial<GatewayPayment> = {}) {
    const payment = paymentsById.get(paymentId);
    if (!payment) throw new Error(`No payment has paymentId ${paymentId}`);
    Object.assign(
      payment,
      { status, amount_received: status === 'succeeded' ? payment.amount : null },
      overrides,
    );
  }

  function createWebhook(paymentId: string, status: string, secret: string = webhookSecret) {
    const body = JSON.stringify({
      event_id: randomUUID(),
      event_type: `payment_${status}`,
      content: {
        type: 'payment_details',
        object: { ...paymentsById.get(paymentId), payment_id: paymentId, status },
      },
    });
    const signature = createHmac('sha512', secret).update(body).digest('hex');
    return { body, headers: { 'content-type': 'application/json', 'x-webhook-signature-512': signature } };
  }

  async function registerApi(api: FastifyInstance) {
    api.addHook('onRequest', async (request, reply) => {
      if (!available) return sendError(reply, 503, 'HE_00', 'Unavailable');
      return request.headers['api-key'] === apiKey
        ? undefined
        : sendError(reply, 401, 'IR_01', 'Invalid API key');
    });

    api.post('/payments', async (request, reply) => {
      const { data, error } = createPaymentSchema.safeParse(request.body);
      if (!data) return sendError(reply, 400, 'IR_06', error.message);
      const id = data.payment_id;
      if (paymentsById.has(id)) return sendError(reply, 400, 'HE_01', 'Duplicate payment_id');
      const link = `http://${publicHost}:${request.socket.localPort}/pay/${id}`;
      paymentsById.set(id, {
        ...data,
        status: 'requires_payment_method',
        amount_received: null,
        payment_link: { link },
      });
      return paymentsById.get(id);
    });

    api.get<PaymentRoute>(
      '/payments/:id',
      async ({ params }, reply) => paymentsById.get(params.id) ?? sendNotFound(reply),
    );

    api.post<PaymentRoute>('/payments/:id/cancel', async ({ params }, reply) => {
      const payment = paymentsById.get(params.id);
      if (!payment) return sendNotFound(reply);
      if (!isOpen(payment)) return sendError(reply, 400, 'IR_16', `Cannot cancel status ${payment.status}`);
      setStatus(params.id, 'cancelled');
      return payment;
    });
  }

  await app.register(registerApi);

  app.get<PaymentRoute>('/pay/:id', async ({ params }, reply) => {
    const payment = paymentsById.get(params.id);
    if (!payment) return sendNotFound(reply);
    return reply
      .type('text/html')
      .send(renderGatewayPage(params.id, payment.amount, payment.currency, isOpen(payment)));
  });

  app.post<PaymentRoute>(
    `/pay/:id/:choice(^(?:${Object.keys(pageChoices).join('|')})$)`,
    async ({ params }, reply) => {
      const payment = paymentsById.get(params.id);
      if (!payment) return sendNotFound(reply);
      const { status } = pageChoices[params.choice];
      if (status && isOpen(payment)) {
        setStatus(params.id, status);
        // Not awaited, so that it races the payer's return as a real webhook does. A lost one is not retried.
        const webhook = { method: 'POST', ...createWebhook(params.id, status) };
        fetch(new URL('/gateway/webhook', payment.return_url), webhook).catch(() => undefined);
      }
      return reply.redirect(`${payment.return_url}?status=${payment.status}`, 303);
    },
  );

  const { port } = new URL(
    await app.listen({ host: isLoopback(publicHost) ? '127.0.0.1' : '0.0.0.0', port: 0 }),
  );
  return {
    settings: {
      GATEWAY_URL: `http://127.0.0.1:${port}`,
      GATEWAY_API_KEY: apiKey,
      GATEWAY_WEBHOOK_SECRET: webhookSecret,
    },
    paymentsById,
    setStatus,
    createWebhook,
    /** While false, the API answers 503. */
    setAvailable(isAvailable: boolean) {
      available = isAvailable;
    },
    close: () => app.close(),
  };
}
