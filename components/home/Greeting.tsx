import { StyleSheet } from 'react-native';
import { formatDay } from '@chalkline/domain/dates';
import { dotted } from '@chalkline/domain/words';
import { gutter, onGradient } from '@/constants/theme';
import { useWide } from '@/contexts/appearance';
import { useClock, useProfile } from '@/hooks/useProfile';
import { ChildSwitcher } from '../students/ChildSwitcher';
import { GradientCard } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

function getSalutation(time: string): string {
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function Greeting() {
  const { user, family, student, students, profiles } = useProfile();
  const { today, time } = useClock();
  const wide = useWide();
  const organizationName = profiles.find(({ userId }) => userId === user.id)?.organizationName;
  // With several children, the switcher names the selected one.
  const onlyChildName = user.role === 'parent' && students.length === 1 && student?.name;
  return (
    <GradientCard
      gradient={family ? 'indigo' : 'primary'}
      style={[styles.card, family && !wide && styles.fullWidth]}
    >
      <Stack gap={2}>
        <Text color={onGradient}>{dotted(getSalutation(time), formatDay(today))}</Text>
        <Text variant="heading" color={onGradient} numberOfLines={2}>
          {user.name}
        </Text>
        <Text color={onGradient}>{dotted(onlyChildName, student?.sectionLabel, organizationName)}</Text>
      </Stack>
      <ChildSwitcher onGradient />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 20 },
  fullWidth: {
    marginHorizontal: -gutter,
    marginTop: -gutter,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
