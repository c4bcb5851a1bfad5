import { ClassList } from '@/components/outcomes/ClassList';
import { InstitutionComparison } from '@/components/outcomes/InstitutionComparison';
import { StudentOutcomes } from '@/components/outcomes/StudentOutcomes';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';

export default function OutcomesScreen() {
  const { family, student, institution } = useProfile();
  if (family) {
    return (
      <Screen narrow>
        <ChildSwitcher />
        {student ? (
          <StudentOutcomes studentId={student.id} />
        ) : (
          <EmptyState topic={topics.outcomes} message="No child is linked to this account" />
        )}
      </Screen>
    );
  }
  return institution ? (
    <Screen scrollable={false}>
      <ClassList />
    </Screen>
  ) : (
    <Screen narrow>
      <InstitutionComparison />
    </Screen>
  );
}
