import type { Holder } from '@chalkline/domain/access';
import type { Institution } from '@chalkline/domain/institutions';
import type { FastifyBaseLogger } from 'fastify';
import type { PaymentGateway } from './adapters/gateway';
import type { MailSender, PushSender, SmsSender } from './adapters/senders';
import type { Db } from './db/db';
import type { Tokens } from './http/tokens';
import type { Settings } from './settings';
import type { Clock } from './time';

/** What the server is built from. A service that is left out is off. */
export interface Parts {
  db: Db;
  clock: Clock;
  settings: Settings;
  email?: MailSender;
  sms?: SmsSender;
  push?: PushSender;
  gateway?: PaymentGateway;
}

export interface Core extends Parts {
  log: FastifyBaseLogger;
  tokens: Tokens;
  /** Has the outbox look for new messages once the current transaction is over. */
  wakeOutbox(): void;
}

export interface Actor extends Holder {
  id: string;
  name: string;
}

export type Scope = Pick<Institution, 'id' | 'name' | 'currency' | 'timezone' | 'country' | 'currentYear'>;

/** Someone who has proved a contact, with or without a User. */
export interface SignedIn extends Core {
  session: { id: string; contact: string };
  user: Actor | null;
  institution: Scope | null;
}

/** Any User. Only the trust administrator has no institution. */
export interface Caller extends SignedIn {
  user: Actor;
}

/** A User of an institution. */
export interface Member extends Caller {
  institution: Scope;
}

/** Work inside one institution, by a member or by a job. */
export interface Scoped extends Core {
  institution: Scope;
  user?: Actor | null;
}

export const isMember = (ctx: Caller): ctx is Member => ctx.institution !== null;
