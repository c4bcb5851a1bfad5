import { useState, type ReactNode } from 'react';
import {
  listPreviewRows,
  type ImportRecord,
  type PreviewRow,
  type RowOutcome,
} from '@chalkline/domain/imports/imports';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { usePaged } from '@/hooks/useRead';
import { downloadRefusedRows } from '@/services/imports/files';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Choices';
import { Row, Section, Stack } from '../ui/Layout';
import { CardList, List } from '../ui/List';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { outcomeBadges } from './presentation';

type RowFilter = RowOutcome | 'warned';

const rowFilters: RowFilter[] = ['refused', 'warned', 'updated', 'created', 'unchanged'];

function RowDetails({ row: { outcome, detail, problem } }: { row: PreviewRow }) {
  if (!detail && !problem) return null;
  return (
    <Stack gap={2}>
      {problem ? <Text tone={outcome === 'refused' ? 'danger' : 'warning'}>{problem}</Text> : null}
      {detail ? <Text muted>{detail}</Text> : null}
    </Stack>
  );
}

const columns: Column<PreviewRow>[] = [
  { title: 'Row', flex: 0.4, getValue: ({ row }) => row },
  { title: 'Name', flex: 1.5, getValue: ({ label }) => label },
  createStatusColumn(({ outcome }) => outcomeBadges[outcome], { title: 'Outcome', flex: 0.9 }),
  {
    title: 'Details',
    flex: 4.5,
    getValue: ({ problem, detail }) => dotted(problem, detail),
    renderCell: (row) => <RowDetails row={row} />,
  },
];

const getRowTitle = ({ row, label }: PreviewRow) => dotted(`Row ${row}`, label);

/** A card and not a ListRow, which would cut a long problem short. */
function RowCard({ row }: { row: PreviewRow }) {
  return (
    <Card style={{ gap: 4 }}>
      <Row>
        <Stack grow>
          <Text weight="semibold">{getRowTitle(row)}</Text>
        </Stack>
        <Badge {...outcomeBadges[row.outcome]} />
      </Row>
      <RowDetails row={row} />
    </Card>
  );
}

export function PreviewList({ record, summary }: { record: ImportRecord; summary: ReactNode }) {
  const wide = useWide();
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>();
  const options = rowFilters.flatMap((value) => {
    const [label, rowCount] =
      value === 'warned' ? ['To check', record.warningCount] : [outcomeBadges[value].label, record[value]];
    return rowCount > 0 ? { value, label: `${label} (${rowCount})` } : [];
  });
  const filter = (options.find(({ value }) => value === selectedFilter) ?? options[0])?.value;
  const read = usePaged(
    listPreviewRows,
    { id: record.id, ...(filter === 'warned' ? { warned: true } : { outcome: filter }) },
    { keepPrevious: true },
  );

  const listProps = {
    read,
    empty: { topic: topics.imports, message: 'No rows to show' },
    header: (
      <>
        {summary}
        <Section title="Rows">
          <Chips label="Rows to show" options={options} value={filter} onChange={setSelectedFilter} />
          {filter === 'refused' && (
            <>
              <Text muted>
                These rows are left out. Correct them and import that file; the other rows need not wait.
              </Text>
              <Button
                variant="secondary"
                icon="download-outline"
                label="Download refused rows"
                onPress={() => downloadRefusedRows(record)}
              />
            </>
          )}
        </Section>
      </>
    ),
  };
  if (wide) return <List {...listProps} columns={columns} getRow={(row) => ({ title: getRowTitle(row) })} />;
  return <CardList {...listProps} exportColumns={columns} renderCard={(row) => <RowCard row={row} />} />;
}
