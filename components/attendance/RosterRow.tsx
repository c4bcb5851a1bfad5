import { StyleSheet, View } from 'react-native';
import type { RegisterEntry } from '@chalkline/domain/attendance/registers';
import { attendanceStatuses, type AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { tint, touchSize } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { statusStyles } from './presentation';

interface RosterRowProps {
  entry: RegisterEntry;
  status: AttendanceStatus | null;
  onChange(studentId: string, status: AttendanceStatus): void;
}

export function RosterRow({ entry: { studentId, name, admissionNo }, status, onChange }: RosterRowProps) {
  const colors = useColors();
  return (
    <Row gap={4} style={[styles.row, status === 'absent' && { backgroundColor: tint(colors.fill.danger) }]}>
      <Stack grow gap={0}>
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" muted>{`No. ${admissionNo}`}</Text>
      </Stack>
      <Row gap={0} role="radiogroup" aria-label={name}>
        {attendanceStatuses.map((option) => {
          const { label, letter, tone } = statusStyles[option];
          const selected = option === status;
          return (
            <Touchable
              key={option}
              role="radio"
              label={`${name}: ${label}`}
              aria-checked={selected}
              onPress={() => onChange(studentId, option)}
              style={styles.target}
            >
              <View
                style={[
                  styles.circle,
                  selected
                    ? { borderColor: colors.ink[tone], backgroundColor: colors.ink[tone] }
                    : { borderColor: colors.inputBorder },
                ]}
              >
                <Text weight="bold" color={selected ? colors.card : colors.muted} maxFontSizeMultiplier={1.4}>
                  {letter}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 4, paddingVertical: 4 },
  target: { width: touchSize, height: touchSize, padding: 4 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: touchSize / 2,
  },
});
