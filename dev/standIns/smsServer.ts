import Fastify from 'fastify';

export interface ReceivedSms {
  to: string;
  text: string;
}

/** An HTTP SMS provider on loopback that passes every message to `onSms`. Port 0 picks a free port. */
export async function startSmsServer(onSms: (sms: ReceivedSms) => void, port = 0) {
  const app = Fastify({ forceCloseConnections: true });
  app.get<{ Querystring: ReceivedSms }>('/send', async ({ query: { to, text } }) => {
    onSms({ to, text });
    return 'Accepted';
  });
  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    port: Number(new URL(url).port),
    settings: { SMS_URL: `${url}/send?to={to}&text={text}` },
    close: () => app.close(),
  };
}
