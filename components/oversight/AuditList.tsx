import { useState, type ReactNode } from 'react';
import { formatLocalTime, formatShortDate, formatTime } from '@chalkline/domain/dates';
import {
  auditTopics,
  listAuditEntries,
  type AuditEntry,
  type AuditTopic,
} from '@chalkline/domain/oversight/audit';
import { capitalised, dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useClock } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';
import { IconButton } from '../ui/Button';
import { Chips, type Option } from '../ui/Choices';
import { DateInput } from '../ui/DateInput';
import { Row, Stack } from '../ui/Layout';
import { List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { auditTopicIcons, getActorName } from './auditDisplay';
import { AuditEntrySheet } from './AuditEntrySheet';

const topicOptions: Option<AuditTopic | undefined>[] = [
  { value: undefined, label: 'All' },
  ...auditTopics.map((value) => ({ value, label: capitalised(value) })),
];

const describeChanges = ({ summary, reason }: AuditEntry) => dotted(summary, reason && `Reason: ${reason}`);

/** Leaves out the current year, so that the time and a name fit one line of a phone. */
function formatEntryTime({ localAt }: AuditEntry, today: string) {
  if (localAt.slice(0, 4) !== today.slice(0, 4)) return formatLocalTime(localAt);
  return `${formatShortDate(localAt)}, ${formatTime(localAt.slice(11))}`;
}

const columns: Column<AuditEntry>[] = [
  { title: 'What', flex: 2, getValue: ({ title }) => title },
  { title: 'Record', flex: 2.6, getValue: ({ subject }) => subject },
  {
    title: 'Changes',
    flex: 4,
    getValue: describeChanges,
    renderCell: (entry) => <Text numberOfLines={3}>{describeChanges(entry) || '–'}</Text>,
  },
  { title: 'By', flex: 1.9, getValue: getActorName },
  { title: 'When', flex: 2.3, getValue: ({ localAt }) => formatLocalTime(localAt) },
];

export function AuditList({ header }: { header: ReactNode }) {
  const { today } = useClock();
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<AuditTopic>();
  // Null hides the date field.
  const [typedDate, setTypedDate] = useState<string | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry>();
  // A browser reports a date such as 0002-01-08 while its year is being typed.
  const until = listAuditEntries.input.shape.until.safeParse(typedDate).data;
  const read = usePaged(listAuditEntries, { q: query, topic, until }, { keepPrevious: true });
  return (
    <>
      <List<AuditEntry>
        read={read}
        empty={{
          topic: topics.oversight,
          message: query || topic || until ? 'No changes match' : 'No changes have been recorded yet',
        }}
        header={
          <>
            {header}
            <Row>
              <Stack grow>
                <SearchBox label="Name, receipt or reason" onSearch={setQuery} />
              </Stack>
              <IconButton
                icon={typedDate === null ? 'calendar-outline' : 'calendar'}
                variant={typedDate === null ? undefined : 'primary'}
                label={typedDate === null ? 'Go to a date' : 'Show all dates'}
                onPress={() => setTypedDate(typedDate === null ? today : null)}
              />
            </Row>
            {typedDate !== null && (
              <DateInput label="On or before" value={typedDate} onChange={setTypedDate} />
            )}
            <Chips label="Topic" options={topicOptions} value={topic} onChange={setTopic} />
          </>
        }
        columns={columns}
        getRow={(entry) => ({
          title: entry.title,
          topic: auditTopicIcons[entry.topic],
          subtitle: `${entry.subject}\n${dotted(formatEntryTime(entry, today), getActorName(entry))}`,
        })}
        onItemPress={setSelectedEntry}
      />
      {selectedEntry && <AuditEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />}
    </>
  );
}
