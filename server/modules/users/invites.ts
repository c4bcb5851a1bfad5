import type { Invite, User } from '@chalkline/domain/users';
import type { Core } from '../../context';
import { makePasswordLink } from '../auth/links';
import { enqueue, type Outgoing, type Wording } from '../outbox/queue';

type Invitee = Pick<User, 'id' | 'institutionId' | 'email' | 'phone' | 'active'>;

const contactsOf = ({ email, phone }: Invitee) => [
  ...(phone ? [{ channel: 'sms' as const, to: phone }] : []),
  ...(email ? [{ channel: 'email' as const, to: email }] : []),
];

export function invite(core: Core, user: Invitee): void {
  if (!user.active) return;
  for (const { channel, to } of contactsOf(user)) {
    enqueue(core, {
      channel,
      purpose: 'invite',
      recipient: to,
      userId: user.id,
      institutionId: user.institutionId,
    });
  }
}

export function invitesOf(core: Core, user: Invitee): Invite[] {
  return contactsOf(user).map(({ channel, to }) => {
    const status = core.db.value<Invite['status']>(
      `SELECT status FROM outbox WHERE userId = ? AND purpose = 'invite' AND recipient = ? ORDER BY id DESC`,
      user.id,
      to,
    );
    return { channel, to, status: status ?? (core[channel] ? 'none' : 'off') };
  });
}

/** Numbers get mistyped, so an invite names no child and no person. */
export function inviteWording(core: Core, { channel, recipient, institutionId }: Outgoing): Wording {
  const institution = core.db.value('SELECT name FROM institutions WHERE id = ?', institutionId) ?? '';
  const url = `${core.settings.PUBLIC_URL}/app/`;
  const subject = `${institution} invites you to Chalkline`;
  const howToEnter =
    channel === 'email'
      ? `Set your password with this link. It works once, within seven days:\n\n${makePasswordLink(core, recipient, 'invite')}`
      : `Sign in with this phone number at ${url}`;
  return { subject, text: `${subject}. ${howToEnter}`, values: { institution, url } };
}
