import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server on loopback that passes every message to `onMail`. Port 0 picks a free port. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => void, port = 0) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ to, subject, text: text.trim() });
        done();
      }, done);
    },
  });
  // A client that disconnects mid-message emits an error, which would otherwise end the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const boundPort = (listener.address() as AddressInfo).port;
  return {
    port: boundPort,
    settings: { SMTP_URL: `smtp://127.0.0.1:${boundPort}`, MAIL_FROM: 'Chalkline <office@chalkline.test>' },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
