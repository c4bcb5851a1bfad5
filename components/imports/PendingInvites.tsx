import {
  accessByInviteGroup,
  getPendingInvites,
  sendPendingInvites,
  type InviteGroup,
} from '@chalkline/domain/imports/invites';
import type { ImportKind } from '@chalkline/domain/imports/kinds';
import { counted } from '@chalkline/domain/words';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { confirm, toast } from '@/services/feedback';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const groupsByKind: Partial<Record<ImportKind, InviteGroup>> = { students: 'families', staff: 'staff' };

/** Offers to invite the people whom imports of `kind` add. Renders nothing when all are invited. */
export function PendingInvites({ kind }: { kind: ImportKind }) {
  const group = groupsByKind[kind];
  const { can } = useProfile();
  const read = useRead(
    getPendingInvites,
    group !== undefined && can({ access: accessByInviteGroup[group] }) && {},
  );
  const sendInvites = useWrite(sendPendingInvites);
  const pendingCount = group && read.data?.[group];
  if (!group || !pendingCount) return null;

  const people =
    group === 'staff'
      ? counted(pendingCount, 'member of staff', 'members of staff')
      : counted(pendingCount, 'parent or student', 'parents and students');

  const inviteAll = async () => {
    const question = {
      title: `Invite ${people}?`,
      message: 'Each gets an SMS or an e-mail that says how to sign in.',
      action: 'Send invites',
    };
    if (!(await confirm(question))) return;
    let remainingCount = pendingCount;
    while (remainingCount > 0) remainingCount = (await sendInvites({ group }))[group];
    toast('Invites are being sent');
  };

  return (
    <RowGroup>
      <ListRow
        topic={{ icon: 'mail', tone: 'secondary' }}
        title={people}
        subtitle="Not invited yet"
        trailing={<Button compact variant="secondary" label="Invite" needsConnection onPress={inviteAll} />}
      />
    </RowGroup>
  );
}
