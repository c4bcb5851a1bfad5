import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Core, SignedIn } from '../context';
import { commitInGroup } from '../db/groupCommit';
import { days, instant } from '../time';
import { reauthenticate } from './authenticate';
import { conflict, invalid } from './errors';

function commitAsCaller<Result>(ctx: Core | SignedIn, request: FastifyRequest, work: () => Result) {
  const { endpoint } = request.routeOptions.config;
  return commitInGroup(ctx.db, () => {
    reauthenticate(ctx, endpoint?.access);
    return work();
  });
}

/**
 * Runs a request's change in one transaction. With an `Idempotency-Key`, the reply is stored in
 * that same transaction, and a repeat gets it back without the change being made again.
 */
export async function commitOnce<Result>(
  ctx: Core | SignedIn,
  request: FastifyRequest,
  change: () => Result,
  upload?: Buffer,
): Promise<Result> {
  const { db } = ctx;
  const key = request.headers['idempotency-key'];
  const userId = 'user' in ctx ? ctx.user?.id : undefined;
  if (!key || !userId || request.method !== 'POST' || request.routeOptions.url?.startsWith('/auth/')) {
    return commitAsCaller(ctx, request, change);
  }
  if (key.length > 200) throw invalid('Idempotency-Key', 'Use at most 200 characters');

  const fingerprint = createHash('sha256')
    .update(request.url)
    .update(upload ?? JSON.stringify(request.body ?? {}))
    .digest('base64url');
  return commitAsCaller(ctx, request, () => {
    const first = db.get<{ fingerprint: string; reply: Result }>(
      'SELECT fingerprint, reply AS "reply:json" FROM repeatKeys WHERE userId = ? AND key = ?',
      userId,
      key,
    );
    if (first?.fingerprint === fingerprint) return first.reply;
    if (first) {
      throw conflict(
        'An earlier try was saved, with other contents. Check it before saving again.',
        'key_reused',
      );
    }
    const reply = change();
    db.insert('repeatKeys', { userId, key, fingerprint, reply, at: instant(ctx) });
    return reply;
  });
}

/** For a record that the server removes unasked: a repeat must create it again, not reply with its dead id. */
export function forgetRepeatOfRecord({ db }: Core, userId: string, recordId: string): void {
  db.run(`DELETE FROM repeatKeys WHERE userId = ? AND reply ->> 'id' = ?`, userId, recordId);
}

export function forgetOldRepeats(core: Core): void {
  core.db.run('DELETE FROM repeatKeys WHERE at < ? LIMIT 2000', instant(core, -days(90)));
}
