import type { SignIn } from '@chalkline/domain/auth';
import type { Core, SignedIn } from '../../context';
import { newId } from '../../db/db';
import { notFound, unauthorized } from '../../http/errors';
import { instant, localTime, minutes } from '../../time';
import { institutionById } from '../institutions/records';
import { trustTimezone } from '../institutions/trust';
import { ownStudents } from '../students/scope';
import { userById } from '../users/records';

type Session = SignedIn['session'];

/** The active Users that carry a contact, the last one opened first. */
export function profilesOf({ db }: Core, contact: string) {
  return db.all<SignIn['profiles'][number]>(
    `SELECT u.id AS userId, u.role, coalesce(i.name, (SELECT name FROM trusts)) AS organizationName
     FROM users u LEFT JOIN institutions i ON i.id = u.institutionId
     WHERE (u.email = @contact OR u.phone = @contact) AND u.active
     ORDER BY u.lastOpenedAt DESC, u.id`,
    { contact },
  );
}

function issue(
  core: Core,
  session: Session,
  generation: number,
  wanted: (string | null | undefined)[] = [],
): SignIn {
  const { db, tokens } = core;
  const profiles = profilesOf(core, session.contact);
  const userId =
    wanted.find((id) => profiles.some((profile) => profile.userId === id)) ?? profiles[0]?.userId;
  const user = userId ? userById(core, userId) : null;
  const role = user?.role ?? null;
  const institution = user?.institutionId ? institutionById(core, user.institutionId) : null;

  db.update('sessions', session.id, { userId: userId ?? null, lastUsedAt: instant(core) });
  if (user) db.update('users', user.id, { lastOpenedAt: instant(core) });
  return {
    accessToken: tokens.sign('access', { sid: session.id, sub: userId, role }),
    refreshToken: tokens.sign('refresh', { sid: session.id, generation }),
    role,
    institution,
    user,
    profiles,
    students: user ? ownStudents({ db, user }) : [],
    services: { email: !!core.email, sms: !!core.sms, push: !!core.push, gateway: !!core.gateway },
    localTime: localTime(core.clock.now(), institution?.timezone ?? trustTimezone(core)),
  };
}

/** Starts a sign-in for a contact that has just been proved. */
export function startSession(core: Core, contact: string, device = '', userId?: string): SignIn {
  const session = { id: newId(), contact };
  const now = instant(core);
  return core.db.transaction(() => {
    core.db.insert('sessions', { ...session, device: device.slice(0, 300), startedAt: now, lastUsedAt: now });
    return issue(core, session, 1, [userId]);
  });
}

export function endSession({ db }: Core, sessionId: string): void {
  db.run('DELETE FROM sessions WHERE id = ?', sessionId);
}

/**
 * Replies get lost, so a token stays good until a minute after a later one is first used. After
 * that it can only be a copy, and it ends the sign-in, which gives undefined. Call inside a transaction.
 */
export function refreshSession(core: Core, refreshToken: string, userId?: string): SignIn | undefined {
  const { db } = core;
  const { sid, generation } = core.tokens.verify('refresh', refreshToken);
  const session = db.get<Session & { userId: string | null }>(
    'SELECT id, contact, userId FROM sessions WHERE id = ?',
    sid,
  );
  if (!session) throw unauthorized();

  const oldestGood = db.number(
    'SELECT max(generation) FROM refreshUses WHERE sessionId = ? AND at <= ?',
    sid,
    instant(core, -minutes(1)),
  );
  const lostEveryProfile = session.userId && !profilesOf(core, session.contact).length;
  if (generation < oldestGood || lostEveryProfile) {
    endSession(core, sid);
    return undefined;
  }
  db.run('DELETE FROM refreshUses WHERE sessionId = ? AND generation < ?', sid, oldestGood);
  db.run('INSERT OR IGNORE INTO refreshUses VALUES (?, ?, ?)', sid, generation, instant(core));
  return issue(core, session, nextGeneration(core, sid), [userId, session.userId]);
}

function nextGeneration({ db }: Core, sessionId: string): number {
  return db.number('SELECT max(generation) FROM refreshUses WHERE sessionId = ?', sessionId) + 1;
}

export function switchSession(ctx: SignedIn, userId: string): SignIn {
  const { session } = ctx;
  if (!profilesOf(ctx, session.contact).some((profile) => profile.userId === userId))
    throw notFound('Profile');
  return issue(ctx, session, nextGeneration(ctx, session.id), [userId]);
}

/** A device has one token, and it belongs to whoever signed in there last. */
export function setPushToken({ db, session }: SignedIn, pushToken: string | null): void {
  db.run('UPDATE sessions SET pushToken = NULL WHERE pushToken = ?', pushToken);
  db.update('sessions', session.id, { pushToken });
}
