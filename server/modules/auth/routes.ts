import * as api from '@chalkline/domain/auth';
import type { Core } from '../../context';
import { commitInGroup } from '../../db/groupCommit';
import { conflict, notSetUp, unauthorized } from '../../http/errors';
import { asyncRoute, ok, route, type Exchange } from '../../http/route';
import { lifetimes } from '../../http/tokens';
import { enqueue } from '../outbox/queue';
import { userById } from '../users/records';
import { countAttempt } from './attempts';
import { sendCode, tryCode } from './codes';
import { addressOfLink } from './links';
import { auditPasswordChange, hashNewPassword, provePassword, storePassword } from './passwords';
import { endSession, profilesOf, refreshSession, startSession, switchSession } from './sessions';

const cookieName = 'chalkline_refresh';

function setCookie(core: Core, { reply }: Exchange, token: string | null) {
  const cookie = reply.server.serializeCookie(cookieName, token ?? '', {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: core.settings.PUBLIC_URL.startsWith('https:'),
    maxAge: token ? lifetimes.refresh / 1000 : 0,
  });
  reply.header('set-cookie', cookie);
}

function cookieToken({ request }: Exchange) {
  if (!request.headers[api.cookieHeader]) return undefined;
  return request.server.parseCookie(request.headers.cookie ?? '')[cookieName];
}

function handOver(core: Core, exchange: Exchange, signIn: api.SignIn): api.SignIn {
  if (!exchange.request.headers[api.cookieHeader]) return signIn;
  setCookie(core, exchange, signIn.refreshToken);
  return { ...signIn, refreshToken: null };
}

const signInAs = (core: Core, exchange: Exchange, contact: string) =>
  handOver(core, exchange, startSession(core, contact, exchange.request.headers['user-agent']));

export const authRoutes = [
  asyncRoute(api.login, async (core, { email, password }, exchange) => {
    await provePassword(core, email, password);
    return signInAs(core, exchange, email);
  }),

  route(api.requestCode, (core, { phone }) => ({ sentBy: sendCode(core, phone) })),

  asyncRoute(api.verifyCode, async (core, { phone, code }, exchange) => {
    const signIn = await commitInGroup(core.db, () => {
      const contact = tryCode(core, phone, code);
      return contact && startSession(core, contact, exchange.request.headers['user-agent']);
    });
    // Thrown after the commit, because a wrong try must count.
    if (!signIn) throw unauthorized('That code is wrong or has expired.');
    return handOver(core, exchange, signIn);
  }),

  asyncRoute(api.refresh, async (core, { refreshToken, userId }, exchange) => {
    const token = refreshToken ?? cookieToken(exchange) ?? '';
    const signIn = await commitInGroup(core.db, () => refreshSession(core, token, userId));
    // Thrown after the commit, because the ending of the sign-in must hold.
    if (!signIn) throw unauthorized();
    return handOver(core, exchange, signIn);
  }),

  route(api.switchProfile, (ctx, { userId }, exchange) =>
    handOver(ctx, exchange, switchSession(ctx, userId)),
  ),

  route(api.logout, (ctx, _, exchange) => {
    endSession(ctx, ctx.session.id);
    setCookie(ctx, exchange, null);
    return ok;
  }),

  route(api.forgotPassword, (core, { email }) => {
    if (!core.email)
      throw notSetUp('This server cannot send e-mail. Ask whoever runs it for a password link.');
    countAttempt(core, 'reset', email);
    if (profilesOf(core, email).length)
      enqueue(core, { channel: 'email', purpose: 'reset', recipient: email });
    return ok;
  }),

  asyncRoute(api.setPassword, async (core, { token, password }, exchange) => {
    addressOfLink(core, token);
    const hash = await hashNewPassword(password);
    await core.db.externalWrite;
    return core.db.transaction(() => {
      // Looked up again: the link may have been used while the hash was being made.
      const email = addressOfLink(core, token);
      storePassword(core, email, hash);
      auditPasswordChange(core, email, 'Through a link');
      return signInAs(core, exchange, email);
    });
  }),

  asyncRoute(api.changePassword, async (ctx, { currentPassword, password }) => {
    const { email } = userById(ctx, ctx.user.id);
    if (!email) throw conflict('This account has no e-mail address, so it has no password.');
    await provePassword(ctx, email, currentPassword);
    const hash = await hashNewPassword(password);
    await ctx.db.externalWrite;
    ctx.db.transaction(() => {
      storePassword(ctx, email, hash, ctx.session.id);
      auditPasswordChange(ctx, email, 'With the previous password');
    });
    return ok;
  }),
];
