import { useState } from 'react';
import { StudentResults } from '@/components/results/StudentResults';
import { ChildScreen } from '@/components/students/ChildScreen';
import { useLinkedChild } from '@/components/students/useLinkedChild';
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
    <ChildScreen topic={topics.results}>
      {(childId) => <StudentResults key={childId} studentId={childId} />}
    </ChildScreen>
  );
}
