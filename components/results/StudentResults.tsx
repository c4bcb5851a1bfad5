import { useState } from 'react';
import { getReportCard, type ReportCard } from '@chalkline/domain/results/results';
import { dotted } from '@chalkline/domain/words';
import { onGradient } from '@/constants/theme';
import { topics } from '@/constants/topics';
import { useInstitution } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { formatAttendance } from '../attendance/presentation';
import { Button } from '../ui/Button';
import { Card, GradientCard, RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { Row, Stack } from '../ui/Layout';
import { EmptyState, Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { CourseResultRow } from './CourseResultRow';
import { formatAbsenceNote, formatScore, formatTotalPercent } from './formatting';
import { printReportCards } from './printReportCards';
import { YearChips } from './YearChips';

export function ReportCardView({ card }: { card: ReportCard }) {
  const institution = useInstitution();
  const { total } = card;
  const absenceNote = formatAbsenceNote(total);
  if (card.courses.length === 0)
    return <EmptyState topic={topics.results} message="No results have been published yet" />;
  return (
    <>
      <GradientCard gradient="indigo">
        <Row align="flex-start">
          <Stack grow gap={2}>
            <Text color={onGradient}>Overall</Text>
            <Text variant="figure" color={onGradient}>
              {formatTotalPercent(total)}
            </Text>
            <Text color={onGradient}>{dotted(formatScore(total), card.sectionLabel)}</Text>
          </Stack>
          <Stack gap={2} align="flex-end">
            <Text color={onGradient}>Grade</Text>
            <Text variant={(total.grade ?? '').length > 3 ? 'title' : 'figure'} color={onGradient}>
              {total.grade ?? '–'}
            </Text>
          </Stack>
        </Row>
        <Button
          variant="inverse"
          icon="download-outline"
          label="Report card"
          onPress={() => printReportCards(institution, `Report card – ${card.studentName}`, [card])}
        />
      </GradientCard>
      <RowGroup>
        {card.courses.map((course) => (
          <CourseResultRow key={course.courseId} course={course} />
        ))}
      </RowGroup>
      {card.attendance.percent !== null && (
        <Card>
          <DetailRow label="Attendance" value={formatAttendance(card.attendance)} />
        </Card>
      )}
      {absenceNote ? (
        <Text variant="caption" muted>
          {absenceNote}
        </Text>
      ) : null}
    </>
  );
}

/** A student's published results, a year at a time. Key it by `studentId` where that changes. */
export function StudentResults({ studentId }: { studentId: string }) {
  const [year, setYear] = useState<number>();
  const latestRead = useRead(getReportCard, { id: studentId });
  const isEarlierYear = year !== undefined && year !== latestRead.data?.year;
  const earlierRead = useRead(getReportCard, isEarlierYear && { id: studentId, year });
  return (
    <>
      {latestRead.data && (
        <YearChips years={latestRead.data.years} value={year ?? latestRead.data.year} onChange={setYear} />
      )}
      <Loaded read={isEarlierYear ? earlierRead : latestRead}>
        {(card) => <ReportCardView card={card} />}
      </Loaded>
    </>
  );
}
