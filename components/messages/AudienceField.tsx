import { useState } from 'react';
import type { Section } from '@chalkline/domain/sections';
import { counted } from '@chalkline/domain/words';
import { useSections } from '@/hooks/useChoices';
import { useInstitution, useProfile } from '@/hooks/useProfile';
import { useFormField } from '../form/fields';
import { SheetButton } from '../form/Form';
import { Button } from '../ui/Button';
import type { Option } from '../ui/Choices';
import { Labeled } from '../ui/Input';
import { Row, Stack } from '../ui/Layout';
import { Select } from '../ui/Select';
import { PersonSheet } from './PersonSheet';
import { useAudiencePreview } from './useAudiencePreview';

/** Each section, with its whole class offered before the first of several. */
function getSectionOptions(sections: Section[], currentYear: number): Option[] {
  return sections.flatMap(({ id, label, className }) => {
    const siblings = sections.filter((other) => other.className === className && other.year === currentYear);
    const classOption = { value: `class:${className}`, label: `${className} (${siblings.length} sections)` };
    const sectionOption = { value: `section:${id}`, label };
    return siblings.length > 1 && siblings[0]?.id === id ? [classOption, sectionOption] : [sectionOption];
  });
}

/** Edits the form's `audience`, and shows how many people it reaches. */
export function AudienceField({ label }: { label: string }) {
  const { user } = useProfile();
  const { currentYear } = useInstitution();
  const { value, error, setValue } = useFormField<string[]>('audience');
  const audience = value ?? [];
  const { preview, error: previewError } = useAudiencePreview(audience);
  const [chosenLabels, setChosenLabels] = useState<Record<string, string>>({});
  const sectionsRead = useSections();
  const sectionsError = sectionsRead.error && !sectionsRead.data ? 'Could not load the classes' : undefined;
  const groupOptions = [
    ...(user.role === 'admin' ? [{ value: 'all', label: 'Everyone' }] : []),
    { value: 'staff', label: 'All staff' },
    ...getSectionOptions(sectionsRead.data ?? [], currentYear),
  ];

  function addEntry(option: Option) {
    setChosenLabels({ ...chosenLabels, [option.value]: option.label });
    setValue([...new Set([...audience, option.value])]);
  }

  const getEntryLabel = (entry: string) =>
    chosenLabels[entry] ?? preview?.entries.find((item) => item.entry === entry)?.label ?? '…';

  return (
    <Labeled
      label={label}
      error={error ?? previewError?.message ?? sectionsError}
      onRetry={sectionsError ? () => sectionsRead.refetch() : undefined}
      hint={preview && `Reaches ${counted(preview.recipientCount, 'person', 'people')}`}
    >
      <Row>
        <Stack grow>
          <Select
            hideLabel
            label="Add a class or group"
            placeholder="Add a class or group"
            options={groupOptions}
            value={undefined}
            onChange={(entry) => groupOptions.filter((option) => option.value === entry).forEach(addEntry)}
          />
        </Stack>
        <SheetButton
          compact
          variant="secondary"
          icon="search"
          label="Person"
          accessibilityLabel="Add a person"
          renderSheet={(close) => (
            <PersonSheet
              onClose={close}
              onSelect={({ id, name }) => addEntry({ value: `user:${id}`, label: name })}
            />
          )}
        />
      </Row>
      {audience.length > 0 && (
        <Row wrap role="group" aria-label={label}>
          {audience.map((entry) => (
            <Button
              key={entry}
              compact
              icon="close"
              label={getEntryLabel(entry)}
              accessibilityLabel={`Remove ${getEntryLabel(entry)}`}
              onPress={() => setValue(audience.filter((other) => other !== entry))}
            />
          ))}
        </Row>
      )}
    </Labeled>
  );
}
