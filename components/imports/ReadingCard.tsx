import {
  recheckImport,
  type DateOrder,
  type ImportRecord,
  type ReadOptions,
} from '@chalkline/domain/imports/imports';
import { counted, dotted } from '@chalkline/domain/words';
import { useWrite } from '@/hooks/useWrite';
import { toastSaveFailure } from '@/services/feedback';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Segments, type Option } from '../ui/Choices';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

const dateOrderOptions: Option<DateOrder>[] = [
  { value: 'dayFirst', label: '01/02 is 1 Feb' },
  { value: 'monthFirst', label: '01/02 is 2 Jan' },
];

/** States how the file was read, and lets the user correct that before the commit. */
export function ReadingCard({ record, onMatchColumns }: { record: ImportRecord; onMatchColumns(): void }) {
  const { id, status, notes, columns, fields, sheetName, sheetNames, assumedDateOrder } = record;
  const recheck = useWrite(recheckImport);
  const recheckWith = (options: ReadOptions) => void recheck({ id, ...options }).catch(toastSaveFailure);
  const editable = status !== 'done';
  const matches = columns.flatMap(({ heading, field }) => {
    const title = fields.find(({ key }) => key === field)?.title;
    if (!title) return [];
    return heading.toLowerCase().replace("'", '’') === title.toLowerCase() ? title : `${heading} → ${title}`;
  });
  if (columns.length === 0) return null;

  return (
    <Card>
      <Row>
        <Stack grow>
          <Text variant="large" weight="semibold" role="heading" aria-level={2}>
            {`${counted(matches.length, 'column')} read`}
          </Text>
        </Stack>
        {editable && (
          <Button
            compact
            variant="secondary"
            label="Match columns"
            needsConnection
            onPress={onMatchColumns}
          />
        )}
      </Row>
      {matches.length > 0 && (
        <Text variant="caption" muted>
          {dotted(...matches)}
        </Text>
      )}
      {notes.map((note) => (
        <Row key={note} align="flex-start">
          <Icon name="information-circle-outline" tone="primary" />
          <Stack grow>
            <Text>{note}</Text>
          </Stack>
        </Row>
      ))}
      {editable && assumedDateOrder !== null && (
        <Segments
          label="Order of day and month"
          options={dateOrderOptions}
          value={assumedDateOrder}
          onChange={(dateOrder) => recheckWith({ dateOrder })}
        />
      )}
      {editable && sheetNames.length > 1 && (
        <Select
          label="Sheet"
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          onChange={(name) => recheckWith({ sheetName: name })}
        />
      )}
    </Card>
  );
}
