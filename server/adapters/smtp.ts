import nodemailer from 'nodemailer';
import { isLoopback, type Settings } from '../settings';
import { SendFailure, type MailSender } from './senders';

export function smtpSender({ SMTP_URL, MAIL_FROM }: Settings): MailSender | undefined {
  if (!SMTP_URL) return undefined;
  const { protocol, hostname, port, username, password } = new URL(SMTP_URL);
  const local = isLoopback(hostname);
  const transport = nodemailer.createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });

  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
      } catch (error) {
        const { responseCode, code } = error as { responseCode?: number; code?: string };
        throw responseCode
          ? new SendFailure(`The mail server answered ${responseCode}`, responseCode >= 500)
          : new SendFailure(`The mail server could not be reached (${code ?? 'no answer'})`);
      }
    },
  };
}
