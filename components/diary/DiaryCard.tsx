import { formatDay, formatShortDate } from '@chalkline/domain/dates';
import { deleteDiaryEntry, markSeen, type DiaryEntry } from '@chalkline/domain/diary';
import { dotted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { Attachments } from '../files/Attachments';
import { ActionButton, DeleteButton } from '../form/ActionButton';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { seenBadge } from './ReadersSheet';

interface DiaryCardProps {
  entry: DiaryEntry;
  onShowReaders(): void;
}

function SeenControl({ entry, studentId }: { entry: DiaryEntry; studentId: string }) {
  if (entry.seenBy.includes(studentId)) return <Badge {...seenBadge} />;
  return (
    <ActionButton
      variant="secondary"
      icon="checkmark"
      label="Mark as seen"
      endpoint={markSeen}
      input={{ id: entry.id, studentId }}
      successMessage="Marked as seen"
    />
  );
}

function StaffControls({ entry: { id, title, authorId, seenCount }, onShowReaders }: DiaryCardProps) {
  const { user } = useProfile();
  const nav = useNav();
  const isAuthor = authorId === user.id;
  return (
    <Row>
      <Row grow>
        <Button
          compact
          variant="secondary"
          icon="eye-outline"
          label={`Seen by ${seenCount}`}
          onPress={onShowReaders}
        />
      </Row>
      {isAuthor && (
        <IconButton
          variant="secondary"
          icon="create-outline"
          label={`Edit “${title}”`}
          onPress={() => nav.go('EditDiaryEntry', { id })}
        />
      )}
      {(isAuthor || user.role === 'admin') && (
        <DeleteButton iconOnly endpoint={deleteDiaryEntry} input={{ id }} recordName={`“${title}”`} />
      )}
    </Row>
  );
}

export function DiaryCard({ entry, onShowReaders }: DiaryCardProps) {
  const { student } = useProfile();
  return (
    <Card>
      <Stack gap={4}>
        <Text variant="caption" muted>
          {dotted(formatDay(entry.date), !student && entry.sectionLabel, entry.authorName)}
        </Text>
        <Text variant="large" weight="bold">
          {entry.title}
        </Text>
        {entry.body ? <Text selectable>{entry.body}</Text> : null}
      </Stack>
      {entry.dueDate ? (
        <Badge tone="warning" icon="alarm" label={`Due ${formatShortDate(entry.dueDate)}`} />
      ) : null}
      {entry.attachmentUrl ? <Attachments urls={[entry.attachmentUrl]} /> : null}
      {student ? (
        <SeenControl key={entry.id} entry={entry} studentId={student.id} />
      ) : (
        <StaffControls key={entry.id} entry={entry} onShowReaders={onShowReaders} />
      )}
    </Card>
  );
}
