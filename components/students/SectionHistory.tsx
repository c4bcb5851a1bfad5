import { formatDate } from '@chalkline/domain/dates';
import type { Membership } from '@chalkline/domain/students';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import type { BadgeProps } from '../ui/Badge';
import { Section } from '../ui/Layout';
import { Table } from '../ui/Table';

function getBadge({ endsOn, graduated, leavingReason }: Membership): BadgeProps | false {
  if (!endsOn) return { label: 'Current', tone: 'success', icon: 'checkmark-circle' };
  if (graduated) return { label: 'Graduated', tone: 'secondary', icon: 'school' };
  return leavingReason !== null && { label: 'Left', tone: 'neutral', icon: 'exit' };
}

export function SectionHistory({ memberships }: { memberships: Membership[] }) {
  if (memberships.length === 0) return null;
  return (
    <Section title="Section history">
      <Table
        items={memberships}
        getRow={(membership) => {
          const { sectionLabel, year, startsOn, endsOn, leavingReason } = membership;
          return {
            topic: topics.sections,
            title: `${sectionLabel}, ${year}`,
            subtitle: dotted(
              startsOn && `From ${formatDate(startsOn)}`,
              endsOn && `Until ${formatDate(endsOn)}`,
              leavingReason,
            ),
            badge: getBadge(membership),
          };
        }}
      />
    </Section>
  );
}
