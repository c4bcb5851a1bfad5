import type { Topic } from '@/constants/topics';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Names what a form applies to, where the form has no field for it. */
export function FormSubject(props: { topic: Topic; title: string; subtitle?: string | null }) {
  return (
    <RowGroup>
      <ListRow {...props} />
    </RowGroup>
  );
}
