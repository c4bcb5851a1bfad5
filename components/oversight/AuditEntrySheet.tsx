import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatLocalTime } from '@chalkline/domain/dates';
import { getAuditEntry, type AuditEntry, type FieldChange } from '@chalkline/domain/oversight/audit';
import { useRead } from '@/hooks/useRead';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow, SummaryCard } from '../ui/Details';
import { Row, Stack } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { auditTopicIcons, getActorName } from './auditDisplay';

function ChangeRow({ label, before, after }: FieldChange) {
  return (
    <Row gap={16} align="flex-start">
      <Text muted style={styles.label}>
        {label}
      </Text>
      <Stack grow gap={2}>
        {after !== null && (
          <Text selectable weight="semibold" align="right">
            {after}
          </Text>
        )}
        {before !== null && (
          <Text selectable muted align="right">
            was {before}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const changesPerPage = 100;

function ChangeList({ changes }: { changes: FieldChange[] }) {
  const [visibleCount, setVisibleCount] = useState(changesPerPage);
  if (changes.length === 0) return null;
  return (
    <Card>
      {changes.slice(0, visibleCount).map((change) => (
        <ChangeRow key={change.label} {...change} />
      ))}
      {changes.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + changesPerPage)}
        />
      )}
    </Card>
  );
}

export function AuditEntrySheet({ entry, onClose }: { entry: AuditEntry; onClose(): void }) {
  const read = useRead(getAuditEntry, { id: entry.id });
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <SummaryCard title={entry.subject} topic={auditTopicIcons[entry.topic]}>
        <DetailRow label="By" value={getActorName(entry)} />
        <DetailRow label="When" value={formatLocalTime(entry.localAt)} />
        <DetailRow label="Reason" value={entry.reason} />
      </SummaryCard>
      <Loaded read={read}>{({ changes }) => <ChangeList changes={changes} />}</Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '55%' } });
