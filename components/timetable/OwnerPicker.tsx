import { useProfile } from '@/hooks/useProfile';
import { Grid } from '../ui/Layout';
import { Select } from '../ui/Select';
import type { TimetableOwner } from './slots';
import type { OwnerOption } from './useOwnerOptions';

const ownerLabels: Record<TimetableOwner, string> = { section: 'Section', teacher: 'Teacher' };

interface OwnerPickerProps {
  options: OwnerOption[];
  loadFailed: boolean;
  value: string;
  onChange(value: string): void;
}

/** One picker for a teacher. The office's lists are long, so it has one for each kind of owner. */
export function OwnerPicker({ options, loadFailed, ...selection }: OwnerPickerProps) {
  const { user } = useProfile();
  if (user.role === 'faculty')
    return <Select hideLabel label="Timetable of" options={options} {...selection} />;
  return (
    <Grid columnCount={2}>
      {Object.entries(ownerLabels).map(([owner, label]) => {
        const ownerOptions = options.filter((option) => option.owner === owner);
        return (
          <Select
            key={owner}
            hideLabel
            label={label}
            placeholder={`${label}…`}
            options={ownerOptions}
            hint={loadFailed && ownerOptions.length === 0 ? 'Could not load the list' : undefined}
            {...selection}
          />
        );
      })}
    </Grid>
  );
}
