import type { Core } from '../../context';
import { newId } from '../../db/db';
import { conflict } from '../../http/errors';
import { addAccount } from '../users/accounts';

export function createTrust(core: Core, { trust, name, email }: Record<'trust' | 'name' | 'email', string>) {
  const existing = core.db.value('SELECT name FROM trusts');
  if (existing) throw conflict(`This server already runs ${existing}. To get back in, use password-link.`);
  core.db.insert('trusts', { id: newId(), name: trust });
  return addAccount({ ...core, institution: null }, { role: 'trustAdmin', name, email });
}

/** The trust keeps the time of its first institution. */
export const trustTimezone = ({ db }: Core) =>
  db.value('SELECT timezone FROM institutions ORDER BY id') ?? 'UTC';
