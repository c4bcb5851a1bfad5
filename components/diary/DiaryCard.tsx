import { formatDay } from '@chalkline/domain/dates';
import { deleteDiaryEntry, markSeen, type DiaryEntry } from '@chalkline/domain/diary';
import { dotted } from '@chalkline/domain/words';
import { themedStyles } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { Attachments } from '../files/Attachments';
import { ActionButton, DeleteButton } from '../form/ActionButton';
import { Badge } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { getDueBadge } from './dueBadge';
import { seenBadge } from './ReadersSheet';

interface EntryProps {
  entry: DiaryEntry;
  onShowReaders(): void;
}

function StaffControls({ entry: { id, title, authorId, seenCount }, onShowReaders }: EntryProps) {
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
          needsConnection
          onPress={() => nav.go('EditDiaryEntry', { id })}
        />
      )}
      {(isAuthor || user.role === 'admin') && (
        <DeleteButton iconOnly endpoint={deleteDiaryEntry} input={{ id }} recordName={`“${title}”`} />
      )}
    </Row>
  );
}

export function DiaryCard({ entry, today, onShowReaders }: EntryProps & { today: string }) {
  const styles = useStyles();
  const { student } = useProfile();
  const online = useOnline();
  const isSeen = student !== undefined && entry.seenBy.includes(student.id);
  const isUnseen = student !== undefined && !isSeen;
  return (
    <Card style={isUnseen && styles.unseen}>
      <Stack gap={4}>
        <Text variant="caption" muted>
          {dotted(formatDay(entry.date), !student && entry.sectionLabel, entry.authorName)}
        </Text>
        <Text variant="large" weight="bold">
          {entry.title}
        </Text>
        {entry.body ? <Text selectable>{entry.body}</Text> : null}
      </Stack>
      {entry.attachmentUrl ? <Attachments urls={[entry.attachmentUrl]} /> : null}
      {(entry.dueDate !== null || isSeen) && (
        <Row wrap>
          {entry.dueDate !== null && <Badge {...getDueBadge(entry.dueDate, today)} />}
          {isSeen && <Badge {...seenBadge} />}
        </Row>
      )}
      {isUnseen && (
        <ActionButton
          key={entry.id}
          variant="secondary"
          icon="checkmark"
          label={online ? 'Mark as seen' : 'Connect to mark as seen'}
          endpoint={markSeen}
          input={{ id: entry.id, studentId: student.id }}
          successMessage="Marked as seen"
        />
      )}
      {!student && <StaffControls key={entry.id} entry={entry} onShowReaders={onShowReaders} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({ unseen: { borderColor: colors.fill.primary } }));
