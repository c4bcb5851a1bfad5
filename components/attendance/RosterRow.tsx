import { StyleSheet, View } from 'react-native';
import type { RegisterEntry } from '@chalkline/domain/attendance/registers';
import { attendanceStatuses, type AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { tint, touchSize } from '@/constants/theme';
import { useColors, useLargeText } from '@/contexts/appearance';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { statusStyles } from './presentation';

interface RosterRowProps {
  entry: RegisterEntry;
  status: AttendanceStatus | null;
  onChange(studentId: string, status: AttendanceStatus): void;
}

/** Whether `name` would break mid-word, or exceed three lines, beside the toggles on a 360 px screen. */
const isLongName = (name: string) => name.length > 36 || /[^\s-]{15}/.test(name);

export function RosterRow({ entry: { studentId, name, admissionNo }, status, onChange }: RosterRowProps) {
  const colors = useColors();
  const needsOwnLine = useLargeText() || isLongName(name);
  return (
    <Row
      wrap={needsOwnLine}
      gap={4}
      style={[styles.row, status === 'absent' && { backgroundColor: tint(colors.fill.danger) }]}
    >
      <Stack gap={0} style={[styles.student, needsOwnLine && styles.wideStudent]}>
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
  row: { justifyContent: 'flex-end', paddingLeft: 12, paddingRight: 4, paddingVertical: 4 },
  student: { flex: 1 },
  // Wraps the toggles on a phone, and not on a wide screen.
  wideStudent: { minWidth: 240, paddingTop: 4, paddingRight: 8 },
  target: { width: touchSize, height: touchSize, padding: 4 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: touchSize / 2,
  },
});
