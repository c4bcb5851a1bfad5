import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import type { CourseResult } from '@chalkline/domain/results/results';
import { dotted } from '@chalkline/domain/words';
import { gutter, radius } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import { ProgressBar } from '../charts/ProgressBar';
import { DetailRow } from '../ui/Details';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatExamName, formatExamTotal, formatScore, formatTotalPercent } from './formatting';

export function CourseResultRow({ course: { courseTitle, total, exams } }: { course: CourseResult }) {
  const styles = useStyles();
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
            <Row align="flex-start">
              <Stack grow gap={0}>
                <Text weight="bold">{formatExamName(exam)}</Text>
                <Text variant="caption" muted>
                  {formatDate(exam.date)}
                </Text>
              </Stack>
              <Text weight="bold">{formatExamTotal(exam)}</Text>
            </Row>
            {exam.marks.map((mark) => (
              <DetailRow key={mark.component} label={mark.component} value={formatScore(mark)} />
            ))}
          </Stack>
        ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { gap: 8, padding: gutter },
  exam: {
    marginHorizontal: gutter,
    marginBottom: 12,
    padding: 12,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
