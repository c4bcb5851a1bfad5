import { useState } from 'react';
import { createApplication } from '@chalkline/domain/admissions';
import { listStudents } from '@chalkline/domain/students';
import { SectionFilter } from '@/components/form/recordFilters';
import { ImportButton } from '@/components/imports/ImportButton';
import { getStudentRow, studentColumns } from '@/components/students/studentLayout';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

export default function StudentsScreen() {
  const { can } = useProfile();
  const nav = useNav();
  const wide = useWide();
  const [query, setQuery] = useState('');
  const [sectionId, setSectionId] = useState('');
  const read = usePaged(listStudents, { sectionId, q: query }, { keepPrevious: true });
  const createAction = can(createApplication) && {
    label: 'New application',
    onPress: () => nav.go('NewApplication'),
  };
  return (
    <Screen scrollable={false} createAction={createAction} headerActions={<ImportButton kind="students" />}>
      <List
        read={read}
        empty={{
          topic: topics.students,
          message: query
            ? 'No student matches your search'
            : `No students ${sectionId ? 'in this section' : 'yet'}`,
          action: createAction,
        }}
        header={
          <Grid columnCount={wide ? 2 : 1}>
            <SearchBox label="Name, admission no. or phone" onSearch={setQuery} />
            <SectionFilter value={sectionId} onChange={setSectionId} />
          </Grid>
        }
        columns={studentColumns}
        getRow={getStudentRow}
        onItemPress={({ id }) => nav.go('Student', { id })}
      />
    </Screen>
  );
}
