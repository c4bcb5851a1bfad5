import { formatShortDate } from '@chalkline/domain/dates';
import { listExams } from '@chalkline/domain/exams/exams';
import { dotted } from '@chalkline/domain/words';
import { useAll } from '@/hooks/useRead';
import { Banner } from '../ui/Banner';
import { Select } from '../ui/Select';
import { Loaded } from '../ui/States';

export function ExamSelect({ examId, onChange }: { examId?: string; onChange(examId: string): void }) {
  const read = useAll(listExams, { view: 'toMark' });
  return (
    <Loaded read={read}>
      {(exams) =>
        exams.length === 0 ? (
          <Banner tone="info" message="No exam is waiting for marks" />
        ) : (
          <Select
            label="Exam"
            value={examId}
            onChange={onChange}
            options={exams.map(({ id, sectionLabel, courseTitle, name, date }) => ({
              value: id,
              label: dotted(sectionLabel, courseTitle, name, formatShortDate(date)),
            }))}
          />
        )
      }
    </Loaded>
  );
}
