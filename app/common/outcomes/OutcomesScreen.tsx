import { ClassList } from '@/components/outcomes/ClassList';
import { InstitutionComparison } from '@/components/outcomes/InstitutionComparison';
import { StudentOutcomes } from '@/components/outcomes/StudentOutcomes';
import { ChildScreen } from '@/components/students/ChildScreen';
import { Screen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';

export default function OutcomesScreen() {
  const { family, institution } = useProfile();
  if (family) {
    return (
      <ChildScreen topic={topics.outcomes}>
        {(childId) => <StudentOutcomes studentId={childId} />}
      </ChildScreen>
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
