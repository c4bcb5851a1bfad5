import { randomInt } from 'node:crypto';
import type { Core } from '../../context';
import { invalid, notSetUp } from '../../http/errors';
import { instant, minutes } from '../../time';
import { enqueue, type Outgoing, type Wording } from '../outbox/queue';
import { parsePhone } from '../users/contacts';
import { countAttempt } from './attempts';

/** Every number that the typed one could be, in the trust's countries. */
function readings({ db }: Core, typed: string): string[] {
  const countries = [undefined, ...db.column('SELECT DISTINCT country FROM institutions')];
  const numbers = new Set(countries.flatMap((country) => parsePhone(typed, country) ?? []));
  if (!numbers.size) throw invalid('phone', 'Enter a whole phone number');
  return [...numbers];
}

function recipientsOf({ db, sms }: Core, phone: string): string[] {
  return db.column(
    sms
      ? `SELECT phone FROM users WHERE phone = @phone
         UNION SELECT guardianPhone FROM applications WHERE guardianPhone = @phone`
      : 'SELECT DISTINCT email FROM users WHERE phone = @phone AND active AND +email IS NOT NULL',
    { phone },
  );
}

export function sendCode(core: Core, typed: string): 'sms' | 'email' {
  const channel = core.sms ? 'sms' : 'email';
  if (!core[channel]) throw notSetUp('This server cannot send codes. Sign in with your e-mail address.');
  for (const phone of readings(core, typed)) {
    countAttempt(core, 'code', phone);
    for (const recipient of recipientsOf(core, phone)) {
      enqueue(core, { channel, purpose: 'code', recipient, about: phone });
    }
  }
  return channel;
}

export function codeWording(core: Core, { recipient, about }: Outgoing): Wording {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  core.db.run(
    'INSERT OR REPLACE INTO signInCodes (phone, contact, hash, triesLeft, expiresAt) VALUES (?, ?, ?, 5, ?)',
    about,
    recipient,
    core.tokens.digest(code),
    instant(core, minutes(5)),
  );
  return {
    subject: 'Your Chalkline sign-in code',
    text: `${code} is your Chalkline sign-in code. It works for five minutes. Do not share it.`,
    values: { code },
  };
}

/** Uses a right code up and returns the contact it proves. A wrong one costs a try, and gives undefined. */
export function tryCode(core: Core, typed: string, code: string): string | undefined {
  const phones = JSON.stringify(readings(core, typed));
  const forNumber = 'phone IN (SELECT value FROM json_each(?))';
  const contact = core.db.value(
    `DELETE FROM signInCodes WHERE ${forNumber} AND hash = ? AND triesLeft > 0 AND expiresAt > ? RETURNING contact`,
    phones,
    core.tokens.digest(code),
    instant(core),
  );
  if (contact) return contact;
  core.db.run(
    `UPDATE signInCodes SET triesLeft = triesLeft - 1 WHERE ${forNumber} AND triesLeft > 0`,
    phones,
  );
  return undefined;
}
