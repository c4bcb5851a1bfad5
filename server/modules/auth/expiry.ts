import type { Core } from '../../context';
import { lifetimes } from '../../http/tokens';
import { instant } from '../../time';

export function forgetExpiredSecrets(core: Core): void {
  for (const table of ['attempts', 'signInCodes', 'passwordLinks']) {
    core.db.run(`DELETE FROM ${table} WHERE expiresAt <= ?`, instant(core));
  }
  core.db.run('DELETE FROM sessions WHERE lastUsedAt < ? LIMIT 1000', instant(core, -lifetimes.refresh));
}

/** Voids the unused links and codes that went to a contact. */
export function revokeSecrets({ db }: Core, contact: string): void {
  db.run('DELETE FROM passwordLinks WHERE email = ?', contact);
  db.run('DELETE FROM signInCodes WHERE ? IN (phone, contact)', contact);
}
