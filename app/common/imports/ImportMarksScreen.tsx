import { getExam } from '@chalkline/domain/exams/exams';
import { ExamCard } from '@/components/exams/ExamCard';
import { UploadPanel } from '@/components/imports/UploadPanel';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/useRead';

export default function ImportMarksScreen({ examId }: { examId: string }) {
  const read = useRead(getExam, { id: examId });
  return (
    <LoadedScreen read={read}>
      {(exam) => (
        <Screen narrow>
          <ExamCard exam={exam} />
          <UploadPanel target={{ kind: 'marks', examId }} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
