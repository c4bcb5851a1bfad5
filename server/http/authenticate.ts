import { allows, type Access } from '@chalkline/domain/access';
import type { Actor, Core, Scope, SignedIn } from '../context';
import { forbidden, unauthorized } from './errors';

interface Row extends Pick<Actor, 'role' | 'duties'>, Omit<Scope, 'id'> {
  contact: string;
  userName: string | null;
  id: string | null;
}

function readSignIn({ db }: Core, access: Access, sid: string, sub: string | undefined) {
  const row = db.get<Row>(
    `SELECT s.contact, u.name AS userName, u.role, u.duties AS "duties:json",
            i.id, i.name, i.currency, i.timezone, i.country, i.currentYear
     FROM sessions s
     LEFT JOIN users u ON u.id = ? AND u.active AND s.contact IN (u.email, u.phone)
     LEFT JOIN institutions i ON i.id = u.institutionId
     WHERE s.id = ?`,
    sub,
    sid,
  );
  if (!row || (sub && row.userName === null)) throw unauthorized();

  const { contact, userName, role, duties, id, name, currency, timezone, country, currentYear } = row;
  const user = sub && userName !== null ? { id: sub, name: userName, role, duties } : null;
  if (access !== 'signedIn') {
    if (!user) throw forbidden('Account not yet linked to an institution');
    if (!allows(access, user)) throw forbidden();
  }
  const institution = id ? { id, name, currency, timezone, country, currentYear } : null;
  return { session: { id: sid, contact }, user, institution };
}

/** Reads the sign-in from the database on every request, so ending it takes effect at once. */
export function authenticate(core: Core, access: Access, authorization = ''): SignedIn {
  const { sid, sub } = core.tokens.verify('access', authorization.replace(/^Bearer /i, ''));
  const { session, user, institution } = readSignIn(core, access, sid, sub);
  return { session, user, institution, ...core };
}

/**
 * Checks access again and updates `ctx`, for a request that has waited in a queue.
 * A write may meanwhile have ended the sign-in, removed a duty or begun another year.
 */
export function reauthenticate(ctx: Core | SignedIn, access?: Access): void {
  if (access && 'session' in ctx) Object.assign(ctx, readSignIn(ctx, access, ctx.session.id, ctx.user?.id));
}
