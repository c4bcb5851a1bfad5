import { useState } from 'react';
import { recheckImport, type ImportRecord } from '@chalkline/domain/imports/imports';
import { confirmDiscard } from '@/services/feedback';
import { ActionButton } from '../form/ActionButton';
import { Select } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ColumnsSheet({ record, onClose }: { record: ImportRecord; onClose(): void }) {
  const { id, columns, fields } = record;
  const [columnFields, setColumnFields] = useState(columns.map(({ field }) => field));
  const options = [
    { value: '', label: 'Do not import' },
    ...fields.map(({ key, title }) => ({ value: key, label: title })),
  ];

  /** A field that only one column can have moves from the column that had it. */
  function setColumnField(columnIndex: number, fieldKey: string) {
    const repeatable = fields.find(({ key }) => key === fieldKey)?.repeatable;
    const nextFields = columnFields.map((key) => (key === fieldKey && !repeatable ? null : key));
    nextFields[columnIndex] = fieldKey || null;
    setColumnFields(nextFields);
  }

  async function confirmClose() {
    const changed = columns.some(({ field }, index) => field !== columnFields[index]);
    if (!changed || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="Match columns"
      onClose={confirmClose}
      footer={
        <ActionButton
          label="Check again"
          endpoint={recheckImport}
          input={{ id, columnFields }}
          successMessage="Columns saved"
          onSuccess={onClose}
        />
      }
    >
      <Text muted>Choose what each column of your file holds.</Text>
      {columns.map(({ heading, sample }, index) =>
        heading || sample ? (
          <Select
            key={index}
            label={heading || `Column ${index + 1}`}
            hint={sample ? `First value: ${sample}` : 'This column is empty'}
            options={options}
            value={columnFields[index] ?? ''}
            onChange={(fieldKey) => setColumnField(index, fieldKey)}
          />
        ) : null,
      )}
    </Sheet>
  );
}
