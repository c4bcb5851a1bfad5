export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface Sms {
  to: string;
  purpose: 'code' | 'invite' | 'notice';
  text: string;
  /** The parts of the text, for a registered template to arrange its own way. */
  values: Record<string, string>;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

export interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  send(push: Push): Promise<void>;
}

/** A sender's own account of a failure, safe to store and show. A permanent one is not tried again. */
export class SendFailure extends Error {
  constructor(
    message: string,
    readonly permanent = false,
  ) {
    super(message);
  }
}
