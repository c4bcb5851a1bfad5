import { useState } from 'react';
import { listCourses, type Course } from '@chalkline/domain/courses';
import { counted, dotted } from '@chalkline/domain/words';
import { CourseSheet } from '@/components/curriculum/CourseSheet';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Course>[] = [
  { title: 'Course', flex: 3, getValue: (course) => course.title },
  { title: 'Code', getValue: (course) => course.code },
  { title: 'Units', format: 'number', getValue: (course) => course.units.length },
];

export default function CurriculumScreen() {
  const nav = useNav();
  const [creating, setCreating] = useState(false);
  const read = usePaged(listCourses, {});
  const createAction = { label: 'New course', onPress: () => setCreating(true) };
  return (
    <Screen scrollable={false} createAction={createAction}>
      <List
        read={read}
        empty={{ topic: topics.curriculum, message: 'No courses yet', action: createAction }}
        columns={columns}
        getRow={({ title, code, units }) => ({
          title,
          subtitle: dotted(code, counted(units.length, 'unit')),
          topic: topics.curriculum,
        })}
        onItemPress={({ id }) => nav.go('Course', { id })}
      />
      {creating && <CourseSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
