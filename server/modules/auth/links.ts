import { randomBytes } from 'node:crypto';
import type { Core } from '../../context';
import { unauthorized } from '../../http/errors';
import { days, hours, instant } from '../../time';
import type { Outgoing, Wording } from '../outbox/queue';

const lifetimes = { invite: days(7), reset: hours(1) };

export function makePasswordLink(core: Core, email: string, kind: keyof typeof lifetimes): string {
  const token = randomBytes(24).toString('hex');
  core.db.insert('passwordLinks', {
    hash: core.tokens.digest(token),
    email,
    expiresAt: instant(core, lifetimes[kind]),
  });
  return `${core.settings.PUBLIC_URL}/app/set-password?token=${token}`;
}

export function addressOfLink(core: Core, token: string): string {
  const email = core.db.value(
    'SELECT email FROM passwordLinks WHERE hash = ? AND expiresAt > ?',
    core.tokens.digest(token),
    instant(core),
  );
  if (!email) throw unauthorized('This link has expired or was already used. Ask for a new one.');
  return email;
}

export function resetWording(core: Core, { recipient }: Outgoing): Wording {
  const link = makePasswordLink(core, recipient, 'reset');
  return {
    subject: 'Set your Chalkline password',
    text: `If you did not ask to set a password, ignore this message. This link works once, within an hour:\n\n${link}`,
    values: {},
  };
}
