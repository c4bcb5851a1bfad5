import { useState } from 'react';
import { listSections, type Section } from '@chalkline/domain/sections';
import { counted } from '@chalkline/domain/words';
import { SectionSheet } from '@/components/sections/SectionSheet';
import { Stepper } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useInstitution } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Section>[] = [
  { title: 'Section', flex: 3, getValue: (section) => section.label },
  { title: 'Year', getValue: (section) => section.year },
  { title: 'Students', format: 'number', getValue: (section) => section.studentCount },
];

export default function SectionsScreen() {
  const nav = useNav();
  const [year, setYear] = useState(useInstitution().currentYear);
  const [creating, setCreating] = useState(false);
  const read = usePaged(listSections, { year });
  const createAction = { label: 'New section', onPress: () => setCreating(true) };
  return (
    <Screen narrow scrollable={false} createAction={createAction}>
      <List
        read={read}
        empty={{ topic: topics.sections, message: `No sections for ${year}`, action: createAction }}
        header={<Stepper unit="year" label={`Year ${year}`} onStep={(delta) => setYear(year + delta)} />}
        columns={columns}
        getRow={({ label, studentCount }) => ({
          title: label,
          subtitle: counted(studentCount, 'student'),
          topic: topics.sections,
        })}
        onItemPress={({ id }) => nav.go('Section', { id })}
      />
      {creating && <SectionSheet year={year} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
