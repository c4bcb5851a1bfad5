import { sumBy } from '@chalkline/domain/collections';
import { counted, dotted } from '@chalkline/domain/words';
import type { YearEnd } from '@chalkline/domain/yearEnd/yearEnd';
import { useNav } from '@/hooks/useNav';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { Table } from '../ui/Table';
import { countKeys, decisionBadges } from './destinations';

export function YearEndPreview({
  yearEnd: { counts, nextSections, nextYear, unpublishedExamCount },
}: {
  yearEnd: YearEnd;
}) {
  const nav = useNav();
  return (
    <>
      <Card>
        {countKeys.map((key) => (
          <DetailRow
            key={key}
            label={decisionBadges[key].label}
            value={counts[key]}
            tone={key === 'undecided' && counts[key] > 0 ? 'danger' : undefined}
          />
        ))}
        <DetailRow emphasized label="All students" value={sumBy(countKeys, (key) => counts[key])} />
      </Card>
      {unpublishedExamCount > 0 && (
        <Banner
          tone="warning"
          message={`${counted(unpublishedExamCount, 'exam')} not published yet`}
          detail="Only those held before the day the year begins can be marked afterwards."
        />
      )}
      {nextSections.length > 0 && (
        <Table
          items={nextSections}
          getRow={({ label, studentCount, incomingCount, hasTimetable }) => ({
            title: `${label}, ${nextYear}`,
            subtitle: dotted(
              studentCount > 0 && `${studentCount} already enrolled`,
              hasTimetable ? 'Has a timetable' : 'No timetable yet',
            ),
            value: counted(studentCount + incomingCount, 'student'),
          })}
          onItemPress={({ id }) => nav.go('Section', { id })}
        />
      )}
    </>
  );
}
