import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '@chalkline/domain/dates';
import type { CourseResult } from '@chalkline/domain/results/results';
import { dotted } from '@chalkline/domain/words';
import { gutter } from '@/constants/theme';
import { ProgressBar } from '../charts/ProgressBar';
import { DetailRow } from '../ui/Details';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatExamName, formatScore, formatTotalPercent } from './formatting';

export function CourseResultRow({ course: { courseTitle, total, exams } }: { course: CourseResult }) {
  const [expanded, setExpanded] = useState(false);
  const caption = dotted(formatScore(total), total.grade && `Grade ${total.grade}`);
  return (
    <>
      <Touchable
        label={`${courseTitle}: ${formatTotalPercent(total)}, ${caption}`}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        style={styles.summary}
      >
        <Row>
          <Stack grow gap={2}>
            <Text weight="semibold">{courseTitle}</Text>
            <Text variant="caption" muted>
              {caption}
            </Text>
          </Stack>
          <Text variant="title">{formatTotalPercent(total)}</Text>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
        <ProgressBar label={courseTitle} percent={total.percent ?? 0} />
      </Touchable>
      {expanded &&
        exams.map((exam) => (
          <Stack key={exam.examId} gap={6} style={styles.exam}>
            <Text weight="semibold">
              {formatExamName(exam)}
              <Text variant="caption" muted>{` · ${formatDate(exam.date)}`}</Text>
            </Text>
            {exam.marks.map((mark) => (
              <DetailRow key={mark.component} label={mark.component} value={formatScore(mark)} />
            ))}
          </Stack>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, padding: gutter },
  exam: { paddingHorizontal: gutter, paddingBottom: gutter },
});
