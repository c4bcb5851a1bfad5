import { useState } from 'react';
import { StudentResults } from '@/components/results/StudentResults';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { useLinkedChild } from '@/components/students/useLinkedChild';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';

/** Opens on the child who is in `sectionId`, which a notice's link names. */
export default function ResultsScreen({ sectionId }: { sectionId?: string }) {
  const { student, students } = useProfile();
  const [linkedChildId] = useState(() =>
    student?.sectionId === sectionId
      ? undefined
      : students.find((child) => child.sectionId === sectionId)?.id,
  );
  useLinkedChild(linkedChildId);

  return (
    <Screen narrow>
      <ChildSwitcher />
      {student ? (
        <StudentResults key={student.id} studentId={student.id} />
      ) : (
        <EmptyState topic={topics.results} message="No child is linked to this account" />
      )}
    </Screen>
  );
}
