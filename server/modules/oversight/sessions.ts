import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { listOwnSessions, OwnSession } from '@chalkline/domain/oversight/sessions';
import Bowser from 'bowser';
import type { Caller } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { localTime } from '../../time';
import { endSession } from '../auth/sessions';
import { trustTimezone } from '../institutions/trust';

type SessionRow = Record<'id' | 'contact' | 'device' | 'startedAt' | 'lastUsedAt', string>;

// Not every contact of the User: the office can type anyone's number, and only `session.contact` was proved.
const isOwnSession = '(contact = @contact OR userId = @userId)';

const getOwnerParams = ({ session, user }: Caller) => ({
  contact: session.contact,
  userId: user.id,
  currentId: session.id,
});

export function describeDevice(userAgent: string): Pick<OwnSession, 'deviceName' | 'isMobile'> {
  // A phone build sends the user agent of its platform's HTTP client.
  if (userAgent.startsWith('okhttp/')) return { deviceName: 'Chalkline app on Android', isMobile: true };
  if (userAgent.includes('CFNetwork/')) return { deviceName: 'Chalkline app on iOS', isMobile: true };
  const { browser, os, platform } = Bowser.parse(userAgent || 'unknown');
  return {
    deviceName: browser.name && os.name ? `${browser.name} on ${os.name}` : 'Unknown device',
    isMobile: platform.type === 'mobile' || platform.type === 'tablet',
  };
}

export function listSessions(ctx: Caller, query: Checked<typeof listOwnSessions>): Page<OwnSession> {
  const timezone = ctx.institution?.timezone ?? trustTimezone(ctx);
  const { items, next } = page<SessionRow>(ctx.db, query, {
    select: 'id, contact, device, startedAt, lastUsedAt',
    from: 'sessions',
    where: [isOwnSession],
    orderBy: ['id = @currentId', 'id'],
    descending: true,
    params: getOwnerParams(ctx),
  });
  return {
    items: items.map(({ id, contact, device, startedAt, lastUsedAt }) => ({
      id,
      contact,
      ...describeDevice(device),
      isCurrent: id === ctx.session.id,
      localStartedAt: localTime(startedAt, timezone),
      localLastUsedAt: localTime(lastUsedAt, timezone),
    })),
    next,
  };
}

export function revokeSession(ctx: Caller, id: string): void {
  const ownId = ctx.db.value(`SELECT id FROM sessions WHERE id = @id AND ${isOwnSession}`, {
    ...getOwnerParams(ctx),
    id,
  });
  endSession(ctx, found(ownId, 'Sign-in'));
}

export function revokeOtherSessions(ctx: Caller): void {
  const ids = ctx.db.column(
    `SELECT id FROM sessions WHERE id <> @currentId AND ${isOwnSession}`,
    getOwnerParams(ctx),
  );
  for (const id of ids) endSession(ctx, id);
}
