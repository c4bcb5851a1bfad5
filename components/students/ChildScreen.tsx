import type { ReactNode } from 'react';
import type { Topic } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/States';
import { ChildSwitcher } from './ChildSwitcher';

/** A family's screen about the signed-in student, or about a parent's selected child. */
export function ChildScreen({ topic, children }: { topic: Topic; children(studentId: string): ReactNode }) {
  const { student } = useProfile();
  return (
    <Screen narrow>
      <ChildSwitcher />
      {student ? (
        children(student.id)
      ) : (
        <EmptyState topic={topic} message="No child is linked to this account. Ask the office." />
      )}
    </Screen>
  );
}
