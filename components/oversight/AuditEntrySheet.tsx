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

/** A longer value, such as a list of allowances, gets the card's full width below its label. */
const maxInlineValueLength = 40;

function ChangeRow({ label, before, after }: FieldChange) {
  const stacked = [before, after].some((value) => value !== null && value.length > maxInlineValueLength);
  const align = stacked ? 'left' : 'right';
  const values = (
    <>
      {after !== null && (
        <Text selectable weight="semibold" align={align}>
          {after}
        </Text>
      )}
      {before !== null && (
        <Text selectable muted align={align}>
          was {before}
        </Text>
      )}
    </>
  );
  if (stacked) {
    return (
      <Stack gap={4}>
        <Text muted>{label}</Text>
        {values}
      </Stack>
    );
  }
  return (
    <Row gap={16} align="flex-start">
      <Text muted style={styles.label}>
        {label}
      </Text>
      <Stack grow gap={2}>
        {values}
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
