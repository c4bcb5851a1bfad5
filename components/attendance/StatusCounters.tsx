import { StyleSheet } from 'react-native';
import { attendanceStatuses, type AttendanceCounts } from '@chalkline/domain/attendance/rules';
import { radius, tint } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { statusStyles } from './presentation';

export function StatusCounters({ counts }: { counts: AttendanceCounts }) {
  const colors = useColors();
  return (
    <Row wrap>
      {attendanceStatuses.map((status) => {
        const { label, tone } = statusStyles[status];
        return (
          <Stack
            key={status}
            accessible
            role="group"
            aria-label={`${label}: ${counts[status]}`}
            gap={0}
            align="center"
            style={[styles.counter, { backgroundColor: tint(colors.fill[tone]) }]}
          >
            <Text variant="title" tone={tone}>
              {counts[status]}
            </Text>
            <Text variant="caption" tone={tone}>
              {label}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: 6,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
});
