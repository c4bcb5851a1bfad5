import type { PropsWithChildren } from 'react';
import { roleNames } from '@chalkline/domain/access';
import type { User } from '@chalkline/domain/users';
import { capitalised } from '@chalkline/domain/words';
import type { BadgeProps } from '../ui/Badge';
import { DetailRow, SummaryCard } from '../ui/Details';
import { PhoneRow } from './PhoneNumber';

export const deactivatedBadge: BadgeProps = { label: 'Deactivated', tone: 'neutral', icon: 'ban' };

export function formatDuties({ role, duties }: User): string | undefined {
  if (role !== 'admin') return undefined;
  if (duties === null) return 'Full access';
  return duties.map(capitalised).join(', ') || 'None';
}

export function AccountCard({
  user,
  subtitle,
  children,
}: PropsWithChildren<{ user: User; subtitle?: string }>) {
  const roleBadge: BadgeProps = { label: roleNames[user.role], tone: 'primary', icon: 'person' };
  return (
    <SummaryCard title={user.name} subtitle={subtitle} badge={user.active ? roleBadge : deactivatedBadge}>
      <DetailRow label="E-mail" value={user.email} />
      <PhoneRow label="Phone" value={user.phone} />
      <DetailRow label="Designation" value={user.designation} />
      <DetailRow label="Staff number" value={user.staffNo} />
      <DetailRow label="Duties" value={formatDuties(user)} />
      {children}
    </SummaryCard>
  );
}
