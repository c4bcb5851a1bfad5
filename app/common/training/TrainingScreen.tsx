import { useState } from 'react';
import { listModules, type TrainingModule } from '@chalkline/domain/training/modules';
import { SectionFilter } from '@/components/form/recordFilters';
import { ChildScreen } from '@/components/students/ChildScreen';
import { getCompletionPercent, getStaffModuleRow } from '@/components/training/moduleStatus';
import { StudentModules } from '@/components/training/StudentModules';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<TrainingModule>[] = [
  { title: 'Module', flex: 2.6, getValue: ({ title }) => title },
  { title: 'Section', getValue: ({ sectionLabel }) => sectionLabel },
  { title: 'Posted by', flex: 1.4, getValue: ({ authorName }) => authorName },
  { title: 'Due', format: 'date', getValue: ({ dueDate }) => dueDate },
  { title: 'Still to complete', flex: 1.2, format: 'number', getValue: ({ pendingCount }) => pendingCount },
  { title: 'Completed', format: 'percent', getValue: getCompletionPercent },
];

function StaffTraining() {
  const nav = useNav();
  const wide = useWide();
  const [sectionId, setSectionId] = useState('');
  const read = usePaged(listModules, { sectionId, limit: 20 });
  const createAction = {
    label: 'New module',
    onPress: () => nav.go('NewModule', sectionId ? { sectionId } : {}),
  };
  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        read={read}
        empty={{ topic: topics.training, message: 'No modules yet', action: createAction }}
        header={
          <Grid columnCount={wide ? 2 : 1}>
            <SectionFilter value={sectionId} onChange={setSectionId} />
          </Grid>
        }
        columns={columns}
        getRow={getStaffModuleRow}
        onItemPress={({ id }) => nav.go('Module', { id })}
      />
    </Screen>
  );
}

export default function TrainingScreen() {
  const { family } = useProfile();
  if (!family) return <StaffTraining />;
  return (
    <ChildScreen topic={topics.training}>{(childId) => <StudentModules studentId={childId} />}</ChildScreen>
  );
}
