import { minAttendancePercent } from '@chalkline/domain/attendance/rules';
import type { FlaggedStudent } from '@chalkline/domain/attention/attention';
import { counted } from '@chalkline/domain/words';
import { topics, type Topic } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { formatAttendance } from '../attendance/presentation';
import { describeStudent } from '../students/studentLayout';
import { Card } from '../ui/Card';
import { Avatar, Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AttentionActions } from './AttentionActions';
import { describeModules, describeOutcomes, truncateLines } from './reasons';

function Reason({ topic, title, lines }: { topic: Topic; title: string; lines: string[] }) {
  if (lines.length === 0) return null;
  return (
    <Row gap={10} align="flex-start">
      <Icon name={topic.icon} tone={topic.tone} />
      <Stack grow gap={2}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" muted>
          {truncateLines(lines)}
        </Text>
      </Stack>
    </Row>
  );
}

export function AttentionCard({ student }: { student: FlaggedStudent }) {
  const nav = useNav();
  const { id, name, lowAttendance, outcomesBelowTarget, overdueModules } = student;
  const attendanceLine = lowAttendance && formatAttendance(lowAttendance);
  return (
    <Card>
      <Touchable label={`Open ${name}`} onPress={() => nav.go('Student', { id })}>
        <Row gap={12}>
          <Avatar name={name} size={44} />
          <Stack grow gap={0}>
            <Text variant="large" weight="bold">
              {name}
            </Text>
            <Text variant="caption" muted>
              {describeStudent(student)}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Touchable>
      <Reason
        topic={topics.attendance}
        title={`Attendance under ${minAttendancePercent}%`}
        lines={attendanceLine ? [attendanceLine] : []}
      />
      <Reason
        topic={topics.outcomes}
        title={`${counted(outcomesBelowTarget.length, 'outcome')} below target`}
        lines={describeOutcomes(student)}
      />
      <Reason
        topic={topics.training}
        title={`${counted(overdueModules.length, 'module')} overdue`}
        lines={describeModules(student)}
      />
      <Row wrap>
        <AttentionActions student={student} />
      </Row>
    </Card>
  );
}
