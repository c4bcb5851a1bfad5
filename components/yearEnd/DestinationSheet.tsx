import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Select } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import { decisionBadges, type DestinationOption } from './destinations';

interface DestinationSheetProps {
  studentName: string;
  options: DestinationOption[];
  /** What the rest of the section does. */
  sectionValue: string | null;
  onSelect(value: string): void;
  onClose(): void;
}

export function DestinationSheet({
  studentName,
  options,
  sectionValue,
  onSelect,
  onClose,
}: DestinationSheetProps) {
  const otherOptions = options.filter(
    ({ decision, value }) => decision === 'promote' && value !== sectionValue,
  );
  function selectAndClose(value: string) {
    onSelect(value);
    onClose();
  }
  return (
    <Sheet title={studentName} onClose={onClose}>
      <RowGroup>
        {options
          .filter((option) => !otherOptions.includes(option))
          .map(({ value, label, decision }) => (
            <ListRow
              key={value}
              title={label}
              topic={decisionBadges[decision]}
              onPress={() => selectAndClose(value)}
            />
          ))}
      </RowGroup>
      {otherOptions.length > 0 && (
        <Select label="Another section" options={otherOptions} value={undefined} onChange={selectAndClose} />
      )}
    </Sheet>
  );
}
