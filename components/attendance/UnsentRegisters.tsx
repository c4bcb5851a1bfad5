import { formatDay } from '@chalkline/domain/dates';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useDrafts } from '@/services/drafts';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { getDraftBadge } from './registerDrafts';

export function UnsentRegisters() {
  const nav = useNav();
  const drafts = useDrafts((state) => state.drafts).filter(({ kind }) => kind === 'attendance');
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ key, input, refusal }) => (
        <ListRow
          key={key}
          topic={topics.attendance}
          title={`${String(input.sectionLabel)} attendance`}
          subtitle={formatDay(String(input.date))}
          badge={getDraftBadge({ refusal })}
          onPress={() => nav.go('Register', { sectionId: String(input.id), date: String(input.date) })}
        />
      ))}
    </RowGroup>
  );
}
