import type { Core } from '../../context';
import { tooOften } from '../../http/errors';
import { hours, instant, minutes } from '../../time';

const limits = {
  password: { most: 10, within: minutes(15), message: 'Too many wrong passwords. Try again in 15 minutes.' },
  code: {
    most: 5,
    within: hours(1),
    message: 'Five codes were asked for in the last hour. Try again later.',
  },
  reset: {
    most: 5,
    within: hours(1),
    message: 'Five links were asked for in the last hour. Try again later.',
  },
};

/** Counts an attempt against a contact, known or not; 429 past the limit. */
export function countAttempt(core: Core, kind: keyof typeof limits, contact: string): void {
  const { most, within, message } = limits[kind];
  const recent = core.db.number(
    'SELECT count(*) FROM attempts WHERE kind = ? AND contact = ? AND expiresAt > ?',
    kind,
    contact,
    instant(core),
  );
  if (recent >= most) throw tooOften(message);
  core.db.insert('attempts', { kind, contact, expiresAt: instant(core, within) });
}

export function forgivePasswordAttempts({ db }: Core, email: string): void {
  db.run(`DELETE FROM attempts WHERE kind = 'password' AND contact = ?`, email);
}
