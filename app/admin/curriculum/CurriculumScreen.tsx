import { useState } from 'react';
import { listCourses, type Course } from '@chalkline/domain/courses';
import { CourseSheet } from '@/components/curriculum/CourseSheet';
import { describeCourse } from '@/components/curriculum/describeCourse';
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
        getRow={(course) => ({
          title: course.title,
          subtitle: describeCourse(course),
          topic: topics.curriculum,
        })}
        onItemPress={({ id }) => nav.go('Course', { id })}
      />
      {creating && (
        <CourseSheet onSuccess={({ id }) => nav.go('Course', { id })} onClose={() => setCreating(false)} />
      )}
    </Screen>
  );
}
