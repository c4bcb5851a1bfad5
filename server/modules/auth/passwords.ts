import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import type { Core } from '../../context';
import { invalid, unauthorized } from '../../http/errors';
import { audit } from '../audit/trail';
import { countAttempt, forgivePasswordAttempts } from './attempts';
import { revokeSecrets } from './expiry';

// Two at a time leaves the rest of the thread pool to files and compression.
const inTurn = pLimit(2);
const commonPasswords = new Set(dictionary['passwords-common'].filter((word) => word.length >= 8));
let decoy: Promise<string> | undefined;

const storedHash = ({ db }: Core, email: string) =>
  db.value('SELECT hash FROM passwords WHERE email = ?', email);

export async function hashNewPassword(password: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase()) || new Set(password).size === 1) {
    throw invalid('password', 'That password is too common. Choose another.');
  }
  return inTurn(() => hash(password.normalize('NFKC')));
}

/** 401 unless the password is right. An unknown address takes as long, and reads the same. */
export async function provePassword(core: Core, email: string, password: string): Promise<void> {
  // Counted first, so that guesses sent all at once cannot outrun the limit.
  countAttempt(core, 'password', email);
  const stored = storedHash(core, email);
  const against = stored ?? (await (decoy ??= hash(randomUUID())));
  const matches = await inTurn(() => verify(against, password.normalize('NFKC')));
  await core.db.externalWrite;
  if (!matches || stored !== storedHash(core, email)) throw unauthorized('Wrong e-mail address or password.');
  forgivePasswordAttempts(core, email);
}

/**
 * The password opens every account that carries `email`, so each one's institution gets an entry.
 * The entries have no actor, because an account that is an actor can no longer be deleted.
 */
export function auditPasswordChange(core: Core, email: string, reason: string): void {
  const accounts = core.db.all<{ id: string; name: string; institutionId: string | null }>(
    'SELECT id, name, institutionId FROM users WHERE email = ?',
    email,
  );
  for (const { id, name, institutionId } of accounts) {
    audit(
      { ...core, user: null, institution: institutionId ? { id: institutionId } : null },
      { action: 'account.passwordSet', recordId: id, subject: name, reason },
    );
  }
}

/** Stores a password, and ends the address's links and its sign-ins other than `keptSessionId`. */
export function storePassword(core: Core, email: string, passwordHash: string, keptSessionId = ''): void {
  core.db.run('INSERT OR REPLACE INTO passwords (email, hash) VALUES (?, ?)', email, passwordHash);
  core.db.run('DELETE FROM sessions WHERE contact = ? AND id <> ?', email, keptSessionId);
  revokeSecrets(core, email);
  forgivePasswordAttempts(core, email);
}
